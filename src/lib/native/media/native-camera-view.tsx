import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraViewProps } from '@/lib/services/media-services';

export function NativeCameraView({
  ref,
  mode,
  facing,
  isMuted,
  flashMode,
  onReady,
  onError,
}: CameraViewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  const [hasLayout, setHasLayout] = useState(false);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePictureAsync returned no picture');
      return picture.uri;
    },
    recordVideo: async (maxDurationS) => {
      const recording = await cameraRef.current?.recordAsync({ maxDuration: maxDurationS });
      if (!recording) throw new Error('recordAsync returned no recording');
      return recording.uri;
    },
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));

  // On Android, destroying a CameraView unbinds every camera, including that of its replacement.
  // Waiting for a layout event creates the new view after the previous one is destroyed.
  if (!hasLayout) {
    return <View onLayout={() => setHasLayout(true)} style={StyleSheet.absoluteFill} />;
  }
  return (
    <CameraView
      ref={cameraRef}
      mode={mode === 'photo' ? 'picture' : 'video'}
      facing={facing}
      mute={isMuted}
      flash={mode === 'photo' ? flashMode : 'off'}
      enableTorch={mode === 'video' && flashMode === 'on'}
      // The app is locked to portrait, and a photo taken sideways must still be upright.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}
