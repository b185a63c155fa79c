import type { Href } from 'expo-router';

import { TASK_NOTE_KINDS } from '@/domain/tasks/complete-task';
import type { TaskSummary } from '@/domain/tasks/task-queries';

/** The form of the record that a task asks for, or else the task's own form. */
export function getTaskHref(task: TaskSummary): Href {
  const { id: taskId, animalId, enclosureId, clutchId, healthEventId } = task;
  const kind = TASK_NOTE_KINDS[task.type];

  if (task.type === 'feed' && animalId) return { pathname: '/log/feeding', params: { animalId } };
  if (kind && animalId) return { pathname: '/log/note', params: { animalId, kind, taskId } };
  if (kind && enclosureId) return { pathname: '/log/note', params: { enclosureId, kind, taskId } };
  if (task.type === 'egg_check' && clutchId) return `/clutches/${clutchId}`;
  if (healthEventId) return { pathname: '/log/health', params: { id: healthEventId } };
  return `/tasks/${taskId}`;
}
