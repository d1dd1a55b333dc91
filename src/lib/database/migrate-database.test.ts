import { openSqlJsConnection } from '@dev/fakes/sql-js-connection';

import { migrateDatabase, NewerDatabaseError } from './migrate-database';

const CREATE_TABLES = `
  CREATE TABLE parents (id INTEGER PRIMARY KEY);
  CREATE TABLE children (parent_id INTEGER REFERENCES parents ON DELETE CASCADE);
  INSERT INTO parents VALUES (1);
  INSERT INTO children VALUES (1);`;
const REBUILD_PARENTS = `
  CREATE TABLE new_parents (id INTEGER PRIMARY KEY, name TEXT);
  INSERT INTO new_parents (id) SELECT id FROM parents;
  DROP TABLE parents;
  ALTER TABLE new_parents RENAME TO parents;`;

async function openMigratedConnection() {
  const connection = await openSqlJsConnection();
  await migrateDatabase(connection, [CREATE_TABLES]);
  return connection;
}

async function readState(connection) {
  const [[version]] = await connection.executeStatement('PRAGMA user_version', []);
  const [[childCount]] = await connection.executeStatement('SELECT count(*) FROM children', []);
  return { version, childCount };
}

describe('migrateDatabase', () => {
  it('keeps child rows when a migration rebuilds their parent table', async () => {
    const connection = await openMigratedConnection();

    await migrateDatabase(connection, [CREATE_TABLES, REBUILD_PARENTS]);

    expect(await readState(connection)).toEqual({ version: 2, childCount: 1 });
  });

  it('keeps the version and the rows when a migration fails', async () => {
    const connection = await openMigratedConnection();

    const migration = migrateDatabase(connection, [CREATE_TABLES, 'DELETE FROM children; INVALID']);

    await expect(migration).rejects.toThrow('syntax error');
    expect(await readState(connection)).toEqual({ version: 1, childCount: 1 });
  });

  it('refuses a database from a newer app', async () => {
    const connection = await openMigratedConnection();

    await expect(migrateDatabase(connection, [])).rejects.toThrow(NewerDatabaseError);
  });
});
