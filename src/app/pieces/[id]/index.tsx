import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PieceDetailScreen } from '@/components/pieces/detail/piece-detail-screen';
import { RecordLoader } from '@/components/ui/query-states';
import { usePieceDetail } from '@/lib/pieces/detail/use-piece-detail';

export default function PieceDetailRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordLoader query={usePieceDetail(id)} noun="piece">
      {(detail) => <PieceDetailScreen key={id} detail={detail} />}
    </RecordLoader>
  );
}
