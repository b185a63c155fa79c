import { loadRow } from '@/database/bulk-rows';
import type { RecordType } from '@/database/record-types';
import type { Database } from '@/database/tables';

import { selectUnsentFiles } from './media-queries';

/** The Sync screen lists this many of each kind, and the next ones as these are resolved. */
const MAX_LISTED_COUNT = 30;

const LABEL_FIELDS = ['name', 'title', 'label', 'buyerLabel', 'foodLabel', 'description', 'text'];

/** A record, or a record's file, that the server refused. */
export interface Rejection {
  kind: 'record' | 'file';
  id: string;
  type: RecordType;
  reason: string;
  /** The record's text fields. Empty for a deletion. */
  fields: Partial<Record<string, string>>;
  /** The keeper's own words that identify the record: its animal's name, and its own. */
  labels: string[];
}

type RejectionKey = Pick<Rejection, 'kind' | 'id' | 'type' | 'reason'>;

export async function loadRejections(database: Database): Promise<Rejection[]> {
  const keys = [...(await loadRecordKeys(database)), ...(await loadFileKeys(database))];
  return Promise.all(keys.map((key) => describeRejection(database, key)));
}

async function loadRecordKeys(database: Database): Promise<RejectionKey[]> {
  const entries = await database
    .selectFrom('outbox')
    .select(['id', 'type', 'rejectionReason as reason'])
    .where('rejectionReason', 'is not', null)
    .$narrowType<{ reason: string }>()
    .orderBy('updatedAt', 'desc')
    .limit(MAX_LISTED_COUNT)
    .execute();
  return entries.map((entry) => ({ ...entry, kind: 'record' }));
}

async function loadFileKeys(database: Database): Promise<RejectionKey[]> {
  const files = await selectUnsentFiles(database)
    .select(['assetId', 'rejectionReason as reason'])
    .where('rejectionReason', 'is not', null)
    .$narrowType<{ reason: string }>()
    .limit(MAX_LISTED_COUNT)
    .execute();

  // A photo has two files and is listed once.
  const keysById = new Map<string, RejectionKey>();
  for (const { assetId, reason } of files) {
    const photos = await database
      .selectFrom('photo')
      .select('id')
      .where((eb) => eb('remoteAssetId', '=', assetId).or('thumbnailAssetId', '=', assetId))
      .execute();
    const documents = await database
      .selectFrom('document')
      .select('id')
      .where('remoteAssetId', '=', assetId)
      .execute();
    for (const { id } of photos) keysById.set(id, { kind: 'file', id, type: 'photo', reason });
    for (const { id } of documents)
      keysById.set(id, { kind: 'file', id, type: 'document', reason });
  }
  return [...keysById.values()];
}

async function describeRejection(database: Database, key: RejectionKey): Promise<Rejection> {
  const row = await loadRow(database, key.type, key.id);
  const fields: Rejection['fields'] = Object.fromEntries(
    Object.entries(row ?? {}).filter(([, value]) => typeof value === 'string'),
  );
  const animal = fields.animalId ? await loadRow(database, 'animal', fields.animalId) : null;
  const ownLabel = LABEL_FIELDS.map((fieldName) => fields[fieldName]).find(Boolean);
  return { ...key, fields, labels: [animal?.name, ownLabel].flatMap((label) => label ?? []) };
}
