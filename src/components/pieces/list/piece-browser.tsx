import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { spacing } from '@/components/ui/theme';
import { useFolder } from '@/lib/folders/use-folders';
import { EMPTY_FILTERS, type PieceFilters, type SortOrder } from '@/lib/pieces/list/piece-criteria';
import { usePieceCards } from '@/lib/pieces/list/use-piece-list';
import { usePieceSelection } from '@/lib/pieces/list/use-piece-selection';

import { NoMatches } from './empty-states';
import { FilterChips } from './filter-chips';
import { FiltersButton } from './filters-button';
import { ListToolbar } from './list-toolbar';
import { NotebookHeader } from './notebook-header';
import { PieceList } from './piece-list';
import { SelectionActions } from './selection-actions';

/** The Notebook tab when it has pieces. A `folderId` whose folder was deleted filters nothing. */
export function PieceBrowser({ folderId }: { folderId: string | null }): ReactNode {
  const [searchQuery, setSearchQuery] = useState('');
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [sortOrder, setSortOrder] = useState<SortOrder>('newest');
  const { data: folder } = useFolder(folderId);
  const existingFolderId = folder === null ? null : folderId;
  const criteria = { searchQuery, filters, folderId: existingFolderId };
  const cardsQuery = usePieceCards(criteria, sortOrder);
  const selection = usePieceSelection(criteria, cardsQuery.data);
  const { selectedIds, endSelection } = selection;

  // A folder opens with all of its pieces. Leaving it keeps the search and the filters.
  const [previousFolderId, setPreviousFolderId] = useState(folderId);
  if (folderId !== previousFolderId) {
    setPreviousFolderId(folderId);
    if (folderId !== null) clearCriteria();
  }

  function clearCriteria(): void {
    setSearchQuery('');
    setFilters(EMPTY_FILTERS);
  }

  /** Deselects all pieces, so that an action never includes one that `nextFilters` hides. */
  function applyFilters(nextFilters: PieceFilters): void {
    setFilters(nextFilters);
    if (selectedIds) selection.selectNone();
  }

  return (
    <Screen
      header={<NotebookHeader folderId={existingFolderId} selection={selection} />}
      footer={selectedIds && <SelectionActions pieceIds={[...selectedIds]} onDone={endSelection} />}
    >
      <View style={styles.controls}>
        <View style={styles.searchRow}>
          <SearchField
            label="Search pieces"
            value={searchQuery}
            onChangeText={setSearchQuery}
            style={styles.searchField}
          />
          <FiltersButton criteria={criteria} onApply={applyFilters} />
        </View>
        <FilterChips criteria={criteria} folderName={folder?.name} onChange={applyFilters} />
      </View>
      <QueryView query={cardsQuery}>
        {(cards) =>
          cards.length === 0 ? (
            <NoMatches criteria={criteria} onClear={clearCriteria} />
          ) : (
            <PieceList
              cards={cards}
              selection={selection}
              scrollResetKey={JSON.stringify([criteria, sortOrder])}
              header={
                <ListToolbar sortOrder={sortOrder} onSort={setSortOrder} selection={selection} />
              }
              onEndReached={() => void cardsQuery.loadNextPage()}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  searchRow: { flexDirection: 'row', gap: spacing.sm },
  searchField: { flex: 1 },
});
