import { Camera } from 'expo-camera';

import { nativeDevicePermissions } from './native-device-permissions';

jest.mock('expo-camera', () => {
  const mockDenial = () => jest.fn(async () => ({ granted: false }));
  return {
    Camera: {
      getCameraPermissionsAsync: mockDenial(),
      requestCameraPermissionsAsync: mockDenial(),
      getMicrophonePermissionsAsync: mockDenial(),
      requestMicrophonePermissionsAsync: mockDenial(),
    },
  };
});

describe('nativeDevicePermissions', () => {
  it.each([
    ['hasPermission', 'camera', 'getCameraPermissionsAsync'],
    ['hasPermission', 'microphone', 'getMicrophonePermissionsAsync'],
    ['requestPermission', 'camera', 'requestCameraPermissionsAsync'],
    ['requestPermission', 'microphone', 'requestMicrophonePermissionsAsync'],
  ])('%s(%s) returns the result of %s', async (method, name, libraryMethod) => {
    Camera[libraryMethod].mockResolvedValueOnce({ granted: true });

    expect(await nativeDevicePermissions[method](name)).toBe(true);
    expect(await nativeDevicePermissions[method](name)).toBe(false);
  });
});
