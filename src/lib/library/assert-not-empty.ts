import { eq } from 'drizzle-orm';

import type { Executor } from '@/lib/database/database';
import { media } from '@/lib/database/schema';
import { UserError } from '@/lib/errors/user-error';

/** Throws if every value of `fields` is null or [], and the record with `id` has no media. */
export async function assertNotEmpty(
  executor: Executor,
  id: string,
  fields: object,
): Promise<void> {
  const hasValue = Object.values(fields).flat().some(Boolean);
  if (hasValue || (await executor.$count(media, eq(media.ownerId, id))) > 0) return;
  throw new UserError(
    `record ${id} has no field values and no media`,
    'There’s nothing to save yet. Fill in something or add a photo.',
  );
}
