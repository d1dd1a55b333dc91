import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { BackupFailureScreen } from '@/components/backup/backup-failure-screen';
import { BackupProgressScreen } from '@/components/backup/backup-progress-screen';
import { ImportPreviewScreen } from '@/components/backup/import-preview-screen';
import { ImportStartScreen } from '@/components/backup/import-start-screen';
import { ImportSummaryScreen } from '@/components/backup/import-summary-screen';
import { useCommitImport, usePrepareImport } from '@/lib/backup/import/use-import-backup';

export default function ImportRoute(): ReactNode {
  const preparation = usePrepareImport();
  const commit = useCommitImport();
  const prepared = preparation.result;
  const error = preparation.error ?? commit.error;

  function chooseFile(): void {
    commit.reset();
    preparation.startTask();
  }

  const chooseFileOnMount = useEffectEvent(chooseFile);
  useEffect(() => chooseFileOnMount(), []);

  if (preparation.running) {
    return (
      <BackupProgressScreen
        direction="import"
        title="Checking your backup"
        steps={['open', 'extract', 'compare']}
        task={preparation.running}
      />
    );
  }
  if (commit.running) {
    return (
      <BackupProgressScreen
        direction="import"
        title="Importing your backup"
        steps={['move', 'commit']}
        task={commit.running}
      />
    );
  }
  if (error) return <BackupFailureScreen direction="import" error={error} onRetry={chooseFile} />;
  if (!prepared) return <ImportStartScreen onChooseFile={chooseFile} />;
  if (commit.result) {
    return <ImportSummaryScreen effects={commit.result} preview={prepared.preview} />;
  }
  return (
    <ImportPreviewScreen
      preview={prepared.preview}
      onConfirm={(mode) => commit.startTask({ ...prepared, mode })}
    />
  );
}
