import { observable } from '@legendapp/state';

import { INITIAL_SYNC_STATUS, type SyncStatus } from '@/sync/sync-status';

/** The open account's status. Written only by its sync engine. */
export const syncStatus$ = observable<SyncStatus>({ ...INITIAL_SYNC_STATUS });
