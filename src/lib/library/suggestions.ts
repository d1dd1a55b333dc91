import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';

import { containsEveryWord, isOneOf } from '@/lib/database/conditions';
import type { Database, Executor } from '@/lib/database/database';
import {
  decorationLayers,
  layerIndex,
  libraryIndex,
  pieceIndex,
  pieces,
} from '@/lib/database/schema';
import { normalizeText } from '@/lib/text/normalize-text';

import { findChoicesByName, readChoices, type LibraryChoice } from './choices';
import { suitsRole, type MaterialRole } from './library-sql';

const RECENT_USE_COUNT = 200;
const MAX_SUGGESTION_COUNT = 10;

export interface Suggestion {
  name: string;
  /** Null for a name that was typed on an earlier piece and is not in the library. */
  choice: LibraryChoice | null;
}

export interface Suggestions {
  items: Suggestion[];
  /** True if `text` is not blank and no library record has that name. */
  isNewName: boolean;
}

interface RecentUse {
  id: string | null;
  name: string;
  key: string;
}

/** Returns the names that complete `text`: recently used ones first, then the library's. */
export function getSuggestions(
  database: Database,
  role: MaterialRole,
  text: string,
): Promise<Suggestions> {
  return database.runQuery(async (executor) => {
    const fullNameKey = sql`coalesce(${libraryIndex.brandedNameKey}, ${libraryIndex.nameKey})`;
    const matches = await readChoices(
      executor,
      and(suitsRole(role), containsEveryWord(fullNameKey, text)),
    );
    const candidates = [
      ...(await readRecentSuggestions(executor, role, text)),
      ...matches.items.map((choice) => ({ name: choice.name, choice })),
    ];
    const namesakes = await findChoicesByName(executor, role, text);
    return {
      items: takeDistinct(candidates, ({ name, choice }) => choice?.id ?? name),
      isNewName: text.trim() !== '' && namesakes.length === 0,
    };
  });
}

async function readRecentSuggestions(
  executor: Executor,
  role: MaterialRole,
  text: string,
): Promise<Suggestion[]> {
  const words = normalizeText(text).split(' ');
  const allUses = await (role === 'clay' ? readClayUses(executor) : readLayerUses(executor));
  const uses = takeDistinct(
    allUses.filter(({ key }) => words.every((word) => key.includes(word))),
    ({ id, key }) => id ?? key,
  );
  const pickedIds = uses.flatMap(({ id }) => id ?? []);
  const picked = await readChoices(executor, isOneOf(libraryIndex.recordId, pickedIds));

  const suggestions: Suggestion[] = [];
  for (const { id, name } of uses) {
    const [choice, ...otherChoices] =
      id === null
        ? await findChoicesByName(executor, role, name)
        : picked.items.filter((item) => item.id === id);
    const isUnambiguous = choice && otherChoices.length === 0;
    suggestions.push(isUnambiguous ? { name: choice.name, choice } : { name, choice: null });
  }
  return suggestions;
}

function readClayUses(executor: Executor): Promise<RecentUse[]> {
  return executor
    .select({
      id: pieces.clayBodyId,
      name: sql<string>`${pieceIndex.clayName}`,
      key: sql<string>`${pieceIndex.clayKey}`,
    })
    .from(pieces)
    .innerJoin(pieceIndex, eq(pieceIndex.pieceId, pieces.id))
    .where(isNotNull(pieceIndex.clayName))
    .orderBy(desc(pieces.createdAt), desc(pieces.pieceNumber))
    .limit(RECENT_USE_COUNT);
}

function readLayerUses(executor: Executor): Promise<RecentUse[]> {
  return (
    executor
      .select({
        id: sql<
          string | null
        >`coalesce(${decorationLayers.materialId}, ${decorationLayers.recipeId})`,
        name: layerIndex.materialName,
        key: layerIndex.materialKey,
      })
      .from(pieces)
      // A cross join fixes the join order, so that SQLite stops after the newest pieces.
      .crossJoin(layerIndex)
      .innerJoin(decorationLayers, eq(decorationLayers.id, layerIndex.layerId))
      .where(eq(layerIndex.pieceId, pieces.id))
      .orderBy(desc(pieces.createdAt), desc(pieces.pieceNumber))
      .limit(RECENT_USE_COUNT)
  );
}

/** Returns the first item for each key, up to `MAX_SUGGESTION_COUNT` items. */
function takeDistinct<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  const keys = items.map(getKey);
  return items
    .filter((item, index) => keys.indexOf(getKey(item)) === index)
    .slice(0, MAX_SUGGESTION_COUNT);
}
