import { sql } from 'kysely';

import type { Database } from '@/database/tables';
import { getDayBounds, type CalendarDate } from '@/utils/calendar-date';

import { loadLastMeals, type Meal } from '../care/meals';
import {
  loadDueTasks,
  loadFirstDueDay,
  type FirstDueDay,
  type TaskSummary,
} from '../tasks/task-queries';
import { loadAttentionItems, type AttentionItem } from './attention';

export interface TodayTask extends TaskSummary {
  /** What a tick on a feed task logs. */
  meal: Meal | null;
}

export interface Today {
  /** Overdue and due, the earliest first. */
  tasks: TodayTask[];
  attentionItems: AttentionItem[];
  doneCount: number;
  /** The first later day with a task. Loaded only when nothing is due. */
  nextDueDay: FirstDueDay | null;
  hasAnimals: boolean;
}

export async function loadToday(database: Database, today: CalendarDate): Promise<Today> {
  const tasks = await loadDueTasks(database, today);
  const meals = await loadLastMeals(
    database,
    tasks.flatMap((task) => (isFeedingTask(task) ? task.animalId : [])),
  );

  return {
    // Copying 1,000 rows of 20 columns would take a tenth of the time.
    tasks: tasks.map((task) =>
      Object.assign(task, { meal: (isFeedingTask(task) && meals.get(task.animalId)) || null }),
    ),
    attentionItems: await loadAttentionItems(database, today),
    nextDueDay: tasks.length === 0 ? await loadFirstDueDay(database) : null,
    ...(await loadCounts(database, today)),
  };
}

/** A feed task for an enclosure, such as a feeder colony, logs no feeding. */
export function isFeedingTask<Item extends TaskSummary>(
  task: Item,
): task is Item & { animalId: string } {
  return task.type === 'feed' && task.animalId !== null;
}

async function loadCounts(
  database: Database,
  today: CalendarDate,
): Promise<Pick<Today, 'doneCount' | 'hasAnimals'>> {
  const { start, end } = getDayBounds(today);
  const { doneCount, hasAnimals } = await database
    .selectNoFrom([
      sql<number>`(select count(*) from task indexed by taskByCompletion
        where completedAt >= ${start} and completedAt < ${end} and state = 'done')`.as('doneCount'),
      sql<number>`exists (select 1 from animal)`.as('hasAnimals'),
    ])
    .executeTakeFirstOrThrow();
  return { doneCount, hasAnimals: hasAnimals === 1 };
}
