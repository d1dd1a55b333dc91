import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LayerEditor } from '@/components/pieces/layers/layer-editor';
import { RecordLoader } from '@/components/ui/query-states';
import { useLayer } from '@/lib/pieces/layers/use-layers';

export default function EditLayerRoute(): ReactNode {
  const { layerId } = useLocalSearchParams<{ layerId: string }>();
  return (
    <RecordLoader query={useLayer(layerId)} noun="layer">
      {(layer) => <LayerEditor pieceId={layer.pieceId} layer={layer} />}
    </RecordLoader>
  );
}
