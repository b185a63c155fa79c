import type { SyncApi } from '@/api/sync-api';
import type { RecordStore } from '@/database/record-store';
import type { Database, SyncState } from '@/database/tables';

/** Everything that a sync step touches, so that tests can supply the server and the clock. */
export interface SyncContext {
  store: RecordStore;
  api: SyncApi;
  /** The device's own clock, without the server offset. */
  getNow(): Date;
  signal?: AbortSignal;
}

export function loadSyncState(database: Database): Promise<SyncState> {
  return database.selectFrom('syncState').selectAll().executeTakeFirstOrThrow();
}
