import type { MediaServices, PermissionName } from '@/lib/services/media-services';
import { extractVideoFrame, resizePhoto } from '@dev/fakes/media/browser-media-encoder';
import { browserMediaPicker } from '@dev/fakes/media/browser-media-picker';
import { FakeCameraView } from '@dev/fakes/media/fake-camera-view';
import { createFakeDevicePermissions } from '@dev/fakes/media/fake-device-permissions';

/** The `localStorage` key of a comma-separated list of denied permissions. It is read at load. */
export const DENIED_PERMISSIONS_STORAGE_KEY = 'wareboard-preview-denied-permissions';

const PERMISSION_NAMES: PermissionName[] = ['camera', 'microphone'];

export function createPreviewMediaServices(): MediaServices {
  const storedNames = localStorage.getItem(DENIED_PERMISSIONS_STORAGE_KEY)?.split(',') ?? [];
  const deniedNames = new Set(PERMISSION_NAMES.filter((name) => storedNames.includes(name)));
  return {
    resizePhoto,
    extractVideoFrame,
    mediaPicker: browserMediaPicker,
    devicePermissions: createFakeDevicePermissions(deniedNames),
    CameraView: FakeCameraView,
  };
}
