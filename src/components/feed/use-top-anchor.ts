import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const MAX_TOP_OFFSET = 100;

interface TopAnchor {
  listKey: string | undefined;
  trackScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/**
 * FlashList keeps the visible row in place, so rows inserted above it arrive off screen. `listKey`
 * changes if that happens while the list is at its top, which restarts it at the new first row.
 */
export function useTopAnchor(firstItemId: string | undefined): TopAnchor {
  const [isAtTop, setIsAtTop] = useState(true);
  const [previousItemId, setPreviousItemId] = useState(firstItemId);
  const [listKey, setListKey] = useState(firstItemId);

  if (firstItemId !== previousItemId) {
    setPreviousItemId(firstItemId);
    if (isAtTop) setListKey(firstItemId);
    // An empty list has no scroll position.
    if (firstItemId === undefined) setIsAtTop(true);
  }

  return {
    listKey,
    trackScroll: (event) => setIsAtTop(event.nativeEvent.contentOffset.y <= MAX_TOP_OFFSET),
  };
}
