import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MaterialEditor } from '@/components/materials/material-editor';
import { RecordLoader } from '@/components/ui/query-states';
import { useMaterial } from '@/lib/materials/use-materials';

export default function EditMaterialRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMaterial(id);
  return (
    <RecordLoader query={query} noun="material">
      {(material) => <MaterialEditor material={material} />}
    </RecordLoader>
  );
}
