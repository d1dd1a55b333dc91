import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-states';
import { SearchField } from '@/components/ui/search-field';
import { spacing } from '@/components/ui/theme';

import { FilterChips, type FilterChipsProps } from './filter-chips';

const COLUMN_PADDING = spacing.md / 2;

interface LibraryListProps<Item, FilterValue extends string> {
  /** The plural that the user sees, such as "recipes". */
  noun: string;
  query: UseInfiniteQueryResult<Item[]>;
  search: string;
  onSearchChange: (search: string) => void;
  filter?: FilterChipsProps<FilterValue>;
  /** Scrolls with the items. It is hidden during a search or a filter. */
  header?: ReactNode;
  columnCount?: number;
  /** Replaces everything but `header` if there are no records at all. */
  emptyState: ReactNode;
  renderItem: (item: Item) => ReactElement;
}

/** One section of the Library tab: a search field, filter chips and a paged list. */
export function LibraryList<Item extends { id: string }, FilterValue extends string>({
  noun,
  query,
  search,
  onSearchChange,
  filter,
  header,
  columnCount = 1,
  emptyState,
  renderItem,
}: LibraryListProps<Item, FilterValue>): ReactNode {
  const isFiltered = search !== '' || !!filter?.value;
  if (!query.data) return <QueryView query={query}>{() => null}</QueryView>;
  if (query.data.length === 0 && !isFiltered && !query.isPlaceholderData) {
    return (
      <>
        <View style={styles.controls}>{header}</View>
        {emptyState}
      </>
    );
  }

  function clearFilters(): void {
    onSearchChange('');
    filter?.onChange(null);
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label={`Search ${noun}`}
          value={search}
          onChangeText={onSearchChange}
          style={styles.search}
        />
        {filter && <FilterChips {...filter} />}
      </View>
      {query.data.length === 0 ? (
        <EmptyState
          icon="search-outline"
          title={`No ${noun} match`}
          message="Check the spelling, or try fewer words."
        >
          <Button variant="tonal" label={`Show all ${noun}`} onPress={clearFilters} />
        </EmptyState>
      ) : (
        <FlashList
          // A new key starts each search and filter at the top.
          key={`${search} ${filter?.value}`}
          data={query.data}
          masonry={columnCount > 1}
          numColumns={columnCount}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
          ListHeaderComponent={isFiltered ? null : <View style={styles.cell}>{header}</View>}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          onEndReached={() =>
            query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })
          }
          contentContainerStyle={styles.content}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg },
  search: { marginBottom: 6 },
  content: { paddingTop: 6, paddingHorizontal: spacing.lg - COLUMN_PADDING },
  cell: { paddingHorizontal: COLUMN_PADDING },
});
