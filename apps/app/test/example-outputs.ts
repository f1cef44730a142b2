import { readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Route } from '@sis/contract/route';
import { TEST_NOW } from './test-profiles.ts';

/** Every id in an example has this value, so each reference between records resolves. */
export const EXAMPLE_ID = '00000000-0000-4000-8000-000000000001';
export const EXAMPLE_DATE = '2027-01-12';

const CANDIDATES_BY_TYPE = {
  boolean: [true],
  number: [1, 0],
  // Free text is `message`, so that it is also valid as the `kind` of a notification.
  string: [
    'message',
    EXAMPLE_ID,
    EXAMPLE_DATE,
    '08:00',
    '08:45',
    TEST_NOW.toISOString(),
    'eva@school.example',
  ],
};

/** Builds a value of `schema` with every field present and one item in each list. */
export function createExample(schema, parent = {}) {
  if (schema.type === 'object') {
    const example = {};
    for (const [name, field] of Object.entries(schema.fields)) {
      example[name] = createExample(field, example);
    }
    return example;
  }
  if (schema.type === 'array') {
    return schema.innerType ? [createExample(schema.innerType)] : [];
  }
  const candidates = [...schema.describe().oneOf, ...CANDIDATES_BY_TYPE[schema.type], null];
  return candidates.find((value) => schema.isValidSync(value, { parent }));
}

/** Lists the contract's JSON routes, those without path parameters first so that they match first. */
export function listJsonRoutes(): Route[] {
  const contractDirectory = dirname(require.resolve('@sis/contract/route'));
  return readdirSync(contractDirectory)
    .filter((fileName) => !fileName.endsWith('.test.ts'))
    .flatMap((fileName) => Object.values<Route>(require(join(contractDirectory, fileName))))
    .filter((route) => route.output && !route.transfer)
    .sort((first, second) => first.path.split(':').length - second.path.split(':').length);
}
