import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, stageColors, useColors } from '@/components/ui/theme';
import type { Stage } from '@/lib/domain/stages';

interface StageDotProps {
  stage: Stage;
  /** A stage that the piece has reached is filled; a later one is an outline. */
  isReached: boolean;
  size?: number;
}

export function StageDot({ stage, isReached, size = 10 }: StageDotProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        { width: size, height: size, borderRadius: radii.pill },
        isReached
          ? { backgroundColor: stageColors[stage] }
          : { borderWidth: 1, borderColor: colors.inputBorder },
      ]}
    />
  );
}
