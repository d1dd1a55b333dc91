import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { createStylesHook, MIN_TOUCH_SIZE } from '@/components/ui/theme';
import { useServices } from '@/lib/services/services-context';

import { CollapsingPage } from './collapsing-page';

/** The header's height at the default text size, used until it is measured. */
const ESTIMATED_HEADER_HEIGHT = 108;

interface CollapsingPagerProps {
  header: ReactNode;
  tabBar: ReactNode;
  pages: { key: string; content: ReactNode }[];
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

/**
 * Swipeable pages under a `header` that scrolls away and a `tabBar` that stays. Both are drawn over
 * the pages, so collapsing changes no layout and the keyboard's scroll offset stays correct.
 */
export function CollapsingPager({
  header,
  tabBar,
  pages,
  pageIndex,
  onPageChange,
}: CollapsingPagerProps): ReactNode {
  const styles = useStyles();
  const { Pager } = useServices();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);
  const [tabBarHeight, setTabBarHeight] = useState(MIN_TOUCH_SIZE);
  const headerOffset = useSharedValue(0);
  const overlayStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -Math.min(headerOffset.get(), headerHeight) }],
  }));

  return (
    <View
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      style={styles.container}
    >
      <Animated.View style={[styles.overlay, overlayStyle]}>
        <View
          onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
          style={styles.header}
        >
          {header}
        </View>
        <View onLayout={(event) => setTabBarHeight(event.nativeEvent.layout.height)}>{tabBar}</View>
      </Animated.View>
      <Pager pageIndex={pageIndex} onPageChange={onPageChange}>
        {pages.map(({ key, content }, index) => (
          <CollapsingPage
            key={key}
            distanceFromSelection={Math.abs(index - pageIndex)}
            headerOffset={headerOffset}
            headerHeight={headerHeight}
            tabBarHeight={tabBarHeight}
            viewportHeight={viewportHeight}
          >
            {content}
          </CollapsingPage>
        ))}
      </Pager>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, overflow: 'hidden' },
  // With 'box-none', a drag that starts on the header scrolls the page under it.
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    backgroundColor: colors.background,
    pointerEvents: 'box-none',
  },
  header: { pointerEvents: 'box-none' },
}));
