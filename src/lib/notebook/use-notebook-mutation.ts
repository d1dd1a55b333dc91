import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import { showWriteError } from '@/lib/feedback/toast';

import { useNotebook, type Notebook } from './notebook-context';
import { flushPendingEdits } from './pending-edits';
import { invalidateNotebookQueries } from './use-notebook-query';

export type NotebookMutation<Variables = void, Result = void> = UseMutationResult<
  Result,
  Error,
  Variables
>;

type RefreshQueries<Variables> = (
  queryClient: QueryClient,
  notebook: Notebook,
  variables: Variables,
) => Promise<void>;

/**
 * Runs one user action: saves pending edits, calls `writeData`, then `refreshQueries`.
 * A failure is shown as a toast. `onSuccess` runs before the refresh, even if the caller unmounted.
 */
export function useNotebookMutation<Variables = void, Result = void>(
  writeData: (notebook: Notebook, variables: Variables) => Promise<Result>,
  onSuccess?: (result: Result, variables: Variables) => void,
  refreshQueries: RefreshQueries<Variables> = invalidateNotebookQueries,
): NotebookMutation<Variables, Result> {
  const notebook = useNotebook();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (variables: Variables) => {
      await flushPendingEdits();
      return writeData(notebook, variables);
    },
    onSuccess,
    onError: showWriteError,
    onSettled: (_result, _error, variables) => refreshQueries(queryClient, notebook, variables),
  });
}
