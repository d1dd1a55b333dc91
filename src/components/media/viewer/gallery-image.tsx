import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface GalleryImageProps extends Pick<ImageProps, 'source' | 'placeholder' | 'cachePolicy'> {
  label: string;
  /** Rendered if `source` does not load. */
  fallback: ReactNode;
}

/** An image that is decoded at full size, so that it stays sharp when zoomed. */
export function GalleryImage({ label, fallback, ...imageProps }: GalleryImageProps): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return fallback;
  return (
    <Image
      accessible
      accessibilityLabel={label}
      allowDownscaling={false}
      contentFit="contain"
      placeholderContentFit="contain"
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
