import { DatabaseSync, type StatementSync } from 'node:sqlite';

import type { SqlConnection, SqlParameter } from '@/database/sql-connection';

export class CrashError extends Error {}

/** A database that outlives its app. From a crash until `recover`, every statement fails. */
export class CrashingConnection implements SqlConnection {
  private readonly database = new DatabaseSync(':memory:');
  private readonly statementsBySql = new Map<string, StatementSync>();
  private remainingStatementCount = Infinity;

  async query<Result>(sql: string, parameters: SqlParameter[]): Promise<Result[]> {
    if (this.remainingStatementCount-- <= 0) throw new CrashError('The app has crashed');
    const statement = this.statementsBySql.get(sql) ?? this.database.prepare(sql);
    this.statementsBySql.set(sql, statement);
    return statement.all(...parameters) as Result[];
  }

  async close(): Promise<void> {
    this.database.close();
  }

  get isCrashScheduled(): boolean {
    return this.remainingStatementCount !== Infinity;
  }

  scheduleCrash(statementCount: number): void {
    this.remainingStatementCount = Math.min(this.remainingStatementCount, statementCount);
  }

  /** Discards the open transaction, as SQLite does at the next launch. */
  recover(): void {
    if (this.database.isTransaction) this.database.exec('rollback');
    this.remainingStatementCount = Infinity;
  }
}
