import { hasErrorCode, type ApiErrorCode } from '@/api/api-error';
import type { MediaFile } from '@/database/tables';

import type { MediaLibrary } from './media-library';
import { loadNextDownloads, loadNextUploads } from './media-queries';
import { getRetryDelay } from './retry-loop';
import type { SyncContext } from './sync-context';

/** The queue is read again after this many files, so that a new thumbnail can go first. */
const BATCH_FILE_COUNT = 12;
const UPLOAD_CONCURRENCY = 2;
const DOWNLOAD_CONCURRENCY = 4;

/** Repeating the same upload cannot change these answers. */
const REFUSAL_CODES: ApiErrorCode[] = [
  'invalid_request',
  'payload_too_large',
  'storage_limit_exceeded',
  'unsupported_media_type',
];

export const MISSING_FILE_REASON = 'missing_file';

type RetrySchedule = Map<string, { failureCount: number; dueAtMs: number }>;

/** Transfers files. Each failed file has its own backoff, so that it never blocks the others. */
export class MediaQueue {
  private readonly uploadRetries: RetrySchedule = new Map();
  private readonly downloadRetries: RetrySchedule = new Map();

  constructor(
    private readonly context: SyncContext,
    private readonly library: MediaLibrary,
  ) {}

  /** Resolves to the delay before the next batch is due, or to `null` when nothing is left. */
  async uploadBatch(signal?: AbortSignal): Promise<number | null> {
    const deferredIds = this.getDeferredIds(this.uploadRetries);
    const { database } = this.context.store;
    const files = await loadNextUploads(database, deferredIds, BATCH_FILE_COUNT);
    await this.transferFiles(files, UPLOAD_CONCURRENCY, this.uploadRetries, (file) =>
      this.uploadFile(file, signal),
    );
    return files.length > 0 ? 0 : this.getNextDelay(this.uploadRetries, deferredIds);
  }

  /** Like `uploadBatch`. A file that its device has not uploaded yet is retried later. */
  async downloadBatch(signal?: AbortSignal): Promise<number | null> {
    const { store, api } = this.context;
    const deferredIds = this.getDeferredIds(this.downloadRetries);
    const visibleIds = this.library.getSubscribedAssetIds();
    const files = await loadNextDownloads(
      store.database,
      visibleIds,
      deferredIds,
      BATCH_FILE_COUNT,
    );
    await this.transferFiles(
      files,
      DOWNLOAD_CONCURRENCY,
      this.downloadRetries,
      async ({ assetId }) =>
        this.library.storeFile(assetId, await api.downloadFile(assetId, signal), true),
    );
    return files.length > 0 ? 0 : this.getNextDelay(this.downloadRetries, deferredIds);
  }

  resetBackoff(): void {
    this.uploadRetries.clear();
    this.downloadRetries.clear();
  }

  private async uploadFile(mediaFile: MediaFile, signal?: AbortSignal): Promise<void> {
    const { assetId, fileName, contentType, byteCount, isResend } = mediaFile;
    if (isResend && (await this.context.api.hasFile(assetId, signal))) {
      return this.updateFile(assetId, { isUploaded: 1 });
    }
    const file = this.library.directory.getFormFile(fileName, contentType);
    if (!file) return this.updateFile(assetId, { rejectionReason: MISSING_FILE_REASON });

    try {
      await this.context.api.uploadFile({ assetId, file, byteCount }, signal);
    } catch (error) {
      if (!hasErrorCode(error, ...REFUSAL_CODES)) throw error;
      return this.updateFile(assetId, { rejectionReason: error.code });
    }
    await this.updateFile(assetId, { isUploaded: 1 });
  }

  private async updateFile(assetId: string, changes: Partial<MediaFile>): Promise<void> {
    const { database, notifyChange } = this.context.store;
    await database.updateTable('mediaFile').set(changes).where('assetId', '=', assetId).execute();
    notifyChange(new Set(['mediaFile']));
  }

  /** Throws when the server is unreachable, after every started transfer has ended. */
  private async transferFiles<File extends { assetId: string }>(
    files: File[],
    concurrency: number,
    retries: RetrySchedule,
    transferFile: (file: File) => Promise<void>,
  ): Promise<void> {
    // Files that failed before go last, in case one of them is what breaks the connection.
    const getFailureCount = (file: File): number => retries.get(file.assetId)?.failureCount ?? 0;
    const queue = [...files].sort((left, right) => getFailureCount(left) - getFailureCount(right));
    let connectionError: Error | undefined;

    const runWorker = async (): Promise<void> => {
      for (let file = queue.shift(); file && !connectionError; file = queue.shift()) {
        try {
          await transferFile(file);
          retries.delete(file.assetId);
        } catch (error) {
          const failureCount = getFailureCount(file) + 1;
          const dueAtMs = this.context.getNow().getTime() + getRetryDelay(failureCount);
          retries.set(file.assetId, { failureCount, dueAtMs });
          if (hasErrorCode(error, 'unreachable', 'unauthorized')) connectionError = error;
        }
      }
    };
    await Promise.all(Array.from({ length: concurrency }, runWorker));
    if (connectionError) throw connectionError;
  }

  private getDeferredIds(retries: RetrySchedule): string[] {
    const nowMs = this.context.getNow().getTime();
    return [...retries].filter(([, { dueAtMs }]) => dueAtMs > nowMs).map(([assetId]) => assetId);
  }

  private getNextDelay(retries: RetrySchedule, deferredIds: string[]): number | null {
    const dueTimes = deferredIds.map((assetId) => retries.get(assetId)?.dueAtMs ?? 0);
    if (dueTimes.length === 0) return null;
    return Math.max(0, Math.min(...dueTimes) - this.context.getNow().getTime());
  }
}
