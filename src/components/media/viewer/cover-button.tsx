import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import type { Media } from '@/lib/database/schema';
import { usePieceDetail } from '@/lib/pieces/detail/use-piece-detail';
import { useSetPieceCover } from '@/lib/pieces/use-piece-actions';

/** Makes `photo` the chosen cover of its piece, which newer photos do not replace. */
export function CoverButton({ photo }: { photo: Media }): ReactNode {
  const { data: detail } = usePieceDetail(photo.ownerId);
  const setCover = useSetPieceCover(photo.ownerId);
  const isChosenCover = detail?.piece.coverMediaId === photo.id;
  return (
    <Button
      variant={isChosenCover ? 'tonal' : 'neutral'}
      icon={isChosenCover ? 'star' : undefined}
      label={isChosenCover ? 'Cover' : 'Set as cover'}
      aria-disabled={isChosenCover}
      onPress={() => !isChosenCover && setCover.mutate(photo.id)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1 },
});
