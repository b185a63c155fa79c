import { healthEventSchema } from '../../src/records/care.schema.js';
import { isActive } from './animal-profile.js';
import { animalProfiles } from './animals.js';
import { type DemoContext, getDemoId, type RecordData } from './demo-context.js';

const HISTORY_DAYS = 45;

type SeriesFields = Pick<RecordData<'task'>, 'type' | 'title'> & Partial<RecordData<'task'>>;

/** Adds the open task, and the done tasks before it if it repeats every N days. */
function addSeries(demo: DemoContext, key: string, dueInDays: number, fields: SeriesFields): void {
  const { repeatDays = null } = fields;
  const doneCount = repeatDays === null ? 0 : Math.floor(HISTORY_DAYS / repeatDays);

  for (let index = 0; index <= doneCount; index++) {
    const daysAgo = (doneCount - index) * (repeatDays ?? 0) - dueInDays;
    const isOpen = index === doneCount;
    demo.addRecord('task', `${key} ${index}`, {
      animalId: null,
      enclosureId: null,
      clutchId: null,
      repeatDays,
      dueAt: `${demo.getDate(daysAgo)}T12:00:00.000Z`,
      state: isOpen ? 'pending' : 'done',
      completedAt: isOpen ? null : demo.getInstant(daysAgo, 18),
      ...(index > 0 && { seriesId: getDemoId('task', `${key} 0`), seriesIndex: index }),
      ...fields,
    });
  }
}

function addFeedSeries(demo: DemoContext): void {
  for (const { name, feeding } of animalProfiles.filter(isActive)) {
    addSeries(demo, `Feed ${name}`, feeding.intervalDays - feeding.lastDaysAgo, {
      type: 'feed',
      title: 'Feed',
      animalId: getDemoId('animal', name),
      repeatDays: feeding.intervalDays,
    });
  }
}

function addUpkeepSeries(demo: DemoContext): void {
  const mist = { type: 'mist', title: 'Mist' } as const;
  const clean = { type: 'clean', title: 'Clean', repeatDays: 14 } as const;

  addSeries(demo, 'Mist Mango', 0, {
    ...mist,
    animalId: getDemoId('animal', 'Mango'),
    repeatDays: 2,
  });
  addSeries(demo, 'Mist Rosa', 3, {
    ...mist,
    animalId: getDemoId('animal', 'Rosa'),
    repeatWeekdays: [1, 4],
    pausedAt: demo.getInstant(6),
  });
  addSeries(demo, 'Clean Ziggy', 8, { ...clean, enclosureId: getDemoId('enclosure', 'Ziggy') });
  addSeries(demo, 'Clean Rusty', 0, { ...clean, enclosureId: getDemoId('enclosure', 'Rusty') });
  addSeries(demo, 'UVB', 16, {
    type: 'custom',
    title: 'Change the UVB tube',
    enclosureId: getDemoId('enclosure', 'Rusty'),
    repeatDays: 180,
  });
  addSeries(demo, 'Order', 4, { type: 'custom', title: 'Order frozen rats' });
}

function addFollowUps(demo: DemoContext): void {
  for (const { id, data } of demo.records.filter(({ type }) => type === 'healthEvent')) {
    const { animalId, description, followUpDate } = healthEventSchema.parse(data);
    if (followUpDate === null) continue;
    addSeries(demo, `Follow-up ${id}`, 0, {
      type: 'custom',
      title: description,
      animalId,
      healthEventId: id,
      dueAt: `${followUpDate}T12:00:00.000Z`,
    });
  }
}

export function addTasks(demo: DemoContext): void {
  addFeedSeries(demo);
  addUpkeepSeries(demo);
  addFollowUps(demo);
}
