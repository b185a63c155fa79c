import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { assertDatabaseIsMigrated, migrateDatabase } from '../src/database/migrations.js';
import { resolvePackagePath } from '../src/utils/package-path.js';
import { createEmptyDatabase, queryDatabase } from './support/database.js';

/** Copies the real migrations and appends one for each of `statements`. */
async function createMigrationsDirectory(...statements: string[]) {
  const directory = await mkdtemp(path.join(tmpdir(), 'scutebook-migrations-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(resolvePackagePath('migrations'), directory, { recursive: true });

  const journalPath = path.join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  for (const [index, statement] of statements.entries()) {
    journal.entries.push({ tag: `extra_${index}`, when: journal.entries.at(-1).when + 1 });
    await writeFile(path.join(directory, `extra_${index}.sql`), statement);
  }
  await writeFile(journalPath, JSON.stringify(journal));
  return directory;
}

it('migrates once when several instances migrate at the same time', async () => {
  const databaseUrl = await createEmptyDatabase();
  await Promise.all([1, 2, 3].map(() => migrateDatabase(databaseUrl)));
  await expect(assertDatabaseIsMigrated(databaseUrl)).resolves.toBeUndefined();
});

it('rolls back every pending migration when one fails, and names the cause', async () => {
  const databaseUrl = await createEmptyDatabase();
  await migrateDatabase(databaseUrl);
  await queryDatabase(
    `insert into accounts (email) values ('keeper@example.com')`,
    [],
    databaseUrl,
  );
  const directory = await createMigrationsDirectory('delete from accounts', 'drop table missing');

  await expect(migrateDatabase(databaseUrl, directory)).rejects.toThrow(/rolled back.*missing/);
  expect(await queryDatabase('table accounts', [], databaseUrl)).toHaveLength(1);
});

it('accepts a database that a newer release has migrated', async () => {
  const databaseUrl = await createEmptyDatabase();
  await migrateDatabase(databaseUrl, await createMigrationsDirectory('create table newer ()'));
  await expect(assertDatabaseIsMigrated(databaseUrl)).resolves.toBeUndefined();
});
