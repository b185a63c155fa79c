import { observable } from '@legendapp/state';

import type { AnimalSort } from '@/domain/animals/animal-filter';

import { persistState } from './persistence';

/** Choices that belong to this device. They never sync, and changing one runs no SQL. */
export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  animalViewMode: 'grid' | 'list';
  animalSort: AnimalSort;
}

export const preferences$ = observable<Preferences>({
  theme: 'system',
  animalViewMode: 'grid',
  animalSort: 'name',
});

persistState(preferences$, 'preferences');
