import type { RecordWriter } from '@/database/record-writer';

import { repairEggs } from './breeding/egg-repair';
import { repairSeries } from './tasks/series-repair';

/** Restores the rules that span several records. Run it after each sync. */
export async function repairRecords(writer: RecordWriter): Promise<void> {
  await repairSeries(writer);
  await repairEggs(writer);
}
