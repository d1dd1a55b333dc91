import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PieceEditor } from '@/components/pieces/editor/piece-editor';
import { RecordLoader } from '@/components/ui/query-states';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { usePieceDetail } from '@/lib/pieces/detail/use-piece-detail';
import { useUpdatePiece } from '@/lib/pieces/use-piece-editor';

export default function EditPieceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const detailQuery = usePieceDetail(id);
  const updateMutation = useUpdatePiece(id);
  return (
    <RecordLoader query={detailQuery} noun="piece">
      {({ piece }) => (
        <PieceEditor
          mode="edit"
          initialFields={piece}
          savePiece={updateMutation.mutateAsync}
          onSaved={navigateBack}
        />
      )}
    </RecordLoader>
  );
}
