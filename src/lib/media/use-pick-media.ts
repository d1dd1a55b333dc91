import { useNotebookMutation, type NotebookMutation } from '@/lib/notebook/use-notebook-mutation';

import { addMediaBatch } from './add-media-batch';
import type { MediaTarget } from './media-target';
import { pickMediaBatch } from './pick-media';

/** Opens the photo picker and adds the selection to `target`. */
export function usePickMedia(target: MediaTarget, allowsVideos: boolean): NotebookMutation {
  return useNotebookMutation(async (notebook) =>
    addMediaBatch(notebook, await pickMediaBatch(notebook.mediaPicker, target, allowsVideos)),
  );
}
