import * as fc from 'fast-check';

import { ApiError } from '@/api/api-error';
import { loadRow } from '@/database/bulk-rows';
import { buildAnimal } from '@/domain/animals/animal-actions';

import { discardRejectedRecord } from '../outbox';
import { interceptNextReply, loadOutbox, openSyncedDevices } from './sync-fixture';

const OPERATION_NAMES = [
  'save',
  'saveInvalid',
  'remove',
  'discard',
  'sync',
  'syncWithLostReply',
  'syncWithEdit',
];
const CLOCK_TIMES = [
  '2027-05-08T12:00',
  '2027-05-09T12:00',
  '2027-05-09T12:04',
  '2027-05-10T12:00',
];

const operationArbitrary = fc.record({
  name: fc.constantFrom(...OPERATION_NAMES),
  deviceName: fc.constantFrom('phone', 'tablet'),
  clockTime: fc.constantFrom(...CLOCK_TIMES),
  methodName: fc.constantFrom('pushRecords', 'pullRecords'),
});

function applyOperation(devices, { name, deviceName, clockTime, methodName }, index) {
  const { server, sync, animalId, [deviceName]: store } = devices;
  const saveAnimal = (animalName) =>
    store.run((writer) =>
      writer.save('animal', [buildAnimal(animalId, { name: animalName }, writer.now)]),
    );
  const syncWithInterception = async (callback) => {
    const sendRequest = server[methodName];
    interceptNextReply(server, methodName, callback);
    await sync(store).catch(() => {});
    server[methodName] = sendRequest;
  };

  store.setNow(clockTime);
  return {
    save: () => saveAnimal(`Name ${index}`),
    saveInvalid: () => saveAnimal('Invalid'),
    remove: () => store.run((writer) => writer.remove('animal', [animalId])),
    discard: () => discardRejectedRecord(store, animalId),
    sync: () => sync(store),
    syncWithLostReply: () =>
      syncWithInterception(() => Promise.reject(new ApiError('unreachable'))),
    syncWithEdit: () => syncWithInterception(() => saveAnimal(`Name ${index}`)),
  }[name]();
}

it('leaves two devices with the same record after any sequence of edits and faults', async () => {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { maxLength: 20, size: 'max' }),
    async (operations) => {
      const devices = await openSyncedDevices();
      const { server, phone, tablet, sync, animalId } = devices;
      server.getRejectionReason = (record) => (record.data?.name === 'Invalid' ? 'invalid' : null);
      for (const [index, operation] of operations.entries())
        await applyOperation(devices, operation, index);

      await sync(phone, tablet);
      for (const store of [phone, tablet]) await discardRejectedRecord(store, animalId);
      await sync(phone, tablet, phone);

      expect([...(await loadOutbox(phone)), ...(await loadOutbox(tablet))]).toEqual([]);
      expect(await loadRow(phone.database, 'animal', animalId)).toEqual(
        await loadRow(tablet.database, 'animal', animalId),
      );
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 200 });
});
