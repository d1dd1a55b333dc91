import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MediaThumbnail } from '@/components/media/media-thumbnail';
import { radii } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import type { Media } from '@/lib/database/schema';
import { openMediaViewer } from '@/lib/media/media-routes';
import { useMediaFileUri } from '@/lib/media/use-media';

/** A full-width photo. Its thumbnail, which is too small for that, shows until the file is decoded. */
export function FeaturedPhoto({ photo }: { photo: Media }): ReactNode {
  const uri = useMediaFileUri(photo.fileName);
  return (
    <Touchable aria-label="View photo" onPress={() => openMediaViewer(photo)}>
      <MediaThumbnail media={photo} size="100%" />
      {!!uri && <Image source={uri} cachePolicy="none" contentFit="cover" style={styles.image} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', inset: 0, borderRadius: radii.input },
});
