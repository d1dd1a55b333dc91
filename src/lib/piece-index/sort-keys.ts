import type { Piece } from '@/lib/database/schema';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { getPieceTitle } from '@/lib/domain/display-names';
import { normalizeText } from '@/lib/text/normalize-text';

interface SortKeys {
  creationSortKey: string;
  titleSortKey: string;
  waitingSortKey: string;
}

const NUMBER_WIDTH = 10;
// Sorts before every printable character, so "mug" precedes "mug rack".
const SEPARATOR = '\t';

/** Returns one string for each sort order of the Notebook. `pieceNumber` breaks ties. */
export function buildSortKeys(piece: Piece, stageDate: CalendarDate | null): SortKeys {
  const buildKey = (...parts: string[]): string =>
    [...parts, padNumbers(String(piece.pieceNumber))].join(SEPARATOR);
  return {
    creationSortKey: buildKey(piece.createdAt),
    titleSortKey: buildKey(padNumbers(normalizeText(getPieceTitle(piece)))),
    // Pieces in progress come first. In each group, 'undated' sorts after every date.
    waitingSortKey: buildKey(piece.status === 'in_progress' ? '0' : '1', stageDate ?? 'undated'),
  };
}

/** Pads each run of digits with zeros, so that "mug #2" sorts before "mug #10". */
function padNumbers(text: string): string {
  return text.replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}
