import type { OpportunityQuery } from './filterOpportunities';

/** These queries are not persisted: the opportunity cache holds their offline data. */
export const opportunityQueryKeys = {
  all: ['opportunities'],
  feed: (query: OpportunityQuery) => ['opportunities', 'feed', query],
  allClosingSoon: ['opportunities', 'closingSoon'],
  closingSoon: (query: OpportunityQuery) => ['opportunities', 'closingSoon', query],
  search: (text: string, query: OpportunityQuery) => ['opportunities', 'search', text, query],
  detail: (id: string) => ['opportunities', 'detail', id],
} as const;
