import { createError } from '@sis/contract/errors';
import { createGradeError } from '@sis/contract/grades';
import type { IsoDate } from '@sis/rules/dates';
import { type GradeValue, hasResult, isMinusMark, type Mark } from '@sis/rules/grades';
import type { Selectable } from 'kysely';
import { prepareQuery, takeFirstOrThrow } from '../../access/prepare-query.ts';
import type { Database, Tables } from '../../db/tables.ts';
import type { ActorContext } from '../../http/handler.ts';

export type AssessmentRow = Selectable<Tables['assessment']>;
export type GradeRow = Selectable<Tables['grade']>;

export interface LockedAssessment extends AssessmentRow {
  gradesByStudent: Map<string, GradeRow>;
}

/** Loads an assessment for a write. The row lock serializes every command on its grades. */
export async function lockAssessment(
  { db, actor }: ActorContext,
  assessmentId: string,
): Promise<LockedAssessment> {
  const assessment = await db
    .selectFrom('assessment')
    .selectAll()
    .where('id', '=', assessmentId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  // The policies would skip the rows of a read-only viewer silently.
  if (actor.role !== 'admin' && !actor.courseIds.includes(assessment.courseId)) {
    throw createError('forbidden');
  }
  const grades = await db
    .selectFrom('grade')
    .selectAll()
    .where('assessmentId', '=', assessmentId)
    .execute();
  return {
    ...assessment,
    gradesByStudent: new Map(grades.map((grade) => [grade.studentId, grade])),
  };
}

const selectKeys = prepareQuery((db, { courseId, date }: { courseId: string; date: IsoDate }) =>
  db
    .selectFrom('course')
    .leftJoin('semester', (join) =>
      join
        .onRef('semester.schoolYearId', '=', 'course.schoolYearId')
        .on('semester.startDate', '<=', date)
        .on('semester.endDate', '>=', date),
    )
    .select(['course.subjectId', 'semester.id as semesterId'])
    .where('course.id', '=', courseId),
);

/** Returns the course's subject and the semester of its school year that contains `date`. */
export async function getAssessmentKeys(
  db: Database,
  courseId: string,
  date: IsoDate,
): Promise<{ subjectId: string; semesterId: string }> {
  const { subjectId, semesterId } = takeFirstOrThrow(await selectKeys(db, { courseId, date }));
  if (semesterId === null) {
    throw createError('date_outside_semester', { field: 'date' });
  }
  return { subjectId, semesterId };
}

export function assertDistinctStudents(grades: { studentId: string }[]): void {
  if (new Set(grades.map(({ studentId }) => studentId)).size < grades.length) {
    throw createError('invalid_input', { field: 'grades' });
  }
}

export function assertValidResults(marks: Mark[], maxPoints: number | null): void {
  for (const mark of marks) {
    if (!hasResult(mark)) {
      throw createGradeError('grade_result_missing');
    }
    if (mark.points === null) {
      continue;
    }
    if (maxPoints === null) {
      throw createGradeError('max_points_missing');
    }
    if (mark.points > maxPoints) {
      throw createGradeError('points_above_maximum', { params: { maxPoints } });
    }
  }
}

export async function assertValuesAllowed(
  db: Database,
  values: (GradeValue | null)[],
): Promise<void> {
  if (!values.some(isMinusMark)) {
    return;
  }
  const school = await db.selectFrom('school').select('allowsMinusMarks').executeTakeFirstOrThrow();
  if (!school.allowsMinusMarks) {
    throw createGradeError('minus_marks_disabled');
  }
}

export function getAssessmentPlacement(
  db: Database,
  assessmentId: string,
): Promise<Pick<AssessmentRow, 'date' | 'semesterId'> & { assessmentId: string }> {
  return db
    .selectFrom('assessment')
    .select(['id as assessmentId', 'date', 'semesterId'])
    .where('id', '=', assessmentId)
    .executeTakeFirstOrThrow();
}
