import { z } from 'zod';

import type { OpportunityDetail, OpportunitySummary } from '@/api/generated';

// These schemas detect damaged values, not invalid ones: the server validated the content, and a
// category or field that a newer server adds must not make the app discard its cache.
const summaryShape = z.object({
  id: z.string(),
  category: z.string(),
  title: z.string(),
  city: z.string(),
  mode: z.string(),
  deadline: z.string(),
  approvedAt: z.string(),
  organization: z.object({ id: z.string(), name: z.string() }).nullable(),
});
const detailShape = summaryShape.extend({ description: z.string(), tags: z.array(z.string()) });

export const storedSummarySchema = z.custom<OpportunitySummary>(
  (value) => summaryShape.safeParse(value).success,
);

export const storedDetailSchema = z.custom<OpportunityDetail>(
  (value) => detailShape.safeParse(value).success,
);

export const storedManifestSchema = z.object({
  items: z.array(z.object({ id: z.string(), revision: z.number() })),
  etag: z.string().nullable(),
  /** Sizes of the opportunities that exceeded the budget, by id. */
  droppedByteCounts: z.record(z.string(), z.number()),
});

export type StoredManifest = z.infer<typeof storedManifestSchema>;
