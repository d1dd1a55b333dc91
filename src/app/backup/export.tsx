import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { BackupFailureScreen } from '@/components/backup/backup-failure-screen';
import { BackupProgressScreen } from '@/components/backup/backup-progress-screen';
import { ExportResultScreen } from '@/components/backup/export-result-screen';
import { LoadingState } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useExportBackup } from '@/lib/backup/export/use-export-backup';
import { navigateBack } from '@/lib/navigation/navigate-back';

export default function ExportRoute(): ReactNode {
  const parameters = useLocalSearchParams<{ destination?: string }>();
  const destination = parameters.destination === 'share' ? 'share' : 'file';
  const { startTask, running, result, error } = useExportBackup();
  const startExport = (): void => startTask(destination);

  const startOnMount = useEffectEvent(startExport);
  useEffect(() => startOnMount(), []);

  const isPickerCanceled = result === null;
  useEffect(() => {
    if (isPickerCanceled) navigateBack();
  }, [isPickerCanceled]);

  if (running) {
    return (
      <BackupProgressScreen
        direction="export"
        title="Making your backup"
        steps={['read', 'pack', 'verify', destination === 'share' ? 'share' : 'save']}
        task={running}
      />
    );
  }
  if (error) return <BackupFailureScreen direction="export" error={error} onRetry={startExport} />;
  if (result) {
    return <ExportResultScreen archive={result} destination={destination} onRepeat={startExport} />;
  }
  return (
    <Screen header={<ScreenHeader title="Export" />}>
      <LoadingState />
    </Screen>
  );
}
