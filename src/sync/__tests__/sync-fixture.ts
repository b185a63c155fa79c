import { syncStore } from '@dev/testing/sync-stores';
import { openTestDevices } from '@dev/testing/test-devices';

import { loadRow } from '@/database/bulk-rows';

/** Two devices that have both synced one animal named Juniper. */
export async function openSyncedDevices() {
  const devices = await openTestDevices();
  const sync = async (...stores) => {
    for (const store of stores) await syncStore(store, devices.server);
  };
  const animalId = await devices.phone.addAnimal({ name: 'Juniper' });
  await sync(devices.phone, devices.tablet);
  return { ...devices, sync, animalId };
}

export function renameAnimal(store, animalId, name) {
  return store.run((writer) => writer.update('animal', [animalId], { name }));
}

export async function loadName(store, animalId) {
  return (await loadRow(store.database, 'animal', animalId))?.name ?? null;
}

export function loadOutbox(store) {
  return store.database.selectFrom('outbox').selectAll().execute();
}

export function saveNotes(store, noteCount, text = 'Note') {
  const notes = Array.from({ length: noteCount }, (_, index) => ({
    id: `00000000-0000-7000-8000-${String(index).padStart(12, '0')}`,
    date: '2027-05-01T00:00:00.000Z',
    kind: 'general',
    text,
  }));
  return store.run((writer) => writer.save('note', notes));
}

/** Runs `callback` after the server handled the next request and before the device sees the reply. */
export function interceptNextReply(server, methodName, callback) {
  const sendRequest = server[methodName].bind(server);
  server[methodName] = async (...parameters) => {
    server[methodName] = sendRequest;
    const reply = await sendRequest(...parameters);
    await callback();
    return reply;
  };
}
