import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { normalizeText } from '@/lib/text/normalize-text';

/** Matches rows whose `column` is one of `values`. It binds one variable, so any length is safe. */
export function isOneOf(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Matches rows whose normalized `column` contains every word of `query`; undefined if it has none. */
export function containsEveryWord(column: SQLWrapper, query: string): SQL | undefined {
  const words = normalizeText(query).split(' ').filter(Boolean);
  const patterns = words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return and(...patterns.map((pattern) => sql`${column} like ${pattern} escape '\\'`));
}
