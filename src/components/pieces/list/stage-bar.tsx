import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStylesHook, radii, stageColors } from '@/components/ui/theme';
import { STAGES, type Stage } from '@/lib/domain/stages';

const FILL_DURATION_MS = 240;

/** One segment for each stage, filled up to `stage`. Text beside it must name the stage. */
export function StageBar({ stage }: { stage: Stage }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {STAGES.map((segmentStage, index) => (
        <Segment
          key={segmentStage}
          color={stageColors[segmentStage]}
          isFilled={index <= STAGES.indexOf(stage)}
        />
      ))}
    </View>
  );
}

function Segment({ color, isFilled }: { color: string; isFilled: boolean }): ReactNode {
  const styles = useStyles();
  // `withTiming` does not animate on mount, and it follows the system's reduced-motion setting.
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(isFilled ? 1 : 0, { duration: FILL_DURATION_MS }) }],
  }));
  return (
    <View style={styles.segment}>
      <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { width: 132, maxWidth: '100%', flexDirection: 'row', gap: 3 },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { flex: 1, transformOrigin: 'left' },
}));
