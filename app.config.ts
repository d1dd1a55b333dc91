// Lets Expo load the TypeScript modules that this file imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { withPlugins } from 'expo/config-plugins';

import { readBuildSettings } from './config/build-settings';
import { withAndroidAccentColor } from './config/with-android-accent-color';
import { withAndroidBackupRules } from './config/with-android-backup-rules';
import { withIosBackupExclusion } from './config/with-ios-backup-exclusion';

/** Extends app.json with the values that come from the build's environment. */
export default function buildAppConfig({ config }: { config: ExpoConfig }): ExpoConfig {
  const extra = { ...config.extra, ...readBuildSettings(process.env) };
  return withPlugins({ ...config, extra }, [
    withAndroidAccentColor,
    withAndroidBackupRules,
    withIosBackupExclusion,
  ]);
}
