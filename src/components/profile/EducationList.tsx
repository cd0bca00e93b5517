import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EducationEntry } from '@/api/generated';
import { ListRow } from '@/components/ui';

import { formatEducationSummary } from './profileDetails';

export function EducationList({ entries }: { entries: EducationEntry[] }): ReactElement {
  return (
    <>
      {entries.map((entry, index) => (
        <ListRow
          key={index}
          icon="school"
          title={entry.institution}
          subtitle={formatEducationSummary(entry)}
          style={styles.row}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingVertical: 0 },
});
