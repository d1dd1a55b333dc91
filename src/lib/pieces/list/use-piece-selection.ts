import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { showWriteError } from '@/lib/feedback/toast';
import { useNotebook } from '@/lib/notebook/notebook-context';

import { listPieceIds } from './list-pieces';
import type { PieceCardData } from './piece-cards';
import type { PieceCriteria } from './piece-criteria';

export interface PieceSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode, or stays in it, with no piece selected. */
  selectNone: () => void;
  /** `selectAll` and `selectBatch` add only pieces that the list shows, loaded or not. */
  selectAll: () => void;
  selectBatch: (batchId: string) => void;
  togglePiece: (pieceId: string) => void;
  endSelection: () => void;
}

/** The Notebook's selection mode. Android's back button and leaving the screen both end it. */
export function usePieceSelection(
  criteria: PieceCriteria,
  loadedCards: readonly PieceCardData[] = [],
): PieceSelection {
  const { database } = useNotebook();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;
  const endSelection = useCallback(() => setSelectedIds(null), []);

  useFocusEffect(useCallback(() => endSelection, [endSelection]));

  useEffect(() => {
    if (!isSelecting) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      endSelection();
      return true;
    });
    return () => subscription.remove();
  }, [isSelecting, endSelection]);

  const togglePiece = useCallback((pieceId: string) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (nextIds.has(pieceId)) nextIds.delete(pieceId);
      else nextIds.add(pieceId);
      return nextIds;
    });
  }, []);

  function addListedPieces(batchId?: string): void {
    // An advanced card stays in the list after it stops matching `criteria`.
    const loadedIds = loadedCards
      .filter((card) => batchId === undefined || card.batchId === batchId)
      .map((card) => card.id);
    listPieceIds(database, criteria, batchId)
      .then((matchingIds) =>
        setSelectedIds((ids) => ids && new Set([...ids, ...loadedIds, ...matchingIds])),
      )
      .catch(showWriteError);
  }

  return {
    selectedIds,
    selectNone: () => setSelectedIds(new Set()),
    selectAll: () => addListedPieces(),
    selectBatch: addListedPieces,
    togglePiece,
    endSelection,
  };
}
