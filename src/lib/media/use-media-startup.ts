import { useEffect } from 'react';

import { logError } from '@/lib/errors/log-error';
import { showToast, showWriteError } from '@/lib/feedback/toast';
import { useNotebook } from '@/lib/notebook/notebook-context';
import { useNotebookMutation } from '@/lib/notebook/use-notebook-mutation';

import { addMediaBatch } from './add-media-batch';
import { takeInterruptedBatches } from './incoming-media';
import { deletePendingFiles } from './pending-file-deletions';
import { recoverMediaBatch } from './pick-media';

/** Completes the deletions, captures and picks that the previous process left. Mount it once. */
export function useMediaStartup(): void {
  const notebook = useNotebook();
  const { mutate: addRecoveredBatch } = useNotebookMutation(addMediaBatch, () =>
    showToast({ message: 'Finished adding your latest photos and videos' }),
  );

  useEffect(() => {
    void deletePendingFiles(notebook);
    takeInterruptedBatches(notebook.fileStore)
      .then((batches) => batches.forEach((batch) => addRecoveredBatch(batch)))
      .catch((error) => logError('takeInterruptedBatches', error));
    recoverMediaBatch(notebook.mediaPicker)
      .then((batch) => batch && addRecoveredBatch(batch))
      .catch(showWriteError);
  }, [notebook, addRecoveredBatch]);
}
