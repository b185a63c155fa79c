import { isDeepStrictEqual } from 'node:util';

import { sql, type RawBuilder } from 'kysely';

import type { Database } from '@/database/tables';
import { getHatchlingId } from '@/domain/breeding/egg-queries';
import { EMPTY_SALE_FILTER, loadSalePage } from '@/domain/sales/sale-list';
import { isOpenTask } from '@/domain/tasks/open-task';
import { loadTimeline } from '@/domain/timeline/timeline';
import { loadToday } from '@/domain/today/today-query';
import { toCalendarDate } from '@/utils/calendar-date';

import type { Device } from './device';
import { loadDeviceSnapshot, type Snapshot } from './snapshot';

/** Each query returns the rows that violate its rule. */
const VIOLATION_QUERIES: Record<string, RawBuilder<unknown>> = {
  'A series has two open tasks': sql`select group_concat(id) from task where ${isOpenTask}
    group by coalesce(seriesId, id) having count(*) > 1`,
  'An animal has two feeding schedules': sql`select group_concat(id) from task
    where ${isOpenTask} and type = 'feed' and repeatDays is not null
    group by animalId having count(*) > 1`,
  'A feeding took stock twice': sql`select feedingId from stockAdjustment
    where feedingId is not null group by feedingId having count(*) > 1`,
};

export async function findDifferences(device: Device, server: Snapshot): Promise<string[]> {
  const snapshot = await loadDeviceSnapshot(device.store.database);
  return [...new Set([...snapshot.keys(), ...server.keys()])].flatMap((id) => {
    const versions = { [device.name]: snapshot.get(id), server: server.get(id) };
    if (isDeepStrictEqual(snapshot.get(id), server.get(id))) return [];
    return `Different record: ${JSON.stringify(versions)}`;
  });
}

export async function findRuleViolations(database: Database): Promise<string[]> {
  const violations = await findEggViolations(database);
  for (const [description, query] of Object.entries(VIOLATION_QUERIES)) {
    const { rows } = await query.execute(database);
    if (rows.length > 0) violations.push(`${description}: ${JSON.stringify(rows)}`);
  }
  return violations;
}

async function findEggViolations(database: Database): Promise<string[]> {
  const animals = await database.selectFrom('animal').select('id').execute();
  // The repair leaves out an egg whose clutch or dam another device deleted.
  const eggs = await database
    .selectFrom('egg')
    .innerJoin('clutch', 'clutch.id', 'egg.clutchId')
    .innerJoin('animal', 'animal.id', 'clutch.damId')
    .selectAll('egg')
    .execute();
  return eggs.flatMap((egg) => {
    const hatchlingId = animals.find(({ id }) => id === getHatchlingId(egg.id))?.id ?? null;
    const isValid =
      egg.hatchedAnimalId === hatchlingId && (egg.state === 'hatched') === (hatchlingId !== null);
    return isValid
      ? []
      : `An egg does not match its animal: ${JSON.stringify({ egg, hatchlingId })}`;
  });
}

/** Throws if a record whose animal, clutch or sale another device deleted breaks a screen. */
export async function loadMainScreens(database: Database): Promise<void> {
  await loadToday(database, toCalendarDate(new Date()));
  await loadTimeline(database, null, { animalId: null, type: null, firstDay: null, lastDay: null });
  await loadSalePage(database, null, EMPTY_SALE_FILTER);
}
