import { Mutex } from 'async-mutex';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { logError } from '@/lib/errors/log-error';
import { getWriteErrorMessage } from '@/lib/errors/user-error';
import { showToast } from '@/lib/feedback/toast';
import type { ParseResult } from '@/lib/measurements/parse-number';
import { registerPendingEdit } from '@/lib/notebook/pending-edits';

interface AutosaveOptions<Value> {
  label: string;
  /** The stored value as text. */
  savedText: string;
  parseText: (text: string) => ParseResult<Value>;
  /** Resolves after `savedText` reflects `value`. */
  saveValue: (value: Value) => Promise<void>;
  /** If set, the text is also saved when typing pauses for this long. */
  debounceMs?: number;
}

interface AutosaveInputProps {
  label: string;
  value: string;
  error: string | null;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

interface Edit {
  text: string;
  /** The text before the edit, or the last text that the edit saved. */
  savedText: string;
  /** The last invalid text that a toast reported. */
  reportedText?: string;
}

/**
 * Returns the props of a text input that saves on blur, on unmount and in `flushPendingEdits`.
 * Unchanged text is never saved. Text that is invalid or fails to save stays in the input.
 */
export function useAutosaveInput<Value>({
  label,
  savedText,
  parseText,
  saveValue,
  debounceMs,
}: AutosaveOptions<Value>): AutosaveInputProps {
  const [draftText, setDraftText] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  // One tap can cause both a blur and a flush. The mutex lets the second see the first one's result.
  const [mutex] = useState(() => new Mutex());
  const editRef = useRef<Edit | null>(null);

  function changeText(text: string): void {
    editRef.current ??= { text, savedText };
    editRef.current.text = text;
    setDraftText(text);
    setError(null);
  }

  function saveEdit(): Promise<void> {
    return mutex.runExclusive(async () => {
      const edit = editRef.current;
      if (!edit || edit.text === edit.savedText) return;
      const { text } = edit;
      const result = parseText(text);
      if (!result.ok) return setError(result.error);
      try {
        await saveValue(result.value);
        edit.savedText = text;
        setError(null);
      } catch (writeError) {
        reportWriteError(writeError);
      }
    });
  }

  function reportWriteError(writeError: unknown): void {
    logError(`saveValue of "${label}"`, writeError);
    setError('Not saved yet.');
    // Retry also works after unmount, when the toast holds the only reference to the text.
    const action = { label: 'Retry', onPress: () => void saveEdit() };
    showToast({ message: getWriteErrorMessage(writeError), isError: true, action });
  }

  async function endEdit(): Promise<void> {
    await saveEdit();
    if (editRef.current?.text !== editRef.current?.savedText) return;
    editRef.current = null;
    setDraftText(null);
  }

  /** Shows a toast if the text is invalid, for when the inline error may be out of view. */
  function reportInvalidText(): void {
    const edit = editRef.current;
    if (!edit || edit.text === edit.savedText) return;
    const result = parseText(edit.text);
    if (result.ok) return;
    edit.reportedText = edit.text;
    showToast({ message: `${label} wasn’t saved. ${result.error}`, isError: true });
  }

  const handleFlush = useEffectEvent(() => {
    if (editRef.current?.text !== editRef.current?.reportedText) reportInvalidText();
    return saveEdit();
  });
  const handleUnmount = useEffectEvent(() => {
    reportInvalidText();
    return saveEdit();
  });

  useEffect(() => {
    const unregisterEdit = registerPendingEdit(() => handleFlush());
    return () => {
      unregisterEdit();
      void handleUnmount();
    };
  }, []);

  useEffect(() => {
    if (draftText === null || debounceMs === undefined) return;
    const timeout = setTimeout(() => void handleFlush(), debounceMs);
    return () => clearTimeout(timeout);
  }, [draftText, debounceMs]);

  return {
    label,
    value: draftText ?? savedText,
    error,
    onChangeText: changeText,
    onBlur: () => void endEdit(),
  };
}
