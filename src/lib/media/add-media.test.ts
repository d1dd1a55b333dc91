import { materials, media, pendingFileDeletions } from '@/lib/database/schema';
import {
  createPhotoSource,
  createTestMedia,
  createVideoSource,
  listMediaFileNames,
  readFileText,
} from '@tests/support/test-media';
import { createMediaNotebook } from '@tests/support/test-media-notebook';

import { addMedia } from './add-media';
import { addMediaBatch } from './add-media-batch';
import { listOwnerMedia } from './list-media';
import { getMediaPath } from './media-paths';

let notebook, target;
const selectRows = (table) =>
  notebook.database.runQuery((executor) => executor.select().from(table));
const addPhoto = async (photoTarget = target) =>
  addMedia(notebook, photoTarget, await createPhotoSource(notebook.fileStore));
const addVideo = async (durationS) =>
  addMedia(notebook, target, await createVideoSource(notebook.fileStore, durationS));

beforeEach(async () => {
  ({ notebook, target } = await createMediaNotebook());
});
afterEach(() => jest.restoreAllMocks());

describe('addMedia', () => {
  it('stores a photo re-encoded at 4,096 px as <id>.jpg', async () => {
    const { id } = await addPhoto();

    expect(await readFileText(notebook.fileStore, getMediaPath(`${id}.jpg`))).toBe('4096px photo');
  });

  it('records the stage, size and dimensions of the stored file', async () => {
    await addPhoto();

    expect(await selectRows(media)).toMatchObject([
      { stage: 'glazed', sizeBytes: '4096px photo'.length, widthPx: 3072, heightPx: 4096 },
    ]);
  });

  it('stores a video unchanged under its container extension', async () => {
    const { id } = await addVideo(12);

    expect(await readFileText(notebook.fileStore, getMediaPath(`${id}.mov`))).toBe('video');
  });

  it('deletes the original photo, which can contain a location', async () => {
    await addPhoto();

    expect(await notebook.fileStore.listFiles('cache/temporary')).toEqual([]);
  });

  it('leaves no pending deletion', async () => {
    await addPhoto();

    expect(await selectRows(pendingFileDeletions)).toEqual([]);
  });

  it('orders new media last after the clock was set back', async () => {
    const createdAt = '2999-01-01T00:00:00.000Z';
    const first = await createTestMedia(notebook, target.owner.id, { stage: 'glazed', createdAt });

    const second = await addPhoto();

    expect(await listOwnerMedia(notebook.database, target.owner.id)).toEqual([first, second]);
  });

  it.each([0.4, 60, 60.4])('accepts a video of %d s', async (durationS) => {
    expect(await addVideo(durationS)).toMatchObject({ kind: 'video', durationS });
  });

  it.each([
    [60.5, 'up to 60 seconds, and that one is 1:01'],
    [754, 'that one is 12:34'],
    [null, 'couldn’t be read'],
  ])('refuses a video with durationS %s', async (durationS, expectedText) => {
    await expect(addVideo(durationS)).rejects.toMatchObject({
      userMessage: expect.stringContaining(expectedText),
    });
  });

  it('deletes the temporary copy of a refused video', async () => {
    await expect(addVideo(90)).rejects.toThrow('exceeds');

    expect(await notebook.fileStore.listFiles('cache/temporary')).toEqual([]);
  });

  it('keeps a video whose frame cannot be extracted', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    notebook.extractVideoFrame.mockRejectedValue(new Error('decoder busy'));

    expect(await addVideo(12)).toMatchObject({ widthPx: null, heightPx: null });
  });

  it('refuses a photo that cannot be decoded', async () => {
    notebook.resizePhoto.mockRejectedValue(new Error('unknown format'));

    await expect(addPhoto()).rejects.toMatchObject({
      userMessage: expect.stringContaining('photo couldn’t be read'),
    });
  });

  it('inserts no row if the file cannot be moved', async () => {
    jest.spyOn(notebook.fileStore, 'moveFile').mockRejectedValue(new Error('ENOSPC'));

    await expect(addPhoto()).rejects.toThrow('ENOSPC');

    expect(await selectRows(media)).toEqual([]);
  });

  it.each(['piece', 'material'])('leaves no file if the %s does not exist', async (type) => {
    await expect(addPhoto({ owner: { type, id: 'deleted' } })).rejects.toThrow('does not exist');

    expect(await listMediaFileNames(notebook.fileStore)).toEqual([]);
  });

  it('inserts one blank record for an owner with isNew', async () => {
    const owner = { type: 'material', id: 'new', isNew: true };

    await addPhoto({ owner });
    await addPhoto({ owner });

    expect(await selectRows(materials)).toMatchObject([{ id: 'new', product: null }]);
  });

  it('keeps the files of concurrent calls', async () => {
    await Promise.all([addPhoto(), addPhoto(), addVideo(5)]);

    expect(await listMediaFileNames(notebook.fileStore)).toHaveLength(3);
  });
});

describe('addMediaBatch', () => {
  it('does not recreate a new record that is discarded during the batch', async () => {
    const { database, fileStore, resizePhoto } = notebook;
    const owner = { type: 'material', id: 'new', isNew: true };
    const sources = [await createPhotoSource(fileStore), await createVideoSource(fileStore)];
    notebook.extractVideoFrame.mockImplementation(async (uri, maxEdgePx) => {
      await database.runTransaction((transaction) => transaction.delete(materials));
      return resizePhoto(uri, maxEdgePx);
    });

    await expect(addMediaBatch(notebook, { target: { owner }, sources })).rejects.toThrow('1 of 2');

    expect(await selectRows(materials)).toEqual([]);
  });

  it('adds the other sources and reports the one that is refused', async () => {
    const { fileStore } = notebook;
    const sources = [await createVideoSource(fileStore, 90), await createPhotoSource(fileStore)];

    await expect(addMediaBatch(notebook, { target, sources })).rejects.toMatchObject({
      userMessage: expect.stringMatching(/^Added 1 of 2\. Videos can be up to 60 seconds/),
    });

    expect(await selectRows(media)).toMatchObject([{ kind: 'photo' }]);
  });
});
