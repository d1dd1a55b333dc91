import { createTestMedia, readFileText } from '@tests/support/test-media';
import { createMediaNotebook } from '@tests/support/test-media-notebook';

import { getMediaPath, getThumbnailPath, THUMBNAIL_DIRECTORY } from './media-paths';
import { getThumbnailUri } from './thumbnails';

describe('getThumbnailUri', () => {
  let notebook, photo;

  beforeEach(async () => {
    ({ notebook } = await createMediaNotebook());
    photo = await createTestMedia(notebook, 'piece');
  });
  afterEach(() => jest.restoreAllMocks());

  it('generates a 512 px thumbnail', async () => {
    const path = getThumbnailPath(photo.fileName);

    expect(await getThumbnailUri(notebook, photo)).toBe(notebook.fileStore.resolveUri(path));
    expect(await readFileText(notebook.fileStore, path)).toBe(`512px photo ${photo.id}`);
  });

  it('extracts a frame of a video', async () => {
    const video = await createTestMedia(notebook, 'piece', { kind: 'video' });

    await getThumbnailUri(notebook, video);

    expect(notebook.extractVideoFrame).toHaveBeenCalledWith(
      expect.stringContaining(video.fileName),
      512,
    );
  });

  it('reuses an existing thumbnail', async () => {
    await getThumbnailUri(notebook, photo);
    await getThumbnailUri(notebook, photo);

    expect(notebook.resizePhoto).toHaveBeenCalledTimes(1);
  });

  it('regenerates a thumbnail that the system purged', async () => {
    await getThumbnailUri(notebook, photo);
    await notebook.fileStore.deleteDirectory(THUMBNAIL_DIRECTORY);

    await getThumbnailUri(notebook, photo);

    expect(await notebook.fileStore.listFiles(THUMBNAIL_DIRECTORY)).toHaveLength(1);
  });

  it('skips a request that was aborted while queued', async () => {
    const controller = new AbortController();

    const request = getThumbnailUri(notebook, photo, controller.signal);
    controller.abort();
    await request;

    expect(notebook.resizePhoto).not.toHaveBeenCalled();
  });

  it('returns null if the media file is missing', async () => {
    await notebook.fileStore.deleteFile(getMediaPath(photo.fileName));

    expect(await getThumbnailUri(notebook, photo)).toBeNull();
  });

  it('returns null if the media file cannot be decoded', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    notebook.resizePhoto.mockRejectedValue(new Error('truncated'));

    expect(await getThumbnailUri(notebook, photo)).toBeNull();
  });
});
