import { MEDIA_DIRECTORY } from '@/lib/media/media-paths';
import type { PickedFile } from '@/lib/services/backup-services';

import { MediaConflictError } from '../backup-error';
import {
  beginStep,
  discardDirectory,
  runExclusively,
  throwIfCanceled,
  type BackupStorage,
  type BackupTask,
} from '../backup-task';
import { readFileSizes } from '../file-sizes';
import { countContents, sumCounts, type ContentCounts } from '../format/content-counts';
import { indexRecords, type NotebookRecords } from '../format/notebook-records';
import { readRecords } from '../read-records';
import { summarizeMedia, type MediaSummary } from '../record-names';
import { countLocalEdits, describeEffects, type ImportEffects } from './import-effects';
import { IMPORT_DIRECTORY } from './import-paths';
import { mergeRecords } from './merge-records';
import { diffRecords } from './record-changes';
import { stageBackup, type StagedBackup } from './stage-backup';

export type ImportMode = 'merge' | 'replace';

export interface ImportPreview {
  exportedAt: string;
  contents: ContentCounts;
  effects: Record<ImportMode, ImportEffects>;
  /** What Merge keeps and Replace overwrites. */
  localEdits: ContentCounts;
  /** The files that local records have lost, and that either mode restores. */
  restoredFileCount: number;
  /** The files that are neither in the archive nor intact on the phone. */
  missingMedia: MediaSummary;
}

export interface PreparedImport {
  backup: StagedBackup;
  preview: ImportPreview;
}

/**
 * Validates `file` and computes what each mode would do, without changing the notebook. Follow it with
 * `commitImport` or `discardImport`.
 */
export function prepareImport(task: BackupTask, file: PickedFile): Promise<PreparedImport> {
  return runExclusively(task, async () => {
    try {
      const backup = await stageBackup(task, file);
      const preview = await buildPreview(task, backup);
      throwIfCanceled(task.signal);
      return { backup, preview };
    } catch (error) {
      await discardDirectory(task.fileStore, IMPORT_DIRECTORY);
      throw error;
    }
  });
}

export function discardImport(storage: BackupStorage): Promise<void> {
  return runExclusively(storage, () => discardDirectory(storage.fileStore, IMPORT_DIRECTORY));
}

/** Returns true if the phone holds a record or an edit that the backup lacks, which Replace loses. */
export function hasLocalOnlyData({ effects, localEdits }: ImportPreview): boolean {
  return sumCounts(effects.replace.removed) + sumCounts(localEdits) > 0;
}

async function buildPreview(
  task: BackupTask,
  { data, mediaFiles }: StagedBackup,
): Promise<ImportPreview> {
  beginStep(task, 'compare');
  const local = await task.database.runTransaction(readRecords);
  validateSharedMedia(local, data);
  const merged = mergeRecords(local, data);

  const sizes = await readFileSizes(task.fileStore, MEDIA_DIRECTORY);
  const intactIds = new Set(
    local.media.filter((row) => sizes.get(row.fileName) === row.sizeBytes).map((row) => row.id),
  );
  const lostFileNames = new Set(
    local.media.filter((row) => !intactIds.has(row.id)).map((row) => row.fileName),
  );
  const missingMediaIds = data.manifest.missingMediaIds.filter((id) => !intactIds.has(id));

  return {
    exportedAt: data.manifest.exportedAt,
    contents: countContents(data),
    effects: {
      merge: describeEffects(local, diffRecords(local, merged)),
      replace: describeEffects(local, diffRecords(local, data)),
    },
    localEdits: countLocalEdits(data, merged),
    restoredFileCount: mediaFiles.filter((file) => lostFileNames.has(file.name)).length,
    missingMedia: summarizeMedia(data, missingMediaIds),
  };
}

/** A media file is immutable. Another file under its id would overwrite it before the commit. */
function validateSharedMedia(local: NotebookRecords, incoming: NotebookRecords): void {
  const localMedia = indexRecords(local.media);
  for (const { id, fileName, sizeBytes } of incoming.media) {
    const localRow = localMedia.get(id);
    if (localRow && (localRow.fileName !== fileName || localRow.sizeBytes !== sizeBytes)) {
      throw new MediaConflictError(id, summarizeMedia(local, [id]).ownerNames.join());
    }
  }
}
