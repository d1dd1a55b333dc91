import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/components/ui/theme';
import { formatDuration } from '@/lib/media/format-media';
import { MAX_VIDEO_DURATION_S } from '@/lib/media/media-limits';

import { RECORDING_COLOR } from './shutter-button';

const UPDATE_INTERVAL_MS = 250;

/** Shows the time since it mounted against the video limit, and keeps the screen from locking. */
export function RecordingProgress(): ReactNode {
  const [elapsedS, setElapsedS] = useState(0);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    const startTimeMs = performance.now();
    const interval = setInterval(() => {
      setElapsedS(Math.min((performance.now() - startTimeMs) / 1000, MAX_VIDEO_DURATION_S));
    }, UPDATE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.dot} />
        <Text role="timer" variant="bodyStrong" style={styles.time}>
          {formatDuration(Math.floor(elapsedS))}
          <Text color="textSecondary"> / {formatDuration(MAX_VIDEO_DURATION_S)}</Text>
        </Text>
      </View>
      <ProgressBar label="Recording time used" fraction={elapsedS / MAX_VIDEO_DURATION_S} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: RECORDING_COLOR },
  time: { fontVariant: ['tabular-nums'] },
});
