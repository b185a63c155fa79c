import type { NestExpressApplication } from '@nestjs/platform-express';
import { SignInService } from '../src/auth/sign-in.service.js';
import { defaultStorageLimits } from '../src/config/settings.js';
import { createApp } from '../src/create-app.js';
import { DirectoryMediaStorage } from '../src/media/directory-media-storage.js';
import { CorsIoAdapter } from './cors-io-adapter.js';
import { DemoSeeder } from './demo/demo-seeder.js';
import { relaxedRateLimits } from './relaxed-rate-limits.js';
import { TerminalMailer } from './terminal-mailer.js';
import { TestLoginInterceptor } from './test-login.interceptor.js';
import { TestLoginCodeGenerator } from './test-logins.js';

export interface DevAppOptions {
  databaseUrl: string;
  mediaDirectory: string;
  demoPhotoDirectory?: string;
}

export async function createDevApp(options: DevAppOptions): Promise<NestExpressApplication> {
  const app = await createApp({
    settings: {
      databaseUrl: options.databaseUrl,
      logLevel: 'warn',
      trustedProxyCount: 0,
      rateLimits: relaxedRateLimits,
      storageLimits: defaultStorageLimits,
    },
    mailer: new TerminalMailer(),
    mediaStorage: new DirectoryMediaStorage(options.mediaDirectory),
    codeGenerator: new TestLoginCodeGenerator(),
  });
  app.enableCors({ exposedHeaders: ['Retry-After'], maxAge: 7200 });
  app.useWebSocketAdapter(new CorsIoAdapter(app));
  app.useGlobalInterceptors(
    new TestLoginInterceptor(
      app.get(SignInService),
      new DemoSeeder(app, options.demoPhotoDirectory),
    ),
  );
  return app;
}
