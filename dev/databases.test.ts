import { openPool } from '@sis/server/db/pool';
import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from './databases.ts';

const UNDEFINED_DATABASE = '3D000';

test('a temporary database is dropped although another pool is connected', async () => {
  const database = await createTemporaryDatabase();
  const otherPool = await openPool(database.config);
  onTestFinished(() => otherPool.end());

  await database.drop();

  await expect(openPool(database.config)).rejects.toMatchObject({
    cause: { code: UNDEFINED_DATABASE },
  });
});
