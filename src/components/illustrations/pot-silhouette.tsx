import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { radii, stageColors } from '@/components/ui/theme';
import { getPotShapeName } from '@/lib/domain/pot-shape-name';
import type { Stage } from '@/lib/domain/stages';

import { PotDrawing } from './pot-drawing';
import { POT_BASELINE, POT_SHAPES } from './pot-shapes';

const BACKGROUND_ALPHA_HEX = '2E';

interface PotSilhouetteProps {
  form: string | null;
  stage: Stage;
  size: number;
}

/** The square cover of a piece that has no photo. */
export const PotSilhouette = memo(function PotSilhouette({
  form,
  stage,
  size,
}: PotSilhouetteProps): ReactNode {
  const shape = POT_SHAPES[getPotShapeName(form)];
  const color = stageColors[stage];
  const centeringOffset = 50 - (shape.top + POT_BASELINE) / 2;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: radii.input,
        backgroundColor: `${color}${BACKGROUND_ALPHA_HEX}`,
      }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <PotDrawing shape={shape} color={color} transform={`translate(0 ${centeringOffset})`} />
      </Svg>
    </View>
  );
});
