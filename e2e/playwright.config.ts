import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from '@dev/scripts/chromium';
import { PROJECT_DIRECTORY } from '@dev/scripts/hash-files';

import {
  API_PORT,
  getDatabaseUrl,
  OUTPUT_DIRECTORY,
  PREVIEW_API_HOST,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './environment';
import { BUILD_TIMEOUT_MS, getApiServerOptions } from './servers/api-server';
import { PHONE_VIEWPORT } from './support/variants';

const { executablePath, args = [] } = getChromiumOptions();

export default defineConfig({
  outputDir: path.join(OUTPUT_DIRECTORY, 'results'),
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  fullyParallel: true,
  workers: process.env.E2E_WORKERS ? Number(process.env.E2E_WORKERS) : '75%',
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
    getApiServerOptions(getDatabaseUrl(), path.join(OUTPUT_DIRECTORY, 'media')),
    {
      name: 'preview',
      command: 'npx tsx e2e/servers/serve-preview.ts',
      cwd: PROJECT_DIRECTORY,
      port: PREVIEW_PORT,
      timeout: BUILD_TIMEOUT_MS,
    },
  ],
});
