import fc from 'fast-check';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
/** Multiplies the number of mutations, for a longer search than `npm test` has time for. */
export const SCALE = Number(process.env.BAD_INPUT_SCALE ?? 1);

/** Returns the same values for the same `key`, whichever other tests run. */
export function sampleValues(arbitrary, count, key) {
  return fc.sample(arbitrary, { numRuns: count, seed: SEED ^ fc.hash(key), unbiased: true });
}
