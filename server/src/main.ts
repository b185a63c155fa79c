import { runCommand } from './commands/run-command.js';
import { environmentSchema, readEnvironment } from './config/environment.js';
import { createReleaseServices } from './config/release-services.js';
import { createApp } from './create-app.js';
import { assertDatabaseIsMigrated } from './database/migrations.js';
import { prepareMediaDirectory } from './media/directory-media-storage.js';

await runCommand(async () => {
  const environment = readEnvironment(environmentSchema);
  await assertDatabaseIsMigrated(environment.DATABASE_URL);
  await prepareMediaDirectory(environment.MEDIA_DIRECTORY);

  const app = await createApp(createReleaseServices(environment));
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await app.listen(environment.PORT, environment.HOST);
  console.log(`Scutebook server listening on ${await app.getUrl()}`);
});
