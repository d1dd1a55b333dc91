import { eq, max } from 'drizzle-orm';

import type { Executor } from '@/lib/database/database';
import { media, type Media } from '@/lib/database/schema';
import type { Timestamps } from '@/lib/database/timestamps';
import { logError } from '@/lib/errors/log-error';
import type { Notebook } from '@/lib/notebook/notebook-context';
import type { MediaSource } from '@/lib/services/media-services';

import { ensureMediaOwner } from './ensure-media-owner';
import { getMediaPath } from './media-paths';
import type { MediaTarget } from './media-target';
import { writeMediaFiles, type MediaStorage } from './pending-file-deletions';
import { prepareMediaFile, type MediaEncoder, type PreparedFile } from './prepare-media-file';

export type MediaWriter = MediaStorage & MediaEncoder & Pick<Notebook, 'generateId'>;

/** Stores `source` as the newest media of `target`. The temporary file is consumed, even on failure. */
export async function addMedia(
  notebook: MediaWriter,
  target: MediaTarget,
  source: MediaSource,
): Promise<Media> {
  try {
    return await storeMediaFile(notebook, target, await prepareMediaFile(notebook, source));
  } finally {
    await notebook.fileStore
      .deleteTemporaryFile(source.uri)
      .catch((error) => logError(`deleteTemporaryFile ${source.uri}`, error));
  }
}

function storeMediaFile(
  notebook: MediaWriter,
  { owner, stage }: MediaTarget,
  { uri, extension, ...properties }: PreparedFile,
): Promise<Media> {
  const { database, fileStore, generateId } = notebook;
  const id = generateId();
  const fileName = `${id}.${extension}`;

  return writeMediaFiles(notebook, [fileName], async () => {
    await fileStore.moveFile(uri, getMediaPath(fileName));
    const sizeBytes = await fileStore.getFileSize(getMediaPath(fileName));
    if (!sizeBytes) throw new Error(`sizeBytes of ${fileName} is ${sizeBytes} after moveFile`);

    return database.runTransaction(async (transaction) => {
      await ensureMediaOwner(transaction, owner);
      const row: Media = {
        id,
        ownerType: owner.type,
        ownerId: owner.id,
        stage: stage ?? null,
        fileName,
        sizeBytes,
        ...properties,
        ...(await createNewestTimestamps(transaction, owner.id)),
      };
      await transaction.insert(media).values(row);
      return row;
    });
  });
}

/** `createdAt` selects the default cover, so it increases even if the clock was set back. */
async function createNewestTimestamps(transaction: Executor, ownerId: string): Promise<Timestamps> {
  const [newest] = await transaction
    .select({ createdAt: max(media.createdAt) })
    .from(media)
    .where(eq(media.ownerId, ownerId));
  const earliestMs = newest?.createdAt ? Date.parse(newest.createdAt) + 1 : 0;
  const createdAt = new Date(Math.max(Date.now(), earliestMs)).toISOString();
  return { createdAt, updatedAt: createdAt };
}
