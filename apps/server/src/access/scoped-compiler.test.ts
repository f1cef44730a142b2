import { randomUUID } from 'node:crypto';
import { CompiledQuery, sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';
import { insertAttendance, insertGrade } from '../../test/test-records.ts';
import { createTestSchool } from '../../test/test-school.ts';
import { createTestServer } from '../../test/test-server.ts';
import { insertRows } from '../db/expressions.ts';

const OUT_OF_SCOPE = 'outside the scope';

const server = await createTestServer();
afterAll(() => server.close());

const school = await createTestSchool(server);
const otherSchool = await createTestSchool(server);
const evaGrade = await insertGrade(school, { student: school.eva });
const janGrade = await insertGrade(school, { student: school.jan });
const czechGrade = await insertGrade(school, { student: school.jan, course: 'czech' });
await insertGrade(otherSchool);
await insertAttendance(server, school);

const studentDb = await server.getScopedDatabase(school.eva);
const teacherDb = await server.getScopedDatabase(school.mathTeacher);
const adminDb = await server.getScopedDatabase(school.admin);

describe('reads', () => {
  test.each([
    ['a table', (db) => db.selectFrom('grade').select('id')],
    ['an aliased table', (db) => db.selectFrom('grade as mark').select('mark.id')],
    [
      'a joined table',
      (db) =>
        db
          .selectFrom('subject')
          .innerJoin('grade', 'grade.subjectId', 'subject.id')
          .select('grade.id'),
    ],
    [
      'a subquery built from the handle',
      (db) => db.selectFrom(db.selectFrom('grade').select('id').as('inner')).selectAll(),
    ],
    [
      'a common table expression',
      (db) =>
        db
          .with('cteGrades', (cte) => cte.selectFrom('grade').select('id'))
          .selectFrom('cteGrades')
          .selectAll(),
    ],
    [
      'a union',
      (db) => db.selectFrom('grade').select('id').union(db.selectFrom('grade').select('id')),
    ],
    ['a handle without plugins', (db) => db.withoutPlugins().selectFrom('grade').select('id')],
    ['a locking read', (db) => db.selectFrom('grade').select('id').forUpdate()],
  ])('%s is filtered', async (_name, buildQuery) => {
    expect(await buildQuery(studentDb).execute()).toEqual([{ id: evaGrade.id }]);
  });

  test('a left join keeps rows whose match is hidden', async () => {
    const rows = await studentDb
      .selectFrom('subject')
      .leftJoin('grade', 'grade.subjectId', 'subject.id')
      .select('grade.id')
      .where('subject.id', '=', school.subjects.czech.id)
      .execute();
    expect(rows).toEqual([{ id: null }]);
  });

  test('a view is filtered like a table', async () => {
    const classmateDb = await server.getScopedDatabase(school.jan);
    const selectAttendance = (db) => db.selectFrom('resolvedAttendance').select('status').execute();
    expect(await selectAttendance(studentDb)).toEqual([{ status: 'absent' }]);
    expect(await selectAttendance(classmateDb)).toEqual([]);
  });

  test.each([
    ['a raw statement', (db) => sql`select * from sis.grade`.execute(db), 'RawNode'],
    [
      'a precompiled query',
      (db) => db.executeQuery(CompiledQuery.raw('select * from sis.grade')),
      'not compiled',
    ],
    [
      'a table in a raw fragment',
      (db) => db.selectNoFrom(sql`(select count(*) from grade)`.as('count')).execute(),
      'does not exist',
    ],
    [
      'the schema in a raw fragment',
      (db) => db.selectNoFrom(sql`(select count(*) from sis.grade)`.as('count')).execute(),
      'cannot name the schema',
    ],
    [
      'the schema as an identifier',
      (db) =>
        db
          .selectNoFrom(sql`(select count(*) from ${sql.id('sis', 'grade')})`.as('count'))
          .execute(),
      'cannot name the schema',
    ],
    [
      'withSchema',
      (db) => db.withSchema('sis').selectFrom('grade').selectAll().execute(),
      'cannot name the schema',
    ],
    [
      'a table without a policy',
      (db) => db.selectFrom('account').selectAll().execute(),
      'no policy',
    ],
  ])('%s is refused', async (_name, runQuery, expectedMessage) => {
    await expect(async () => runQuery(adminDb)).rejects.toThrow(expectedMessage);
  });
});

describe('writes', () => {
  test('an OR in WHERE cannot widen an update', async () => {
    const rows = await teacherDb
      .updateTable('grade')
      .set({ note: 'x' })
      .where(sql`false or id = ${czechGrade.id} or id = ${janGrade.id}`)
      .returning('id')
      .execute();
    expect(rows).toEqual([{ id: janGrade.id }]);
  });

  test('reading a row does not allow updating it', async () => {
    const updateGrade = (db) =>
      db.updateTable('grade').set({ note: 'x' }).where('id', '=', evaGrade.id).executeTakeFirst();
    expect((await updateGrade(studentDb)).numUpdatedRows).toBe(0n);
    expect((await updateGrade(teacherDb)).numUpdatedRows).toBe(1n);
  });

  test("a delete leaves another school's rows", async () => {
    const ownRoom = await school.insertRow('room', { name: 'Sklad' });
    await otherSchool.insertRow('room', { name: 'Sklad' });
    const rows = await adminDb
      .deleteFrom('room')
      .where('name', '=', 'Sklad')
      .returning('id')
      .execute();
    expect(rows).toEqual([{ id: ownRoom.id }]);
  });

  test('a row cannot be inserted into another school', async () => {
    const insertRoom = (schoolId) =>
      insertRows(adminDb, 'room', [{ schoolId, name: 'Aula' }])
        .returning('name')
        .execute();
    await expect(insertRoom(otherSchool.id)).rejects.toThrow(OUT_OF_SCOPE);
    await expect(insertRoom(school.id)).resolves.toEqual([{ name: 'Aula' }]);
  });

  test('inserting an empty list inserts nothing', async () => {
    await expect(insertRows(adminDb, 'room', []).returning('id').execute()).resolves.toEqual([]);
  });

  test('an insert in an unread common table expression is checked', async () => {
    const query = adminDb
      .with('cteRoom', (cte) =>
        cte.insertInto('room').values({ schoolId: otherSchool.id, name: 'Aula' }),
      )
      .selectFrom('school')
      .select('id');
    await expect(query.execute()).rejects.toThrow(OUT_OF_SCOPE);
  });

  test('an update cannot move a row out of scope', async () => {
    const room = await school.insertRow('room', { name: 'Dílna' });
    const query = adminDb
      .updateTable('room')
      .set({ schoolId: otherSchool.id })
      .where('id', '=', room.id);
    await expect(query.execute()).rejects.toThrow(OUT_OF_SCOPE);
  });

  test("an upsert cannot overwrite another teacher's row", async () => {
    const upsertGrade = (id) =>
      teacherDb
        .insertInto('grade')
        .values({ ...janGrade, id })
        .onConflict((conflict) => conflict.columns(['schoolId', 'id']).doUpdateSet({ value: '5' }))
        .returning('value')
        .execute();
    await expect(upsertGrade(czechGrade.id)).rejects.toThrow(OUT_OF_SCOPE);
    await expect(upsertGrade(janGrade.id)).resolves.toEqual([{ value: '5' }]);
  });

  test('a grade is only for a student of the course', async () => {
    const insertFor = (student) =>
      teacherDb
        .insertInto('grade')
        .values({ ...janGrade, id: randomUUID(), studentId: student.id })
        .execute();
    await expect(insertFor(school.otherStudent)).rejects.toThrow(OUT_OF_SCOPE);
    await expect(insertFor(school.petr)).resolves.toHaveLength(1);
  });

  test('a role updates only its listed columns', async () => {
    await expect(studentDb.updateTable('user').set({ role: 'admin' }).execute()).rejects.toThrow(
      'forbidden',
    );
    await expect(
      studentDb.updateTable('user').set({ language: 'sk' }).returning('language').execute(),
    ).resolves.toEqual([{ language: 'sk' }]);
  });
});
