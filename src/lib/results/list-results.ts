import { desc, eq, getTableColumns } from 'drizzle-orm';

import { groupByKey } from '@/lib/collections/arrays';
import { isOneOf } from '@/lib/database/conditions';
import type { Database, Executor } from '@/lib/database/database';
import {
  decorationLayers,
  glazeFiringData,
  layerIndex,
  media,
  pieceIndex,
  pieces,
  type GlazeFiringData,
  type Piece,
} from '@/lib/database/schema';
import type { LibraryReference } from '@/lib/library/choices';
import { readOffsetPage, type OffsetPage } from '@/lib/library/offset-page';
import { readNameKeys, usesRecord } from '@/lib/library/usage';
import type { NamedLayer } from '@/lib/pieces/layers/layer-fields';
import { effectiveCoverId } from '@/lib/pieces/piece-cover';

export interface ResultLayer extends NamedLayer {
  /** True if the layer is the material or recipe whose results these are. */
  isSubject: boolean;
}

interface ResultPiece
  extends
    Pick<Piece, 'id' | 'pieceNumber' | 'title' | 'form' | 'stage' | 'status'>,
    Pick<GlazeFiringData, 'cone' | 'atmosphere'> {
  stageDate: string | null;
  clayName: string | null;
  coverFileName: string | null;
}

export interface PieceResult extends ResultPiece {
  /** Starts with the layer that touches the clay. */
  layers: ResultLayer[];
}

const RESULT_ORDER = [
  desc(eq(pieceIndex.stage, 'finished')),
  desc(pieceIndex.stageDate),
  desc(pieceIndex.pieceNumber),
  pieceIndex.pieceId,
];

/** Returns a page of the pieces that use `reference`: finished ones first, then the most recent. */
export function listResults(
  database: Database,
  reference: LibraryReference,
  cursor: number | null = null,
): Promise<OffsetPage<PieceResult>> {
  return database.runQuery(async (executor) => {
    const nameKeys = await readNameKeys(executor, reference.id);
    // Ids are paged first, so that covers and layers are read for one page only.
    const idQuery = executor
      .select({ id: pieceIndex.pieceId })
      .from(pieceIndex)
      .where(usesRecord(reference, nameKeys))
      .orderBy(...RESULT_ORDER);
    const page = await readOffsetPage(idQuery, cursor);
    const pieceIds = page.items.map((row) => row.id);

    const layers = await readResultLayers(executor, pieceIds, reference.id, nameKeys.layer);
    const layersByPiece = groupByKey(layers, (layer) => layer.pieceId);
    const rows = await readResultPieces(executor, pieceIds);
    return {
      ...page,
      items: rows.map((row) => ({ ...row, layers: layersByPiece.get(row.id) ?? [] })),
    };
  });
}

function readResultPieces(executor: Executor, pieceIds: string[]): Promise<ResultPiece[]> {
  const { id, pieceNumber, title, form, stage, status } = pieces;
  return executor
    .select({
      id,
      pieceNumber,
      title,
      form,
      stage,
      status,
      stageDate: pieceIndex.stageDate,
      clayName: pieceIndex.clayName,
      cone: glazeFiringData.cone,
      atmosphere: glazeFiringData.atmosphere,
      coverFileName: media.fileName,
    })
    .from(pieces)
    .innerJoin(pieceIndex, eq(pieceIndex.pieceId, pieces.id))
    .leftJoin(glazeFiringData, eq(glazeFiringData.pieceId, pieces.id))
    .leftJoin(media, eq(media.id, effectiveCoverId))
    .where(isOneOf(pieces.id, pieceIds))
    .orderBy(...RESULT_ORDER);
}

async function readResultLayers(
  executor: Executor,
  pieceIds: string[],
  subjectId: string,
  subjectKeys: (string | null)[],
): Promise<ResultLayer[]> {
  const { materialName, materialKey } = layerIndex;
  const rows = await executor
    .select({ ...getTableColumns(decorationLayers), materialName, materialKey })
    .from(decorationLayers)
    .leftJoin(layerIndex, eq(layerIndex.layerId, decorationLayers.id))
    .where(isOneOf(decorationLayers.pieceId, pieceIds))
    .orderBy(decorationLayers.order, decorationLayers.id);
  return rows.map((layer) => {
    const pickedId = layer.materialId ?? layer.recipeId;
    const isSubject =
      pickedId === null ? subjectKeys.includes(layer.materialKey) : pickedId === subjectId;
    return { ...layer, isSubject };
  });
}
