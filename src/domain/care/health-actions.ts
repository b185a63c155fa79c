import type { RecordWriter } from '@/database/record-writer';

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
  await createCareRecords(writer, 'healthEvent', inputs);
}

export async function updateHealthEvent(
  writer: RecordWriter,
  healthEventId: string,
  changes: CareChanges<'healthEvent'>,
): Promise<void> {
  await updateCareRecord(writer, 'healthEvent', healthEventId, changes);
}

export async function deleteHealthEvent(
  writer: RecordWriter,
  healthEventId: string,
): Promise<void> {
  await writer.remove('healthEvent', [healthEventId]);
}
