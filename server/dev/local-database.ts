import { type SQL, sql } from 'drizzle-orm';
import { runWithConnection } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrations.js';
import { getRootCause } from '../src/errors/error-cause.js';

export const DEFAULT_DATABASE_URL = 'postgres://scutebook:scutebook@localhost:5432/scutebook';

const MISSING_DATABASE_SQLSTATE = '3D000';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

export function appendDatabaseName(databaseUrl: string, suffix: string): string {
  return replaceDatabaseName(databaseUrl, getDatabaseName(databaseUrl) + suffix);
}

/** Runs `statement` in the `postgres` database on the server of `databaseUrl`. */
export async function runOnServer(databaseUrl: string, statement: SQL): Promise<void> {
  await runWithConnection(replaceDatabaseName(databaseUrl, 'postgres'), (executor) =>
    executor.execute(statement),
  );
}

export function createDatabase(databaseUrl: string): Promise<void> {
  return runOnServer(
    databaseUrl,
    sql`create database ${sql.identifier(getDatabaseName(databaseUrl))}`,
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = sql.identifier(getDatabaseName(databaseUrl));
  return runOnServer(databaseUrl, sql`drop database if exists ${name}`);
}

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runWithConnection(databaseUrl, (executor) => executor.execute(sql`select 1`));
  } catch (error) {
    if (getRootCause(error).code !== MISSING_DATABASE_SQLSTATE) throw error;
    await createDatabase(databaseUrl);
  }
}

function formatSetupHelp(databaseUrl: string, error: unknown): string {
  const { message, code } = getRootCause(error);
  return [
    `Cannot use PostgreSQL at ${new URL(databaseUrl).host}: ${message || code}`,
    'Start PostgreSQL 15 or later, and create the default role once:',
    `  psql postgres -c "CREATE ROLE scutebook LOGIN CREATEDB PASSWORD 'scutebook'"`,
    '  (on Debian and Ubuntu, put `sudo -u postgres` in front)',
    `Or set DATABASE_URL to a server of your own. The default is ${DEFAULT_DATABASE_URL}`,
  ].join('\n');
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl).catch((error: unknown) => {
    throw new Error(formatSetupHelp(databaseUrl, error), { cause: error });
  });
  await migrateDatabase(databaseUrl);
}
