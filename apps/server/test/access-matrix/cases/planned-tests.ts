import { addDays } from '@sis/rules/dates';
import { TEST_TODAY } from '../../test-server.ts';
import { FAMILY, STAFF } from '../relationships.ts';

const WRITERS = ['admin', 'courseTeacher'];
const READERS = [...STAFF, ...FAMILY, 'classmate', 'classmateParent'];

function buildTest({ school }) {
  return {
    title: 'Zlomky',
    courseId: school.courses.math.id,
    plannedDate: addDays(TEST_TODAY, 1),
    type: 'test',
    weight: 5,
  };
}

export const cases = {
  plannedTest: {
    buildRow: buildTest,
    select: READERS,
    insert: WRITERS,
    update: WRITERS,
    delete: WRITERS,
  },
  resolvedPlannedTest: {
    async buildRow(context) {
      const { id } = await context.insertRow('plannedTest', buildTest(context));
      return { id };
    },
    isExistingRow: true,
    select: READERS,
  },
};
