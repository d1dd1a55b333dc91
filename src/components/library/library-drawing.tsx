import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { PotDrawing } from '@/components/illustrations/pot-drawing';
import { POT_SHAPES, type PotShape } from '@/components/illustrations/pot-shapes';
import { lightColors, radii, stageColors } from '@/components/ui/theme';
import type { MaterialType } from '@/lib/domain/material-types';

export type DrawingSubject = MaterialType | 'recipe';

interface Drawing {
  shape: PotShape;
  /** Drawn over the shape, in its 100 × 100 box. */
  details: ReactNode;
}

const LABEL = { fill: lightColors.background, opacity: 0.85 };
const SHADE = { fill: 'black', opacity: 0.24 };

const JAR: Drawing = {
  shape: {
    body: 'M34 24H66Q68 24 68 26V35Q72 37 72 42V75Q72 80 67 80H33Q28 80 28 75V42Q28 37 32 35V26Q32 24 34 24Z',
    top: 24,
    baseRadius: 27,
  },
  details: (
    <>
      <Path d="M34 24H66Q68 24 68 26V35H32V26Q32 24 34 24Z" {...SHADE} />
      <Rect x={36} y={48} width={28} height={20} rx={3} {...LABEL} />
      <Circle cx={50} cy={58} r={5} {...SHADE} />
    </>
  ),
};
const BOTTLE: Drawing = {
  shape: {
    body: 'M43 20H57Q59 20 59 22V33Q67 37 67 45V75Q67 80 62 80H38Q33 80 33 75V45Q33 37 41 33V22Q41 20 43 20Z',
    top: 20,
    baseRadius: 22,
  },
  details: (
    <>
      <Path d="M43 20H57Q59 20 59 22V32H41V22Q41 20 43 20Z" {...SHADE} />
      <Rect x={39} y={50} width={22} height={19} rx={3} {...LABEL} />
    </>
  ),
};
const BLOCK: Drawing = {
  shape: {
    body: 'M22 42L36 28Q37 27 39 27H75Q79 27 79 31V64Q79 66 78 67L66 79Q65 80 63 80H25Q21 80 21 76V45Q21 43 22 42Z',
    top: 27,
    baseRadius: 32,
  },
  details: (
    <>
      <Path d="M22 42L36 28Q37 27 39 27H75Q77 27 78 28L65 42Z" fill="white" opacity={0.22} />
      <Path d="M65 42L78 28Q79 29 79 31V64Q79 66 78 67L65 80Z" fill="black" opacity={0.14} />
    </>
  ),
};
const DIPPED_TILE: Drawing = {
  shape: POT_SHAPES.tile,
  details: (
    <Path
      d="M33 59Q37 63 41 60T48 62Q51 68 54 62T61 60Q64 62 67 59V72H70Q73 72 73 75V80H27V75Q27 72 30 72H33Z"
      fill={stageColors.bisque}
    />
  ),
};

const DRAWINGS: Record<DrawingSubject, Drawing & { color: string }> = {
  recipe: { ...DIPPED_TILE, color: stageColors.finished },
  clay: { ...BLOCK, color: stageColors.trimmed },
  glaze: { ...JAR, color: stageColors.glazed },
  slip: { ...JAR, color: stageColors.bisque },
  engobe: { ...JAR, color: stageColors.trimmed },
  other: { ...JAR, color: stageColors.formed },
  underglaze: { ...BOTTLE, color: stageColors.finished },
  oxide: { ...BOTTLE, color: stageColors.formed },
  wax: { ...BOTTLE, color: stageColors.bisque },
};

const BACKGROUND_ALPHA_HEX = '2E';

/** The square picture of a material or a recipe that has no photo. */
export const LibraryDrawing = memo(function LibraryDrawing({
  subject,
  size,
}: {
  subject: DrawingSubject;
  size: number;
}): ReactNode {
  const { shape, details, color } = DRAWINGS[subject];
  return (
    <View
      aria-hidden
      style={{ borderRadius: radii.input, backgroundColor: `${color}${BACKGROUND_ALPHA_HEX}` }}
    >
      <Svg width={size} height={size} viewBox="0 2 100 100">
        <PotDrawing shape={shape} color={color} transform="translate(0 0)" />
        {details}
      </Svg>
    </View>
  );
});
