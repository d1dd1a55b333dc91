import { eq } from 'drizzle-orm';

import { groupByKey, splitIntoChunks } from '@/lib/collections/arrays';
import { isOneOf } from '@/lib/database/conditions';
import type { Executor } from '@/lib/database/database';
import { insertRows, ROWS_PER_STATEMENT } from '@/lib/database/insert-rows';
import {
  decorationLayers,
  layerIndex,
  materials,
  pieceIndex,
  pieces,
  recipes,
  reflections,
} from '@/lib/database/schema';
import { getMaterialName, getPieceTitle, getRecipeName } from '@/lib/domain/display-names';
import { STAGES } from '@/lib/domain/stages';
import { measureShrinkage } from '@/lib/shrinkage/shrinkage';
import { normalizeText } from '@/lib/text/normalize-text';

import { getClayName, readPieceRecords } from './piece-records';
import { buildSortKeys } from './sort-keys';

interface LayerSource {
  layerId: string;
  pieceId: string;
  materialName: string | null;
  searchFields: (string | null | undefined)[];
}

/**
 * Rewrites the search, filter and sort keys of `pieceIds`. Call it last in every transaction that
 * changes a piece, its stage records, layers or reflections, or the name of a material that it uses.
 */
export async function reindexPieces(
  transaction: Executor,
  pieceIds: readonly string[],
): Promise<void> {
  for (const chunk of splitIntoChunks(pieceIds, ROWS_PER_STATEMENT)) {
    const layers = await readLayerSources(transaction, chunk);
    const pieceRows = await buildPieceRows(transaction, chunk, layers);
    const layerRows = layers.flatMap(({ layerId, pieceId, materialName }) =>
      materialName
        ? [{ layerId, pieceId, materialName, materialKey: normalizeText(materialName) }]
        : [],
    );

    await transaction.delete(pieceIndex).where(isOneOf(pieceIndex.pieceId, chunk));
    await transaction.delete(layerIndex).where(isOneOf(layerIndex.pieceId, chunk));
    await insertRows(transaction, pieceIndex, pieceRows);
    await insertRows(transaction, layerIndex, layerRows);
  }
}

export async function reindexAllPieces(transaction: Executor): Promise<void> {
  const rows = await transaction.select({ id: pieces.id }).from(pieces);
  await reindexPieces(
    transaction,
    rows.map((row) => row.id),
  );
}

async function buildPieceRows(
  executor: Executor,
  pieceIds: string[],
  layers: LayerSource[],
): Promise<(typeof pieceIndex.$inferInsert)[]> {
  const layersByPiece = groupByKey(layers, (layer) => layer.pieceId);
  const reflectionsByPiece = groupByKey(
    await executor.select().from(reflections).where(isOneOf(reflections.pieceId, pieceIds)),
    (reflection) => reflection.pieceId,
  );
  const rows = await readPieceRecords(executor, pieceIds);

  return rows.map((records) => {
    const { piece, clay, formed, finished } = records;
    const clayName = getClayName(records);
    const searchFields = [
      `#${piece.pieceNumber}`,
      getPieceTitle(piece),
      piece.form,
      clayName,
      clay?.brand,
      ...STAGES.map((stage) => records[stage]?.notes),
      ...(layersByPiece.get(piece.id) ?? []).flatMap((layer) => layer.searchFields),
      ...(reflectionsByPiece.get(piece.id) ?? []).flatMap((entry) => [entry.worked, entry.improve]),
    ];
    const stageDate = records[piece.stage]?.date ?? null;
    const shrinkage = formed && finished && measureShrinkage(formed, finished);
    return {
      pieceId: piece.id,
      pieceNumber: piece.pieceNumber,
      stage: piece.stage,
      status: piece.status,
      folderId: piece.folderId,
      formName: piece.form,
      formKey: piece.form && normalizeText(piece.form),
      clayBodyId: piece.clayBodyId,
      clayName,
      clayKey: clayName && normalizeText(clayName),
      shrinkage: piece.status === 'completed' ? shrinkage : null,
      stageDate,
      ...buildSortKeys(piece, stageDate),
      searchText: normalizeText(searchFields.join(' ')),
    };
  });
}

async function readLayerSources(executor: Executor, pieceIds: string[]): Promise<LayerSource[]> {
  const rows = await executor
    .select({
      layer: decorationLayers,
      material: materials,
      recipe: { id: recipes.id, name: recipes.name },
    })
    .from(decorationLayers)
    .leftJoin(materials, eq(materials.id, decorationLayers.materialId))
    .leftJoin(recipes, eq(recipes.id, decorationLayers.recipeId))
    .where(isOneOf(decorationLayers.pieceId, pieceIds));

  return rows.map(({ layer, material, recipe }) => {
    const materialName =
      (material && getMaterialName(material)) ??
      (recipe && getRecipeName(recipe)) ??
      layer.materialText;
    const searchFields = [materialName, material?.brand, layer.location, layer.notes];
    return { layerId: layer.id, pieceId: layer.pieceId, materialName, searchFields };
  });
}
