import { CompiledQuery, Kysely } from 'kysely';

import { createSqliteDialect } from './sqlite-dialect';
import type { Database, Tables } from './tables';

/**
 * A view of `database` for reads, which adds every identifier in its SQL to `identifiers`.
 * These include the tables that a result depends on, so no caller lists them by hand.
 */
export function createObservedDatabase(database: Database, identifiers: Set<string>): Database {
  const observedSql = new Set<string>();
  return new Kysely<Tables>({
    dialect: createSqliteDialect({
      async query<Result>(sql: string, parameters: unknown[]) {
        if (!observedSql.has(sql)) {
          observedSql.add(sql);
          sql.match(/\w+/g)?.forEach((identifier) => identifiers.add(identifier));
        }
        return (await database.executeQuery<Result>(CompiledQuery.raw(sql, parameters))).rows;
      },
      close: async () => {},
    }),
  });
}
