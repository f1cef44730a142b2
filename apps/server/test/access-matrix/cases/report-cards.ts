import { TEST_NOW, TEST_TODAY } from '../../test-server.ts';
import { FAMILY } from '../relationships.ts';

const SUBJECT_ASSESSORS = ['admin', 'courseTeacher'];
const CONDUCT_ASSESSORS = ['admin', 'classTeacher'];

function buildCommonColumns({ school, user }) {
  return {
    semesterId: school.firstSemester.id,
    studentId: school.eva.id,
    updatedBy: user.schoolId === school.id ? user.id : school.admin.id,
    updatedAt: TEST_NOW,
  };
}

export const cases = {
  finalGrade: {
    buildRow: (context) => ({
      final: '2',
      ...buildCommonColumns(context),
      subjectId: context.school.subjects.math.id,
      courseId: context.school.courses.math.id,
    }),
    select: [...SUBJECT_ASSESSORS, 'classTeacher'],
    insert: SUBJECT_ASSESSORS,
    update: SUBJECT_ASSESSORS,
    delete: SUBJECT_ASSESSORS,
  },
  conductRecord: {
    buildRow: (context) => ({ conduct: 2, ...buildCommonColumns(context) }),
    select: CONDUCT_ASSESSORS,
    insert: CONDUCT_ASSESSORS,
    update: CONDUCT_ASSESSORS,
  },
  reportCard: {
    async buildRow({ school, insertRow }) {
      const lastYear = { name: '2025/26', startDate: '2025-09-01', endDate: '2026-01-31' };
      const { id: schoolYearId } = await insertRow('schoolYear', lastYear);
      const semester = await insertRow('semester', {
        ...lastYear,
        schoolYearId,
        number: 1,
        state: 'closed',
      });
      return {
        version: 1,
        semesterId: semester.id,
        studentId: school.eva.id,
        classId: school.classA.id,
        content: '{}',
        issuedBy: school.admin.id,
        issueDate: TEST_TODAY,
      };
    },
    select: [...CONDUCT_ASSESSORS, ...FAMILY],
    insert: ['admin'],
  },
};
