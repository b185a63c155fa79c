import type { TestStore } from '@dev/testing/test-store';

import { toCalendarDate } from '@/utils/calendar-date';

import { deleteAnimal } from '../../animals/animal-deletion';
import { loadMonthMarks } from '../../schedule/schedule-marks';
import { completeTask } from '../../tasks/complete-task';
import { loadDueTasks, loadTaskSeries } from '../../tasks/task-queries';
import { loadTimeline } from '../../timeline/timeline';
import { deleteClutch } from '../clutch-actions';
import { setEggStates } from '../egg-actions';
import { createEvent } from '../plan-actions';
import { hatch, openBreedingStore, TODAY } from './breeding-fixture';

async function openSeason() {
  const fixture = await openBreedingStore();
  const { store, planId } = fixture;
  for (const [kind, date] of [
    ['lock', '2026-12-01'],
    ['ovulation', '2027-01-10'],
  ] as const) {
    await store.run((writer) => createEvent(writer, { planId, kind, date, note: null }));
  }
  return { ...fixture, ...(await fixture.addClutch()) };
}

describe('the egg check', () => {
  test('names both parents and the incubation', async () => {
    const { store } = await openSeason();
    expect(await loadDueTasks(store.database, TODAY)).toMatchObject([
      { type: 'egg_check', damName: 'Juniper', sireName: 'Atlas', layDate: '2027-03-01' },
    ]);
  });

  test('is first due a week after the lay', async () => {
    const { store, addClutch } = await openBreedingStore();
    await addClutch({ layDate: TODAY });
    expect(await loadTaskSeries(store.database, null)).toMatchObject([{ dueOn: '2027-05-16' }]);
  });

  test('repeats after a tick', async () => {
    const { store } = await openSeason();
    const [task] = await loadDueTasks(store.database, TODAY);
    await store.run((writer) => completeTask(writer, task?.id ?? ''));
    expect(await loadTaskSeries(store.database, null)).toMatchObject([{ dueOn: '2027-05-16' }]);
  });

  test('continues while one egg is viable', async () => {
    const { store, clutchId, eggIds } = await openSeason();
    await hatch(store, clutchId, eggIds.slice(1));
    expect(await loadDueTasks(store.database, TODAY)).toHaveLength(1);
  });

  test('ends with the last viable egg', async () => {
    const { store, clutchId, eggIds } = await openSeason();
    await hatch(store, clutchId, eggIds.slice(1));
    await store.run((writer) => setEggStates(writer, eggIds.slice(0, 1), 'died'));
    expect(await loadDueTasks(store.database, TODAY)).toEqual([]);
    expect(await loadTaskSeries(store.database, null)).toEqual([]);
  });

  test('resumes when a hatchling is deleted', async () => {
    const { store, clutchId, eggIds } = await openSeason();
    const [animalId = ''] = await hatch(store, clutchId, eggIds);
    await store.run((writer) => deleteAnimal(writer, animalId));
    expect(await loadDueTasks(store.database, TODAY)).toHaveLength(1);
  });

  test('is deleted with its clutch', async () => {
    const { store, clutchId } = await openSeason();
    await store.run((writer) => deleteClutch(writer, clutchId));
    expect(await store.database.selectFrom('task').selectAll().execute()).toEqual([]);
  });
});

describe('Schedule', () => {
  test.each([
    ['2027-04-30', { hatch: 1 }],
    ['2026-12-01', { pairing: 1 }],
  ])('marks %s with %j', async (day, marks) => {
    const { store } = await openSeason();
    expect(await loadMonthMarks(store.database, day, TODAY)).toEqual({ [day]: marks });
  });

  test('expects no hatch from a clutch that has hatched', async () => {
    const { store, clutchId, eggIds } = await openSeason();
    await hatch(store, clutchId, eggIds);
    expect(await loadMonthMarks(store.database, '2027-04-30', TODAY)).toEqual({});
  });
});

describe('the timeline', () => {
  const entries = ['clutch 2027-03-01', 'breedingEvent 2027-01-10', 'breedingEvent 2026-12-01'];

  async function loadEntries(store: TestStore, animalId: string | null) {
    const filter = { animalId, type: null, firstDay: null, lastDay: null };
    const { items } = await loadTimeline(store.database, null, filter);
    return items.map(({ type, date }) => `${type} ${toCalendarDate(date)}`);
  }

  test('of the dam shows her pairings and clutches on their own days', async () => {
    const { store, damId } = await openSeason();
    expect(await loadEntries(store, damId)).toEqual(entries);
  });

  test('of the sire leaves out her ovulation', async () => {
    const { store, sireId } = await openSeason();
    expect(await loadEntries(store, sireId)).toEqual([entries[0], entries[2]]);
  });

  test('of all animals shows each entry once', async () => {
    const { store } = await openSeason();
    expect(await loadEntries(store, null)).toEqual(entries);
  });
});
