import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { RECORD_TYPES } from '@/database/record-types';
import { MediaLibrary } from '@/sync/media-library';
import { createId } from '@/utils/id';
import { collectBytes, openMemoryFile } from '@dev/testing/memory-file';
import { createMemoryMediaDirectory } from '@dev/testing/memory-media-directory';
import { openTestStore } from '@dev/testing/test-store';

import { checkBackup } from '../check-backup';
import { createBackup } from '../create-backup';
import { restoreBackup } from '../restore-backup';

/** An account on one device, with real SQLite and its files in memory. */
export async function openDevice() {
  const store = await openTestStore();
  const { database } = store;
  const blobs = new Map();
  const media = await MediaLibrary.open(database, createMemoryMediaDirectory(blobs));
  const readBytes = (uri) => blobs.get(uri.split('/').pop()).bytes();
  const check = (bytes) => checkBackup(database, openMemoryFile(bytes));

  return {
    store,
    media,
    blobs,
    check,
    readAsset: (assetId) => readBytes(media.getUri(assetId)),
    backUp: () =>
      collectBytes((write) =>
        createBackup({ database, media, readBytes, now: store.getNow() }, write),
      ),
    restore: async (bytes, options = {}) =>
      restoreBackup({ store, media }, await check(bytes), { includesDeleted: false, ...options }),
    loadTable: (table) => database.selectFrom(table).selectAll().orderBy('id').execute(),
    loadAllRecords: () =>
      Promise.all(
        RECORD_TYPES.map((type) => database.selectFrom(type).selectAll().orderBy('id').execute()),
      ),
    async addPhoto(bytes = new Uint8Array([1, 2, 3])) {
      const assetId = createId();
      await media.storeFile(assetId, { bytes, contentType: 'image/jpeg' }, true);
      const photoId = await store.addRecord('photo', {
        animalId: await store.addAnimal(),
        remoteAssetId: assetId,
        takenAt: store.getNow().toISOString(),
        width: 1,
        height: 1,
      });
      return { assetId, photoId };
    },
  };
}

/** Replaces one JSON entry, with a correct checksum. */
export function editEntry(archive, name, edit) {
  const entries = unzipSync(archive);
  const json = edit(JSON.parse(strFromU8(entries[name])));
  return zipSync({ ...entries, [name]: strToU8(JSON.stringify(json)) });
}
