import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  /** It is 0 × 0 before the first layout. */
  size: { width: number; height: number };
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Tracks the size of the view that receives `onLayout`. */
export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return {
    size,
    onLayout: ({ nativeEvent: { layout } }) =>
      setSize({ width: layout.width, height: layout.height }),
  };
}
