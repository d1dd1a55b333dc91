import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getStringAsync } from 'expo-clipboard';

/** Calls `onRead` with '' if the clipboard has no text, access is denied or reading fails. */
export function useReadClipboard(
  onRead: (text: string) => void,
): UseMutationResult<string, Error, void> {
  return useMutation({
    mutationFn: () => getStringAsync(),
    onSettled: (text) => onRead(text ?? ''),
  });
}
