import {
  createAssessment,
  getGradebook,
  getGradedCourse,
  getGradeScale,
  getStudentGrades,
} from '@sis/contract/grades';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer } from '../../../test/test-server.ts';
import {
  createAssessmentInput,
  createNewGrade,
  getMathSubject,
} from '../../../test/test-grades.ts';
import { insertGrade } from '../../../test/test-records.ts';

const server = await createTestServer();
let school;
afterAll(() => server.close());
beforeEach(async () => {
  school = await createTestSchool(server);
});

function readGradebook(user, course = 'math') {
  return server.actAs(user).call(getGradebook, {
    courseId: school.courses[course].id,
    semesterId: school.firstSemester.id,
  });
}

async function getEvaRow(user, course) {
  return (await readGradebook(user, course)).students.find(({ id }) => id === school.eva.id);
}

/** Eva gets a 1 of weight 2 in 7.A, moves to 7.B on 1 December and gets a 4 there. */
async function transferEva() {
  await insertGrade(school, { value: '1', weight: 2, date: '2026-10-05' });
  await server.db
    .updateTable('enrollment')
    .set({ validTo: '2026-11-30' })
    .where('studentId', '=', school.eva.id)
    .execute();
  await school.insertRow('enrollment', {
    studentId: school.eva.id,
    classId: school.classB.id,
    validFrom: '2026-12-01',
  });
  await insertGrade(school, { value: '4', course: 'otherMath' });
}

test('each semester has its own average', async () => {
  await insertGrade(school, { value: '1', weight: 2 });
  await insertGrade(school, { value: '4' });
  await insertGrade(school, { value: '5', date: '2027-02-02' });
  expect((await getMathSubject(server, school)).averageHundredths).toBe(200);
  expect((await getMathSubject(server, school, school.secondSemester)).averageHundredths).toBe(500);
});

test('points alone give no average', async () => {
  const grades = [createNewGrade(school.eva, null, { points: 8 })];
  await server
    .actAs(school.mathTeacher)
    .call(createAssessment, createAssessmentInput(school, { maxPoints: 10, grades }));
  expect(await getMathSubject(server, school)).toMatchObject({
    averageHundredths: null,
    grades: [{ points: 8 }],
  });
});

test('attended subjects are listed before they have a grade', async () => {
  const { subjects } = await server
    .actAs(school.jan)
    .call(getStudentGrades, { studentId: school.jan.id, semesterId: school.firstSemester.id });
  expect(subjects.map(({ name }) => name)).toEqual(['Český jazyk', 'Matematika']);
});

test("a student's averages are for those who see the whole record", async () => {
  const input = { studentId: school.eva.id, semesterId: school.firstSemester.id };
  for (const user of [school.eva, school.parent, school.classTeacher, school.admin]) {
    expect((await server.actAs(user).call(getStudentGrades, input)).subjects).toHaveLength(3);
  }
  for (const user of [school.jan, school.otherParent, school.mathTeacher]) {
    await expect(server.actAs(user).call(getStudentGrades, input)).rejects.toThrow('not_found');
  }
});

test("a family's average follows a transfer", async () => {
  await transferEva();
  expect((await getMathSubject(server, school)).averageHundredths).toBe(200);
});

test('the new teacher gets the grades from before a transfer', async () => {
  await transferEva();
  expect((await getEvaRow(school.otherTeacher, 'otherMath')).otherCourseGrades).toEqual([
    { value: '1', weight: 2 },
  ]);
});

test('the former teacher keeps the student who left, without a partial average', async () => {
  await transferEva();
  expect((await getEvaRow(school.mathTeacher, 'math')).otherCourseGrades).toBeNull();
  expect((await getEvaRow(school.admin, 'math')).otherCourseGrades).toEqual([
    { value: '4', weight: 1 },
  ]);
});

test('a class teacher reads a course of their class, and another teacher does not', async () => {
  const input = { courseId: school.courses.math.id };
  expect(await server.actAs(school.classTeacher).call(getGradedCourse, input)).toMatchObject({
    canGrade: false,
  });
  await expect(server.actAs(school.otherTeacher).call(getGradedCourse, input)).rejects.toThrow(
    'not_found',
  );
  await expect(readGradebook(school.otherTeacher)).rejects.toThrow('not_found');
});

test('in a course of two classes a class teacher reads their own students only', async () => {
  await school.insertRow('courseAudience', {
    courseId: school.courses.math.id,
    classId: school.classB.id,
  });
  await insertGrade(school);
  const { students, assessments } = await readGradebook(school.otherTeacher);
  expect(students.map(({ id }) => id)).toEqual([school.otherStudent.id]);
  expect(assessments[0].grades).toEqual([]);
  expect((await readGradebook(school.mathTeacher)).students).toHaveLength(4);
});

test('the grade scale has the five steps of one country', async () => {
  const { steps } = await server.actAs(school.parent).call(getGradeScale);
  expect(steps.map(({ labels }) => labels.cs)).toEqual([
    'výborný',
    'chvalitebný',
    'dobrý',
    'dostatečný',
    'nedostatečný',
  ]);
});
