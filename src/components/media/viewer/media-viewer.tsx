import { useVideoPlayer } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';

import type { Media } from '@/lib/database/schema';
import { formatMediaLabel } from '@/lib/media/format-media';
import { useDeleteMedia, useMediaFileUri } from '@/lib/media/use-media';
import { navigateBack } from '@/lib/navigation/navigate-back';

import { GalleryScreen } from './gallery-screen';
import { MediaActions } from './media-actions';
import { MediaPage } from './media-page';
import { togglePlayback, VideoControls } from './video-controls';

const TIME_UPDATE_INTERVAL_S = 0.1;

interface MediaViewerProps {
  items: [Media, ...Media[]];
  initialMediaId: string;
}

/** A whole screen that shows stored photos and videos. A video plays while it is the current page. */
export function MediaViewer({ items, initialMediaId }: MediaViewerProps): ReactNode {
  // The selection follows its item when media is added, and keeps its index when the item is deleted.
  const [selection, setSelection] = useState<{ id?: string; index: number }>({
    id: initialMediaId,
    index: 0,
  });
  const foundIndex = items.findIndex((item) => item.id === selection.id);
  const index = foundIndex >= 0 ? foundIndex : Math.min(selection.index, items.length - 1);
  const current = items[index] ?? items[0];

  const fileUri = useMediaFileUri(current.fileName);
  const videoUri = current.kind === 'video' && fileUri ? fileUri : null;
  const player = useVideoPlayer(videoUri, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.timeUpdateEventInterval = videoUri ? TIME_UPDATE_INTERVAL_S : 0;
  });
  useEffect(() => {
    if (videoUri) player.play();
  }, [player, videoUri]);

  const deleteMedia = useDeleteMedia(() => {
    if (items.length === 1) navigateBack();
  });

  function selectIndex(nextIndex: number): void {
    setSelection({ id: items[nextIndex]?.id, index: nextIndex });
  }

  function deleteCurrentItem(): void {
    selectIndex(index);
    deleteMedia.mutate(current.id);
  }

  return (
    <GalleryScreen
      items={items}
      index={index}
      onIndexChange={selectIndex}
      onTap={() => videoUri && togglePlayback(player)}
      renderItem={(item, itemIndex) => (
        <MediaPage
          media={item}
          label={formatMediaLabel(item, itemIndex, items.length)}
          player={videoUri && item.id === current.id ? player : null}
        />
      )}
      footer={
        <>
          {videoUri && (
            <VideoControls key={current.id} player={player} durationS={current.durationS} />
          )}
          <MediaActions media={current} onDelete={deleteCurrentItem} />
        </>
      }
    />
  );
}
