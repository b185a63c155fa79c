import { ApiError, hasErrorCode } from '@/api/api-error';
import type { Database } from '@/database/tables';

import { selectUnsentFiles } from './media-queries';
import { loadSyncState } from './sync-context';

export type SyncFailure = 'unreachable' | 'storageLimit' | 'server' | 'device';

export interface QueueStatus {
  pendingRecordCount: number;
  pendingFileCount: number;
  rejectedRecordCount: number;
  rejectedFileCount: number;
  /** `null` until this device has pulled everything once. */
  lastSyncedAt: string | null;
}

export interface SyncStatus extends QueueStatus {
  isSyncing: boolean;
  /** Why the last attempt failed, or `null` if it succeeded. */
  failure: SyncFailure | null;
  /** Records pulled since the account was opened. */
  pulledRecordCount: number;
  /** Files that records refer to and that this device lacks. */
  missingFileCount: number;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  pendingRecordCount: 0,
  pendingFileCount: 0,
  rejectedRecordCount: 0,
  rejectedFileCount: 0,
  lastSyncedAt: null,
  isSyncing: false,
  failure: null,
  pulledRecordCount: 0,
  missingFileCount: 0,
};

export type SyncSummary = 'waiting' | 'rejected' | 'offline' | 'failed' | 'downloading' | 'synced';

export function getSyncSummary(status: SyncStatus): SyncSummary {
  if (status.pendingRecordCount + status.pendingFileCount > 0) return 'waiting';
  if (status.rejectedRecordCount + status.rejectedFileCount > 0) return 'rejected';
  if (status.failure) return status.failure === 'unreachable' ? 'offline' : 'failed';
  return status.lastSyncedAt ? 'synced' : 'downloading';
}

/** Changes that exist only on this device. */
export function countUnsyncedChanges(status: QueueStatus): number {
  const { pendingRecordCount, pendingFileCount, rejectedRecordCount, rejectedFileCount } = status;
  return pendingRecordCount + pendingFileCount + rejectedRecordCount + rejectedFileCount;
}

export function classifyFailure(error: unknown): SyncFailure {
  if (hasErrorCode(error, 'unreachable')) return 'unreachable';
  if (hasErrorCode(error, 'storage_limit_exceeded')) return 'storageLimit';
  return error instanceof ApiError ? 'server' : 'device';
}

export async function loadQueueStatus(database: Database): Promise<QueueStatus> {
  const counts = [
    database.fn.countAll<number>().as('totalCount'),
    database.fn.count<number>('rejectionReason').as('rejectedCount'),
  ];
  const records = await database.selectFrom('outbox').select(counts).executeTakeFirstOrThrow();
  const files = await selectUnsentFiles(database).select(counts).executeTakeFirstOrThrow();
  const { lastSyncedAt } = await loadSyncState(database);
  return {
    pendingRecordCount: records.totalCount - records.rejectedCount,
    pendingFileCount: files.totalCount - files.rejectedCount,
    rejectedRecordCount: records.rejectedCount,
    rejectedFileCount: files.rejectedCount,
    lastSyncedAt,
  };
}
