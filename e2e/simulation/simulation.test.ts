import { expect, test } from '@playwright/test';

import type { SqlParameter } from '@/database/sql-connection';

import type { ConnectionWrapper } from './device';
import { FIRST_SEED, SEED_COUNT } from './environment';
import { Simulation } from './simulation';

/** Seeds run concurrently, each in an account of its own, because one mostly waits for replies. */
const SEEDS_PER_TEST = 10;

async function runSeeds(firstSeed: number, seedCount: number, wrapConnection?: ConnectionWrapper) {
  const results = await Promise.all(
    Array.from({ length: seedCount }, async (_, index) => {
      const seed = firstSeed + index;
      const simulation = new Simulation(seed, wrapConnection);
      const violations = await simulation.run().catch((error: Error) => [String(error.stack)]);
      return { seed, violations, events: simulation.events.join('; ') };
    }),
  );
  return results.filter(({ violations }) => violations.length > 0);
}

for (let offset = 0; offset < SEED_COUNT; offset += SEEDS_PER_TEST) {
  const firstSeed = FIRST_SEED + offset;
  const seedCount = Math.min(SEEDS_PER_TEST, SEED_COUNT - offset);

  test(`seeds ${firstSeed} to ${firstSeed + seedCount - 1} lose no record`, async () => {
    expect(await runSeeds(firstSeed, seedCount)).toEqual([]);
  });
}

/** Breaks the app from the outside, by rewriting the SQL that it runs. */
function replaceSql(pattern: RegExp, replacement: string): ConnectionWrapper {
  return (connection) => ({
    close: () => connection.close(),
    query: <Result>(sql: string, parameters: SqlParameter[]) =>
      connection.query<Result>(sql.replace(pattern, replacement), parameters),
  });
}

function commitAfter(pattern: RegExp): ConnectionWrapper {
  return (connection) => ({
    close: () => connection.close(),
    async query<Result>(sql: string, parameters: SqlParameter[]) {
      const rows = await connection.query<Result>(sql, parameters);
      if (pattern.test(sql)) {
        await connection.query('commit', []);
        await connection.query('begin', []);
      }
      return rows;
    },
  });
}

/** Some defects show only after a particular fault, so seeds are tried until one finds it. */
const MAX_DEFECT_SEED = 100;

const DEFECTS = [
  {
    description: 'the outbox drops deletions',
    wrapConnection: replaceSql(
      /^insert or replace into outbox .*/s,
      '$& where value ->> 0 not in (select id from tombstone)',
    ),
    expected: 'Lost record',
  },
  {
    description: 'a reply clears entries that were not in its push',
    wrapConnection: replaceSql(/^delete from outbox .*/s, '$& or true'),
    expected: 'Lost record',
  },
  {
    description: 'the cursor commits before its page',
    wrapConnection: commitAfter(/^update "syncState" set "cursor"/),
    expected: 'Different record',
  },
];

for (const { description, wrapConnection, expected } of DEFECTS) {
  test(`the simulation fails when ${description}`, async () => {
    let report = '';

    for (let seed = 2; seed < MAX_DEFECT_SEED && !report.includes(expected); seed += 3) {
      report = JSON.stringify(await runSeeds(seed, 3, wrapConnection));
    }

    expect(report).toContain(expected);
  });
}
