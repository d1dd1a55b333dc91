import type { FileStore } from '@/lib/services/file-store';

import { BackupError, NoSpaceError, type BackupErrorCode } from './backup-error';
import { throwIfCanceled, type BackupTask } from './backup-task';

/** The space that a write must leave free. It covers zip headers and partly filled blocks. */
export const RESERVED_BYTES = 20_000_000;

export async function requireFreeSpace(fileStore: FileStore, sizeBytes: number): Promise<void> {
  const requiredBytes = sizeBytes + RESERVED_BYTES;
  const freeBytes = await fileStore.getFreeBytes();
  if (requiredBytes > freeBytes) throw new NoSpaceError(requiredBytes, freeBytes);
}

interface WriteOptions {
  /** The estimated size of the write. */
  sizeBytes: number;
  /** The code of a failure that is neither a cancellation nor a full disk. */
  failureCode: BackupErrorCode;
}

/**
 * Runs `write` and converts its failure to a `BackupError`. Native modules have no error code for a
 * full disk, so the free space after the failure identifies it.
 */
export async function runGuardedWrite<Result>(
  { fileStore, signal }: BackupTask,
  { sizeBytes, failureCode }: WriteOptions,
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    throwIfCanceled(signal);
    return await write();
  } catch (cause) {
    throwIfCanceled(signal);
    const freeBytes = await fileStore.getFreeBytes();
    if (freeBytes < RESERVED_BYTES) {
      throw new NoSpaceError(sizeBytes + RESERVED_BYTES, freeBytes, { cause });
    }
    throw new BackupError(failureCode, String(cause), { cause });
  }
}
