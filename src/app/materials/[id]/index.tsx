import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MaterialDetail } from '@/components/materials/material-detail';
import { RecordLoader } from '@/components/ui/query-states';
import { useMaterial } from '@/lib/materials/use-materials';

export default function MaterialRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMaterial(id);
  return (
    <RecordLoader query={query} noun="material">
      {(material) => <MaterialDetail material={material} />}
    </RecordLoader>
  );
}
