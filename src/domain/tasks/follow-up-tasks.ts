import type { RecordInput } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import { deriveId } from '@/utils/id';

import { loadCurrentTask, toDueAt } from './open-task';

// The health actions call these after their own write.

type HealthEvent = RecordInput<'healthEvent'>;

/** In code points, so that a title of emoji also fits the stored limit. */
const MAX_TITLE_LENGTH = 56;

/** The title of a follow-up whose health record has no description. */
export const FOLLOW_UP_TITLE = 'Follow-up';

function getFollowUpTaskId(healthEventId: string): string {
  return deriveId('followUpTask', healthEventId);
}

function toTitle(description: string): string {
  const characters = [...description.trim().replace(/\s+/g, ' ')];
  const ellipsis = characters.length > MAX_TITLE_LENGTH ? '…' : '';
  return characters.slice(0, MAX_TITLE_LENGTH).join('') + ellipsis || FOLLOW_UP_TITLE;
}

export async function createFollowUpTasks(
  writer: RecordWriter,
  events: readonly HealthEvent[],
): Promise<void> {
  const tasks = events.flatMap(({ id, animalId, description, followUpDate }) => {
    if (!followUpDate) return [];
    return {
      id: getFollowUpTaskId(id),
      animalId,
      healthEventId: id,
      type: 'custom' as const,
      title: toTitle(description),
      dueAt: toDueAt(followUpDate),
      state: 'pending' as const,
    };
  });
  await writer.save('task', tasks);
}

/** Makes, moves or removes the task after `previous` became `current`, or was deleted (`null`). */
export async function correctFollowUpTask(
  writer: RecordWriter,
  previous: HealthEvent,
  current: HealthEvent | null,
): Promise<void> {
  const taskId = getFollowUpTaskId(previous.id);
  if (!current?.followUpDate) return writer.remove('task', [taskId]);
  // A new date is a new appointment, also when the previous one was done.
  if (current.followUpDate !== previous.followUpDate) return createFollowUpTasks(writer, [current]);

  const task = await loadCurrentTask(writer.database, taskId);
  if (!task) return;
  const title =
    current.description === previous.description ? task.title : toTitle(current.description);
  if (title !== task.title || current.animalId !== task.animalId) {
    await writer.update('task', [task.id], { title, animalId: current.animalId });
  }
}
