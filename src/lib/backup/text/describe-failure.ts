import { formatCount } from '@/lib/text/format-text';

import {
  BackupError,
  MediaConflictError,
  NoSpaceError,
  type BackupErrorCode,
} from '../backup-error';
import { formatFileSize } from './format-contents';
import {
  ARCHIVE_NAME_PREFIX,
  MAX_DATA_FILE_BYTES,
  MAX_ENTRY_COUNT,
} from '../format/archive-layout';

export type BackupDirection = 'export' | 'import';

export const DIRECTION_TITLES: Record<BackupDirection, string> = {
  export: 'Export',
  import: 'Import',
};

export interface FailureText {
  title: string;
  message: string;
}

const FAILURE_TEXTS: Record<BackupErrorCode, FailureText> = {
  canceled: {
    title: 'Canceled',
    message: 'You can start again whenever you like.',
  },
  no_space: {
    title: 'Not enough space',
    message: 'Free up space on this phone, then try again.',
  },
  too_large: {
    title: 'This backup is too large',
    message: `A backup can hold up to ${formatFileSize(MAX_DATA_FILE_BYTES)} of notes and ${formatCount(MAX_ENTRY_COUNT, 'file')}.`,
  },
  unreadable_file: {
    title: 'This file couldn’t be opened',
    message: 'If it’s in a cloud drive, download it to this phone first, then choose it again.',
  },
  not_a_backup: {
    title: 'This isn’t a Wareboard backup',
    message: `Look for a .zip file whose name starts with “${ARCHIVE_NAME_PREFIX}”.`,
  },
  nested_backup: {
    title: 'Your backup is inside this file',
    message: `Unzip it once, then choose the .zip file whose name starts with “${ARCHIVE_NAME_PREFIX}”.`,
  },
  multiple_backups: {
    title: 'This file holds several backups',
    message: 'Unzip it, then zip only the backup you want and choose that.',
  },
  encrypted: {
    title: 'This file has a password',
    message: 'Unzip it with its password, then zip it again without one.',
  },
  unsupported_version: {
    title: 'This backup is from a newer version',
    message: 'Update Wareboard, then import it again.',
  },
  damaged: {
    title: 'This backup is incomplete or damaged',
    message:
      'It didn’t finish copying, or a file inside it was changed. Download it again, or choose an earlier backup.',
  },
  media_conflict: {
    title: 'A photo or video doesn’t match',
    message: 'Choose another backup, or delete it from this phone and try again.',
  },
  import_failed: {
    title: 'The import didn’t finish',
    message: 'Your backup file is untouched. Choose it to try again.',
  },
  export_failed: {
    title: 'The export didn’t finish',
    message: 'No backup was made. Check your phone’s free space, then try again.',
  },
  save_failed: {
    title: 'The backup wasn’t saved',
    message: 'That folder may be full or read-only. Try again and choose another one.',
  },
};

/** Returns the cause of `error` and the remedy, in the user's words. */
export function describeFailure(error: unknown, direction: BackupDirection): FailureText {
  if (error instanceof NoSpaceError) {
    // Only the difference is meaningful: `freeBytes` excludes temporary files that are now deleted.
    const shortfall = formatFileSize(error.requiredBytes - error.freeBytes);
    const { title, message } = FAILURE_TEXTS.no_space;
    return { title, message: `This ${direction} needs ${shortfall} more. ${message}` };
  }
  if (error instanceof MediaConflictError) {
    const { title, message } = FAILURE_TEXTS.media_conflict;
    return {
      title,
      message: `This backup has a different version of one in “${error.ownerName}”. ${message}`,
    };
  }
  return error instanceof BackupError
    ? FAILURE_TEXTS[error.code]
    : FAILURE_TEXTS[`${direction}_failed`];
}
