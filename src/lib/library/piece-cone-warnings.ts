import { eq } from 'drizzle-orm';

import type { Database, Executor } from '@/lib/database/database';
import { decorationLayers, glazeFiringData, pieces } from '@/lib/database/schema';

import { findChoiceById, findChoicesByName, type LibraryChoice } from './choices';
import { getClayWarning, getGlazeWarning } from './cone-warnings';
import type { MaterialRole } from './library-sql';

/** Returns the warnings about the firing cone of `pieceId`: the clay's first, then each layer's. */
export function listConeWarnings(database: Database, pieceId: string): Promise<string[]> {
  return database.runQuery(async (executor) => {
    const [piece] = await executor
      .select({
        cone: glazeFiringData.cone,
        clayId: pieces.clayBodyId,
        clayText: pieces.clayBodyText,
      })
      .from(pieces)
      .innerJoin(glazeFiringData, eq(glazeFiringData.pieceId, pieces.id))
      .where(eq(pieces.id, pieceId));
    if (!piece?.cone) return [];
    const { cone } = piece;
    const layers = await executor
      .select()
      .from(decorationLayers)
      .where(eq(decorationLayers.pieceId, pieceId))
      .orderBy(decorationLayers.order, decorationLayers.id);

    const clays = await findCandidates(executor, 'clay', piece.clayId, piece.clayText);
    const warningGroups = [clays.map((clay) => getClayWarning(clay, cone))];
    for (const { materialId, recipeId, materialText } of layers) {
      const glazes = await findCandidates(executor, 'layer', materialId ?? recipeId, materialText);
      warningGroups.push(glazes.map((glaze) => getGlazeWarning(glaze, cone)));
    }
    // A typed name can match several records. It warns only if the cone suits none of them.
    const warnings = warningGroups.flatMap((group) =>
      group.includes(null) ? [] : (group[0] ?? []),
    );
    return [...new Set(warnings)];
  });
}

async function findCandidates(
  executor: Executor,
  role: MaterialRole,
  pickedId: string | null,
  typedName: string | null,
): Promise<LibraryChoice[]> {
  if (pickedId === null) return typedName ? findChoicesByName(executor, role, typedName) : [];
  const choice = await findChoiceById(executor, pickedId);
  return choice ? [choice] : [];
}
