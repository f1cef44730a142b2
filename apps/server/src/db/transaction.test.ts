import { afterAll, expect, test } from 'vitest';
import { createTestServer } from '../../test/test-server.ts';
import { runInTransaction } from './transaction.ts';

const server = await createTestServer();
afterAll(() => server.close());

test('the handle of a transaction runs no query after its end', async () => {
  let query;
  await runInTransaction(server.db, async (db) => {
    query = db.selectFrom('gradeScale').selectAll();
    expect(await query.execute()).not.toEqual([]);
  });
  await expect(query.execute()).rejects.toThrow('has ended');
});
