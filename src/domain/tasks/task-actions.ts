import { MissingRecordError, type RecordWriter } from '@/database/record-writer';
import { addCalendarDays, toCalendarDate, type CalendarDate } from '@/utils/calendar-date';
import { createId } from '@/utils/id';

import { RuleError } from '../rule-error';
import { loadFeedSchedule, saveFeedSchedules } from './feed-schedule';
import { getDueOn, loadCurrentTask, loadOpenTasks, toDueAt, type Task } from './open-task';
import { alignToWeekdays, getLaterDay, isRecurring, type Recurrence } from './recurrence';
import { closeTasks, endSeries } from './task-series';

export interface TaskPlan extends Partial<Recurrence> {
  title: string;
  /** With `repeatWeekdays`, the task is due on the first listed weekday from this day. */
  dueOn: CalendarDate;
}

export type TaskInput = TaskPlan & Pick<Task, 'type'>;

/** What a task is for. An empty object is the collection as a whole. */
export type TaskSubject = Partial<Pick<Task, 'animalId' | 'enclosureId' | 'clutchId'>>;

function toTaskFields(plan: TaskPlan): Recurrence & Pick<Task, 'title' | 'dueAt'> {
  const { title, dueOn, repeatDays = null, repeatWeekdays = null } = plan;
  const recurrence = { repeatDays: repeatWeekdays ? null : repeatDays, repeatWeekdays };
  return { ...recurrence, title, dueAt: toDueAt(alignToWeekdays(recurrence, dueOn)) };
}

/** One task for each subject. A recurring feed task replaces the animal's feeding schedule. */
export async function createTasks(
  writer: RecordWriter,
  input: TaskInput,
  subjects: readonly TaskSubject[],
): Promise<void> {
  const fields = { ...toTaskFields(input), type: input.type, state: 'pending' as const };
  const isSchedule = input.type === 'feed' && isRecurring(fields);
  const schedules = subjects.flatMap(({ animalId }) =>
    isSchedule && animalId ? { ...fields, animalId, pausedAt: null } : [],
  );
  const tasks = subjects
    .filter(({ animalId }) => !(isSchedule && animalId))
    .map((subject) => ({ ...fields, ...subject, id: createId() }));

  if (schedules.length > 0) await saveFeedSchedules(writer, schedules);
  await writer.save('task', tasks);
}

/** Another device may have completed `taskId` meanwhile. A change then goes to its successor. */
async function requireCurrentTask(writer: RecordWriter, taskId: string): Promise<Task> {
  const task = await loadCurrentTask(writer.database, taskId);
  if (!task) throw new MissingRecordError('task', taskId);
  return task;
}

/** Without `dueOn`, the task keeps its due day. */
export async function updateTask(
  writer: RecordWriter,
  taskId: string,
  plan: Omit<TaskPlan, 'dueOn'> & Partial<TaskPlan>,
): Promise<void> {
  const task = await requireCurrentTask(writer, taskId);
  const fields = toTaskFields({ ...plan, dueOn: plan.dueOn ?? getDueOn(task) });
  const isSameWeekdays = String(fields.repeatWeekdays) === String(task.repeatWeekdays);
  // A snoozed task may be due outside its weekdays, and a new title must not move it.
  if (!plan.dueOn && isSameWeekdays) fields.dueAt = task.dueAt;

  if (task.type === 'feed' && task.animalId && isRecurring(fields) && !isRecurring(task)) {
    const hasSchedule = (await loadFeedSchedule(writer.database, task.animalId)) !== null;
    if (hasSchedule) throw new RuleError('tasks.errors.hasSchedule');
  }
  await writer.save('task', [{ ...task, ...fields }]);
}

/** Closes the tasks that are still open, without logging a record. Their series continue. */
export async function finishTasks(
  writer: RecordWriter,
  taskIds: readonly string[],
  state: 'done' | 'skipped',
  completedAt = writer.now.toISOString(),
): Promise<void> {
  const tasks = await loadOpenTasks(writer.database, taskIds);
  await closeTasks(
    writer,
    tasks.map((task) => ({ ...task, state, completedAt })),
  );
}

export function skipTasks(writer: RecordWriter, taskIds: readonly string[]): Promise<void> {
  return finishTasks(writer, taskIds, 'skipped');
}

/** Moves open tasks to `dueOn`, or to tomorrow. */
export async function snoozeTasks(
  writer: RecordWriter,
  taskIds: readonly string[],
  dueOn = addCalendarDays(toCalendarDate(writer.now), 1),
): Promise<void> {
  if (dueOn <= toCalendarDate(writer.now)) {
    throw new RuleError('tasks.errors.snoozeNotLater');
  }
  const tasks = await loadOpenTasks(writer.database, taskIds);
  await writer.save(
    'task',
    tasks.map((task): Task => ({ ...task, state: 'snoozed', dueAt: toDueAt(dueOn) })),
  );
}

export async function pauseTask(writer: RecordWriter, taskId: string): Promise<void> {
  const task = await requireCurrentTask(writer, taskId);
  await writer.save('task', [{ ...task, pausedAt: writer.now.toISOString() }]);
}

/** The paused days do not count as late. */
export async function resumeTask(writer: RecordWriter, taskId: string): Promise<void> {
  const task = await requireCurrentTask(writer, taskId);
  const dueOn = alignToWeekdays(task, getLaterDay(getDueOn(task), toCalendarDate(writer.now)));
  await writer.save('task', [{ ...task, pausedAt: null, dueAt: toDueAt(dueOn) }]);
}

/** Ends a series, or deletes a one-off task. */
export async function endTask(writer: RecordWriter, taskId: string): Promise<void> {
  const task = await loadCurrentTask(writer.database, taskId);
  if (task) await endSeries(writer, [task]);
}
