import { text } from 'drizzle-orm/sqlite-core';

/** UTC timestamps in the format of `Date.prototype.toISOString`, which sorts as text. */
export const timestampColumns = {
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
};
