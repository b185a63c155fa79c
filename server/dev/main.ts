import { z } from 'zod';
import { runCommand } from '../src/commands/run-command.js';
import { environmentSchema, readEnvironment } from '../src/config/environment.js';
import { prepareMediaDirectory } from '../src/media/directory-media-storage.js';
import { resolvePackagePath } from '../src/utils/package-path.js';
import { createDevApp } from './create-dev-app.js';
import { DEFAULT_DATABASE_URL, prepareDatabase } from './local-database.js';
import { TEST_LOGIN_CODE } from './test-logins.js';

const { shape } = environmentSchema;
const devEnvironmentSchema = z.object({
  DATABASE_URL: shape.DATABASE_URL.default(DEFAULT_DATABASE_URL),
  MEDIA_DIRECTORY: shape.MEDIA_DIRECTORY.default(resolvePackagePath('.media')),
  PORT: shape.PORT,
  HOST: shape.HOST,
  DEMO_PHOTO_DIRECTORY: z.string().optional(),
});

await runCommand(async () => {
  const environment = readEnvironment(devEnvironmentSchema);
  await prepareDatabase(environment.DATABASE_URL);
  await prepareMediaDirectory(environment.MEDIA_DIRECTORY);

  const app = await createDevApp({
    databaseUrl: environment.DATABASE_URL,
    mediaDirectory: environment.MEDIA_DIRECTORY,
    demoPhotoDirectory: environment.DEMO_PHOTO_DIRECTORY,
  });
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await app.listen(environment.PORT, environment.HOST);
  console.log(`Scutebook dev server listening on ${await app.getUrl()}`);
  console.log(
    `Any address at @scutebook.test signs in with ${TEST_LOGIN_CODE}; demo@scutebook.test has a collection.`,
  );
});
