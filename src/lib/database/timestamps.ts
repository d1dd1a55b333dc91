import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

export interface Timestamps {
  createdAt: string;
  updatedAt: string;
}

/** Returns the timestamps of a record that is created now. */
export function createTimestamps(): Timestamps {
  const now = new Date().toISOString();
  return { createdAt: now, updatedAt: now };
}

/** Returns the `updatedAt` for an update of `table`: later than before, even if the clock went back. */
export function getNextUpdatedAt(table: { updatedAt: SQLiteColumn }): SQL<string> {
  const oneMillisecondLater = sql`strftime('%Y-%m-%dT%H:%M:%fZ', ${table.updatedAt}, '+0.001 seconds')`;
  return sql<string>`max(${new Date().toISOString()}, ${oneMillisecondLater})`;
}
