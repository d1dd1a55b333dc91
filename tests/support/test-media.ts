import { randomUUID } from 'node:crypto';

import { media } from '@/lib/database/schema';
import { getMediaPath, MEDIA_DIRECTORY } from '@/lib/media/media-paths';

let previousCreatedAtMs = 0;

/**
 * Inserts a photo of the piece `ownerId`, newer than the previous one, and writes its file. `fields`
 * overrides any column. Without `fileStore`, the file is missing.
 */
export async function createTestMedia({ database, fileStore = null }, ownerId, fields = {}) {
  const { id = randomUUID(), kind = 'photo', ownerType = 'piece' } = fields;
  const content = `${kind} ${id}`;
  previousCreatedAtMs = Math.max(Date.now(), previousCreatedAtMs + 1);
  const createdAt = new Date(previousCreatedAtMs).toISOString();
  const values = {
    id,
    ownerType,
    ownerId,
    kind,
    stage: ownerType === 'piece' ? 'formed' : null,
    fileName: `${id}.${kind === 'photo' ? 'jpg' : 'mp4'}`,
    sizeBytes: content.length,
    widthPx: 1200,
    heightPx: 1600,
    durationS: kind === 'video' ? 12 : null,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
  await fileStore?.writeText(getMediaPath(values.fileName), content);
  const [row] = await database.runTransaction((transaction) =>
    transaction.insert(media).values(values).returning(),
  );
  return row;
}

/** Writes a file in the cache directory, as the camera and the picker do, and returns its URI. */
export async function createTemporaryFile(fileStore, extension, content) {
  const path = `cache/temporary/${randomUUID()}.${extension}`;
  await fileStore.writeText(path, content);
  return fileStore.resolveUri(path);
}

export async function createPhotoSource(fileStore, content = 'photo') {
  return { kind: 'photo', uri: await createTemporaryFile(fileStore, 'heic', content) };
}

export async function createVideoSource(fileStore, durationS = 12) {
  return { kind: 'video', uri: await createTemporaryFile(fileStore, 'MOV', 'video'), durationS };
}

export async function listMediaFileNames(fileStore) {
  return (await fileStore.listFiles(MEDIA_DIRECTORY)).map((file) => file.name);
}

export async function readFileText(fileStore, path) {
  return new TextDecoder().decode(await fileStore.readBytes(path));
}
