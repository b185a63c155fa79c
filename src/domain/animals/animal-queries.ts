import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';

import { loadRow } from '@/database/bulk-rows';
import type { Row } from '@/database/record-types';
import { toSqlList } from '@/database/sql-list';
import type { Database, Tables } from '@/database/tables';
import type { CalendarDate } from '@/utils/calendar-date';
import { compareNaturally } from '@/utils/text';

import { lastAteAt } from '../care/last-ate';
import { isReserved } from '../sales/sold-animals';
import { nextFeedingOn } from '../tasks/open-task';

const SUMMARY_FIELDS = [
  'id',
  'name',
  'speciesName',
  'morph',
  'sex',
  'status',
  'referenceCode',
  'enclosureId',
] as const;

/** What a row, card or picker shows of an animal. */
export interface AnimalSummary extends Pick<Row<'animal'>, (typeof SUMMARY_FIELDS)[number]> {
  /** The thumbnail of the cover photo. */
  coverAssetId: string | null;
  enclosureName: string | null;
  rackName: string | null;
}

export interface AnimalGridItem extends AnimalSummary, Pick<Row<'animal'>, 'createdAt' | 'genes'> {
  lastAteAt: string | null;
  nextFeedingOn: CalendarDate | null;
  isReserved: SqlBool;
}

/** The thumbnail of an `animal` row's cover photo, or `null`. */
export const coverAssetId = sql<string | null>`(select
  coalesce(photo.thumbnailAssetId, photo.remoteAssetId) from photo where photo.id = animal.coverPhotoId)`;

/** The start of any query that returns animals to show. Add conditions and columns to it. */
export function selectAnimalSummaries(
  database: Database,
): SelectQueryBuilder<Tables, 'animal' | 'enclosure', AnimalSummary> {
  return database
    .selectFrom('animal')
    .leftJoin('enclosure', 'enclosure.id', 'animal.enclosureId')
    .select(SUMMARY_FIELDS.map((field) => `animal.${field}` as const))
    .select([
      'enclosure.name as enclosureName',
      'enclosure.rackName',
      coverAssetId.as('coverAssetId'),
    ]);
}

export function compareByName(left: { name: string }, right: { name: string }): number {
  return compareNaturally(left.name, right.name);
}

/** Every animal, of any status, by name. */
export async function loadAnimalSummaries(database: Database): Promise<AnimalSummary[]> {
  return (await selectAnimalSummaries(database).execute()).sort(compareByName);
}

/** Leaves out the ids of deleted animals. */
export async function loadAnimalSummariesById(
  database: Database,
  animalIds: readonly string[],
): Promise<Map<string, AnimalSummary>> {
  const animals = await selectAnimalSummaries(database)
    .where('animal.id', 'in', toSqlList(animalIds))
    .execute();
  return new Map(animals.map((animal) => [animal.id, animal]));
}

export async function loadAnimalSummary(
  database: Database,
  animalId: string | null,
): Promise<AnimalSummary | null> {
  if (animalId === null) return null;
  const query = selectAnimalSummaries(database).where('animal.id', '=', animalId);
  return (await query.executeTakeFirst()) ?? null;
}

export function loadAnimal(database: Database, animalId: string): Promise<Row<'animal'> | null> {
  return loadRow(database, 'animal', animalId);
}

/** Every animal with its feeding status, by name. */
export async function loadAnimalGrid(database: Database): Promise<AnimalGridItem[]> {
  const animals = await selectAnimalSummaries(database)
    .select([
      'animal.createdAt',
      'animal.genes',
      lastAteAt.as('lastAteAt'),
      nextFeedingOn.as('nextFeedingOn'),
      isReserved.as('isReserved'),
    ])
    .execute();
  return animals.sort(compareByName);
}

export type Species = Pick<Row<'animal'>, 'speciesName' | 'scientificName' | 'taxonId'>;

/** The species in the collection, the most common first. */
export function loadCollectionSpecies(database: Database): Promise<Species[]> {
  return database
    .selectFrom('animal')
    .select(({ fn }) => ['speciesName', 'scientificName', fn.max('taxonId').as('taxonId')])
    .where('speciesName', '!=', '')
    .groupBy('speciesName')
    .orderBy(({ fn }) => fn.countAll(), 'desc')
    .execute();
}
