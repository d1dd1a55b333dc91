import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useToastStore } from '@/lib/feedback/toast';

import { useIsOverlayOpen } from './overlay';
import { ToastView } from './toast-view';

/** Shows the current toast on the focused screen, except an error that an overlay is showing. */
export function ToastHost(): ReactNode {
  const isFocused = useIsFocused();
  const isOverlayOpen = useIsOverlayOpen();
  const { toast } = useToastStore();
  if (!toast || !isFocused || (toast.isError && isOverlayOpen)) return null;
  return <ToastView {...toast} />;
}
