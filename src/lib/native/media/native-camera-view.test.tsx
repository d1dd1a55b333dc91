import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef, useImperativeHandle } from 'react';

import { NativeCameraView } from './native-camera-view';

jest.mock('expo-camera', () => ({ CameraView: jest.fn() }));

function renderCamera(props = {}) {
  const libraryCamera = { takePictureAsync: jest.fn(), recordAsync: jest.fn() };
  CameraView.mockImplementation(function MockCameraView({ ref }) {
    useImperativeHandle(ref, () => libraryCamera);
    return null;
  });
  const ref = createRef();
  render(<NativeCameraView ref={ref} mode="photo" facing="back" flashMode="off" {...props} />);
  fireEvent(screen.root, 'layout');
  return { handle: ref.current, libraryCamera, libraryProps: CameraView.mock.lastCall[0] };
}

describe('NativeCameraView', () => {
  it('creates no CameraView before its first layout', () => {
    CameraView.mockClear();

    render(<NativeCameraView mode="photo" facing="back" flashMode="off" />);

    expect(CameraView).not.toHaveBeenCalled();
  });

  it.each([
    [
      { mode: 'photo', flashMode: 'on' },
      { mode: 'picture', flash: 'on', enableTorch: false },
    ],
    [
      { mode: 'video', flashMode: 'on' },
      { mode: 'video', flash: 'off', enableTorch: true },
    ],
    [{ mode: 'video', isMuted: true }, { mute: true }],
  ])('maps the props %j', (props, expected) => {
    expect(renderCamera(props).libraryProps).toMatchObject(expected);
  });

  it('returns the URI of a photo', async () => {
    const { handle, libraryCamera } = renderCamera();
    libraryCamera.takePictureAsync.mockResolvedValue({ uri: 'file:///photo.jpg' });

    expect(await handle.takePhoto()).toBe('file:///photo.jpg');
  });

  it('passes maxDurationS to the recorder', async () => {
    const { handle, libraryCamera } = renderCamera({ mode: 'video' });
    libraryCamera.recordAsync.mockResolvedValue({ uri: 'file:///video.mov' });

    await handle.recordVideo(60);

    expect(libraryCamera.recordAsync).toHaveBeenCalledWith({ maxDuration: 60 });
  });

  it('rejects if the recorder returns nothing', async () => {
    await expect(renderCamera().handle.recordVideo(60)).rejects.toThrow('no recording');
  });

  it('reports a mount error', () => {
    const onError = jest.fn();

    renderCamera({ onError }).libraryProps.onMountError({ message: 'camera in use' });

    expect(onError).toHaveBeenCalledWith(new Error('camera in use'));
  });
});
