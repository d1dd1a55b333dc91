import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { darkColors, radii } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import type { MediaKind } from '@/lib/database/schema';
import type { CaptureStatus } from '@/lib/media/use-camera-capture';

export const RECORDING_COLOR = '#E5483B';

interface ShutterButtonProps {
  mode: MediaKind;
  status: CaptureStatus;
  disabled: boolean;
  onPress: () => void;
}

function getLabel(mode: MediaKind, status: CaptureStatus): string {
  if (status === 'countingDown') return 'Cancel timer';
  if (status === 'recording') return 'Stop recording';
  return mode === 'photo' ? 'Take photo' : 'Start recording';
}

export function ShutterButton({ mode, status, ...props }: ShutterButtonProps): ReactNode {
  const isStopButton = status === 'countingDown' || status === 'recording';
  const backgroundColor = mode === 'video' ? RECORDING_COLOR : darkColors.text;
  return (
    <Touchable aria-label={getLabel(mode, status)} style={styles.ring} {...props}>
      <View style={[isStopButton ? styles.square : styles.circle, { backgroundColor }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 78,
    height: 78,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: radii.pill,
    borderColor: darkColors.text,
  },
  circle: { width: 62, height: 62, borderRadius: radii.pill },
  square: { width: 30, height: 30, borderRadius: 6 },
});
