import { STAFF_ROLES } from '@sis/contract/route';
import { addDays, type IsoDate } from '@sis/rules/dates';
import type { PersonName } from '@sis/rules/names';
import { planSchoolYear, type SchoolYearPlan } from '@sis/rules/school-year-plan';
import type { Selectable } from 'kysely';
import { isRowValidSince } from '../../db/dated-rows.ts';
import type { Database, Tables } from '../../db/tables.ts';
import { parseYearLevel } from '../imports/class-names.ts';
import { listClassNames } from '../school-setup/class-handlers.ts';
import { getSchoolYear, getStartYear, type SchoolYear } from '../school-setup/school-years.ts';

export interface RolloverState {
  school: Selectable<Tables['school']>;
  year: SchoolYear;
  /** The day after the end of `year`. */
  rolloverDate: IsoDate;
  /** The start of the second semester. */
  availableFrom: IsoDate;
  nextYearPlan: SchoolYearPlan;
  /** Undefined before the first rollover. */
  nextYear: SchoolYear | undefined;
  nextClasses: { id: string; name: string }[];
  classes: Selectable<Tables['class']>[];
  /**
   * Enrolments that outlast `year`. A student who has left has none, and a rollover ends them all,
   * which is why a second run finds nothing to do.
   */
  openEnrollments: (Selectable<Tables['enrollment']> & PersonName)[];
  /** The users who can teach. */
  staffIds: Set<string>;
}

export async function loadRolloverState(
  db: Database,
  schoolYearId: string,
): Promise<RolloverState> {
  const year = await getSchoolYear(db, schoolYearId);
  const rolloverDate = addDays(year.endDate, 1);
  const school = await db.selectFrom('school').selectAll().executeTakeFirstOrThrow();
  const secondSemester = await db
    .selectFrom('semester')
    .select('startDate')
    .where('schoolYearId', '=', year.id)
    .where('number', '=', 2)
    .executeTakeFirstOrThrow();
  const nextYear = await db
    .selectFrom('schoolYear')
    .selectAll()
    .where('startDate', '>=', rolloverDate)
    .orderBy('startDate')
    .executeTakeFirst();
  const classes = await db
    .selectFrom('class')
    .selectAll()
    .where('schoolYearId', '=', year.id)
    .execute();
  const openEnrollments = await db
    .selectFrom('enrollment')
    .innerJoin('class', 'class.id', 'enrollment.classId')
    .innerJoin('userDirectory as student', 'student.id', 'enrollment.studentId')
    .selectAll('enrollment')
    .select(['student.givenName', 'student.familyName'])
    .where('class.schoolYearId', '=', year.id)
    .where(isRowValidSince('enrollment', rolloverDate))
    .execute();
  const staff = await db
    .selectFrom('userDirectory')
    .select('id')
    .where('role', 'in', STAFF_ROLES)
    .where('status', '<>', 'removed')
    .execute();

  return {
    school,
    year,
    rolloverDate,
    availableFrom: secondSemester.startDate,
    nextYearPlan: planSchoolYear(school.country, getStartYear(year) + 1, school.region),
    nextYear,
    nextClasses: nextYear ? await listClassNames(db, nextYear.id) : [],
    classes: classes.map((row) => ({
      ...row,
      yearLevel: row.yearLevel ?? parseYearLevel(row.name),
    })),
    openEnrollments,
    staffIds: new Set(staff.map(({ id }) => id)),
  };
}
