import { zInsightsRequest } from '@/api/generated/zod.gen';
import { openTestStore, type TestStore } from '@dev/testing/test-store';

import { saveSetting } from '../../settings/settings';
import { isInsightsReportDue, loadSharedInsights } from '../insights';
import { toCountRange } from '../ranges';
import { loadTrendInsights } from '../trend-insights';

const TODAY = '2027-05-09';
const BALL_PYTHON = 'ncbi:51751';
const DEVICE_FACTS = { appVersion: '1.0.0', platform: 'ios', layout: 'tab' } as const;

async function openStoreSharing(...keys: ('shareQuality' | 'shareTrends')[]) {
  const store = await openTestStore();
  for (const key of keys) await store.run((writer) => saveSetting(writer, key, true));
  const animalId = await store.addAnimal({ name: 'Juniper', taxonId: BALL_PYTHON });
  return { store, animalId };
}

function loadReport(store: TestStore) {
  return loadSharedInsights(store.database, DEVICE_FACTS, TODAY);
}

function addFeeding(store: TestStore, animalId: string, day: string, isRefused = false) {
  return store.addRecord('feeding', {
    animalId,
    date: `${day}T12:00:00.000Z`,
    foodLabel: 'Medium rat',
    quantity: 1,
    accepted: isRefused ? 'refused' : 'eaten',
  });
}

test('there is no report while both toggles are off', async () => {
  const { store } = await openStoreSharing();

  expect(await loadReport(store)).toBeNull();
});

test('the quality toggle shares only quality data', async () => {
  const { store } = await openStoreSharing('shareQuality');

  expect(await loadReport(store)).toEqual({
    quality: {
      ...DEVICE_FACTS,
      pendingRecordCount: 2,
      rejectedRecordCount: 0,
      animalCountRange: '1-3',
      recordCountRange: '1-3',
    },
  });
});

test('the trends toggle shares only trends', async () => {
  const { store } = await openStoreSharing('shareTrends');

  expect(await loadReport(store)).toEqual({ trends: [expect.anything()] });
});

test('a report holds no name, note, typed species or record id', async () => {
  const { store, animalId } = await openStoreSharing('shareQuality', 'shareTrends');
  await store.addAnimal({ name: 'Mango', speciesName: 'Secret gecko', notes: 'Bites' });
  await addFeeding(store, animalId, '2027-05-01');

  expect(JSON.stringify(await loadReport(store))).not.toMatch(
    new RegExp(`Juniper|Mango|Secret|Bites|Medium rat|${animalId}`),
  );
});

test('a report matches the schema of the API', async () => {
  const { store } = await openStoreSharing('shareQuality', 'shareTrends');
  await store.addAnimal({ taxonId: 'From my old app' });

  expect(zInsightsRequest.safeParse(await loadReport(store)).error).toBeUndefined();
});

test('a trend gives the feeding interval, refusals and sheds as ranges', async () => {
  const { store, animalId } = await openStoreSharing();
  for (const day of ['2027-04-10', '2027-04-17', '2027-04-24']) {
    await addFeeding(store, animalId, day);
  }
  await addFeeding(store, animalId, '2027-05-01', true);
  await store.addRecord('shed', { animalId, date: '2027-04-20T12:00:00.000Z', quality: 'stuck' });

  expect(await loadTrendInsights(store.database, TODAY)).toEqual([
    {
      species: BALL_PYTHON,
      animalCountRange: '1-3',
      feedingIntervalDaysRange: '5-9',
      refusalPercentRange: '11-25',
      shedCountRange: '1-3',
    },
  ]);
});

test('trends leave out feedings older than 90 days', async () => {
  const { store, animalId } = await openStoreSharing();
  await addFeeding(store, animalId, '2027-01-01', true);

  expect(await loadTrendInsights(store.database, TODAY)).toMatchObject([
    { feedingIntervalDaysRange: null, refusalPercentRange: null },
  ]);
});

test('trends leave out animals that are not active', async () => {
  const store = await openTestStore();
  await store.addAnimal({ status: 'sold' });

  expect(await loadTrendInsights(store.database, TODAY)).toEqual([]);
});

test.each([
  [0, '0'],
  [3, '1-3'],
  [4, '4-10'],
  [1000, '101-1000'],
  [100_001, '100001+'],
])('a count of %i is reported as %s', (count, expectedRange) => {
  expect(toCountRange(count)).toBe(expectedRange);
});

test.each([
  [undefined, true],
  ['2027-05-08T12:00:01.000Z', false],
  ['2027-05-08T12:00:00.000Z', true],
])('with the last report at %s, one being due at noon on 9 May is %s', (lastSentAt, isDue) => {
  expect(isInsightsReportDue(lastSentAt, new Date('2027-05-09T12:00:00.000Z'))).toBe(isDue);
});
