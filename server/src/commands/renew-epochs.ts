import { AccountRepository } from '../accounts/account.repository.js';
import { databaseEnvironmentSchema, readEnvironment } from '../config/environment.js';
import { runWithConnection } from '../database/connection.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  await runWithConnection(readEnvironment(databaseEnvironmentSchema).DATABASE_URL, (executor) =>
    new AccountRepository().renewEpochs(executor),
  );
  console.log('At its next sync, each device sends the records and files that the backup lacks.');
});
