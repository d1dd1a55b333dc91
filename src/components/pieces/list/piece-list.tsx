import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, TOAST_INSET } from '@/components/ui/theme';
import type { PieceCardData } from '@/lib/pieces/list/piece-cards';
import type { PieceSelection } from '@/lib/pieces/list/use-piece-selection';
import { useToday } from '@/lib/pieces/list/use-today';

import { PieceCard } from './piece-card';

interface PieceListProps {
  cards: readonly PieceCardData[];
  selection: PieceSelection;
  /** The list scrolls to the top when this value changes. */
  scrollResetKey: string;
  header: ReactElement;
  onEndReached: () => void;
}

export function PieceList({
  cards,
  selection,
  scrollResetKey,
  header,
  onEndReached,
}: PieceListProps): ReactNode {
  const listRef = useRef<FlashListRef<PieceCardData>>(null);
  const today = useToday();
  const { selectedIds, togglePiece, selectBatch } = selection;

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      testID="piece-list"
      data={cards}
      keyExtractor={(card) => card.id}
      renderItem={({ item }) => (
        <PieceCard
          // A card is memoized, and its day count depends on the date.
          key={today}
          card={item}
          isSelected={selectedIds?.has(item.id)}
          onToggle={togglePiece}
          onSelectBatch={selectedIds ? selectBatch : undefined}
        />
      )}
      ListHeaderComponent={header}
      // Anchoring would leave a new piece above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: TOAST_INSET },
});
