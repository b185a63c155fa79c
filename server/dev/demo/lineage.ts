import { type DemoContext, getDemoId, type RecordData } from './demo-context.js';
import { demoSpecies } from './species.js';

type AnimalData = RecordData<'animal'>;
type Gene = NonNullable<AnimalData['genes']>[number];

function createGene(name: string, copyCount: number, probabilityPercent = 100): Gene {
  const inheritance = name === 'Pastel' ? 'incomplete_dominant' : 'recessive';
  return { name, locus: name, inheritance, copyCount, probabilityPercent };
}

/** The other animals keep only their morph text, from which the app suggests genes. */
const genesByName: Record<string, Gene[]> = {
  Juniper: [createGene('Pastel', 1), createGene('Clown', 1)],
  Atlas: [createGene('Clown', 1)],
  Saffron: [createGene('Pastel', 2), createGene('Clown', 1, 50)],
  Pepper: [createGene('Piebald', 2)],
};

/** Archived ball pythons, kept for the pedigrees of their descendants. */
const ancestors: Pick<AnimalData, 'name' | 'sex' | 'morph'>[] = [
  { name: 'Titan', sex: 'male', morph: 'Clown' },
  { name: 'Marigold', sex: 'female', morph: 'Pastel' },
  { name: 'Comet', sex: 'male', morph: 'Pastel' },
  { name: 'Goliath', sex: 'male', morph: 'Het Clown' },
  { name: 'Poppy', sex: 'female', morph: 'Het Clown' },
  { name: 'Flint', sex: 'male', morph: 'Pastel' },
];

/** Saffron's parents are half siblings. */
const parentsByName: Record<string, { sire?: string; dam?: string }> = {
  Saffron: { sire: 'Comet', dam: 'Juniper' },
  Juniper: { sire: 'Titan', dam: 'Marigold' },
  Comet: { dam: 'Marigold' },
  Titan: { sire: 'Goliath', dam: 'Poppy' },
  Marigold: { sire: 'Flint' },
};

function updateAnimal(demo: DemoContext, name: string, changes: Partial<AnimalData>): void {
  const animalId = getDemoId('animal', name);
  const record = demo.records.find(({ id }) => id === animalId);
  if (!record) throw new Error(`The demo has no animal with the key ${name}`);
  record.data = { ...record.data, ...changes };
}

export function addLineage(demo: DemoContext): void {
  const { taxonId } = demoSpecies.ballPython;
  const taxon = demo.services.findTaxon(taxonId);
  for (const ancestor of ancestors) {
    demo.addRecord('animal', ancestor.name, {
      ...ancestor,
      speciesName: taxon?.speciesName ?? '',
      scientificName: taxon?.scientificName ?? null,
      taxonId,
      hatchDate: null,
      acquiredDate: null,
      status: 'archived',
      enclosureId: null,
      sireId: null,
      damId: null,
      coverPhotoId: null,
      createdAt: demo.getInstant(365),
    });
  }
  for (const [name, genes] of Object.entries(genesByName)) updateAnimal(demo, name, { genes });
  for (const [name, { sire, dam }] of Object.entries(parentsByName)) {
    updateAnimal(demo, name, {
      sireId: sire ? getDemoId('animal', sire) : null,
      damId: dam ? getDemoId('animal', dam) : null,
    });
  }
}
