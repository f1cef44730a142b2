import { getStudentAttendance, listSubjectAttendance } from '@sis/contract/attendance';
import { listUnrecordedLessons } from '@sis/contract/class-book';
import { getStudentGrades } from '@sis/contract/grades';
import {
  getClassOverview,
  getSchoolOverview,
  getStudentOverview,
  getTeachingOverview,
  getTodayOverview,
  listEarlyWarnings,
  listStudentHistory,
} from '@sis/contract/overview';
import { GRADE_VALUES } from '@sis/rules/grades';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { cancelLesson, insertExcusedRange, transferEva } from '../../../test/test-class-book.ts';
import { insertAttendance, insertGrade } from '../../../test/test-records.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_NOW, TEST_TODAY } from '../../../test/test-server.ts';

const server = await createTestServer();
afterAll(() => server.close());

let school;
beforeEach(async () => {
  school = await createTestSchool(server, { unexcusedThresholdHours: 2 });
});

function readRoute(route, input = {}, user = school.admin) {
  return server.actAs(user).call(route, { semesterId: school.firstSemester.id, ...input });
}

function insertMark(options = {}) {
  return insertAttendance(server, school, options);
}

function sumField(items, field) {
  return items.reduce((sum, item) => sum + item[field], 0);
}

/** Computes the figures of `students` from what each of them reads about themselves. */
async function readOwnFigures(students) {
  const readAll = (route) =>
    Promise.all(students.map((student) => readRoute(route, { studentId: student.id }, student)));
  const gradedSubjects = (await readAll(getStudentGrades))
    .flatMap(({ subjects }) => subjects)
    .filter(({ averageHundredths }) => averageHundredths !== null);
  const attendedSubjects = (await readAll(listSubjectAttendance)).flatMap(
    ({ subjects }) => subjects,
  );
  const totals = (await readAll(getStudentAttendance)).map((output) => output.totals);
  return {
    averageHundredths: Math.round(
      sumField(gradedSubjects, 'averageHundredths') / gradedSubjects.length,
    ),
    recordedHours: sumField(attendedSubjects, 'recordedHours'),
    excusedHours: sumField(totals, 'excusedHours'),
    unexcusedHours: sumField(totals, 'unexcusedHours'),
  };
}

describe('class figures', () => {
  beforeEach(async () => {
    for (const [index, value] of GRADE_VALUES.entries()) {
      await insertGrade(school, { value, weight: index + 1 });
    }
    // 1.125 must round up.
    await insertGrade(school, { student: school.jan, value: '1', weight: 7 });
    await insertGrade(school, { student: school.jan, value: '2' });
    await insertGrade(school, { course: 'czech', value: '2-' });
    await insertGrade(school, { value: '5', date: '2027-02-02' });
    await insertMark({ date: '2027-02-02' });
    await insertMark({ date: '2026-10-05' });
    await insertMark({ date: '2026-10-06' });
    await insertMark({ date: '2026-10-07', status: 'late' });
    await insertMark({ student: school.jan, status: 'present' });
    await insertMark();
    await insertExcusedRange(school);
    const { entryId, date } = await insertMark({ date: '2026-10-08' });
    await cancelLesson(school, { entryId, date });
  });

  test("a class's row agrees with its students' own screens", async () => {
    const expected = await readOwnFigures([school.eva, school.jan, school.petr]);
    const { classes } = await readRoute(getSchoolOverview);
    expect(expected).toEqual({
      averageHundredths: 243,
      recordedHours: 5,
      excusedHours: 1,
      unexcusedHours: 2,
    });
    expect(classes[0]).toMatchObject({
      ...expected,
      name: '7.A',
      studentCount: 3,
      atThresholdCount: 1,
    });
  });

  test.each(['eva', 'jan'])('the row of %s agrees with their own screens', async (key) => {
    const { students } = await readRoute(getClassOverview, { classId: school.classA.id });
    expect(students.find(({ id }) => id === school[key].id)).toMatchObject(
      await readOwnFigures([school[key]]),
    );
  });

  test('a transferred student counts once, with the whole semester, in the new class', async () => {
    await transferEva(server, school);
    const { classes } = await readRoute(getSchoolOverview);
    expect(classes).toMatchObject([
      { studentCount: 2, unexcusedHours: 0 },
      { studentCount: 2, ...(await readOwnFigures([school.eva])) },
    ]);
  });

  test('the distribution counts a minus mark as its grade and leaves out "missed"', async () => {
    expect((await readRoute(getTeachingOverview)).gradeCounts).toEqual([3, 4, 2, 2, 1]);
  });

  test("another school's admin gets no figures", async () => {
    const { admin } = await createTestSchool(server);
    expect(await readRoute(getSchoolOverview, {}, admin)).toEqual({
      averageHundredths: null,
      classes: [],
    });
  });
});

test("a teacher's row agrees with their timetable and class book", async () => {
  await insertMark({ date: '2027-01-11' });
  await insertGrade(school, { value: '3' });
  const { totalCount } = await readRoute(listUnrecordedLessons, {}, school.mathTeacher);
  const { teachers } = await readRoute(getTeachingOverview);
  expect(teachers.find(({ id }) => id === school.mathTeacher.id)).toMatchObject({
    weeklyLessonCount: 5,
    unrecordedLessonCount: totalCount,
    gradeCount: 1,
    averageHundredths: 300,
  });
});

test('a student who arrived after the first lesson is at school', async () => {
  await insertMark({ course: 'czech' });
  await insertMark({ course: 'math', status: 'present' });
  await insertMark({ student: school.jan });
  expect(await readRoute(getTodayOverview)).toMatchObject({ studentCount: 4, presentCount: 3 });
});

test.each([getSchoolOverview, getTeachingOverview, getTodayOverview, getClassOverview])(
  'only management reads $path',
  async (route) => {
    const input = { classId: school.classA.id };
    await expect(readRoute(route, input, school.classTeacher)).rejects.toThrow('forbidden');
    await expect(readRoute(route, input)).resolves.toBeDefined();
  },
);

test.each([getStudentOverview, listStudentHistory, listEarlyWarnings])(
  'the class teacher reads $path, and a subject teacher does not',
  async (route) => {
    const input = { classId: school.classA.id, studentId: school.eva.id };
    await expect(readRoute(route, input, school.mathTeacher)).rejects.toThrow('not_found');
    await expect(readRoute(route, input, school.classTeacher)).resolves.toBeDefined();
  },
);

describe('history', () => {
  function readHistory(input = {}) {
    return readRoute(listStudentHistory, { studentId: school.eva.id, ...input });
  }

  test('it follows a grade from entry to deletion, with the change of its weight', async () => {
    const { id, assessmentId } = await insertGrade(school, { value: '3' });
    await server.db.updateTable('grade').set({ value: '2' }).where('id', '=', id).execute();
    await server.db
      .updateTable('assessment')
      .set({ weight: 6 })
      .where('id', '=', assessmentId)
      .execute();
    const { id: deletedId } = await insertGrade(school, { value: '5' });
    await server.db.deleteFrom('grade').where('id', '=', deletedId).execute();
    expect((await readHistory()).entries).toMatchObject([
      { kind: 'grade', oldState: { value: '5' }, newState: null },
      { kind: 'grade', oldState: null, newState: { value: '5' } },
      { kind: 'assessment', oldState: { value: '1' }, newState: { value: '6' } },
      { kind: 'grade', oldState: { value: '3' }, newState: { value: '2' } },
      { subjectName: 'Matematika', assessmentTitle: 'Opakování', date: TEST_TODAY },
    ]);
  });

  test("it leaves out classmates' records", async () => {
    await insertGrade(school, { student: school.jan });
    await insertMark();
    expect((await readHistory()).entries).toMatchObject([
      { kind: 'attendance', periodLabel: '2', newState: { value: 'absent' } },
    ]);
  });

  test('its pages hold every entry once', async () => {
    await Promise.all(Array.from({ length: 31 }, () => insertGrade(school)));
    const firstPage = await readHistory();
    const lastPage = await readHistory({ beforeId: firstPage.nextBeforeId });
    expect(new Set([...firstPage.entries, ...lastPage.entries].map(({ id }) => id)).size).toBe(31);
    expect(lastPage).toMatchObject({ entries: [{}], nextBeforeId: null });
  });
});

describe('early warning', () => {
  async function readWarnings(input = {}, user = school.admin) {
    const { students } = await readRoute(listEarlyWarnings, input, user);
    return students.flatMap(({ givenName, warnings }) =>
      warnings.map(({ subjectName, kind }) => `${givenName} ${subjectName} ${kind}`),
    );
  }

  test('a teacher is warned only about the class that they lead', async () => {
    await insertGrade(school, { value: '5' });
    await insertGrade(school, { value: '5', student: school.otherStudent, course: 'otherMath' });
    const input = { kind: 'failing' };
    expect(await readWarnings(input)).toContain('Sofie Matematika failing');
    expect(await readWarnings(input, school.classTeacher)).toEqual([
      'Eva Matematika failing',
      'Eva Matematika fewGrades',
    ]);
    expect(await readWarnings(input, school.mathTeacher)).toEqual([]);
  });

  test('a drop follows the dates of the grades, not the order of entry', async () => {
    for (const [value, date] of [
      ['4', TEST_TODAY],
      ['1', '2026-10-05'],
    ]) {
      await Promise.all([1, 2, 3].map(() => insertGrade(school, { value, date })));
    }
    expect(await readWarnings({ kind: 'drop' })).toEqual(['Eva Matematika drop']);
  });

  test('a drop ends when its assessments get an earlier date', async () => {
    await Promise.all([1, 2, 3].map(() => insertGrade(school, { value: '1', date: '2026-10-05' })));
    await Promise.all([1, 2, 3].map(() => insertGrade(school, { value: '4', date: TEST_TODAY })));
    expect(await readWarnings({ kind: 'drop' })).toHaveLength(1);
    await server.db
      .updateTable('assessment')
      .set({ date: '2026-09-07' })
      .where((eb) => eb.and({ schoolId: school.id, date: TEST_TODAY }))
      .execute();
    expect(await readWarnings({ kind: 'drop' })).toEqual([]);
  });

  test('a warning ends when its grade is corrected', async () => {
    const { id } = await insertGrade(school, { value: '5' });
    expect(await readWarnings({ kind: 'failing' })).toEqual([
      'Eva Matematika failing',
      'Eva Matematika fewGrades',
    ]);
    await server.db.updateTable('grade').set({ value: '3' }).where('id', '=', id).execute();
    expect(await readWarnings({ kind: 'failing' })).toEqual([]);
  });

  test("a warning ends when the student's only grade is deleted", async () => {
    const { id } = await insertGrade(school, { value: '5' });
    await readWarnings();
    await server.db.deleteFrom('grade').where('id', '=', id).execute();
    expect(await readWarnings()).toEqual([]);
  });

  test('the grades of two courses in one subject are averaged together', async () => {
    await insertGrade(school, { value: '5' });
    await readWarnings();
    await insertGrade(school, { value: '1', course: 'otherMath' });
    expect(await readWarnings({ kind: 'failing' })).toEqual([]);
  });

  test('"missed" does not count towards the minimum of grades', async () => {
    await insertGrade(school);
    await insertGrade(school, { value: 'missed' });
    expect(await readWarnings()).toContain('Eva Matematika fewGrades');
    await insertGrade(school);
    expect(await readWarnings()).not.toContain('Eva Matematika fewGrades');
  });

  test('grades are not expected in an ungraded subject or from an exempt student', async () => {
    await insertGrade(school);
    await school.insertRow('finalGrade', {
      studentId: school.petr.id,
      semesterId: school.firstSemester.id,
      courseId: school.courses.math.id,
      subjectId: school.subjects.math.id,
      final: 'exempt',
      updatedBy: school.mathTeacher.id,
      updatedAt: TEST_NOW,
    });
    expect(await readWarnings()).toEqual(['Eva Matematika fewGrades', 'Jan Matematika fewGrades']);
  });
});
