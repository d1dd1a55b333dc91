import { getTableColumns, getTableName, sql } from 'drizzle-orm';

import { buildFullRecords } from '@tests/support/backup-records';
import { createTestDatabase } from '@tests/support/test-database';

import { ENTITY_SCHEMAS } from './backup-schema';
import { BACKUP_TABLES, ENTITY_NAMES } from './notebook-records';

const EXCLUDED_TABLES = {
  piece_index: 'rebuilt by reindexAllPieces',
  layer_index: 'rebuilt by reindexAllPieces',
  library_index: 'rebuilt by reindexLibrary',
  tag_index: 'rebuilt by reindexLibrary',
  pending_file_deletions: 'names files on one phone',
};

describe('backup coverage', () => {
  it('includes or explicitly excludes every table of the database', async () => {
    const database = await createTestDatabase();

    const rows = await database.runQuery((executor) =>
      executor.values(sql`select name from sqlite_master where type = 'table'`),
    );

    const includedTables = Object.values(BACKUP_TABLES).map(getTableName);
    expect(rows.flat().sort()).toEqual([...includedTables, ...Object.keys(EXCLUDED_TABLES)].sort());
  });

  it.each(ENTITY_NAMES)('includes every column of %s', (name) => {
    const fieldNames = Object.keys(ENTITY_SCHEMAS[name].element.shape);

    expect(fieldNames.sort()).toEqual(Object.keys(getTableColumns(BACKUP_TABLES[name])).sort());
  });

  it.each(ENTITY_NAMES)('round-trip data has a value for every column of %s', (name) => {
    const rows = buildFullRecords()[name];
    const columnNames = Object.keys(getTableColumns(BACKUP_TABLES[name]));

    const blankColumns = columnNames.filter((column) =>
      rows.every((row) => (row[column] ?? null) === null),
    );

    expect(blankColumns).toEqual([]);
  });
});
