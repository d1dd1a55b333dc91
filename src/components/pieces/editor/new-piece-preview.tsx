import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { PotSilhouette } from '@/components/illustrations/pot-silhouette';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';

import type { PieceEditorControl } from './piece-editor-control';

const SILHOUETTE_SIZE = 60;

interface NewPiecePreviewProps {
  control: PieceEditorControl;
  quantity: number;
}

export function NewPiecePreview({ control, quantity }: NewPiecePreviewProps): ReactNode {
  const form = useWatch({ control, name: 'form' });
  const isBatch = quantity > 1;
  return (
    <View style={styles.row}>
      <PotSilhouette form={form} stage="formed" size={SILHOUETTE_SIZE} />
      <View style={styles.text}>
        <Text variant="heading">{isBatch ? `${quantity} formed today` : 'Formed today'}</Text>
        <Text variant="caption" color="textSecondary">
          {isBatch ? 'Each pot gets its own number.' : 'Every field is optional.'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
