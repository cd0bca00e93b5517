import type { TFunction } from 'i18next';

import type { Flag } from '@/api/generated';

export function formatFlagTitle(
  { code, matchedText, duplicate }: Flag,
  t: TFunction<'moderation'>,
): string {
  if (duplicate?.archiveReason === 'fake') return t('flags.copyOfFake');
  // A duplicate's matched text is either the shared link or this opportunity's title.
  if (duplicate && matchedText.startsWith('https://')) return t('flags.sameLink');
  return t(`flags.${code}`);
}
