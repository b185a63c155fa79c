import type { ChangeFeed, ChangeFeedListener } from '@/api/change-feed';
import type { TableName } from '@/database/tables';

import type { MediaLibrary } from './media-library';
import { countMissingFiles } from './media-queries';
import { MediaQueue } from './media-queue';
import { requeueRejections } from './outbox';
import { RetryLoop } from './retry-loop';
import type { SyncContext } from './sync-context';
import { syncRecords } from './sync-records';
import {
  classifyFailure,
  INITIAL_SYNC_STATUS,
  loadQueueStatus,
  type SyncStatus,
} from './sync-status';

const POLL_INTERVAL_MS = 60_000;

export interface SyncEngineOptions extends SyncContext {
  media: MediaLibrary;
  createChangeFeed(listener: ChangeFeedListener): ChangeFeed;
  onStatusChange(status: SyncStatus): void;
}

/** Decides when one account syncs. Records, uploads and downloads never wait for each other. */
export class SyncEngine {
  private status = INITIAL_SYNC_STATUS;
  private unsubscribe: (() => void) | undefined;
  private readonly changeFeed: ChangeFeed;
  private readonly mediaQueue: MediaQueue;

  private readonly recordLoop = new RetryLoop((signal) => this.runRecordSync(signal));
  private readonly uploadLoop = new RetryLoop((signal) => this.runUploads(signal));
  private readonly downloadLoop = new RetryLoop((signal) => this.runDownloads(signal));
  private readonly statusLoop = new RetryLoop(async () => {
    this.updateStatus(await loadQueueStatus(this.options.store.database));
    return null;
  });
  private readonly networkLoops = [this.recordLoop, this.uploadLoop, this.downloadLoop];

  constructor(private readonly options: SyncEngineOptions) {
    this.mediaQueue = new MediaQueue(options, options.media);
    this.changeFeed = options.createChangeFeed({
      onChange: () => this.recordLoop.trigger(),
      // A connect may follow missed events. A disconnect starts polling, or reveals a 401.
      onConnectionChange: () => this.recordLoop.trigger(),
    });
  }

  /** Resolves once the stored status is published, without waiting for the network. */
  async start(): Promise<void> {
    const { store } = this.options;
    this.updateStatus(await loadQueueStatus(store.database));
    this.unsubscribe = store.subscribe((changedTables) => this.handleChange(changedTables));
    this.changeFeed.connect();
    this.resume();
  }

  /** Retries at once. Call it when the app returns to the foreground or the network returns. */
  resume(): void {
    this.mediaQueue.resetBackoff();
    this.networkLoops.forEach((loop) => loop.trigger());
  }

  /** Like `resume`, for a changed network, on which a running request would hang. */
  restart(): void {
    this.mediaQueue.resetBackoff();
    this.networkLoops.forEach((loop) => loop.restart());
    this.changeFeed.reconnect();
  }

  /** The keeper's "Sync now", which also retries what the server refused. */
  async retryAll(): Promise<void> {
    await requeueRejections(this.options.store);
    this.restart();
  }

  /** Resolves when nothing uses the store any more. */
  async stop(): Promise<void> {
    this.unsubscribe?.();
    await Promise.all([...this.networkLoops, this.statusLoop].map((loop) => loop.stop()));
    this.changeFeed.close();
  }

  private handleChange(changedTables: ReadonlySet<TableName>): void {
    if (changedTables.has('outbox')) {
      this.statusLoop.trigger();
      this.recordLoop.trigger();
    }
    if (changedTables.has('photo') || changedTables.has('document')) {
      this.uploadLoop.trigger();
      this.downloadLoop.trigger();
    }
  }

  private async runRecordSync(signal: AbortSignal): Promise<number | null> {
    this.updateStatus({ isSyncing: true });
    try {
      await syncRecords(
        { ...this.options, signal },
        {
          onBatchPushed: () => this.statusLoop.trigger(),
          onPagePulled: (recordCount) =>
            this.updateStatus({ pulledRecordCount: this.status.pulledRecordCount + recordCount }),
        },
      );
      // The server is back, so files need not wait out their own backoff.
      if (this.status.failure) this.resume();
      this.updateStatus({ failure: null });
      this.changeFeed.connect();
      return this.changeFeed.isConnected() ? null : POLL_INTERVAL_MS;
    } catch (error) {
      if (!signal.aborted) this.updateStatus({ failure: classifyFailure(error) });
      throw error;
    } finally {
      this.updateStatus({ isSyncing: false });
      this.statusLoop.trigger();
    }
  }

  private async runUploads(signal: AbortSignal): Promise<number | null> {
    try {
      return await this.mediaQueue.uploadBatch(signal);
    } finally {
      this.statusLoop.trigger();
    }
  }

  private async runDownloads(signal: AbortSignal): Promise<number | null> {
    this.updateStatus({ missingFileCount: await countMissingFiles(this.options.store.database) });
    return this.mediaQueue.downloadBatch(signal);
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    this.status = { ...this.status, ...changes };
    this.options.onStatusChange(this.status);
  }
}
