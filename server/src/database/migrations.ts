import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { getRootCause } from '../errors/error-cause.js';
import { resolvePackagePath } from '../utils/package-path.js';
import { type Executor, runWithConnection } from './connection.js';

const MIGRATIONS_DIRECTORY = resolvePackagePath('migrations');

/** Applies all pending migrations in one transaction. Concurrent callers run one at a time. */
export function migrateDatabase(
  databaseUrl: string,
  migrationsDirectory = MIGRATIONS_DIRECTORY,
): Promise<void> {
  return runWithConnection(databaseUrl, async (executor) => {
    // Closing the connection releases the lock.
    await executor.execute(sql`select pg_advisory_lock(hashtext('scutebook_migrations'))`);
    try {
      await migrate(executor, { migrationsFolder: migrationsDirectory });
    } catch (error) {
      throw new Error(`The migration failed and was rolled back: ${getRootCause(error).message}`, {
        cause: error,
      });
    }
  });
}

async function getLastMigrationTime(executor: Executor): Promise<number> {
  const tables = await executor.execute(
    sql`select from pg_tables where schemaname = 'drizzle' and tablename = '__drizzle_migrations'`,
  );
  if (tables.rowCount === 0) return 0;
  const { rows } = await executor.execute<{ time: string | null }>(
    sql`select max(created_at) as time from drizzle.__drizzle_migrations`,
  );
  return Number(rows[0]?.time);
}

/** Accepts a newer database, so that old instances can restart during a rolling deploy. */
export async function assertDatabaseIsMigrated(databaseUrl: string): Promise<void> {
  const lastMigrationTime = await runWithConnection(databaseUrl, getLastMigrationTime);
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  if (migrations.some((migration) => migration.folderMillis > lastMigrationTime)) {
    throw new Error('The database has pending migrations. Run `npm run db:migrate`.');
  }
}
