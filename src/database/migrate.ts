import { sql } from 'kysely';

import { initialMigration } from './migrations/0001-initial';
import type { Database } from './tables';

export type Migration = readonly string[];

/** Append only: `user_version` is the count of applied migrations. */
const MIGRATIONS: readonly Migration[] = [initialMigration];

/** The file was migrated by a later release, whose tables this one cannot use. */
export class NewerDatabaseError extends Error {}

export class MigrationError extends Error {
  constructor(appliedCount: number, cause: unknown) {
    super(`Migration from user_version ${appliedCount} failed: ${String(cause)}`, { cause });
  }
}

/** Applies all pending migrations in one transaction, so a failure leaves the file as it was. */
export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(database);
  const appliedCount = rows[0]?.user_version ?? 0;
  if (appliedCount === migrations.length) return;
  if (appliedCount > migrations.length) {
    throw new NewerDatabaseError(
      `user_version ${appliedCount} exceeds the supported ${migrations.length}`,
    );
  }

  try {
    await database.transaction().execute(async (transaction) => {
      for (const statement of migrations.slice(appliedCount).flat()) {
        await sql.raw(statement).execute(transaction);
      }
      await sql`pragma user_version = ${sql.lit(migrations.length)}`.execute(transaction);
    });
  } catch (error) {
    throw new MigrationError(appliedCount, error);
  }
}
