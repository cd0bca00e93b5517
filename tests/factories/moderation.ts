import type {
  HistoryEntry,
  ModeratedOrganization,
  OpportunityReview,
  ReportGroup,
} from '@/api/generated';

import { buildSubmission } from './submission';

export function buildReview(overrides: Partial<OpportunityReview> = {}): OpportunityReview {
  return {
    ...buildSubmission(),
    submitter: {
      id: 'user-2',
      handle: 'poster',
      createdAt: new Date().toISOString(),
      isSuspended: false,
      approvedCount: 0,
      rejectedCount: 2,
      fakeCount: 0,
    },
    isSubmitterFormerMember: false,
    previousRejectReason: null,
    flags: [],
    changes: [],
    ...overrides,
  };
}

export function buildReportGroup(overrides: Partial<ReportGroup> = {}): ReportGroup {
  return {
    id: 'opportunity-1',
    title: 'Field Officer',
    category: 'job',
    status: 'live',
    reportCount: 1,
    reasons: [{ reason: 'fake', reportCount: 1 }],
    notes: [],
    lastReportedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildModeratedOrganization(
  overrides: Partial<ModeratedOrganization> = {},
): ModeratedOrganization {
  return {
    id: 'organization-1',
    name: 'Coast Trust',
    type: 'ngo',
    city: 'gwadar',
    description: 'Runs courses for young people.',
    logoUrl: null,
    verified: false,
    status: 'approved',
    declineReason: null,
    requester: null,
    members: [],
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildHistoryEntry(overrides: Partial<HistoryEntry> = {}): HistoryEntry {
  return {
    id: 'entry-1',
    type: 'approve_opportunity',
    moderator: { id: 'user-1', handle: 'moderator' },
    affectedUser: null,
    targetId: 'opportunity-1',
    targetName: 'Field Officer',
    reason: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
