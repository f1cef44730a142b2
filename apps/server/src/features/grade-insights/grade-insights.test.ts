import { getPointsScale, listGradeCorrections, setPointsScale } from '@sis/contract/grade-insights';
import { addGrades, createAssessment, deleteGrades, editAssessment } from '@sis/contract/grades';
import { HEADERS } from '@sis/contract/route';
import { listGoalOptions, WEIGHTS } from '@sis/rules/grade-insights';
import { GRADE_VALUES, proposeFinalGrade } from '@sis/rules/grades';
import { DEFAULT_SCALE_STEPS } from '@sis/rules/points-scale';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import {
  createAssessmentInput,
  createMark,
  createNewGrade,
  getMathSubject,
} from '../../../test/test-grades.ts';
import { insertGrade } from '../../../test/test-records.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer } from '../../../test/test-server.ts';

const server = await createTestServer();
afterAll(() => server.close());

async function createGradedSchool() {
  const school = await createTestSchool(server);
  const teacher = server.actAs(school.mathTeacher);
  const assessment = createAssessmentInput(school);
  const { assessmentId } = assessment;
  await teacher.call(createAssessment, assessment);
  const seenGrade = { studentId: school.eva.id, seen: createMark('2') };
  return {
    school,
    teacher,
    assessmentId,
    seenGrade,
    editMark: (edited, author = school.mathTeacher, headers = {}) =>
      server
        .actAs(author)
        .call(
          editAssessment,
          { assessmentId, details: null, grades: [{ ...seenGrade, edited }] },
          headers,
        ),
    editWeight: (weight) =>
      teacher.call(editAssessment, {
        assessmentId,
        details: { seen: assessment, edited: { ...assessment, weight } },
        grades: [],
      }),
  };
}

async function listCorrections(school, viewer = school.parent, student = school.eva) {
  const input = { studentId: student.id, semesterId: school.firstSemester.id };
  return (await server.actAs(viewer).call(listGradeCorrections, input)).corrections;
}

async function setMinusMarks(school, allowsMinusMarks) {
  await server.db
    .updateTable('school')
    .set({ allowsMinusMarks })
    .where('id', '=', school.id)
    .execute();
}

function replaceBound(value, minPercent) {
  return DEFAULT_SCALE_STEPS.map((step) => (step.value === value ? { value, minPercent } : step));
}

test('entering the grade that "what if" names gives the proposal that it promised', async () => {
  const school = await createTestSchool(server);
  const teacher = server.actAs(school.mathTeacher);
  await setMinusMarks(school, true);
  const gradeArbitrary = fc.record({
    value: fc.constantFrom(...GRADE_VALUES),
    weight: fc.constantFrom(...WEIGHTS),
  });
  const property = fc.asyncProperty(
    fc.array(gradeArbitrary, { maxLength: 6 }),
    fc.integer({ min: 1, max: 4 }),
    fc.nat(),
    async (grades, goal, optionIndex) => {
      await server.db.deleteFrom('assessment').where('schoolId', '=', school.id).execute();
      await Promise.all(grades.map((grade) => insertGrade(school, grade)));
      const options = listGoalOptions((await getMathSubject(server, school)).grades, goal, true);
      fc.pre(options.length > 0);
      const { value, worstCase } = options[optionIndex % options.length];

      await teacher.call(
        createAssessment,
        createAssessmentInput(school, {
          weight: worstCase.weight,
          grades: [createNewGrade(school.eva, value)],
        }),
      );

      const { averageHundredths } = await getMathSubject(server, school);
      expect(averageHundredths).toBe(worstCase.averageHundredths);
      expect(proposeFinalGrade(averageHundredths)).toBe(worstCase.proposal);
      expect(worstCase.proposal).toBeLessThanOrEqual(goal);
    },
  );
  await fc.assert(property, { seed: 20270112, numRuns: 40 });
});

test('a parent sees a corrected value with its author', async () => {
  const { school, editMark } = await createGradedSchool();
  await editMark(createMark('1'));
  expect(await listCorrections(school)).toMatchObject([
    { authorName: 'Alena Nováková', before: { value: '2' }, after: { value: '1' } },
  ]);
});

test('a changed note is not a correction', async () => {
  const { school, editMark } = await createGradedSchool();
  await editMark(createMark('2', { note: 'Pozor na znaménka' }));
  expect(await listCorrections(school)).toEqual([]);
});

test('an edit that lost a conflict is not shown', async () => {
  const { school, editMark } = await createGradedSchool();
  await editMark(createMark('1'));
  await editMark(createMark('5'), school.admin, { [HEADERS.commandAge]: '60000' });
  expect(await listCorrections(school)).toMatchObject([{ after: { value: '1' } }]);
});

test('the corrections of a deleted grade are not shown', async () => {
  const { school, teacher, assessmentId, seenGrade, editMark } = await createGradedSchool();
  await editMark(createMark('1'));
  await teacher.call(deleteGrades, {
    assessmentId,
    grades: [{ ...seenGrade, seen: createMark('1') }],
  });
  expect(await listCorrections(school)).toEqual([]);
});

test('a changed weight is shown only to students who already had the grade', async () => {
  const { school, teacher, assessmentId, editWeight } = await createGradedSchool();
  await editWeight(5);
  await teacher.call(addGrades, { assessmentId, grades: [createNewGrade(school.jan, '3')] });
  expect(await listCorrections(school)).toMatchObject([
    { before: { weight: 1 }, after: { weight: 5 } },
  ]);
  expect(await listCorrections(school, school.jan, school.jan)).toEqual([]);
});

test("only those who see a student's whole record read the corrections", async () => {
  const { school, editMark } = await createGradedSchool();
  const otherSchool = await createTestSchool(server);
  await editMark(createMark('1'));
  for (const viewer of [school.jan, school.otherParent, school.englishTeacher]) {
    await expect(listCorrections(school, viewer)).rejects.toThrow('not_found');
  }
  expect(await listCorrections(school, otherSchool.admin)).toEqual([]);
  expect(await listCorrections(school, school.classTeacher)).toHaveLength(1);
});

test('each teacher has their own percentage table', async () => {
  const school = await createTestSchool(server);
  const steps = replaceBound('1', 87.5);
  await server.actAs(school.mathTeacher).call(setPointsScale, { steps });
  expect(await server.actAs(school.mathTeacher).call(getPointsScale)).toEqual({ steps });
  expect(await server.actAs(school.classTeacher).call(getPointsScale)).toEqual({
    steps: DEFAULT_SCALE_STEPS,
  });
});

test('a table gives minus marks only while the school allows them', async () => {
  const school = await createTestSchool(server);
  const teacher = server.actAs(school.mathTeacher);
  const steps = replaceBound('1-', 85);
  await setMinusMarks(school, true);
  await teacher.call(setPointsScale, { steps });
  expect(await teacher.call(getPointsScale)).toEqual({ steps });
  await setMinusMarks(school, false);
  expect(await teacher.call(getPointsScale)).toEqual({ steps: DEFAULT_SCALE_STEPS });
});

test.each([
  ['not_descending', replaceBound('2', 90)],
  ['required', replaceBound('3', null)],
  ['too_large', replaceBound('1', 101)],
  ['invalid', DEFAULT_SCALE_STEPS.slice(1)],
  ['invalid', [{ minPercent: null }, null]],
])('a malformed table is refused as %s', async (reason, steps) => {
  const school = await createTestSchool(server);
  await expect(server.actAs(school.mathTeacher).call(setPointsScale, { steps })).rejects.toThrow(
    reason,
  );
});
