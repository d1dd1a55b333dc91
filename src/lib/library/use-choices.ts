import { keepPreviousData, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useNotebookPages, useNotebookQuery } from '@/lib/notebook/use-notebook-query';

import { findChoiceById, listChoices, type LibraryChoice } from './choices';
import type { MaterialRole } from './library-sql';
import { getSuggestions, type Suggestions } from './suggestions';

const NO_SUGGESTIONS: Suggestions = { items: [], isNewName: false };

export function useChoices(
  role: MaterialRole,
  search: string,
): UseInfiniteQueryResult<LibraryChoice[]> {
  return useNotebookPages(['library-choices', role, search], (database, cursor: number | null) =>
    listChoices(database, { role, search }, cursor),
  );
}

/** Returns null if `id` is null or its record is loading. */
export function useChoice(id: string | null): LibraryChoice | null {
  const query = useNotebookQuery(['library-choice', id], async (database) =>
    id === null ? null : database.runQuery((executor) => findChoiceById(executor, id)),
  );
  return query.data ?? null;
}

export function useSuggestions(role: MaterialRole, text: string): Suggestions {
  const query = useNotebookQuery<Suggestions>(
    ['library-suggestions', role, text],
    (database) => getSuggestions(database, role, text),
    { placeholderData: keepPreviousData },
  );
  return query.data ?? NO_SUGGESTIONS;
}
