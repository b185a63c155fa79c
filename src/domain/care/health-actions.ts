import { loadRow } from '@/database/bulk-rows';
import type { RecordWriter } from '@/database/record-writer';

import { correctFollowUpTask, createFollowUpTasks } from '../tasks/follow-up-tasks';
import {
  createCareRecords,
  updateCareRecord,
  type CareChanges,
  type CareInput,
} from './care-records';

export async function logHealthEvents(
  writer: RecordWriter,
  inputs: readonly CareInput<'healthEvent'>[],
): Promise<void> {
  await createFollowUpTasks(writer, await createCareRecords(writer, 'healthEvent', inputs));
}

export async function updateHealthEvent(
  writer: RecordWriter,
  healthEventId: string,
  changes: CareChanges<'healthEvent'>,
): Promise<void> {
  const previous = await loadRow(writer.database, 'healthEvent', healthEventId);
  const event = await updateCareRecord(writer, 'healthEvent', healthEventId, changes);
  if (previous) await correctFollowUpTask(writer, previous, event);
}

export async function deleteHealthEvent(
  writer: RecordWriter,
  healthEventId: string,
): Promise<void> {
  const previous = await loadRow(writer.database, 'healthEvent', healthEventId);
  await writer.remove('healthEvent', [healthEventId]);
  if (previous) await correctFollowUpTask(writer, previous, null);
}
