import { z } from 'zod';

import { logError } from '@/lib/errors/log-error';
import type { FileStore, StoragePath } from '@/lib/services/file-store';
import type { MediaSource } from '@/lib/services/media-services';

import type { MediaWriter } from './add-media';
import { addMediaBatch, type MediaBatch } from './add-media-batch';
import { mediaTargetSchema } from './media-target';
import { getVideoExtension } from './prepare-media-file';
import { findFileUri } from './thumbnails';

/** Holds `<batchId>.json` and the directory `<batchId>` for each batch that is being added. */
const INCOMING_DIRECTORY = 'documents/incoming-media';
const RETRY_DIRECTORY = 'cache/incoming-media';

const manifestSchema = z.object({
  target: mediaTargetSchema,
  entries: z.array(
    z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('photo'), fileName: z.string() }),
      z.object({
        kind: z.literal('video'),
        fileName: z.string(),
        durationS: z.number().nullable(),
      }),
    ]),
  ),
});

// The root remounts when Android recreates the activity, and a batch can still be running then.
const runningBatchIdsByStore = new WeakMap<FileStore, Set<string>>();

function getRunningBatchIds(fileStore: FileStore): Set<string> {
  const batchIds = runningBatchIdsByStore.get(fileStore) ?? new Set();
  runningBatchIdsByStore.set(fileStore, batchIds);
  return batchIds;
}

/**
 * Calls `addMediaBatch` after moving the sources out of the cache. Encoding takes seconds, and if
 * the process ends meanwhile, `takeInterruptedBatches` returns the sources that remain.
 */
export async function addMediaDurably(
  notebook: MediaWriter,
  batch: MediaBatch,
  onMediaAdded?: () => void,
): Promise<void> {
  const { fileStore, generateId } = notebook;
  const batchId = `${Date.now()}-${generateId()}`;
  getRunningBatchIds(fileStore).add(batchId);
  try {
    await addMediaBatch(notebook, await storeBatch(fileStore, batchId, batch), onMediaAdded);
  } finally {
    await deleteBatch(fileStore, batchId);
    getRunningBatchIds(fileStore).delete(batchId);
  }
}

/**
 * Returns the batches that an earlier process did not finish, oldest first, as temporary files. Each
 * is returned only once, so a photo that exhausts the memory cannot crash every launch.
 */
export async function takeInterruptedBatches(fileStore: FileStore): Promise<MediaBatch[]> {
  const batchIds = (await fileStore.listFiles(INCOMING_DIRECTORY))
    .map(({ name }) => name.replace(/\.json$/, ''))
    .filter((batchId) => !getRunningBatchIds(fileStore).has(batchId))
    .sort();

  const batches: MediaBatch[] = [];
  for (const batchId of batchIds) {
    try {
      batches.push(await moveBatchToCache(fileStore, batchId));
    } catch (error) {
      logError(`moveBatchToCache ${batchId}`, error);
    }
    await deleteBatch(fileStore, batchId);
  }
  return batches.filter(({ sources }) => sources.length > 0);
}

async function storeBatch(
  fileStore: FileStore,
  batchId: string,
  { target, sources }: MediaBatch,
): Promise<MediaBatch> {
  const entries = sources.map((source, index) => ({
    ...source,
    fileName: `${index}.${source.kind === 'video' ? getVideoExtension(source.uri) : 'image'}`,
  }));
  await fileStore.writeText(getManifestPath(batchId), JSON.stringify({ target, entries }));

  const storedSources: MediaSource[] = [];
  for (const { fileName, ...source } of entries) {
    const path = getSourcePath(batchId, fileName);
    await fileStore.moveFile(source.uri, path);
    storedSources.push({ ...source, uri: fileStore.resolveUri(path) });
  }
  return { target, sources: storedSources };
}

async function moveBatchToCache(fileStore: FileStore, batchId: string): Promise<MediaBatch> {
  const json = new TextDecoder().decode(await fileStore.readBytes(getManifestPath(batchId)));
  const { target, entries } = manifestSchema.parse(JSON.parse(json));

  const sources: MediaSource[] = [];
  for (const { fileName, ...source } of entries) {
    // `addMedia` consumes its source, so a missing file is one that was already added.
    const storedUri = await findFileUri(fileStore, getSourcePath(batchId, fileName));
    if (!storedUri) continue;
    const retryPath: StoragePath = `${RETRY_DIRECTORY}/${batchId}-${fileName}`;
    await fileStore.moveFile(storedUri, retryPath);
    sources.push({ ...source, uri: fileStore.resolveUri(retryPath) });
  }
  return { target, sources };
}

async function deleteBatch(fileStore: FileStore, batchId: string): Promise<void> {
  await fileStore.deleteDirectory(`${INCOMING_DIRECTORY}/${batchId}`);
  await fileStore.deleteFile(getManifestPath(batchId));
}

function getManifestPath(batchId: string): StoragePath {
  return `${INCOMING_DIRECTORY}/${batchId}.json`;
}

function getSourcePath(batchId: string, fileName: string): StoragePath {
  return `${INCOMING_DIRECTORY}/${batchId}/${fileName}`;
}
