import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from '@dev/scripts/chromium';
import { PROJECT_DIRECTORY } from '@dev/scripts/hash-files';

import {
  API_PORT,
  API_URL,
  getDatabaseUrl,
  OUTPUT_DIRECTORY,
  PREVIEW_API_HOST,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './environment';
import { PHONE_VIEWPORT } from './support/variants';

const BUILD_TIMEOUT_MS = 600_000;
const { executablePath, args = [] } = getChromiumOptions();

export default defineConfig({
  outputDir: path.join(OUTPUT_DIRECTORY, 'results'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: process.env.E2E_WORKERS ? Number(process.env.E2E_WORKERS) : '50%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath,
      args: [...args, `--host-resolver-rules=MAP ${PREVIEW_API_HOST} 127.0.0.1:${API_PORT}`],
    },
  },
  projects: [
    { name: 'specs', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: 'capture-screenshots.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: [
    {
      name: 'server',
      command: 'npx tsx e2e/servers/build-server.ts && npm --prefix server run start:dev:built',
      cwd: PROJECT_DIRECTORY,
      env: {
        DATABASE_URL: getDatabaseUrl(),
        HOST: '127.0.0.1',
        PORT: String(API_PORT),
        MEDIA_DIRECTORY: path.join(OUTPUT_DIRECTORY, 'media'),
      },
      url: `${API_URL}/health`,
      timeout: BUILD_TIMEOUT_MS,
    },
    {
      name: 'preview',
      command: 'npx tsx e2e/servers/serve-preview.ts',
      cwd: PROJECT_DIRECTORY,
      port: PREVIEW_PORT,
      timeout: BUILD_TIMEOUT_MS,
    },
  ],
});
