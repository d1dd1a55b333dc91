import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import type { Inspiration } from '@/lib/database/schema';
import { useNotebookPages, useNotebookQuery } from '@/lib/notebook/use-notebook-query';

import { getInspiration } from './inspirations';
import {
  countInspirationsByTag,
  listInspirations,
  type InspirationFilter,
  type InspirationListItem,
  type TagCount,
} from './list-inspirations';

export function useInspirations(
  filter: InspirationFilter,
): UseInfiniteQueryResult<InspirationListItem[]> {
  return useNotebookPages(['inspirations', filter], (database, cursor: number | null) =>
    listInspirations(database, filter, cursor),
  );
}

export function useInspiration(id: string): UseQueryResult<Inspiration | null> {
  return useNotebookQuery(['inspiration', id], (database) => getInspiration(database, id));
}

export function useTagCounts(): TagCount[] {
  return useNotebookQuery(['tag-counts'], countInspirationsByTag).data ?? [];
}
