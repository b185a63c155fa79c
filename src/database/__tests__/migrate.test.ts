import { Kysely } from 'kysely';

import { openNodeSqlConnection } from '@dev/testing/node-sql-connection';
import { openTestStore } from '@dev/testing/test-store';

import { migrateDatabase } from '../migrate';
import { getFieldNames, RECORD_TYPES } from '../record-types';
import { createSqliteDialect } from '../sqlite-dialect';

const openEmptyDatabase = () =>
  new Kysely({ dialect: createSqliteDialect(openNodeSqlConnection()) });

test.each(RECORD_TYPES)('the %s table has a column for each generated field', async (type) => {
  const { database } = await openTestStore();

  const table = (await database.introspection.getTables()).find(({ name }) => name === type);

  expect(table.columns.map(({ name }) => name).sort()).toEqual(
    ['id', 'updatedAt', ...getFieldNames(type)].sort(),
  );
});

test('a failed migration leaves the database unchanged', async () => {
  const database = openEmptyDatabase();

  await expect(
    migrateDatabase(database, [['create table first (id text)', 'not sql']]),
  ).rejects.toThrow('syntax error');

  expect(await database.introspection.getTables()).toEqual([]);
});

test('refuses a database from a newer app version', async () => {
  const database = openEmptyDatabase();
  await migrateDatabase(database, [[], []]);

  await expect(migrateDatabase(database, [[]])).rejects.toThrow('user_version 2');
});
