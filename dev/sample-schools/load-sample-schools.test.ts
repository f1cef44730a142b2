import { createTestServer, TEST_TODAY } from '@sis/server/test/test-server';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { loadSampleSchools } from './load-sample-schools.ts';

async function listSchemaDefinitions(server) {
  const { rows } = await server.database.pool.query(`
    select conname || pg_get_constraintdef(oid) as definition from pg_constraint
    where connamespace = 'sis'::regnamespace
    union all select indexdef from pg_indexes where schemaname = 'sis'
    order by definition`);
  return rows;
}

async function loadAt(instant) {
  const server = await createTestServer();
  onTestFinished(() => server.close());
  server.setTime(instant);
  return loadSampleSchools(server.services);
}

describe('on a school day', () => {
  let server;
  let schools;
  let migratedDefinitions;

  beforeAll(async () => {
    server = await createTestServer();
    migratedDefinitions = await listSchemaDefinitions(server);
    schools = await loadSampleSchools(server.services);
  });
  afterAll(() => server.close());

  test('the bulk load restores every constraint and index', async () => {
    expect(await listSchemaDefinitions(server)).toEqual(migratedDefinitions);
  });

  test('nobody has a password', async () => {
    expect(await server.db.selectFrom('account').selectAll().execute()).toEqual([]);
  });

  test.each(['czech', 'slovak'])('the %s parent reads the grades of two children', async (key) => {
    const db = await server.getScopedDatabase(schools[key].personas.parent);
    const children = await db.selectFrom('grade').select('studentId').distinct().execute();
    expect(children).toHaveLength(2);
    expect(children).toContainEqual({ studentId: schools[key].personas.student.id });
  });

  test('the student has both excused and unexcused absences', async () => {
    const db = await server.getScopedDatabase(schools.czech.personas.student);
    const absences = await db
      .selectFrom('resolvedAttendance')
      .select('isExcused')
      .distinct()
      .where('status', '=', 'absent')
      .orderBy('isExcused')
      .execute();
    expect(absences).toEqual([{ isExcused: false }, { isExcused: true }]);
  });

  test('every recorded lesson has a mark for each student on its roster', async () => {
    const { rows } = await server.database.pool.query(`
      select
        (select count(*) from sis.attendance) as mark_count,
        (select count(*) from sis.lesson join sis.course_student using (school_id, course_id))
          as roster_count`);
    expect(rows[0].mark_count).toBeGreaterThan(0);
    expect(rows[0].mark_count).toBe(rows[0].roster_count);
  });

  test('the class book ends with the last period that is over', async () => {
    const periods = await server.db
      .selectFrom('resolvedAttendance')
      .select('periodNumber')
      .distinct()
      .where('date', '>=', TEST_TODAY)
      .execute();
    expect(periods).toEqual([{ periodNumber: 1 }]);
  });
});

test('just after local midnight on 1 September the new year has a timetable and no records', async () => {
  const { currentYear } = (await loadAt('2027-08-31T22:30:00Z')).czech;
  expect(currentYear.startDate).toBe('2027-09-01');
  expect(currentYear.entries).not.toEqual([]);
  expect(currentYear.assessments).toEqual([]);
});

test('in July both semesters of the past year have grades', async () => {
  const { currentYear } = (await loadAt('2027-07-18T10:00:00Z')).slovak;
  expect(currentYear.startDate).toBe('2026-09-01');
  expect(new Set(currentYear.assessments.map(({ lesson }) => lesson.semesterId)).size).toBe(2);
});
