import { BlobReader } from '@zip.js/zip.js';

import type { Archiver } from '@/lib/services/backup-services';
import type { FileStore } from '@/lib/services/file-store';

import { createZipJsArchiver } from './zip-js-archiver';

/** Reads and writes the blobs of a browser `fileStore`, through their object URLs. */
export function createBrowserArchiver(fileStore: FileStore): Archiver {
  return createZipJsArchiver({
    readFile: async (path, read) => {
      const response = await fetch(fileStore.resolveUri(path));
      return read(new BlobReader(await response.blob()));
    },
    writeFile: async (path, write) => {
      const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>();
      const [blob] = await Promise.all([new Response(readable).blob(), write(writable)]);
      const objectUrl = URL.createObjectURL(blob);
      await fileStore.copyFile(objectUrl, path);
      URL.revokeObjectURL(objectUrl);
    },
  });
}
