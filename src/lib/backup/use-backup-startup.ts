import { useEffect } from 'react';

import { useNotebook } from '@/lib/notebook/notebook-context';

import { deleteTemporaryFiles } from './backup-task';

/** Deletes the temporary backup files that the previous process left. Mount it once. */
export function useBackupStartup(): void {
  const notebook = useNotebook();
  useEffect(() => {
    void deleteTemporaryFiles(notebook);
  }, [notebook]);
}
