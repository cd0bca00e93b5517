import { useTranslation } from 'react-i18next';

import type { Availability } from '@/api/generated';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useToday } from '@/hooks/dates/useToday';
import { getDaysUntil } from '@/utils/dates';

import { formatDeadlineCountdown, getCountdownTone } from './deadlineCountdown';

interface DeadlineStatus {
  label: string;
  icon: IconName;
  tone: Tone;
  isClosed: boolean;
}

/** The countdown to `deadline`, or the reason why there is none. */
export function useDeadlineStatus(deadline: string, availability?: Availability): DeadlineStatus {
  const { t } = useTranslation('opportunity');
  const daysLeft = getDaysUntil(deadline, useToday());

  if (availability === 'removed') {
    return { label: t('removed'), icon: 'block', tone: 'danger', isClosed: true };
  }
  if (availability === 'closed' || daysLeft < 0) {
    return { label: t('closed'), icon: 'lock', tone: 'neutral', isClosed: true };
  }
  if (availability === 'updating') {
    return { label: t('updating'), icon: 'edit', tone: 'info', isClosed: false };
  }
  const label = formatDeadlineCountdown(daysLeft, t);
  return { label, icon: 'schedule', tone: getCountdownTone(daysLeft), isClosed: false };
}
