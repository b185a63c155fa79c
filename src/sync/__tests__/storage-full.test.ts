import { sql } from 'kysely';

import { migrateDatabase } from '@/database/migrate';
import '@/i18n';
import { describeCrash, describeError } from '@/i18n/describe-error';

import { classifyFailure } from '../sync-status';
import { loadName, loadOutbox, openSyncedDevices, renameAnimal, saveNotes } from './sync-fixture';

const NOTE_COUNT = 200;
let server, phone, tablet, sync, animalId;

beforeEach(async () => {
  ({ server, phone, tablet, sync, animalId } = await openSyncedDevices());
  await renameAnimal(phone, animalId, 'Basil');
  await setMaxPageCount(1);
});

/** SQLite raises a limit that is below the file's size to that size. */
function setMaxPageCount(pageCount) {
  return sql`pragma max_page_count = ${sql.lit(pageCount)}`.execute(phone.database);
}

function freeStorage() {
  return setMaxPageCount(1_000_000);
}

function catchError(promise) {
  return promise.catch((error) => error);
}

function loadNotes(store) {
  return store.database.selectFrom('note').select('id').execute();
}

describe('a save', () => {
  it('tells the keeper to free storage', async () => {
    expect(describeError(await catchError(saveNotes(phone, NOTE_COUNT)))).toMatch('out of storage');
  });

  it('leaves no part of itself, and keeps earlier changes queued', async () => {
    await catchError(saveNotes(phone, NOTE_COUNT));
    expect(await loadNotes(phone)).toEqual([]);
    expect(await loadOutbox(phone)).toMatchObject([{ id: animalId }]);
  });

  it('succeeds once storage is free', async () => {
    await catchError(saveNotes(phone, NOTE_COUNT));
    await freeStorage();
    await saveNotes(phone, NOTE_COUNT);
    expect(await loadNotes(phone)).toHaveLength(NOTE_COUNT);
  });
});

describe('a sync', () => {
  let error;

  beforeEach(async () => {
    await saveNotes(tablet, NOTE_COUNT);
    await sync(tablet);
    error = await catchError(sync(phone));
  });

  it('reports a failure of the device', () => {
    expect(classifyFailure(error)).toBe('device');
  });

  it('still pushes earlier changes', () => {
    expect(server.records.get(animalId).record.data.name).toBe('Basil');
  });

  it('pulls everything once storage is free', async () => {
    await freeStorage();
    await sync(phone);
    expect(await loadNotes(phone)).toHaveLength(NOTE_COUNT);
  });
});

describe('a migration', () => {
  const migrate = () => migrateDatabase(phone.database, [[], ['create table next (id text)']]);

  it('tells the keeper to free storage', async () => {
    expect(describeCrash(await catchError(migrate())).hint).toMatch('out of storage');
  });

  it('keeps the records', async () => {
    await catchError(migrate());
    expect(await loadName(phone, animalId)).toBe('Basil');
  });
});
