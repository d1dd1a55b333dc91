import { eq } from 'drizzle-orm';

import type { Database, Executor } from '@/lib/database/database';
import { materials, type Material } from '@/lib/database/schema';
import { createTimestamps, getNextUpdatedAt, type Timestamps } from '@/lib/database/timestamps';
import type { LayerType } from '@/lib/domain/material-types';
import { assertNotEmpty } from '@/lib/library/assert-not-empty';
import { propagateRename } from '@/lib/library/propagate-rename';
import { isUsedAsClay, readNameKeys } from '@/lib/library/usage';
import { reindexLibraryRecords } from '@/lib/library-index/reindex-library';

export type MaterialFields = Omit<Material, 'id' | keyof Timestamps>;

export function getMaterial(database: Database, id: string): Promise<Material | null> {
  return database.runQuery((executor) => readMaterial(executor, id));
}

/** Creates or updates the material with `id`. */
export function saveMaterial(
  database: Database,
  id: string,
  fields: MaterialFields,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await assertNotEmpty(transaction, id, fields);
    const previous = await readMaterial(transaction, id);
    const previousKeys = await readNameKeys(transaction, id);
    await transaction
      .insert(materials)
      .values({ id, ...fields, ...createTimestamps() })
      .onConflictDoUpdate({
        target: materials.id,
        set: { ...fields, updatedAt: getNextUpdatedAt(materials) },
      });
    await reindexLibraryRecords(transaction, 'material', id);
    if (previous && (previous.brand !== fields.brand || previous.product !== fields.product)) {
      await propagateRename(transaction, { kind: 'material', id }, previousKeys);
    }
  });
}

/** Sets `type` on the material with `id`, unless it has a type or is the clay body of a piece. */
export async function fillMaterialType(
  transaction: Executor,
  id: string,
  type: LayerType,
): Promise<void> {
  const material = await readMaterial(transaction, id);
  if (!material || material.type !== null || (await isUsedAsClay(transaction, id))) return;
  await transaction
    .update(materials)
    .set({ type, updatedAt: getNextUpdatedAt(materials) })
    .where(eq(materials.id, id));
  await reindexLibraryRecords(transaction, 'material', id);
}

async function readMaterial(executor: Executor, id: string): Promise<Material | null> {
  const [material] = await executor.select().from(materials).where(eq(materials.id, id));
  return material ?? null;
}
