import { useFocusEffect } from 'expo-router';
import { useState } from 'react';
import { BackHandler } from 'react-native';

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
  const isSelecting = selectedIds !== null;
  const endSelection = (): void => setSelectedIds(null);

  useFocusEffect(() => {
    if (!isSelecting) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      endSelection();
      return true;
    });
    return () => subscription.remove();
  });

  return {
    selectedIds,
    selectAnimals: (animalIds) => setSelectedIds(new Set(animalIds)),
    toggleAnimal: (animalId) =>
      setSelectedIds((previousIds) => {
        const nextIds = new Set(previousIds);
        if (!nextIds.delete(animalId)) nextIds.add(animalId);
        return nextIds;
      }),
    endSelection,
  };
}
