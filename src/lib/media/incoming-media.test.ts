import { createPhotoSource, createVideoSource } from '@tests/support/test-media';
import { createMediaNotebook } from '@tests/support/test-media-notebook';

import { addMediaBatch } from './add-media-batch';
import { addMediaDurably, takeInterruptedBatches } from './incoming-media';
import { listOwnerMedia } from './list-media';

let notebook, target;

/** Starts a batch, and resolves when its photo at `photoIndex` starts an encoding that never ends. */
function startStalledBatch(sources, photoIndex = 0) {
  const { resizePhoto } = notebook;
  return new Promise((resolve) => {
    let callCount = 0;
    const resizeOrStall = (...parameters) =>
      callCount++ < photoIndex ? resizePhoto(...parameters) : new Promise(() => resolve());
    void addMediaDurably({ ...notebook, resizePhoto: resizeOrStall }, { target, sources });
  });
}

/** A new process has its own file store on the same directory. */
const takeBatchesInNewProcess = () => takeInterruptedBatches({ ...notebook.fileStore });

beforeEach(async () => {
  ({ notebook, target } = await createMediaNotebook());
});
afterEach(() => jest.restoreAllMocks());

describe('addMediaDurably', () => {
  it('leaves no manifest after it adds the batch', async () => {
    await addMediaDurably(notebook, {
      target,
      sources: [await createPhotoSource(notebook.fileStore)],
    });

    expect(await notebook.fileStore.listFiles('documents/incoming-media')).toEqual([]);
  });

  it('leaves no manifest after it refuses the batch', async () => {
    const sources = [await createVideoSource(notebook.fileStore, 90)];

    await expect(addMediaDurably(notebook, { target, sources })).rejects.toThrow('exceeds');

    expect(await notebook.fileStore.listFiles('documents/incoming-media')).toEqual([]);
  });
});

describe('takeInterruptedBatches', () => {
  it('returns exactly the sources that were not added', async () => {
    const { fileStore, database } = notebook;
    const photos = [await createPhotoSource(fileStore), await createPhotoSource(fileStore)];
    await startStalledBatch([...photos, await createVideoSource(fileStore, 12)], 1);

    const [batch] = await takeBatchesInNewProcess();
    await addMediaBatch(notebook, batch);

    expect(await listOwnerMedia(database, target.owner.id, target.stage)).toMatchObject([
      { kind: 'photo' },
      { kind: 'photo' },
      { kind: 'video', durationS: 12, fileName: expect.stringMatching(/\.mov$/) },
    ]);
  });

  it('returns a source after the system purged the cache', async () => {
    await startStalledBatch([await createPhotoSource(notebook.fileStore)]);

    await notebook.fileStore.deleteDirectory('cache/temporary');

    expect(await takeBatchesInNewProcess()).toMatchObject([{ sources: [{ kind: 'photo' }] }]);
  });

  it('returns a batch only once', async () => {
    await startStalledBatch([await createPhotoSource(notebook.fileStore)]);

    await takeBatchesInNewProcess();

    expect(await takeBatchesInNewProcess()).toEqual([]);
  });

  it('skips a batch that this process is still adding', async () => {
    await startStalledBatch([await createPhotoSource(notebook.fileStore)]);

    expect(await takeInterruptedBatches(notebook.fileStore)).toEqual([]);
  });

  it('returns the other batches if one manifest is truncated', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await notebook.fileStore.writeText('documents/incoming-media/0.json', '{"target"');
    await startStalledBatch([await createPhotoSource(notebook.fileStore)]);

    expect(await takeBatchesInNewProcess()).toHaveLength(1);
  });
});
