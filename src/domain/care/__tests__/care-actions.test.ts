import { MissingRecordError } from '@/database/record-writer';
import { loadSettings } from '@/domain/settings/settings';
import { createId } from '@/utils/id';
import { openTestStore } from '@dev/testing/test-store';

import { createCareRecords } from '../care-records';
import { loadCareSubject } from '../care-subject';
import { deleteFeeding, logFeedings, updateFeeding } from '../feeding-actions';
import { logWeight } from '../weight-actions';
import { buildFeeding, loadAll, logDailyFeedings, toInstant } from './care-fixture';

const date = toInstant('2027-05-01T18:00');
let store, animalId;

beforeEach(async () => {
  store = await openTestStore();
  animalId = await store.addAnimal();
});

test('logging twice with one supplied id keeps one feeding', async () => {
  const input = buildFeeding(animalId, { id: createId() });

  await store.run((writer) => logFeedings(writer, [input]));
  await store.run((writer) => logFeedings(writer, [input]));

  expect(await loadAll(store, 'feeding')).toMatchObject([{ id: input.id }]);
});

test('one undo removes every feeding of a batch', async () => {
  const inputs = [buildFeeding(animalId), buildFeeding(await store.addAnimal())];
  const { undo } = await store.write((writer) => logFeedings(writer, inputs));

  await undo();

  expect(await loadAll(store, 'feeding')).toEqual([]);
});

test('a batch with a deleted animal saves nothing and says why', async () => {
  const inputs = [buildFeeding(animalId), buildFeeding(createId())];

  await expect(store.run((writer) => logFeedings(writer, inputs))).rejects.toMatchObject({
    messageKey: 'care.errors.animalDeleted',
  });
  expect(await loadAll(store, 'feeding')).toEqual([]);
});

test('a note for a deleted enclosure is refused', async () => {
  const note = { enclosureId: createId(), date, kind: 'cleaning', text: '' };

  await expect(
    store.run((writer) => createCareRecords(writer, 'note', [note])),
  ).rejects.toMatchObject({ messageKey: 'care.errors.enclosureDeleted' });
});

test('an edit keeps the fields that it does not name', async () => {
  const [id] = await logDailyFeedings(store, animalId, [{ note: 'Struck at once' }]);

  await store.run((writer) => updateFeeding(writer, id, { quantity: 2 }));

  expect(await loadAll(store, 'feeding')).toMatchObject([{ quantity: 2, note: 'Struck at once' }]);
});

test('an edit does not bring a deleted feeding back', async () => {
  const [id] = await logDailyFeedings(store, animalId, [{}]);
  await store.run((writer) => deleteFeeding(writer, id));

  await expect(store.run((writer) => updateFeeding(writer, id, { quantity: 2 }))).rejects.toThrow(
    MissingRecordError,
  );
});

test('an edit is refused once the animal is deleted', async () => {
  const [id] = await logDailyFeedings(store, animalId, [{}]);
  await store.run((writer) => writer.remove('animal', [animalId]));

  await expect(
    store.run((writer) => updateFeeding(writer, id, { quantity: 2 })),
  ).rejects.toMatchObject({ messageKey: 'care.errors.animalDeleted' });
});

test('the unit of a logged weight becomes the setting', async () => {
  await store.run((writer) => logWeight(writer, { animalId, date, grams: 100, unit: 'oz' }));

  expect((await loadSettings(store.database)).weightUnit).toBe('oz');
});

test('a weight in the default unit writes no setting', async () => {
  await store.run((writer) => logWeight(writer, { animalId, date, grams: 100, unit: 'g' }));

  expect(await loadAll(store, 'setting')).toEqual([]);
});

test("an edit form is about the record's animal, whatever the link names", async () => {
  const [id] = await logDailyFeedings(store, animalId, [{}]);
  const target = { id, animalId: await store.addAnimal({ name: 'Atlas' }) };

  expect(await loadCareSubject(store.database, 'feeding', target)).toMatchObject({
    animalId,
    ownerName: 'Juniper',
  });
});

test('a form without an animal is about the only active one', async () => {
  await store.addAnimal({ status: 'archived' });

  expect(await loadCareSubject(store.database, 'weight', {})).toMatchObject({ animalId });
});

test('a form without an animal has no owner when several are active', async () => {
  await store.addAnimal();

  expect(await loadCareSubject(store.database, 'weight', {})).toMatchObject({ ownerName: null });
});

test.each(['id', 'animalId', 'enclosureId'])('an unknown %s has no form', async (name) => {
  expect(await loadCareSubject(store.database, 'note', { [name]: createId() })).toBeNull();
});
