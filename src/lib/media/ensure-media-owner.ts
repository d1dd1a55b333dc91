import { eq } from 'drizzle-orm';

import type { Executor } from '@/lib/database/database';
import { LIBRARY_TABLES, pieces } from '@/lib/database/schema';
import { UserError } from '@/lib/errors/user-error';
import { ensureLibraryRecord } from '@/lib/library-index/ensure-library-record';

import type { MediaOwner } from './media-target';

const OWNER_TABLES = { piece: pieces, ...LIBRARY_TABLES };

/**
 * Guarantees that the owner has a row, because `media.ownerId` has no foreign key. A library record
 * with `isNew` is inserted blank, so its photos survive if the app is killed before the editor saves.
 */
export async function ensureMediaOwner(
  transaction: Executor,
  { type, id, isNew }: MediaOwner,
): Promise<void> {
  if (isNew && type !== 'piece') return ensureLibraryRecord(transaction, type, id);

  const table = OWNER_TABLES[type];
  if ((await transaction.$count(table, eq(table.id, id))) === 0) {
    throw new UserError(
      `owner ${type} ${id} does not exist`,
      `That wasn’t added, because this ${type} has been deleted.`,
    );
  }
}
