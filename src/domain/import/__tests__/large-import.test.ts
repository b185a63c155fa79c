import { addCalendarDays } from '@/utils/calendar-date';
import { openTestStore, type TestStore } from '@dev/testing/test-store';

import { CancelledError } from '../../progress';
import { setFeedingInterval } from '../../tasks/feed-schedule';
import { importRows, WRITE_BATCH_SIZE } from '../import-actions';
import { MAX_ANIMAL_ROW_COUNT } from '../import-setup';
import { importFile, readSetup } from './import-fixture';

const ROW_COUNT = WRITE_BATCH_SIZE * 2 + 1;

const FEEDING_LOG = [
  'Animal,Date,Food',
  ...Array.from(
    { length: ROW_COUNT },
    (_, index) => `Juniper,${addCalendarDays('2025-01-01', index)},Cricket`,
  ),
].join('\n');

let store: TestStore;
let animalId: string;

beforeEach(async () => {
  store = await openTestStore();
  animalId = await store.addAnimal({ name: 'Juniper' });
});

async function importLog(options = {}) {
  const setup = await readSetup(FEEDING_LOG);
  await store.write((writer) => importRows(writer, setup, options));
}

function loadFeedings() {
  return store.database.selectFrom('feeding').select('id').execute();
}

test('writes the rows of every batch', async () => {
  await importLog();
  expect(await loadFeedings()).toHaveLength(ROW_COUNT);
});

test('completes the feed task once', async () => {
  await store.run((writer) => setFeedingInterval(writer, [animalId], 7));

  await importLog();

  const tasks = await store.database.selectFrom('task').select('state').orderBy('state').execute();
  expect(tasks).toEqual([{ state: 'done' }, { state: 'pending' }]);
});

test('reports progress that never falls, up to 100%', async () => {
  const percents = [];

  await importLog({ onProgress: (fraction) => percents.push(Math.round(fraction * 100)) });

  expect(percents).toEqual([...percents].sort((left, right) => left - right));
  expect(percents.at(-1)).toBe(100);
});

test('cancelling after the last batch leaves no record', async () => {
  const controller = new AbortController();
  const onProgress = (fraction) => fraction === 1 && controller.abort();

  const importing = importLog({ onProgress, signal: controller.signal });

  await expect(importing).rejects.toThrow(CancelledError);
  expect(await loadFeedings()).toEqual([]);
});

test('refuses one animal above the limit', async () => {
  const file = `Name\n${'Gecko\n'.repeat(MAX_ANIMAL_ROW_COUNT + 1)}`;
  await expect(importFile(store, file)).rejects.toMatchObject({
    messageKey: 'import.errors.tooManyAnimals',
  });
});
