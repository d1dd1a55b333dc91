import { importWithFault } from '@tests/support/backup-faults';
import { buildFullRecords, buildMedia, buildPiece } from '@tests/support/backup-records';
import { readZipEntries, writeZipEntries } from '@tests/support/backup-zipfile';
import {
  createBackupNotebook,
  exportRecords,
  importArchive,
  listTemporaryFiles,
  snapshotNotebook,
} from '@tests/support/test-backup';

jest.mock('@/lib/errors/log-error');
// A killed import never clears its progress timer, and a real timer would keep Jest running.
jest.spyOn(globalThis, 'setInterval').mockReturnValue(undefined);

// One piece and one photo are also in the backup, and the others are only local.
const localRecords = {
  pieces: [buildPiece(), buildPiece({ id: 'local-piece' })],
  media: [buildMedia(), buildMedia({ id: 'local-photo', ownerId: 'local-piece' })],
};

// Replace makes every kind of call that Merge makes, and also removes records and files.
describe('an interrupted Replace', () => {
  const snapshots = {};
  let archivePath;
  let callPhases;

  beforeAll(async () => {
    const entries = readZipEntries(await exportRecords(buildFullRecords()));
    // With an extra file, the importer does not retry a failed extraction.
    archivePath = writeZipEntries({ ...entries, '.DS_Store': 'finder' });
    const cleanRun = await importWithFault({ localRecords, archivePath });
    callPhases = cleanRun.callPhases;
    snapshots.old = await snapshotNotebook(await createBackupNotebook(localRecords));
    snapshots.new = await snapshotNotebook(cleanRun.notebook);
  });

  it.each([
    ['failure', 'validate', 'old', 'rejected'],
    ['failure', 'extract', 'old', 'rejected'],
    ['failure', 'move files', 'old', 'rejected'],
    ['failure', 'commit', 'old', 'rejected'],
    ['failure', 'clean up', 'new', 'resolved'],
    ['kill', 'validate', 'old', 'killed'],
    ['kill', 'extract', 'old', 'killed'],
    ['kill', 'move files', 'old', 'killed'],
    ['kill', 'commit', 'old', 'killed'],
    ['kill', 'clean up', 'new', 'killed'],
  ])(
    'after a %s at any call in the phase "%s", restarts with the %s notebook',
    async (fault, phase, expectedState, expectedOutcome) => {
      const faultIndexes = [...callPhases.keys()].filter((index) => callPhases[index] === phase);
      expect(faultIndexes).not.toHaveLength(0);

      for (const faultIndex of faultIndexes) {
        const { notebook, outcome } = await importWithFault({
          localRecords,
          archivePath,
          fault,
          faultIndex,
        });

        expect(outcome).toBe(expectedOutcome);
        expect(await snapshotNotebook(notebook)).toEqual(snapshots[expectedState]);
        expect(listTemporaryFiles(notebook)).toEqual([]);
      }
    },
  );

  it.each([
    ['open', 0],
    ['extract', 0.1],
    ['compare', 0],
    ['move', 0.1],
    ['commit', 0.1],
    ['commit', 1],
  ])('changes nothing if canceled in the step %s at fraction %d', async (step, minFraction) => {
    const notebook = await createBackupNotebook(localRecords);
    const controller = new AbortController();
    const onProgress = (currentStep, fraction) => {
      if (currentStep === step && fraction >= minFraction) controller.abort();
    };

    const result = importArchive(
      { ...notebook, signal: controller.signal, onProgress },
      archivePath,
    );

    await expect(result).rejects.toMatchObject({ code: 'canceled' });
    expect(await snapshotNotebook(notebook)).toEqual(snapshots.old);
    expect(listTemporaryFiles(notebook)).toEqual([]);
  });
});
