import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { Notice, PagedList, SectionHeader, TopTabs } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/dates/useToday';
import type { SavedEntriesResult } from '@/hooks/saved/useSavedEntries';
import { buildSavedRows, filterEntries, SAVED_TABS, type SavedTab } from '@/offline/savedSections';

import { ReminderNotice } from './ReminderNotice';
import { SavedCard } from './SavedCard';
import { SavedEmptyState } from './SavedEmptyState';

interface SavedListProps {
  savedEntries: SavedEntriesResult;
}

export function SavedList({ savedEntries }: SavedListProps): ReactElement {
  const { t } = useTranslation(['saved', 'common']);
  const { entries, status, updatedAt, isRefreshing, refresh, retry } = savedEntries;
  const today = useToday();
  const [tab, setTab] = useState<SavedTab>('all');
  const tabs = SAVED_TABS.map((value) => ({
    value,
    label: t(`tabs.${value}`),
    count: filterEntries(entries, value, today).length,
  }));
  const hasEntriesToApply = filterEntries(entries, 'toApply', today).length > 0;

  const header = (
    <>
      <OfflineBanner updatedAt={updatedAt} style={styles.banner} />
      {(status === 'error' || status === 'offline') && (
        <Notice
          tone="warning"
          message={t('incomplete')}
          action={{ label: t('common:actions.retry'), onPress: retry }}
          style={styles.banner}
        />
      )}
      {hasEntriesToApply && tab !== 'applied' && <ReminderNotice />}
    </>
  );

  return (
    <>
      <TopTabs tabs={tabs} value={tab} onChange={setTab} />
      <PagedList
        key={tab}
        testID="saved-list"
        data={buildSavedRows(filterEntries(entries, tab, today), today)}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.opportunity.id)}
        getItemType={(row) => (typeof row === 'string' ? 'section' : 'entry')}
        renderItem={({ item: row }) =>
          typeof row === 'string' ? (
            <SectionHeader title={t(`sections.${row}`)} />
          ) : (
            <SavedCard entry={row} />
          )
        }
        refreshing={isRefreshing}
        onRefresh={refresh}
        ListHeaderComponent={header}
        ListEmptyComponent={<SavedEmptyState tab={tab} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md } });
