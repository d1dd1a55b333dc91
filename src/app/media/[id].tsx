import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DarkScheme } from '@/components/media/dark-screen';
import { MediaViewer } from '@/components/media/viewer/media-viewer';
import { RecordLoader } from '@/components/ui/query-states';
import type { Media } from '@/lib/database/schema';
import { viewerParamsSchema } from '@/lib/media/media-routes';
import { useOwnerMedia } from '@/lib/media/use-media';

function hasItems(items: Media[]): items is [Media, ...Media[]] {
  return items.length > 0;
}

export default function MediaViewerRoute(): ReactNode {
  const { id, ownerId, stage, isNewestFirst } = viewerParamsSchema.parse(useLocalSearchParams());
  const { data, isError, refetch } = useOwnerMedia(ownerId, stage);
  const sortedItems = data && isNewestFirst ? [...data].reverse() : data;
  const query = {
    data: sortedItems && (hasItems(sortedItems) ? sortedItems : null),
    isError,
    refetch,
  };
  return (
    <DarkScheme>
      <RecordLoader query={query} noun="photo">
        {(items) => <MediaViewer items={items} initialMediaId={id} />}
      </RecordLoader>
    </DarkScheme>
  );
}
