import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { useIsReminderDue, useUpdateBackupStatus } from '@/lib/backup/status/use-backup-status';

/** Renders nothing unless changes have gone 30 days without an export. */
export function BackupReminder({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const isDue = useIsReminderDue();
  const { mutate: updateStatus } = useUpdateBackupStatus();
  if (!isDue) return null;
  return (
    <View style={style}>
      <Banner
        tone="neutral"
        icon="shield-outline"
        message="Over a month of work isn’t in a backup."
        action={{ label: 'Back up', onPress: () => router.navigate('/backup') }}
        onDismiss={() => updateStatus({ reminderDismissedAt: new Date().toISOString() })}
      />
    </View>
  );
}
