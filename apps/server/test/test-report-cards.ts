import {
  closeSemester,
  getClassResults,
  getReportCard,
  reissueReportCard,
  saveConduct,
  saveFinalGrade,
} from '@sis/contract/report-cards';
import { createTestSchool } from './test-school.ts';

/** Calls the routes for Eva's first semester, by default as the person responsible. */
export function createReportCardActions(server, school) {
  const semesterId = school.firstSemester.id;
  const target = { semesterId, studentId: school.eva.id };
  const conduct = { conduct: 1, measures: [] };
  const call = (route, { user, ...input }) => server.actAs(user).call(route, input);

  async function listVersions(overrides = {}) {
    return (await call(getReportCard, { user: school.parent, ...target, ...overrides })).versions;
  }

  async function listClassCards(overrides = {}) {
    const input = { user: school.classTeacher, semesterId, classId: school.classA.id };
    return (await call(getClassResults, { ...input, ...overrides })).students;
  }

  return {
    semesterId,
    listVersions,
    listClassCards,
    getCard: async (overrides = {}) => (await listVersions(overrides))[0].content,
    saveResult: (result, overrides = {}) =>
      call(saveFinalGrade, {
        user: school.mathTeacher,
        ...target,
        courseId: school.courses.math.id,
        result,
        verbalText: '',
        ...overrides,
      }),
    saveConduct: (overrides) =>
      call(saveConduct, { user: school.classTeacher, ...target, ...conduct, ...overrides }),
    closeSemester: (overrides = {}) =>
      call(closeSemester, { user: school.admin, semesterId, ...overrides }),
    reissueCard: (overrides = {}) =>
      call(reissueReportCard, {
        user: school.admin,
        ...target,
        ...conduct,
        baseVersion: 1,
        reason: 'Opravná zkouška',
        changedResults: [{ subjectId: school.subjects.math.id, result: '4', verbalText: '' }],
        excusedHours: 0,
        unexcusedHours: 0,
        ...overrides,
      }),
  };
}

export async function createReportCardFixture(server, schoolOverrides = {}) {
  const school = await createTestSchool(server, schoolOverrides);
  return { school, ...createReportCardActions(server, school) };
}

export function findMath({ subjects }) {
  return subjects.find(({ shortCode }) => shortCode === 'M');
}
