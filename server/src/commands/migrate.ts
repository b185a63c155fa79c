import { databaseEnvironmentSchema, readEnvironment } from '../config/environment.js';
import { migrateDatabase } from '../database/migrations.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  await migrateDatabase(readEnvironment(databaseEnvironmentSchema).DATABASE_URL);
  console.log('The database is up to date.');
});
