import { createError } from '@sis/contract/errors';
import type { IsoDate } from '@sis/rules/dates';
import { clipToSemester, type ExcuseRange } from '@sis/rules/excuses';
import { insertRows } from '../../db/expressions.ts';
import type { ActorContext } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';

interface OpenSemester {
  id: string;
  startDate: IsoDate;
  endDate: IsoDate;
}

/**
 * Returns the open semesters that `range` overlaps and keeps them from closing until the commit.
 * Throws if there is none.
 */
export async function lockOpenSemesters(
  { db }: ActorContext,
  range: ExcuseRange,
): Promise<OpenSemester[]> {
  const semesters = await db
    .selectFrom('semester')
    .select(['id', 'startDate', 'endDate', 'state'])
    .where('startDate', '<=', range.toDate)
    .where('endDate', '>=', range.fromDate)
    .forShare()
    .execute();
  const openSemesters = semesters.filter(({ state }) => state === 'open');
  if (openSemesters.length === 0) {
    const code = semesters.length === 0 ? 'date_outside_semester' : 'semester_closed';
    throw createError(code, { field: 'fromDate' });
  }
  return openSemesters;
}

export async function insertExcusedRanges(
  { db, actor }: ActorContext,
  excuses: (ExcuseRange & { id: string; studentId: string })[],
  semesters: OpenSemester[],
): Promise<void> {
  const rows = excuses.flatMap((excuse) =>
    semesters.map((semester) => ({
      ...clipToSemester(excuse, semester),
      schoolId: actor.schoolId,
      excuseId: excuse.id,
      studentId: excuse.studentId,
      semesterId: semester.id,
    })),
  );
  await insertRows(db, 'excusedRange', rows).execute();
}

/** Refreshes the screens that list the excuses of `studentIds`. */
export function publishExcuseChange(context: ActorContext, studentIds: string[]): Promise<void> {
  return publishRefetchHint(context, ['excuses'], {
    familiesOf: studentIds,
    classTeachersOf: studentIds,
    roles: ['admin'],
  });
}

/** Also reaches every teacher, since a substitute's Class Book shows who is excused too. */
export function publishExcusedRangeChange(
  context: ActorContext,
  studentIds: string[],
): Promise<void> {
  return publishRefetchHint(context, ['excuses'], {
    familiesOf: studentIds,
    roles: ['admin', 'teacher'],
  });
}
