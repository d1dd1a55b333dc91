import type { Database } from '@/lib/database/database';
import { MEDIA_KINDS, type LibraryKind } from '@/lib/database/schema';
import { listOwnerMedia } from '@/lib/media/list-media';
import { formatCount } from '@/lib/text/format-text';

import { countUsingPieces } from './usage';

/** Returns the confirmation text for deleting a record: the pieces that use it, and its media. */
export async function describeDeletion(
  database: Database,
  kind: LibraryKind,
  id: string,
): Promise<string> {
  const pieceCount = kind === 'inspiration' ? 0 : await countUsingPieces(database, { kind, id });
  const items = await listOwnerMedia(database, id);
  const mediaCounts = MEDIA_KINDS.flatMap((mediaKind) => {
    const count = items.filter((item) => item.kind === mediaKind).length;
    return count > 0 ? formatCount(count, mediaKind) : [];
  });
  const sentences = [
    pieceCount === 1 && '1 piece uses it and will keep its name as text.',
    pieceCount > 1 && `${formatCount(pieceCount, 'piece')} use it and will keep its name as text.`,
    mediaCounts.length > 0 && `Its ${mediaCounts.join(' and ')} will be deleted too.`,
    'This can’t be undone.',
  ];
  return sentences.filter(Boolean).join(' ');
}
