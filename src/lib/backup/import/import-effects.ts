import { STAGES, type Stage } from '@/lib/domain/stages';

import { countContents, type ContentCounts } from '../format/content-counts';
import {
  indexRecords,
  PIECE_CHILD_ENTITY_NAMES,
  STAGE_ENTITY_NAMES,
  type NotebookRecords,
} from '../format/notebook-records';
import { getNumberedTitle } from '../record-names';
import { diffRecords, type RecordChanges } from './record-changes';

export interface StageRegression {
  title: string;
  fromStage: Stage;
  toStage: Stage;
}

/** Record changes in the terms that users see. */
export interface ImportEffects {
  added: ContentCounts;
  /** A piece counts as updated if any of its stage records, layers, reflections or media changes. */
  updated: ContentCounts;
  removed: ContentCounts;
  removedPieceTitles: string[];
  stageRegressions: StageRegression[];
}

export function describeEffects(local: NotebookRecords, changes: RecordChanges): ImportEffects {
  const { added, updated, removed } = changes;
  const updatedPieceIds = new Set([added, updated, removed].flatMap(listPieceIds));
  for (const piece of [...added.pieces, ...removed.pieces]) updatedPieceIds.delete(piece.id);
  return {
    added: countContents(added),
    updated: { ...countContents(updated), piece: updatedPieceIds.size },
    removed: countContents(removed),
    removedPieceTitles: removed.pieces.map(getNumberedTitle),
    stageRegressions: listStageRegressions(local, updated),
  };
}

/** Counts the backup's contents that have local edits, which Merge keeps and Replace discards. */
export function countLocalEdits(incoming: NotebookRecords, merged: NotebookRecords): ContentCounts {
  const { added, updated } = diffRecords(incoming, merged);
  const editedPieceIds = new Set([
    ...listPieceIds(updated),
    ...STAGE_ENTITY_NAMES.flatMap((name) => added[name].map((row) => row.pieceId)),
  ]);
  for (const piece of added.pieces) editedPieceIds.delete(piece.id);
  // An edit to a layer or a reflection is already counted as an edit to its piece.
  return { ...countContents(updated), piece: editedPieceIds.size, layer: 0, reflection: 0 };
}

/** Returns the id of the piece that each of `records` belongs to, with duplicates. */
function listPieceIds(records: NotebookRecords): string[] {
  return [
    ...records.pieces.map((piece) => piece.id),
    ...records.media.filter((row) => row.ownerType === 'piece').map((row) => row.ownerId),
    ...PIECE_CHILD_ENTITY_NAMES.flatMap((name) => records[name].map((row) => row.pieceId)),
  ];
}

function listStageRegressions(local: NotebookRecords, updated: NotebookRecords): StageRegression[] {
  const localPieces = indexRecords(local.pieces);
  return updated.pieces.flatMap(({ id, stage: toStage }) => {
    const piece = localPieces.get(id);
    return piece && STAGES.indexOf(toStage) < STAGES.indexOf(piece.stage)
      ? [{ title: getNumberedTitle(piece), fromStage: piece.stage, toStage }]
      : [];
  });
}
