import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { logError } from '@/lib/errors/log-error';
import type { PermissionName } from '@/lib/services/media-services';
import { useServices } from '@/lib/services/services-context';

interface Permission {
  /** It is 'unknown' until `requestPermission` settles. */
  status: 'unknown' | 'granted' | 'denied';
  /** Returns whether the permission is granted. It never rejects. */
  requestPermission: () => Promise<boolean>;
  openSettings: () => void;
}

/** Tracks the permission `name`. A denial is checked again when the user returns from Settings. */
export function usePermission(name: PermissionName): Permission {
  const { devicePermissions } = useServices();
  const [status, setStatus] = useState<Permission['status']>('unknown');

  useEffect(() => {
    if (status !== 'denied') return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      devicePermissions
        .hasPermission(name)
        .then((isGranted) => setStatus(isGranted ? 'granted' : 'denied'))
        .catch((error) => logError(`hasPermission ${name}`, error));
    });
    return () => subscription.remove();
  }, [devicePermissions, name, status]);

  const requestPermission = useCallback(async () => {
    const isGranted = await devicePermissions.requestPermission(name).catch((error) => {
      logError(`requestPermission ${name}`, error);
      return false;
    });
    setStatus(isGranted ? 'granted' : 'denied');
    return isGranted;
  }, [devicePermissions, name]);

  function openSettings(): void {
    devicePermissions.openSettings().catch((error) => logError('openSettings', error));
  }

  return { status, requestPermission, openSettings };
}
