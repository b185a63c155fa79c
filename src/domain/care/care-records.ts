import { loadRows } from '@/database/bulk-rows';
import type { RecordData, RecordFields, RecordInput } from '@/database/record-types';
import type { RecordWriter, SaveOptions } from '@/database/record-writer';
import { requireRow } from '@/database/require-row';
import type { Tables } from '@/database/tables';
import { createId } from '@/utils/id';

import { RuleError } from '../rule-error';

export type CareType = 'feeding' | 'weight' | 'shed' | 'healthEvent' | 'note';

/** `id` is for a record that two devices can both create. By default a new one is generated. */
export type CareInput<Type extends CareType> = RecordFields<Type> & { id?: string };

export type CareChanges<Type extends CareType> = Partial<RecordData<Type>>;

export interface CareOwner {
  animalId?: string | null;
  enclosureId?: string | null;
}

/** Returns the stored records. A type that has an action of its own is created through that. */
export async function createCareRecords<Type extends CareType>(
  writer: RecordWriter,
  type: Type,
  inputs: readonly (CareInput<Type> & CareOwner)[],
  options?: SaveOptions,
): Promise<RecordInput<Type>[]> {
  await assertOwnersExist(writer, inputs);
  const records = inputs.map((input) => ({ ...input, id: input.id ?? createId() }));
  await writer.save(type, records, options);
  return records;
}

/** Sets only `changes`, so an edit keeps what sync changed meanwhile. Returns the new version. */
export async function updateCareRecord<Type extends CareType>(
  writer: RecordWriter,
  type: Type,
  id: string,
  changes: CareChanges<Type> & CareOwner,
): Promise<Tables[Type]> {
  const previous = await requireRow(writer.database, type, id);
  const record = { ...previous, ...changes };
  await assertOwnersExist(writer, [record]);
  if (Object.keys(changes).length > 0) await writer.update(type, [id], changes);
  return record;
}

const OWNER_TYPES = ['animal', 'enclosure'] as const;

async function assertOwnersExist(
  writer: RecordWriter,
  records: readonly CareOwner[],
): Promise<void> {
  for (const type of OWNER_TYPES) {
    const ids = [...new Set(records.flatMap((record) => record[`${type}Id`] ?? []))];
    if ((await loadRows(writer.database, type, ids)).length < ids.length)
      throw new RuleError(`care.errors.${type}Deleted`);
  }
}
