import type { BatchAnimal } from '@/domain/care/batch-feeding';

export type BatchItem =
  | { type: 'header'; key: string; rackName: string | null; animalCount: number }
  | { type: 'animal'; key: string; animal: BatchAnimal; isFirst: boolean; isLast: boolean };

/** Each rack's header, followed by its animals. */
export function toBatchItems(animals: BatchAnimal[]): BatchItem[] {
  const racks = new Map<string | null, BatchAnimal[]>();
  for (const animal of animals) {
    const rackAnimals = racks.get(animal.rackName) ?? [];
    rackAnimals.push(animal);
    racks.set(animal.rackName, rackAnimals);
  }

  return [...racks].flatMap(([rackName, rackAnimals]): BatchItem[] => [
    { type: 'header', key: `rack:${rackName ?? ''}`, rackName, animalCount: rackAnimals.length },
    ...rackAnimals.map((animal, index): BatchItem => ({
      type: 'animal',
      key: animal.id,
      animal,
      isFirst: index === 0,
      isLast: index === rackAnimals.length - 1,
    })),
  ]);
}
