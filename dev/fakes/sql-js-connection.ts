import initSqlJs from 'sql.js';

import type { SqliteConnection } from '@/lib/database/sqlite-connection';

/** Opens an empty in-memory database on real SQLite, compiled to WebAssembly. */
export async function openSqlJsConnection(): Promise<SqliteConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();
  return {
    executeScript: async (script) => {
      database.exec(script);
    },
    executeStatement: async (statement, parameters) => {
      const preparedStatement = database.prepare(statement, parameters);
      try {
        const rows: unknown[][] = [];
        while (preparedStatement.step()) rows.push(preparedStatement.get());
        return rows;
      } finally {
        preparedStatement.free();
      }
    },
    close: async () => database.close(),
  };
}
