import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/database/sql-connection';

function getDatabaseName(accountId: string): string {
  return `${accountId}.db`;
}

export function deleteExpoDatabase(accountId: string): Promise<void> {
  return deleteDatabaseAsync(getDatabaseName(accountId));
}

export async function openExpoSqlConnection(accountId: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(getDatabaseName(accountId));
  return {
    query: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
