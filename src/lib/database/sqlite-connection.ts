export type SqlValue = string | number | Uint8Array | null;

export interface SqliteConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript: (script: string) => Promise<void>;
  /** Runs one statement and returns each row as an array of column values. */
  executeStatement: (statement: string, parameters: SqlValue[]) => Promise<unknown[][]>;
  close: () => Promise<void>;
}
