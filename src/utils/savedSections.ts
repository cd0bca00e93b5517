import type { Availability } from '@/api/generated';

import { getDaysUntil, isOpen } from './dates';

const WEEK_DAY_COUNT = 7;
const MONTH_DAY_COUNT = 30;

export const SAVED_TABS = ['all', 'toApply', 'applied'] as const;

export type SavedTab = (typeof SAVED_TABS)[number];
export type SavedSection = 'week' | 'month' | 'later' | 'closed';

interface Entry {
  opportunity: { id: string; deadline: string; availability: Availability };
  isApplied: boolean;
}

export function isEntryClosed({ opportunity }: Entry, today: string): boolean {
  const { availability, deadline } = opportunity;
  return availability === 'closed' || availability === 'removed' || !isOpen(deadline, today);
}

/** Open entries by nearest deadline, then closed ones by latest deadline. */
export function sortEntries<T extends Entry>(entries: T[], today: string): T[] {
  const getSortKey = ({ opportunity }: T): string => opportunity.deadline + opportunity.id;
  const sortedEntries = [...entries].sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1));
  return [
    ...sortedEntries.filter((entry) => !isEntryClosed(entry, today)),
    ...sortedEntries.filter((entry) => isEntryClosed(entry, today)).reverse(),
  ];
}

export function filterEntries<T extends Entry>(entries: T[], tab: SavedTab, today: string): T[] {
  switch (tab) {
    case 'all':
      return entries;
    case 'toApply':
      return entries.filter((entry) => !entry.isApplied && !isEntryClosed(entry, today));
    case 'applied':
      return entries.filter((entry) => entry.isApplied);
  }
}

function getSection(entry: Entry, today: string): SavedSection {
  if (isEntryClosed(entry, today)) return 'closed';
  const dayCount = getDaysUntil(entry.opportunity.deadline, today);
  if (dayCount <= WEEK_DAY_COUNT) return 'week';
  return dayCount <= MONTH_DAY_COUNT ? 'month' : 'later';
}

/** Returns the sorted entries, with each section's name before its first entry. */
export function buildSavedRows<T extends Entry>(entries: T[], today: string): (SavedSection | T)[] {
  const rows: (SavedSection | T)[] = [];
  for (const entry of sortEntries(entries, today)) {
    const section = getSection(entry, today);
    if (!rows.includes(section)) rows.push(section);
    rows.push(entry);
  }
  return rows;
}
