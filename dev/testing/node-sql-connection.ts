import { DatabaseSync } from 'node:sqlite';

import { createCachingConnection } from '@/database/caching-connection';
import type { SqlConnection } from '@/database/sql-connection';

export function openNodeSqlConnection(path = ':memory:'): SqlConnection {
  const database = new DatabaseSync(path);
  return createCachingConnection({
    async prepare(sql) {
      const statement = database.prepare(sql);
      return {
        execute: async (parameters) => statement.all(...parameters),
        // `node:sqlite` finalizes a statement when it is garbage-collected.
        finalize: async () => {},
      };
    },
    close: async () => database.close(),
  });
}
