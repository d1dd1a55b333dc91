import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReflectionEditor } from '@/components/pieces/reflections/reflection-editor';
import { RecordLoader } from '@/components/ui/query-states';
import { usePieceDetail } from '@/lib/pieces/detail/use-piece-detail';

export default function NewReflectionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader query={usePieceDetail(id)} noun="piece">
      {() => <ReflectionEditor pieceId={id} />}
    </RecordLoader>
  );
}
