import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { Reader } from '@zip.js/zip.js';

import type { Archiver } from '@/lib/services/backup-services';
import type { FileStore } from '@/lib/services/file-store';

import { createZipJsArchiver } from './zip-js-archiver';

class FileDescriptorReader extends Reader<number> {
  constructor(private readonly descriptor: number) {
    super(descriptor);
    this.size = fs.fstatSync(descriptor).size;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    // A damaged header can request any range.
    const bytes = new Uint8Array(Math.max(0, Math.min(length, this.size - offset)));
    fs.readSync(this.descriptor, bytes, 0, bytes.length, offset);
    return bytes;
  }
}

/** Streams the files of a Node `fileStore`. Its I/O is synchronous, so fake timers do not delay it. */
export function createNodeArchiver(fileStore: FileStore): Archiver {
  return createZipJsArchiver({
    readFile: async (storagePath, read) => {
      const descriptor = fs.openSync(fileURLToPath(fileStore.resolveUri(storagePath)), 'r');
      try {
        return await read(new FileDescriptorReader(descriptor));
      } finally {
        fs.closeSync(descriptor);
      }
    },
    writeFile: async (storagePath, write) => {
      const filePath = fileURLToPath(fileStore.resolveUri(storagePath));
      fs.mkdirSync(path.dirname(filePath), { recursive: true });
      const descriptor = fs.openSync(filePath, 'w');
      try {
        await write(new WritableStream({ write: (chunk) => fs.writeFileSync(descriptor, chunk) }));
      } finally {
        fs.closeSync(descriptor);
      }
    },
  });
}
