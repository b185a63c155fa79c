import type { Row } from '@/database/record-types';
import { toSqlList } from '@/database/sql-list';
import type { Database } from '@/database/tables';

import { selectAnimalSummaries, type AnimalSummary } from '../animals/animal-queries';
import { compareByRack } from '../care/batch-scope';

export type LabelAnimal = AnimalSummary &
  Pick<Row<'animal'>, 'hatchDate' | 'hatchDatePrecision' | 'deceasedOn'>;

/** In rack order: the given animals of any status, or else the active ones, of a rack or all. */
export async function loadLabelAnimals(
  database: Database,
  { animalIds, rackName }: { animalIds?: string[]; rackName?: string },
): Promise<LabelAnimal[]> {
  let query = selectAnimalSummaries(database).select([
    'animal.hatchDate',
    'animal.hatchDatePrecision',
    'animal.deceasedOn',
  ]);
  query = animalIds
    ? query.where('animal.id', 'in', toSqlList(animalIds))
    : query.where('animal.status', '=', 'active');
  if (rackName) query = query.where('enclosure.rackName', '=', rackName);
  return (await query.execute()).sort(compareByRack);
}
