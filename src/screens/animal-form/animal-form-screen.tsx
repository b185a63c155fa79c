import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryView } from '@/components/query-view';
import { StateSheet } from '@/components/sheet';
import { loadAnimal } from '@/domain/animals/animal-queries';
import { useSnapshotQuery } from '@/hooks/use-record-query';

import { AnimalForm } from './animal-form';

export function NewAnimalScreen(): ReactNode {
  return <AnimalForm animal={null} />;
}

export function EditAnimalScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryView query={useSnapshotQuery(loadAnimal, id)} Frame={StateSheet}>
      {(animal) => <AnimalForm animal={animal} />}
    </QueryView>
  );
}
