import { VideoView, type VideoPlayer } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Media } from '@/lib/database/schema';
import { useMediaFileUri, useThumbnailUri } from '@/lib/media/use-media';

import { GalleryImage } from './gallery-image';
import { UnavailableMedia } from './unavailable-media';

interface MediaPageProps {
  media: Media;
  label: string;
  /** Null unless this page is the current one. */
  player: VideoPlayer | null;
}

/** One stored photo or video in the viewer. A video with no `player` shows its thumbnail. */
export function MediaPage({ media, label, player }: MediaPageProps): ReactNode {
  const fileUri = useMediaFileUri(media.fileName);
  const thumbnailUri = useThumbnailUri(media);
  const fallback = (
    <UnavailableMedia
      title={`This ${media.kind} can’t be shown`}
      message="Its file is missing or damaged. Importing a backup that has it can bring it back."
    />
  );

  if (fileUri === null) return fallback;
  if (media.kind === 'video' && player) {
    return (
      <VideoView
        aria-label={label}
        player={player}
        // The pager's gesture layer covers the native controls.
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        // Android's default surface is not clipped or transformed with its parent.
        surfaceType="textureView"
        style={styles.video}
      />
    );
  }
  return (
    <GalleryImage
      source={media.kind === 'photo' ? fileUri : thumbnailUri}
      placeholder={thumbnailUri}
      cachePolicy="none"
      label={label}
      fallback={fallback}
    />
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
