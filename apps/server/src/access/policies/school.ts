import { sql } from 'kysely';
import type { Policies, Policy } from '../policy.ts';
import { ADMIN_WRITES, grantToEveryRole, NO_WRITES, wholeSchool } from '../predicates.ts';

/** The school's structure and timetable, which hold no student's data. */
const referenceData: Policy<never> = { select: grantToEveryRole(wholeSchool), ...ADMIN_WRITES };

export const schoolPolicies = {
  school: {
    ...NO_WRITES,
    tenant: (row, actor) => sql`${row('id')} = ${actor.schoolId}`,
    select: grantToEveryRole(wholeSchool),
    update: { admin: wholeSchool },
  },
  gradeScale: {
    ...NO_WRITES,
    tenant: (row, actor) => sql`${row('country')} = ${actor.country}`,
    select: grantToEveryRole(wholeSchool),
  },
  schoolYear: referenceData,
  semester: referenceData,
  period: referenceData,
  freeDay: referenceData,
  subject: referenceData,
  room: referenceData,
  class: referenceData,
  studentGroup: referenceData,
  course: referenceData,
  courseAudience: referenceData,
  courseTeacher: referenceData,
  courseLabel: { ...referenceData, ...NO_WRITES },
  timetableEntry: referenceData,
  entryTeacher: referenceData,
  entryRoom: referenceData,
  timetableChange: referenceData,
  timetableRevision: { ...referenceData, ...NO_WRITES },
} satisfies Partial<Policies>;
