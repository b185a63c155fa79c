import { CompiledQuery } from 'kysely';

import type { Page } from '@/database/page';
import type { Database } from '@/database/tables';
import { getDayBounds, type CalendarDate } from '@/utils/calendar-date';

import { loadAnimalSummariesById, type AnimalSummary } from '../animals/animal-queries';
import {
  TIMELINE_SOURCES,
  TIMELINE_TYPES,
  type TimelineRecords,
  type TimelineType,
} from './timeline-sources';

export const TIMELINE_PAGE_SIZE = 40;

/** `null` matches every value. Both days are local and inclusive. */
export interface TimelineFilter {
  animalId: string | null;
  type: TimelineType | null;
  firstDay: CalendarDate | null;
  lastDay: CalendarDate | null;
}

export interface TimelineCursor {
  date: string;
  id: string;
}

interface TimelineKey extends TimelineCursor {
  type: TimelineType;
  animalId: string;
}

export interface TimelineEntry<Type extends TimelineType = TimelineType> extends TimelineKey {
  type: Type;
  record: TimelineRecords[Type];
  /** Set when the timeline covers all animals. */
  animal: AnimalSummary | undefined;
}

/** One page of records and photos, newest first. */
export async function loadTimeline(
  database: Database,
  cursor: TimelineCursor | null,
  filter: TimelineFilter,
): Promise<Page<TimelineEntry, TimelineCursor>> {
  const { rows } = await database.executeQuery<TimelineKey>(compileKeyQuery(cursor, filter));
  const keys = rows.slice(0, TIMELINE_PAGE_SIZE);
  const lastKey = rows.length > TIMELINE_PAGE_SIZE ? keys.at(-1) : undefined;

  const recordsById = new Map<string, TimelineRecords[TimelineType]>();
  for (const type of new Set(keys.map((key) => key.type))) {
    const ids = keys.filter((key) => key.type === type).map((key) => key.id);
    for (const record of await TIMELINE_SOURCES[type].loadRecords(database, ids)) {
      recordsById.set(record.id, record);
    }
  }
  const animalIds = keys.map((key) => key.animalId);
  const animalsById = filter.animalId ? null : await loadAnimalSummariesById(database, animalIds);

  return {
    // A write between the two reads can delete a record. That write also refreshes the page.
    items: keys.flatMap((key) => {
      const record = recordsById.get(key.id);
      return record ? { ...key, record, animal: animalsById?.get(key.animalId) } : [];
    }),
    nextCursor: lastKey ? { date: lastKey.date, id: lastKey.id } : null,
  };
}

/** Each source contributes at most one page, read from its index, whatever the history's length. */
function compileKeyQuery(cursor: TimelineCursor | null, filter: TimelineFilter): CompiledQuery {
  const conditions: string[] = [];
  const parameters: string[] = [];
  function addCondition(condition: string, ...values: string[]): void {
    conditions.push(condition);
    parameters.push(...values);
  }

  if (filter.animalId) addCondition('animalId = ?', filter.animalId);
  else addCondition('exists (select 1 from animal where animal.id = entry.animalId limit 1)');
  if (filter.firstDay) addCondition('date >= ?', getDayBounds(filter.firstDay).start);
  if (cursor) addCondition('(date, id) < (?, ?)', cursor.date, cursor.id);
  else if (filter.lastDay) addCondition('date < ?', getDayBounds(filter.lastDay).end);

  const types = filter.type ? [filter.type] : TIMELINE_TYPES;
  const pageClause = `order by date desc, id desc limit ${TIMELINE_PAGE_SIZE + 1}`;
  const selects = types.map(
    (type) => `select * from (select '${type}' as type, id, animalId, date
      from ${getSourceKeys(type, filter)} as entry
      where ${conditions.join(' and ')} ${pageClause})`,
  );
  return CompiledQuery.raw(
    `${selects.join(' union all ')} ${pageClause}`,
    types.flatMap(() => parameters),
  );
}

function getSourceKeys(type: TimelineType, filter: TimelineFilter): string {
  const { keys } = TIMELINE_SOURCES[type];
  return typeof keys === 'string' ? keys : keys(filter.animalId !== null);
}
