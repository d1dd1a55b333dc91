import { eq, getTableColumns, max, type SQL } from 'drizzle-orm';

import type { Database, Executor } from '@/lib/database/database';
import { decorationLayers, layerIndex } from '@/lib/database/schema';
import { createTimestamps, getNextUpdatedAt } from '@/lib/database/timestamps';
import { UserError } from '@/lib/errors/user-error';
import { fillMaterialType } from '@/lib/materials/materials';
import type { Notebook } from '@/lib/notebook/notebook-context';
import { reindexPieces } from '@/lib/piece-index/reindex-pieces';

import type { LayerFields, NamedLayer } from './layer-fields';

function selectLayers(executor: Executor, condition: SQL): Promise<NamedLayer[]> {
  return executor
    .select({ ...getTableColumns(decorationLayers), materialName: layerIndex.materialName })
    .from(decorationLayers)
    .leftJoin(layerIndex, eq(layerIndex.layerId, decorationLayers.id))
    .where(condition)
    .orderBy(decorationLayers.order, decorationLayers.id);
}

/** Returns the layers of a piece, starting with the one that touches the clay. */
export function readLayers(executor: Executor, pieceId: string): Promise<NamedLayer[]> {
  return selectLayers(executor, eq(decorationLayers.pieceId, pieceId));
}

export async function getLayer(database: Database, layerId: string): Promise<NamedLayer | null> {
  const [layer] = await database.runQuery((executor) =>
    selectLayers(executor, eq(decorationLayers.id, layerId)),
  );
  return layer ?? null;
}

/** Inserts `layer` over the piece's other layers. It does not reindex. */
export async function insertLayer(
  transaction: Executor,
  layer: { id: string; pieceId: string } & Partial<LayerFields>,
): Promise<void> {
  const [topLayer] = await transaction
    .select({ order: max(decorationLayers.order) })
    .from(decorationLayers)
    .where(eq(decorationLayers.pieceId, layer.pieceId));
  const order = (topLayer?.order ?? -1) + 1;
  await transaction.insert(decorationLayers).values({ ...layer, order, ...createTimestamps() });
}

/** The editor saves a typed name to the library before the layer's type is chosen. */
async function copyTypeToMaterial(
  transaction: Executor,
  { materialId, type }: LayerFields,
): Promise<void> {
  if (materialId && type) await fillMaterialType(transaction, materialId, type);
}

export function addLayer(
  { database, generateId }: Pick<Notebook, 'database' | 'generateId'>,
  pieceId: string,
  fields: LayerFields,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await insertLayer(transaction, { ...fields, id: generateId(), pieceId });
    await copyTypeToMaterial(transaction, fields);
    await reindexPieces(transaction, [pieceId]);
  });
}

export function updateLayer(
  database: Database,
  layerId: string,
  fields: LayerFields,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [layer] = await transaction
      .update(decorationLayers)
      .set({ ...fields, updatedAt: getNextUpdatedAt(decorationLayers) })
      .where(eq(decorationLayers.id, layerId))
      .returning();
    if (!layer) throw new UserError(`layer ${layerId} does not exist`, 'This layer was deleted.');
    await copyTypeToMaterial(transaction, fields);
    await reindexPieces(transaction, [layer.pieceId]);
  });
}

export function deleteLayer(database: Database, layerId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [layer] = await transaction
      .delete(decorationLayers)
      .where(eq(decorationLayers.id, layerId))
      .returning();
    if (layer) await reindexPieces(transaction, [layer.pieceId]);
  });
}

/** Moves a layer to `targetIndex`, and writes only the layers whose order changes. */
export function moveLayer(
  database: Database,
  pieceId: string,
  layerId: string,
  targetIndex: number,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const layers = await readLayers(transaction, pieceId);
    const reorderedLayers = layers.filter((layer) => layer.id !== layerId);
    reorderedLayers.splice(targetIndex, 0, ...layers.filter((layer) => layer.id === layerId));
    for (const [order, layer] of reorderedLayers.entries()) {
      if (layer.order === order) continue;
      await transaction
        .update(decorationLayers)
        .set({ order, updatedAt: getNextUpdatedAt(decorationLayers) })
        .where(eq(decorationLayers.id, layer.id));
    }
  });
}
