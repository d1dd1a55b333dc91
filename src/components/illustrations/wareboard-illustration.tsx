import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { stageColors } from '@/components/ui/theme';
import type { PotShapeName } from '@/lib/domain/pot-shape-name';
import type { Stage } from '@/lib/domain/stages';

import { PotDrawing } from './pot-drawing';
import { POT_BASELINE, POT_SHAPES } from './pot-shapes';

export interface IllustratedPot {
  shape: PotShapeName;
  stage: Stage;
}

const DEFAULT_POTS: IllustratedPot[] = [
  { shape: 'mug', stage: 'formed' },
  { shape: 'vase', stage: 'bisque' },
  { shape: 'bowl', stage: 'finished' },
];

const POT_SPACING = 82;

/** Pots on a board, for empty states. */
export function WareboardIllustration({
  pots = DEFAULT_POTS,
}: {
  pots?: IllustratedPot[];
}): ReactNode {
  const width = 100 + (pots.length - 1) * POT_SPACING;
  return (
    <View aria-hidden style={[styles.container, { aspectRatio: width / 76 }]}>
      <Svg width="100%" height="100%" viewBox={`0 12 ${width} 76`}>
        {pots.map(({ shape, stage }, index) => (
          <PotDrawing
            key={index}
            shape={POT_SHAPES[shape]}
            color={stageColors[stage]}
            transform={`translate(${index * POT_SPACING} 0)`}
          />
        ))}
        <Rect y={POT_BASELINE} width={width} height={7} rx={3.5} fill={stageColors.trimmed} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 310, alignSelf: 'center' },
});
