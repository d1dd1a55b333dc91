import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidColorsNight, withAndroidStyles } from 'expo/config-plugins';

const DARK_PRIMARY_COLOR = '#A9BFF5';

/** Gives the date dialog and the text selection handles `primaryColor` instead of AppCompat's teal. */
export function withAndroidAccentColor(config: ExpoConfig): ExpoConfig {
  const configWithDarkColor = withAndroidColorsNight(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: 'colorPrimary',
      value: DARK_PRIMARY_COLOR,
    });
    return modConfig;
  });

  return withAndroidStyles(configWithDarkColor, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return modConfig;
  });
}
