import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { Button, type ButtonVariant } from './button';
import { Dialog } from './dialog';
import { Text } from './text';
import { spacing } from './theme';

interface DialogChoice {
  label: string;
  variant?: ButtonVariant;
  onPress: () => void;
}

interface ChoiceDialogRequest {
  title: string;
  message: string;
  choices: DialogChoice[];
  cancelLabel?: string;
}

const useDialogStore = create<{ request: ChoiceDialogRequest | null }>(() => ({ request: null }));

/** Shows a question with `choices` above a Cancel button. */
export function showChoiceDialog(request: ChoiceDialogRequest): void {
  useDialogStore.setState({ request });
}

interface ConfirmationRequest extends Omit<ChoiceDialogRequest, 'choices'> {
  confirmLabel: string;
  onConfirm: () => void;
}

/** Asks before an irreversible action. `message` names what the action removes. */
export function confirmDestructiveAction({
  confirmLabel,
  onConfirm,
  ...request
}: ConfirmationRequest): void {
  showChoiceDialog({
    ...request,
    choices: [{ label: confirmLabel, variant: 'destructive', onPress: onConfirm }],
  });
}

export function closeChoiceDialog(): void {
  useDialogStore.setState({ request: null });
}

export function ChoiceDialogHost(): ReactNode {
  const { request } = useDialogStore();
  if (!request) return null;
  return (
    <Dialog title={request.title} onClose={closeChoiceDialog}>
      <Text color="textSecondary">{request.message}</Text>
      <View style={styles.buttons}>
        {request.choices.map(({ label, variant, onPress }) => (
          <Button
            key={label}
            label={label}
            variant={variant}
            onPress={() => {
              closeChoiceDialog();
              onPress();
            }}
          />
        ))}
        <Button
          variant="neutral"
          label={request.cancelLabel ?? 'Cancel'}
          onPress={closeChoiceDialog}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
