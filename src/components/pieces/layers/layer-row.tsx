import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { createStylesHook, radii, spacing } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { describeLayer, getLayerTitle, type NamedLayer } from '@/lib/pieces/layers/layer-fields';
import { joinDetails } from '@/lib/text/format-text';

const BADGE_SIZE = 28;

interface LayerRowProps {
  layer: NamedLayer;
  /** 1 for the layer that touches the clay. */
  position: number;
  onPress: () => void;
}

export function LayerRow({ layer, position, onPress }: LayerRowProps): ReactNode {
  const styles = useStyles();
  const title = getLayerTitle(layer);
  const details = joinDetails([describeLayer(layer), layer.notes]);
  return (
    <Touchable
      aria-label={`Layer ${position}: ${joinDetails([title, details])}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.badge}>
        <Text variant="label">{position}</Text>
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        {details !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {details}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
  },
  badge: {
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flex: 1 },
}));
