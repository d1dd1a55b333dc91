import type { MediaServices } from '@/lib/services/media-services';

import { encodeJpeg } from './encode-jpeg';
import { extractVideoFrame } from './extract-video-frame';
import { NativeCameraView } from './native-camera-view';
import { nativeDevicePermissions } from './native-device-permissions';
import { nativeMediaPicker } from './native-media-picker';

export function createNativeMediaServices(): MediaServices {
  return {
    resizePhoto: encodeJpeg,
    extractVideoFrame,
    mediaPicker: nativeMediaPicker,
    devicePermissions: nativeDevicePermissions,
    CameraView: NativeCameraView,
  };
}
