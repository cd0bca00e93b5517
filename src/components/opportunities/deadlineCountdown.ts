import type { TFunction } from 'i18next';

import type { Tone } from '@/constants/theme';

const LAST_WARNING_DAY_COUNT = 7;

export function formatDeadlineCountdown(
  daysLeft: number,
  t: TFunction<'opportunity'>,
  style: 'countdown' | 'shortCountdown' = 'countdown',
): string {
  if (daysLeft === 0) return t(`${style}.today`);
  if (daysLeft === 1) return t(`${style}.tomorrow`);
  return t(`${style}.days`, { count: daysLeft });
}

export function getCountdownTone(daysLeft: number): Tone {
  if (daysLeft <= 1) return 'danger';
  return daysLeft <= LAST_WARNING_DAY_COUNT ? 'warning' : 'neutral';
}
