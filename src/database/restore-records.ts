import { replaceRows } from './bulk-rows';
import { recordSchemas, type RecordType, type Row } from './record-types';
import type { RecordWriter } from './record-writer';

/**
 * Like `RecordWriter.save` for a backup's records, which keep their own stamps so that a later
 * version on the server still wins. They must have no tombstone. Undo skips them, since a backup
 * can hold a million.
 */
export async function restoreRecords<Type extends RecordType>(
  writer: RecordWriter,
  type: Type,
  records: readonly Row<Type>[],
): Promise<void> {
  if (records.length === 0) return;
  const rows = records.map((record) => ({
    ...recordSchemas[type].parse(record),
    id: record.id,
    updatedAt: record.updatedAt,
  }));
  const entries = rows.map(({ id, updatedAt }) => ({ id, updatedAt, type, isCreateOnly: false }));
  await replaceRows(writer.database, type, rows);
  await replaceRows(writer.database, 'outbox', entries);
  writer.changedTables.add(type).add('outbox');
}
