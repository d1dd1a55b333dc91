import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PieceEditor } from '@/components/pieces/editor/piece-editor';
import { QueryView } from '@/components/ui/query-states';
import { useFolder } from '@/lib/folders/use-folders';
import { useCreatePieces } from '@/lib/pieces/use-piece-editor';

export default function NewPieceRoute(): ReactNode {
  const { folderId } = useLocalSearchParams<{ folderId?: string }>();
  const folderQuery = useFolder(folderId);
  const createMutation = useCreatePieces();
  return (
    <QueryView query={folderQuery}>
      {(folder) => (
        <PieceEditor
          mode="create"
          initialFields={{ folderId: folder?.id }}
          savePiece={createMutation.mutateAsync}
          onSaved={([firstPieceId]) => router.replace(`/pieces/${firstPieceId}`)}
        />
      )}
    </QueryView>
  );
}
