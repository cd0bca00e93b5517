import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, type FlatListProps } from 'react-native';

import { spacing } from '@/constants/theme';

import { SearchBox } from './SearchBox';

const MAX_QUERY_LENGTH = 60;
const INITIAL_ROW_COUNT = 16;

interface SearchableSheetListProps<Item> extends Pick<
  FlatListProps<Item>,
  'data' | 'keyExtractor' | 'renderItem' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  placeholder: string;
  query: string;
  onQueryChange: (query: string) => void;
}

/** A search box above a list, for a Sheet with the `list` layout. The caller filters `data`. */
export function SearchableSheetList<Item>({
  placeholder,
  query,
  onQueryChange,
  ...listProps
}: SearchableSheetListProps<Item>): ReactElement {
  return (
    <>
      <SearchBox
        placeholder={placeholder}
        value={query}
        onChangeText={onQueryChange}
        maxLength={MAX_QUERY_LENGTH}
        style={styles.search}
      />
      <BottomSheetFlatList
        {...listProps}
        initialNumToRender={INITIAL_ROW_COUNT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
