import type { IconName } from '@/components/ui';
import type { SignInReason } from '@/stores/signInPrompt';

export const SIGN_IN_REASON_ICONS: Record<SignInReason, IconName> = {
  save: 'bookmark',
  submit: 'campaign',
  id: 'qr-code-2',
  alerts: 'notifications',
  report: 'flag',
  organization: 'apartment',
  general: 'person',
};
