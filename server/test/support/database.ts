import { sql } from 'drizzle-orm';
import pg from 'pg';
import {
  appendDatabaseName,
  createDatabase,
  DEFAULT_DATABASE_URL,
  dropDatabase,
  getDatabaseName,
  runOnServer,
} from '../../dev/local-database.js';

export const testDatabaseUrl =
  process.env.TEST_DATABASE_URL ??
  appendDatabaseName(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, '_test');

export async function queryDatabase(
  text: string,
  values: unknown[] = [],
  databaseUrl = testDatabaseUrl,
) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** The address of a database that does not exist yet and is dropped after the current test. */
export async function reserveScratchDatabase() {
  const databaseUrl = appendDatabaseName(testDatabaseUrl, '_scratch');
  await dropDatabase(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

export async function createEmptyDatabase() {
  const databaseUrl = await reserveScratchDatabase();
  await createDatabase(databaseUrl);
  return databaseUrl;
}

export async function terminateConnections() {
  await runOnServer(
    testDatabaseUrl,
    sql`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = ${getDatabaseName(testDatabaseUrl)} and usename = current_user`,
  );
}

/** Makes the test database refuse connections while `callback` runs. */
export async function runDuringOutage(callback: () => Promise<void>) {
  const name = sql.identifier(getDatabaseName(testDatabaseUrl));
  await runOnServer(testDatabaseUrl, sql`alter database ${name} allow_connections false`);
  try {
    await terminateConnections();
    await callback();
  } finally {
    await runOnServer(testDatabaseUrl, sql`alter database ${name} allow_connections true`);
  }
}

/** The content of every table as text. */
export async function dumpDatabase() {
  const rows = await queryDatabase(
    `select query_to_xml(format('table %I', tablename), false, false, '') as content
     from pg_tables where schemaname = 'public'`,
  );
  return rows.map((row) => row.content).join('\n');
}

/** Holds the lock on an account row, so that its next write waits until `release`. */
export async function lockAccount(accountId: string) {
  const client = new pg.Client(testDatabaseUrl);
  await client.connect();
  await client.query('begin');
  await client.query('select from accounts where id = $1 for update', [accountId]);
  const findWaiters = () =>
    queryDatabase(
      `select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
  return {
    async waitForWaiter() {
      await expect.poll(findWaiters).not.toEqual([]);
      return (await findWaiters())[0].pid;
    },
    release: () => client.end(),
  };
}
