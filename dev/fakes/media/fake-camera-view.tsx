import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';

import type { CameraViewProps } from '@/lib/services/media-services';

import { loadScene, SCENE_SIZE, startSceneAnimation } from './fake-camera-scene';

/** A canvas that shows a drawn pot, and a different one after each photo. It needs a browser. */
export function FakeCameraView({ ref, facing, onReady, onError }: CameraViewProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const [photoCount, setPhotoCount] = useState(0);
  const [scene, setScene] = useState<ImageBitmap>();
  const notifyReady = useEffectEvent(onReady);
  const notifyError = useEffectEvent(onError);
  const sceneIndex = photoCount + (facing === 'front' ? 1 : 0);

  useEffect(() => {
    loadScene(sceneIndex).then(setScene, (error: Error) => notifyError(error));
  }, [sceneIndex]);

  useEffect(() => {
    if (!scene || !canvasRef.current) return;
    const stopAnimation = startSceneAnimation(canvasRef.current, scene);
    notifyReady();
    return stopAnimation;
  }, [scene]);

  function getCanvas(): HTMLCanvasElement {
    if (!canvasRef.current) throw new Error('FakeCameraView is not mounted');
    return canvasRef.current;
  }

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      setPhotoCount((count) => count + 1);
      return getCanvas().toDataURL('image/jpeg');
    },
    recordVideo: (maxDurationS) =>
      new Promise((resolve) => {
        const recorder = new MediaRecorder(getCanvas().captureStream(), { mimeType: 'video/mp4' });
        recorder.ondataavailable = ({ data }) => resolve(URL.createObjectURL(data));
        recorder.start();
        setTimeout(() => recorder.stop(), maxDurationS * 1000);
        recorderRef.current = recorder;
      }),
    stopRecording: () => recorderRef.current?.stop(),
  }));

  return (
    <canvas
      ref={canvasRef}
      {...SCENE_SIZE}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
