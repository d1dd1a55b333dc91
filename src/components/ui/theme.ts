import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import type { Stage } from '@/lib/domain/stages';

export const lightColors = {
  background: '#F6F5F2',
  surface: '#FFFFFF',
  surfaceVariant: '#ECEAE5',
  border: '#DFDCD5',
  inputBorder: '#8A857C',
  text: '#1F1D1A',
  textSecondary: '#625D55',
  primary: '#274690',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E4EAF7',
  success: '#2B6A55',
  warning: '#7A4B00',
  warningContainer: '#FBEFD6',
  error: '#B3261E',
  errorContainer: '#FBE9E7',
  scrim: '#1F1D1A73',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#161513',
  surface: '#211F1C',
  surfaceVariant: '#2C2A26',
  border: '#3A3732',
  inputBorder: '#858075',
  text: '#F2F0EB',
  textSecondary: '#B0AA9F',
  primary: '#A9BFF5',
  onPrimary: '#10204A',
  primaryContainer: '#252E47',
  success: '#86CDB3',
  warning: '#F2C77E',
  warningContainer: '#3A2D14',
  error: '#F2A29B',
  errorContainer: '#3F211E',
  scrim: '#000000A6',
};

/** The color of clay at each stage. Their contrast is too low for text. */
export const stageColors: Record<Stage, string> = {
  formed: '#7A6A5D',
  trimmed: '#B08A62',
  bisque: '#DDA48A',
  glazed: '#9DB4C8',
  finished: '#3F7D6E',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { input: 12, card: 16, sheet: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 48;
/** The bottom padding that lets the last control of a scroll view move above a toast. */
export const TOAST_INSET = 72;

/** iOS scales text up to 357%, at which a header and a footer would leave no space for content. */
export const MAX_FONT_SCALE = 2;
/** Titles scale less than body text, as the system's own titles do. */
export const MAX_TITLE_SCALE = 1.4;

export const typography = {
  largeTitle: { fontFamily: 'Fraunces-SemiBold', fontSize: 32, lineHeight: 40 },
  title: { fontFamily: 'Fraunces-SemiBold', fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: 'Inter-SemiBold', fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: 'Inter-SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Inter-Regular', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'Inter-Medium', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter-Regular', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Inter-Medium', fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

/** The root provides the system setting. A subtree such as the camera overrides it. */
export const IsDarkContext = createContext(false);

export function useColors(): Colors {
  return use(IsDarkContext) ? darkColors : lightColors;
}

/** Builds the styles once for each color scheme, and returns a hook that selects between them. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return use(IsDarkContext) ? darkStyles : lightStyles;
  };
}
