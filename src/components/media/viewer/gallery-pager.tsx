import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { spacing } from '@/components/ui/theme';
import { navigateBack } from '@/lib/navigation/navigate-back';

import { useLayoutSize } from '../use-layout-size';

const MAX_ZOOM_SCALE = 3.5;
// Each mounted page holds a full-size bitmap.
const MOUNTED_PAGE_COUNT = 3;
const MIN_CLOSE_DISTANCE = 100;
const MIN_CLOSE_VELOCITY = 500;

interface VerticalPull {
  translateY: number;
  velocityY: number;
  released: boolean;
}

export interface GalleryPage {
  id: string;
  widthPx: number | null;
  heightPx: number | null;
}

export interface GalleryPagerProps<Item> {
  items: Item[];
  index: number;
  onIndexChange: (index: number) => void;
  /** Returns content that fills a frame with the aspect ratio of `item`. */
  renderItem: (item: Item, index: number) => ReactNode;
  onTap?: () => void;
}

/** Pages that the user swipes, pinches and double-taps. A drag down closes the screen. */
export function GalleryPager<Item extends GalleryPage>({
  items,
  index,
  onIndexChange,
  renderItem,
  onTap,
}: GalleryPagerProps<Item>): ReactNode {
  const galleryRef = useRef<GalleryRefType>(null);
  const visibleIndexRef = useRef(index);
  const { size, onLayout } = useLayoutSize();
  const isClosing = useSharedValue(false);

  useEffect(() => {
    // After a swipe the page is already visible, and `setIndex` would interrupt the next swipe.
    if (index !== visibleIndexRef.current) galleryRef.current?.setIndex(index);
  }, [index]);

  function handleIndexChange(visibleIndex: number): void {
    visibleIndexRef.current = visibleIndex;
    onIndexChange(visibleIndex);
  }

  // The pager's `onSwipe` ignores a gesture that lasts more than 175 ms.
  function handleVerticalPull({ translateY, velocityY, released }: VerticalPull): void {
    'worklet';
    // After the release, this is called on every frame of the return animation.
    if (!released || isClosing.get()) return;
    if (translateY < MIN_CLOSE_DISTANCE && velocityY < MIN_CLOSE_VELOCITY) return;
    isClosing.set(true);
    scheduleOnRN(navigateBack);
  }

  function getFrameSize({ widthPx, heightPx }: Item): typeof size {
    return widthPx && heightPx ? fitContainer(widthPx / heightPx, size) : size;
  }

  return (
    <View style={styles.pager} onLayout={onLayout}>
      <Gallery
        ref={galleryRef}
        data={items}
        keyExtractor={(item) => item.id}
        initialIndex={index}
        windowSize={MOUNTED_PAGE_COUNT}
        maxScale={MAX_ZOOM_SCALE}
        gap={spacing.lg}
        tapOnEdgeToItem={false}
        onIndexChange={handleIndexChange}
        onTap={onTap}
        onVerticalPull={handleVerticalPull}
        renderItem={(item, itemIndex) => (
          // Without `collapsable`, toggling `aria-hidden` detaches and reattaches the native image.
          <View aria-hidden={itemIndex !== index} collapsable={false} style={getFrameSize(item)}>
            {renderItem(item, itemIndex)}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
