import type { RecordWriter } from '@/database/record-writer';
import type { CommandReceipt, Database } from '@/database/tables';

export function loadReceipt(
  database: Database,
  commandId: string,
): Promise<CommandReceipt | undefined> {
  return database
    .selectFrom('commandReceipt')
    .selectAll()
    .where('commandId', '=', commandId)
    .executeTakeFirst();
}

/** Commits with the command's records, so that a repeated command finds it. */
export async function saveReceipt(
  writer: RecordWriter,
  receipt: Omit<CommandReceipt, 'dismissedAt'>,
): Promise<void> {
  await writer.database.insertInto('commandReceipt').values(receipt).execute();
  writer.changedTables.add('commandReceipt');
}

/** The rejections that the keeper has not dismissed, the earliest first. */
export function loadRejectedCommands(database: Database): Promise<CommandReceipt[]> {
  return database
    .selectFrom('commandReceipt')
    .selectAll()
    .where('rejectionReason', 'is not', null)
    .where('dismissedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
}

export async function dismissRejectedCommand(
  writer: RecordWriter,
  commandId: string,
): Promise<void> {
  await writer.database
    .updateTable('commandReceipt')
    .set({ dismissedAt: writer.now.toISOString() })
    .where('commandId', '=', commandId)
    .execute();
  writer.changedTables.add('commandReceipt');
}
