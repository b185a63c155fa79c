import { sql } from 'kysely';

import type { Database } from '@/database/tables';
import { addCalendarDays, parseCalendarDate, type CalendarDate } from '@/utils/calendar-date';

import { loadLastMeals, type Meal } from '../care/meals';
import { taskDueOn } from '../tasks/open-task';
import { isActiveTask, isDueBy, loadDueTasks, type TaskSummary } from '../tasks/task-queries';
import { loadAttentionItems, type AttentionItem } from './attention';

export interface TodayTask extends TaskSummary {
  /** What a tick on a feed task logs. */
  meal: Meal | null;
}

export interface NextDueDay {
  day: CalendarDate;
  taskCount: number;
}

export interface Today {
  /** Overdue and due, the earliest first. */
  tasks: TodayTask[];
  attentionItems: AttentionItem[];
  doneCount: number;
  /** The first later day with a task. Loaded only when nothing is due. */
  nextDueDay: NextDueDay | null;
  hasAnimals: boolean;
}

export async function loadToday(database: Database, today: CalendarDate): Promise<Today> {
  const tasks = await loadDueTasks(database, today);
  const meals = await loadLastMeals(
    database,
    tasks.flatMap((task) => (isFeedingTask(task) ? task.animalId : [])),
  );

  return {
    tasks: tasks.map((task) => ({
      ...task,
      meal: (isFeedingTask(task) && meals.get(task.animalId)) || null,
    })),
    attentionItems: await loadAttentionItems(database, today),
    nextDueDay: tasks.length === 0 ? await loadNextDueDay(database, today) : null,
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
  const start = parseCalendarDate(today).toISOString();
  const end = parseCalendarDate(addCalendarDays(today, 1)).toISOString();
  const { doneCount, hasAnimals } = await database
    .selectNoFrom([
      sql<number>`(select count(*) from task indexed by taskByCompletion
        where completedAt >= ${start} and completedAt < ${end} and state = 'done')`.as('doneCount'),
      sql<number>`exists (select 1 from animal)`.as('hasAnimals'),
    ])
    .executeTakeFirstOrThrow();
  return { doneCount, hasAnimals: hasAnimals === 1 };
}

async function loadNextDueDay(database: Database, today: CalendarDate): Promise<NextDueDay | null> {
  const next = await database
    .selectFrom('task')
    .select(({ fn }) => [taskDueOn.as('day'), fn.countAll<number>().as('taskCount')])
    .where((where) => where.not(isDueBy(today)))
    .where(isActiveTask)
    .groupBy('day')
    .orderBy('day')
    .limit(1)
    .executeTakeFirst();
  return next ?? null;
}
