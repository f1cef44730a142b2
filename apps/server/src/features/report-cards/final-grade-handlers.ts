import { createError } from '@sis/contract/errors';
import {
  confirmFinalGrades,
  getCourseResults,
  getFinalGradeHistory,
  saveFinalGrade,
} from '@sis/contract/report-cards';
import { createReportCardError } from '@sis/contract/report-cards-schemas';
import { sortByName } from '@sis/rules/names';
import { getResultRules } from '@sis/rules/result-rules';
import { isVerbalResult, proposeResult, type SubjectResult } from '@sis/rules/results';
import { type Insertable, sql } from 'kysely';
import { insertRows, isAnyOf } from '../../db/expressions.ts';
import type { Tables } from '../../db/tables.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import { listIssuedResults } from '../../system/report-cards/issued-results.ts';
import { type AveragedRecord, listAveragedRecords } from './subject-results.ts';

const MAX_HISTORY_LENGTH = 50;

interface CourseSemester {
  courseId: string;
  semesterId: string;
}

interface AssessedCourse {
  subjectId: string;
  subjectName: string;
  audienceName: string;
  isClosed: boolean;
  allowedResults: SubjectResult[];
  records: AveragedRecord[];
}

/** Loads a course with its students' records, for its teachers and for management. */
async function getAssessedCourse(
  context: ActorContext,
  { courseId, semesterId }: CourseSemester,
): Promise<AssessedCourse> {
  const { db, actor } = context;
  if (actor.role !== 'admin' && !actor.courseIds.includes(courseId)) {
    throw createError('not_found');
  }
  const { type, state, ...course } = await db
    .selectFrom('courseLabel as course')
    .innerJoin('semester', 'semester.schoolYearId', 'course.schoolYearId')
    .innerJoin('school', 'school.id', 'course.schoolId')
    .select(['subjectId', 'subjectName', 'audienceName', 'school.type', 'semester.state'])
    .where('course.id', '=', courseId)
    .where('semester.id', '=', semesterId)
    .executeTakeFirstOrThrow();
  return {
    ...course,
    isClosed: state === 'closed',
    allowedResults: [...getResultRules(actor.country).allowedResults[type]],
    records: await listAveragedRecords(context, { semesterId, courseIds: [courseId] }),
  };
}

/**
 * Loads a course for a write. The foreign keys of a new result would lock its student before its
 * course, and so deadlock with `lockEnrollments`.
 */
async function lockAssessedCourse(
  context: ActorContext,
  key: CourseSemester,
): Promise<AssessedCourse> {
  await context.db
    .selectFrom('course')
    .select('id')
    .where('id', '=', key.courseId)
    .forKeyShare()
    .execute();
  return getAssessedCourse(context, key);
}

function assertCanSetResult(course: AssessedCourse, result: SubjectResult | null): void {
  if (course.isClosed) {
    throw createError('semester_closed');
  }
  if (result && !course.allowedResults.includes(result)) {
    throw createReportCardError('result_not_allowed', { field: 'result' });
  }
}

function buildRow(
  { actor, now }: ActorContext,
  { courseId, semesterId }: CourseSemester,
  { studentId, subjectId, averageHundredths }: AveragedRecord,
  final: SubjectResult,
): Insertable<Tables['finalGrade']> {
  return {
    schoolId: actor.schoolId,
    semesterId,
    studentId,
    subjectId,
    courseId,
    proposed: proposeResult(averageHundredths),
    final,
    updatedBy: actor.userId,
    updatedAt: now,
  };
}

function publishResultHint(context: ActorContext, records: AveragedRecord[]): Promise<void> {
  return publishRefetchHint(context, ['reportCards'], {
    roles: ['admin'],
    teachersOf: [...new Set(records.flatMap(({ courseIds }) => courseIds))],
    classTeachersOf: records.map(({ studentId }) => studentId),
  });
}

export const getCourseResultsHandler = defineHandler(getCourseResults, async (input, context) => {
  const { records, ...course } = await getAssessedCourse(context, input);
  const recordsByStudent = new Map(records.map((record) => [record.studentId, record]));
  const studentIds = [...recordsByStudent.keys()];
  const students = await context.db
    .selectFrom('userDirectory')
    .select(['id', 'givenName', 'familyName'])
    .where(isAnyOf('id', studentIds))
    .execute();
  const decisions = course.isClosed
    ? await listIssuedResults(context, input.semesterId, course.subjectId, studentIds)
    : records;
  const decisionsByStudent = new Map(decisions.map((decision) => [decision.studentId, decision]));
  return {
    ...course,
    students: sortByName(students, context.actor.country).map((student) => ({
      ...student,
      averageHundredths: recordsByStudent.get(student.id)?.averageHundredths ?? null,
      result: decisionsByStudent.get(student.id)?.final ?? null,
      verbalText: decisionsByStudent.get(student.id)?.verbalText ?? '',
    })),
  };
});

export const saveFinalGradeHandler = defineHandler(saveFinalGrade, async (input, context) => {
  const { semesterId, studentId, result, verbalText } = input;
  const course = await lockAssessedCourse(context, input);
  assertCanSetResult(course, result);
  const record = course.records.find((candidate) => candidate.studentId === studentId);
  if (!record) {
    throw createError('not_found');
  }

  if (result === null) {
    await context.db
      .deleteFrom('finalGrade')
      .where((eb) => eb.and({ semesterId, studentId, subjectId: course.subjectId }))
      .execute();
  } else if (result !== record.final || verbalText !== record.verbalText) {
    const row = { ...buildRow(context, input, record, result), verbalText };
    const { courseId, proposed, final, updatedBy, updatedAt } = row;
    await context.db
      .insertInto('finalGrade')
      .values(row)
      .onConflict((conflict) =>
        conflict
          .columns(['schoolId', 'semesterId', 'studentId', 'subjectId'])
          .doUpdateSet({ courseId, proposed, final, verbalText, updatedBy, updatedAt }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
  }
  await publishResultHint(context, [record]);
  return {};
});

export const confirmFinalGradesHandler = defineHandler(
  confirmFinalGrades,
  async (input, context) => {
    const course = await lockAssessedCourse(context, input);
    const commonResult = input.result ?? null;
    assertCanSetResult(course, commonResult);
    if (isVerbalResult(commonResult)) {
      throw createReportCardError('result_not_allowed', { field: 'result' });
    }
    const rows = course.records.flatMap((record) => {
      const result = commonResult ?? proposeResult(record.averageHundredths);
      return record.final === null && result ? [buildRow(context, input, record, result)] : [];
    });
    // A result that a colleague has set in the meantime stands.
    const insertedRows = await insertRows(context.db, 'finalGrade', rows)
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .execute();
    await publishResultHint(context, course.records);
    return { confirmedCount: insertedRows.length };
  },
);

export const getFinalGradeHistoryHandler = defineHandler(
  getFinalGradeHistory,
  async ({ semesterId, studentId, subjectId }, { db }) => {
    const rowKey = JSON.stringify({ semester_id: semesterId, subject_id: subjectId });
    const changes = await db
      .selectFrom('history')
      .leftJoin('userDirectory as author', 'author.id', 'history.actorId')
      .select([
        'history.id',
        'changedAt',
        'author.displayName as authorName',
        sql<SubjectResult | null>`old_row ->> 'final'`.as('oldResult'),
        sql<SubjectResult | null>`new_row ->> 'final'`.as('newResult'),
      ])
      .where('studentId', '=', studentId)
      .where('tableName', '=', 'final_grade')
      .where(sql<boolean>`coalesce(new_row, old_row) @> ${rowKey}::jsonb`)
      .orderBy('history.id', 'desc')
      .limit(MAX_HISTORY_LENGTH)
      .execute();
    return {
      changes: changes.map((change) => ({ ...change, changedAt: change.changedAt.toISOString() })),
    };
  },
);
