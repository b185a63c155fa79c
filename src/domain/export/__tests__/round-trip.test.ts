import * as fc from 'fast-check';

import { truncateHatchDate } from '@/domain/animals/hatch-date';
import { importFile } from '@/domain/import/__tests__/import-fixture';
import '@/i18n';
import { createId } from '@/utils/id';
import { collectBytes } from '@dev/testing/memory-file';
import { openTestStore } from '@dev/testing/test-store';

import { exportCsv } from '../csv-export';

const FRAGMENTS = ['=', '+', '-', '@', "'", '"', ',', ';', '\t', '\n', '\r\n', ' ', 'é', '🐍'];
const WORDS = ['Juniper', 'n/a', '?', '007', '1e5', '2025-06-14', 'TRUE', 'Total', 'Refused'];

// Forms trim their text and store an empty optional field as null.
const texts = fc
  .array(fc.constantFrom(...FRAGMENTS, ...WORDS), { minLength: 1, maxLength: 5 })
  .map((parts) => parts.join('').trim())
  .filter((text) => text !== '');
const optionalTexts = fc.option(texts, { freq: 3 });
const dates = fc.date({
  min: new Date('1995-01-01'),
  max: new Date('2027-05-01'),
  noInvalidDate: true,
});
const days = dates.map((date) => date.toISOString().slice(0, 10));
// A CSV holds the local time to the second.
const instants = fc
  .tuple(days, fc.constantFrom('00:00:00', '09:05:07', '12:00:00', '23:59:59'))
  .map(([day, time]) => new Date(`${day}T${time}`).toISOString());
const amounts = fc.integer({ min: 1, max: 9_999_999 }).map((value) => value / 1000);

const genes = fc.record({
  name: texts,
  locus: texts,
  inheritance: fc.constantFrom('recessive', 'incomplete_dominant', 'dominant'),
  copyCount: fc.constantFrom(1, 2),
  probabilityPercent: fc.constantFrom(100, 66.67, 50),
});

const animals = fc.record({
  name: texts,
  referenceCode: optionalTexts,
  speciesName: fc.oneof(fc.constantFrom('', 'Ball python'), texts),
  scientificName: optionalTexts,
  taxonId: fc.option(fc.constant('32158')),
  morph: optionalTexts,
  genes: fc.option(fc.array(genes, { minLength: 1, maxLength: 2 })),
  sex: fc.constantFrom('male', 'female', 'unknown'),
  status: fc.constantFrom('active', 'archived', 'sold', 'deceased'),
  acquiredDate: fc.option(days),
  deceasedOn: fc.option(days),
  notes: optionalTexts,
});

const entries = fc.record({
  animal: animals,
  hatch: fc.option(fc.tuple(days, fc.constantFrom('day', 'month', 'year'))),
  enclosure: fc.option(fc.record({ name: texts, rackName: optionalTexts })),
  hasParents: fc.boolean(),
  weights: fc.array(fc.record({ date: instants, grams: amounts, note: optionalTexts }), {
    minLength: 1,
    maxLength: 3,
  }),
  feedings: fc.array(
    fc.record({
      date: instants,
      foodLabel: fc.oneof(fc.constant(''), texts),
      quantity: fc.oneof(fc.constant(0), amounts),
      accepted: fc.constantFrom('eaten', 'refused', 'regurgitated'),
      note: optionalTexts,
    }),
    { minLength: 1, maxLength: 3 },
  ),
});

async function createCollection(collection) {
  const store = await openTestStore();
  const sireId = await store.addAnimal({ name: 'Parent', sex: 'male', status: 'archived' });
  const damId = await store.addAnimal({ name: 'Parent', sex: 'female' });
  for (const { animal, hatch, enclosure, hasParents, weights, feedings } of collection) {
    const animalId = await store.addAnimal({
      ...animal,
      ...(hatch && { hatchDate: truncateHatchDate(...hatch), hatchDatePrecision: hatch[1] }),
      ...(hasParents && { sireId, damId }),
      enclosureId: enclosure && (await store.addRecord('enclosure', { ...enclosure, kind: 'tub' })),
    });
    const addIds = (records) => records.map((record) => ({ ...record, animalId, id: createId() }));
    await store.run(async (writer) => {
      await writer.save('weight', addIds(weights));
      await writer.save('feeding', addIds(feedings));
    });
  }
  return store;
}

function loadValues({ database }) {
  const loadTable = (type) => database.selectFrom(type).selectAll().orderBy('id').execute();
  return Promise.all(['animal', 'weight', 'feeding'].map(loadTable));
}

test('animals, weights and feedings import back to the values that were exported', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(entries, { minLength: 1, maxLength: 4 }), async (collection) => {
      const source = await createCollection(collection);
      const target = await openTestStore();

      for (const type of ['animal', 'weight', 'feeding']) {
        const file = await collectBytes((write) => exportCsv(source.database, type, write));
        await importFile(target, file);
      }

      expect(await loadValues(target)).toEqual(await loadValues(source));
    }),
    { seed: 20270509, numRuns: 60, endOnFailure: true },
  );
});
