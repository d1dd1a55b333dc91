import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyNotebook } from '@/components/pieces/list/empty-states';
import { FoldersButton } from '@/components/pieces/list/notebook-header';
import { PieceBrowser } from '@/components/pieces/list/piece-browser';
import { QueryView } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { useHasPieces } from '@/lib/pieces/list/use-piece-list';

export default function NotebookRoute(): ReactNode {
  const { folderId = null, resetKey } = useLocalSearchParams<{
    folderId?: string;
    resetKey?: string;
  }>();
  const hasPiecesQuery = useHasPieces();

  if (hasPiecesQuery.data) return <PieceBrowser key={resetKey} folderId={folderId} />;
  return (
    <Screen header={<TabHeader title="Notebook" actions={<FoldersButton isLastAction />} />}>
      <QueryView query={hasPiecesQuery}>{() => <EmptyNotebook folderId={folderId} />}</QueryView>
    </Screen>
  );
}
