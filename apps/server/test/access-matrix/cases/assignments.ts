import { TEST_NOW, TEST_TODAY } from '../../test-server.ts';
import { FAMILY } from '../relationships.ts';

const MANAGERS = ['admin', 'courseTeacher'];
const WORK_READERS = [...MANAGERS, 'classTeacher', ...FAMILY];

function buildAssignment({ school, user }) {
  return {
    title: 'Zlomky',
    courseId: school.courses.math.id,
    teacherId: user.schoolId === school.id ? user.id : school.admin.id,
    assignedDate: TEST_TODAY,
    dueDate: TEST_TODAY,
    dueAt: TEST_NOW,
    requiresFile: false,
  };
}

async function buildRosterRow(context) {
  const { id, courseId } = await context.insertRow('assignment', buildAssignment(context));
  return { assignmentId: id, courseId, studentId: context.school.eva.id };
}

export const cases = {
  assignment: {
    buildRow: buildAssignment,
    select: [...WORK_READERS, 'classmate', 'classmateParent'],
    insert: MANAGERS,
    update: MANAGERS,
    delete: MANAGERS,
  },
  submission: {
    buildRow: async (context) => ({ submittedAt: TEST_NOW, ...(await buildRosterRow(context)) }),
    select: WORK_READERS,
    // The student of this matrix has no account, so the parent hands in too.
    insert: FAMILY,
    update: FAMILY,
    delete: FAMILY,
  },
  assignmentStudent: { buildRow: buildRosterRow, isExistingRow: true, select: WORK_READERS },
};
