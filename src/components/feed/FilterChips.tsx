import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Chip, type Option } from '@/components/ui';
import { spacing } from '@/constants/theme';

interface FilterChipsProps<Value extends string> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One line of chips that keeps the selected one in view. */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  const listRef = useRef<FlatList<Option<Value>>>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const selectedIndex = options.findIndex((option) => option.value === value);

  useEffect(() => {
    if (contentWidth === 0 || selectedIndex < 0) return undefined;
    // The chips report their layout after the list reports its content size.
    const frameId = requestAnimationFrame(() =>
      listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 }),
    );
    return () => cancelAnimationFrame(frameId);
  }, [contentWidth, selectedIndex]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={options}
      extraData={value}
      keyExtractor={(option) => option.value}
      renderItem={({ item }) => (
        <Chip
          label={item.label}
          icon={item.icon}
          isSelected={item.value === value}
          onPress={() => onChange(item.value)}
        />
      )}
      initialNumToRender={options.length}
      onContentSizeChange={setContentWidth}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({ offset: index * averageItemLength })
      }
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginBottom: spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
