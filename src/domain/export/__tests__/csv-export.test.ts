import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import { RECORD_TYPES, type RecordType } from '@/database/record-types';
import '@/i18n';
import { createId } from '@/utils/id';
import { collectBytes } from '@dev/testing/memory-file';
import { openTestStore, type TestStore } from '@dev/testing/test-store';

import { exportCsv, exportCsvArchive } from '../csv-export';
import { CancelledError } from '../../progress';
import { PAGE_ROW_COUNT } from '../record-pages';

let store: TestStore;
beforeEach(async () => {
  store = await openTestStore();
});

function exportBytes(type: RecordType) {
  return collectBytes((write) => exportCsv(store.database, type, write));
}

async function exportRows(type: RecordType) {
  const text = strFromU8(await exportBytes(type));
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

/** Each weight is heavier and earlier than the one before it. */
async function addWeights(count: number) {
  const animalId = await store.addAnimal();
  const weights = Array.from({ length: count }, (_, index) => ({
    id: createId(),
    animalId,
    date: new Date(Date.UTC(2027, 0, -index)).toISOString(),
    grams: index + 1,
  }));
  await store.run((writer) => writer.save('weight', weights));
}

test('starts with a byte order mark, so that Excel keeps accents', async () => {
  expect([...(await exportBytes('animal')).slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('keeps accents, quotes, commas and line breaks', async () => {
  const notes = 'Größe: "groß", 🐍\nsecond line';
  await store.addAnimal({ notes });
  expect(await exportRows('animal')).toMatchObject([{ Notes: notes }]);
});

test.each(['=1+1', '+1', '-het', '@home', '\tx', '\rx', '=1\n2', "'=1"])(
  'marks the note %j as text',
  async (text) => {
    const animalId = await store.addAnimal();
    const date = '2027-05-01T12:00:00.000Z';
    await store.addRecord('note', { animalId, date, kind: 'general', text });
    expect(await exportRows('note')).toMatchObject([{ Note: `'${text}` }]);
  },
);

test('keeps a negative number a number', async () => {
  const reading = { enclosureId: createId(), at: '2027-05-01T12:00:00.000Z', tempC: -2.5 };
  await store.addRecord('envReading', { ...reading, source: 'manual' });
  expect(await exportRows('envReading')).toMatchObject([{ 'Temperature (°C)': '-2.5' }]);
});

test('names an archived parent beside its id', async () => {
  const sireId = await store.addAnimal({ name: 'Zeus', status: 'archived' });
  await store.addAnimal({ name: 'Apollo', sireId });
  const [apollo] = await exportRows('animal');
  expect(apollo).toMatchObject({ Sire: 'Zeus', 'Sire record ID': sireId });
});

test.each([
  ['year', '2025-01-01', '2025'],
  ['month', '2025-06-01', '2025-06'],
  ['day', '2025-12-01', '2025-12-01'],
] as const)('writes a hatch date to the %s', async (hatchDatePrecision, hatchDate, expected) => {
  await store.addAnimal({ hatchDate, hatchDatePrecision });
  expect(await exportRows('animal')).toMatchObject([{ 'Hatch date': expected }]);
});

test('writes an evening weight on its local day', async () => {
  const date = new Date('2026-12-01T21:30').toISOString();
  await store.addRecord('weight', { animalId: await store.addAnimal(), date, grams: 1.4 });
  expect(await exportRows('weight')).toMatchObject([
    { Date: '2026-12-01 21:30:00', Animal: 'Juniper', 'Weight (g)': '1.4' },
  ]);
});

test('gives a sale its derived total and balance', async () => {
  const sale = { soldOn: '2027-05-01', buyerLabel: 'Sam', state: 'confirmed', currency: 'USD' };
  const saleId = await store.addRecord('sale', sale);
  await store.addRecord('saleLine', { saleId, description: 'Tub', price: '0.30' });
  const at = '2027-05-01T12:00:00.000Z';
  await store.addRecord('payment', { saleId, at, amount: '0.10', method: '' });
  expect(await exportRows('sale')).toMatchObject([{ Total: '0.3', Balance: '0.2' }]);
});

test('sorts by date across pages', async () => {
  await addWeights(PAGE_ROW_COUNT + 2);
  const grams = (await exportRows('weight')).map((row) => Number(row['Weight (g)']));
  expect(grams).toEqual(Array.from({ length: PAGE_ROW_COUNT + 2 }, (_, i) => i + 1).reverse());
});

test('leaves out the records of a deleted animal', async () => {
  const date = '2027-05-01T12:00:00.000Z';
  await store.addRecord('weight', { animalId: createId(), date, grams: 5 });
  expect(await exportRows('weight')).toEqual([]);
});

test('reports progress after each page', async () => {
  await addWeights(PAGE_ROW_COUNT * 2);
  const onProgress = jest.fn();
  await exportCsv(store.database, 'weight', async () => {}, { onProgress });
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('stops when it is cancelled', async () => {
  await addWeights(1);
  const options = { signal: AbortSignal.abort() };
  await expect(exportCsv(store.database, 'weight', async () => {}, options)).rejects.toThrow(
    CancelledError,
  );
});

test('the archive holds one file for each record type', async () => {
  const files = unzipSync(await collectBytes((write) => exportCsvArchive(store.database, write)));
  expect(Object.keys(files)).toHaveLength(RECORD_TYPES.length);
});

test('a file in the archive equals its single export', async () => {
  await addWeights(PAGE_ROW_COUNT + 1);
  const files = unzipSync(await collectBytes((write) => exportCsvArchive(store.database, write)));
  expect(files['Weights.csv']).toEqual(await exportBytes('weight'));
});
