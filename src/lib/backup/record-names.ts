import type { Piece } from '@/lib/database/schema';
import { getMaterialName, getPieceTitle, getRecipeName } from '@/lib/domain/display-names';

import type { NotebookRecords } from './format/notebook-records';

/** Media files in the terms that users see. */
export interface MediaSummary {
  fileCount: number;
  /** The pieces, materials, recipes and inspirations that own the files. */
  ownerNames: string[];
}

/** Returns the title with the piece's number, since the pieces of a batch share a title. */
export function getNumberedTitle(piece: Piece): string {
  return piece.title === null ? getPieceTitle(piece) : `${piece.title} #${piece.pieceNumber}`;
}

export function summarizeMedia(records: NotebookRecords, mediaIds: string[]): MediaSummary {
  const uniqueIds = new Set(mediaIds);
  const ownerIds = new Set(
    records.media.filter((row) => uniqueIds.has(row.id)).map((row) => row.ownerId),
  );
  const isOwner = ({ id }: { id: string }): boolean => ownerIds.has(id);
  return {
    fileCount: uniqueIds.size,
    ownerNames: [
      ...records.pieces.filter(isOwner).map(getNumberedTitle),
      ...records.materials.filter(isOwner).map(getMaterialName),
      ...records.recipes.filter(isOwner).map(getRecipeName),
      ...records.inspirations.filter(isOwner).map(({ text }) => text ?? 'Idea'),
    ],
  };
}
