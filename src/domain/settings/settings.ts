import { z } from 'zod';

import type { RecordWriter } from '@/database/record-writer';
import type { Database } from '@/database/tables';
import { deriveId } from '@/utils/id';
import { TEMPERATURE_UNITS } from '@/utils/temperature-unit';
import { WEIGHT_UNITS } from '@/utils/weight-unit';

/** Reads stored text. A missing value, or one from a newer app, gives the default. */
const settingsSchema = z.object({
  weightUnit: z.enum(WEIGHT_UNITS).catch('g'),
  /** `null` follows the device's region. */
  tempUnit: z.enum(TEMPERATURE_UNITS).nullable().catch(null),
  /** An ISO 4217 code. `null` follows the device's region. */
  currency: z.string().length(3).nullable().catch(null),
  shareQuality: z.stringbool().catch(false),
  shareTrends: z.stringbool().catch(false),
});

/** The settings that sync between an account's devices. */
export type Settings = z.output<typeof settingsSchema>;

export async function loadSettings(database: Database): Promise<Settings> {
  const rows = await database.selectFrom('setting').select(['key', 'value']).execute();
  return settingsSchema.parse(Object.fromEntries(rows.map(({ key, value }) => [key, value])));
}

/** Each setting is its own record, so changing one cannot undo another changed elsewhere. */
export async function saveSetting<Key extends keyof Settings>(
  writer: RecordWriter,
  key: Key,
  value: NonNullable<Settings[Key]>,
): Promise<void> {
  await writer.save('setting', [{ id: deriveId('setting', key), key, value: String(value) }]);
}
