import { cp } from 'node:fs/promises';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const RULES_DIRECTORY = 'config/android-backup-rules';

/** Copies the backup rules into the Android project and names them in its manifest. */
export function withAndroidBackupRules(config: ExpoConfig): ExpoConfig {
  const configWithFiles = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const resourceDirectory = path.join(platformProjectRoot, 'app/src/main/res/xml');
      await cp(path.join(projectRoot, RULES_DIRECTORY), resourceDirectory, { recursive: true });
      return modConfig;
    },
  ]);

  return withAndroidManifest(configWithFiles, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    attributes['android:fullBackupContent'] = '@xml/backup_rules';
    attributes['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}
