import { ApiError } from '@/api/api-error';
import type { PullReply, PushReply, SyncRecord } from '@/api/generated/types.gen';
import type { Download, PullPosition, SyncApi, Upload } from '@/api/sync-api';
import { createId } from '@/utils/id';

const MAX_CLOCK_SKEW_MS = 5 * 60 * 1000;

interface StoredRecord {
  record: SyncRecord;
  sequence: number;
  isCreateOnly: boolean;
  replacesSince?: string;
}

function isSuperseded(pushed: SyncRecord, stored: StoredRecord): boolean {
  const { record, isCreateOnly, replacesSince = '' } = stored;
  const isStale = record.updatedAt >= pushed.updatedAt;
  const isUndone = isCreateOnly && pushed.replacesSince && record.updatedAt >= pushed.replacesSince;
  if (pushed.isCreateOnly && record.data) return isStale || !isUndone;
  if (pushed.data === null) return isStale || pushed.isCreateOnly === true;
  if (pushed.isCreateOnly) return isStale && pushed.updatedAt >= replacesSince;
  return isStale && !isCreateOnly;
}

/** One account's side of the sync protocol, in memory. The e2e tests use the real server. */
export class TestServer implements SyncApi {
  /** In cursor order. */
  readonly records = new Map<string, StoredRecord>();
  readonly files = new Map<string, Download>();
  pageSize = 1000;
  /** Stands for validation that is stricter than the device's. */
  getRejectionReason: (record: SyncRecord) => string | null = () => null;
  private sequence = 0;
  private epoch = createId();

  constructor(public getNow: () => Date) {}

  /** Returns the function that restores the backup, as an operator would. */
  createBackup(): () => void {
    const { sequence } = this;
    const [records, files] = [new Map(this.records), new Map(this.files)];
    return () => {
      Object.assign(this, { sequence, records, files, epoch: createId() });
    };
  }

  async pushRecords(records: SyncRecord[]): Promise<PushReply> {
    const reply: PushReply = { rejected: [], superseded: [] };
    records.forEach((pushed, index) => {
      const { isCreateOnly = false, replacesSince, ...record } = pushed;
      const isAhead = Date.parse(record.updatedAt) > this.getNow().getTime() + MAX_CLOCK_SKEW_MS;
      const reason = isAhead ? 'clock_skew' : this.getRejectionReason(record);
      const stored = this.records.get(record.id);

      if (reason) {
        reply.rejected.push({ index, reason });
      } else if (stored && isSuperseded(pushed, stored)) {
        reply.superseded.push(stored.record);
      } else {
        this.records.delete(record.id);
        this.records.set(record.id, {
          record,
          isCreateOnly,
          replacesSince,
          sequence: ++this.sequence,
        });
      }
    });
    return reply;
  }

  async pullRecords({ cursor }: PullPosition): Promise<PullReply> {
    const changes = [...this.records.values()].filter(({ sequence }) => sequence > cursor);
    const page = changes.slice(0, this.pageSize);
    return {
      records: page.map(({ record }) => record),
      cursor: page.at(-1)?.sequence ?? cursor,
      hasMore: changes.length > page.length,
      epoch: this.epoch,
      serverTime: this.getNow().toISOString(),
    };
  }

  async uploadFile({ assetId, file }: Upload): Promise<void> {
    if (!(file instanceof Blob)) throw new ApiError('invalid_request');
    const bytes = new Uint8Array(await file.arrayBuffer());
    this.files.set(assetId, { bytes, contentType: file.type });
  }

  async hasFile(assetId: string): Promise<boolean> {
    return this.files.has(assetId);
  }

  async downloadFile(assetId: string): Promise<Download> {
    const file = this.files.get(assetId);
    if (!file) throw new ApiError('not_found');
    return file;
  }
}
