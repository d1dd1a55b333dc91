import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { showActionMenu } from '@/components/ui/action-menu';
import { Card } from '@/components/ui/card';
import { spacing, typography } from '@/components/ui/theme';
import { getLayerTitle, type NamedLayer } from '@/lib/pieces/layers/layer-fields';
import { useMoveLayer } from '@/lib/pieces/layers/use-layers';

import { LayerRow } from './layer-row';
import { SortableRow } from './sortable-row';
import { useConfirmLayerDeletion } from './use-confirm-layer-deletion';

const ROW_TEXT_HEIGHT = typography.bodyStrong.lineHeight + typography.caption.lineHeight;

interface LayerListProps {
  pieceId: string;
  layers: NamedLayer[];
}

/** The layers in order. A row's handle reorders by dragging, and opens a menu when pressed. */
export function LayerList({ pieceId, layers }: LayerListProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const rowHeight = Math.ceil(ROW_TEXT_HEIGHT * fontScale) + 2 * spacing.md;
  const { mutate: moveLayer, isPending: isMoving } = useMoveLayer(pieceId);
  const confirmDeletion = useConfirmLayerDeletion();
  const orderedIds = useSharedValue(layers.map((layer) => layer.id));

  useEffect(() => {
    // After a move that failed, this returns the dragged row to its stored position.
    if (!isMoving) orderedIds.set(layers.map((layer) => layer.id));
  }, [layers, isMoving, orderedIds]);

  function openEditor(layer: NamedLayer): void {
    router.push(`/pieces/${pieceId}/layers/${layer.id}`);
  }

  function openMenu(layer: NamedLayer, index: number): void {
    showActionMenu({
      title: getLayerTitle(layer),
      actions: [
        index > 0 && {
          label: 'Move up',
          description: 'Applied earlier, closer to the clay',
          icon: 'arrow-up',
          onPress: () => moveLayer({ layerId: layer.id, targetIndex: index - 1 }),
        },
        index < layers.length - 1 && {
          label: 'Move down',
          description: 'Applied later, closer to the surface',
          icon: 'arrow-down',
          onPress: () => moveLayer({ layerId: layer.id, targetIndex: index + 1 }),
        },
        { label: 'Edit layer', icon: 'create-outline', onPress: () => openEditor(layer) },
        {
          label: 'Delete layer',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => confirmDeletion(layer),
        },
      ],
    });
  }

  return (
    <Card style={styles.card}>
      <View style={[styles.rows, { height: layers.length * rowHeight }]}>
        {layers.map((layer, index) => (
          <SortableRow
            key={layer.id}
            id={layer.id}
            index={index}
            orderedIds={orderedIds}
            rowHeight={rowHeight}
            handleLabel={`Reorder ${getLayerTitle(layer)}`}
            onHandlePress={() => openMenu(layer, index)}
            onDrop={(targetIndex) => moveLayer({ layerId: layer.id, targetIndex })}
          >
            <LayerRow layer={layer} position={index + 1} onPress={() => openEditor(layer)} />
          </SortableRow>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  // Clips the separator under the last row.
  rows: { marginBottom: -1 },
});
