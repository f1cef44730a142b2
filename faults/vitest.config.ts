import { defineConfig } from 'vitest/config';
import '../dev/map-group-by.ts';

export default defineConfig({
  test: {
    include: ['faults/*.test.ts'],
    fileParallelism: false,
    // The fault tests build on one another, so the first failure ends the run.
    bail: 1,
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 120_000, interval: 200 } },
  },
});
