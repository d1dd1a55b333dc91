import type { UseQueryResult } from '@tanstack/react-query';

import type { Reflection } from '@/lib/database/schema';
import { useNotebookMutation, type NotebookMutation } from '@/lib/notebook/use-notebook-mutation';
import { useNotebookQuery } from '@/lib/notebook/use-notebook-query';

import {
  deleteReflection,
  getReflection,
  saveReflection,
  type ReflectionInput,
} from './reflection-repository';

export function useReflection(reflectionId: string): UseQueryResult<Reflection | null> {
  return useNotebookQuery(['reflection', reflectionId], (database) =>
    getReflection(database, reflectionId),
  );
}

export function useSaveReflection(): NotebookMutation<ReflectionInput> {
  return useNotebookMutation(saveReflection);
}

export function useDeleteReflection(onDeleted: () => void): NotebookMutation<Reflection> {
  return useNotebookMutation(
    ({ database }, reflection: Reflection) => deleteReflection(database, reflection),
    onDeleted,
  );
}
