import { Kysely } from 'kysely';

import { jsonColumnsPlugin } from './json-columns';
import { migrateDatabase } from './migrate';
import { RecordWriter } from './record-writer';
import type { SqlConnection } from './sql-connection';
import { createSqliteDialect } from './sqlite-dialect';
import type { Database, TableName, Tables } from './tables';

export type Action<Result> = (writer: RecordWriter) => Promise<Result>;

export interface Commit<Result> {
  result: Result;
  /** Restores every record that the action changed, as a new write. */
  undo(): Promise<void>;
}

export type ChangeListener = (changedTables: ReadonlySet<TableName>) => void;

/** One account's records on this device. */
export interface RecordStore {
  /** For reads. Records change only through `write`, or through sync. */
  database: Database;
  /** Runs `action` in one transaction and reports the changed tables after the commit. */
  write<Result>(action: Action<Result>): Promise<Commit<Result>>;
  notifyChange: ChangeListener;
  subscribe(listener: ChangeListener): () => void;
  close(): Promise<void>;
}

export async function openRecordStore(
  connection: SqlConnection,
  getNow: () => Date = () => new Date(),
): Promise<RecordStore> {
  const database = new Kysely<Tables>({
    dialect: createSqliteDialect(connection),
    plugins: [jsonColumnsPlugin],
  });
  try {
    await connection.query('pragma journal_mode = wal', []);
    // 32 MB at most. With the default 2 MB, a first sync rereads index pages and is a third slower.
    await connection.query('pragma cache_size = -32000', []);
    // A large feeding round writes over 1,000 pages, so the default would checkpoint after each.
    await connection.query('pragma wal_autocheckpoint = 8000', []);
    await migrateDatabase(database);
  } catch (error) {
    await connection.close();
    throw error;
  }
  const listeners = new Set<ChangeListener>();

  function notifyChange(changedTables: ReadonlySet<TableName>): void {
    if (changedTables.size > 0) listeners.forEach((listener) => listener(changedTables));
  }

  async function write<Result>(action: Action<Result>): Promise<Commit<Result>> {
    const { result, writer } = await database.transaction().execute(async (transaction) => {
      const { clockOffsetMs } = await transaction
        .selectFrom('syncState')
        .select('clockOffsetMs')
        .executeTakeFirstOrThrow();
      const writer = new RecordWriter(transaction, getNow(), clockOffsetMs);
      return { result: await action(writer), writer };
    });
    notifyChange(writer.changedTables);

    async function undo(): Promise<void> {
      await write(async (undoWriter) => {
        for (const undoStep of [...writer.undoSteps].reverse()) await undoStep(undoWriter);
      });
    }
    return { result, undo };
  }

  return {
    database,
    write,
    notifyChange,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => database.destroy(),
  };
}
