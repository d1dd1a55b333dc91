import { Portal, PortalProvider } from '@gorhom/portal';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { create } from 'zustand';

import { useColors } from './theme';

export const OVERLAY_ANIMATION_MS = 180;

const useOverlayCount = create(() => 0);

/** Renders overlays above `children`, which are hidden from screen readers while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const overlayCount = useOverlayCount();
  return (
    <PortalProvider>
      <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.fill}>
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
      </View>
    </Portal>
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
});
