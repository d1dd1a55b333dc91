import { Mutex } from 'async-mutex';

import type { Database } from '@/lib/database/database';
import { logError } from '@/lib/errors/log-error';
import type { Notebook } from '@/lib/notebook/notebook-context';
import type { FileStore, StoragePath } from '@/lib/services/file-store';

import { BackupError } from './backup-error';

export const TEMPORARY_DIRECTORY = 'cache/backup';

export type BackupStorage = Pick<Notebook, 'database' | 'fileStore' | 'archiver'>;

type ExportStep = 'read' | 'pack' | 'verify' | 'save' | 'share';
type ImportStep = 'open' | 'extract' | 'compare' | 'move' | 'commit';
export type BackupStep = ExportStep | ImportStep;

/** The storage, cancellation signal and progress listener of one export or import. */
export interface BackupTask extends BackupStorage {
  signal: AbortSignal;
  /** `fraction` is the completed part of `step`, from 0 to 1. */
  onProgress: (step: BackupStep, fraction: number) => void;
}

const taskMutexes = new WeakMap<Database, Mutex>();

/** Runs `runTask` after every earlier backup task on the same notebook has settled. */
export function runExclusively<Result>(
  { database }: BackupStorage,
  runTask: () => Promise<Result>,
): Promise<Result> {
  const mutex = taskMutexes.get(database) ?? new Mutex();
  taskMutexes.set(database, mutex);
  return mutex.runExclusive(runTask);
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCanceled(signal: AbortSignal): void {
  if (signal.aborted) throw new BackupError('canceled', 'signal is aborted');
}

export function beginStep(task: BackupTask, step: BackupStep): void {
  task.onProgress(step, 0);
  throwIfCanceled(task.signal);
}

/** Never rejects: what remains of `directory` is deleted at the next launch. */
export function discardDirectory(fileStore: FileStore, directory: StoragePath): Promise<void> {
  return fileStore
    .deleteDirectory(directory)
    .catch((error) => logError(`deleteDirectory ${directory}`, error));
}

/** Deletes a shared archive, and the files of an export or import that a crash interrupted. */
export function deleteTemporaryFiles(storage: BackupStorage): Promise<void> {
  return runExclusively(storage, () => discardDirectory(storage.fileStore, TEMPORARY_DIRECTORY));
}
