import fs from 'node:fs';

import fc from 'fast-check';

import { generateNotebookRecords } from '@tests/support/backup-arbitraries';
import { buildFullRecords, buildMedia, buildPiece } from '@tests/support/backup-records';
import {
  createBackupNotebook,
  exportNotebook,
  exportRecords,
  importArchive,
  snapshotNotebook,
  writeTemporaryFile,
} from '@tests/support/test-backup';

import { indexRecords } from './format/notebook-records';
import { mergeRecords } from './import/merge-records';
import { readRecords } from './read-records';

fc.configureGlobal({ seed: 20270108 });

const ROUND_TRIP_COUNT = 15;
const ODD_DAYS = ['2026-04-01T00:00:00.000Z', '2026-04-03T00:00:00.000Z'];
const EVEN_DAYS = ['2026-04-02T00:00:00.000Z', '2026-04-04T00:00:00.000Z'];
const anyRecords = generateNotebookRecords(ODD_DAYS);

function indexEntities(records) {
  return Object.values(records).map(indexRecords);
}

/** Omits the search index, whose word order depends on the order of insertion. */
async function readContents(notebook) {
  const records = await notebook.database.runQuery(readRecords);
  const { files } = await snapshotNotebook(notebook);
  return { recordsByKey: indexEntities(records), files };
}

/** Generates copies of `bytes` that are truncated, or have one byte changed or one range replaced. */
function generateDamagedBytes(bytes) {
  const offset = fc.noBias(fc.nat(bytes.length - 1));
  const replaceRange = (start, length, replacement) =>
    Buffer.concat([bytes.subarray(0, start), replacement, bytes.subarray(start + length)]);
  return fc.oneof(
    offset.map((end) => bytes.subarray(0, end)),
    fc.tuple(offset, fc.nat(255)).map(([start, byte]) => replaceRange(start, 1, Buffer.of(byte))),
    fc.tuple(offset, fc.nat(64), fc.uint8Array()).map((range) => replaceRange(...range)),
  );
}

describe('backup properties', () => {
  it('export then Replace is the identity', () =>
    fc.assert(
      fc.asyncProperty(anyRecords, anyRecords, async (sourceRecords, targetRecords) => {
        const source = await createBackupNotebook(sourceRecords);
        const target = await createBackupNotebook(targetRecords);

        await importArchive(target, await exportNotebook(source), 'replace');

        expect(await readContents(target)).toEqual(await readContents(source));
      }),
      { numRuns: ROUND_TRIP_COUNT },
    ));

  it('Merge stores the merged records and their files', () =>
    fc.assert(
      fc.asyncProperty(anyRecords, anyRecords, async (local, incoming) => {
        const notebook = await createBackupNotebook(local);
        const expectedNotebook = await createBackupNotebook(mergeRecords(local, incoming));

        await importArchive(notebook, await exportRecords(incoming), 'merge');

        expect(await readContents(notebook)).toEqual(await readContents(expectedNotebook));
      }),
      { numRuns: ROUND_TRIP_COUNT },
    ));

  it('Merge is idempotent', () =>
    fc.assert(
      fc.property(anyRecords, anyRecords, (local, incoming) => {
        const merged = mergeRecords(local, incoming);

        expect(mergeRecords(merged, incoming)).toEqual(merged);
      }),
    ));

  it('Merge is commutative when timestamps differ', () =>
    fc.assert(
      fc.property(anyRecords, generateNotebookRecords(EVEN_DAYS), (first, second) => {
        expect(indexEntities(mergeRecords(first, second))).toEqual(
          indexEntities(mergeRecords(second, first)),
        );
      }),
    ));

  it('a damaged archive is refused with nothing changed, or imports the same data', async () => {
    const localRecords = { pieces: [buildPiece()], media: [buildMedia({ id: 'local' })] };
    const source = await createBackupNotebook(buildFullRecords());
    const archiveBytes = fs.readFileSync(await exportNotebook(source));
    const snapshotsByStatus = {
      fulfilled: await snapshotNotebook(source),
      rejected: await snapshotNotebook(await createBackupNotebook(localRecords)),
    };
    const statuses = new Set();

    await fc.assert(
      fc.asyncProperty(generateDamagedBytes(archiveBytes), async (damagedBytes) => {
        const notebook = await createBackupNotebook(localRecords);

        const [{ status }] = await Promise.allSettled([
          importArchive(notebook, writeTemporaryFile(damagedBytes)),
        ]);

        statuses.add(status);
        expect(await snapshotNotebook(notebook)).toEqual(snapshotsByStatus[status]);
      }),
    );

    expect(statuses).toEqual(new Set(['fulfilled', 'rejected']));
  });
});
