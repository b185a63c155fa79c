import { randomUUID } from 'node:crypto';
import type { RecordType } from '../../src/records/record-data.schema.js';
import type { SyncRecord } from '../../src/sync/sync.schema.js';

const BASE_TIME = '2026-05-01T10:00:00.000Z';

export const JPEG = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');
export const PDF = Buffer.from('%PDF-1.7\n%%EOF\n');

function createRecord(type: RecordType, data: Record<string, unknown>): SyncRecord {
  return { id: randomUUID(), type, updatedAt: BASE_TIME, data };
}

export function createWeight(data = {}) {
  return createRecord('weight', { animalId: randomUUID(), date: BASE_TIME, grams: 120, ...data });
}

export function createWeights(count: number, data = {}) {
  return Array.from({ length: count }, () => createWeight(data));
}

export function createPhoto(data = {}) {
  return createRecord('photo', {
    animalId: randomUUID(),
    remoteAssetId: null,
    takenAt: BASE_TIME,
    width: 4,
    height: 3,
    ...data,
  });
}

export function shiftRecord(record: SyncRecord, offsetMs: number): SyncRecord {
  return { ...record, updatedAt: new Date(Date.parse(record.updatedAt) + offsetMs).toISOString() };
}

/** The next version of `record`. */
export function editRecord(record: SyncRecord, changes: object): SyncRecord {
  return { ...shiftRecord(record, 1), data: { ...record.data, ...changes } };
}

export function createTombstone(record: SyncRecord): SyncRecord {
  return { ...shiftRecord(record, 1), data: null };
}

export const quality = {
  appVersion: '1.0.0',
  platform: 'ios',
  layout: 'tab',
  pendingRecordCount: 2,
  rejectedRecordCount: 0,
  animalCountRange: '11-30',
  recordCountRange: '101-1000',
};

export const trend = {
  species: 'ncbi:51751',
  animalCountRange: '4-10',
  feedingIntervalDaysRange: '5-9',
  refusalPercentRange: '1-10',
  shedCountRange: '11-30',
};
