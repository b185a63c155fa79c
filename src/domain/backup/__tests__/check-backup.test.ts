import * as fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { exportCsvArchive } from '@/domain/export/csv-export';
import { RuleError } from '@/domain/rule-error';
import { collectBytes } from '@dev/testing/memory-file';

import { BACKUP_VERSION, MANIFEST_NAME } from '../backup-format';
import { editEntry, openDevice } from './backup-fixture';

const PHOTO_BYTES = strToU8('photo content');

let device;
let backup;
beforeEach(async () => {
  device = await openDevice();
  await device.addPhoto(PHOTO_BYTES);
  backup = await device.backUp();
});

function expectRefusal(bytes, cause) {
  const messageKey = `data.restore.errors.${cause}`;
  return expect(device.check(bytes)).rejects.toMatchObject({ messageKey });
}

test('counts the records of each type', async () => {
  expect((await device.check(backup)).recordCounts).toEqual({ animal: 1, photo: 1 });
});

test('reports the files that the device lacked when it made the backup', async () => {
  device.blobs.clear();
  const { archive } = await device.check(await device.backUp());
  expect(archive.manifest).toMatchObject({ files: [], missingFileCount: 1 });
});

test('refuses a newer format version', () =>
  expectRefusal(
    editEntry(backup, MANIFEST_NAME, ({ format }) => ({ format, version: BACKUP_VERSION + 1 })),
    'newer',
  ));

test.each(['', 'Name,Species\r\n'])('refuses the text %j as no backup', (text) =>
  expectRefusal(strToU8(text), 'notBackup'),
);

test('refuses a CSV export as no backup', async () => {
  const archive = await collectBytes((write) => exportCsvArchive(device.store.database, write));
  await expectRefusal(archive, 'notBackup');
});

test('refuses an archive that is truncated at any length', async () => {
  for (let length = 2; length < backup.length; length += 1) {
    await expectRefusal(backup.slice(0, length), 'damaged');
  }
});

test('refuses a photo with one changed byte', () => {
  backup[Buffer.from(backup).indexOf(PHOTO_BYTES)] ^= 1;
  return expectRefusal(backup, 'damaged');
});

test('refuses an archive that lacks a listed entry', () =>
  expectRefusal(
    zipSync(unzipSync(backup, { filter: ({ name }) => !name.startsWith('files/') })),
    'damaged',
  ));

test('refuses an invalid record', () =>
  expectRefusal(
    editEntry(backup, 'records/animal-1.json', ([animal]) => [{ ...animal, name: '' }]),
    'damaged',
  ));

test('a changed byte anywhere is either refused or harmless', async () => {
  const expected = await device.loadAllRecords();
  const offsets = fc.nat(backup.length - 1);
  await fc.assert(
    fc.asyncProperty(offsets, fc.integer({ min: 1, max: 255 }), async (offset, mask) => {
      const target = await openDevice();
      const result = await target
        .restore(backup.with(offset, backup[offset] ^ mask))
        .catch((error) => error);
      const records = await target.loadAllRecords();
      expect(records.flat()).toEqual(result instanceof RuleError ? [] : expected.flat());
    }),
    { seed: 1, numRuns: 60 },
  );
});
