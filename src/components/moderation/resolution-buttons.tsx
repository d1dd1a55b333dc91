import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { confirmDestructiveAction } from '@/components/ui/choice-dialog';
import { spacing } from '@/components/ui/theme';
import type { ModerationItem } from '@/lib/api/api-types';
import type { Resolution } from '@/lib/moderation/resolve-reported-item';

interface ResolutionButtonsProps {
  item: ModerationItem;
  pendingResolution: Resolution | null;
  onResolve: (resolution: Resolution) => void;
}

export function ResolutionButtons({
  item,
  pendingResolution,
  onResolve,
}: ResolutionButtonsProps): ReactNode {
  const noun = item.comment ? 'comment' : 'post';
  const { displayName } = (item.comment ?? item.post).author;
  const pendingAction = pendingResolution?.reportId === item.id ? pendingResolution.action : null;
  const isDisabled = pendingAction !== null;

  function confirmHide(): void {
    confirmDestructiveAction({
      title: `Hide this ${noun}?`,
      message: `It disappears for everyone except ${displayName}, who sees “Hidden after review”. This can’t be undone.`,
      confirmLabel: `Hide ${noun}`,
      onConfirm: () => onResolve({ reportId: item.id, action: 'hide' }),
    });
  }

  function confirmSuspension(): void {
    confirmDestructiveAction({
      title: `Suspend ${displayName}?`,
      message:
        'They’re signed out, and all their posts and comments disappear. Only the community’s administrator can lift a suspension.',
      confirmLabel: 'Suspend',
      onConfirm: () => onResolve({ reportId: item.id, action: 'suspend' }),
    });
  }

  return (
    <View style={styles.buttons}>
      <View style={styles.row}>
        <Button
          variant="neutral"
          label="Dismiss"
          disabled={isDisabled}
          isLoading={pendingAction === 'dismiss'}
          onPress={() => onResolve({ reportId: item.id, action: 'dismiss' })}
          style={styles.rowButton}
        />
        <Button
          variant="destructive"
          label="Hide"
          disabled={isDisabled}
          isLoading={pendingAction === 'hide'}
          onPress={confirmHide}
          style={styles.rowButton}
        />
      </View>
      <Button
        variant="text"
        label="Suspend author"
        disabled={isDisabled}
        isLoading={pendingAction === 'suspend'}
        onPress={confirmSuspension}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  rowButton: { flex: 1 },
});
