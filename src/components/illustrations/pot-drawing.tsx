import { useId, type ReactNode } from 'react';
import { Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { POT_BASELINE, type PotShape } from './pot-shapes';

const WALL_THICKNESS = 1.2;

interface PotDrawingProps {
  shape: PotShape;
  color: string;
  transform: string;
}

/** One shaded pot, as a child of an `Svg`. */
export function PotDrawing({ shape, color, transform }: PotDrawingProps): ReactNode {
  const gradientId = useId();
  const { body, opening, attachments, baseRadius } = shape;
  return (
    <G transform={transform}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor="white" stopOpacity={0.06} />
          <Stop offset="0.24" stopColor="white" stopOpacity={0.24} />
          <Stop offset="0.5" stopColor="white" stopOpacity={0} />
          <Stop offset="0.52" stopColor="black" stopOpacity={0} />
          <Stop offset="1" stopColor="black" stopOpacity={0.16} />
        </LinearGradient>
      </Defs>
      <Ellipse cx={50} cy={POT_BASELINE} rx={baseRadius} ry={2.2} fill="black" opacity={0.12} />
      {attachments !== undefined && (
        <Path d={attachments} fill="none" stroke={color} strokeWidth={5.5} strokeLinecap="round" />
      )}
      <Path d={body} fill={color} />
      <Path d={body} fill={`url(#${gradientId})`} />
      {opening && (
        <>
          <Ellipse {...opening} fill={color} />
          <Ellipse
            {...opening}
            rx={opening.rx - WALL_THICKNESS}
            ry={opening.ry - WALL_THICKNESS / 2}
            fill="black"
            opacity={0.26}
          />
        </>
      )}
    </G>
  );
}
