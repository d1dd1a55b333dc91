import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, IsDarkContext, lightColors } from '@/components/ui/theme';

const LIGHT_NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: lightColors.background },
};
const DARK_NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: darkColors.background },
};

/** The only subscriber to the system color scheme, so every component switches in one render. */
export function ColorSchemeProvider({ children }: { children: ReactNode }): ReactNode {
  const isDark = useColorScheme() === 'dark';
  return (
    <IsDarkContext value={isDark}>
      <ThemeProvider value={isDark ? DARK_NAVIGATION_THEME : LIGHT_NAVIGATION_THEME}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </IsDarkContext>
  );
}
