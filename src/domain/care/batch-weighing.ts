import type { Database } from '@/database/tables';

import { selectAnimalSummaries, type AnimalSummary } from '../animals/animal-queries';
import { compareByRack } from './batch-scope';
import type { WeightPoint } from './weight-change';

export interface WeighingAnimal extends AnimalSummary {
  lastWeight: WeightPoint | null;
}

/** Every active animal with its latest weight, in rack order. */
export async function loadWeighingAnimals(database: Database): Promise<WeighingAnimal[]> {
  const rows = await selectAnimalSummaries(database)
    .leftJoin('weight', (join) =>
      join.on('weight.id', '=', ({ selectFrom }) =>
        selectFrom('weight as latest')
          .select('latest.id')
          .whereRef('latest.animalId', '=', 'animal.id')
          .orderBy('latest.date', 'desc')
          .limit(1),
      ),
    )
    .select(['weight.date', 'weight.grams'])
    .where('animal.status', '=', 'active')
    .execute();

  return rows
    .map(({ date, grams, ...animal }) => ({
      ...animal,
      lastWeight: date === null || grams === null ? null : { date, grams },
    }))
    .sort(compareByRack);
}
