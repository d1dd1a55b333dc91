import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { spacing } from '@/components/ui/theme';
import { MEDIA_KINDS, type MediaKind } from '@/lib/database/schema';
import { MEDIA_KIND_LABELS } from '@/lib/media/format-media';
import type { CameraRequest } from '@/lib/media/media-routes';
import { useCameraCapture } from '@/lib/media/use-camera-capture';
import { usePermission } from '@/lib/media/use-permission';
import type { CameraFacing, CameraHandle, FlashMode } from '@/lib/services/media-services';

import { DarkScreen } from '../dark-screen';
import { PermissionNotice } from '../permission-notice';
import { CameraHeader } from './camera-header';
import { LatestMediaButton } from './latest-media-button';
import { RecordingProgress } from './recording-progress';
import { ShutterButton } from './shutter-button';
import { Viewfinder } from './viewfinder';

const MODE_OPTIONS = MEDIA_KINDS.map((value) => ({ value, label: MEDIA_KIND_LABELS[value] }));

/** The in-app camera. It stays open after a capture, and each capture is saved at once. */
export function CameraScreen({ target, allowsVideos }: CameraRequest): ReactNode {
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraHandle>(null);
  const [mode, setMode] = useState<MediaKind>('photo');
  const [facing, setFacing] = useState<CameraFacing>('back');
  const [flashMode, setFlashMode] = useState<FlashMode>('off');
  const [delayS, setDelayS] = useState(0);
  const [isReady, setIsReady] = useState(false);
  const microphone = usePermission('microphone');
  const capture = useCameraCapture(cameraRef, { target, mode, delayS });
  const isBusy = capture.status !== 'idle';
  const isMuted = mode === 'photo' || microphone.status !== 'granted';

  async function changeMode(nextMode: MediaKind): Promise<void> {
    if (isBusy || nextMode === mode) return;
    if (nextMode === 'video') await microphone.requestPermission();
    setFlashMode('off');
    setMode(nextMode);
  }

  const header = (
    <CameraHeader
      mode={mode}
      flashMode={flashMode}
      delayS={delayS}
      onFlashModeChange={setFlashMode}
      onDelayChange={setDelayS}
    />
  );

  const footer = (
    <>
      {capture.status === 'recording' && <RecordingProgress />}
      {capture.status !== 'recording' && allowsVideos && (
        <View style={styles.modeControl}>
          <SegmentedControl
            label="Camera mode"
            options={MODE_OPTIONS}
            value={mode}
            onChange={(nextMode) => void changeMode(nextMode)}
          />
        </View>
      )}
      <View style={styles.controls}>
        <LatestMediaButton target={target} isSaving={capture.isSaving} disabled={isBusy} />
        <ShutterButton
          mode={mode}
          status={capture.status}
          disabled={!isReady}
          onPress={capture.pressShutter}
        />
        <IconButton
          variant="neutral"
          icon="camera-reverse-outline"
          label={facing === 'back' ? 'Switch to front camera' : 'Switch to back camera'}
          disabled={isBusy}
          onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
        />
      </View>
    </>
  );

  return (
    <DarkScreen header={header} footer={footer}>
      {isFocused && (
        <Viewfinder
          key={`${mode}-${facing}-${isMuted}`}
          ref={cameraRef}
          mode={mode}
          facing={facing}
          isMuted={isMuted}
          flashMode={flashMode}
          countdownS={capture.countdownS}
          onReadyChange={setIsReady}
        />
      )}
      {mode === 'video' && microphone.status === 'denied' && !isBusy && (
        <View style={styles.notice}>
          <PermissionNotice name="microphone" onOpenSettings={microphone.openSettings} />
        </View>
      )}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  modeControl: { minWidth: 176, alignSelf: 'center' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
