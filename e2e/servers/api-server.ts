import type { PlaywrightTestConfig } from '@playwright/test';

import { PROJECT_DIRECTORY } from '@dev/scripts/hash-files';

import { API_PORT, API_URL } from '../environment';

export const BUILD_TIMEOUT_MS = 600_000;

type WebServerOptions = Exclude<PlaywrightTestConfig['webServer'], unknown[] | undefined>;

/** Builds the server if its sources changed, and starts its dev entry point on loopback. */
export function getApiServerOptions(databaseUrl: string, mediaDirectory: string): WebServerOptions {
  return {
    name: 'server',
    command: 'npx tsx e2e/servers/build-server.ts && npm --prefix server run start:dev:built',
    cwd: PROJECT_DIRECTORY,
    env: {
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: String(API_PORT),
      MEDIA_DIRECTORY: mediaDirectory,
    },
    url: `${API_URL}/health`,
    timeout: BUILD_TIMEOUT_MS,
  };
}
