import { randomUUID } from 'node:crypto';

import { getPieceDetail } from '@/lib/pieces/detail/piece-detail';

import { createTestLayer, createTestPiece, createTestStageRecord } from './test-records';

/** Inserts one piece for each entry of `fieldsByPiece`, all in one batch. */
export async function createTestBatch(database, fieldsByPiece) {
  const batchId = randomUUID();
  const batch = [];
  for (const fields of fieldsByPiece)
    batch.push(await createTestPiece(database, { batchId, ...fields }));
  return batch;
}

/** Inserts one layer for each of `materialNames`, in order. */
export function createTestLayers(database, pieceId, materialNames) {
  return Promise.all(
    materialNames.map((materialText, order) =>
      createTestLayer(database, pieceId, { materialText, order }),
    ),
  );
}

/** Inserts a finished stoneware piece that was 100 mm tall at Formed. */
export async function createMeasuredPiece(database, finishedHeightMm, fields = {}) {
  const piece = await createTestPiece(database, {
    stage: 'finished',
    clayBodyText: 'Stoneware',
    ...fields,
  });
  await createTestStageRecord(database, piece.id, 'formed', { heightMm: 100 });
  await createTestStageRecord(database, piece.id, 'finished', { heightMm: finishedHeightMm });
  return piece;
}

export async function getStageFields(database, pieceId, stage) {
  return (await getPieceDetail(database, pieceId)).stages[stage];
}

export async function getLayerNames(database, pieceId) {
  return (await getPieceDetail(database, pieceId)).layers.map((layer) => layer.materialName);
}
