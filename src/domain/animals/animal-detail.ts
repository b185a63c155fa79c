import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { Row } from '@/database/record-types';
import { toSqlList } from '@/database/sql-list';
import type { Database } from '@/database/tables';
import type { CalendarDate } from '@/utils/calendar-date';

import { lastAteAt } from '../care/last-ate';
import type { WeightPoint } from '../care/weight-change';
import { SOLD_ANIMALS } from '../sales/sold-animals';
import { nextFeedingOn } from '../tasks/open-task';
import { coverAssetId, type AnimalSummary } from './animal-queries';

/** An animal with the figures that its own screen and Compare show. */
export interface AnimalDetail extends Row<'animal'>, AnimalSummary {
  /** The cover photo at full size. */
  fullCoverAssetId: string | null;
  lastAteAt: string | null;
  /** The refusals since `lastAteAt`. */
  refusalCount: number;
  nextFeedingOn: CalendarDate | null;
  lastShedAt: string | null;
  lastShedQuality: Row<'shed'>['quality'] | null;
  /** Whether a confirmed sale holds the animal, which has not been returned from it. */
  isInSale: SqlBool;
  /** Oldest first. */
  weights: WeightPoint[];
}

function selectLastShed(column: 'date' | 'quality'): RawBuilder<string | null> {
  return sql`(select ${sql.raw(column)} from shed where shed.animalId = animal.id
    order by shed.date desc limit 1)`;
}

/** In the order of `animalIds`, leaving out deleted animals. */
export async function loadAnimalDetails(
  database: Database,
  animalIds: readonly string[],
): Promise<AnimalDetail[]> {
  // The weights come as one JSON value, which costs less than a row each.
  const { rows } = await sql<Omit<AnimalDetail, 'weights'> & { weightsJson: string }>`
    select animal.*, enclosure.name as enclosureName, enclosure.rackName,
      ${coverAssetId} as coverAssetId,
      (select remoteAssetId from photo where photo.id = animal.coverPhotoId) as fullCoverAssetId,
      ${lastAteAt} as lastAteAt,
      (select count(*) from feeding as refusal where refusal.animalId = animal.id
        and refusal.accepted = 'refused' and refusal.date > coalesce(${lastAteAt}, ''))
        as refusalCount,
      ${nextFeedingOn} as nextFeedingOn,
      ${selectLastShed('date')} as lastShedAt,
      ${selectLastShed('quality')} as lastShedQuality,
      exists (select 1 from ${SOLD_ANIMALS} where animalId = animal.id) as isInSale,
      (select json_group_array(json_object('date', date, 'grams', grams) order by date, id)
        from weight where weight.animalId = animal.id) as weightsJson
    from animal left join enclosure on enclosure.id = animal.enclosureId
    where animal.id in ${toSqlList(animalIds)}`.execute(database);

  return rows
    .map(({ weightsJson, ...animal }) => ({ ...animal, weights: JSON.parse(weightsJson) }))
    .sort((left, right) => animalIds.indexOf(left.id) - animalIds.indexOf(right.id));
}

export async function loadAnimalDetail(
  database: Database,
  animalId: string,
): Promise<AnimalDetail | null> {
  const [animal] = await loadAnimalDetails(database, [animalId]);
  return animal ?? null;
}
