import type { ReactNode } from 'react';

import { MediaThumbnail } from '@/components/media/media-thumbnail';
import type { LibraryChoice } from '@/lib/library/choices';

import { LibraryDrawing } from './library-drawing';

export type ThumbnailSubject = Pick<LibraryChoice, 'kind' | 'type' | 'photoFileName'>;

export function LibraryThumbnail({
  kind,
  type,
  photoFileName,
  size,
}: ThumbnailSubject & { size: number }): ReactNode {
  if (photoFileName)
    return <MediaThumbnail media={{ fileName: photoFileName, kind: 'photo' }} size={size} />;
  return <LibraryDrawing subject={kind === 'recipe' ? 'recipe' : (type ?? 'other')} size={size} />;
}
