import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CameraPermissionGuard } from '@/components/media/camera/camera-permission-guard';
import { CameraScreen } from '@/components/media/camera/camera-screen';
import { cameraParamsSchema } from '@/lib/media/media-routes';

export default function CameraRoute(): ReactNode {
  const { data: request } = cameraParamsSchema.safeParse(useLocalSearchParams());
  if (!request) return <Redirect href="/" />;
  return (
    <CameraPermissionGuard>
      <CameraScreen {...request} />
    </CameraPermissionGuard>
  );
}
