import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { SectionHeader } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { updateFilters, type FeedFilters } from '@/stores/filters';

import { ClosingSoonRow } from './ClosingSoonRow';

/** With fewer items, the Closing soon row would repeat cards that are already in view. */
const MIN_ITEM_COUNT_FOR_ROW = 5;

interface FeedListHeaderProps {
  filters: FeedFilters;
  itemCount: number;
}

export function FeedListHeader({ filters, itemCount }: FeedListHeaderProps): ReactElement {
  const { t } = useTranslation('feed');
  const isNewestFirst = filters.sort === 'newest';
  const showLatest = { label: t('showLatest'), onPress: () => updateFilters({ sort: 'newest' }) };

  return (
    <View>
      <OfflineBanner style={styles.banner} />
      {isNewestFirst && itemCount >= MIN_ITEM_COUNT_FOR_ROW && <ClosingSoonRow filters={filters} />}
      {itemCount > 0 && (
        <SectionHeader
          title={t(isNewestFirst ? 'latest' : 'closingSoon')}
          action={isNewestFirst ? undefined : showLatest}
          style={styles.heading}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.xs },
  heading: { minHeight: sizes.touchTarget },
});
