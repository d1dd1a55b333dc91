import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InspirationEditor } from '@/components/inspirations/inspiration-editor';
import { RecordLoader } from '@/components/ui/query-states';
import { useInspiration } from '@/lib/inspirations/use-inspirations';

export default function EditInspirationRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInspiration(id);
  return (
    <RecordLoader query={query} noun="idea">
      {(inspiration) => <InspirationEditor inspiration={inspiration} />}
    </RecordLoader>
  );
}
