import { Piscina } from 'piscina';

/**
 * Runs CPU-bound tasks off the event loop; each task names its module in `filename`. There are two
 * threads, so that a small task does not wait behind a large one. Idle threads exit.
 */
export const workerPool = new Piscina({
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 10_000,
  execArgv: [],
  // Under its default limits, V8 lets about 200 MB of garbage accumulate in each thread.
  resourceLimits: { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 1024 },
});
