export type BackupErrorCode =
  | 'canceled'
  | 'no_space'
  | 'too_large'
  | 'unreadable_file'
  | 'not_a_backup'
  | 'nested_backup'
  | 'multiple_backups'
  | 'encrypted'
  | 'unsupported_version'
  | 'damaged'
  | 'media_conflict'
  | 'import_failed'
  | 'export_failed'
  | 'save_failed';

/** `code` selects the text that the user sees. `message` is for logs. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'BackupError';
  }
}

export class NoSpaceError extends BackupError {
  constructor(
    readonly requiredBytes: number,
    readonly freeBytes: number,
    options?: ErrorOptions,
  ) {
    super('no_space', `requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`, options);
  }
}

export class MediaConflictError extends BackupError {
  constructor(
    mediaId: string,
    readonly ownerName: string,
  ) {
    super(
      'media_conflict',
      `fileName or sizeBytes of media ${mediaId} differs from the local record`,
    );
  }
}
