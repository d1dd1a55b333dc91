import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection } from '@/lib/database/sqlite-connection';

const DATABASE_FILE_NAME = 'notebook.db';

export async function openExpoSqliteConnection(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true });
  return {
    executeScript: (script) => database.execAsync(script),
    executeStatement: async (statement, parameters) => {
      const preparedStatement = await database.prepareAsync(statement);
      try {
        const result =
          await preparedStatement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        await preparedStatement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
