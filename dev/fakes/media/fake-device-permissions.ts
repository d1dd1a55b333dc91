import type { DevicePermissions, PermissionName } from '@/lib/services/media-services';

export interface FakeDevicePermissions extends DevicePermissions {
  deniedNames: Set<PermissionName>;
}

/** Grants every permission that is not in `deniedNames`. `openSettings` grants them all. */
export function createFakeDevicePermissions(
  deniedNames = new Set<PermissionName>(),
): FakeDevicePermissions {
  return {
    deniedNames,
    hasPermission: async (name) => !deniedNames.has(name),
    requestPermission: async (name) => !deniedNames.has(name),
    openSettings: async () => deniedNames.clear(),
  };
}
