import type { TFunction } from 'i18next';

import type { AccountReference } from '@/api/generated';
import { isolateText } from '@/utils/textDirection';

const SHORT_ID_LENGTH = 8;

export function formatAccountName(
  account: AccountReference | null,
  t: TFunction<'moderation'>,
): string {
  if (account === null) return t('account.deleted');
  if (account.handle !== null) return isolateText(`@${account.handle}`);
  return t('account.withoutId', { id: isolateText(account.id.slice(0, SHORT_ID_LENGTH)) });
}
