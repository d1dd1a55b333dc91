import type { ArchiveEntry, Archiver } from '@/lib/services/backup-services';
import type { StoragePath } from '@/lib/services/file-store';

import { BackupError, type BackupErrorCode } from '../backup-error';
import type { FileSizes } from '../file-sizes';
import {
  ARCHIVE_NAME_PREFIX,
  CSV_FILE_NAME,
  DATA_FILE_NAME,
  validateDataFileSize,
  validateEntryCount,
} from '../format/archive-layout';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
// Windows PowerShell writes backslashes.
const PATH_SEPARATOR = /[/\\]/;

export interface ArchiveIndex {
  /** The enclosing directory with a trailing separator, or '' if the archive is flat. */
  prefix: string;
  /** The entries under `prefix`, by their path relative to it. */
  sizes: FileSizes;
  entryCount: number;
  dataFileBytes: number;
}

/** Locates the backup in the archive and applies the size limits. It extracts nothing. */
export async function inspectArchive(
  archiver: Archiver,
  archivePath: StoragePath,
): Promise<ArchiveIndex> {
  const entries = await listEntries(archiver, archivePath);
  validateEntryCount(entries.length);

  const dataEntry = findDataEntry(entries);
  if (dataEntry.isEncrypted) throw new BackupError('encrypted', `${dataEntry.path} is encrypted`);
  validateDataFileSize(dataEntry.sizeBytes);

  const prefix = dataEntry.path.slice(0, -DATA_FILE_NAME.length);
  const sizes = new Map(
    entries
      .filter((entry) => entry.path.startsWith(prefix))
      .map((entry) => [entry.path.slice(prefix.length), entry.sizeBytes]),
  );
  return { prefix, sizes, entryCount: entries.length, dataFileBytes: dataEntry.sizeBytes };
}

async function listEntries(archiver: Archiver, archivePath: StoragePath): Promise<ArchiveEntry[]> {
  try {
    const entries = await archiver.listEntries(archivePath);
    // Android lists a file of zero bytes without an error.
    if (entries.length === 0) throw new Error('archive has no entries');
    return entries;
  } catch (cause) {
    // An interrupted download starts as a zip file does, and lacks the central directory at its end.
    const header = await archiver.readHeader(archivePath, ZIP_SIGNATURE.length);
    const isPartialZip = header.every((byte, index) => byte === ZIP_SIGNATURE[index]);
    throw new BackupError(isPartialZip ? 'damaged' : 'not_a_backup', String(cause), { cause });
  }
}

/** Returns the data.json that is nearest to the root. */
function findDataEntry(entries: ArchiveEntry[]): ArchiveEntry {
  const [nearest, next] = findEntriesNamed(entries, DATA_FILE_NAME).sort(
    (first, second) => getDepth(first) - getDepth(second),
  );
  if (!nearest) throw new BackupError(getMissingDataCode(entries), `${DATA_FILE_NAME} is missing`);
  if (next && getDepth(next) === getDepth(nearest)) {
    throw new BackupError('multiple_backups', `archive has ${nearest.path} and ${next.path}`);
  }
  return nearest;
}

/** Identifies an archive that has no data.json by its other entries. */
function getMissingDataCode(entries: ArchiveEntry[]): BackupErrorCode {
  if (findEntriesNamed(entries, CSV_FILE_NAME).length > 0) return 'damaged';
  // A cloud drive wraps a downloaded directory in a zip file of its own.
  const hasBackupArchive = entries.some(
    ({ path }) => path.includes(ARCHIVE_NAME_PREFIX) && path.endsWith('.zip'),
  );
  return hasBackupArchive ? 'nested_backup' : 'not_a_backup';
}

function findEntriesNamed(entries: ArchiveEntry[], fileName: string): ArchiveEntry[] {
  return entries.filter(({ path }) => {
    const segments = path.split(PATH_SEPARATOR);
    return segments.at(-1) === fileName && !segments.includes('..');
  });
}

function getDepth({ path }: ArchiveEntry): number {
  return path.split(PATH_SEPARATOR).length;
}
