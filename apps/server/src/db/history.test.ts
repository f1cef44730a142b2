import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { insertGrade } from '../../test/test-records.ts';
import { createTestSchool } from '../../test/test-school.ts';
import { createTestServer } from '../../test/test-server.ts';
import { runInTransaction } from './transaction.ts';

const server = await createTestServer();
afterAll(() => server.close());

test('history names who changed a grade, from what to what', async () => {
  const school = await createTestSchool(server);
  const grade = await insertGrade(school, { value: '4' });

  await runInTransaction(await server.getScopedDatabase(school.admin), (transaction) =>
    transaction.updateTable('grade').set({ value: '2' }).execute(),
  );

  const latest = await server.db
    .selectFrom('history')
    .selectAll()
    .where('recordId', '=', grade.id)
    .orderBy('id', 'desc')
    .executeTakeFirst();
  expect(latest).toMatchObject({
    actorId: school.admin.id,
    studentId: school.eva.id,
    oldRow: { value: '4' },
    newRow: { value: '2' },
  });
});

test.each([
  'update sis.history set actor_id = null',
  'delete from sis.history',
  'truncate sis.history',
])('"%s" is refused', async (statement) => {
  await expect(sql.raw(statement).execute(server.db)).rejects.toThrow('append-only');
});
