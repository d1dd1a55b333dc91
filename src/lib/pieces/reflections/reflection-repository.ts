import { desc, eq } from 'drizzle-orm';

import type { Database, Executor } from '@/lib/database/database';
import { reflections, type Reflection } from '@/lib/database/schema';
import { createTimestamps, getNextUpdatedAt } from '@/lib/database/timestamps';
import type { Notebook } from '@/lib/notebook/notebook-context';
import { reindexPieces } from '@/lib/piece-index/reindex-pieces';

export type ReflectionFields = Pick<Reflection, 'date' | 'worked' | 'improve'>;

export interface ReflectionInput extends ReflectionFields {
  /** Undefined for a new reflection. */
  id?: string;
  pieceId: string;
}

/** Returns the reflections of a piece, newest first. */
export function readReflections(executor: Executor, pieceId: string): Promise<Reflection[]> {
  return executor
    .select()
    .from(reflections)
    .where(eq(reflections.pieceId, pieceId))
    .orderBy(desc(reflections.date), desc(reflections.createdAt), reflections.id);
}

export async function getReflection(
  database: Database,
  reflectionId: string,
): Promise<Reflection | null> {
  const [reflection] = await database.runQuery((executor) =>
    executor.select().from(reflections).where(eq(reflections.id, reflectionId)),
  );
  return reflection ?? null;
}

export function saveReflection(
  { database, generateId }: Pick<Notebook, 'database' | 'generateId'>,
  { id = generateId(), pieceId, ...fields }: ReflectionInput,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction
      .insert(reflections)
      .values({ ...fields, id, pieceId, ...createTimestamps() })
      .onConflictDoUpdate({
        target: reflections.id,
        set: { ...fields, updatedAt: getNextUpdatedAt(reflections) },
      });
    await reindexPieces(transaction, [pieceId]);
  });
}

export function deleteReflection(database: Database, { id, pieceId }: Reflection): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.delete(reflections).where(eq(reflections.id, id));
    await reindexPieces(transaction, [pieceId]);
  });
}
