import type {
  ClearAppliedMarkData,
  CreateSavedItemData,
  DeleteSavedItemData,
  ListSavedItemsData,
  OpportunityDetail,
  SavedOpportunity,
  SavedOpportunityList,
  SetAppliedMarkData,
} from '@/api/generated';

import { defineRoute, type FakeRoute } from './defineRoute';
import { FakeHttpError } from './FakeHttpError';

interface SavedItemRows {
  /** What can be saved; any other id is a 404. */
  opportunities?: OpportunityDetail[];
  /** Writes change this array, so a test can inspect it. */
  savedItems?: SavedOpportunity[];
}

export function createSavedItemRoutes({
  opportunities = [],
  savedItems = [],
}: SavedItemRows = {}): FakeRoute[] {
  const findItem = (id: string): SavedOpportunity | undefined =>
    savedItems.find(({ opportunity }) => opportunity.id === id);

  function findOrInsertItem(id: string): SavedOpportunity {
    const existingItem = findItem(id);
    if (existingItem) return existingItem;
    const opportunity = opportunities.find((candidate) => candidate.id === id);
    if (!opportunity) throw new FakeHttpError(404, 'not_found');
    const item = { opportunity, savedAt: new Date().toISOString(), appliedAt: null };
    savedItems.push(item);
    return item;
  }

  return [
    defineRoute<ListSavedItemsData, SavedOpportunityList>('GET', '/saved', () => ({
      items: savedItems,
    })),
    defineRoute<CreateSavedItemData, SavedOpportunity>('POST', '/saved', ({ body }) =>
      findOrInsertItem(body.opportunityId),
    ),
    defineRoute<DeleteSavedItemData, void>('DELETE', '/saved/{opportunityId}', ({ path }) => {
      const item = findItem(path.opportunityId);
      if (item) savedItems.splice(savedItems.indexOf(item), 1);
    }),
    defineRoute<SetAppliedMarkData, SavedOpportunity>(
      'PUT',
      '/saved/{opportunityId}/applied',
      ({ path }) =>
        Object.assign(findOrInsertItem(path.opportunityId), {
          appliedAt: new Date().toISOString(),
        }),
    ),
    defineRoute<ClearAppliedMarkData, void>(
      'DELETE',
      '/saved/{opportunityId}/applied',
      ({ path }) => {
        const item = findItem(path.opportunityId);
        if (item) item.appliedAt = null;
      },
    ),
  ];
}
