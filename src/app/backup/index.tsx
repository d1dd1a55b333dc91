import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { LastExportCard } from '@/components/backup/last-export-card';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { spacing } from '@/components/ui/theme';

export default function BackupRoute(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Backup" />}>
      <ScreenScrollView contentContainerStyle={{ gap: spacing.xl }}>
        <LastExportCard />
        <ListGroup title="Keep a copy">
          <ListRow
            icon="download-outline"
            title="Export to file"
            subtitle="One file with every note and photo"
            onPress={() => router.navigate('/backup/export')}
          />
          <ListRow
            icon="cloud-upload-outline"
            title="Back up to personal cloud"
            subtitle="Choose your drive in the share sheet"
            onPress={() => router.navigate('/backup/export?destination=share')}
          />
        </ListGroup>
        <ListGroup title="Bring it back">
          <ListRow
            icon="document-outline"
            title="Import from file"
            subtitle="See what changes before you decide"
            onPress={() => router.navigate('/backup/import')}
          />
          <ListRow
            icon="cloud-download-outline"
            title="Restore"
            subtitle="Pick a backup from your cloud drive"
            onPress={() => router.navigate('/backup/import')}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
