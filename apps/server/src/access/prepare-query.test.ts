import { afterAll, expect, test } from 'vitest';
import { insertGrade } from '../../test/test-records.ts';
import { createTestSchool } from '../../test/test-school.ts';
import { createTestServer } from '../../test/test-server.ts';
import { prepareQuery } from './prepare-query.ts';

const server = await createTestServer();
afterAll(() => server.close());

const school = await createTestSchool(server);
const otherSchool = await createTestSchool(server);
await insertGrade(school, { student: school.eva, value: '1' });
await insertGrade(school, { student: school.jan, value: '2' });
await insertGrade(otherSchool, { value: '3' });

const selectGrades = prepareQuery((db, { value }) =>
  db
    .selectFrom('grade')
    .select('value')
    .$if(value !== undefined, (query) => query.where('value', '=', value))
    .orderBy('value'),
);

async function listValuesAs(user, params = {}) {
  const grades = await selectGrades(await server.getScopedDatabase(user), params);
  return grades.map(({ value }) => value);
}

test('actors of one role each get their own rows', async () => {
  expect(await listValuesAs(school.eva)).toEqual(['1']);
  expect(await listValuesAs(school.jan)).toEqual(['2']);
  expect(await listValuesAs(otherSchool.eva)).toEqual(['3']);
});

test("a role never runs another role's statement", async () => {
  expect(await listValuesAs(school.admin)).toEqual(['1', '2']);
  expect(await listValuesAs(school.parent)).toEqual(['1']);
});

test('the anonymous handle does not run the statement of the system handle', async () => {
  await expect(selectGrades(server.db, {})).resolves.toHaveLength(3);
  await expect(selectGrades(server.services.db, {})).rejects.toThrow('no actor');
});

test('an optional parameter selects a statement of its own', async () => {
  expect(await listValuesAs(school.admin, { value: '2' })).toEqual(['2']);
  expect(await listValuesAs(school.admin, { value: '1' })).toEqual(['1']);
  expect(await listValuesAs(school.admin, { value: undefined })).toEqual(['1', '2']);
});

test('a query that computes with a parameter fails', async () => {
  const searchRooms = prepareQuery((db, { name }) =>
    db.selectFrom('room').select('id').where('name', 'like', `${name}%`),
  );
  await expect(searchRooms(server.db, { name: '2' })).rejects.toThrow('params.name');
});
