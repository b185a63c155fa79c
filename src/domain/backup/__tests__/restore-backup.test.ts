import { unzipSync, zipSync } from 'fflate';

import { updateAnimal } from '@/domain/animals/animal-actions';
import { CancelledError } from '@/domain/progress';
import { PAGE_ROW_COUNT } from '@/domain/export/record-pages';
import { loadSettings, saveSetting } from '@/domain/settings/settings';
import { loadNextUploads } from '@/sync/media-queries';
import { createId } from '@/utils/id';
import { syncStores } from '@dev/testing/sync-stores';

import { openDevice } from './backup-fixture';

let source;
let target;
beforeEach(async () => {
  source = await openDevice();
  target = await openDevice();
});

function renameAnimal({ store }, animalId, name, localTime) {
  store.setNow(localTime);
  return store.run((writer) => updateAnimal(writer, animalId, { name }));
}

describe('into a new account', () => {
  test('every record is identical, with its stamp', async () => {
    const genes = [
      {
        name: 'Clown',
        locus: 'Clown',
        inheritance: 'recessive',
        copyCount: 1,
        probabilityPercent: 66,
      },
    ];
    const animalId = await source.store.addAnimal({ name: 'Žofia 🐍', notes: '["a"]', genes });
    const weights = Array.from({ length: PAGE_ROW_COUNT + 1 }, (_, index) => ({
      id: createId(),
      animalId,
      date: '2027-05-01T12:00:00.000Z',
      grams: index + 0.1,
    }));
    await source.store.run((writer) => writer.save('weight', weights));
    target.store.setNow('2028-01-01T12:00');

    await target.restore(await source.backUp());

    expect(await target.loadAllRecords()).toEqual(await source.loadAllRecords());
  });

  test('the records are queued for the server with their own stamps', async () => {
    await source.store.addAnimal();
    target.store.setNow('2028-01-01T12:00');
    await target.restore(await source.backUp());
    expect(await target.loadTable('outbox')).toEqual(await source.loadTable('outbox'));
  });

  test('a photo is identical, also when it contains ZIP signatures', async () => {
    const bytes = zipSync({ 'inner.txt': new Uint8Array(40) });
    const { assetId } = await source.addPhoto(bytes);
    await target.restore(await source.backUp());
    expect(await target.readAsset(assetId)).toEqual(bytes);
  });

  test('a photo is queued for upload', async () => {
    const { assetId } = await source.addPhoto();
    await target.restore(await source.backUp());
    expect(await loadNextUploads(target.store.database, [], 10)).toMatchObject([{ assetId }]);
  });

  test('units are restored, and privacy toggles stay off', async () => {
    await source.store.run(async (writer) => {
      await saveSetting(writer, 'weightUnit', 'oz');
      await saveSetting(writer, 'shareQuality', true);
      await saveSetting(writer, 'shareTrends', true);
    });
    await target.restore(await source.backUp(), { includesDeleted: true });
    expect(await loadSettings(target.store.database)).toMatchObject({
      weightUnit: 'oz',
      shareQuality: false,
      shareTrends: false,
    });
  });

  test('a backup that was unpacked and compressed again restores', async () => {
    await source.addPhoto();
    await target.restore(zipSync({ Backup: unzipSync(await source.backUp()) }));
    expect(await target.loadAllRecords()).toEqual(await source.loadAllRecords());
  });

  test('cancelling after the last page leaves no record and no file', async () => {
    await source.addPhoto();
    const controller = new AbortController();
    const onProgress = (fraction) => fraction === 1 && controller.abort();

    const restoring = target.restore(await source.backUp(), {
      onProgress,
      signal: controller.signal,
    });

    await expect(restoring).rejects.toThrow(CancelledError);
    expect([(await target.loadAllRecords()).flat(), target.blobs.size]).toEqual([[], 0]);
  });
});

describe('into an account that has the records', () => {
  test('a second restore writes nothing', async () => {
    await source.store.addAnimal();
    const backup = await source.backUp();
    await target.restore(backup);
    expect(await target.restore(backup)).toBe(0);
  });

  test('an edit made after the backup stays', async () => {
    const animalId = await source.store.addAnimal();
    const backup = await source.backUp();
    await renameAnimal(source, animalId, 'Later', '2027-05-10T12:00');
    await source.restore(backup);
    expect(await source.loadTable('animal')).toMatchObject([{ name: 'Later' }]);
  });

  test('a later version in the backup replaces the record', async () => {
    const animalId = await source.store.addAnimal();
    await syncStores(source.store, target.store);
    await renameAnimal(source, animalId, 'Later', '2027-05-10T12:00');
    await target.restore(await source.backUp());
    expect(await target.loadTable('animal')).toMatchObject([{ name: 'Later' }]);
  });

  test('a file that was uploaded before is queued again', async () => {
    const { assetId } = await source.addPhoto();
    await source.restore(await source.backUp());
    expect(await loadNextUploads(source.store.database, [], 10)).toMatchObject([{ assetId }]);
  });

  test('a file that the device lost is stored again', async () => {
    const { assetId } = await source.addPhoto(new Uint8Array([7]));
    const backup = await source.backUp();
    source.blobs.clear();
    await source.restore(backup);
    expect(await source.readAsset(assetId)).toEqual(new Uint8Array([7]));
  });
});

test('a cleanup during a restore spares the file of a photo that returns', async () => {
  const expired = await source.addPhoto();
  const missing = await source.addPhoto();
  const backup = await source.backUp();
  await source.store.run((writer) => writer.remove('photo', [expired.photoId, missing.photoId]));
  await source.media.discardFiles([missing.assetId]);
  await source.media.deleteOrphans(new Date('2027-05-09T12:00'));
  jest
    .spyOn(source.media, 'storeFile')
    .mockImplementation(() => source.media.deleteOrphans(new Date('2027-06-09T12:00')));

  await source.restore(backup, { includesDeleted: true });

  expect(source.media.getUri(expired.assetId)).not.toBeNull();
});

describe('a photo that was deleted after the backup', () => {
  let backup;
  let photo;
  beforeEach(async () => {
    photo = await source.addPhoto();
    backup = await source.backUp();
    source.store.setNow('2027-05-10T12:00');
    await source.store.run((writer) => writer.remove('photo', [photo.photoId]));
    await source.media.discardFiles([photo.assetId]);
  });

  test('is counted by the check', async () => {
    const { outcomeCounts } = await source.check(backup);
    expect(outcomeCounts).toEqual({ missing: 0, newer: 0, current: 1, deleted: 1 });
  });

  test('stays deleted by default, without its file', async () => {
    await source.restore(backup);
    expect([await source.loadTable('photo'), source.blobs.size]).toEqual([[], 0]);
  });

  test('returns on every device when the keeper asks for it', async () => {
    await syncStores(source.store, target.store);
    await source.restore(backup, { includesDeleted: true });
    await syncStores(source.store, target.store);
    expect(await target.loadTable('photo')).toMatchObject([{ id: photo.photoId }]);
  });
});
