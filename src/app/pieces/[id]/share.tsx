import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SessionGate } from '@/components/accounts/session-gate';
import { NoPhotosToShare } from '@/components/sharing/no-photos-to-share';
import { ShareScreen } from '@/components/sharing/share-screen';
import { RecordLoader } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useShareablePiece } from '@/lib/sharing/use-sharing';

export default function SharePieceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useShareablePiece(id);
  const header = <ScreenHeader title="Share to Feed" />;
  return (
    <RecordLoader query={query} noun="piece">
      {(shareablePiece) =>
        shareablePiece.photos.length > 0 ? (
          <ShareScreen header={header} piece={shareablePiece} />
        ) : (
          <Screen header={header}>
            <SessionGate>
              <NoPhotosToShare piece={shareablePiece.piece} />
            </SessionGate>
          </Screen>
        )
      }
    </RecordLoader>
  );
}
