import type { Page } from '@/lib/database/page';

export const LIBRARY_PAGE_SIZE = 30;

/** The cursor is a row offset. Every write reloads all pages, so offsets cannot become outdated. */
export type OffsetPage<Item> = Page<Item, number>;

interface OrderedQuery<Row> {
  limit: (rowCount: number) => { offset: (rowCount: number) => PromiseLike<Row[]> };
}

/** Runs `query` for the page that starts at `cursor`. */
export async function readOffsetPage<Row>(
  query: OrderedQuery<Row>,
  cursor: number | null,
): Promise<OffsetPage<Row>> {
  const offset = cursor ?? 0;
  const rows = await query.limit(LIBRARY_PAGE_SIZE + 1).offset(offset);
  return {
    items: rows.slice(0, LIBRARY_PAGE_SIZE),
    nextCursor: rows.length > LIBRARY_PAGE_SIZE ? offset + LIBRARY_PAGE_SIZE : null,
  };
}
