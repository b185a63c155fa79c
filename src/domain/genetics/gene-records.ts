import type { Row } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import type { Database } from '@/database/tables';

import {
  compareByName,
  selectAnimalSummaries,
  type AnimalSummary,
  type Species,
} from '../animals/animal-queries';
import { RuleError } from '../rule-error';
import { findAlleleConflict, getNameKey, type Gene, type GeneDefinition } from './gene';
import { findTableGene } from './gene-table';
import { findGeneTable } from './species-tables';

export type GeneticProfile = AnimalSummary &
  Species &
  Pick<Row<'animal'>, 'genes' | 'sireId' | 'damId'>;

export async function loadGeneticProfile(
  database: Database,
  animalId: string | null,
): Promise<GeneticProfile | null> {
  if (animalId === null) return null;
  const profile = await selectAnimalSummaries(database)
    .select(['animal.scientificName', 'animal.taxonId', 'animal.genes'])
    // A deleted parent is unknown.
    .leftJoin('animal as sire', 'sire.id', 'animal.sireId')
    .leftJoin('animal as dam', 'dam.id', 'animal.damId')
    .select(['sire.id as sireId', 'dam.id as damId'])
    .where('animal.id', '=', animalId)
    .executeTakeFirst();
  return profile ?? null;
}

/** The genes that the keeper has defined on animals of `species`, by name. */
export async function loadCustomGenes(
  database: Database,
  species: Species,
): Promise<GeneDefinition[]> {
  const table = findGeneTable(species);
  const rows = await database
    .selectFrom('animal')
    .select(['speciesName', 'scientificName', 'taxonId', 'genes'])
    .distinct()
    .where('genes', 'is not', null)
    .execute();
  const genes = rows
    .filter((row) =>
      table
        ? findGeneTable(row) === table
        : getNameKey(row.speciesName) === getNameKey(species.speciesName),
    )
    .flatMap((row) => row.genes ?? []);

  return [...new Map(genes.map((gene) => [getNameKey(gene.name), gene])).values()]
    .filter((gene) => !findTableGene(table, gene.name))
    .map(({ name, locus, inheritance }) => ({ name, locus, inheritance }))
    .sort(compareByName);
}

/** An empty `genes` records that the animal is a normal. The morph text stays as typed. */
export async function setGenes(
  writer: RecordWriter,
  animalId: string,
  genes: Gene[],
): Promise<void> {
  const conflict = findAlleleConflict(genes);
  if (conflict) {
    const names = conflict.map(({ name }) => name).join(', ');
    throw new RuleError('genetics.errors.alleleConflict', { names });
  }
  await writer.update('animal', [animalId], { genes });
}
