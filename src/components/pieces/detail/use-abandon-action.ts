import type { MenuAction } from '@/components/ui/action-menu';
import type { Piece } from '@/lib/database/schema';
import { useAbandonPiece, useResumePiece } from '@/lib/pieces/use-piece-actions';

/** Returns the menu action that abandons `piece`, or that resumes it if it is abandoned. */
export function useAbandonAction(piece: Piece): MenuAction {
  const abandonMutation = useAbandonPiece(piece.id);
  const resumeMutation = useResumePiece(piece.id);
  return piece.status === 'abandoned'
    ? {
        label: 'Resume this piece',
        icon: 'arrow-undo-outline',
        onPress: () => resumeMutation.mutate(),
      }
    : {
        label: 'Mark as abandoned',
        icon: 'close-circle-outline',
        onPress: () => abandonMutation.mutate(),
      };
}
