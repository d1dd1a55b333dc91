import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { createStylesHook } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';

export const TAB_BAR_HEIGHT = 60;

const TABS: { routeName: string; label: string; icon: IconName; selectedIcon: IconName }[] = [
  { routeName: 'index', label: 'Notebook', icon: 'book-outline', selectedIcon: 'book' },
  { routeName: 'library', label: 'Library', icon: 'flask-outline', selectedIcon: 'flask' },
  { routeName: 'feed', label: 'Feed', icon: 'people-outline', selectedIcon: 'people' },
  {
    routeName: 'account',
    label: 'Account',
    icon: 'person-circle-outline',
    selectedIcon: 'person-circle',
  },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      // iOS has no trait for 'tab' or 'tablist'. VoiceOver identifies tabs by this native parent.
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      collapsable={false}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ routeName, label, icon, selectedIcon }) => {
        const route = state.routes.find(({ name }) => name === routeName);
        if (!route) return null;
        const isSelected = route === state.routes[state.index];
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => {
              // `useScrollToTop` subscribes to this event.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!isSelected) navigation.navigate(route.name, route.params);
            }}
          >
            <Icon name={isSelected ? selectedIcon : icon} color={color} />
            <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center' },
}));
