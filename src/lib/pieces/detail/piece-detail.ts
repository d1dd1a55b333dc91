import { eq } from 'drizzle-orm';

import type { Database, Executor } from '@/lib/database/database';
import { media, pieces, type Media, type Piece, type Reflection } from '@/lib/database/schema';
import { getClayName, readPieceRecords } from '@/lib/piece-index/piece-records';
import type { NamedLayer } from '@/lib/pieces/layers/layer-fields';
import { readLayers } from '@/lib/pieces/layers/layer-repository';
import { effectiveCoverId } from '@/lib/pieces/piece-cover';
import { readReflections } from '@/lib/pieces/reflections/reflection-repository';
import { pickStageFields, type FieldsByStage } from '@/lib/pieces/stage-records/stage-fields';

interface BatchMembership {
  /** The piece's position by number, starting at 1. */
  position: number;
  pieceCount: number;
}

export interface PieceDetail {
  piece: Piece;
  /** The name of the clay body, picked or typed. */
  clayName: string | null;
  cover: Media | null;
  /** Null if no other piece shares the batch. */
  batch: BatchMembership | null;
  stages: FieldsByStage;
  layers: NamedLayer[];
  reflections: Reflection[];
}

/** Returns a piece with everything recorded at its stages, or null if it does not exist. */
export function getPieceDetail(database: Database, pieceId: string): Promise<PieceDetail | null> {
  return database.runQuery(async (executor) => {
    const [records] = await readPieceRecords(executor, [pieceId]);
    if (!records) return null;
    return {
      piece: records.piece,
      clayName: getClayName(records),
      cover: await readCover(executor, pieceId),
      batch: await readBatchMembership(executor, records.piece),
      stages: {
        formed: pickStageFields('formed', records.formed),
        trimmed: pickStageFields('trimmed', records.trimmed),
        bisque: pickStageFields('bisque', records.bisque),
        glazed: pickStageFields('glazed', records.glazed),
        finished: pickStageFields('finished', records.finished),
      },
      layers: await readLayers(executor, pieceId),
      reflections: await readReflections(executor, pieceId),
    };
  });
}

async function readCover(executor: Executor, pieceId: string): Promise<Media | null> {
  const [row] = await executor
    .select({ cover: media })
    .from(pieces)
    .innerJoin(media, eq(media.id, effectiveCoverId))
    .where(eq(pieces.id, pieceId));
  return row?.cover ?? null;
}

async function readBatchMembership(
  executor: Executor,
  piece: Piece,
): Promise<BatchMembership | null> {
  if (piece.batchId === null) return null;
  const members = await executor
    .select({ id: pieces.id })
    .from(pieces)
    .where(eq(pieces.batchId, piece.batchId))
    .orderBy(pieces.pieceNumber, pieces.id);
  if (members.length === 1) return null;
  return {
    position: members.findIndex(({ id }) => id === piece.id) + 1,
    pieceCount: members.length,
  };
}
