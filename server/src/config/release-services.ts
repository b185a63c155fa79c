import { RandomCodeGenerator } from '../auth/code-generator.js';
import { SmtpMailer } from '../mail/smtp-mailer.js';
import { DirectoryMediaStorage } from '../media/directory-media-storage.js';
import type { Environment } from './environment.js';
import type { AppServices } from './services.module.js';
import { defaultRateLimits, defaultStorageLimits } from './settings.js';

/** Opens no connection and touches no file. */
export function createReleaseServices(environment: Environment): AppServices {
  return {
    settings: {
      databaseUrl: environment.DATABASE_URL,
      logLevel: environment.LOG_LEVEL,
      trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
      rateLimits: defaultRateLimits,
      storageLimits: defaultStorageLimits,
    },
    mailer: new SmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    mediaStorage: new DirectoryMediaStorage(environment.MEDIA_DIRECTORY),
    codeGenerator: new RandomCodeGenerator(),
  };
}
