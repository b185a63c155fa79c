import { ApiError } from '@/api/api-error';
import type { PullReply, PushReply, SyncRecord } from '@/api/generated/types.gen';
import type { Download, SyncApi, Upload } from '@/api/sync-api';

const MAX_CLOCK_SKEW_MS = 5 * 60 * 1000;

interface StoredRecord {
  record: SyncRecord;
  sequence: number;
  isCreateOnly: boolean;
}

function isSuperseded(record: SyncRecord, isCreateOnly: boolean, stored: StoredRecord): boolean {
  if (isCreateOnly && stored.record.data) return true;
  if (stored.isCreateOnly && record.data) return false;
  return stored.record.updatedAt >= record.updatedAt;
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

  constructor(public getNow: () => Date) {}

  async pushRecords(records: SyncRecord[]): Promise<PushReply> {
    const reply: PushReply = { rejected: [], superseded: [] };
    records.forEach(({ isCreateOnly = false, ...record }, index) => {
      const isAhead = Date.parse(record.updatedAt) > this.getNow().getTime() + MAX_CLOCK_SKEW_MS;
      const reason = isAhead ? 'clock_skew' : this.getRejectionReason(record);
      const stored = this.records.get(record.id);

      if (reason) {
        reply.rejected.push({ index, reason });
      } else if (stored && isSuperseded(record, isCreateOnly, stored)) {
        reply.superseded.push(stored.record);
      } else {
        this.records.delete(record.id);
        this.records.set(record.id, { record, isCreateOnly, sequence: ++this.sequence });
      }
    });
    return reply;
  }

  async pullRecords(cursor: number): Promise<PullReply> {
    const changes = [...this.records.values()].filter(({ sequence }) => sequence > cursor);
    const page = changes.slice(0, this.pageSize);
    return {
      records: page.map(({ record }) => record),
      cursor: page.at(-1)?.sequence ?? cursor,
      hasMore: changes.length > page.length,
      serverTime: this.getNow().toISOString(),
    };
  }

  async uploadFile({ assetId, file }: Upload): Promise<void> {
    if (!(file instanceof Blob)) throw new ApiError('invalid_request');
    const bytes = new Uint8Array(await file.arrayBuffer());
    this.files.set(assetId, { bytes, contentType: file.type });
  }

  async downloadFile(assetId: string): Promise<Download> {
    const file = this.files.get(assetId);
    if (!file) throw new ApiError('not_found');
    return file;
  }
}
