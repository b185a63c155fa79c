import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { OUTPUT_DIRECTORY } from '../environment';
import { getApiServerOptions } from '../servers/api-server';
import { DATABASE_URL, MEDIA_DIRECTORY } from './environment';

// No test here opens a browser. Playwright only runs them, and starts and stops the server.
export default defineConfig({
  outputDir: path.join(OUTPUT_DIRECTORY, 'simulation/results'),
  forbidOnly: Boolean(process.env.CI),
  // The restore test replaces the whole database.
  workers: 1,
  timeout: 120_000,
  reporter: 'list',
  webServer: getApiServerOptions(DATABASE_URL, MEDIA_DIRECTORY),
});
