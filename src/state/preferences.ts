import { observable } from '@legendapp/state';

import type { AnimalSort } from '@/domain/animals/animal-filter';
import type { LabelSize } from '@/domain/labels/label-sheet';
import type { LayoutChoice } from '@/domain/layout/home-layout';
import type { Paper } from '@/utils/paper';

import { persistState } from './persistence';

/** Choices that belong to this device. They never sync, and changing one runs no SQL. */
export interface Preferences {
  layout: LayoutChoice;
  /** Presses of each bubble, by name. */
  bubbleUsage: Record<string, number | undefined>;
  theme: 'system' | 'light' | 'dark';
  animalViewMode: 'grid' | 'list';
  animalSort: AnimalSort;
  labelSize: LabelSize;
  /** `null` follows the device's region. */
  labelPaper: Paper | null;
  hasLabelOutlines: boolean;
}

export const preferences$ = observable<Preferences>({
  layout: 'automatic',
  bubbleUsage: {},
  theme: 'system',
  animalViewMode: 'grid',
  animalSort: 'name',
  labelSize: 'medium',
  labelPaper: null,
  hasLabelOutlines: true,
});

persistState(preferences$, 'preferences');
