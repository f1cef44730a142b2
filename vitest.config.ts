import { defaultExclude, defineConfig } from 'vitest/config';
import './dev/map-group-by.ts';
import { TEST_WORKER_COUNT } from './dev/test-workers.ts';

/** `vi.mock` needs a module graph of its own. */
const MODULE_MOCKING_TESTS = ['apps/server/**/{exports,throttles}.test.ts'];

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
    maxWorkers: TEST_WORKER_COUNT,
    projects: [
      {
        extends: true,
        test: { name: 'packages', include: ['packages/**/*.test.ts'], isolate: false },
      },
      {
        extends: true,
        test: {
          name: 'shared-modules',
          globalSetup: 'apps/server/test/template-database.ts',
          include: ['{apps/server,dev,bench}/**/*.test.ts'],
          exclude: [...defaultExclude, ...MODULE_MOCKING_TESTS],
          // Importing the server takes longer than most files. Each still has its own database.
          isolate: false,
        },
      },
      { extends: true, test: { name: 'isolated-modules', include: MODULE_MOCKING_TESTS } },
    ],
  },
});
