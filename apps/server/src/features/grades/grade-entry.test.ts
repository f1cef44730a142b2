import { randomUUID } from 'node:crypto';
import {
  addGrades,
  createAssessment,
  deleteAssessment,
  deleteGrades,
  editAssessment,
} from '@sis/contract/grades';
import { HEADERS } from '@sis/contract/route';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { transferEva } from '../../../test/test-class-book.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer } from '../../../test/test-server.ts';
import {
  createAssessmentInput,
  createMark,
  createNewGrade,
  getMathSubject,
} from '../../../test/test-grades.ts';

const server = await createTestServer();
let school;
let teacher;
afterAll(() => server.close());
beforeEach(async () => {
  school = await createTestSchool(server);
  teacher = server.actAs(school.mathTeacher);
});

async function saveAssessment(overrides = {}) {
  const input = createAssessmentInput(school, overrides);
  await teacher.call(createAssessment, input);
  return input;
}

function editDetails(input, changes, grades = []) {
  return teacher.call(editAssessment, {
    assessmentId: input.assessmentId,
    details: { seen: input, edited: { ...input, ...changes } },
    grades,
  });
}

function listCommands({ assessmentId }) {
  const seenGrade = { studentId: school.eva.id, seen: createMark('2') };
  return [
    [createAssessment, createAssessmentInput(school)],
    [addGrades, { assessmentId, grades: [createNewGrade(school.jan, '1')] }],
    [
      editAssessment,
      { assessmentId, details: null, grades: [{ ...seenGrade, edited: createMark('1') }] },
    ],
    [deleteGrades, { assessmentId, grades: [seenGrade] }],
    [deleteAssessment, { assessmentId, grades: [seenGrade] }],
  ];
}

test('a parent reads every field of a saved grade', async () => {
  const grade = createNewGrade(school.eva, '2', { points: 17.5, note: 'Pozor na znaménka' });
  await saveAssessment({ weight: 6, maxPoints: 20, grades: [grade] });
  expect((await getMathSubject(server, school)).grades).toMatchObject([
    {
      ...grade,
      subjectId: school.subjects.math.id,
      semesterId: school.firstSemester.id,
      teacherId: school.mathTeacher.id,
      teacherName: 'Alena Nováková',
      maxPoints: 20,
      weight: 6,
      type: 'test',
      title: 'Zlomky',
      date: '2027-01-12',
    },
  ]);
});

test('a replayed command saves its grades once', async () => {
  const input = createAssessmentInput(school);
  const headers = { [HEADERS.commandId]: randomUUID() };
  await teacher.call(createAssessment, input, headers);
  await teacher.call(createAssessment, input, headers);
  expect((await getMathSubject(server, school)).grades).toHaveLength(1);
});

test.each([
  ['invalid_input', { weight: 11 }, {}],
  ['invalid_input', { maxPoints: 0 }, {}],
  ['invalid_input', { maxPoints: 10 }, { points: 1.005 }],
  ['date_outside_semester', { date: '2027-07-15' }, {}],
  ['grade_result_missing', {}, { value: null }],
  ['max_points_missing', {}, { points: 5 }],
  ['points_above_maximum', { maxPoints: 10 }, { points: 10.5 }],
  ['minus_marks_disabled', {}, { value: '2-' }],
])('%s refuses details %j with mark %j', async (code, details, mark) => {
  const grades = [createNewGrade(school.eva, '2', mark)];
  await expect(saveAssessment({ ...details, grades })).rejects.toThrow(code);
});

test('a school that allows minus marks counts 2- as 2.5', async () => {
  await server.db
    .updateTable('school')
    .set({ allowsMinusMarks: true })
    .where('id', '=', school.id)
    .execute();
  await saveAssessment({ grades: [createNewGrade(school.eva, '2-')] });
  expect((await getMathSubject(server, school)).averageHundredths).toBe(250);
});

test('a grade of a student outside the roster is reported, and the other grades are stored', async () => {
  const grades = [createNewGrade(school.eva, '1'), createNewGrade(school.otherStudent, '3')];
  const { conflicts } = await teacher.call(
    createAssessment,
    createAssessmentInput(school, { grades }),
  );
  expect(conflicts).toMatchObject([
    { studentName: expect.stringContaining('Sofie'), ownValue: '3', isOffRoster: true },
  ]);
  expect((await getMathSubject(server, school)).grades).toMatchObject([{ value: '1' }]);
});

test('an assessment with no student on the roster is refused', async () => {
  const grades = [createNewGrade(school.otherStudent, '1')];
  await expect(saveAssessment({ grades })).rejects.toThrow(/student_not_in_course.*Sofie/);
});

test('a new date must be one on which every graded student attends the course', async () => {
  const input = await saveAssessment({ date: '2026-11-10' });
  await transferEva(server, school);
  await expect(editDetails(input, { date: '2026-11-18' })).rejects.toThrow(
    /student_not_in_course.*Eva/,
  );
  expect(await editDetails(input, { date: '2026-11-12' })).toEqual({ conflicts: [] });
});

test("only the course's teacher writes its grades", async () => {
  const otherSchool = await createTestSchool(server);
  const refusedUsers = [
    school.classTeacher,
    school.otherTeacher,
    school.eva,
    school.parent,
    otherSchool.admin,
  ];
  for (const [route, input] of listCommands(await saveAssessment())) {
    for (const user of refusedUsers) {
      await expect(server.actAs(user).call(route, input)).rejects.toThrow(/forbidden|not_found/);
    }
    await expect(teacher.call(route, input)).resolves.toHaveProperty('conflicts');
  }
});

test('a closed semester refuses every command', async () => {
  const commands = listCommands(await saveAssessment());
  await server.db
    .updateTable('semester')
    .set({ state: 'closed' })
    .where('id', '=', school.firstSemester.id)
    .execute();
  for (const [route, input] of commands) {
    await expect(teacher.call(route, input)).rejects.toThrow('semester_closed');
  }
});

test('a new date moves the grades to its semester', async () => {
  await editDetails(await saveAssessment(), { date: '2027-02-02' });
  expect((await getMathSubject(server, school)).grades).toEqual([]);
  expect((await getMathSubject(server, school, school.secondSemester)).averageHundredths).toBe(200);
});

test('the maximum is lowered only together with the points above it', async () => {
  const seen = createMark(null, { points: 15 });
  const input = await saveAssessment({
    maxPoints: 20,
    grades: [createNewGrade(school.eva, null, seen)],
  });
  await expect(editDetails(input, { maxPoints: 10 })).rejects.toThrow('points_above_maximum');

  await editDetails(input, { maxPoints: 10 }, [
    { studentId: school.eva.id, seen, edited: { ...seen, points: 8 } },
  ]);
  expect((await getMathSubject(server, school)).grades).toMatchObject([
    { points: 8, maxPoints: 10 },
  ]);
});
