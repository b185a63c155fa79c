import { sql } from 'kysely';

import type { Page } from '@/database/page';
import type { Row } from '@/database/record-types';
import type { Database } from '@/database/tables';

const PAGE_SIZE = 50;

interface LogCursor {
  instant: string;
  id: string;
}

async function loadLogPage<Entry extends { id: string }>(
  database: Database,
  [table, instantColumn]: ['envReading', 'at'] | ['note', 'date'],
  cursor: LogCursor | null,
  enclosureId: string,
): Promise<Page<Entry, LogCursor>> {
  const instant = sql.ref(instantColumn);
  const isAfterCursor = cursor ? sql`(${instant}, id) < (${cursor.instant}, ${cursor.id})` : sql`1`;
  const { rows } = await sql<Entry & LogCursor>`
    select *, ${instant} as instant from ${sql.table(table)}
    where enclosureId = ${enclosureId} and ${isAfterCursor}
    order by ${instant} desc, id desc limit ${PAGE_SIZE}`.execute(database);
  const last = rows[PAGE_SIZE - 1];
  return { items: rows, nextCursor: last ? { instant: last.instant, id: last.id } : null };
}

/** An enclosure's readings, newest first. */
export function loadReadingPage(
  database: Database,
  cursor: LogCursor | null,
  enclosureId: string,
): Promise<Page<Row<'envReading'>, LogCursor>> {
  return loadLogPage(database, ['envReading', 'at'], cursor, enclosureId);
}

/** An enclosure's cleaning, misting and other notes, newest first. */
export function loadEnclosureNotePage(
  database: Database,
  cursor: LogCursor | null,
  enclosureId: string,
): Promise<Page<Row<'note'>, LogCursor>> {
  return loadLogPage(database, ['note', 'date'], cursor, enclosureId);
}
