import {
  confirmFinalGrades,
  getCourseResults,
  getFinalGradeHistory,
  getGradingProgress,
} from '@sis/contract/report-cards';
import { afterAll, describe, expect, test } from 'vitest';
import { insertGrade } from '../../../test/test-records.ts';
import { createReportCardFixture, findMath } from '../../../test/test-report-cards.ts';
import { createTestServer } from '../../../test/test-server.ts';

const server = await createTestServer();
afterAll(() => server.close());

function callForMath(route, school, { user = school.mathTeacher, ...input } = {}) {
  const course = { semesterId: school.firstSemester.id, courseId: school.courses.math.id };
  return server.actAs(user).call(route, { ...course, ...input });
}

async function getResultsByName(school, overrides = {}) {
  const { students } = await callForMath(getCourseResults, school, overrides);
  return Object.fromEntries(students.map(({ givenName, result }) => [givenName, result]));
}

test('confirming a course gives each graded student their proposal', async () => {
  const { school } = await createReportCardFixture(server);
  await insertGrade(school, { value: '2' });
  await insertGrade(school, { value: '3' });
  await insertGrade(school, { value: '5', date: '2027-02-02' });
  await insertGrade(school, { student: school.jan, value: '4' });

  await callForMath(confirmFinalGrades, school);

  expect(await getResultsByName(school)).toEqual({ Eva: '2', Jan: '4', Petr: null });
});

test('confirming a course keeps an override', async () => {
  const { school, saveResult } = await createReportCardFixture(server);
  await insertGrade(school, { value: '2' });
  await saveResult('1');

  await callForMath(confirmFinalGrades, school);

  const rows = await server.db
    .selectFrom('finalGrade')
    .selectAll()
    .where('schoolId', '=', school.id)
    .execute();
  expect(rows).toMatchObject([{ proposed: '2', final: '1', overridden: true }]);
});

test('an ungraded Slovak subject is completed for the whole course at once', async () => {
  const { school, saveResult } = await createReportCardFixture(server, { country: 'SK' });
  await saveResult('exempt');

  await callForMath(confirmFinalGrades, school, { result: 'completed' });

  expect(await getResultsByName(school)).toEqual({
    Eva: 'exempt',
    Jan: 'completed',
    Petr: 'completed',
  });
});

test('history lists who set, changed and withdrew a final grade', async () => {
  const { school, semesterId, saveResult } = await createReportCardFixture(server);
  await saveResult('2');
  await saveResult('1', { user: school.admin });
  await saveResult(null);
  const input = { semesterId, studentId: school.eva.id, subjectId: school.subjects.math.id };

  expect(
    (await server.actAs(school.mathTeacher).call(getFinalGradeHistory, input)).changes,
  ).toMatchObject([
    { authorName: 'Alena Nováková', oldResult: '1', newResult: null },
    { authorName: 'Milan Veselý', oldResult: '2', newResult: '1' },
    { authorName: 'Alena Nováková', oldResult: null, newResult: '2' },
  ]);
  expect(await server.actAs(school.englishTeacher).call(getFinalGradeHistory, input)).toEqual({
    changes: [],
  });
});

test.each([
  ['classTeacher', 'not_found'],
  ['otherTeacher', 'not_found'],
  ['parent', 'forbidden'],
])('%s cannot set the result that the subject teacher can', async (userKey, expectedCode) => {
  const { school, saveResult } = await createReportCardFixture(server);

  await expect(saveResult('1', { user: school[userKey] })).rejects.toThrow(expectedCode);
  await expect(saveResult('1')).resolves.toEqual({});
});

test('a teacher cannot assess a student of another course', async () => {
  const { school, saveResult } = await createReportCardFixture(server);

  await expect(saveResult('1', { studentId: school.otherStudent.id })).rejects.toThrow('not_found');
});

test("another school's admin reads neither a course nor a class", async () => {
  const { school, listClassCards } = await createReportCardFixture(server);
  const user = (await createReportCardFixture(server)).school.admin;

  await expect(getResultsByName(school, { user })).rejects.toThrow('not_found');
  await expect(listClassCards({ user })).rejects.toThrow('not_found');
  expect(await listClassCards({ user: school.admin })).toHaveLength(3);
});

test('the class table is for the class teacher, not for a subject teacher', async () => {
  const { school, listClassCards } = await createReportCardFixture(server);

  await expect(listClassCards({ user: school.mathTeacher })).rejects.toThrow('not_found');
  expect((await listClassCards()).map(({ familyName }) => familyName)).toEqual([
    'Čermák',
    'Horáková',
    'Chalupa',
  ]);
});

test.each([
  [{ country: 'CZ' }, 'completed'],
  [{ country: 'SK', type: 'secondary' }, 'verbalPass'],
])('a school with %o refuses the result %s', async (schoolOverrides, result) => {
  const { saveResult } = await createReportCardFixture(server, schoolOverrides);

  await expect(saveResult(result, { verbalText: 'Text' })).rejects.toThrow('result_not_allowed');
});

test('a verbal result needs its text', async () => {
  const { saveResult } = await createReportCardFixture(server);

  await expect(saveResult('verbalPass', { verbalText: ' ' })).rejects.toThrow('verbalText');
  await expect(saveResult('verbalPass', { verbalText: 'Počítá jistě.' })).resolves.toEqual({});
});

test("progress counts the teacher's own courses and classes", async () => {
  const { school, semesterId, saveResult } = await createReportCardFixture(server);
  await saveResult('1');

  expect(
    await server.actAs(school.classTeacher).call(getGradingProgress, { semesterId }),
  ).toMatchObject({
    courses: [{ name: 'Český jazyk · 7.A', confirmedCount: 0, totalCount: 3 }],
    classes: [{ name: '7.A', confirmedCount: 1, totalCount: 7 }],
  });
});

test('progress is complete once the semester is closed', async () => {
  const { school, semesterId, closeSemester } = await createReportCardFixture(server);
  await closeSemester();

  expect(
    await server.actAs(school.classTeacher).call(getGradingProgress, { semesterId }),
  ).toMatchObject({
    courses: [{ confirmedCount: 3, totalCount: 3 }],
    classes: [{ confirmedCount: 7, totalCount: 7 }],
  });
});

describe('conduct', () => {
  test('grade 4 exists in a Slovak school only', async () => {
    const czech = await createReportCardFixture(server);
    const slovak = await createReportCardFixture(server, { country: 'SK' });

    await expect(czech.saveConduct({ conduct: 4 })).rejects.toThrow('conduct_not_allowed');
    await expect(slovak.saveConduct({ conduct: 4 })).resolves.toEqual({});
  });

  test('is set by the class teacher, not by a subject teacher', async () => {
    const { school, saveConduct } = await createReportCardFixture(server);

    await expect(saveConduct({ conduct: 2, user: school.mathTeacher })).rejects.toThrow(
      'forbidden',
    );
    await expect(saveConduct({ conduct: 2 })).resolves.toEqual({});
  });

  test('grade 2 turns a distinction into a pass', async () => {
    const { saveResult, saveConduct, listClassCards } = await createReportCardFixture(server);
    await saveResult('1');
    expect((await listClassCards())[1].overallResult).toBe('distinction');

    await saveConduct({ conduct: 2 });

    expect((await listClassCards())[1].overallResult).toBe('passed');
  });
});

describe('after a transfer from 7.A to 7.B', () => {
  async function transferEva(school) {
    await server.db
      .updateTable('enrollment')
      .set({ validTo: '2026-11-15' })
      .where('studentId', '=', school.eva.id)
      .execute();
    await school.insertRow('enrollment', {
      studentId: school.eva.id,
      classId: school.classB.id,
      validFrom: '2026-11-16',
    });
  }

  test('the proposal uses the grades of both classes', async () => {
    const { school, listClassCards } = await createReportCardFixture(server);
    await insertGrade(school, { value: '5', date: '2026-10-06' });
    await transferEva(school);
    await insertGrade(school, { course: 'otherMath', value: '1' });

    const [eva] = await listClassCards({ user: school.otherTeacher, classId: school.classB.id });

    expect(findMath(eva)).toMatchObject({ averageHundredths: 300, result: '3' });
  });

  test('the former teacher no longer assesses the student', async () => {
    const { school } = await createReportCardFixture(server);
    await transferEva(school);

    expect(await getResultsByName(school)).toEqual({ Jan: null, Petr: null });
  });

  test("the new teacher can override the former teacher's result", async () => {
    const { school, saveResult } = await createReportCardFixture(server);
    const newCourse = { user: school.otherTeacher, courseId: school.courses.otherMath.id };
    await saveResult('3');
    await transferEva(school);

    await saveResult('2', newCourse);

    expect(await getResultsByName(school, newCourse)).toEqual({ Eva: '2', Sofie: null });
  });
});
