import type { Database, Executor } from '@/lib/database/database';
import { STAGES, type Stage } from '@/lib/domain/stages';
import { reindexPieces } from '@/lib/piece-index/reindex-pieces';
import {
  readBatchTargets,
  type BatchCopyResult,
  type ConflictPolicy,
} from '@/lib/pieces/detail/batch-copy';

import {
  STAGE_FIELD_LABELS,
  STAGE_FIELD_NAMES,
  type AnyStageFields,
  type StageFieldName,
} from './stage-fields';
import { readStageFields, writeStageFields } from './stage-record-repository';

export interface StageChange {
  pieceId: string;
  previousFields: AnyStageFields;
  copiedFields: AnyStageFields;
}

/** Copies the fields that are set at `stage` to the rest of the batch. A blank field erases nothing. */
export function copyStageToBatch(
  database: Database,
  sourcePieceId: string,
  stage: Stage,
  conflictPolicy: ConflictPolicy,
): Promise<BatchCopyResult<StageChange>> {
  return database.runTransaction(async (transaction) => {
    const differences = await readDifferences(transaction, sourcePieceId, stage);
    const conflicts = differences.map(getConflictingNames).filter((names) => names.length > 0);
    if (conflictPolicy === 'abort' && conflicts.length > 0) {
      const fieldLabels = [...new Set(conflicts.flat())].map((name) => STAGE_FIELD_LABELS[name]);
      return { status: 'conflict', pieceCount: conflicts.length, fieldLabels };
    }

    const changes = differences
      .map((difference) => (conflictPolicy === 'skip' ? omitConflicts(difference) : difference))
      .filter(({ copiedFields }) => hasFields(copiedFields));
    for (const { pieceId, copiedFields } of changes) {
      await writeStageFields(transaction, pieceId, stage, copiedFields);
    }
    await reindexPieces(
      transaction,
      changes.map((change) => change.pieceId),
    );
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
      const currentFields: AnyStageFields = await readStageFields(transaction, pieceId, stage);
      const fields = pickFields(
        previousFields,
        (name) => currentFields[name] === copiedFields[name],
      );
      if (hasFields(fields)) await writeStageFields(transaction, pieceId, stage, fields);
    }
    await reindexPieces(
      transaction,
      changes.map((change) => change.pieceId),
    );
  });
}

async function readDifferences(
  executor: Executor,
  sourcePieceId: string,
  stage: Stage,
): Promise<StageChange[]> {
  const sourceFields: AnyStageFields = await readStageFields(executor, sourcePieceId, stage);
  const differences: StageChange[] = [];
  for (const target of await readBatchTargets(executor, sourcePieceId)) {
    const previousFields: AnyStageFields = await readStageFields(executor, target.id, stage);
    // Advance keeps an existing date, so a piece that is behind must not receive one.
    const isBehind = STAGES.indexOf(target.stage) < STAGES.indexOf(stage);
    const fields = isBehind ? { ...sourceFields, date: null } : sourceFields;
    const copiedFields = pickFields(
      fields,
      (name) => fields[name] !== null && fields[name] !== previousFields[name],
    );
    differences.push({ pieceId: target.id, previousFields, copiedFields });
  }
  return differences;
}

function getConflictingNames({ previousFields, copiedFields }: StageChange): StageFieldName[] {
  return STAGE_FIELD_NAMES.filter((name) => name in copiedFields && previousFields[name] !== null);
}

function omitConflicts(change: StageChange): StageChange {
  const isBlank = (name: StageFieldName): boolean => change.previousFields[name] === null;
  return { ...change, copiedFields: pickFields(change.copiedFields, isBlank) };
}

function pickFields(
  fields: AnyStageFields,
  predicate: (name: StageFieldName) => boolean,
): AnyStageFields {
  const names = STAGE_FIELD_NAMES.filter((name) => name in fields && predicate(name));
  return Object.fromEntries(names.map((name) => [name, fields[name]]));
}

function hasFields(fields: AnyStageFields): boolean {
  return Object.keys(fields).length > 0;
}
