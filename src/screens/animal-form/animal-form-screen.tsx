import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { QueryView } from '@/components/query-view';
import { StateSheet } from '@/components/sheet';
import type { Database } from '@/database/tables';
import { loadAnimal } from '@/domain/animals/animal-queries';
import { loadFeedSchedule } from '@/domain/tasks/feed-schedule';
import { useSnapshotQuery } from '@/hooks/use-record-query';

import { AnimalForm } from './animal-form';
import type { AnimalFormProps } from './animal-form-schema';

async function loadFormProps(
  database: Database,
  animalId: string,
): Promise<AnimalFormProps | null> {
  const animal = await loadAnimal(database, animalId);
  return animal && { animal, feedSchedule: await loadFeedSchedule(database, animalId) };
}

/** The optional param `enclosureId` fills in the enclosure. */
export function NewAnimalScreen(): ReactNode {
  const enclosureId = z.uuid().safeParse(useLocalSearchParams().enclosureId).data;
  return <AnimalForm animal={null} feedSchedule={null} enclosureId={enclosureId} />;
}

export function EditAnimalScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryView query={useSnapshotQuery(loadFormProps, id)} Frame={StateSheet}>
      {(props) => <AnimalForm {...props} />}
    </QueryView>
  );
}
