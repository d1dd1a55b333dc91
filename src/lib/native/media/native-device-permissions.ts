import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import type { DevicePermissions } from '@/lib/services/media-services';

const PERMISSION_METHODS = {
  camera: {
    get: Camera.getCameraPermissionsAsync,
    request: Camera.requestCameraPermissionsAsync,
  },
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
};

export const nativeDevicePermissions: DevicePermissions = {
  hasPermission: async (name) => (await PERMISSION_METHODS[name].get()).granted,
  requestPermission: async (name) => (await PERMISSION_METHODS[name].request()).granted,
  openSettings: () => Linking.openSettings(),
};
