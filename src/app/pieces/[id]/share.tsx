import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SessionGate } from '@/components/accounts/session-gate';
import { NoPhotosToShare } from '@/components/sharing/no-photos-to-share';
import { ShareEditor } from '@/components/sharing/share-editor';
import { RecordLoader } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useShareablePiece } from '@/lib/sharing/use-sharing';

export default function SharePieceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useShareablePiece(id);
  const header = <ScreenHeader title="Share to Feed" />;
  return (
    <SessionGate header={header}>
      <RecordLoader query={query} noun="piece">
        {(shareablePiece) =>
          shareablePiece.photos.length > 0 ? (
            <ShareEditor header={header} piece={shareablePiece} />
          ) : (
            <Screen header={header}>
              <NoPhotosToShare piece={shareablePiece.piece} />
            </Screen>
          )
        }
      </RecordLoader>
    </SessionGate>
  );
}
