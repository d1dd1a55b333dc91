import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { Piece } from '@/lib/database/schema';
import { openCamera } from '@/lib/media/media-routes';
import type { MediaTarget } from '@/lib/media/media-target';
import { usePickMedia } from '@/lib/media/use-pick-media';

export function NoPhotosToShare({ piece }: { piece: Piece }): ReactNode {
  const target: MediaTarget = { owner: { type: 'piece', id: piece.id }, stage: piece.stage };
  const allowsVideos = false;
  const pickMedia = usePickMedia(target, allowsVideos);
  return (
    <EmptyState
      icon="camera-outline"
      title="Add a photo first"
      message="A post needs at least one photo of the piece."
    >
      <Button label="Take a photo" onPress={() => openCamera({ target, allowsVideos })} />
      <Button
        variant="tonal"
        label="Choose photos"
        isLoading={pickMedia.isPending}
        onPress={() => pickMedia.mutate()}
      />
    </EmptyState>
  );
}
