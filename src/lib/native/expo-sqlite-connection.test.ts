import { openDatabaseAsync } from 'expo-sqlite';

import { openExpoSqliteConnection } from './expo-sqlite-connection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

describe('executeStatement', () => {
  let connection, statement, getAllAsync;

  beforeEach(async () => {
    // As in the library, a finalized statement cannot be read.
    getAllAsync = jest.fn(async () => {
      await Promise.resolve();
      if (statement.finalizeAsync.mock.calls.length > 0) throw new Error('statement is finalized');
      return [['a', 1]];
    });
    statement = {
      executeForRawResultAsync: jest.fn(async () => ({ getAllAsync })),
      finalizeAsync: jest.fn(),
    };
    openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
    connection = await openExpoSqliteConnection();
  });

  it('reads the rows before it finalizes the statement', async () => {
    expect(await connection.executeStatement('SELECT ?, ?', ['a', 1])).toEqual([['a', 1]]);
  });

  it('finalizes a statement that fails', async () => {
    getAllAsync.mockRejectedValue(new Error('disk I/O error'));

    await expect(connection.executeStatement('SELECT 1', [])).rejects.toThrow('disk I/O error');

    expect(statement.finalizeAsync).toHaveBeenCalled();
  });
});
