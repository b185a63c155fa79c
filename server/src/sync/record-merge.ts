import type { RecordType } from '../records/record-data.schema.js';
import type { IndexedRecord } from './record-validation.js';
import type { Rejection, SyncRecord } from './sync.schema.js';

export interface StoredRecord {
  id: string;
  type: RecordType;
  updatedAtMs: number;
  isDeleted: boolean;
  /** The stored version was generated, or undoes a generated one, and no device has edited it since. */
  isCreateOnly: boolean;
  /** The `replacesSince` of the stored version, or 0. */
  replacesSinceMs: number;
  /** Kept for a while after a delete, so that an undo by an older app loses no newer field. */
  data: Record<string, unknown> | null;
  byteCount: number;
}

export interface MergeResult {
  /** One for each id that changed. */
  writes: StoredRecord[];
  /** Whether any of `writes` replaces a stored record. */
  hasUpdates: boolean;
  superseded: StoredRecord[];
  rejected: Rejection[];
  byteCountDelta: number;
}

const MAX_DATA_BYTE_COUNT = 128 * 1024;

/** What a row and its index entries count against the storage limit, besides `data`. */
export const ROW_OVERHEAD_BYTE_COUNT = 200;

/** Whether `stored` is the generated version that the sender of `record` has undone. */
function isUndoneBy({ replacesSince }: SyncRecord, stored: StoredRecord): boolean {
  if (replacesSince === undefined) return false;
  return stored.isCreateOnly && stored.updatedAtMs >= Date.parse(replacesSince);
}

function isSuperseded(record: SyncRecord, stored: StoredRecord): boolean {
  const updatedAtMs = Date.parse(record.updatedAt);
  const isStale = updatedAtMs <= stored.updatedAtMs;
  if (record.isCreateOnly && !stored.isDeleted) return isStale || !isUndoneBy(record, stored);
  if (record.isCreateOnly && record.data === null) return true;
  // An Undo holds against a late repeat of the push that it undid, but not against an earlier copy.
  if (record.isCreateOnly) return isStale && updatedAtMs >= stored.replacesSinceMs;
  // An edit made offline beats a generated copy, or its Undo, that is stamped later.
  if (stored.isCreateOnly && record.data !== null) return false;
  return isStale;
}

function mergeRecord(record: SyncRecord, stored?: StoredRecord): StoredRecord {
  const data = stored?.data ? { ...stored.data, ...record.data } : record.data;
  return {
    id: record.id,
    type: record.type,
    updatedAtMs: Date.parse(record.updatedAt),
    isDeleted: record.data === null,
    isCreateOnly: record.isCreateOnly === true,
    replacesSinceMs: record.replacesSince ? Date.parse(record.replacesSince) : 0,
    data,
    byteCount: ROW_OVERHEAD_BYTE_COUNT + (data ? Buffer.byteLength(JSON.stringify(data)) : 0),
  };
}

/** Applies `batch` in order, so an id that appears twice behaves as in two pushes. */
export function mergeBatch(batch: IndexedRecord[], storedRecords: StoredRecord[]): MergeResult {
  const currentById = new Map(storedRecords.map((stored) => [stored.id, stored]));
  const writeById = new Map<string, StoredRecord>();
  const supersededIds = new Set<string>();
  const rejected: Rejection[] = [];
  let byteCountDelta = 0;

  for (const { index, record } of batch) {
    const current = currentById.get(record.id);
    if (current && current.type !== record.type) {
      rejected.push({ index, reason: `type: this id is stored as ${current.type}` });
      continue;
    }
    if (current && isSuperseded(record, current)) {
      supersededIds.add(record.id);
      continue;
    }
    const merged = mergeRecord(record, current);
    if (merged.byteCount - ROW_OVERHEAD_BYTE_COUNT > MAX_DATA_BYTE_COUNT) {
      rejected.push({ index, reason: `data: larger than ${MAX_DATA_BYTE_COUNT} bytes` });
      continue;
    }
    byteCountDelta += merged.byteCount - (current?.byteCount ?? 0);
    currentById.set(record.id, merged);
    writeById.set(record.id, merged);
  }

  const superseded = [...supersededIds].flatMap((id) => currentById.get(id) ?? []);
  const hasUpdates = storedRecords.some((stored) => writeById.has(stored.id));
  return { writes: [...writeById.values()], hasUpdates, superseded, rejected, byteCountDelta };
}
