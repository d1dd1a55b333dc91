import { useEffect } from 'react';

import { showWriteError } from '@/lib/feedback/toast';
import { useNotebook } from '@/lib/notebook/notebook-context';

import { deletePendingFiles } from './pending-file-deletions';
import { recoverMediaBatch } from './pick-media';
import { useAddMedia } from './use-media';

/** Completes the file deletions and the photo pick that the previous process left. Mount it once. */
export function useMediaStartup(): void {
  const notebook = useNotebook();
  const { mutate: addMedia } = useAddMedia();

  useEffect(() => {
    void deletePendingFiles(notebook);
    recoverMediaBatch(notebook.mediaPicker)
      .then((batch) => batch && addMedia(batch))
      .catch(showWriteError);
  }, [notebook, addMedia]);
}
