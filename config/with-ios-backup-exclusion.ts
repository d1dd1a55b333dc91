import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate } from 'expo/config-plugins';

const EXCLUSION_CODE = `    var postQueueDirectory = URL.documentsDirectory.appendingPathComponent("post-queue")
    var postQueueValues = URLResourceValues()
    postQueueValues.isExcludedFromBackup = true
    do {
      try FileManager.default.createDirectory(at: postQueueDirectory, withIntermediateDirectories: true)
      try postQueueDirectory.setResourceValues(postQueueValues)
    } catch {
      NSLog("Excluding post-queue from backup failed: %@", error.localizedDescription)
    }`;

/** Returns `appDelegateSource` with the exclusion at the end of its launch method. */
export function addBackupExclusion(appDelegateSource: string): string {
  return CodeGenerator.mergeContents({
    src: appDelegateSource,
    newSrc: EXCLUSION_CODE,
    tag: 'post-queue-backup-exclusion',
    anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
    offset: 0,
    comment: '//',
  }).contents;
}

/**
 * Keeps the photos of queued posts out of iCloud backups. expo-file-system cannot set this flag, and
 * iOS may purge the cache directory, which is the only other place that backups skip.
 */
export function withIosBackupExclusion(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = addBackupExclusion(modConfig.modResults.contents);
    return modConfig;
  });
}
