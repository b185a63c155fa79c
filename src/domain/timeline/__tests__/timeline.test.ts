import * as fc from 'fast-check';

import { openTestStore } from '@dev/testing/test-store';

import { toInstant } from '../../care/__tests__/care-fixture';
import { loadTimeline, TIMELINE_PAGE_SIZE } from '../timeline';

const NO_FILTER = { animalId: null, type: null, firstDay: null, lastDay: null };
const FIELDS = {
  feeding: { foodLabel: 'Small rat', quantity: 1, accepted: 'eaten' },
  weight: { grams: 100 },
  shed: { quality: 'complete' },
  healthEvent: { type: 'vet', description: 'Check-up' },
  note: { kind: 'general', text: 'Active at night' },
  photo: { width: 4, height: 3 },
};

let store;
let animalId;

beforeEach(async () => {
  store = await openTestStore();
  animalId = await store.addAnimal();
});

function addEntry(type, localTime, fields = {}) {
  const dateField = type === 'photo' ? 'takenAt' : 'date';
  return store.addRecord(type, {
    animalId,
    [dateField]: toInstant(localTime),
    ...FIELDS[type],
    ...fields,
  });
}

async function loadAllEntries(filter) {
  const entries = [];
  let cursor = null;
  do {
    const page = await loadTimeline(store.database, cursor, { ...NO_FILTER, ...filter });
    entries.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return entries;
}

const loadIds = async (filter) => (await loadAllEntries(filter)).map((entry) => entry.id);

test('records of every type and photos are listed newest first', async () => {
  const types = Object.keys(FIELDS);
  for (const [index, type] of types.entries()) await addEntry(type, `2027-05-0${index + 1}T12:00`);

  const entries = await loadAllEntries({ animalId });

  expect(entries.map((entry) => entry.type)).toEqual(types.reverse());
});

test("an animal's timeline leaves out other animals", async () => {
  await addEntry('shed', '2027-05-01T12:00', { animalId: await store.addAnimal() });

  expect(await loadIds({ animalId })).toEqual([]);
});

test('the type filter keeps one type', async () => {
  await addEntry('shed', '2027-05-01T12:00');
  const weightId = await addEntry('weight', '2027-05-02T12:00');

  expect(await loadIds({ animalId, type: 'weight' })).toEqual([weightId]);
});

test('the date filter includes both of its local days', async () => {
  await addEntry('shed', '2027-05-01T23:59');
  const firstId = await addEntry('shed', '2027-05-02T00:00');
  const lastId = await addEntry('shed', '2027-05-03T23:59');
  await addEntry('shed', '2027-05-04T00:00');

  const ids = await loadIds({ animalId, firstDay: '2027-05-02', lastDay: '2027-05-03' });

  expect(ids).toEqual([lastId, firstId]);
});

test('paging lists each record once, also when many share an instant', async () => {
  const recordArbitrary = fc.record({
    type: fc.constantFrom('feeding', 'weight', 'shed'),
    day: fc.integer({ min: 1, max: 3 }),
  });
  const recordsArbitrary = fc.array(recordArbitrary, {
    maxLength: 3 * TIMELINE_PAGE_SIZE,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(recordsArbitrary, async (records) => {
      animalId = await store.addAnimal();
      const keys = [];
      for (const { type, day } of records) {
        keys.push(`${day} ${await addEntry(type, `2027-05-0${day}T12:00`)}`);
      }
      const expectedIds = keys
        .sort()
        .reverse()
        .map((key) => key.slice(2));
      expect(await loadIds({ animalId })).toEqual(expectedIds);
    }),
    { seed: 1, numRuns: 10 },
  );
});

test('a weight carries the weight before it, also when it was backdated', async () => {
  await addEntry('weight', '2027-05-03T12:00', { grams: 130 });
  await addEntry('weight', '2027-05-01T12:00', { grams: 100 });

  const entries = await loadAllEntries({ animalId });

  expect(entries.map((entry) => entry.record.previousGrams)).toEqual([100, null]);
});

test('the interval of a meal skips refusals', async () => {
  await addEntry('feeding', '2027-04-20T12:00');
  await addEntry('feeding', '2027-04-27T12:00', { accepted: 'refused' });
  await addEntry('feeding', '2027-05-04T12:00');

  const [latest] = await loadAllEntries({ animalId });

  expect(latest.record.previousMealAt).toBe(toInstant('2027-04-20T12:00'));
});

test('the history of all animals names the animal of each record', async () => {
  await addEntry('shed', '2027-05-01T12:00');
  await addEntry('shed', '2027-05-02T12:00', { animalId: await store.addAnimal({ name: 'Rio' }) });

  const entries = await loadAllEntries({});

  expect(entries.map((entry) => entry.animal.name)).toEqual(['Rio', 'Juniper']);
});

test("a deleted animal's offline record is hidden until the animal returns", async () => {
  const { undo } = await store.write((writer) => writer.remove('animal', [animalId]));
  const shedId = await addEntry('shed', '2027-05-01T12:00');
  expect(await loadIds({})).toEqual([]);

  await undo();

  expect(await loadIds({})).toEqual([shedId]);
});
