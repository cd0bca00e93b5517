// Android's AsyncStorage holds 6 MiB in total and cannot read a value over 2 MiB. What these
// budgets leave is for drafts, preferences, the save queue and SQLite's own pages.
export const OPPORTUNITY_CACHE_BUDGET_BYTES = 4_000_000;
export const ACCOUNT_QUERY_BUDGET_BYTES = 1_200_000;
export const PUBLIC_QUERY_BUDGET_BYTES = 300_000;

// Over these two, saved opportunities lose their full text and keep their cards.
/** Part of ACCOUNT_QUERY_BUDGET_BYTES. */
export const SAVED_LIST_BUDGET_BYTES = 700_000;
export const SAVE_QUEUE_BUDGET_BYTES = 150_000;
