import { spawnSync } from 'node:child_process';

import { writeTemporaryFile } from '@tests/support/test-backup';

function runCheck(file) {
  return spawnSync('npm', ['run', '--silent', 'backup:check', '--', file], { encoding: 'utf8' });
}

describe('npm run backup:check', () => {
  it('prints the counts of a valid backup and exits 0', () => {
    expect(runCheck('tests/fixtures/backup-v1.zip')).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('pieces: 2\n'),
    });
  });

  it('prints the cause of a refusal and exits 1', () => {
    expect(runCheck(writeTemporaryFile('%PDF-1.7'))).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('This isn’t a Wareboard backup'),
    });
  });
});
