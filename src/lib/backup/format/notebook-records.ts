import * as schema from '@/lib/database/schema';

/** The tables in a backup, by their key in data.json. A table follows the tables it references. */
export const BACKUP_TABLES = {
  folders: schema.folders,
  materials: schema.materials,
  recipes: schema.recipes,
  inspirations: schema.inspirations,
  media: schema.media,
  pieces: schema.pieces,
  formedData: schema.formedData,
  trimmedData: schema.trimmedData,
  bisqueData: schema.bisqueData,
  glazeFiringData: schema.glazeFiringData,
  finishedData: schema.finishedData,
  decorationLayers: schema.decorationLayers,
  reflections: schema.reflections,
};

export type EntityName = keyof typeof BACKUP_TABLES;
export const ENTITY_NAMES = Object.keys(BACKUP_TABLES) as EntityName[];

export const STAGE_ENTITY_NAMES = [
  'formedData',
  'trimmedData',
  'bisqueData',
  'glazeFiringData',
  'finishedData',
] as const satisfies EntityName[];

/** The entities whose records have a `pieceId`. */
export const PIECE_CHILD_ENTITY_NAMES = [
  ...STAGE_ENTITY_NAMES,
  'decorationLayers',
  'reflections',
] as const satisfies EntityName[];

export const OWNER_ENTITY_NAMES = {
  piece: 'pieces',
  material: 'materials',
  recipe: 'recipes',
  inspiration: 'inspirations',
} as const satisfies Record<schema.MediaOwnerType, EntityName>;

export type RecordTypes = { [Name in EntityName]: (typeof BACKUP_TABLES)[Name]['$inferSelect'] };
export type NotebookRecord = RecordTypes[EntityName];
export type NotebookRecords = { [Name in EntityName]: RecordTypes[Name][] };

/** Returns the primary key of `record`. A stage record's key is its `pieceId`. */
export function getRecordKey(record: NotebookRecord): string {
  return 'id' in record ? record.id : record.pieceId;
}

export function indexRecords<Row extends NotebookRecord>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [getRecordKey(row), row]));
}

/** Calls `getRows` for each entity and collects the results. */
export function buildRecords(
  getRows: <Name extends EntityName>(name: Name) => RecordTypes[Name][],
): NotebookRecords {
  return Object.fromEntries(ENTITY_NAMES.map((name) => [name, getRows(name)])) as NotebookRecords;
}

export function countRecords(records: NotebookRecords): number {
  return ENTITY_NAMES.reduce((sum, name) => sum + records[name].length, 0);
}
