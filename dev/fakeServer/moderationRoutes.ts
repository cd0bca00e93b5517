import type * as Api from '@/api/generated';

import { defineRoute, type FakeRoute } from './defineRoute';
import { findRow } from './findRow';
import { paginate } from './paginate';

interface ModerationRows {
  reviews?: Api.OpportunityReview[];
  reportGroups?: Api.ReportGroup[];
  organizations?: Api.ModeratedOrganization[];
}

/** Serves the given rows, and stores each decision without checking it. */
export function createModerationRoutes({
  reviews = [],
  reportGroups = [],
  organizations = [],
}: ModerationRows = {}): FakeRoute[] {
  const listPending = (): Api.OpportunityReview[] =>
    reviews.filter(({ status }) => status === 'pending');

  return [
    defineRoute<Api.GetModerationCountsData, Api.ModerationCounts>(
      'GET',
      '/moderation/counts',
      () => ({
        pendingOpportunityCount: listPending().length,
        reportedOpportunityCount: reportGroups.length,
        organizationRequestCount: organizations.filter(({ status }) => status === 'pending').length,
      }),
    ),
    defineRoute<Api.ListModerationQueueData, Api.PageOpportunityReview>(
      'GET',
      '/moderation/opportunities',
      ({ query }) => paginate(listPending(), query),
    ),
    defineRoute<Api.GetOpportunityReviewData, Api.OpportunityReview>(
      'GET',
      '/moderation/opportunities/{id}',
      ({ path }) => findRow(reviews, path.id),
    ),
    defineRoute<Api.ApproveOpportunityData, Api.OpportunityDecision>(
      'POST',
      '/moderation/opportunities/{id}/approve',
      ({ path }) => Object.assign(findRow(reviews, path.id), { status: 'live' }),
    ),
    defineRoute<Api.RejectOpportunityData, Api.OpportunityDecision>(
      'POST',
      '/moderation/opportunities/{id}/reject',
      ({ path, body }) =>
        Object.assign(findRow(reviews, path.id), { status: 'rejected', rejectReason: body.reason }),
    ),
    defineRoute<Api.ListReportGroupsData, Api.PageReportGroup>(
      'GET',
      '/moderation/reports',
      ({ query }) => paginate(reportGroups, query),
    ),
    defineRoute<Api.DismissReportsData, void>(
      'POST',
      '/moderation/opportunities/{id}/dismiss-reports',
      ({ path }) => {
        reportGroups.splice(reportGroups.indexOf(findRow(reportGroups, path.id)), 1);
      },
    ),
    defineRoute<Api.ListModeratedOrganizationsData, Api.PageModeratedOrganizationSummary>(
      'GET',
      '/moderation/organizations',
      ({ query }) => paginate(organizations, query),
    ),
    defineRoute<Api.GetModeratedOrganizationData, Api.ModeratedOrganization>(
      'GET',
      '/moderation/organizations/{id}',
      ({ path }) => findRow(organizations, path.id),
    ),
    defineRoute<Api.SetOrganizationVerificationData, void>(
      'PUT',
      '/moderation/organizations/{id}/verification',
      ({ path, body }) => {
        findRow(organizations, path.id).verified = body.verified;
      },
    ),
  ];
}
