import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LayerEditor } from '@/components/pieces/layers/layer-editor';
import { RecordLoader } from '@/components/ui/query-states';
import { usePieceDetail } from '@/lib/pieces/detail/use-piece-detail';

export default function NewLayerRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader query={usePieceDetail(id)} noun="piece">
      {() => <LayerEditor pieceId={id} />}
    </RecordLoader>
  );
}
