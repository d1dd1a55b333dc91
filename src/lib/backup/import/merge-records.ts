import type { DecorationLayer, Piece } from '@/lib/database/schema';

import {
  buildRecords,
  getRecordKey,
  indexRecords,
  type EntityName,
  type NotebookRecord,
  type NotebookRecords,
  type RecordTypes,
} from '../format/notebook-records';

/** Returns true if `id` names a record that is in the backup and not on the phone. */
type IsRestored = (id: string | null) => boolean;
type MergeRule<Row> = (local: Row, incoming: Row, isRestored: IsRestored) => Row;

const MERGE_RULES: { [Name in EntityName]: MergeRule<RecordTypes[Name]> } = {
  folders: selectNewest,
  materials: selectNewest,
  recipes: selectNewest,
  inspirations: selectNewest,
  media: selectNewest,
  pieces: mergePiece,
  formedData: mergeStageRecord,
  trimmedData: mergeStageRecord,
  bisqueData: mergeStageRecord,
  glazeFiringData: mergeStageRecord,
  finishedData: mergeStageRecord,
  decorationLayers: mergeLayer,
  reflections: selectNewest,
};

/** Returns the union of both notebooks. `MERGE_RULES` resolves a record that is in both. */
export function mergeRecords(local: NotebookRecords, incoming: NotebookRecords): NotebookRecords {
  const linkTargets = [...local.folders, ...local.materials, ...local.recipes, ...local.media];
  const localIds = new Set(linkTargets.map(getRecordKey));
  const isRestored: IsRestored = (id) => id !== null && !localIds.has(id);

  return buildRecords((name) => {
    const rows = indexRecords(local[name]);
    for (const incomingRow of incoming[name]) {
      const key = getRecordKey(incomingRow);
      const localRow = rows.get(key);
      rows.set(key, localRow ? MERGE_RULES[name](localRow, incomingRow, isRestored) : incomingRow);
    }
    return [...rows.values()];
  });
}

/** A tie keeps `local`. */
function selectNewest<Row extends NotebookRecord>(local: Row, incoming: Row): Row {
  return incoming.updatedAt > local.updatedAt ? incoming : local;
}

/** Advance writes a record that has only a date, which must not erase another phone's fields. */
function mergeStageRecord<Row extends NotebookRecord>(local: Row, incoming: Row): Row {
  const newest = selectNewest(local, incoming);
  const oldest = newest === local ? incoming : local;
  const filledFields = Object.entries(newest).filter(([, value]) => value !== null);
  return { ...oldest, ...Object.fromEntries(filledFields) };
}

/**
 * Deleting a linked record clears the link and leaves `updatedAt` unchanged. In a tie, a link
 * therefore returns with the record that it names; otherwise a restored folder would be empty.
 */
function mergePiece(local: Piece, incoming: Piece, isRestored: IsRestored): Piece {
  if (local.updatedAt !== incoming.updatedAt) return selectNewest(local, incoming);
  const { folderId, coverMediaId, clayBodyId, clayBodyText } = incoming;
  return {
    ...local,
    ...(local.folderId === null && isRestored(folderId) && { folderId }),
    ...(local.coverMediaId === null && isRestored(coverMediaId) && { coverMediaId }),
    ...(local.clayBodyId === null && isRestored(clayBodyId) && { clayBodyId, clayBodyText }),
  };
}

/** Restores the link to a material or a recipe as `mergePiece` does. */
function mergeLayer(
  local: DecorationLayer,
  incoming: DecorationLayer,
  isRestored: IsRestored,
): DecorationLayer {
  if (local.updatedAt !== incoming.updatedAt) return selectNewest(local, incoming);
  const { materialId, recipeId, materialText } = incoming;
  const isUnlinked = local.materialId === null && local.recipeId === null;
  return isUnlinked && isRestored(materialId ?? recipeId)
    ? { ...local, materialId, recipeId, materialText }
    : local;
}
