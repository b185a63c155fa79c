import type { RecordWriter } from '@/database/record-writer';
import type { Database } from '@/database/tables';

import { createCareRecords } from '../care/care-records';
import { logFeedings } from '../care/feeding-actions';
import type { ImportPlan } from './import-plan';
import type { ImportSetup } from './import-setup';
import { planAnimals } from './plan-animals';
import { planCare } from './plan-care';

/** What an import would do with each row. It writes nothing. */
export function planImport(database: Database, setup: ImportSetup, now: Date): Promise<ImportPlan> {
  const { kind } = setup;
  return kind === 'animal'
    ? planAnimals(database, setup, now)
    : planCare(database, setup, kind, now);
}

/** Plans again inside the transaction, since sync may have changed records after the preview. */
export async function importRows(writer: RecordWriter, setup: ImportSetup): Promise<ImportPlan> {
  const plan = await planImport(writer.database, setup, writer.now);
  const rows = plan.rows.filter((row) => row.status === 'new');
  const animals = rows.flatMap((row) => row.animal ?? []);
  const weights = rows.flatMap((row) => row.weight ?? []);
  const feedings = rows.flatMap((row) => row.feeding ?? []);

  const options = { isCreateOnly: true };
  await writer.save('enclosure', plan.enclosures, options);
  await writer.save('animal', animals, options);
  await createCareRecords(writer, 'weight', weights, options);
  await logFeedings(writer, feedings, options);
  return plan;
}
