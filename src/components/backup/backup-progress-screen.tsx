import { useKeepAwake } from 'expo-keep-awake';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WareboardIllustration } from '@/components/illustrations/wareboard-illustration';
import { Button } from '@/components/ui/button';
import { closeChoiceDialog, confirmDestructiveAction } from '@/components/ui/choice-dialog';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import type { BackupStep } from '@/lib/backup/backup-task';
import { DIRECTION_TITLES, type BackupDirection } from '@/lib/backup/text/describe-failure';
import type { RunningTask } from '@/lib/backup/use-backup-task';

import { StepList } from './step-list';

interface BackupProgressScreenProps {
  direction: BackupDirection;
  title: string;
  steps: BackupStep[];
  task: RunningTask;
}

/** While it is mounted, the display stays on and leaving asks first. */
export function BackupProgressScreen({
  direction,
  title,
  steps,
  task: { progress, isCanceling, cancelTask },
}: BackupProgressScreenProps): ReactNode {
  // On Android, deactivation rejects if the activity was destroyed meanwhile.
  useKeepAwake('backup', { suppressDeactivateWarnings: true });

  usePreventRemove(true, () =>
    confirmDestructiveAction({
      title: `Stop this ${direction}?`,
      message: 'Your notebook stays just as it is.',
      confirmLabel: 'Stop',
      cancelLabel: 'Keep going',
      onConfirm: cancelTask,
    }),
  );
  // The question is void once the task ends.
  useEffect(() => closeChoiceDialog, []);

  return (
    <Screen header={<ScreenHeader title={DIRECTION_TITLES[direction]} />}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <WareboardIllustration />
          <Text role="heading" variant="title" isCentered style={styles.title}>
            {title}
          </Text>
          <Text color="textSecondary" isCentered>
            Keep Wareboard open until it’s done.
          </Text>
        </View>
        <StepList steps={steps} progress={progress} />
        {/* Not in the footer, where a late tap would confirm the screen that follows. */}
        <Button
          variant="neutral"
          label={isCanceling ? 'Stopping' : 'Cancel'}
          isLoading={isCanceling}
          onPress={cancelTask}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl },
  heading: { alignItems: 'center', gap: spacing.sm },
  title: { marginTop: spacing.lg },
});
