import type { Availability, OpportunityDetail, OpportunitySummary } from '@/api/generated';
import { getByteLength } from '@/utils/getByteLength';

import { pickCardFields } from './opportunityCache';

/** A saved opportunity: its card fields, and its full text when that fits the storage budget. */
export type SavedCopy = (OpportunitySummary & { availability: Availability }) | OpportunityDetail;

export interface SavedEntry {
  opportunity: SavedCopy;
  isApplied: boolean;
}

export const SAVED_CHANGE_TYPES = ['save', 'unsave', 'markApplied', 'unmarkApplied'] as const;

export interface SavedChange {
  id: string;
  type: (typeof SAVED_CHANGE_TYPES)[number];
  opportunity: SavedCopy;
}

export function hasFullText(opportunity: OpportunitySummary): opportunity is OpportunityDetail {
  return 'description' in opportunity;
}

function omitFullText(opportunity: SavedCopy): SavedCopy {
  return { ...pickCardFields(opportunity), availability: opportunity.availability };
}

/** Every row keeps its card. Rows keep their full text, in order, while the total fits. */
export function fitToBudget<Row extends { opportunity: SavedCopy }>(
  rows: Row[],
  budgetBytes: number,
): Row[] {
  const measureJson = (value: unknown): number => getByteLength(JSON.stringify(value));
  const omitRowText = (row: Row): Row => ({ ...row, opportunity: omitFullText(row.opportunity) });
  let freeBytes = budgetBytes - measureJson(rows.map(omitRowText));

  return rows.map((row) => {
    const cardRow = omitRowText(row);
    const textBytes = measureJson(row) - measureJson(cardRow);
    if (textBytes > freeBytes) return cardRow;
    freeBytes -= textBytes;
    return row;
  });
}

/** Returns what the server will hold once it has received `changes`. */
export function applySavedChanges(entries: SavedEntry[], changes: SavedChange[]): SavedEntry[] {
  const entriesById = new Map(entries.map((entry) => [entry.opportunity.id, entry]));

  for (const { type, opportunity } of changes) {
    const entry = entriesById.get(opportunity.id);
    if (type === 'unsave') {
      entriesById.delete(opportunity.id);
    } else if (type === 'unmarkApplied') {
      if (entry) entriesById.set(opportunity.id, { ...entry, isApplied: false });
    } else {
      // The server's copy is preferred: it is newer and knows of a closure.
      const serverEntry = entries.find((candidate) => candidate.opportunity.id === opportunity.id);
      entriesById.set(opportunity.id, {
        opportunity: (serverEntry ?? entry)?.opportunity ?? opportunity,
        isApplied: type === 'markApplied' || entry?.isApplied === true,
      });
    }
  }
  return [...entriesById.values()];
}
