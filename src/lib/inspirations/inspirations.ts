import { eq } from 'drizzle-orm';

import type { Database } from '@/lib/database/database';
import { inspirations, type Inspiration } from '@/lib/database/schema';
import { createTimestamps, getNextUpdatedAt } from '@/lib/database/timestamps';
import { assertNotEmpty } from '@/lib/library/assert-not-empty';
import { reindexLibraryRecords } from '@/lib/library-index/reindex-library';
import type { Notebook } from '@/lib/notebook/notebook-context';

export type InspirationFields = Pick<Inspiration, 'text' | 'tags' | 'savedPostId'>;

export async function getInspiration(database: Database, id: string): Promise<Inspiration | null> {
  const [inspiration] = await database.runQuery((executor) =>
    executor.select().from(inspirations).where(eq(inspirations.id, id)),
  );
  return inspiration ?? null;
}

/** Returns the id of an inspiration that was created from `postId`, or null if there is none. */
export async function findInspirationIdByPost(
  database: Database,
  postId: string,
): Promise<string | null> {
  const [row] = await database.runQuery((executor) =>
    executor
      .select({ id: inspirations.id })
      .from(inspirations)
      .where(eq(inspirations.savedPostId, postId))
      .limit(1),
  );
  return row?.id ?? null;
}

/** Returns the id of the new inspiration. */
export async function createInspiration(
  { database, generateId }: Pick<Notebook, 'database' | 'generateId'>,
  fields: InspirationFields,
): Promise<string> {
  const id = generateId();
  await saveInspiration(database, id, fields);
  return id;
}

/** Creates or updates the inspiration with `id`. */
export function saveInspiration(
  database: Database,
  id: string,
  fields: InspirationFields,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await assertNotEmpty(transaction, id, fields);
    await transaction
      .insert(inspirations)
      .values({ id, ...fields, ...createTimestamps() })
      .onConflictDoUpdate({
        target: inspirations.id,
        set: { ...fields, updatedAt: getNextUpdatedAt(inspirations) },
      });
    await reindexLibraryRecords(transaction, 'inspiration', id);
  });
}
