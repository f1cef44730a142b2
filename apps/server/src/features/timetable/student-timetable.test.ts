import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_TODAY } from '../../../test/test-server.ts';
import { getSystemDatabase } from '../../access/system-database.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { loadStudentTimetable } from './student-timetable.ts';
import { getClassTimetable, getWeekContext } from './timetable-cache.ts';

const TODAY = { fromDate: TEST_TODAY, toDate: TEST_TODAY };

const server = await createTestServer();
afterAll(() => server.close());

let school;
let adminDb;
beforeEach(async () => {
  school = await createTestSchool(server);
  adminDb = await server.getScopedDatabase(school.admin);
});

async function listLessons(student, { db = adminDb, range = TODAY } = {}) {
  const context = { db, actor: { schoolId: school.id } };
  return (await loadStudentTimetable(context, { ...range, studentId: student.id })).lessons;
}

async function listSubjectCodes(student, options?) {
  return (await listLessons(student, options)).map(({ subjectCode }) => subjectCode);
}

function setSubjectCode(db, subject, shortCode) {
  return db.updateTable('subject').set({ shortCode }).where('id', '=', subject.id).execute();
}

test('a student has only the lessons of their own groups', async () => {
  expect(await listSubjectCodes(school.eva)).toEqual(['ČJ', 'M', 'AJ']);
  expect(await listSubjectCodes(school.jan)).toEqual(['ČJ', 'M']);
});

test('a student who attends a course through both class and group has its lesson once', async () => {
  await school.insertRow('courseAudience', {
    courseId: school.courses.english.id,
    classId: school.classA.id,
  });
  expect(await listSubjectCodes(school.eva)).toEqual(['ČJ', 'M', 'AJ']);
});

test('a transferred student has the lessons of the class of each date', async () => {
  await server.db
    .updateTable('enrollment')
    .set({ validTo: '2027-01-11' })
    .where('studentId', '=', school.jan.id)
    .execute();
  await school.insertRow('enrollment', {
    studentId: school.jan.id,
    classId: school.classB.id,
    validFrom: TEST_TODAY,
  });
  const lessons = await listLessons(school.jan, { range: { ...TODAY, fromDate: '2027-01-11' } });
  expect(lessons.map(({ audienceName }) => audienceName)).toEqual(['7.A', '7.A', '7.B']);
});

test('a parent gets the lessons of their own child only', async () => {
  const parentDb = await server.getScopedDatabase(school.parent);
  const otherParentDb = await server.getScopedDatabase(school.otherParent);
  expect(await listLessons(school.eva, { db: parentDb })).toHaveLength(3);
  expect(await listLessons(school.eva, { db: otherParentDb })).toEqual([]);
});

describe('the cache', () => {
  test('a change shows in the next read', async () => {
    await listLessons(school.jan);
    await setSubjectCode(adminDb, school.subjects.math, 'MA');
    expect(await listSubjectCodes(school.jan)).toEqual(['ČJ', 'MA']);
  });

  test('a change that was read and then rolled back is not served', async () => {
    const transaction = runInTransaction(adminDb, async (db) => {
      await setSubjectCode(db, school.subjects.math, 'MA');
      await listLessons(school.jan, { db });
      throw new Error('rollback');
    });
    await expect(transaction).rejects.toThrow('rollback');
    expect(await listSubjectCodes(school.jan)).toEqual(['ČJ', 'M']);
  });

  test('the earlier of two overlapping changes shows when it commits last', async () => {
    await runInTransaction(adminDb, async (db) => {
      await setSubjectCode(db, school.subjects.math, 'MA');
      await listLessons(school.jan, { db });
      await setSubjectCode(adminDb, school.subjects.czech, 'CJ');
      await listLessons(school.jan);
    });
    expect(await listSubjectCodes(school.jan)).toEqual(['CJ', 'MA']);
  });

  test('exactly the tables that it is filled from replace the revision', async () => {
    const key = { ...TODAY, schoolId: school.id, revisionIds: [] };
    const readTables = await runInTransaction(adminDb, async (db) => {
      await getWeekContext(db, key);
      await getClassTimetable(db, key, school.classA.id);
      return sql`
        select distinct relname from pg_locks join pg_class on pg_class.oid = relation
        where pid = pg_backend_pid() and relkind = 'r' and relnamespace = 'sis'::regnamespace
        order by relname`.execute(getSystemDatabase(db));
    });
    const triggerTables = await sql`
      select distinct relname from pg_trigger join pg_class on pg_class.oid = tgrelid
      where tgfoid = 'sis.replace_timetable_revision'::regproc
      order by relname`.execute(server.db);
    expect(readTables.rows).toEqual(triggerTables.rows);
  });
});
