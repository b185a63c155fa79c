import { useState } from 'react';

import { useHardwareBack } from '@/hooks/use-hardware-back';
import { toggleItem } from '@/utils/toggle-item';

export interface AnimalSelection {
  /** `null` while the grid is not selecting. */
  selectedIds: ReadonlySet<string> | null;
  /** Replaces the selection. An empty list starts selecting with nothing chosen. */
  selectAnimals(animalIds: string[]): void;
  toggleAnimal(animalId: string): void;
  endSelection(): void;
}

export function useAnimalSelection(): AnimalSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const endSelection = (): void => setSelectedIds(null);
  useHardwareBack(selectedIds !== null, endSelection);

  return {
    selectedIds,
    selectAnimals: (animalIds) => setSelectedIds(new Set(animalIds)),
    toggleAnimal: (animalId) =>
      setSelectedIds((ids) => new Set(toggleItem([...(ids ?? [])], animalId))),
    endSelection,
  };
}
