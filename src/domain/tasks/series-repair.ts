import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';

import type { RecordWriter } from '@/database/record-writer';
import { addCalendarDays } from '@/utils/calendar-date';

import { getDueOn, hasSuccessor, loadCurrentTask, toDueAt, type Task } from './open-task';
import { alignToWeekdays } from './recurrence';
import { hasActiveSubject } from './task-queries';
import { createSuccessors } from './task-series';

const REPAIR_WINDOW_DAYS = 30;
const SERIES_FIELDS = ['title', 'repeatDays', 'repeatWeekdays', 'pausedAt'] as const;

/**
 * Sync resolves each record alone, but a series spans several. Run this after a sync. Every device
 * derives the same changes, and a second run changes nothing.
 */
export async function repairSeries(writer: RecordWriter): Promise<void> {
  await forwardEdits(writer);
  await restoreSuccessors(writer);
}

/** An edit of a task that another device had completed applies to the task that is open now. */
async function forwardEdits(writer: RecordWriter): Promise<void> {
  const editedTasks = await writer.database
    .selectFrom('task')
    .selectAll()
    .where('state', '=', 'pending')
    .where(hasSuccessor)
    .orderBy('updatedAt', 'desc')
    .execute();

  for (const edited of editedTasks) {
    const current = await loadCurrentTask(writer.database, edited.id);
    if (!current || current.updatedAt >= edited.updatedAt) continue;
    if (SERIES_FIELDS.every((field) => String(edited[field]) === String(current[field]))) continue;
    await writer.save('task', [applyEdit(current, edited)]);
  }
}

function applyEdit(current: Task, edited: Task): Task {
  const { title, repeatDays, repeatWeekdays, pausedAt } = edited;
  const addedDays = repeatDays && current.repeatDays ? repeatDays - current.repeatDays : 0;
  const dueOn = alignToWeekdays(edited, addCalendarDays(getDueOn(current), addedDays));
  return { ...current, title, repeatDays, repeatWeekdays, pausedAt, dueAt: toDueAt(dueOn) };
}

/** An Undo on one device can delete the successor of a task that another device completed later. */
async function restoreSuccessors(writer: RecordWriter): Promise<void> {
  const windowStart = subDays(writer.now, REPAIR_WINDOW_DAYS).toISOString();
  // The subquery reads only indexes, so the rows of the many tasks with a successor stay unread.
  const closedTasks = await writer.database
    .selectFrom('task')
    .selectAll()
    .where(
      'id',
      'in',
      sql<string>`(select id from task where completedAt > ${windowStart} and not ${hasSuccessor})`,
    )
    .where(hasActiveSubject)
    .execute();
  await createSuccessors(writer, closedTasks);
}
