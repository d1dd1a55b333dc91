import { create } from 'zustand';

import { getWriteErrorMessage } from '@/lib/errors/user-error';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `toast` on the focused screen, in place of the current toast. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

/** Like `showToast`, but keeps a current error, such as a pending edit that was not saved. */
export function showToastUnlessError(toast: Toast): void {
  if (!useToastStore.getState().toast?.isError) showToast(toast);
}

export function showWriteError(error: Error): void {
  showToast({ message: getWriteErrorMessage(error), isError: true });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
