import { createMemoryMediaDirectory } from '@dev/testing/memory-media-directory';

import { ApiError } from '@/api/api-error';
import { MAX_FILE_BYTE_COUNT } from '@/api/sync-api';

import { MediaLibrary } from '../media-library';
import { MediaQueue } from '../media-queue';
import { loadQueueStatus } from '../sync-status';
import { openSyncedDevices } from './sync-fixture';

let server, phone, tablet, setNow, sync, animalId, sender, receiver;

beforeEach(async () => {
  ({ server, phone, tablet, setNow, sync, animalId } = await openSyncedDevices());
  sender = await openMedia(phone);
  receiver = await openMedia(tablet);
});

async function openMedia(store) {
  const files = new Map();
  const library = await MediaLibrary.open(store.database, createMemoryMediaDirectory(files));
  return {
    files,
    library,
    queue: new MediaQueue({ store, api: server, getNow: store.getNow }, library),
  };
}

function importImage(content) {
  return sender.library.importFile(`data:image/jpeg,${content}`, 'image/jpeg');
}

async function addPhoto() {
  const remoteAssetId = await importImage('full-size');
  const thumbnailAssetId = await importImage('small');
  const fields = {
    animalId,
    remoteAssetId,
    thumbnailAssetId,
    takenAt: '2027-05-09T00:00:00.000Z',
    width: 4,
    height: 3,
  };
  return { id: await phone.addRecord('photo', fields), remoteAssetId, thumbnailAssetId };
}

function deletePhoto(photo) {
  return phone.write((writer) => writer.remove('photo', [photo.id]));
}

describe('after the server is restored from a backup', () => {
  async function uploadPhoto() {
    const photo = await addPhoto();
    await sync(phone);
    await sender.queue.uploadBatch();
    return photo;
  }

  it('uploads only the files that the backup lacks', async () => {
    await uploadPhoto();
    const restoreBackup = server.createBackup();
    const lostPhoto = await uploadPhoto();
    restoreBackup();
    const uploadFile = jest.spyOn(server, 'uploadFile');

    await sync(phone);
    await sender.queue.uploadBatch();

    expect(uploadFile.mock.calls.map(([{ assetId }]) => assetId).sort()).toEqual(
      [lostPhoto.remoteAssetId, lostPhoto.thumbnailAssetId].sort(),
    );
  });

  it('uploads a file from a device that had downloaded it', async () => {
    const restoreBackup = server.createBackup();
    const { remoteAssetId } = await uploadPhoto();
    await sync(tablet);
    await receiver.queue.downloadBatch();
    restoreBackup();

    await sync(tablet);
    await receiver.queue.uploadBatch();

    expect(server.files.has(remoteAssetId)).toBe(true);
  });
});

describe('import', () => {
  it('gives the file a URI that survives a restart', async () => {
    const assetId = await importImage('image');
    expect((await openMedia(phone)).library.getUri(assetId)).toBe(`file:///media/${assetId}.jpg`);
  });

  it('refuses a type that the server would refuse', async () => {
    await expect(sender.library.importFile('data:,text', 'text/plain')).rejects.toThrow(
      'unsupportedType',
    );
  });

  it('refuses a file over 25 MB and keeps no copy', async () => {
    const uri = URL.createObjectURL(new Blob([new Uint8Array(MAX_FILE_BYTE_COUNT + 1)]));
    await expect(sender.library.importFile(uri, 'application/pdf')).rejects.toThrow('tooLarge');
    expect(sender.files.size).toBe(0);
  });
});

describe('upload', () => {
  it('sends the thumbnail first', async () => {
    const photo = await addPhoto();
    await sender.queue.uploadBatch();
    expect([...server.files.keys()]).toEqual([photo.thumbnailAssetId, photo.remoteAssetId]);
  });

  it('does not send a file whose form was never saved', async () => {
    await importImage('abandoned');
    await sender.queue.uploadBatch();
    expect(server.files.size).toBe(0);
  });

  it('sends the files of a photo that Undo restored', async () => {
    const { undo } = await deletePhoto(await addPhoto());
    await sender.queue.uploadBatch();
    await undo();
    await sender.queue.uploadBatch();
    expect(server.files.size).toBe(2);
  });

  it('keeps files queued while the server is unreachable', async () => {
    await addPhoto();
    jest.spyOn(server, 'uploadFile').mockRejectedValue(new ApiError('unreachable'));
    await expect(sender.queue.uploadBatch()).rejects.toThrow('unreachable');
    expect(await loadQueueStatus(phone.database)).toMatchObject({ pendingFileCount: 2 });
  });

  it('marks a refused file and sends the others', async () => {
    await addPhoto();
    jest.spyOn(server, 'uploadFile').mockRejectedValueOnce(new ApiError('unsupported_media_type'));
    await sender.queue.uploadBatch();
    expect(await loadQueueStatus(phone.database)).toMatchObject({
      pendingFileCount: 0,
      rejectedFileCount: 1,
    });
  });

  it('retries a file after a server error', async () => {
    await addPhoto();
    jest.spyOn(server, 'uploadFile').mockRejectedValueOnce(new ApiError('storage_full'));
    await sender.queue.uploadBatch();
    setNow('2027-05-09T12:01');
    await sender.queue.uploadBatch();
    expect(server.files.size).toBe(2);
  });

  it('marks a file that is gone from the device', async () => {
    const photo = await addPhoto();
    sender.files.delete(`${photo.remoteAssetId}.jpg`);
    await sender.queue.uploadBatch();
    expect(await loadQueueStatus(phone.database)).toMatchObject({ rejectedFileCount: 1 });
  });
});

describe('download', () => {
  async function sharePhotos() {
    const photos = [await addPhoto(), await addPhoto()];
    await sender.queue.uploadBatch();
    await sync(phone, tablet);
    return photos;
  }

  it('stores the same bytes on the other device', async () => {
    const [photo] = await sharePhotos();
    await receiver.queue.downloadBatch();
    expect(await receiver.files.get(`${photo.remoteAssetId}.jpg`).text()).toBe('full-size');
  });

  it('requests every thumbnail before any photo', async () => {
    const photos = await sharePhotos();
    const download = jest.spyOn(server, 'downloadFile');
    await receiver.queue.downloadBatch();
    const firstIds = download.mock.calls.slice(0, 2).map(([assetId]) => assetId);
    expect(new Set(firstIds)).toEqual(new Set(photos.map((photo) => photo.thumbnailAssetId)));
  });

  it('requests a file that is on screen first', async () => {
    const [photo] = await sharePhotos();
    receiver.library.subscribe(photo.remoteAssetId, () => {});
    const download = jest.spyOn(server, 'downloadFile');
    await receiver.queue.downloadBatch();
    expect(download.mock.calls[0][0]).toBe(photo.remoteAssetId);
  });

  it('notifies a subscriber of its own file only', async () => {
    const [photo] = await sharePhotos();
    const listener = jest.fn();
    receiver.library.subscribe(photo.thumbnailAssetId, listener);
    await receiver.queue.downloadBatch();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('schedules a retry for a file that is not on the server yet', async () => {
    await addPhoto();
    await sync(phone, tablet);
    await receiver.queue.downloadBatch();
    expect(await receiver.queue.downloadBatch()).toBe(1000);
  });

  it('gets a file that reaches the server after its record', async () => {
    const photo = await addPhoto();
    await sync(phone, tablet);
    await receiver.queue.downloadBatch();
    await sender.queue.uploadBatch();
    setNow('2027-05-09T12:01');
    await receiver.queue.downloadBatch();
    expect(receiver.library.getUri(photo.remoteAssetId)).not.toBeNull();
  });
});

describe('cleanup', () => {
  async function launchOn(...days) {
    for (const day of days) await sender.library.deleteOrphans(new Date(`2027-05-${day}T12:00`));
  }

  it("keeps a deleted photo's files for a week", async () => {
    await deletePhoto(await addPhoto());
    await launchOn(10, 16);
    expect(sender.files.size).toBe(2);
  });

  it("deletes a deleted photo's files after a week", async () => {
    await deletePhoto(await addPhoto());
    await launchOn(10, 18);
    expect(sender.files.size).toBe(0);
  });

  it('keeps the files of a restored photo', async () => {
    const { undo } = await deletePhoto(await addPhoto());
    await launchOn(10);
    await undo();
    await launchOn(18, 30);
    expect(sender.files.size).toBe(2);
  });
});
