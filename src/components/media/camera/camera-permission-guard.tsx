import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenHeader } from '@/components/ui/screen-header';
import { usePermission } from '@/lib/media/use-permission';

import { DarkScreen } from '../dark-screen';
import { PERMISSION_EXPLANATIONS } from '../permission-notice';

/** Renders `children` once the camera permission is granted, and an explanation if it is denied. */
export function CameraPermissionGuard({ children }: { children: ReactNode }): ReactNode {
  const { status, requestPermission, openSettings } = usePermission('camera');

  useEffect(() => {
    void requestPermission();
  }, [requestPermission]);

  if (status === 'granted') return children;
  if (status === 'unknown') return <DarkScreen>{null}</DarkScreen>;
  return (
    <DarkScreen header={<ScreenHeader title="Camera" />}>
      <EmptyState {...PERMISSION_EXPLANATIONS.camera}>
        <Button label="Open settings" onPress={openSettings} />
      </EmptyState>
    </DarkScreen>
  );
}
