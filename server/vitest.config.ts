import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globals: true,
    include: ['test/**/*.spec.ts'],
    globalSetup: 'test/support/global-setup.ts',
    env: { TZ: 'Pacific/Auckland' },
    // Files share one database, and some drop its connections or run its maintenance.
    fileParallelism: false,
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 40_000 } },
  },
});
