import { CompiledQuery } from 'kysely';

import { getFieldNames, isRecordType, type RecordType } from './record-types';
import type { Database, Tables } from './tables';

// Each function here runs one statement with one JSON parameter for any number of rows. That
// avoids SQLite's parameter limit, and building a Kysely query tree for every value.

type BulkTable = RecordType | 'tombstone' | 'outbox';

const BOOKKEEPING_COLUMNS = {
  tombstone: ['type'],
  outbox: ['type', 'isCreateOnly', 'replacesSince', 'rejectionReason'],
};

const ID_FILTER = 'where id in (select value from json_each(?))';

async function runStatement<Result>(
  database: Database,
  statement: string,
  items: readonly unknown[],
): Promise<Result[]> {
  if (items.length === 0) return [];
  const query = CompiledQuery.raw(statement, [JSON.stringify(items)]);
  return (await database.executeQuery<Result>(query)).rows;
}

export function getIds(items: readonly { id: string }[]): string[] {
  return items.map((item) => item.id);
}

export function loadRows<Table extends BulkTable>(
  database: Database,
  table: Table,
  ids: readonly string[],
): Promise<Tables[Table][]> {
  return runStatement(database, `select * from ${table} ${ID_FILTER}`, ids);
}

export async function loadRow<Type extends RecordType>(
  database: Database,
  type: Type,
  id: string,
): Promise<Tables[Type] | null> {
  const [row] = await loadRows(database, type, [id]);
  return row ?? null;
}

/** Stores `rows` without validation or an outbox entry. An absent column becomes `null`. */
export async function replaceRows(
  database: Database,
  table: BulkTable,
  rows: readonly Record<string, unknown>[],
): Promise<void> {
  const fieldNames = isRecordType(table) ? getFieldNames(table) : BOOKKEEPING_COLUMNS[table];
  const columns = ['id', 'updatedAt', ...fieldNames];
  await runStatement(
    database,
    `insert or replace into ${table} (${columns.map((column) => `"${column}"`).join()})
     select ${columns.map((_, index) => `value ->> ${index}`).join()} from json_each(?)`,
    rows.map((row) => columns.map((column) => row[column])),
  );
}

/** Deletes rows without a tombstone or an outbox entry. */
export async function deleteRows(
  database: Database,
  table: BulkTable,
  ids: readonly string[],
): Promise<void> {
  await runStatement(database, `delete from ${table} ${ID_FILTER}`, ids);
}
