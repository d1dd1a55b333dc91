import type { Database, Executor } from '@/lib/database/database';
import { STAGES, type Stage } from '@/lib/domain/stages';
import { reindexPieces } from '@/lib/piece-index/reindex-pieces';
import {
  areValuesEqual,
  readBatchTargets,
  type BatchCopyResult,
  type ConflictPolicy,
} from '@/lib/pieces/detail/batch-copy';
import { readPieces } from '@/lib/pieces/read-pieces';

import {
  COPYABLE_FIELD_LABELS,
  COPYABLE_FIELD_NAMES,
  hasFields,
  readCopyableFields,
  writeCopyableFields,
  type CopyableFieldName,
  type CopyableFields,
} from './copyable-fields';

interface StageChange {
  pieceId: string;
  previousFields: CopyableFields;
  copiedFields: CopyableFields;
}

/** Copies the `fieldNames` of `stage` to the rest of the batch. A blank field erases nothing. */
export function copyStageToBatch(
  database: Database,
  sourcePieceId: string,
  stage: Stage,
  conflictPolicy: ConflictPolicy,
  fieldNames: readonly CopyableFieldName[] = COPYABLE_FIELD_NAMES,
): Promise<BatchCopyResult<StageChange>> {
  return database.runTransaction(async (transaction) => {
    const differences = await readDifferences(transaction, sourcePieceId, stage, fieldNames);
    const conflicts = differences.map(getConflictingNames).filter((names) => names.length > 0);
    if (conflictPolicy === 'abort' && conflicts.length > 0) {
      const fieldLabels = [...new Set(conflicts.flat())].map((name) => COPYABLE_FIELD_LABELS[name]);
      return { status: 'conflict', pieceCount: conflicts.length, fieldLabels };
    }

    const changes = differences
      .map((difference) => (conflictPolicy === 'skip' ? omitConflicts(difference) : difference))
      .filter(({ copiedFields }) => hasFields(copiedFields));
    for (const { pieceId, copiedFields } of changes) {
      await writeCopyableFields(transaction, pieceId, stage, copiedFields);
    }
    const changedIds = changes.map((change) => change.pieceId);
    await reindexPieces(transaction, changedIds);
    return { status: 'copied', changes };
  });
}

/** Reverts `changes`, except in the fields that were edited since. */
export function undoStageCopy(
  database: Database,
  stage: Stage,
  changes: StageChange[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const { pieceId, previousFields, copiedFields } of changes) {
      const [piece] = await readPieces(transaction, [pieceId]);
      if (!piece) continue;
      const currentFields = await readCopyableFields(transaction, piece, stage);
      const fields = pickFields(
        previousFields,
        (name) => name in copiedFields && areValuesEqual(currentFields[name], copiedFields[name]),
      );
      await writeCopyableFields(transaction, pieceId, stage, fields);
    }
    const changedIds = changes.map((change) => change.pieceId);
    await reindexPieces(transaction, changedIds);
  });
}

async function readDifferences(
  executor: Executor,
  sourcePieceId: string,
  stage: Stage,
  fieldNames: readonly CopyableFieldName[],
): Promise<StageChange[]> {
  const [source] = await readPieces(executor, [sourcePieceId]);
  if (!source) return [];

  const sourceFields = await readCopyableFields(executor, source, stage);
  const differences: StageChange[] = [];
  for (const target of await readBatchTargets(executor, sourcePieceId)) {
    const previousFields = await readCopyableFields(executor, target, stage);
    // Advance keeps an existing date, so a piece that is behind must not receive one.
    const isBehind = STAGES.indexOf(target.stage) < STAGES.indexOf(stage);
    const fields = isBehind ? { ...sourceFields, date: null } : sourceFields;
    const copiedFields = pickFields(
      fields,
      (name) =>
        fieldNames.includes(name) &&
        fields[name] !== null &&
        !areValuesEqual(fields[name], previousFields[name]),
    );
    differences.push({ pieceId: target.id, previousFields, copiedFields });
  }
  return differences;
}

function getConflictingNames({ previousFields, copiedFields }: StageChange): CopyableFieldName[] {
  return COPYABLE_FIELD_NAMES.filter(
    (name) => name in copiedFields && previousFields[name] !== null,
  );
}

function omitConflicts(change: StageChange): StageChange {
  const isBlank = (name: CopyableFieldName): boolean => change.previousFields[name] === null;
  return { ...change, copiedFields: pickFields(change.copiedFields, isBlank) };
}

function pickFields(
  fields: CopyableFields,
  predicate: (name: CopyableFieldName) => boolean,
): CopyableFields {
  const names = COPYABLE_FIELD_NAMES.filter((name) => name in fields && predicate(name));
  return Object.fromEntries(names.map((name) => [name, fields[name]]));
}
