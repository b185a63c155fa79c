import { createId } from '@/utils/id';

import { loadRejections } from '../rejections';
import { openSyncedDevices } from './sync-fixture';

const date = '2027-05-09T00:00:00.000Z';

it('names a rejected record by its animal and its own text', async () => {
  const { server, phone, sync, animalId } = await openSyncedDevices();
  server.getRejectionReason = () => 'data.quantity: Too big';
  await phone.addRecord('feeding', {
    animalId,
    date,
    foodLabel: 'Rat',
    quantity: 1,
    accepted: 'eaten',
  });
  await sync(phone);
  expect(await loadRejections(phone.database)).toMatchObject([
    { kind: 'record', type: 'feeding', labels: ['Juniper', 'Rat'] },
  ]);
});

it('lists a photo once when both of its files were refused', async () => {
  const { phone, animalId } = await openSyncedDevices();
  const [remoteAssetId, thumbnailAssetId] = [createId(), createId()];
  const file = {
    fileName: 'a.jpg',
    contentType: 'image/jpeg',
    byteCount: 1,
    isUploaded: 0,
    rejectionReason: 'payload_too_large',
  };
  const files = [remoteAssetId, thumbnailAssetId].map((assetId) => ({ ...file, assetId }));
  await phone.database.insertInto('mediaFile').values(files).execute();
  await phone.addRecord('photo', {
    animalId,
    remoteAssetId,
    thumbnailAssetId,
    takenAt: date,
    width: 1,
    height: 1,
  });
  expect(await loadRejections(phone.database)).toMatchObject([{ kind: 'file', type: 'photo' }]);
});
