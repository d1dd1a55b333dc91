import { CSV_FILE_NAME, DATA_FILE_NAME } from './archive-layout';
import type { BackupData } from './backup-schema';
import {
  ENTITY_NAMES,
  getRecordKey,
  OWNER_ENTITY_NAMES,
  PIECE_CHILD_ENTITY_NAMES,
  type EntityName,
} from './notebook-records';

type Reference = [field: string, target: EntityName, targetId: string | null];

/** Describes the first wrong count, duplicate id, invalid file name or dangling reference, if any. */
export function findIntegrityViolation(data: BackupData): string | null {
  return (
    findCountMismatch(data) ??
    findDuplicateKey(data) ??
    findInvalidFileName(data) ??
    findDanglingReference(data)
  );
}

function findCountMismatch(data: BackupData): string | null {
  const { counts } = data.manifest;
  const name = ENTITY_NAMES.find((entityName) => counts[entityName] !== data[entityName].length);
  return name ? `${name} has ${data[name].length} records, expected ${counts[name]}` : null;
}

function findDuplicateKey(data: BackupData): string | null {
  for (const name of ENTITY_NAMES) {
    const keys = new Set<string>();
    for (const key of data[name].map(getRecordKey)) {
      if (keys.has(key)) return `${name} has the duplicate key ${key}`;
      keys.add(key);
    }
  }
  return null;
}

/** A name that starts with the record's id is unique, in the archive and in any merged notebook. */
function findInvalidFileName({ media }: BackupData): string | null {
  const row = media.find(
    ({ id, fileName }) =>
      !fileName.startsWith(`${id}.`) || fileName === DATA_FILE_NAME || fileName === CSV_FILE_NAME,
  );
  return row ? `media ${row.id} has the invalid fileName ${row.fileName}` : null;
}

function findDanglingReference(data: BackupData): string | null {
  const keys = new Map(ENTITY_NAMES.map((name) => [name, new Set(data[name].map(getRecordKey))]));
  for (const [field, target, targetId] of listReferences(data)) {
    if (targetId !== null && !keys.get(target)?.has(targetId)) {
      return `${field} ${targetId} is not in ${target}`;
    }
  }
  return null;
}

function* listReferences(data: BackupData): Generator<Reference> {
  for (const piece of data.pieces) {
    yield ['pieces.folderId', 'folders', piece.folderId];
    yield ['pieces.clayBodyId', 'materials', piece.clayBodyId];
    yield ['pieces.coverMediaId', 'media', piece.coverMediaId];
  }
  for (const name of PIECE_CHILD_ENTITY_NAMES) {
    for (const { pieceId } of data[name]) yield [`${name}.pieceId`, 'pieces', pieceId];
  }
  for (const layer of data.decorationLayers) {
    yield ['decorationLayers.materialId', 'materials', layer.materialId];
    yield ['decorationLayers.recipeId', 'recipes', layer.recipeId];
  }
  for (const { ownerType, ownerId } of data.media) {
    yield ['media.ownerId', OWNER_ENTITY_NAMES[ownerType], ownerId];
  }
  for (const mediaId of data.manifest.missingMediaIds) {
    yield ['manifest.missingMediaIds', 'media', mediaId];
  }
}
