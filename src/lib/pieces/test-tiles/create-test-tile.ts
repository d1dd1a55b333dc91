import { eq } from 'drizzle-orm';

import { formedData } from '@/lib/database/schema';
import { UserError } from '@/lib/errors/user-error';
import { MAX_NAME_LENGTH } from '@/lib/library/limits';
import type { Notebook } from '@/lib/notebook/notebook-context';
import { readRecipe } from '@/lib/recipes/recipes';

import { insertPieces } from '../create-pieces';
import { insertLayer } from '../layers/layer-repository';
import { readPieces } from '../read-pieces';
import { writeTransition } from '../stage-transitions';

/** Creates a tile that is Glazed today with one layer of `recipeId`, and returns its id. */
export function createTestTile(
  { database, generateId }: Pick<Notebook, 'database' | 'generateId'>,
  recipeId: string,
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const recipe = await readRecipe(transaction, recipeId);
    if (!recipe)
      throw new UserError(`recipe ${recipeId} does not exist`, 'That recipe was deleted.');

    const pieceId = generateId();
    const title = recipe.name && `${recipe.name} test`.slice(0, MAX_NAME_LENGTH).trim();
    await insertPieces(transaction, [pieceId], { title, form: 'Test tile' });
    // The tile was formed on an earlier, unknown date.
    await transaction.delete(formedData).where(eq(formedData.pieceId, pieceId));
    await insertLayer(transaction, { id: generateId(), pieceId, recipeId, type: 'glaze' });
    const tiles = await readPieces(transaction, [pieceId]);
    await writeTransition(transaction, tiles, 'formed', 'glazed');
    return pieceId;
  });
}
