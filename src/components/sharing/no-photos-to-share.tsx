import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { Piece } from '@/lib/database/schema';
import { usePickMedia } from '@/lib/media/use-pick-media';
import { navigateBack } from '@/lib/navigation/navigate-back';

export function NoPhotosToShare({ piece }: { piece: Piece }): ReactNode {
  const pickMedia = usePickMedia(
    { owner: { type: 'piece', id: piece.id }, stage: piece.stage },
    false,
  );
  return (
    <EmptyState
      icon="camera-outline"
      title="Add a photo first"
      message="A post needs at least one photo of the piece."
    >
      <Button
        label="Choose photos"
        isLoading={pickMedia.isPending}
        onPress={() => pickMedia.mutate()}
      />
      <Button variant="text" label="Back to the piece" onPress={navigateBack} />
    </EmptyState>
  );
}
