import { z } from 'zod';

import type { OpportunitySummary } from '@/api/generated';
import { pickCardFields } from '@/offline/opportunityCache';
import { storedSummarySchema } from '@/offline/opportunitySchemas';
import { getAccountStorageKey } from '@/stores/accountStorage';
import { readJson, writeJson } from '@/utils/storage';

const MAX_PROMPTED_ID_COUNT = 500;

const promptStateSchema = z.object({
  /** On disk, because a phone with little memory closes the app while the browser is open. */
  pendingOpportunity: storedSummarySchema.nullable(),
  promptedIds: z.array(z.string()),
});

type PromptState = z.infer<typeof promptStateSchema>;

function getPromptKey(userId: string): string {
  return getAccountStorageKey(userId, 'appliedPrompt');
}

async function readPromptState(userId: string): Promise<PromptState> {
  const state = await readJson(getPromptKey(userId), promptStateSchema);
  return state ?? { pendingOpportunity: null, promptedIds: [] };
}

/** Does nothing for an opportunity that the user has been asked about. */
export async function storePendingPrompt(
  userId: string,
  opportunity: OpportunitySummary,
): Promise<void> {
  const { promptedIds } = await readPromptState(userId);
  if (promptedIds.includes(opportunity.id)) return;
  const state: PromptState = { pendingOpportunity: pickCardFields(opportunity), promptedIds };
  await writeJson(getPromptKey(userId), state);
}

/** Returns the opportunity to ask about, if any, and records it as asked. */
export async function takePendingPrompt(userId: string): Promise<OpportunitySummary | null> {
  const { pendingOpportunity, promptedIds } = await readPromptState(userId);
  if (pendingOpportunity === null) return null;
  const state: PromptState = {
    pendingOpportunity: null,
    promptedIds: [...promptedIds, pendingOpportunity.id].slice(-MAX_PROMPTED_ID_COUNT),
  };
  await writeJson(getPromptKey(userId), state);
  return pendingOpportunity;
}
