import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { HEAP_FLAGS, ROOT_DIRECTORY } from './server-process.ts';

test.each(['package.json', 'docs/operation.md'])(
  '%s starts the server with the heap flags that the benchmark uses',
  async (path) => {
    const text = await readFile(join(ROOT_DIRECTORY, path), 'utf8');
    expect(text).toContain(`node ${HEAP_FLAGS.join(' ')} --env-file`);
  },
);
