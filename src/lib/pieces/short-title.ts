import type { Piece } from '@/lib/database/schema';
import { getPieceTitle } from '@/lib/domain/display-names';

const MAX_SHORT_TITLE_LENGTH = 40;

/** Returns the title for use in a sentence, or "Mug #12" if the title is too long for one. */
export function getShortTitle(piece: Piece): string {
  const title = getPieceTitle(piece);
  return title.length > MAX_SHORT_TITLE_LENGTH ? getPieceTitle({ ...piece, title: null }) : title;
}
