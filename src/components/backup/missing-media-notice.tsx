import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import type { MediaSummary } from '@/lib/backup/record-names';
import { formatMediaFileCount } from '@/lib/backup/text/format-contents';

import { NameList } from './name-list';

/** Names the records whose files are not in a backup. It renders nothing if there are none. */
export function MissingMediaNotice({ fileCount, ownerNames }: MediaSummary): ReactNode {
  if (fileCount === 0) return null;
  return (
    <>
      <Banner
        tone="warning"
        message={`${formatMediaFileCount(fileCount)} went missing before this backup was made. It holds everything else.`}
      />
      <NameList title="Missing a photo or video" items={ownerNames.map((name) => ({ name }))} />
    </>
  );
}
