import { loadRow } from '@/database/bulk-rows';
import type { RecordWriter, SaveOptions } from '@/database/record-writer';

import {
  correctFeedingStock,
  returnFeedingStock,
  takeFeedingStock,
  type StockOptions,
} from '../inventory/feeding-stock';
import { completeFeedTasks, correctFeedTasks } from '../tasks/feed-tasks';
import {
  createCareRecords,
  updateCareRecord,
  type CareChanges,
  type CareInput,
} from './care-records';

export type FeedingInput = CareInput<'feeding'> & StockOptions;

/** The only way that a feeding is created, wherever it starts. Returns the ids, in order. */
export async function logFeedings(
  writer: RecordWriter,
  inputs: readonly FeedingInput[],
  options?: SaveOptions,
): Promise<string[]> {
  const feedings = await createCareRecords(writer, 'feeding', inputs, options);
  await completeFeedTasks(writer, feedings);
  await takeFeedingStock(writer, feedings, options);
  return feedings.map((feeding) => feeding.id);
}

export async function updateFeeding(
  writer: RecordWriter,
  feedingId: string,
  { isFoodReturned, ...changes }: CareChanges<'feeding'> & StockOptions,
): Promise<void> {
  const previous = await loadRow(writer.database, 'feeding', feedingId);
  const feeding = await updateCareRecord(writer, 'feeding', feedingId, changes);
  if (previous) await correctFeedTasks(writer, previous, feeding);
  await correctFeedingStock(writer, { ...feeding, isFoodReturned });
}

export async function deleteFeeding(writer: RecordWriter, feedingId: string): Promise<void> {
  const previous = await loadRow(writer.database, 'feeding', feedingId);
  await writer.remove('feeding', [feedingId]);
  if (previous) await correctFeedTasks(writer, previous, null);
  await returnFeedingStock(writer, feedingId);
}
