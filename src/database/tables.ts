import type { Kysely, SqlBool } from 'kysely';

import type { RecordType, Row } from './record-types';

/** The stamp of a deleted record. Its row is gone, so no query filters for deletion. */
export interface Tombstone {
  id: string;
  type: RecordType;
  updatedAt: string;
}

/** A record version that the server has not acknowledged. */
export interface OutboxEntry {
  id: string;
  type: RecordType;
  updatedAt: string;
  isCreateOnly: SqlBool;
  /** The stamp of a create-only version that was undone here and that the server may hold. */
  replacesSince: string | null;
  rejectionReason: string | null;
  /** Acknowledged once, and queued again because the server was restored from a backup. */
  isResend: SqlBool;
}

/** The only row of its table. */
export interface SyncState {
  cursor: number;
  /** The server's epoch that `cursor` belongs to. */
  epoch: string | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** The latest `updatedAt` known to be stored on the server, in epoch milliseconds. */
  latestStampMs: number;
  lastSyncedAt: string | null;
}

/** A file in the account's media directory. */
export interface MediaFile {
  assetId: string;
  fileName: string;
  contentType: string;
  byteCount: number;
  isUploaded: SqlBool;
  /** Why the upload was refused. It is not retried until the keeper asks. */
  rejectionReason: string | null;
  /** When a cleanup first found no record that refers to the file. */
  orphanedAt: string | null;
  /** Uploaded once, but the server was restored from a backup that may lack it. */
  isResend: SqlBool;
}

/** The outcome of a command from the watch or a shortcut. It stays on this device. */
export interface CommandReceipt {
  commandId: string;
  type: 'completeTask' | 'logFeeding' | 'logWeight' | 'unknown';
  createdAt: string | null;
  /** `null` when the command was applied. */
  rejectionReason: string | null;
  dismissedAt: string | null;
}

export type Tables = { [Type in RecordType]: Row<Type> } & {
  tombstone: Tombstone;
  outbox: OutboxEntry;
  syncState: SyncState;
  mediaFile: MediaFile;
  commandReceipt: CommandReceipt;
};

export type TableName = keyof Tables;

/** The database or a transaction on it. Queries take either. */
export type Database = Kysely<Tables>;
