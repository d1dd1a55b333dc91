import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from '@/lib/services/native-views';

export function NativePager({ pageIndex, onPageChange, children }: PagerProps): ReactNode {
  const pagerRef = useRef<PagerView>(null);
  const visibleIndexRef = useRef(pageIndex);
  const [initialIndex] = useState(pageIndex);

  useEffect(() => {
    // After a swipe the page is already visible, and setting it would interrupt the deceleration.
    if (pageIndex === visibleIndexRef.current) return;
    visibleIndexRef.current = pageIndex;
    pagerRef.current?.setPageWithoutAnimation(pageIndex);
  }, [pageIndex]);

  function handlePageSelected(selectedIndex: number): void {
    // The event also fires on mount and after `setPageWithoutAnimation`.
    if (selectedIndex === visibleIndexRef.current) return;
    visibleIndexRef.current = selectedIndex;
    onPageChange(selectedIndex);
  }

  return (
    <PagerView
      ref={pagerRef}
      style={styles.pager}
      initialPage={initialIndex}
      keyboardDismissMode="on-drag"
      onPageSelected={(event) => handlePageSelected(event.nativeEvent.position)}
    >
      {children.map((page) => (
        <View key={page.key} collapsable={false} style={styles.page}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  page: { width: '100%', height: '100%' },
});
