import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import {
  clamp,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { ScreenScrollView } from '@/components/ui/screen';
import { spacing, TOAST_INSET } from '@/components/ui/theme';

/** Scroll offsets are rounded to physical pixels. */
const OFFSET_TOLERANCE = 1;

interface CollapsingPageProps {
  /** The number of pages between this one and the selected one, which has 0. */
  distanceFromSelection: number;
  /** How far the header has scrolled away. The selected page writes it and the others follow it. */
  headerOffset: SharedValue<number>;
  headerHeight: number;
  tabBarHeight: number;
  viewportHeight: number;
  children: ReactNode;
}

/** One page of `CollapsingPager`. `children` mount when a swipe could reveal them, and stay mounted. */
export function CollapsingPage({
  distanceFromSelection,
  headerOffset,
  headerHeight,
  tabBarHeight,
  viewportHeight,
  children,
}: CollapsingPageProps): ReactNode {
  const isSelected = distanceFromSelection === 0;
  const isReachable = distanceFromSelection <= 1;
  const [isMounted, setIsMounted] = useState(isReachable);
  if (isReachable && !isMounted) setIsMounted(true);

  const scrollViewRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const pageOffset = useSharedValue(0);

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    pageOffset.set(clamp(contentOffset.y, 0, headerHeight));
    if (isSelected) headerOffset.set(pageOffset.get());
  });

  useAnimatedReaction(
    () => headerOffset.get(),
    (offset) => {
      if (Math.abs(offset - pageOffset.get()) > OFFSET_TOLERANCE)
        scrollTo(scrollViewRef, 0, offset, false);
    },
    // A pager can detach a distant page, which then catches up as the selection nears it.
    [distanceFromSelection],
  );

  return (
    <View aria-hidden={!isSelected} collapsable={false} style={styles.page}>
      <ScreenScrollView
        ref={scrollViewRef}
        onScroll={handleScroll}
        contentContainerStyle={{
          // Even a short page can scroll the header away.
          minHeight: viewportHeight + headerHeight,
          paddingTop: headerHeight + tabBarHeight + spacing.md,
          paddingBottom: TOAST_INSET,
          gap: spacing.md,
        }}
      >
        {isMounted && children}
      </ScreenScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
