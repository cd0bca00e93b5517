import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { spacing } from '@/constants/theme';
import { useScrollToSelection } from '@/hooks/navigation/useScrollToSelection';
import { createStyles } from '@/hooks/theme/createStyles';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface TopTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function TopTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: TopTabsProps<Value>): ReactElement {
  const styles = useStyles();
  const { rowRef, recordItemLayout } = useScrollToSelection(value);

  return (
    <ScrollView
      ref={rowRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        const label = tab.count === undefined ? tab.label : `${tab.label} ${tab.count}`;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            onLayout={(event) => recordItemLayout(tab.value, event)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text variant="label" color={isSelected ? 'accent' : 'textSecondary'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexGrow: 0, flexShrink: 0, marginBottom: spacing.sm },
  content: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  selectedTab: { paddingBottom: 0, borderBottomWidth: 2, borderBottomColor: colors.accent },
}));
