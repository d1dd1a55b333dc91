import { eq } from 'drizzle-orm';

import { openSqlJsConnection } from '@dev/fakes/sql-js-connection';
import { createTestDatabase } from '@tests/support/test-database';
import { createTestFolder, createTestPiece } from '@tests/support/test-records';

import { containsEveryWord, isOneOf } from './conditions';
import { openDatabase } from './database';
import { folders } from './schema';
import { createTimestamps, getNextUpdatedAt } from './timestamps';

const listFolders = (database, condition) =>
  database.runQuery((executor) => executor.select().from(folders).where(condition));

describe('runTransaction', () => {
  const deleteFoldersAndThrow = async (transaction) => {
    await transaction.delete(folders);
    throw new Error('callback failed');
  };

  it('rolls back when the callback throws', async () => {
    const database = await createTestDatabase();
    await createTestFolder(database);

    await expect(database.runTransaction(deleteFoldersAndThrow)).rejects.toThrow('callback failed');

    expect(await listFolders(database)).toHaveLength(1);
  });

  it('hides uncommitted writes from a concurrent query', async () => {
    const database = await createTestDatabase();
    await createTestFolder(database);

    const [, query] = await Promise.allSettled([
      database.runTransaction(deleteFoldersAndThrow),
      listFolders(database),
    ]);

    expect(query.value).toHaveLength(1);
  });

  it('rejects with the original error when the disk is full', async () => {
    const connection = await openSqlJsConnection();
    const database = await openDatabase(connection);
    await connection.executeScript('PRAGMA max_page_count = 1');
    jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());

    const write = database.runTransaction((transaction) =>
      transaction.insert(folders).values({ id: 'a', name: 'x'.repeat(1e5), ...createTimestamps() }),
    );

    await expect(write).rejects.toHaveProperty('cause.message', 'database or disk is full');
  });

  it('enforces foreign keys', async () => {
    const database = await createTestDatabase();

    const write = createTestPiece(database, { folderId: 'unknown' });

    await expect(write).rejects.toHaveProperty('cause.message', 'FOREIGN KEY constraint failed');
  });
});

describe('getNextUpdatedAt', () => {
  it('exceeds a stored value that is ahead of the clock', async () => {
    const database = await createTestDatabase();
    const { id } = await createTestFolder(database, { updatedAt: '2999-12-31T23:59:59.999Z' });

    const [folder] = await database.runTransaction((transaction) =>
      transaction
        .update(folders)
        .set({ updatedAt: getNextUpdatedAt(folders) })
        .where(eq(folders.id, id))
        .returning(),
    );

    expect(folder.updatedAt).toBe('3000-01-01T00:00:00.000Z');
  });
});

describe('containsEveryWord', () => {
  it.each([
    ['RUTILE  4%', ['4% rutile']],
    ['%', ['4% rutile']],
    ['_', []],
    ['\\', []],
    [' ', ['4% rutile', '40 rutile']],
  ])('matches %j to %j', async (query, expectedNames) => {
    const database = await createTestDatabase();
    await createTestFolder(database, { name: '4% rutile' });
    await createTestFolder(database, { name: '40 rutile' });

    const matches = await listFolders(database, containsEveryWord(folders.name, query));

    expect(matches.map((folder) => folder.name)).toEqual(expectedNames);
  });
});

describe('isOneOf', () => {
  it("accepts more values than SQLite's variable limit", async () => {
    const database = await createTestDatabase();
    await createTestFolder(database, { id: '39999' });
    const ids = Array.from({ length: 40_000 }, (_, index) => String(index));

    expect(await listFolders(database, isOneOf(folders.id, ids))).toHaveLength(1);
  });
});
