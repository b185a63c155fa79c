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
  const sort = useValue(preferences$.animalSort);
  const isListView = useValue(preferences$.animalViewMode) === 'list';
  const visibleAnimals = filterAnimals(sortAnimals(animals, sort), appliedFilter);

  return {
    filter,
    visibleAnimals,
    isListView,
    changeFilter: (changes) => setFilter((previous) => ({ ...previous, ...changes })),
    showAllAnimals: () => setFilter({ ...DEFAULT_ANIMAL_FILTER, status: null }),
  };
}
