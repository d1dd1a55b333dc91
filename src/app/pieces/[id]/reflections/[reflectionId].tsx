import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReflectionEditor } from '@/components/pieces/reflections/reflection-editor';
import { RecordLoader } from '@/components/ui/query-states';
import { useReflection } from '@/lib/pieces/reflections/use-reflections';

export default function EditReflectionRoute(): ReactNode {
  const { reflectionId } = useLocalSearchParams<{ reflectionId: string }>();
  return (
    <RecordLoader query={useReflection(reflectionId)} noun="reflection">
      {(reflection) => <ReflectionEditor pieceId={reflection.pieceId} reflection={reflection} />}
    </RecordLoader>
  );
}
