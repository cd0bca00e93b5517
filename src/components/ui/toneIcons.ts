import type { Tone } from '@/constants/theme';

import type { IconName } from './Icon';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info-outline',
  info: 'info-outline',
  success: 'check-circle',
  warning: 'warning-amber',
  danger: 'error',
};
