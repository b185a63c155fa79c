import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { relaxedRateLimits } from '../../dev/relaxed-rate-limits.js';
import { environmentSchema } from '../../src/config/environment.js';
import { createReleaseServices } from '../../src/config/release-services.js';
import type { Settings } from '../../src/config/settings.js';
import { createApp } from '../../src/create-app.js';
import { testDatabaseUrl } from './database.js';
import { MailServer } from './mail-server.js';
import { SignInClient } from './sign-in-client.js';

/** Starts the SMTP server and creates the media directory that a server's variables name. */
export async function startEnvironment() {
  const mailServer = new MailServer();
  await mailServer.start();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'scutebook-media-'));
  const variables = {
    DATABASE_URL: testDatabaseUrl,
    SMTP_URL: mailServer.url,
    MAIL_FROM: 'Scutebook <codes@example.com>',
    MEDIA_DIRECTORY: mediaDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
  };
  async function stop() {
    await mailServer.stop();
    await rm(mediaDirectory, { recursive: true });
  }
  return { mailServer, mediaDirectory, variables, stop };
}

/** Starts the release's services in this process, with relaxed rate limits by default. */
async function startServer(settings: Partial<Settings> = {}) {
  const { mailServer, mediaDirectory, variables, stop } = await startEnvironment();
  const services = createReleaseServices(
    environmentSchema.parse({ ...variables, LOG_LEVEL: 'silent' }),
  );
  const app = await createApp({
    ...services,
    settings: Object.assign(services.settings, { rateLimits: relaxedRateLimits }, settings),
  });
  await app.listen(0, '127.0.0.1');
  return {
    app,
    mailServer,
    mediaDirectory,
    mediaStorage: services.mediaStorage,
    client: new SignInClient(await app.getUrl(), (email) => mailServer.readCode(email)),
    stop: () => app.close().then(stop),
  };
}

/** Starts a server that stops after the current test. */
export async function startTestServer(settings: Partial<Settings> = {}) {
  const server = await startServer(settings);
  onTestFinished(server.stop);
  return server;
}

/** Starts a server that stops after the current file. */
export async function startSharedServer() {
  const server = await startServer();
  afterAll(server.stop);
  return server;
}
