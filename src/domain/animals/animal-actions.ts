import type { RecordData, RecordInput } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import type { CalendarDate } from '@/utils/calendar-date';
import { createId } from '@/utils/id';

import { loadSoldAnimals } from '../sales/sold-animals';

export type AnimalInput = Partial<RecordData<'animal'>> & { name: string };

/** A complete record from the fields that are known. Only the name is required. */
export function buildAnimal(id: string, input: AnimalInput, now: Date): RecordInput<'animal'> {
  return {
    speciesName: '',
    sex: 'unknown',
    status: 'active',
    createdAt: now.toISOString(),
    ...input,
    id,
  };
}

export async function createAnimal(writer: RecordWriter, input: AnimalInput): Promise<string> {
  const id = createId();
  await writer.save('animal', [buildAnimal(id, input, writer.now)]);
  return id;
}

export async function archiveAnimals(writer: RecordWriter, animalIds: string[]): Promise<void> {
  await writer.update('animal', animalIds, { status: 'archived' });
}

/** An animal that a sale holds becomes sold: only a return or a cancellation makes it active. */
export async function reactivateAnimal(writer: RecordWriter, animalId: string): Promise<void> {
  const isSold = (await loadSoldAnimals(writer.database, [animalId])).length > 0;
  await writer.update('animal', [animalId], {
    status: isSold ? 'sold' : 'active',
    deceasedOn: null,
  });
}

export async function markAnimalDeceased(
  writer: RecordWriter,
  animalId: string,
  deceasedOn: CalendarDate,
): Promise<void> {
  await writer.update('animal', [animalId], { status: 'deceased', deceasedOn });
}

export async function moveAnimals(
  writer: RecordWriter,
  animalIds: string[],
  enclosureId: string | null,
): Promise<void> {
  await writer.update('animal', animalIds, { enclosureId });
}

/** Changes only the given fields, so an edit keeps what sync changed while the form was open. */
export async function updateAnimal(
  writer: RecordWriter,
  animalId: string,
  changes: Partial<AnimalInput>,
): Promise<void> {
  await writer.update('animal', [animalId], changes);
}
