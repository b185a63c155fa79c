import type { RecordInput } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import type { Database } from '@/database/tables';

import { createCareRecords } from '../care/care-records';
import { logFeedings } from '../care/feeding-actions';
import { scaleProgress, visitBatches, type ProgressOptions } from '../progress';
import type { ImportPlan, PlannedRow } from './import-plan';
import type { ImportSetup } from './import-setup';
import { planAnimals } from './plan-animals';
import { planCare } from './plan-care';

export const WRITE_BATCH_SIZE = 250;

const SAVE_OPTIONS = { isCreateOnly: true };

/** What an import would do with each row. It writes nothing. */
export function planImport(
  database: Database,
  setup: ImportSetup,
  now: Date,
  options: ProgressOptions = {},
): Promise<ImportPlan> {
  const { kind } = setup;
  return kind === 'animal'
    ? planAnimals(database, setup, now, options)
    : planCare(database, setup, kind, now, options);
}

/**
 * Plans again inside the transaction, since sync may have changed records after the preview. A
 * cancellation rolls the transaction back.
 */
export async function importRows(
  writer: RecordWriter,
  setup: ImportSetup,
  options: ProgressOptions = {},
): Promise<ImportPlan> {
  const plan = await planImport(writer.database, setup, writer.now, scaleProgress(options, 0, 0.5));
  const newRows = plan.rows.filter((row) => row.status === 'new');
  const latestFeedings = findLatestFeedings(newRows);

  await writer.save('enclosure', plan.enclosures, SAVE_OPTIONS);
  // These go first, or each batch of a log would complete the animal's feed task again.
  await logFeedings(writer, [...latestFeedings], SAVE_OPTIONS);
  await visitBatches(newRows, WRITE_BATCH_SIZE, scaleProgress(options, 0.5, 1), async (rows) => {
    const animals = rows.flatMap((row) => row.animal ?? []);
    const weights = rows.flatMap((row) => row.weight ?? []);
    const feedings = rows.flatMap(({ feeding }) =>
      feeding && !latestFeedings.has(feeding) ? feeding : [],
    );
    await writer.save('animal', animals, SAVE_OPTIONS);
    await createCareRecords(writer, 'weight', weights, SAVE_OPTIONS);
    await logFeedings(writer, feedings, SAVE_OPTIONS);
  });
  return plan;
}

/** The feedings at each animal's latest instant. Two meals of one day can share it. */
function findLatestFeedings(rows: readonly PlannedRow[]): Set<RecordInput<'feeding'>> {
  const feedings = rows.flatMap((row) => row.feeding ?? []);
  const latestDates = new Map<string, string>();
  for (const { animalId, date } of feedings) {
    if (date > (latestDates.get(animalId) ?? '')) latestDates.set(animalId, date);
  }
  return new Set(feedings.filter(({ animalId, date }) => date === latestDates.get(animalId)));
}
