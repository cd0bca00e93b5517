import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Card } from './Card';
import { Text } from './Text';

interface SectionCardProps {
  title: string;
  description?: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function SectionCard({
  title,
  description,
  trailing,
  children,
}: SectionCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.titleRow}>
          <Text variant="cardTitle" role="heading">
            {title}
          </Text>
          {trailing}
        </View>
        {description ? (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
