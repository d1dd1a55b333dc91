import { and, asc, count, desc, eq, inArray, notInArray, sql, type SQL } from 'drizzle-orm';

import type { Database, Executor } from '@/lib/database/database';
import type { Page } from '@/lib/database/page';
import { pieceIndex, pieces } from '@/lib/database/schema';
import type { Stage } from '@/lib/domain/stages';
import { normalizeText } from '@/lib/text/normalize-text';

import { readPieceCards, type PieceCardData } from './piece-cards';
import { matchesCriteria } from './piece-conditions';
import type { PieceCriteria, SortOrder } from './piece-criteria';

export const PIECES_PER_PAGE = 20;

/** The position of a piece in a sort order. */
export interface PieceCursor {
  sortKey: string;
  pieceId: string;
}

export type PiecePage = Page<PieceCardData, PieceCursor>;
export type StageCounts = Record<Stage | 'all', number>;

interface Ordering {
  sortKey: SQL<string>;
  direction: typeof asc;
}

const SORT_DEFINITIONS = {
  newest: { column: pieceIndex.creationSortKey, direction: desc, afterOperator: sql`<` },
  title: { column: pieceIndex.titleSortKey, direction: asc, afterOperator: sql`>` },
  waiting: { column: pieceIndex.waitingSortKey, direction: asc, afterOperator: sql`>` },
};

/** Returns the page after `cursor`. A piece whose number is searched for leads the first page. */
export function listPieceCards(
  database: Database,
  criteria: PieceCriteria,
  sortOrder: SortOrder,
  cursor: PieceCursor | null,
): Promise<PiecePage> {
  const isMatch = matchesCriteria(criteria);
  const ordering = buildOrdering(sortOrder, criteria.searchQuery.trim() !== '');
  const numbers = parsePieceNumbers(criteria.searchQuery);
  const isNumberMatch = and(isMatch, inArray(pieceIndex.pieceNumber, numbers));
  const isOtherMatch = and(isMatch, notInArray(pieceIndex.pieceNumber, numbers));

  return database.runQuery(async (executor) => {
    const leadingRows =
      cursor === null && numbers.length > 0
        ? await readSortedRows(executor, ordering, isNumberMatch)
        : [];
    const rows = await readSortedRows(
      executor,
      ordering,
      and(isOtherMatch, isAfterCursor(sortOrder, cursor)),
      PIECES_PER_PAGE,
    );
    const pieceIds = [...leadingRows, ...rows].map((row) => row.pieceId);
    return {
      items: await readPieceCards(executor, pieceIds),
      nextCursor: rows[PIECES_PER_PAGE - 1] ?? null,
    };
  });
}

/** Returns the ids of all pieces that match `criteria`, within `batchId` if it is given. */
export async function listPieceIds(
  database: Database,
  criteria: PieceCriteria,
  batchId?: string,
): Promise<string[]> {
  const isInBatch = batchId === undefined ? undefined : eq(pieces.batchId, batchId);
  const rows = await database.runQuery((executor) =>
    executor
      .select({ id: pieces.id })
      .from(pieceIndex)
      .innerJoin(pieces, eq(pieces.id, pieceIndex.pieceId))
      .where(and(matchesCriteria(criteria), isInBatch)),
  );
  return rows.map((row) => row.id);
}

export function countPieces(database: Database, criteria: PieceCriteria): Promise<number> {
  return database.runQuery((executor) => executor.$count(pieceIndex, matchesCriteria(criteria)));
}

/** Counts the pieces at each stage that match `criteria` apart from its stage filter. */
export async function countPiecesByStage(
  database: Database,
  criteria: PieceCriteria,
): Promise<StageCounts> {
  const rows = await database.runQuery((executor) =>
    executor
      .select({ stage: pieceIndex.stage, pieceCount: count() })
      .from(pieceIndex)
      .where(matchesCriteria({ ...criteria, filters: { ...criteria.filters, stage: [] } }))
      .groupBy(pieceIndex.stage),
  );
  const counts = { all: 0, formed: 0, trimmed: 0, bisque: 0, glazed: 0, finished: 0 };
  for (const { stage, pieceCount } of rows) {
    counts[stage] = pieceCount;
    counts.all += pieceCount;
  }
  return counts;
}

export async function hasPieces(database: Database): Promise<boolean> {
  const rows = await database.runQuery((executor) =>
    executor.select({ id: pieces.id }).from(pieces).limit(1),
  );
  return rows.length > 0;
}

/** Returns the numbers in words such as "12" and "#12". "06" is a cone, so it is not one. */
function parsePieceNumbers(searchQuery: string): number[] {
  return normalizeText(searchQuery)
    .split(/[ #]/)
    .filter((word) => /^[1-9]\d{0,8}$/.test(word))
    .map(Number);
}

function isAfterCursor(sortOrder: SortOrder, cursor: PieceCursor | null): SQL | undefined {
  if (cursor === null) return undefined;
  const { column, afterOperator } = SORT_DEFINITIONS[sortOrder];
  return sql`(${column}, ${pieceIndex.pieceId}) ${afterOperator} (${cursor.sortKey}, ${cursor.pieceId})`;
}

function buildOrdering(sortOrder: SortOrder, hasSearch: boolean): Ordering {
  const { column, direction } = SORT_DEFINITIONS[sortOrder];
  // A search may read every row, which is faster in table order. The unary plus skips the index.
  return { sortKey: hasSearch ? sql`+${column}` : sql`${column}`, direction };
}

function readSortedRows(
  executor: Executor,
  { sortKey, direction }: Ordering,
  condition: SQL | undefined,
  limit?: number,
): Promise<PieceCursor[]> {
  const query = executor
    .select({ sortKey, pieceId: pieceIndex.pieceId })
    .from(pieceIndex)
    .where(condition)
    .orderBy(direction(sortKey), direction(pieceIndex.pieceId));
  return limit === undefined ? query : query.limit(limit);
}
