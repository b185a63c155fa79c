import { DatabaseSync } from 'node:sqlite';

import type { SqlConnection, SqlParameter } from '@/database/sql-connection';

export function openNodeSqlConnection(path = ':memory:'): SqlConnection {
  const database = new DatabaseSync(path);
  return {
    query: async <Result>(sql: string, parameters: SqlParameter[]) =>
      database.prepare(sql).all(...parameters) as Result[],
    close: async () => database.close(),
  };
}
