import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InspirationDetail } from '@/components/inspirations/inspiration-detail';
import { RecordLoader } from '@/components/ui/query-states';
import { useInspiration } from '@/lib/inspirations/use-inspirations';

export default function InspirationRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInspiration(id);
  return (
    <RecordLoader query={query} noun="idea">
      {(inspiration) => <InspirationDetail inspiration={inspiration} />}
    </RecordLoader>
  );
}
