import { createTestNotebook } from './test-database';
import { createTestMediaServices } from './test-media-services';
import { createTestPiece } from './test-records';

/** Returns a notebook with the media services, and the Glazed stage of its one piece as `target`. */
export async function createMediaNotebook() {
  const notebook = await createTestNotebook();
  const piece = await createTestPiece(notebook.database);
  return {
    notebook: { ...notebook, ...createTestMediaServices(notebook.fileStore) },
    target: { owner: { type: 'piece', id: piece.id }, stage: 'glazed' },
  };
}
