import type { ReactNode } from 'react';

import { MaterialEditor } from '@/components/materials/material-editor';

export default function NewMaterialRoute(): ReactNode {
  return <MaterialEditor material={null} />;
}
