import type { Executor } from '@/lib/database/database';
import { LIBRARY_TABLES, type LibraryKind } from '@/lib/database/schema';
import { createTimestamps } from '@/lib/database/timestamps';

import { reindexLibraryRecords } from './reindex-library';

const REQUIRED_FIELDS = { material: {}, recipe: { lines: [] }, inspiration: { tags: [] } };

/**
 * Inserts a blank record with `id` unless one exists. An editor can add a photo before its first
 * save, and this gives the photo an owner that survives process death.
 */
export async function ensureLibraryRecord(
  transaction: Executor,
  kind: LibraryKind,
  id: string,
): Promise<void> {
  await transaction
    .insert(LIBRARY_TABLES[kind])
    .values({ id, ...REQUIRED_FIELDS[kind], ...createTimestamps() })
    .onConflictDoNothing();
  await reindexLibraryRecords(transaction, kind, id);
}
