import { createContext, use, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, spacing } from './theme';
import { ToastHost } from './toast-host';

/** The height of the tab bar, including the bottom inset. It is 0 outside the tabs. */
export const TabBarHeightContext = createContext(0);

const FooterHeightContext = createContext(0);

interface ScreenProps {
  header?: ReactNode;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every route: safe areas, header, footer and toasts. */
export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(TabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = tabBarHeight > 0 ? 0 : insets.bottom;
  const keyboardOffset = { opened: bottomInset + tabBarHeight };

  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: footer ? 0 : bottomInset }]}
    >
      {header}
      <View style={styles.fill}>
        <FooterHeightContext value={footer ? footerHeight - bottomInset : 0}>
          {children}
        </FooterHeightContext>
        <KeyboardStickyView offset={keyboardOffset} style={styles.toastContainer}>
          <ToastHost />
        </KeyboardStickyView>
      </View>
      {!!footer && (
        <KeyboardStickyView offset={keyboardOffset}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** Padded, scrolling content that keeps the focused input above the keyboard and the footer. */
export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: KeyboardAwareScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> }): ReactNode {
  const styles = useStyles();
  const footerHeight = use(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={[styles.scrollContent, contentContainerStyle]}
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  toastContainer: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl,
  },
}));
