import { eq } from 'drizzle-orm';

import type { Database, Executor } from '@/lib/database/database';
import { pieceIndex, pieces, type Piece } from '@/lib/database/schema';
import type { NamedLayer } from '@/lib/pieces/layers/layer-fields';
import { readLayers } from '@/lib/pieces/layers/layer-repository';
import type { FieldsByStage } from '@/lib/pieces/stage-records/stage-fields';
import { readStageFields } from '@/lib/pieces/stage-records/stage-record-repository';

export interface PieceDetail {
  piece: Piece;
  /** The name of the clay body, picked or typed. */
  clayName: string | null;
  stages: FieldsByStage;
  layers: NamedLayer[];
}

/** Returns a piece with everything recorded at its stages, or null if it does not exist. */
export function getPieceDetail(database: Database, pieceId: string): Promise<PieceDetail | null> {
  return database.runQuery(async (executor) => {
    const [row] = await executor
      .select({ piece: pieces, clayName: pieceIndex.clayName })
      .from(pieces)
      .leftJoin(pieceIndex, eq(pieceIndex.pieceId, pieces.id))
      .where(eq(pieces.id, pieceId));
    if (!row) return null;
    return {
      ...row,
      stages: await readStages(executor, pieceId),
      layers: await readLayers(executor, pieceId),
    };
  });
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
