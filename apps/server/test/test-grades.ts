import { randomUUID } from 'node:crypto';
import { getStudentGrades } from '@sis/contract/grades';
import { TEST_TODAY } from './test-server.ts';

export function createMark(value, overrides = {}) {
  return { value, points: null, note: '', ...overrides };
}

export function createNewGrade(student, value, overrides = {}) {
  return { id: randomUUID(), studentId: student.id, ...createMark(value, overrides) };
}

/** Builds the input of `createAssessment` for the mathematics of 7.A. */
export function createAssessmentInput(school, overrides = {}) {
  return {
    assessmentId: randomUUID(),
    courseId: school.courses.math.id,
    title: 'Zlomky',
    type: 'test',
    weight: 1,
    date: TEST_TODAY,
    maxPoints: null,
    grades: [createNewGrade(school.eva, '2')],
    ...overrides,
  };
}

/** Reads Eva's mathematics as her parent. */
export async function getMathSubject(server, school, semester = school.firstSemester) {
  const { subjects } = await server
    .actAs(school.parent)
    .call(getStudentGrades, { studentId: school.eva.id, semesterId: semester.id });
  return subjects.find(({ id }) => id === school.subjects.math.id);
}
