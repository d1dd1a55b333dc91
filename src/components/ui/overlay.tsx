import { Portal, PortalProvider } from '@gorhom/portal';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { useToastStore } from '@/lib/feedback/toast';

import { spacing, useColors } from './theme';
import { ToastView } from './toast-view';

export const OVERLAY_ANIMATION_MS = 180;

const useOverlayCount = create(() => 0);

export function useIsOverlayOpen(): boolean {
  return useOverlayCount((count) => count > 0);
}

/** Renders overlays above `children`, which are hidden from screen readers while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const isOverlayOpen = useIsOverlayOpen();
  return (
    <PortalProvider>
      <View aria-hidden={isOverlayOpen} collapsable={false} style={styles.fill}>
        {children}
      </View>
    </PortalProvider>
  );
}

interface OverlayProps {
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal layer that is open while it is mounted. It is not a native Modal, because iOS cannot present
 * a picker or a second Modal while one is closing. `children` see only the contexts above
 * `OverlayHost`, and a text input's state must be inside `children`.
 */
export function Overlay({ onClose, children }: OverlayProps): ReactNode {
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    useOverlayCount.setState((count) => count + 1);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      useOverlayCount.setState((count) => count - 1);
      subscription.remove();
    };
  }, []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
        <ErrorToast />
      </View>
    </Portal>
  );
}

/** An overlay covers the screen's toast, so it shows an error itself. */
function ErrorToast(): ReactNode {
  const insets = useSafeAreaInsets();
  const { toast } = useToastStore();
  if (!toast?.isError) return null;
  return (
    <View style={[styles.toastContainer, { top: insets.top + spacing.sm }]}>
      <ToastView {...toast} />
    </View>
  );
}

/** The dimmed background of an overlay. */
export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  const colors = useColors();
  return (
    <Animated.View
      entering={FadeIn.duration(OVERLAY_ANIMATION_MS)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <Pressable aria-hidden focusable={false} onPress={onPress} style={styles.fill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toastContainer: { position: 'absolute', left: 0, right: 0 },
});
