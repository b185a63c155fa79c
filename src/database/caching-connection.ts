import type { SqlConnection, SqlParameter } from './sql-connection';

export const MAX_STATEMENT_COUNT = 200;

export interface PreparedStatement {
  /** Resolves to all rows, so that the statement is ready to run again. */
  execute(parameters: SqlParameter[]): Promise<unknown[]>;
  finalize(): Promise<void>;
}

export interface StatementSource {
  prepare(sql: string): Promise<PreparedStatement>;
  /** Also finalizes the remaining statements. */
  close(): Promise<void>;
}

/**
 * Reuses the most recently used statements. That saves compiling their SQL, and on a device two of
 * the native calls that a query makes.
 */
export function createCachingConnection(source: StatementSource): SqlConnection {
  /** In order of last use. A running statement is absent, so no other query can share it. */
  const idleStatements = new Map<string, PreparedStatement>();

  async function releaseStatement(sql: string, statement: PreparedStatement): Promise<void> {
    if (idleStatements.has(sql)) return statement.finalize();
    idleStatements.set(sql, statement);
    for (const [oldestSql, oldestStatement] of idleStatements) {
      if (idleStatements.size <= MAX_STATEMENT_COUNT) return;
      idleStatements.delete(oldestSql);
      await oldestStatement.finalize();
    }
  }

  async function query<Result>(sql: string, parameters: SqlParameter[]): Promise<Result[]> {
    const idleStatement = idleStatements.get(sql);
    idleStatements.delete(sql);
    const statement = idleStatement ?? (await source.prepare(sql));
    let rows: unknown[];
    try {
      rows = await statement.execute(parameters);
    } catch (error) {
      // SQLite reports the failure again when the statement is finalized.
      await statement.finalize().catch(() => {});
      throw error;
    }
    await releaseStatement(sql, statement);
    return rows as Result[];
  }

  return { query, close: () => source.close() };
}
