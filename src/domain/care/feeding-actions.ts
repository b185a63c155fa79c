import type { RecordWriter, SaveOptions } from '@/database/record-writer';

import {
  createCareRecords,
  updateCareRecord,
  type CareChanges,
  type CareInput,
} from './care-records';

export type FeedingInput = CareInput<'feeding'>;

/** The only way that a feeding is created, wherever it starts. Returns the ids, in order. */
export async function logFeedings(
  writer: RecordWriter,
  inputs: readonly FeedingInput[],
  options?: SaveOptions,
): Promise<string[]> {
  const feedings = await createCareRecords(writer, 'feeding', inputs, options);
  return feedings.map((feeding) => feeding.id);
}

export async function updateFeeding(
  writer: RecordWriter,
  feedingId: string,
  changes: CareChanges<'feeding'>,
): Promise<void> {
  await updateCareRecord(writer, 'feeding', feedingId, changes);
}

export async function deleteFeeding(writer: RecordWriter, feedingId: string): Promise<void> {
  await writer.remove('feeding', [feedingId]);
}
