import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import type { BackupArchive } from '@/lib/backup/export/create-backup-archive';
import type { ExportDestination } from '@/lib/backup/status/backup-status';
import { formatArchiveContents } from '@/lib/backup/text/format-contents';
import { navigateBack } from '@/lib/navigation/navigate-back';

import { MissingMediaNotice } from './missing-media-notice';
import { OutcomeHeading } from './outcome-heading';

interface ExportResultScreenProps {
  archive: BackupArchive;
  destination: ExportDestination;
  onRepeat: () => void;
}

export function ExportResultScreen({
  archive,
  destination,
  onRepeat,
}: ExportResultScreenProps): ReactNode {
  const isShared = destination === 'share';
  return (
    <Screen
      header={<ScreenHeader title="Export" />}
      footer={
        <>
          {isShared && <Button variant="tonal" label="Share again" onPress={onRepeat} />}
          <Button label="Done" onPress={navigateBack} />
        </>
      }
    >
      <ScreenScrollView contentContainerStyle={{ justifyContent: 'center' }}>
        {isShared ? (
          <OutcomeHeading
            icon="cloud-upload"
            color="primary"
            title="Backup shared"
            message="Wareboard can’t see where it went. Open your drive and check that this file arrived."
          />
        ) : (
          <OutcomeHeading
            icon="shield-checkmark"
            color="success"
            title="Backup saved"
            message="It’s in the folder you chose. If that’s on this phone, keep a copy somewhere else, too."
          />
        )}
        <MissingMediaNotice {...archive.missingMedia} />
        <Card style={{ gap: spacing.xs }}>
          <Text variant="label" isCentered selectable>
            {archive.name}
          </Text>
          <Text variant="caption" color="textSecondary" isCentered>
            {formatArchiveContents(archive)}
          </Text>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
