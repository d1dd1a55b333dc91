import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { darkColors, radii } from '@/components/ui/theme';
import { logError } from '@/lib/errors/log-error';
import type { CameraViewProps } from '@/lib/services/media-services';
import { useServices } from '@/lib/services/services-context';

import { useLayoutSize } from '../use-layout-size';

// The sensor's ratios, so that the preview shows exactly what is captured.
const ASPECT_RATIOS = { photo: 3 / 4, video: 9 / 16 };

interface ViewfinderProps extends Omit<CameraViewProps, 'onReady' | 'onError'> {
  countdownS: number | null;
  /** Must be stable between renders. It is called with false on unmount. */
  onReadyChange: (isReady: boolean) => void;
}

/** The live camera preview with the self-timer's countdown, or an error if it cannot start. */
export function Viewfinder({
  countdownS,
  onReadyChange,
  ...cameraProps
}: ViewfinderProps): ReactNode {
  const { CameraView } = useServices();
  const { size, onLayout } = useLayoutSize();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => () => onReadyChange(false), [onReadyChange]);

  function handleError(error: Error): void {
    logError('CameraView', error);
    onReadyChange(false);
    setHasFailed(true);
  }

  if (hasFailed) {
    return (
      <EmptyState
        icon="camera-outline"
        title="The camera didn’t start"
        message="Close any other app that’s using it, then try again."
      >
        <Button label="Try again" onPress={() => setHasFailed(false)} />
      </EmptyState>
    );
  }
  return (
    <View onLayout={onLayout} style={[styles.centered, styles.fill]}>
      <View style={[styles.centered, fitContainer(ASPECT_RATIOS[cameraProps.mode], size)]}>
        <CameraView {...cameraProps} onReady={() => onReadyChange(true)} onError={handleError} />
        {countdownS !== null && (
          <View style={[styles.centered, styles.countdown]}>
            <Text role="timer" aria-live="assertive" variant="largeTitle" style={styles.digits}>
              {countdownS}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  countdown: {
    width: 128,
    height: 128,
    borderRadius: radii.pill,
    backgroundColor: darkColors.scrim,
  },
  digits: { fontSize: 64, lineHeight: 80 },
});
