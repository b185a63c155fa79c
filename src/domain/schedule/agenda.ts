import type { Database } from '@/database/tables';
import { getDayBounds, type CalendarDate } from '@/utils/calendar-date';

import { loadBreedingDates, type BreedingDates } from '../breeding/breeding-dates';
import { isRecurring, listDueDays } from '../tasks/recurrence';
import {
  compareTasks,
  hasActiveSubject,
  isActiveTask,
  isDueBy,
  selectTaskSummaries,
  type TaskSummary,
} from '../tasks/task-queries';

export interface Agenda extends BreedingDates {
  day: CalendarDate;
  /** Open tasks that fall on the day, or whose future repeats do. A late task falls on today. */
  plannedTasks: TaskSummary[];
  /** Done or skipped on the day. */
  closedTasks: TaskSummary[];
}

/** A vet's follow-up must not come after a hundred routine feedings. */
function compareOneOffFirst(left: TaskSummary, right: TaskSummary): number {
  return Number(isRecurring(left)) - Number(isRecurring(right)) || compareTasks(left, right);
}

export async function loadAgenda(
  database: Database,
  day: CalendarDate,
  today: CalendarDate,
): Promise<Agenda> {
  const { start, end } = getDayBounds(day);
  const summaries = selectTaskSummaries(database);
  const openTasks =
    day < today ? [] : await summaries.where(isDueBy(day)).where(isActiveTask).execute();
  const closedTasks = await summaries
    .where('task.completedAt', '>=', start)
    .where('task.completedAt', '<', end)
    .where(hasActiveSubject)
    .execute();

  return {
    day,
    ...(await loadBreedingDates(database, { firstDay: day, lastDay: day })),
    plannedTasks: openTasks
      .filter((task) => listDueDays(task, today, { firstDay: day, lastDay: day }).length > 0)
      .sort(compareOneOffFirst),
    closedTasks: closedTasks.sort(compareTasks),
  };
}
