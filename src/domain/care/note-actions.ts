import type { RecordWriter } from '@/database/record-writer';
import { deriveId } from '@/utils/id';

import { TASK_NOTE_KINDS } from '../tasks/complete-task';
import { loadOpenTasks } from '../tasks/open-task';
import { finishTasks } from '../tasks/task-actions';
import { createCareRecords, type CareInput } from './care-records';

/** Logs a note. It also completes the open task `taskId`, if it records that task's work. */
export async function logNote(
  writer: RecordWriter,
  note: CareInput<'note'>,
  taskId?: string,
): Promise<void> {
  const [task] = taskId ? await loadOpenTasks(writer.database, [taskId]) : [];
  const isTaskDone =
    task !== undefined &&
    TASK_NOTE_KINDS[task.type] === note.kind &&
    (task.animalId ?? task.enclosureId) === (note.animalId ?? note.enclosureId);

  // Without text it is a tick, which two devices log once. Text must never be overwritten.
  const id = isTaskDone && note.text === '' ? deriveId('taskNote', task.id) : note.id;
  await createCareRecords(writer, 'note', [{ ...note, id }]);
  if (isTaskDone) await finishTasks(writer, [task.id], 'done', note.date);
}
