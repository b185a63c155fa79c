import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { loadAnimalSummaries } from '@/domain/animals/animal-queries';
import {
  loadComparison,
  MAX_COMPARED_ANIMALS,
  type ComparedAnimal,
} from '@/domain/compare/comparison';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecordQuery, type RecordQuery } from '@/hooks/use-record-query';
import { toggleItem } from '@/utils/toggle-item';

export interface Comparison {
  query: RecordQuery<ComparedAnimal[]>;
  selectedIds: string[];
  /** Set from a refused fifth animal until the selection next changes. */
  isOverLimit: boolean;
  toggleAnimal(animalId: string): void;
}

export function useComparison(): Comparison {
  const { animalIds = '' } = useLocalSearchParams<{ animalIds?: string }>();
  const requestedIds = [...new Set(String(animalIds).split(',').filter(Boolean))];
  const { data: animals } = useRecordQuery(loadAnimalSummaries);
  // A deleted animal must not occupy one of the four positions.
  const selectedIds = requestedIds
    .filter((id) => !animals || animals.some((animal) => animal.id === id))
    .slice(0, MAX_COMPARED_ANIMALS);
  const [isOverLimit, setIsOverLimit] = useState(requestedIds.length > MAX_COMPARED_ANIMALS);
  const query = useRecordQuery(loadComparison, selectedIds, useFormatters().today);

  function toggleAnimal(animalId: string): void {
    const nextIds = toggleItem(selectedIds, animalId);
    const isRefused = nextIds.length > MAX_COMPARED_ANIMALS;
    setIsOverLimit(isRefused);
    if (!isRefused) router.setParams({ animalIds: nextIds.join() });
  }

  return { query, selectedIds, isOverLimit, toggleAnimal };
}
