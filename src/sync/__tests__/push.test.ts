import { ApiError } from '@/api/api-error';
import { buildAnimal } from '@/domain/animals/animal-actions';
import { deriveId } from '@/utils/id';

import { discardRejectedRecord, MAX_BATCH_BYTE_COUNT, requeueRejections } from '../outbox';
import {
  interceptNextReply,
  loadName,
  loadOutbox,
  openSyncedDevices,
  renameAnimal,
  saveNotes,
} from './sync-fixture';

let server, phone, tablet, setNow, sync, animalId;

beforeEach(async () => {
  ({ server, phone, tablet, setNow, sync, animalId } = await openSyncedDevices());
});

function dropReply() {
  throw new ApiError('unreachable');
}

describe('push', () => {
  it('clears the outbox once the server has the records', async () => {
    expect(await loadOutbox(phone)).toEqual([]);
  });

  it('sends an absent value as null', async () => {
    expect(server.records.get(animalId).record.data).toMatchObject({ morph: null, genes: null });
  });

  it('deletes a record on the other device', async () => {
    await phone.run((writer) => writer.remove('animal', [animalId]));
    await sync(phone, tablet);
    expect(await loadName(tablet, animalId)).toBeNull();
  });

  it('restores a synced deletion on the other device after Undo', async () => {
    const { undo } = await phone.write((writer) => writer.remove('animal', [animalId]));
    await sync(phone, tablet);
    await undo();
    await sync(phone, tablet);
    expect(await loadName(tablet, animalId)).toBe('Juniper');
  });

  it('sends at most 1,000 records in a batch', async () => {
    await saveNotes(phone, 2001);
    const push = jest.spyOn(server, 'pushRecords');
    await sync(phone);
    expect(push.mock.calls.map(([records]) => records.length)).toEqual([1000, 1000, 1]);
  });

  it('splits a batch that exceeds the byte limit', async () => {
    await saveNotes(phone, 400, '蛇'.repeat(1000));
    const push = jest.spyOn(server, 'pushRecords');
    await sync(phone);
    const byteCounts = push.mock.calls.map(([records]) =>
      Buffer.byteLength(records.map((record) => JSON.stringify(record)).join('')),
    );
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_BATCH_BYTE_COUNT);
    expect(server.records.size).toBe(401);
  });

  it('keeps a change queued when the reply is lost', async () => {
    await renameAnimal(phone, animalId, 'Basil');
    interceptNextReply(server, 'pushRecords', dropReply);
    await expect(sync(phone)).rejects.toThrow('unreachable');
    expect(await loadOutbox(phone)).toHaveLength(1);
  });

  it('does not overwrite a later edit when it repeats a push whose reply was lost', async () => {
    await renameAnimal(phone, animalId, 'Basil');
    interceptNextReply(server, 'pushRecords', dropReply);
    await sync(phone).catch(() => {});
    setNow('2027-05-09T13:00');
    await renameAnimal(tablet, animalId, 'Clover');
    await sync(tablet, phone);
    expect(await loadName(phone, animalId)).toBe('Clover');
  });

  it('keeps an edit that is made while its record is in flight', async () => {
    await renameAnimal(phone, animalId, 'Basil');
    interceptNextReply(server, 'pushRecords', () => renameAnimal(phone, animalId, 'Clover'));
    await sync(phone, phone, tablet);
    expect(await loadName(tablet, animalId)).toBe('Clover');
  });

  it('still pulls when the server refuses the whole batch', async () => {
    const otherId = await tablet.addAnimal({ name: 'Clover' });
    await sync(tablet);
    await renameAnimal(phone, animalId, 'Basil');
    jest.spyOn(server, 'pushRecords').mockRejectedValue(new ApiError('storage_limit_exceeded'));
    await expect(sync(phone)).rejects.toThrow('storage_limit_exceeded');
    expect(await loadName(phone, otherId)).toBe('Clover');
  });
});

describe('conflicts', () => {
  it('keeps the later edit when the earlier one syncs last', async () => {
    await renameAnimal(phone, animalId, 'Earlier');
    setNow('2027-05-09T13:00');
    await renameAnimal(tablet, animalId, 'Later');
    await sync(tablet, phone);
    expect(await loadName(phone, animalId)).toBe('Later');
  });

  it('takes the stored record on a tie', async () => {
    await renameAnimal(phone, animalId, 'Second');
    await renameAnimal(tablet, animalId, 'First');
    await sync(tablet, phone);
    expect(await loadName(phone, animalId)).toBe('First');
  });

  it('takes a winning version that the pull skipped for a pending edit', async () => {
    setNow('2027-05-09T13:00');
    await renameAnimal(tablet, animalId, 'Later');
    await sync(tablet);
    phone.setNow('2027-05-09T12:30');
    interceptNextReply(server, 'pullRecords', () => renameAnimal(phone, animalId, 'Earlier'));
    await sync(phone, phone);
    expect(await loadName(phone, animalId)).toBe('Later');
  });

  it('keeps a live stored record against a later create-only push', async () => {
    const hatchlingId = deriveId('hatchling', 'egg');
    const saveHatchling = (writer) =>
      writer.save('animal', [buildAnimal(hatchlingId, { name: 'Egg 1' }, writer.now)], {
        isCreateOnly: true,
      });
    await tablet.run(saveHatchling);
    await renameAnimal(tablet, hatchlingId, 'Pip');
    setNow('2027-05-10T12:00');
    await phone.run(saveHatchling);
    await sync(tablet, phone);
    expect(await loadName(phone, hatchlingId)).toBe('Pip');
  });
});

describe('rejected records', () => {
  beforeEach(async () => {
    server.getRejectionReason = (record) => (record.data?.name === 'Bad' ? 'name: invalid' : null);
    setNow('2027-05-09T13:00');
    await renameAnimal(phone, animalId, 'Bad');
  });

  it('keeps the record with its reason', async () => {
    await sync(phone);
    expect(await loadName(phone, animalId)).toBe('Bad');
    expect(await loadOutbox(phone)).toMatchObject([{ rejectionReason: 'name: invalid' }]);
  });

  it('stores the rest of the batch', async () => {
    const otherId = await phone.addAnimal({ name: 'Clover' });
    await sync(phone, tablet);
    expect(await loadName(tablet, otherId)).toBe('Clover');
  });

  it('does not send the record again', async () => {
    await sync(phone);
    const push = jest.spyOn(server, 'pushRecords');
    await sync(phone);
    expect(push).not.toHaveBeenCalled();
  });

  it('sends the record again on request', async () => {
    await sync(phone);
    server.getRejectionReason = () => null;
    await requeueRejections(phone);
    await sync(phone, tablet);
    expect(await loadName(tablet, animalId)).toBe('Bad');
  });

  it('sends a fix that is made while the bad version is in flight', async () => {
    interceptNextReply(server, 'pushRecords', () => renameAnimal(phone, animalId, 'Fixed'));
    await sync(phone, phone, tablet);
    expect(await loadName(tablet, animalId)).toBe('Fixed');
  });

  it("restores the server's version, even one that the pull skipped", async () => {
    await sync(phone);
    await renameAnimal(tablet, animalId, 'Clover');
    await sync(tablet, phone);
    await discardRejectedRecord(phone, animalId);
    await sync(phone, tablet);
    expect([await loadName(phone, animalId), await loadName(tablet, animalId)]).toEqual([
      'Clover',
      'Clover',
    ]);
  });

  it('removes a discarded record that the server never stored', async () => {
    const newId = await phone.addAnimal({ name: 'Bad' });
    await sync(phone);
    await discardRejectedRecord(phone, newId);
    await sync(phone);
    expect(await loadName(phone, newId)).toBeNull();
  });

  it('keeps a fix that is made after a discard and before the next sync', async () => {
    await sync(phone);
    await discardRejectedRecord(phone, animalId);
    await renameAnimal(phone, animalId, 'Fixed');
    await sync(phone, tablet);
    expect(await loadName(tablet, animalId)).toBe('Fixed');
  });
});
