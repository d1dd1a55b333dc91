import { eq } from 'drizzle-orm';

import type { Database, Executor } from '@/lib/database/database';
import {
  media,
  pieceIndex,
  pieces,
  type Media,
  type Piece,
  type Reflection,
} from '@/lib/database/schema';
import type { NamedLayer } from '@/lib/pieces/layers/layer-fields';
import { readLayers } from '@/lib/pieces/layers/layer-repository';
import { effectiveCoverId } from '@/lib/pieces/piece-cover';
import { readReflections } from '@/lib/pieces/reflections/reflection-repository';
import type { FieldsByStage } from '@/lib/pieces/stage-records/stage-fields';
import { readStageFields } from '@/lib/pieces/stage-records/stage-record-repository';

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
    const [row] = await executor
      .select({ piece: pieces, clayName: pieceIndex.clayName, cover: media })
      .from(pieces)
      .leftJoin(pieceIndex, eq(pieceIndex.pieceId, pieces.id))
      .leftJoin(media, eq(media.id, effectiveCoverId))
      .where(eq(pieces.id, pieceId));
    if (!row) return null;
    return {
      ...row,
      batch: await readBatchMembership(executor, row.piece),
      stages: await readStages(executor, pieceId),
      layers: await readLayers(executor, pieceId),
      reflections: await readReflections(executor, pieceId),
    };
  });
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

async function readStages(executor: Executor, pieceId: string): Promise<FieldsByStage> {
  return {
    formed: await readStageFields(executor, pieceId, 'formed'),
    trimmed: await readStageFields(executor, pieceId, 'trimmed'),
    bisque: await readStageFields(executor, pieceId, 'bisque'),
    glazed: await readStageFields(executor, pieceId, 'glazed'),
    finished: await readStageFields(executor, pieceId, 'finished'),
  };
}
