import { TEMPORARY_DIRECTORY } from '../backup-task';

export const IMPORT_DIRECTORY = `${TEMPORARY_DIRECTORY}/import`;
export const ARCHIVE_PATH = `${IMPORT_DIRECTORY}/backup.zip`;
export const OUTPUT_DIRECTORY = `${IMPORT_DIRECTORY}/contents`;
