import type { RecordInput } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import { deriveId } from '@/utils/id';
import { truncateText } from '@/utils/text';

import { toDueAt } from './open-task';

// The health actions call these after their own write.

type HealthEvent = RecordInput<'healthEvent'>;

/** In code points, so that a title of emoji also fits the stored limit. */
const MAX_TITLE_LENGTH = 56;

/** The title of a follow-up whose health record has no description. */
export const FOLLOW_UP_TITLE = 'Follow-up';

function toTitle(description: string): string {
  return truncateText(description.trim().replace(/\s+/g, ' '), MAX_TITLE_LENGTH) || FOLLOW_UP_TITLE;
}

function buildFollowUpTask(event: HealthEvent, followUpDate: string): RecordInput<'task'> {
  return {
    id: deriveId('followUpTask', event.id),
    animalId: event.animalId,
    healthEventId: event.id,
    type: 'custom',
    title: toTitle(event.description),
    dueAt: toDueAt(followUpDate),
    state: 'pending',
  };
}

export async function createFollowUpTasks(
  writer: RecordWriter,
  events: readonly HealthEvent[],
): Promise<void> {
  await writer.save(
    'task',
    events.flatMap((event) =>
      event.followUpDate ? buildFollowUpTask(event, event.followUpDate) : [],
    ),
  );
}

/** Makes, moves or removes the task after `previous` became `current`, or was deleted (`null`). */
export async function correctFollowUpTask(
  writer: RecordWriter,
  previous: HealthEvent,
  current: HealthEvent | null,
): Promise<void> {
  const task = await writer.database
    .selectFrom('task')
    .select(['id', 'title'])
    .where('animalId', '=', previous.animalId)
    .where('healthEventId', '=', previous.id)
    .executeTakeFirst();
  if (!current?.followUpDate) return writer.remove('task', task ? [task.id] : []);

  const planned = buildFollowUpTask(current, current.followUpDate);
  const isSameDescription = current.description === previous.description;
  if (current.followUpDate !== previous.followUpDate) {
    // A new date is a new appointment, also when the previous one was done.
    await writer.save('task', [{ ...planned, id: task?.id ?? planned.id }]);
  } else if (task && !(isSameDescription && current.animalId === previous.animalId)) {
    const title = isSameDescription ? task.title : planned.title;
    await writer.update('task', [task.id], { title, animalId: current.animalId });
  }
}
