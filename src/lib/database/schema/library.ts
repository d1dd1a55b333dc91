import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { CONES } from '@/lib/domain/cones';
import { MATERIAL_TYPES } from '@/lib/domain/material-types';

import { timestampColumns } from './timestamp-columns';

export const materials = sqliteTable('materials', {
  id: text().primaryKey(),
  brand: text(),
  product: text(),
  type: text({ enum: MATERIAL_TYPES }),
  minCone: text({ enum: CONES }),
  maxCone: text({ enum: CONES }),
  notes: text(),
  ...timestampColumns,
});
export type Material = typeof materials.$inferSelect;

export const RECIPE_UNITS = ['g', 'pct'] as const;
export type RecipeUnit = (typeof RECIPE_UNITS)[number];

export interface RecipeLine {
  ingredient: string;
  amount: number;
  unit: RecipeUnit;
  isAdditive: boolean;
}

export const recipes = sqliteTable('recipes', {
  id: text().primaryKey(),
  name: text(),
  minCone: text({ enum: CONES }),
  maxCone: text({ enum: CONES }),
  // One value, so that a merge never mixes the lines of two versions of a recipe.
  lines: text({ mode: 'json' }).$type<RecipeLine[]>().notNull(),
  notes: text(),
  ...timestampColumns,
});
export type Recipe = typeof recipes.$inferSelect;

export const inspirations = sqliteTable(
  'inspirations',
  {
    id: text().primaryKey(),
    text: text(),
    tags: text({ mode: 'json' }).$type<string[]>().notNull(),
    savedPostId: text(),
    ...timestampColumns,
  },
  (table) => [index('inspirations_by_creation').on(table.createdAt, table.id)],
);
export type Inspiration = typeof inspirations.$inferSelect;
