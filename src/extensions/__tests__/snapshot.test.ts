import { openTestStore, type TestStore } from '@dev/testing/test-store';

import { buildAnimal } from '@/domain/animals/animal-actions';
import { addFeeding, addTask } from '@/domain/tasks/__tests__/task-fixture';
import { createTasks } from '@/domain/tasks/task-actions';
import { loadToday } from '@/domain/today/today-query';
import '@/i18n';
import { createId } from '@/utils/id';

import { SIGNED_OUT_SNAPSHOT, snapshotSchema } from '../contract';
import { loadSnapshot } from '../snapshot';
import { encodeWatchSnapshot, MAX_WATCH_SNAPSHOT_BYTES } from '../watch-snapshot';
import { buildDueTodayTimeline, buildQuickWeightContent } from '../widgets/widget-content';
import { ACCOUNT_ID, FORMATTERS } from './command-fixture';

let store: TestStore;

beforeEach(async () => {
  store = await openTestStore('2027-05-09T12:00');
});

const load = (today = FORMATTERS.today) =>
  loadSnapshot(store.database, ACCOUNT_ID, { ...FORMATTERS, today });

describe('a collection with tasks', () => {
  beforeEach(async () => {
    const animalId = await store.addAnimal();
    await addFeeding(store, animalId, '2027-05-01T18:00');
    await addTask(store, { type: 'feed', title: 'Feed', dueOn: '2027-05-08' }, { animalId });
    await addTask(store, { title: 'Change water' });
    await addTask(store, { title: 'Order crickets', dueOn: '2027-05-10' });
    await addTask(store, {}, { animalId: await store.addAnimal({ status: 'archived' }) });
  });

  test('the count of each day equals that of Today', async () => {
    const { days } = await load();
    expect(days.slice(0, 2).map((day) => day.dueCount)).toEqual([2, 3]);
    for (const { date, dueCount } of days) {
      expect((await loadToday(store.database, date)).tasks).toHaveLength(dueCount);
    }
  });

  test('a feed task names the meal that it logs', async () => {
    const [task] = (await load()).tasks;
    expect(task).toMatchObject({ title: 'Feed Juniper', detail: '1 small rat', isFeeding: true });
  });

  test('only active animals are offered', async () => {
    expect((await load()).animals).toHaveLength(1);
  });

  test('the spoken summary lists the tasks', async () => {
    const [day] = (await load()).days;
    expect(day?.spokenSummary).toBe('2 tasks due today: Feed Juniper, Change water.');
  });

  test('the widget changes at local midnight', async () => {
    const [today, tomorrow] = buildDueTodayTimeline(await load());
    expect(today.content).toMatchObject({ headline: '2', caption: '1 overdue' });
    expect(tomorrow).toMatchObject({
      startMs: new Date('2027-05-10T00:00').getTime(),
      content: { headline: '3', caption: '2 overdue' },
    });
  });

  test('after the last day the widget asks to open the app', async () => {
    expect(buildDueTodayTimeline(await load()).at(-1)?.content.headline).toBe('Out of date');
  });

  test('Quick weight opens the weigh-in', async () => {
    expect(buildQuickWeightContent(await load()).url).toBe('scutebook://batch-weighing');
  });
});

test('the day after a daylight-saving change starts at local midnight', async () => {
  const [, nextEntry] = buildDueTodayTimeline(await load('2027-03-14'));
  expect(nextEntry?.startMs).toBe(new Date('2027-03-15T00:00').getTime());
});

test('without tasks the widget says that nothing is due', async () => {
  await store.addAnimal();
  expect(buildDueTodayTimeline(await load())[0].content.headline).toBe('All clear');
});

test('without animals both widgets offer to add one', async () => {
  const snapshot = await load();
  expect(buildDueTodayTimeline(snapshot)[0].content.url).toBe('scutebook://animals/new');
  expect(buildQuickWeightContent(snapshot).url).toBe('scutebook://animals/new');
});

test('signed out, both widgets ask to sign in', () => {
  expect(buildDueTodayTimeline(SIGNED_OUT_SNAPSHOT)[0].content.headline).toBe('Sign in');
  expect(buildQuickWeightContent(SIGNED_OUT_SNAPSHOT).headline).toBe('Sign in');
});

test.each(['Juniper', '蛇'.repeat(60)])(
  '1,000 animals named %s fit the watch, with exact counts',
  async (name) => {
    const animals = Array.from({ length: 1000 }, () =>
      buildAnimal(createId(), { name }, store.getNow()),
    );
    const subjects = animals.map(({ id }) => ({ animalId: id }));
    await store.run(async (writer) => {
      await writer.save('animal', animals);
      await createTasks(writer, { type: 'feed', title: 'Feed', dueOn: '2027-05-09' }, subjects);
    });

    const json = encodeWatchSnapshot(await load());

    const { days, tasks, animalCount } = snapshotSchema.parse(JSON.parse(json));
    expect(Buffer.byteLength(json)).toBeLessThanOrEqual(MAX_WATCH_SNAPSHOT_BYTES);
    expect([days[0]?.dueCount, animalCount, tasks[0]?.title]).toEqual([1000, 1000, `Feed ${name}`]);
  },
);
