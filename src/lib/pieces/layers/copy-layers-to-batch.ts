import { isOneOf } from '@/lib/database/conditions';
import type { Database, Executor } from '@/lib/database/database';
import { insertRows } from '@/lib/database/insert-rows';
import { decorationLayers, type DecorationLayer } from '@/lib/database/schema';
import { createTimestamps } from '@/lib/database/timestamps';
import type { Notebook } from '@/lib/notebook/notebook-context';
import { reindexPieces } from '@/lib/piece-index/reindex-pieces';
import {
  areValuesEqual,
  readBatchTargets,
  type BatchCopyResult,
  type ConflictPolicy,
} from '@/lib/pieces/detail/batch-copy';

import { pickLayerFields } from './layer-fields';
import { readLayers } from './layer-repository';

interface LayersChange {
  pieceId: string;
  previousLayers: DecorationLayer[];
  copiedLayers: DecorationLayer[];
}

/** Copies a piece's layers to the rest of its batch. All the layers of a piece count as one value. */
export function copyLayersToBatch(
  { database, generateId }: Pick<Notebook, 'database' | 'generateId'>,
  sourcePieceId: string,
  conflictPolicy: ConflictPolicy,
): Promise<BatchCopyResult<LayersChange>> {
  return database.runTransaction(async (transaction) => {
    const differences = await readDifferences(transaction, sourcePieceId, generateId);
    const additions = differences.filter(({ previousLayers }) => previousLayers.length === 0);
    const conflictCount = differences.length - additions.length;
    if (conflictPolicy === 'abort' && conflictCount > 0) {
      return { status: 'conflict', pieceCount: conflictCount, fieldLabels: ['layers'] };
    }

    const changes = conflictPolicy === 'skip' ? additions : differences;
    await replaceLayers(
      transaction,
      changes.map((change) => change.pieceId),
      changes.flatMap((change) => change.copiedLayers),
    );
    return { status: 'copied', changes };
  });
}

/** Reverts `changes`, except on the pieces whose layers were edited or deleted since. */
export function undoLayersCopy(database: Database, changes: LayersChange[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const uneditedChanges: LayersChange[] = [];
    for (const change of changes) {
      const currentLayers = await readLayers(transaction, change.pieceId);
      if (haveEqualFields(currentLayers, change.copiedLayers)) uneditedChanges.push(change);
    }
    await replaceLayers(
      transaction,
      uneditedChanges.map((change) => change.pieceId),
      uneditedChanges.flatMap((change) => change.previousLayers),
    );
  });
}

async function readDifferences(
  executor: Executor,
  sourcePieceId: string,
  generateId: () => string,
): Promise<LayersChange[]> {
  const sourceLayers = await readLayers(executor, sourcePieceId);
  if (sourceLayers.length === 0) return [];

  const differences: LayersChange[] = [];
  for (const { id: pieceId } of await readBatchTargets(executor, sourcePieceId)) {
    const previousLayers = await readLayers(executor, pieceId);
    if (haveEqualFields(previousLayers, sourceLayers)) continue;
    const copiedLayers = sourceLayers.map((layer, order) => ({
      ...pickLayerFields(layer),
      ...createTimestamps(),
      id: generateId(),
      pieceId,
      order,
    }));
    differences.push({ pieceId, previousLayers, copiedLayers });
  }
  return differences;
}

async function replaceLayers(
  transaction: Executor,
  pieceIds: string[],
  layers: DecorationLayer[],
): Promise<void> {
  await transaction.delete(decorationLayers).where(isOneOf(decorationLayers.pieceId, pieceIds));
  await insertRows(transaction, decorationLayers, layers);
  await reindexPieces(transaction, pieceIds);
}

function haveEqualFields(first: DecorationLayer[], second: DecorationLayer[]): boolean {
  return areValuesEqual(first.map(pickLayerFields), second.map(pickLayerFields));
}
