import { useValue } from '@legendapp/state/react';
import { useDeferredValue, useState } from 'react';

import {
  DEFAULT_ANIMAL_FILTER,
  filterAnimals,
  sortAnimals,
  type AnimalFilter,
} from '@/domain/animals/animal-filter';
import type { AnimalGridItem } from '@/domain/animals/animal-queries';
import { preferences$ } from '@/state/preferences';

export interface AnimalGridModel {
  filter: AnimalFilter;
  visibleAnimals: AnimalGridItem[];
  isListView: boolean;
  changeFilter(changes: Partial<AnimalFilter>): void;
  showAllAnimals(): void;
}

export function useAnimalGrid(animals: AnimalGridItem[]): AnimalGridModel {
  const [filter, setFilter] = useState(DEFAULT_ANIMAL_FILTER);
  // Typing stays responsive while a large collection is filtered.
  const appliedFilter = useDeferredValue(filter);
  const sortedAnimals = sortAnimals(animals, useValue(preferences$.animalSort));

  return {
    filter,
    visibleAnimals: filterAnimals(sortedAnimals, appliedFilter),
    isListView: useValue(preferences$.animalViewMode) === 'list',
    changeFilter: (changes) => setFilter((previous) => ({ ...previous, ...changes })),
    showAllAnimals: () => setFilter({ ...DEFAULT_ANIMAL_FILTER, status: null }),
  };
}
