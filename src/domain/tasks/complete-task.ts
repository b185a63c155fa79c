import type { Row } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import { deriveId } from '@/utils/id';

import { createCareRecords } from '../care/care-records';
import { logFeedings } from '../care/feeding-actions';
import { loadLastMeal } from '../care/meals';
import { loadOpenTasks, type TaskType } from './open-task';
import { finishTasks } from './task-actions';

/** The kind of note that records a task of each type. */
export const TASK_NOTE_KINDS: Partial<Record<TaskType, Row<'note'>['kind']>> = {
  clean: 'cleaning',
  mist: 'misting',
};

/** `needsMeal`: the animal was never fed, so nothing was written. Open the feeding form. */
export type CompletionResult = 'completed' | 'needsMeal' | 'alreadyClosed';

/**
 * A tick, wherever it starts. It logs the animal's last meal again, or a cleaning or misting note.
 * That record's id derives from the task, so two offline devices log it once.
 */
export async function completeTask(
  writer: RecordWriter,
  taskId: string,
  date = writer.now.toISOString(),
): Promise<CompletionResult> {
  const [task] = await loadOpenTasks(writer.database, [taskId]);
  if (!task) return 'alreadyClosed';
  const { animalId, enclosureId } = task;
  const noteKind = TASK_NOTE_KINDS[task.type];
  const options = { isCreateOnly: true };

  if (task.type === 'feed' && animalId) {
    const meal = await loadLastMeal(writer.database, animalId);
    if (!meal) return 'needsMeal';
    const id = deriveId('taskFeeding', taskId);
    await logFeedings(writer, [{ ...meal, id, animalId, date, accepted: 'eaten' }], options);
  } else if (noteKind && (animalId ?? enclosureId)) {
    const id = deriveId('taskNote', taskId);
    const note = { id, animalId, enclosureId, date, kind: noteKind, text: '' };
    await createCareRecords(writer, 'note', [note], options);
  }
  await finishTasks(writer, [taskId], 'done', date);
  return 'completed';
}
