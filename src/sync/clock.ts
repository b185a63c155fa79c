import { sql } from 'kysely';

import type { Database, SyncState } from '@/database/tables';

import { groupByType } from './apply-records';
import { loadSyncState } from './sync-context';

/** The server rejects a stamp that is further ahead than this. */
const MAX_CLOCK_SKEW_MS = 5 * 60 * 1000;

/** One request, in epoch milliseconds. `sentAtMs` and `receivedAtMs` are device times. */
export interface ClockSample {
  sentAtMs: number;
  serverTimeMs: number;
  receivedAtMs: number;
}

export function hasPulled({ epoch }: SyncState): boolean {
  return epoch !== null;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

/** Saves the offset from server time and corrects pending stamps made with a wrong clock. */
export async function synchronizeClock(transaction: Database, sample: ClockSample): Promise<void> {
  const state = await loadSyncState(transaction);
  // A sample only bounds the offset. Keeping a saved offset that lies within the bounds makes a
  // slow reply, or one handled after the app was suspended, harmless.
  const clockOffsetMs = clampValue(
    state.clockOffsetMs,
    sample.serverTimeMs - sample.receivedAtMs,
    sample.serverTimeMs - sample.sentAtMs,
  );
  await transaction.updateTable('syncState').set({ clockOffsetMs }).execute();

  const shiftMs = clockOffsetMs - state.clockOffsetMs;
  const serverNowMs = sample.receivedAtMs + clockOffsetMs;
  // Before the first pull nothing was pushed, so a late stamp can be corrected too. Afterwards,
  // only a stamp that the server cannot have stored may change.
  const isEveryStampWrong = !hasPulled(state) && Math.abs(shiftMs) > MAX_CLOCK_SKEW_MS;
  const maxValidStampMs = isEveryStampWrong ? 0 : sample.serverTimeMs + MAX_CLOCK_SKEW_MS;

  // Shifting keeps the true time of an offline edit, so it cannot beat a later one. The lower
  // bound keeps it ahead of the version that it edited.
  await replaceStamps(transaction, maxValidStampMs, (stampMs) =>
    clampValue(stampMs + shiftMs, state.latestStampMs + 1, serverNowMs),
  );
}

async function replaceStamps(
  transaction: Database,
  maxValidStampMs: number,
  correctStamp: (stampMs: number) => number,
): Promise<void> {
  const entries = await transaction
    .selectFrom('outbox')
    .select(['id', 'type', 'updatedAt'])
    .where('updatedAt', '>', new Date(maxValidStampMs).toISOString())
    .execute();

  for (const [type, group] of groupByType(entries)) {
    const stamps = JSON.stringify(
      group.map(({ id, updatedAt }) => [id, new Date(correctStamp(Date.parse(updatedAt)))]),
    );
    for (const table of [type, 'tombstone', 'outbox']) {
      await sql`update ${sql.table(table)} set updatedAt = stamp.value ->> 1
        from json_each(${stamps}) as stamp
        where ${sql.ref(`${table}.id`)} = stamp.value ->> 0`.execute(transaction);
    }
  }
}
