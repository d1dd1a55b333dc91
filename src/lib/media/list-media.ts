import { and, eq } from 'drizzle-orm';

import type { Database } from '@/lib/database/database';
import { media, type Media } from '@/lib/database/schema';
import { STAGES, type Stage } from '@/lib/domain/stages';

/** Returns the media of `ownerId`, or of its `stage` only, in stage order and then oldest first. */
export async function listOwnerMedia(
  database: Database,
  ownerId: string,
  stage?: Stage,
): Promise<Media[]> {
  const rows = await database.runQuery((executor) =>
    executor
      .select()
      .from(media)
      .where(and(eq(media.ownerId, ownerId), stage && eq(media.stage, stage)))
      .orderBy(media.createdAt, media.id),
  );
  return rows.sort((left, right) => getStageIndex(left) - getStageIndex(right));
}

function getStageIndex({ stage }: Media): number {
  return stage ? STAGES.indexOf(stage) : STAGES.length;
}
