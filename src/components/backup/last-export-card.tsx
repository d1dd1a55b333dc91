import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import type { LastExport } from '@/lib/backup/status/backup-status';
import { useBackupStatus } from '@/lib/backup/status/use-backup-status';
import {
  formatArchiveContents,
  formatExportAge,
  formatMediaFileCount,
} from '@/lib/backup/text/format-contents';

import { StatusLine } from './status-line';

export function LastExportCard(): ReactNode {
  const { data: status, isPending } = useBackupStatus();
  if (isPending) return null;
  return (
    <Card style={styles.card}>
      {status?.lastExport ? <ExportDetails lastExport={status.lastExport} /> : <NoExportDetails />}
    </Card>
  );
}

function ExportDetails({ lastExport }: { lastExport: LastExport }): ReactNode {
  const { destination, exportedAt, missingFileCount } = lastExport;
  return (
    <>
      {destination === 'file' ? (
        <StatusLine icon="shield-checkmark" color="success" label="Exported and checked" />
      ) : (
        <StatusLine icon="cloud-upload" color="primary" label="Checked and shared" />
      )}
      <Text variant="title">{formatExportAge(exportedAt)}</Text>
      <Text variant="caption" color="textSecondary">
        {formatArchiveContents(lastExport)}
      </Text>
      {missingFileCount > 0 && (
        <Text variant="captionStrong" color="warning">
          Left out {formatMediaFileCount(missingFileCount)} this phone had already lost
        </Text>
      )}
    </>
  );
}

function NoExportDetails(): ReactNode {
  return (
    <>
      <StatusLine icon="shield-outline" color="textSecondary" label="Last export" />
      <Text variant="title">None yet</Text>
      <Text variant="caption" color="textSecondary">
        Your notebook lives on this phone, not in an account. Keep a copy somewhere else, too.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
