import { randomUUID } from 'node:crypto';

import { addDays, getToday } from '@/utils/dates';

import { callApi } from './backend';
import { signIn } from './signIn';

export function submitPendingOpportunity(user) {
  const token = randomUUID();
  return callApi(user, 'POST', '/opportunities', {
    category: 'job',
    title: `Surveyor ${token}`,
    description: 'Visit villages and record the results of each survey.',
    city: 'quetta',
    mode: 'onsite',
    deadline: addDays(getToday(), 1),
    applyUrl: `https://example.org/${token}`,
    acceptsPostingRules: true,
  });
}

export async function publishOpportunity(moderator) {
  const opportunity = await submitPendingOpportunity(await signIn());
  await callApi(moderator, 'POST', `/moderation/opportunities/${opportunity.id}/approve`, {
    version: opportunity.version,
  });
  return opportunity;
}
