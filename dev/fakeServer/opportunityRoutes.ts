import type {
  GetOpportunityData,
  GetSyncManifestData,
  ListOpportunitiesData,
  ListSyncOpportunitiesData,
  OpportunityDetail,
  PageOpportunitySummary,
  SyncBatch,
  SyncManifest,
} from '@/api/generated';

import { defineRoute, type FakeRequest, type FakeRoute } from './defineRoute';
import { FakeHttpError } from './FakeHttpError';
import { paginate } from './paginate';

/** Compares fields for equality only; the filter and search rules belong to the real server. */
function matchesQuery(
  opportunity: OpportunityDetail,
  query: FakeRequest<ListOpportunitiesData>['query'],
): boolean {
  const fields = ['category', 'city', 'region', 'mode'] as const;
  return (
    fields.every((field) => !query[field] || query[field] === opportunity[field]) &&
    (!query.organizationId || query.organizationId === opportunity.organization?.id) &&
    opportunity.title.toLowerCase().includes(String(query.q ?? '').toLowerCase())
  );
}

/** Serves `opportunities` in the given order. Later changes to the array are served too. */
export function createOpportunityRoutes(opportunities: OpportunityDetail[] = []): FakeRoute[] {
  const listOpen = (): OpportunityDetail[] =>
    opportunities.filter(({ availability }) => availability === 'open');

  return [
    defineRoute<ListOpportunitiesData, PageOpportunitySummary>(
      'GET',
      '/opportunities',
      ({ query }) =>
        paginate(
          listOpen().filter((opportunity) => matchesQuery(opportunity, query)),
          query,
        ),
    ),
    defineRoute<GetOpportunityData, OpportunityDetail>('GET', '/opportunities/{id}', ({ path }) => {
      const opportunity = opportunities.find(({ id }) => id === path.id);
      if (!opportunity) throw new FakeHttpError(404, 'not_found');
      return opportunity;
    }),
    defineRoute<GetSyncManifestData, SyncManifest>('GET', '/sync/manifest', () => ({
      items: listOpen().map(({ id, revision }) => ({ id, revision })),
    })),
    defineRoute<ListSyncOpportunitiesData, SyncBatch>(
      'GET',
      '/sync/opportunities',
      ({ query }) => ({
        items: listOpen().filter(({ id }) => [query.id].flat().includes(id)),
      }),
    ),
  ];
}
