import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Icon, IconButton, ListRow, SectionHeader } from '@/components/ui';
import { spacing } from '@/constants/theme';

interface RecentSearchListProps {
  queries: string[];
  onSelect: (query: string) => void;
  onRemove: (query: string) => void;
  onClear: () => void;
}

export function RecentSearchList({
  queries,
  onSelect,
  onRemove,
  onClear,
}: RecentSearchListProps): ReactElement {
  const { t } = useTranslation('search');

  return (
    <View>
      <SectionHeader title={t('recent')} action={{ label: t('clearRecent'), onPress: onClear }} />
      <Card padding="rows">
        {queries.map((query, index) => (
          <Fragment key={query}>
            {index > 0 && <Divider />}
            <View style={styles.row}>
              <ListRow
                title={query}
                leading={<Icon name="history" size={22} color="textSecondary" />}
                trailing={null}
                onPress={() => onSelect(query)}
                style={styles.query}
              />
              <IconButton
                icon="close"
                size={20}
                color="textSecondary"
                label={t('removeRecent', { query })}
                onPress={() => onRemove(query)}
              />
            </View>
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.sm },
  query: { flex: 1 },
});
