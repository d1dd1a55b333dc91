import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { QueryView } from '@/components/ui/query-states';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import type { LibraryReference } from '@/lib/library/choices';
import { useUsingPieceCount } from '@/lib/library/use-library-record';
import { useResults } from '@/lib/results/use-results';
import { formatCount } from '@/lib/text/format-text';

import { ResultCard } from './result-card';

interface ResultsListProps {
  reference: LibraryReference;
  emptyMessage: string;
  /** The record's own details, which scroll above its results. */
  children: ReactNode;
}

/** The content of a material's or a recipe's screen. It ends with the pieces that use the record. */
export function ResultsList({ reference, emptyMessage, children }: ResultsListProps): ReactNode {
  const query = useResults(reference);
  const { data: pieceCount = 0 } = useUsingPieceCount(reference);
  return (
    <FlashList
      data={query.data}
      keyExtractor={(result) => result.id}
      renderItem={({ item }) => <ResultCard result={item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <View style={styles.titleRow}>
            <Text role="heading" variant="heading">
              Results
            </Text>
            {pieceCount > 0 && (
              <Text variant="label" color="textSecondary">
                {formatCount(pieceCount, 'piece')}
              </Text>
            )}
          </View>
        </View>
      }
      ListEmptyComponent={
        <QueryView query={query}>
          {() => <Banner tone="neutral" icon="flame-outline" message={emptyMessage} />}
        </QueryView>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  header: { gap: spacing.lg, paddingBottom: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    marginTop: spacing.sm,
  },
});
