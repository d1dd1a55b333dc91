import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { AppState } from 'react-native';

import type { MediaKind } from '@/lib/database/schema';
import { logError } from '@/lib/errors/log-error';
import { showToast } from '@/lib/feedback/toast';
import type { CameraHandle, MediaSource } from '@/lib/services/media-services';

import { MAX_VIDEO_DURATION_S } from './media-limits';
import type { MediaTarget } from './media-target';
import { useCountdown } from './use-countdown';
import { useAddMedia } from './use-media';

export type CaptureStatus = 'idle' | 'countingDown' | 'takingPhoto' | 'recording';

interface CaptureOptions {
  target: MediaTarget;
  mode: MediaKind;
  /** The self-timer's delay; 0 captures at once. */
  delayS: number;
}

interface CameraCapture {
  status: CaptureStatus;
  countdownS: number | null;
  isSaving: boolean;
  /** Starts a capture, cancels the countdown or stops the recording, according to `status`. */
  pressShutter: () => void;
}

async function captureSource(camera: CameraHandle, mode: MediaKind): Promise<MediaSource> {
  if (mode === 'photo') return { kind: 'photo', uri: await camera.takePhoto() };
  const startTimeMs = performance.now();
  const uri = await camera.recordVideo(MAX_VIDEO_DURATION_S);
  const elapsedS = (performance.now() - startTimeMs) / 1000;
  return { kind: 'video', uri, durationS: Math.min(elapsedS, MAX_VIDEO_DURATION_S) };
}

/**
 * Captures with `cameraRef` and adds each result to `target`, without blocking the next capture.
 * Leaving the screen or the app stops a recording and keeps it.
 */
export function useCameraCapture(
  cameraRef: RefObject<CameraHandle | null>,
  { target, mode, delayS }: CaptureOptions,
): CameraCapture {
  const navigation = useNavigation();
  const addMedia = useAddMedia();
  const { remainingS, startCountdown, cancelCountdown } = useCountdown(startCapture);
  const [status, setStatus] = useState<CaptureStatus>('idle');
  // A ref, so that a second press before the next render cannot start a second capture.
  const captureRef = useRef<Promise<void> | null>(null);
  const isLeavingRef = useRef(false);

  function startCapture(): void {
    if (captureRef.current || !cameraRef.current) return;
    setStatus(mode === 'photo' ? 'takingPhoto' : 'recording');
    captureRef.current = captureSource(cameraRef.current, mode)
      .then((source) => addMedia.mutate({ target, sources: [source] }))
      .catch((error) => {
        logError(`captureSource ${mode}`, error);
        const message = `That ${mode} wasn’t taken. Check your phone’s free space and try again.`;
        showToast({ message, isError: true });
      })
      .finally(() => {
        captureRef.current = null;
        setStatus('idle');
      });
  }

  function stopCapture(): void {
    cancelCountdown();
    if (status === 'recording') cameraRef.current?.stopRecording();
  }

  function pressShutter(): void {
    if (remainingS !== null || status !== 'idle') stopCapture();
    else if (delayS > 0) startCountdown(delayS);
    else startCapture();
  }

  // Unmounting the camera view during a capture loses the file.
  usePreventRemove(status !== 'idle', ({ data }) => {
    stopCapture();
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    void Promise.resolve(captureRef.current).then(() => navigation.dispatch(data.action));
  });

  const handleBackground = useEffectEvent(stopCapture);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') handleBackground();
    });
    return () => subscription.remove();
  }, []);

  return {
    status: remainingS === null ? status : 'countingDown',
    countdownS: remainingS,
    isSaving: addMedia.isPending,
    pressShutter,
  };
}
