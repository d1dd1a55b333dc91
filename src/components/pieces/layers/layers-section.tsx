import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBatchCopy } from '@/components/pieces/detail/use-batch-copy';
import { Button } from '@/components/ui/button';
import { ListGroup, ListRow } from '@/components/ui/list';
import { SectionHeader } from '@/components/ui/section-header';
import { spacing } from '@/components/ui/theme';
import { copyLayersToBatch, undoLayersCopy } from '@/lib/pieces/layers/copy-layers-to-batch';
import type { NamedLayer } from '@/lib/pieces/layers/layer-fields';

import { LayerList } from './layer-list';

interface LayersSectionProps {
  pieceId: string;
  isInBatch: boolean;
  layers: NamedLayer[];
}

export function LayersSection({ pieceId, isInBatch, layers }: LayersSectionProps): ReactNode {
  const openNewLayer = (): void => router.push(`/pieces/${pieceId}/layers/new`);
  const { startCopy, isPending } = useBatchCopy(
    (notebook, policy) => copyLayersToBatch(notebook, pieceId, policy),
    ({ database }, changes) => undoLayersCopy(database, changes),
  );
  return (
    <View style={styles.section}>
      <SectionHeader
        title="Decoration layers"
        action={{ label: 'Add layer', onPress: openNewLayer }}
      />
      {layers.length === 0 ? (
        <ListGroup>
          <ListRow
            icon="layers-outline"
            title="No layers yet"
            subtitle="Add slips and glazes in the order they go on, starting at the clay."
            onPress={openNewLayer}
          />
        </ListGroup>
      ) : (
        <LayerList pieceId={pieceId} layers={layers} />
      )}
      {isInBatch && layers.length > 0 && (
        <Button
          variant="text"
          label="Apply layers to the rest of this batch"
          disabled={isPending}
          onPress={startCopy}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target of "Add layer" already supplies the space above the heading.
  section: { marginTop: -spacing.md },
});
