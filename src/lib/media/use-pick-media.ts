import { useQueryClient } from '@tanstack/react-query';

import { useNotebookMutation, type NotebookMutation } from '@/lib/notebook/use-notebook-mutation';
import { invalidateNotebookQueries } from '@/lib/notebook/use-notebook-query';

import { addMediaDurably } from './incoming-media';
import type { MediaTarget } from './media-target';
import { pickMediaBatch } from './pick-media';

/** Opens the photo picker and adds the selection to `target`. Each item appears as it is added. */
export function usePickMedia(target: MediaTarget, allowsVideos: boolean): NotebookMutation {
  const queryClient = useQueryClient();
  return useNotebookMutation(async (notebook) => {
    const batch = await pickMediaBatch(notebook.mediaPicker, target, allowsVideos);
    if (batch.sources.length === 0) return;
    await addMediaDurably(notebook, batch, () => void invalidateNotebookQueries(queryClient));
  });
}
