import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/lib/navigation/navigate-back';

import { IconButton } from './icon-button';
import { Text } from './text';
import { MAX_TITLE_SCALE, MIN_TOUCH_SIZE, spacing } from './theme';

interface HeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The header of a pushed screen: Back, a centered title and actions. */
export function ScreenHeader({ title, actions }: HeaderProps): ReactNode {
  return (
    <View style={styles.screenHeader}>
      <View style={styles.side}>
        <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
      </View>
      <Text
        role="heading"
        variant="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.centeredTitle}
      >
        {title}
      </Text>
      <View style={[styles.side, styles.trailingSide]}>{actions}</View>
    </View>
  );
}

/** The header of a tab: a large title and actions. */
export function TabHeader({ title, actions }: HeaderProps): ReactNode {
  return (
    <View style={styles.tabHeader}>
      <Text
        role="heading"
        variant="largeTitle"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.largeTitle}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  screenHeader: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  side: { flex: 1, minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  trailingSide: { justifyContent: 'flex-end' },
  centeredTitle: { maxWidth: '62%' },
  tabHeader: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  largeTitle: { flex: 1 },
});
