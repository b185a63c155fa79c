import { sql, type Kysely } from 'kysely';

import type { RecordWriter } from '@/database/record-writer';
import type { Database, Tables } from '@/database/tables';

/** The outcome of a command from the watch or a shortcut. It stays on this device. */
export interface CommandReceipt {
  commandId: string;
  type: 'completeTask' | 'logFeeding' | 'logWeight' | 'unknown';
  createdAt: string | null;
  /** `null` when the command was applied. */
  rejectionReason: string | null;
  dismissedAt: string | null;
}

type ReceiptTables = { commandReceipt: CommandReceipt };

/** The table is in the account's database, so that a receipt commits with its records. */
async function openReceipts(database: Database): Promise<Kysely<Tables & ReceiptTables>> {
  await sql`create table if not exists commandReceipt (commandId text primary key,
    type text not null, createdAt text, rejectionReason text, dismissedAt text)
    strict, without rowid`.execute(database);
  return database.withTables<ReceiptTables>();
}

export async function loadReceipt(
  database: Database,
  commandId: string,
): Promise<CommandReceipt | undefined> {
  const receipts = await openReceipts(database);
  return receipts
    .selectFrom('commandReceipt')
    .selectAll()
    .where('commandId', '=', commandId)
    .executeTakeFirst();
}

export async function saveReceipt(
  writer: RecordWriter,
  receipt: Omit<CommandReceipt, 'dismissedAt'>,
): Promise<void> {
  const receipts = await openReceipts(writer.database);
  await receipts.insertInto('commandReceipt').values(receipt).execute();
}

/** The rejections that the keeper has not dismissed, the earliest first. */
export async function loadRejections(database: Database): Promise<CommandReceipt[]> {
  const receipts = await openReceipts(database);
  return receipts
    .selectFrom('commandReceipt')
    .selectAll()
    .where('rejectionReason', 'is not', null)
    .where('dismissedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
}

export async function dismissRejection(writer: RecordWriter, commandId: string): Promise<void> {
  const receipts = await openReceipts(writer.database);
  await receipts
    .updateTable('commandReceipt')
    .set({ dismissedAt: writer.now.toISOString() })
    .where('commandId', '=', commandId)
    .execute();
}
