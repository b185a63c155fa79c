import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AnimalDetailView } from './animal-detail-view';

export function AnimalDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AnimalDetailView key={id} animalId={id} />;
}
