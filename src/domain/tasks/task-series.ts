import type { RecordWriter } from '@/database/record-writer';
import { toCalendarDate } from '@/utils/calendar-date';
import { deriveId } from '@/utils/id';

import { getDueOn, getSeriesId, toDueAt, type Task } from './open-task';
import { getLaterDay, getNextDueOn, isRecurring } from './recurrence';

/** Higher than the index of any task, so every task of an ended series has a successor. */
const END_MARKER_INDEX = 1_000_000;

/** Stores tasks that are now done or skipped, and the next task of each recurring one. */
export async function closeTasks(
  writer: RecordWriter,
  closedTasks: readonly Task[],
): Promise<void> {
  await writer.save('task', closedTasks);
  await createSuccessors(writer, closedTasks);
}

export async function createSuccessors(
  writer: RecordWriter,
  closedTasks: readonly Task[],
): Promise<void> {
  const successors = closedTasks.flatMap((task) => buildSuccessor(task) ?? []);
  await writer.save('task', successors, { isCreateOnly: true });
}

function buildSuccessor(task: Task): Task | null {
  if (task.completedAt === null) return null;
  const closedOn = toCalendarDate(task.completedAt);
  // Skipping ahead of time leaves out that one occurrence, and never brings the next one forward.
  const startDay = task.state === 'skipped' ? getLaterDay(closedOn, getDueOn(task)) : closedOn;
  const dueOn = getNextDueOn(task, startDay);
  if (dueOn === null) return null;

  return {
    ...task,
    id: deriveId('task', task.id),
    seriesId: getSeriesId(task),
    seriesIndex: (task.seriesIndex ?? 0) + 1,
    dueAt: toDueAt(dueOn),
    state: 'pending',
    completedAt: null,
  };
}

/**
 * Ends the series of each open task and keeps its history. The end is a record of its own, which
 * no tick on an offline device can overwrite or follow. A task that never repeated is deleted.
 */
export async function endSeries(writer: RecordWriter, openTasks: readonly Task[]): Promise<void> {
  const isSeries = (task: Task): boolean => task.seriesId !== null || isRecurring(task);
  const cancelledTasks = openTasks
    .filter(isSeries)
    .map((task): Task => ({ ...task, state: 'skipped', completedAt: null }));
  const endMarkers = cancelledTasks.map((task) => ({
    ...task,
    id: deriveId('taskSeriesEnd', getSeriesId(task)),
    seriesId: getSeriesId(task),
    seriesIndex: END_MARKER_INDEX,
  }));

  await writer.save('task', [...cancelledTasks, ...endMarkers]);
  await writer.remove(
    'task',
    openTasks.filter((task) => !isSeries(task)).map((task) => task.id),
  );
}
