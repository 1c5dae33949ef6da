import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{rules,server,client,contracts,locales}/**/*.test.js'],
    globalSetup: 'test/support/templateDatabase.js',
    // Each file has its own database and server, so modules can be loaded once for each worker.
    isolate: false,
    maxWorkers: 3,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
  },
});
