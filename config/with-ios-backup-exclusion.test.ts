import { execFileSync } from 'node:child_process';

import { addBackupExclusion } from './with-ios-backup-exclusion';

function readTemplateAppDelegate() {
  const tarArguments = [
    '-xzOf',
    'node_modules/expo/template.tgz',
    'package/ios/HelloWorld/AppDelegate.swift',
  ];
  return execFileSync('tar', tarArguments, { encoding: 'utf8' });
}

describe('addBackupExclusion', () => {
  it("sets the flag before the launch method of Expo's template returns", () => {
    const source = addBackupExclusion(readTemplateAppDelegate());

    const [launchMethod] = source.split('return super.application(');
    expect(launchMethod).toContain('isExcludedFromBackup = true');
  });

  it('is idempotent', () => {
    const source = addBackupExclusion(readTemplateAppDelegate());

    expect(addBackupExclusion(source)).toBe(source);
  });
});
