import { afterAll, expect, test } from 'vitest';
import { createRelationships } from '../../test/access-matrix/relationships.ts';
import { createTestServer } from '../../test/test-server.ts';

const server = await createTestServer();
afterAll(() => server.close());
const { usersByRelationship } = await createRelationships(server);

test.each([
  ['student', ['admin', 'classTeacher', 'student', 'parent']],
  ['parent', ['admin', 'classTeacher', 'parent']],
  ['courseTeacher', ['admin', 'courseTeacher']],
])('the e-mail address of a %s is readable by %j only', async (subject, expected) => {
  const readers = [];
  for (const [relationship, user] of Object.entries(usersByRelationship)) {
    const db = await server.getScopedDatabase(user);
    if (
      await db
        .selectFrom('user')
        .select('email')
        .where('id', '=', usersByRelationship[subject].id)
        .executeTakeFirst()
    ) {
      readers.push(relationship);
    }
  }
  expect(readers).toEqual(expected);
});
