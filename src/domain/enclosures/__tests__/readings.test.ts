import { MissingRecordError } from '@/database/record-writer';
import { createId } from '@/utils/id';
import { openTestStore, type TestStore } from '@dev/testing/test-store';

import { loadReadingPage } from '../enclosure-log';
import { loadLatestReadings } from '../enclosure-status';
import { loadReadingSeries } from '../reading-series';
import { deleteReading, saveReading, updateReading } from '../readings';

let store: TestStore;
let enclosureId: string;

function addEnclosure(name: string) {
  return store.addRecord('enclosure', { name, kind: 'tub', targetTempMaxC: 32, targetHumMin: 55 });
}

beforeEach(async () => {
  store = await openTestStore();
  enclosureId = await addEnclosure('Tub 1');
});

function getInstant(hoursAgo: number) {
  return new Date(store.getNow().getTime() - hoursAgo * 3_600_000).toISOString();
}

function addReading(hoursAgo: number, tempC: number | null, humidity: number | null = null) {
  return store.run((writer) =>
    saveReading(writer, { enclosureId, at: getInstant(hoursAgo), tempC, humidity }),
  );
}

/** One reading an hour, ending now. */
function addHourlyReadings(temperatures: number[]) {
  const readings = temperatures.map((tempC, index) => ({
    id: createId(),
    enclosureId,
    at: getInstant(temperatures.length - 1 - index),
    tempC,
    source: 'manual' as const,
  }));
  return store.run((writer) => writer.save('envReading', readings));
}

describe('readings', () => {
  it('refuses a reading without a temperature or a humidity', async () => {
    await expect(addReading(0, null)).rejects.toMatchObject({ fieldName: 'tempC' });
  });

  it('keeps the fields that an edit does not name', async () => {
    const readingId = await addReading(0, 30, 60);
    await store.run((writer) => updateReading(writer, readingId, { tempC: 31 }));
    const { items } = await loadReadingPage(store.database, null, enclosureId);
    expect(items).toMatchObject([{ tempC: 31, humidity: 60 }]);
  });

  it('refuses an edit that clears the last measurement', async () => {
    const readingId = await addReading(0, 30);
    await expect(
      store.run((writer) => updateReading(writer, readingId, { tempC: null })),
    ).rejects.toMatchObject({ fieldName: 'tempC' });
  });

  it('refuses an edit of a deleted reading', async () => {
    const readingId = await addReading(0, 30);
    await store.run((writer) => deleteReading(writer, readingId));
    await expect(
      store.run((writer) => updateReading(writer, readingId, { tempC: 31 })),
    ).rejects.toThrow(MissingRecordError);
  });

  it('pages the log, newest first', async () => {
    const temperatures = Array.from({ length: 70 }, (_, index) => index);
    await addHourlyReadings(temperatures);
    const first = await loadReadingPage(store.database, null, enclosureId);
    const second = await loadReadingPage(store.database, first.nextCursor, enclosureId);
    expect([...first.items, ...second.items].map(({ tempC }) => tempC)).toEqual(
      temperatures.reverse(),
    );
  });
});

describe('loadLatestReadings', () => {
  it('puts an old out-of-range reading before newer ones in range', async () => {
    await addReading(100, 34);
    enclosureId = await addEnclosure('Tub 2');
    await addReading(5, 31);
    enclosureId = await addEnclosure('Tub 3');
    await addReading(1, 31);
    await addEnclosure('Never read');
    const statuses = await loadLatestReadings(store.database, 'celsius');
    expect(statuses.map(({ name }) => name)).toEqual(['Tub 1', 'Tub 3', 'Tub 2']);
  });

  it('keeps the latest humidity when a later reading has only a temperature', async () => {
    await addReading(5, 34, 40);
    await addReading(1, 31);
    const [status] = await loadLatestReadings(store.database, 'celsius');
    expect(status?.measurements).toMatchObject([
      { value: 31, deviation: null, at: getInstant(1) },
      { value: 40, deviation: 'below', at: getInstant(5) },
    ]);
  });
});

describe('loadReadingSeries', () => {
  async function loadValues(since: string | null = null) {
    const points = await loadReadingSeries(store.database, enclosureId, 'tempC', since);
    return points.map(({ value }) => value);
  }

  it.each([[[]], [[31]], [[30, 31.5, 29, 31.5]]])('keeps the few readings %j', async (values) => {
    await addHourlyReadings(values);
    expect(await loadValues()).toEqual(values);
  });

  it('starts at the chosen instant', async () => {
    await addHourlyReadings([20, 21, 22, 23]);
    expect(await loadValues(getInstant(1))).toEqual([22, 23]);
  });

  it('leaves out readings without the metric', async () => {
    await addReading(2, 30);
    await addReading(1, null, 60);
    expect(await loadValues()).toEqual([30]);
  });

  it('reduces 20,000 readings to about 200 that include the highest and the lowest', async () => {
    const temperatures = Array.from({ length: 20_000 }, (_, index) => 30 + (index % 7) / 10);
    temperatures[4321] = 41.5;
    temperatures[4322] = 12.5;
    await addHourlyReadings(temperatures);
    const values = await loadValues();
    expect(values.length).toBeLessThanOrEqual(202);
    expect([Math.min(...values), Math.max(...values)]).toEqual([12.5, 41.5]);
  });
});
