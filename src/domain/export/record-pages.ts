import { sql } from 'kysely';

import { loadRows } from '@/database/bulk-rows';
import type { RecordType } from '@/database/record-types';
import type { Database, Tables } from '@/database/tables';

export const PAGE_ROW_COUNT = 500;

export type RecordCounts = Partial<Record<RecordType, number>>;

/** Selects the rows of one table. `condition` and `order` are SQL fragments. */
export interface RowSelection<Type extends RecordType> {
  type: Type;
  condition?: string;
  order?: string;
}

export function sumCounts(counts: RecordCounts): number {
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

export async function countRows(
  database: Database,
  selections: RowSelection<RecordType>[],
): Promise<RecordCounts> {
  const columns = selections.map(
    ({ type, condition = 'true' }) =>
      sql`(select count(*) from ${sql.table(type)} where ${sql.raw(condition)}) as ${sql.ref(type)}`,
  );
  const { rows } = await sql<RecordCounts>`select ${sql.join(columns)}`.execute(database);
  return rows[0] ?? {};
}

/**
 * Holds the sorted ids and one page of rows in memory. It opens no transaction, so screens and
 * sync keep working, and a row that changes meanwhile is still visited exactly once.
 */
export async function visitPages<Type extends RecordType>(
  database: Database,
  { type, condition = 'true', order = 'id' }: RowSelection<Type>,
  visitPage: (rows: Tables[Type][]) => Promise<void>,
): Promise<void> {
  const { rows: keys } = await sql<{ id: string }>`
    select id from ${sql.table(type)} where ${sql.raw(condition)} order by ${sql.raw(order)}`.execute(
    database,
  );
  for (let start = 0; start < keys.length; start += PAGE_ROW_COUNT) {
    const ids = keys.slice(start, start + PAGE_ROW_COUNT).map(({ id }) => id);
    const rowsById = new Map((await loadRows(database, type, ids)).map((row) => [row.id, row]));
    await visitPage(ids.map((id) => rowsById.get(id)).filter((row) => row !== undefined));
  }
}
