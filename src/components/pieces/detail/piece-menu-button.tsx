import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDeletePieces } from '@/components/pieces/list/use-delete-pieces';
import { showActionMenu } from '@/components/ui/action-menu';
import { IconButton } from '@/components/ui/icon-button';
import type { Piece } from '@/lib/database/schema';
import { getPieceTitle } from '@/lib/domain/display-names';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { useDuplicatePiece } from '@/lib/pieces/use-piece-actions';

import { useAbandonAction } from './use-abandon-action';

export function PieceMenuButton({ piece }: { piece: Piece }): ReactNode {
  const abandonAction = useAbandonAction(piece);
  const requestDeletion = useDeletePieces(navigateBack);
  const duplicateMutation = useDuplicatePiece(piece.id, (copyId) =>
    router.replace(`/pieces/${copyId}`),
  );

  function openMenu(): void {
    showActionMenu({
      title: getPieceTitle(piece),
      actions: [
        {
          label: 'Edit piece',
          description: 'Title, form, clay body and folder',
          icon: 'create-outline',
          onPress: () => router.push(`/pieces/${piece.id}/edit`),
        },
        {
          label: 'Make another',
          description: 'A new piece with the same forming details',
          icon: 'copy-outline',
          onPress: () => duplicateMutation.mutate(),
        },
        {
          label: 'Share to Feed',
          icon: 'people-outline',
          onPress: () => router.push(`/pieces/${piece.id}/share`),
        },
        abandonAction,
        {
          label: 'Delete piece',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => requestDeletion([piece.id]),
        },
      ],
    });
  }

  return <IconButton icon="ellipsis-horizontal" label="More actions" onPress={openMenu} />;
}
