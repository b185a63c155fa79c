import { sql } from 'kysely';

import { loadRows } from '@/database/bulk-rows';
import type { RecordType, Row } from '@/database/record-types';
import { toSqlList } from '@/database/sql-list';
import type { Database, Tables } from '@/database/tables';

import { loadPairingEvents, type PairingEvent } from '../breeding/breeding-dates';
import { loadClutches, type ClutchSummary } from '../breeding/clutch-queries';
import { getClutchKeys, getPairingKeys } from '../breeding/timeline-keys';

interface TimelineSource<Item extends { id: string }> {
  /** A table or a subquery with the columns `id`, `animalId` and `date`, which is an instant. */
  keys: string | ((isSingleAnimal: boolean) => string);
  /** Loads what the rows of one page show. */
  loadRecords(database: Database, ids: string[]): Promise<Item[]>;
}

/** The record that each type of entry carries. */
export interface TimelineRecords {
  feeding: Row<'feeding'> & { previousMealAt: string | null };
  weight: Row<'weight'> & { previousGrams: number | null };
  shed: Row<'shed'>;
  healthEvent: Row<'healthEvent'>;
  note: Row<'note'>;
  photo: Row<'photo'>;
  breedingEvent: PairingEvent;
  clutch: ClutchSummary;
}

export type TimelineType = keyof TimelineRecords;

/** A new type needs a line here, above, and in `components/timeline/entry-types.ts`. */
export const TIMELINE_SOURCES: { [Type in TimelineType]: TimelineSource<TimelineRecords[Type]> } = {
  feeding: { keys: 'feeding', loadRecords: loadFeedings },
  weight: { keys: 'weight', loadRecords: loadWeights },
  shed: createTableSource('shed'),
  healthEvent: createTableSource('healthEvent'),
  note: createTableSource('note'),
  photo: createTableSource('photo', '(select id, animalId, takenAt as date from photo)'),
  breedingEvent: {
    keys: getPairingKeys,
    loadRecords: (database, ids) => loadPairingEvents(database, { ids }),
  },
  clutch: { keys: getClutchKeys, loadRecords: (database, ids) => loadClutches(database, { ids }) },
};

export const TIMELINE_TYPES = Object.keys(TIMELINE_SOURCES) as TimelineType[];

function createTableSource<Type extends RecordType>(
  type: Type,
  keys: string = type,
): { keys: string; loadRecords(database: Database, ids: string[]): Promise<Tables[Type][]> } {
  return { keys, loadRecords: (database, ids) => loadRows(database, type, ids) };
}

async function loadFeedings(
  database: Database,
  ids: string[],
): Promise<TimelineRecords['feeding'][]> {
  const { rows } = await sql<TimelineRecords['feeding']>`
    select *, (select earlier.date from feeding as earlier
      where earlier.animalId = feeding.animalId and earlier.date < feeding.date
        and earlier.accepted = 'eaten'
      order by earlier.date desc limit 1) as previousMealAt
    from feeding where id in ${toSqlList(ids)}`.execute(database);
  return rows;
}

async function loadWeights(
  database: Database,
  ids: string[],
): Promise<TimelineRecords['weight'][]> {
  const { rows } = await sql<TimelineRecords['weight']>`
    select *, (select earlier.grams from weight as earlier
      where earlier.animalId = weight.animalId
        and (earlier.date, earlier.id) < (weight.date, weight.id)
      order by earlier.date desc, earlier.id desc limit 1) as previousGrams
    from weight where id in ${toSqlList(ids)}`.execute(database);
  return rows;
}
