import { desc, isNotNull, sql } from 'drizzle-orm';

import type { Database } from '@/lib/database/database';
import { STAGE_TABLES } from '@/lib/database/schema';
import { compareCones, type Cone } from '@/lib/domain/cones';

export type FiringStage = 'bisque' | 'glazed';

const COMMON_CONES: Record<FiringStage, Cone[]> = {
  bisque: ['04', '06', '05', '08'],
  glazed: ['6', '10', '5', '06'],
};

const SUGGESTION_COUNT = 4;
const RECENT_RECORD_COUNT = 100;

/** Returns the user's most recent cones at `stage`, completed with common ones, in firing order. */
export async function getSuggestedCones(database: Database, stage: FiringStage): Promise<Cone[]> {
  const table = STAGE_TABLES[stage];
  const recentRecords = await database.runQuery((executor) =>
    executor
      .select({ cone: table.cone })
      .from(table)
      .where(isNotNull(table.cone))
      // Insertion order needs no index and no sort.
      .orderBy(desc(sql`rowid`))
      .limit(RECENT_RECORD_COUNT),
  );
  const recentCones = recentRecords.flatMap(({ cone }) => cone ?? []);
  const cones = [...new Set([...recentCones, ...COMMON_CONES[stage]])];
  return cones.slice(0, SUGGESTION_COUNT).sort(compareCones);
}
