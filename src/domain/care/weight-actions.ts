import type { RecordWriter } from '@/database/record-writer';
import type { WeightUnit } from '@/utils/weight-unit';

import { loadSettings, saveSetting } from '../settings/settings';
import {
  createCareRecords,
  updateCareRecord,
  type CareChanges,
  type CareInput,
} from './care-records';

interface UnitChoice {
  /** The unit that the keeper weighed in. It becomes their setting. */
  unit?: WeightUnit;
}

export async function logWeight(
  writer: RecordWriter,
  { unit, ...input }: CareInput<'weight'> & UnitChoice,
): Promise<void> {
  await createCareRecords(writer, 'weight', [input]);
  await saveUnit(writer, unit);
}

export async function updateWeight(
  writer: RecordWriter,
  weightId: string,
  { unit, ...changes }: CareChanges<'weight'> & UnitChoice,
): Promise<void> {
  await updateCareRecord(writer, 'weight', weightId, changes);
  await saveUnit(writer, unit);
}

async function saveUnit(writer: RecordWriter, unit: WeightUnit | undefined): Promise<void> {
  if (!unit || unit === (await loadSettings(writer.database)).weightUnit) return;
  await saveSetting(writer, 'weightUnit', unit);
}
