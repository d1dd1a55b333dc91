import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';

import { showWriteError } from '@/lib/feedback/toast';
import { readStoredValue, writeStoredValue } from '@/lib/settings/stored-value';

import type { BatchLine } from './calculate-batch';

const batchProgressSchema = z.object({ weightText: z.string(), weighedKeys: z.array(z.string()) });

/** It is stored, so that leaving the app halfway through a batch does not lose the checklist. */
export type BatchProgress = z.infer<typeof batchProgressSchema>;

const INITIAL_PROGRESS: BatchProgress = { weightText: '1000', weighedKeys: [] };

/** The key includes the weight, so a line is unchecked when the batch size or the recipe changes it. */
export function getWeighedKey({ ingredient, weightG }: BatchLine, index: number): string {
  return `${index} ${ingredient} ${weightG}`;
}

export function useStoredBatchProgress(recipeId: string): UseQueryResult<BatchProgress> {
  return useQuery({
    queryKey: ['batch-progress', recipeId],
    queryFn: async () =>
      (await readStoredValue(getStorageKey(recipeId), batchProgressSchema)) ?? INITIAL_PROGRESS,
    gcTime: 0,
  });
}

/** Returns the progress and a function that changes and stores it. */
export function useBatchProgress(
  recipeId: string,
  storedProgress: BatchProgress,
): [BatchProgress, (changes: Partial<BatchProgress>) => void] {
  const [progress, setProgress] = useState(storedProgress);

  function updateProgress(changes: Partial<BatchProgress>): void {
    const nextProgress = { ...progress, ...changes };
    setProgress(nextProgress);
    writeStoredValue(getStorageKey(recipeId), nextProgress).catch(showWriteError);
  }

  return [progress, updateProgress];
}

function getStorageKey(recipeId: string): string {
  return `batch-progress-${recipeId}`;
}
