import { useEffect } from 'react';

import { showToast, showWriteError } from '@/lib/feedback/toast';
import { useNotebook } from '@/lib/notebook/notebook-context';
import { useNotebookMutation } from '@/lib/notebook/use-notebook-mutation';
import { formatCount } from '@/lib/text/format-text';

import { addMediaBatch } from './add-media-batch';
import { deletePendingFiles } from './pending-file-deletions';
import { recoverMediaBatch } from './pick-media';

/** Completes the file deletions and the photo pick that the previous process left. Mount it once. */
export function useMediaStartup(): void {
  const notebook = useNotebook();
  const { mutate: addRecoveredBatch } = useNotebookMutation(addMediaBatch, (_result, { sources }) =>
    showToast({ message: `Added ${formatCount(sources.length, 'item')} from your photos` }),
  );

  useEffect(() => {
    void deletePendingFiles(notebook);
    recoverMediaBatch(notebook.mediaPicker)
      .then((batch) => batch && addRecoveredBatch(batch))
      .catch(showWriteError);
  }, [notebook, addRecoveredBatch]);
}
