import { createTestNotebook } from '@tests/support/test-database';
import { createTestMedia } from '@tests/support/test-media';

import { listOwnerMedia } from './list-media';

describe('listOwnerMedia', () => {
  let notebook, glazed, formedVideo, formedPhoto;

  beforeEach(async () => {
    notebook = await createTestNotebook();
    glazed = await createTestMedia(notebook, 'piece', { stage: 'glazed' });
    formedVideo = await createTestMedia(notebook, 'piece', { kind: 'video' });
    formedPhoto = await createTestMedia(notebook, 'piece');
  });

  it('sorts by stage, then oldest first', async () => {
    expect(await listOwnerMedia(notebook.database, 'piece')).toEqual([
      formedVideo,
      formedPhoto,
      glazed,
    ]);
  });

  it('filters by stage', async () => {
    expect(await listOwnerMedia(notebook.database, 'piece', 'glazed')).toEqual([glazed]);
  });
});
