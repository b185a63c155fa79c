import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createCachingConnection } from '@/database/caching-connection';
import type { SqlConnection } from '@/database/sql-connection';

function getDatabaseName(accountId: string): string {
  return `${accountId}.db`;
}

export function deleteExpoDatabase(accountId: string): Promise<void> {
  return deleteDatabaseAsync(getDatabaseName(accountId));
}

export async function openExpoSqlConnection(accountId: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(getDatabaseName(accountId));
  return createCachingConnection({
    async prepare(sql) {
      const statement = await database.prepareAsync(sql);
      return {
        execute: async (parameters) => (await statement.executeAsync(parameters)).getAllAsync(),
        finalize: () => statement.finalizeAsync(),
      };
    },
    close: () => database.closeAsync(),
  });
}
