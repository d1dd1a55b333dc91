import { STAGE_LABELS, type Stage } from '@/lib/domain/stages';
import { dismissToast, showToast, showToastUnlessError } from '@/lib/feedback/toast';
import { useNotebookMutation, type NotebookMutation } from '@/lib/notebook/use-notebook-mutation';

import { duplicatePiece } from './create-pieces';
import { setPieceCover } from './piece-cover';
import { setPieceAbandoned, setPieceStage } from './piece-stage';
import { undoTransitions, type StageTransition } from './stage-transitions';

/** Its Undo also removes the date that the move wrote, which moving back would keep. */
export function useSetPieceStage(pieceId: string): (stage: Stage) => void {
  const undoMutation = useNotebookMutation(({ database }, transition: StageTransition) =>
    undoTransitions(database, [transition]),
  );
  const stageMutation = useNotebookMutation(
    ({ database }, stage: Stage) => setPieceStage(database, pieceId, stage),
    (transition) => {
      if (!transition) return;
      showToastUnlessError({
        message: `Moved to ${STAGE_LABELS[transition.stage]}`,
        action: { label: 'Undo', onPress: () => undoMutation.mutate(transition) },
      });
    },
  );
  return (stage) => {
    dismissToast();
    stageMutation.mutate(stage);
  };
}

/** Undoes Abandoned. */
export function useResumePiece(pieceId: string): NotebookMutation {
  return useNotebookMutation(({ database }) => setPieceAbandoned(database, pieceId, false));
}

export function useAbandonPiece(pieceId: string): NotebookMutation {
  const resumeMutation = useResumePiece(pieceId);
  return useNotebookMutation(
    ({ database }) => setPieceAbandoned(database, pieceId, true),
    () =>
      showToast({
        message: 'Marked as abandoned',
        action: { label: 'Undo', onPress: () => resumeMutation.mutate() },
      }),
  );
}

/** "Make another". `onCreated` receives the id of the new piece. */
export function useDuplicatePiece(
  sourceId: string,
  onCreated: (pieceId: string) => void,
): NotebookMutation<void, string> {
  return useNotebookMutation(
    (notebook) => duplicatePiece(notebook, sourceId),
    (pieceId) => {
      showToast({ message: 'Started a new piece with the same forming details' });
      onCreated(pieceId);
    },
  );
}

/** The mutation's variable is the id of a photo of the piece. */
export function useSetPieceCover(pieceId: string): NotebookMutation<string> {
  return useNotebookMutation(
    ({ database }, mediaId: string) => setPieceCover(database, pieceId, mediaId),
    () => showToast({ message: 'Cover photo set' }),
  );
}
