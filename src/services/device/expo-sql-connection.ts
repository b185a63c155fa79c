import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/database/sql-connection';

export async function openExpoSqlConnection(accountId: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(`${accountId}.db`);
  return {
    query: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
