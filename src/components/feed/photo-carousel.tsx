import type { ImageContentFit } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { createStylesHook, darkColors, radii, spacing } from '@/components/ui/theme';
import type { MediaSource } from '@/lib/api/feed-api';
import { getFrameAspectRatio, type PhotoSize } from '@/lib/feed/photo-layout';

import { RemotePhoto } from './remote-photo';

export interface CarouselPhoto extends PhotoSize {
  source: MediaSource;
  thumbnailSource?: MediaSource;
}

interface PhotoCarouselProps {
  photos: CarouselPhoto[];
  contentFit?: ImageContentFit;
  onPhotoPress?: (photoIndex: number) => void;
}

/** The frame takes its height from the photos' dimensions, so loading them moves nothing. */
export function PhotoCarousel(props: PhotoCarouselProps): ReactNode {
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const [frameWidth, setFrameWidth] = useState(0);
  return (
    <View
      onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width)}
      style={[styles.frame, { aspectRatio: getFrameAspectRatio(props.photos) }]}
    >
      {/* The key resets the scroll position when a list recycles the card. */}
      <PhotoPages
        key={props.photos[0]?.source.uri}
        pageWidth={frameWidth || windowWidth}
        {...props}
      />
    </View>
  );
}

function PhotoPages({
  photos,
  contentFit = 'cover',
  onPhotoPress,
  pageWidth,
}: PhotoCarouselProps & { pageWidth: number }): ReactNode {
  const styles = useStyles();
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const pageIndex = Math.max(0, Math.min(scrolledIndex, photos.length - 1));
  return (
    <>
      <ScrollView
        testID="photo-carousel"
        horizontal
        pagingEnabled
        scrollEnabled={photos.length > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={(event) =>
          setScrolledIndex(Math.round(event.nativeEvent.contentOffset.x / pageWidth))
        }
      >
        {photos.map((photo, photoIndex) => (
          <Pressable
            key={photoIndex}
            role={onPhotoPress ? 'button' : 'img'}
            aria-label={`Photo ${photoIndex + 1} of ${photos.length}`}
            onPress={onPhotoPress && (() => onPhotoPress(photoIndex))}
            style={[styles.page, { width: pageWidth }]}
          >
            {/* Only the visible photo and its neighbors are downloaded. */}
            {Math.abs(photoIndex - pageIndex) <= 1 && (
              <RemotePhoto
                source={photo.source}
                thumbnailSource={photo.thumbnailSource}
                contentFit={contentFit}
              />
            )}
          </Pressable>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <View aria-hidden style={styles.counter}>
          <Text variant="captionStrong" style={styles.counterText}>
            {pageIndex + 1}/{photos.length}
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { borderRadius: radii.input, backgroundColor: colors.surfaceVariant, overflow: 'hidden' },
  page: { height: '100%', alignItems: 'center', justifyContent: 'center' },
  counter: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: darkColors.scrim,
    pointerEvents: 'none',
  },
  counterText: { color: darkColors.text },
}));
