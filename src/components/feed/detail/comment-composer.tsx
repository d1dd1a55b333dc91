import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useInputStyles } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TextInput, type TextInputProps } from '@/components/ui/text-input';
import { MIN_TOUCH_SIZE, spacing, useColors } from '@/components/ui/theme';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { getApiErrorMessage } from '@/lib/api/api-error';
import type { CommentForm } from '@/lib/feed/use-comment-form';

interface CommentComposerProps {
  form: CommentForm;
  onSend: (body: string) => Promise<void>;
  inputRef: TextInputProps['ref'];
}

/** The text is cleared only after `onSend` succeeds. */
export function CommentComposer({ form, onSend, inputRef }: CommentComposerProps): ReactNode {
  const colors = useColors();
  const inputStyles = useInputStyles();
  const { control, getValues, handleSubmit, setError, setValue } = form;
  const { isSubmitting } = useFormState({ control });
  const {
    field: { value: text, onChange: changeText },
    fieldState: { error },
  } = useController({ control, name: 'body' });
  const hasText = text.trim() !== '';
  useDiscardGuard(hasText);

  const submitComment = handleSubmit(async ({ body }) => {
    try {
      await onSend(body);
      // Keeps whatever was typed while the request was in flight.
      setValue('body', getValues('body').replace(body, '').trimStart());
    } catch (sendError) {
      setError('body', { message: `Not sent. ${getApiErrorMessage(sendError)}` });
    }
  });

  return (
    <>
      {error && (
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {error.message}
        </Text>
      )}
      <View style={styles.row}>
        <View style={[inputStyles.outline, inputStyles.row, styles.field]}>
          <TextInput
            ref={inputRef}
            aria-label="Add a comment"
            placeholder="Add a comment"
            multiline
            numberOfLines={text === '' ? 1 : undefined}
            value={text}
            onChangeText={changeText}
            style={styles.input}
          />
        </View>
        {isSubmitting ? (
          <ActivityIndicator aria-label="Sending" color={colors.primary} style={styles.spinner} />
        ) : (
          <IconButton
            variant="primary"
            icon="arrow-up"
            label="Send comment"
            disabled={!hasText}
            onPress={() => void submitComment()}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  input: { maxHeight: 128 },
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
