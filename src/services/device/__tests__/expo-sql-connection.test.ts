import { DatabaseSync, type SQLInputValue } from 'node:sqlite';

import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { openRecordStore } from '@/database/record-store';

import { deleteExpoDatabase, openExpoSqlConnection } from '../expo-sql-connection';

jest.mock('expo-sqlite', () => ({ deleteDatabaseAsync: jest.fn(), openDatabaseAsync: jest.fn() }));

let database: DatabaseSync;

async function prepareAsync(sql: string) {
  const statement = database.prepare(sql);
  return {
    async executeAsync(parameters: SQLInputValue[]) {
      const rows = statement.all(...parameters);
      return { getAllAsync: async () => rows };
    },
    finalizeAsync: async () => {},
  };
}

beforeEach(() => {
  database = new DatabaseSync(':memory:');
  openDatabaseAsync.mockResolvedValue({
    prepareAsync,
    closeAsync: async () => database.close(),
  });
});

test('a record store migrates and reads through the connection', async () => {
  const store = await openRecordStore(await openExpoSqlConnection('account'));

  const query = store.database.selectFrom('syncState').select('cursor').where('cursor', '=', 0);

  expect(await query.execute()).toHaveLength(1);
});

test('closing the connection closes the database', async () => {
  await (await openExpoSqlConnection('account')).close();

  expect(database.isOpen).toBe(false);
});

test('an account opens and deletes its own file', async () => {
  await openExpoSqlConnection('first');
  await deleteExpoDatabase('first');

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('first.db');
  expect(deleteDatabaseAsync).toHaveBeenLastCalledWith('first.db');
});
