import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { AppModule } from './app.module.js';
import type { AppServices } from './config/services.module.js';

/** Longer than a proxy's usual 60 s, so that it never reuses a connection that is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export async function createApp(services: AppServices): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule.register(services), {
    bodyParser: false,
    bufferLogs: true,
    abortOnError: false,
  });
  app.useLogger(app.get(Logger));
  app.use(helmet());
  app.set('trust proxy', services.settings.trustedProxyCount);
  app.disable('etag');
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  return app;
}
