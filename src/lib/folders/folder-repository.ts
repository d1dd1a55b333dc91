import { count, eq, getTableColumns } from 'drizzle-orm';

import type { Database } from '@/lib/database/database';
import { folders, pieces, type Folder } from '@/lib/database/schema';
import { createTimestamps, getNextUpdatedAt } from '@/lib/database/timestamps';
import type { Notebook } from '@/lib/notebook/notebook-context';

export interface FolderSummary extends Folder {
  pieceCount: number;
}

const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });

export async function listFolders(database: Database): Promise<FolderSummary[]> {
  const summaries = await database.runQuery((executor) =>
    executor
      .select({ ...getTableColumns(folders), pieceCount: count(pieces.folderId) })
      .from(folders)
      .leftJoin(pieces, eq(pieces.folderId, folders.id))
      .groupBy(folders.id),
  );
  return summaries.sort((first, second) => NAME_COLLATOR.compare(first.name, second.name));
}

export async function getFolder(database: Database, folderId: string): Promise<Folder | null> {
  const [folder] = await database.runQuery((executor) =>
    executor.select().from(folders).where(eq(folders.id, folderId)),
  );
  return folder ?? null;
}

export async function createFolder(
  { database, generateId }: Pick<Notebook, 'database' | 'generateId'>,
  name: string,
): Promise<Folder> {
  const folder = { id: generateId(), name, ...createTimestamps() };
  await database.runTransaction((transaction) => transaction.insert(folders).values(folder));
  return folder;
}

export async function renameFolder(
  database: Database,
  folderId: string,
  name: string,
): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction
      .update(folders)
      .set({ name, updatedAt: getNextUpdatedAt(folders) })
      .where(eq(folders.id, folderId)),
  );
}

/** Foreign keys unfile the folder's pieces, so their `updatedAt` does not change. */
export async function deleteFolder(database: Database, folderId: string): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.delete(folders).where(eq(folders.id, folderId)),
  );
}
