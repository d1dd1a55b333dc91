import { eq } from 'drizzle-orm';

import type { Executor } from '@/lib/database/database';
import { inspirations, materials, pieces, recipes } from '@/lib/database/schema';
import { createTimestamps } from '@/lib/database/timestamps';
import { UserError } from '@/lib/errors/user-error';

import type { MediaOwner } from './media-target';

const OWNER_TABLES = {
  piece: pieces,
  material: materials,
  recipe: recipes,
  inspiration: inspirations,
};

/**
 * Guarantees that `owner` has a row, because `media.ownerId` has no foreign key. An owner with `isNew`
 * is inserted blank, so its photos survive if the app is killed before the editor saves.
 */
export async function ensureMediaOwner(transaction: Executor, owner: MediaOwner): Promise<void> {
  const table = OWNER_TABLES[owner.type];
  if ((await transaction.$count(table, eq(table.id, owner.id))) > 0) return;

  const blankRow = { id: owner.id, ...createTimestamps() };
  if (owner.isNew && owner.type === 'material') {
    await transaction.insert(materials).values(blankRow);
  } else if (owner.isNew && owner.type === 'recipe') {
    await transaction.insert(recipes).values({ ...blankRow, lines: [] });
  } else if (owner.isNew && owner.type === 'inspiration') {
    await transaction.insert(inspirations).values({ ...blankRow, tags: [] });
  } else {
    throw new UserError(
      `owner ${owner.type} ${owner.id} does not exist`,
      `That wasn’t added, because this ${owner.type} has been deleted.`,
    );
  }
}
