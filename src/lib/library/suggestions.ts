import { and, desc, eq, inArray, isNotNull, notExists, or, sql, type SQL } from 'drizzle-orm';

import { containsEveryWord } from '@/lib/database/conditions';
import type { Database, Executor } from '@/lib/database/database';
import {
  decorationLayers,
  layerIndex,
  libraryIndex,
  materials,
  pieceIndex,
  pieces,
} from '@/lib/database/schema';
import { normalizeText } from '@/lib/text/normalize-text';

import { findChoicesByName, readChoices, type LibraryChoice } from './choices';
import { matchesRole, type MaterialRole } from './library-sql';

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
      and(
        matchesRole(role),
        containsEveryWord(fullNameKey, text),
        role === 'clay' ? excludeUntypedLayerMaterials(executor) : undefined,
      ),
    );
    const candidates = [
      ...(await readRecentSuggestions(executor, role, text)),
      ...matches.items.map((choice) => ({ name: choice.name, choice })),
    ];
    const exactMatches = await findChoicesByName(executor, role, text);
    return {
      items: takeDistinct(candidates, ({ name, choice }) => choice?.id ?? name),
      isNewName: text.trim() !== '' && exactMatches.length === 0,
    };
  });
}

/** Returns the name of `suggestion`, with its brand if another of `items` has the same name. */
export function getSuggestionLabel({ name, choice }: Suggestion, items: Suggestion[]): string {
  const sameNameItems = items.filter((item) => normalizeText(item.name) === normalizeText(name));
  return sameNameItems.length > 1 && choice?.brand ? `${choice.brand} ${name}` : name;
}

/** A material that has no type and was picked for a layer is unlikely to be a clay. */
function excludeUntypedLayerMaterials(executor: Executor): SQL | undefined {
  const linkedLayers = executor
    .select({ id: decorationLayers.id })
    .from(decorationLayers)
    .where(eq(decorationLayers.materialId, materials.id));
  return or(isNotNull(materials.type), notExists(linkedLayers));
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
  const typedKeys = uses.flatMap(({ id, key }) => (id === null ? key : []));
  const { items } = await readChoices(
    executor,
    or(
      inArray(libraryIndex.recordId, pickedIds),
      and(inArray(libraryIndex.nameKey, typedKeys), matchesRole(role)),
    ),
  );

  return uses.map(({ id, name, key }) => {
    const [choice, ...otherChoices] = items.filter((item) =>
      id === null ? normalizeText(item.name) === key : item.id === id,
    );
    return choice && otherChoices.length === 0
      ? { name: choice.name, choice }
      : { name, choice: null };
  });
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
