import { listClassStudents } from '@sis/contract/directory';
import { getGradebook, getStudentGrades } from '@sis/contract/grades';
import { previewRollover, runRollover } from '@sis/contract/rollover';
import { getYearCalendar } from '@sis/contract/school-setup';
import { getSchoolStructure } from '@sis/contract/school-structure';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { insertGrade } from '../../../test/test-records.ts';
import { createReportCardActions } from '../../../test/test-report-cards.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_NOW } from '../../../test/test-server.ts';
import { findUserActor } from '../../system/actors.ts';
import { loadStudentTimetable } from '../timetable/student-timetable.ts';

const NEXT_SEPTEMBER = new Date('2027-09-06T08:00:00Z');

const server = await createTestServer();
afterAll(() => server.close());

let school;
let admin;
beforeEach(async () => {
  server.setTime('2027-06-21T08:00:00Z');
  school = await createTestSchool(server);
  admin = server.actAs(school.admin);
});

/** Builds the input that accepts every proposal, except for `planChanges` by class name. */
async function buildInput(overrides = {}, planChanges = {}) {
  const schoolYearId = school.schoolYear.id;
  const preview = await admin.call(previewRollover, { schoolYearId });
  const classes = preview.classes.map(({ name, proposal }) => ({
    ...proposal,
    ...planChanges[name],
  }));
  return { schoolYearId, classes, exceptions: [], copiesCourses: false, ...overrides };
}

async function rollOver(overrides = {}, planChanges = {}) {
  return admin.call(runRollover, await buildInput(overrides, planChanges));
}

async function getNamesByClass({ schoolYearId }, date = '2027-09-01') {
  const { classes } = await admin.call(getSchoolStructure, { schoolYearId });
  const namesByClass = {};
  for (const { id, name } of classes) {
    const { students } = await admin.call(listClassStudents, { classId: id, date });
    namesByClass[name] = students.map(({ givenName }) => givenName);
  }
  return namesByClass;
}

function endEnrollment(student, validTo) {
  return server.db
    .updateTable('enrollment')
    .set({ validTo })
    .where('studentId', '=', student.id)
    .execute();
}

function enroll(student, schoolClass, validFrom) {
  return school.insertRow('enrollment', {
    studentId: student.id,
    classId: schoolClass.id,
    validFrom,
  });
}

test('students are promoted, repeat or leave', async () => {
  const result = await rollOver({
    exceptions: [
      { studentId: school.jan.id, className: '7.A' },
      { studentId: school.petr.id, className: null },
    ],
  });
  expect(result).toMatchObject({ enrolledCount: 3, leaverCount: 1 });
  expect(await getNamesByClass(result)).toEqual({
    '7.A': ['Jan'],
    '8.A': ['Eva'],
    '8.B': ['Sofie'],
  });
});

test('a repeating student joins the class that takes over the name', async () => {
  const result = await rollOver(
    { exceptions: [{ studentId: school.jan.id, className: '7.A' }] },
    { '7.B': { name: '7.A' } },
  );
  expect(await getNamesByClass(result)).toEqual({
    '7.A': ['Jan', 'Sofie'],
    '8.A': ['Petr', 'Eva'],
  });
});

test('the preview marks a failed student until a resit is passed', async () => {
  const semesterId = school.secondSemester.id;
  const { saveResult, closeSemester, reissueCard } = createReportCardActions(server, school);
  async function hasEvaFailed() {
    const { classes } = await admin.call(previewRollover, { schoolYearId: school.schoolYear.id });
    return classes[0].students.find(({ id }) => id === school.eva.id).hasFailed;
  }
  await closeSemester();
  await saveResult('5', { semesterId });
  for (const { id: courseId } of [school.courses.czech, school.courses.english]) {
    await saveResult('1', { semesterId, courseId, user: school.admin });
  }
  await closeSemester({ semesterId, isEarlyCloseConfirmed: true });
  expect(await hasEvaFailed()).toBe(true);
  await reissueCard({ semesterId });
  expect(await hasEvaFailed()).toBe(false);
});

test('a final class has no successor', async () => {
  const result = await rollOver({}, { '7.A': { isFinal: true } });
  expect(await getNamesByClass(result)).toEqual({ '8.B': ['Sofie'] });
});

test.each(['2027-03-31', '2027-08-31'])(
  'a student who leaves on %s is not copied',
  async (lastDate) => {
    await endEnrollment(school.petr, lastDate);
    expect(await getNamesByClass(await rollOver())).toMatchObject({ '8.A': ['Eva', 'Jan'] });
  },
);

test('a student who is to leave in the new year keeps that date', async () => {
  await endEnrollment(school.otherStudent, '2027-09-30');
  const result = await rollOver();
  expect(await getNamesByClass(result, '2027-09-30')).toMatchObject({ '8.B': ['Sofie'] });
  expect(await getNamesByClass(result, '2027-10-01')).toMatchObject({ '8.B': [] });
});

test('a transferred student follows their new class without the groups of the old one', async () => {
  await endEnrollment(school.eva, '2026-11-15');
  await enroll(school.eva, school.classB, '2026-11-16');
  const result = await rollOver();
  expect(await getNamesByClass(result)).toEqual({
    '8.A': ['Petr', 'Jan'],
    '8.B': ['Eva', 'Sofie'],
  });
  expect((await admin.call(getSchoolStructure, result)).groups).toEqual([]);
});

test('two runs at once create everything once', async () => {
  const input = await buildInput({ copiesCourses: true });
  const results = await Promise.all([
    admin.call(runRollover, input),
    admin.call(runRollover, input),
  ]);
  expect(new Set(results.map(({ enrolledCount }) => enrolledCount))).toEqual(new Set([0, 4]));
  const { classes, groups, courses } = await admin.call(getSchoolStructure, results[0]);
  expect(classes).toMatchObject([{ studentCount: 3 }, { studentCount: 1 }]);
  expect(groups).toMatchObject([{ name: 'AJ1', memberCount: 1 }]);
  expect(courses).toHaveLength(4);
});

test('a later run places only the students who were enrolled since', async () => {
  await rollOver({ exceptions: [{ studentId: school.petr.id, className: null }] });
  await enroll(await school.createUser('student', 'Adam', 'Adámek'), school.classA, '2027-06-22');
  expect(await getNamesByClass(await rollOver())).toEqual({
    '8.A': ['Adam', 'Eva', 'Jan'],
    '8.B': ['Sofie'],
  });
});

test('the new year keeps the bell schedule and gets the holidays of its country', async () => {
  const { year, periods, freeDays } = await admin.call(getYearCalendar, await rollOver());
  expect(year).toMatchObject({ name: '2027/2028', startDate: '2027-09-01' });
  expect(periods).toHaveLength(6);
  expect(freeDays[0].fromDate).toBe('2027-09-28');
});

test('a removed teacher gets neither a class nor a course', async () => {
  await server.db
    .updateTable('user')
    .set({ status: 'removed' })
    .where('id', '=', school.otherTeacher.id)
    .execute();
  const { classes, courses } = await admin.call(
    getSchoolStructure,
    await rollOver({ copiesCourses: true }),
  );
  expect(classes).toMatchObject([
    { classTeacherId: school.classTeacher.id },
    { classTeacherId: null },
  ]);
  expect(courses.map(({ teachers }) => teachers.length)).toEqual([1, 1, 1, 0]);
});

test('the old year runs on until its end', async () => {
  await rollOver();
  const db = await server.getScopedDatabase(school.admin);
  const context = { db, actor: { schoolId: school.id } };
  const { lessons } = await loadStudentTimetable(context, {
    studentId: school.eva.id,
    fromDate: '2027-06-30',
    toDate: '2027-09-10',
  });
  expect(lessons.map(({ date }) => date)).toEqual(['2027-06-30', '2027-06-30', '2027-06-30']);
});

test('the past year stays readable to its teachers and families', async () => {
  const { id, semesterId, courseId, studentId } = await insertGrade(school);
  await rollOver();
  server.setTime(NEXT_SEPTEMBER);
  const gradebook = await server
    .actAs(school.mathTeacher)
    .call(getGradebook, { courseId, semesterId });
  const grades = await server
    .actAs(school.parent)
    .call(getStudentGrades, { studentId, semesterId });
  expect(JSON.stringify(gradebook)).toContain(id);
  expect(JSON.stringify(grades)).toContain(id);
});

test('the whole record of a student passes to the new class teacher in September', async () => {
  await rollOver({}, { '7.B': { classTeacherId: school.mathTeacher.id } });
  const listStudentIds = async (user, now) =>
    (await findUserActor(server.services.db, user.id, now))?.studentIds;
  expect(await listStudentIds(school.mathTeacher, server.services.clock())).toEqual([]);
  expect(await listStudentIds(school.mathTeacher, NEXT_SEPTEMBER)).toEqual([
    school.otherStudent.id,
  ]);
  expect(await listStudentIds(school.otherTeacher, NEXT_SEPTEMBER)).toEqual([]);
});

test('a rollover is refused in the first semester', async () => {
  server.setTime(TEST_NOW);
  await expect(rollOver()).rejects.toThrow('rollover_too_early');
});

test('two classes cannot get one name', async () => {
  await expect(rollOver({}, { '7.B': { name: '8. a' } })).rejects.toThrow('rollover_name_repeated');
});

test('a plan that omits a class is refused and creates no year', async () => {
  await expect(rollOver({ classes: [] })).rejects.toThrow('rollover_outdated');
  const { nextYear } = await admin.call(previewRollover, { schoolYearId: school.schoolYear.id });
  expect(nextYear.id).toBeNull();
});
