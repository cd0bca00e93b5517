import { getDaysUntil, isOpen } from '@/utils/dates';

import type { SavedEntry } from './savedEntries';

const WEEK_DAY_COUNT = 7;
const MONTH_DAY_COUNT = 30;

export const SAVED_TABS = ['all', 'toApply', 'applied'] as const;

export type SavedTab = (typeof SAVED_TABS)[number];
type SavedSection = 'week' | 'month' | 'later' | 'closed';

function isEntryClosed({ opportunity }: SavedEntry, today: string): boolean {
  const { availability, deadline } = opportunity;
  return availability === 'closed' || availability === 'removed' || !isOpen(deadline, today);
}

/** Open entries by nearest deadline, then closed ones by latest deadline. */
export function sortEntries(entries: SavedEntry[], today: string): SavedEntry[] {
  const getSortKey = ({ opportunity }: SavedEntry): string => opportunity.deadline + opportunity.id;
  const sortedEntries = [...entries].sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1));
  return [
    ...sortedEntries.filter((entry) => !isEntryClosed(entry, today)),
    ...sortedEntries.filter((entry) => isEntryClosed(entry, today)).reverse(),
  ];
}

export function filterEntries(entries: SavedEntry[], tab: SavedTab, today: string): SavedEntry[] {
  switch (tab) {
    case 'all':
      return entries;
    case 'toApply':
      return entries.filter((entry) => !entry.isApplied && !isEntryClosed(entry, today));
    case 'applied':
      return entries.filter((entry) => entry.isApplied);
  }
}

function getSection(entry: SavedEntry, today: string): SavedSection {
  if (isEntryClosed(entry, today)) return 'closed';
  const dayCount = getDaysUntil(entry.opportunity.deadline, today);
  if (dayCount <= WEEK_DAY_COUNT) return 'week';
  return dayCount <= MONTH_DAY_COUNT ? 'month' : 'later';
}

/** Returns the sorted entries, with each section's name before its first entry. */
export function buildSavedRows(
  entries: SavedEntry[],
  today: string,
): (SavedSection | SavedEntry)[] {
  const rows: (SavedSection | SavedEntry)[] = [];
  for (const entry of sortEntries(entries, today)) {
    const section = getSection(entry, today);
    if (!rows.includes(section)) rows.push(section);
    rows.push(entry);
  }
  return rows;
}
