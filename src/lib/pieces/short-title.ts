import type { Piece } from '@/lib/database/schema';
import { getPieceTitle } from '@/lib/domain/display-names';

const MAX_SHORT_TEXT_LENGTH = 40;

/** Returns the title for use in a sentence: "Mug #12" or "Piece #12" replaces a long title or form. */
export function getShortTitle(piece: Piece): string {
  return getPieceTitle({
    ...piece,
    title: omitLongText(piece.title),
    form: omitLongText(piece.form),
  });
}

function omitLongText(text: string | null): string | null {
  return text !== null && text.length <= MAX_SHORT_TEXT_LENGTH ? text : null;
}
