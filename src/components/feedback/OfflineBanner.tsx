import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components/ui';
import { useIsOffline } from '@/hooks/data/useIsOffline';
import { useToday } from '@/hooks/dates/useToday';
import { useLanguage } from '@/hooks/language/useLanguage';
import { useOpportunityCache } from '@/offline/opportunityCache';
import { formatDate, formatTime } from '@/utils/dateFormat';
import { getToday } from '@/utils/dates';

interface OfflineBannerProps {
  /** When the screen's data was fetched, in epoch milliseconds. Defaults to the last sync. */
  updatedAt?: number;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({ updatedAt, style }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation('offline');
  const language = useLanguage();
  const today = useToday();
  const isOffline = useIsOffline();
  const syncedAt = useOpportunityCache((state) => state.syncedAt);
  if (!isOffline) return null;

  function formatTitle(instant: number | null): string {
    if (!instant) return t('bannerWithoutTime');
    const time = formatTime(instant);
    const date = getToday(instant);
    if (date === today) return t('banner', { time });
    return t('bannerWithDate', { date: formatDate(date, language, 'short'), time });
  }

  return (
    <Notice
      role="status"
      aria-live="polite"
      tone="warning"
      icon="cloud-off"
      title={formatTitle(updatedAt ?? syncedAt)}
      style={style}
    />
  );
}
