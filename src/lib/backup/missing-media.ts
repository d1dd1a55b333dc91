import type { Piece } from '@/lib/database/schema';
import { getMaterialName, getPieceTitle, getRecipeName } from '@/lib/domain/display-names';

import type { NotebookRecords } from './format/notebook-records';

export interface MissingMedia {
  fileCount: number;
  /** The pieces, materials, recipes and inspirations that own the files. */
  ownerNames: string[];
}

/** Returns the title with the piece's number, since the pieces of a batch share a title. */
export function getNumberedTitle(piece: Piece): string {
  return piece.title === null ? getPieceTitle(piece) : `${piece.title} #${piece.pieceNumber}`;
}

export function describeMissingMedia(records: NotebookRecords, mediaIds: string[]): MissingMedia {
  const missingIds = new Set(mediaIds);
  const ownerIds = new Set(
    records.media.filter((row) => missingIds.has(row.id)).map((row) => row.ownerId),
  );
  const isOwner = ({ id }: { id: string }): boolean => ownerIds.has(id);
  return {
    fileCount: missingIds.size,
    ownerNames: [
      ...records.pieces.filter(isOwner).map(getNumberedTitle),
      ...records.materials.filter(isOwner).map(getMaterialName),
      ...records.recipes.filter(isOwner).map(getRecipeName),
      ...records.inspirations.filter(isOwner).map(({ text }) => text ?? 'Inspiration'),
    ],
  };
}
