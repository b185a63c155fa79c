import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { createAnimal } from '@/domain/animals/animal-actions';
import { addPhotos } from '@/domain/photos/photos';
import { MediaLibrary } from '@/sync/media-library';
import { MediaQueue } from '@/sync/media-queue';
import { PROJECT_DIRECTORY } from '@dev/scripts/hash-files';
import { createMemoryMediaDirectory } from '@dev/testing/memory-media-directory';

import { createDevices, syncDevices, type Device } from './device';
import { DATABASE_URL, MEDIA_DIRECTORY } from './environment';

const IMAGE = readFileSync(path.join(PROJECT_DIRECTORY, 'assets/images/icon.png'));

/** Returns the function that restores the backup. */
function createBackup(): () => void {
  const file = test.info().outputPath('backup.dump');
  execFileSync('pg_dump', ['--format=custom', `--file=${file}`, DATABASE_URL]);
  return () => {
    execFileSync('pg_restore', [
      '--clean',
      '--single-transaction',
      `--dbname=${DATABASE_URL}`,
      file,
    ]);
    rmSync(MEDIA_DIRECTORY, { recursive: true, force: true });
  };
}

function runRestoredCommand(): void {
  const script = path.join(PROJECT_DIRECTORY, 'server/.build/static/src/commands/renew-epochs.js');
  execFileSync(process.execPath, [script], { env: { ...process.env, DATABASE_URL } });
}

async function addAnimal({ store }: Device, name: string): Promise<string> {
  return (await store.write((writer) => createAnimal(writer, { name }))).result;
}

async function loadNames({ store }: Device): Promise<string[]> {
  const animals = await store.database
    .selectFrom('animal')
    .select('name')
    .orderBy('name')
    .execute();
  return animals.map(({ name }) => name);
}

let phone: Device, tablet: Device, animalId: string, restoreBackup: () => void;

test.beforeEach(async () => {
  [phone, tablet] = createDevices();
  for (const device of [phone, tablet]) await device.launch();
  animalId = await addAnimal(phone, 'Atlas');
  await syncDevices(phone, tablet);
  restoreBackup = createBackup();
});

test('devices send the records that a restored database lacks', async () => {
  await addAnimal(phone, 'Basil');
  await phone.sync();
  restoreBackup();
  runRestoredCommand();
  await addAnimal(tablet, 'Clover');

  await syncDevices(tablet, phone, tablet);

  expect(await loadNames(phone)).toEqual(['Atlas', 'Basil', 'Clover']);
  expect(await loadNames(tablet)).toEqual(['Atlas', 'Basil', 'Clover']);
});

test("a cursor beyond the server's starts the recovery without db:restored", async () => {
  await addAnimal(phone, 'Basil');
  await phone.sync();
  restoreBackup();

  await syncDevices(phone, tablet);

  expect(await loadNames(tablet)).toEqual(['Atlas', 'Basil']);
});

test('a device uploads a file that the restored server lacks', async () => {
  const library = await MediaLibrary.open(phone.store.database, createMemoryMediaDirectory());
  const queue = new MediaQueue(phone, library);
  const uri = `data:image/png;base64,${IMAGE.toString('base64')}`;
  const remoteAssetId = await library.importFile(uri, 'image/png');
  const photo = { remoteAssetId, thumbnailAssetId: null, takenAt: null, width: 1, height: 1 };
  await phone.store.write((writer) => addPhotos(writer, animalId, [photo]));
  await phone.sync();
  await queue.uploadBatch();
  restoreBackup();
  runRestoredCommand();

  await phone.sync();
  await queue.uploadBatch();

  expect(await tablet.api.hasFile(remoteAssetId)).toBe(true);
});
