import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';

import type { SqlConnection, SqlParameter } from './sql-connection';

/** Kysely serializes all use of the one connection, transactions included. */
export function createSqliteDialect(connection: SqlConnection): Dialect {
  const databaseConnection: DatabaseConnection = {
    executeQuery: async <Result>({ sql, parameters }: CompiledQuery) => ({
      rows: await connection.query<Result>(sql, parameters as SqlParameter[]),
    }),
    streamQuery: () => {
      throw new Error('streamQuery is not supported; page the query by key');
    },
  };
  const driver: Driver = {
    init: async () => {},
    acquireConnection: async () => databaseConnection,
    releaseConnection: async () => {},
    beginTransaction: async () => void (await connection.query('begin immediate', [])),
    commitTransaction: async () => void (await connection.query('commit', [])),
    // SQLite rolls back by itself on SQLITE_FULL. The failing ROLLBACK must not hide that error.
    rollbackTransaction: async () => void (await connection.query('rollback', []).catch(() => [])),
    destroy: () => connection.close(),
  };

  return {
    createDriver: () => driver,
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
  };
}
