import { createError } from '@sis/contract/errors';
import {
  getStudentOverview,
  HISTORY_KINDS,
  type HistoryEntry,
  type HistoryState,
  listStudentHistory,
} from '@sis/contract/overview';
import type { IsoDate } from '@sis/rules/dates';
import { type RawBuilder, sql } from 'kysely';
import { type Actor, canSeeWholeRecord } from '../../access/actor.ts';
import { defineHandler } from '../../http/handler.ts';
import { getSemester } from './semester.ts';

const HISTORY_PAGE_SIZE = 30;

function assertWholeRecordAccess(actor: Actor, studentId: string): void {
  if (!canSeeWholeRecord(actor, studentId)) {
    throw createError('not_found');
  }
}

export const getStudentOverviewHandler = defineHandler(
  getStudentOverview,
  async ({ semesterId, studentId }, context) => {
    const { db, actor } = context;
    assertWholeRecordAccess(actor, studentId);
    const semester = await getSemester(context, semesterId);
    const [student, latestClass] = await Promise.all([
      db
        .selectFrom('userDirectory')
        .select(['id', 'givenName', 'familyName'])
        .where('id', '=', studentId)
        .where('role', '=', 'student')
        .executeTakeFirstOrThrow(),
      db
        .selectFrom('enrollment')
        .innerJoin('class', 'class.id', 'enrollment.classId')
        .select(['class.id', 'class.name'])
        .where('enrollment.studentId', '=', studentId)
        .where('enrollment.validFrom', '<=', semester.referenceDate)
        .where('class.schoolYearId', '=', semester.schoolYearId)
        .orderBy('enrollment.validFrom', 'desc')
        .executeTakeFirst(),
    ]);
    return { ...student, classId: latestClass?.id ?? null, className: latestClass?.name ?? null };
  },
);

/** Reads `columnName` of the changed row, as it was last. */
function selectChangedColumn(columnName: string): RawBuilder<string | null> {
  return sql`(coalesce(history.new_row, history.old_row) ->> ${sql.lit(columnName)})`;
}

function selectState(rowColumn: 'oldRow' | 'newRow'): RawBuilder<HistoryState | null> {
  const row = sql.ref(`history.${rowColumn}`);
  return sql`case when ${row} is not null then json_build_object(
    'value', coalesce(${row} ->> 'value', ${row} ->> 'weight', ${row} ->> 'status',
      ${row} ->> 'final', ${row} ->> 'conduct'),
    'points', ${row} -> 'points',
    'late_minutes', ${row} -> 'late_minutes',
    'note', coalesce(${row} ->> 'note', ${row} ->> 'verbal_text', '')) end`;
}

/** Such a row names no student, but changes the average of everyone graded in the assessment. */
const isWeightChange = sql<boolean>`history.student_id is null and history.table_name = 'assessment'
  and history.old_row -> 'weight' <> history.new_row -> 'weight'`;

const isCorrection = sql<boolean>`(history.old_row is not null or history.is_superseded)`;

const changedAssessmentId = sql<string>`coalesce(${selectChangedColumn('assessment_id')}::uuid, history.record_id)`;
/** A row that was loaded without an actor still names who made it. */
const authorId = sql<string>`coalesce(history.actor_id,
  case when history.old_row is null then ${selectChangedColumn('updated_by')}::uuid end)`;
const changedPeriodId = sql<string>`${selectChangedColumn('period_id')}::uuid`;
const changedDate = sql<IsoDate | null>`coalesce(
  ${selectChangedColumn('date')}::date, ${selectChangedColumn('from_date')}::date, assessment.date)`;

export const listStudentHistoryHandler = defineHandler(
  listStudentHistory,
  async ({ studentId, beforeId = Number.MAX_SAFE_INTEGER, isCorrectionOnly }, { db, actor }) => {
    assertWholeRecordAccess(actor, studentId);
    const assessmentIds = db
      .selectFrom('grade')
      .select('grade.assessmentId')
      .where('grade.studentId', '=', studentId);
    const rows = await db
      .selectFrom('history')
      .leftJoin('userDirectory as author', (join) => join.on('author.id', '=', authorId))
      .leftJoin('course', 'course.id', 'history.courseId')
      .leftJoin('subject', 'subject.id', 'course.subjectId')
      .leftJoin('assessment', (join) => join.on('assessment.id', '=', changedAssessmentId))
      .leftJoin('period', (join) => join.on('period.id', '=', changedPeriodId))
      .select([
        'history.id',
        'history.tableName as kind',
        'history.changedAt',
        'history.isSuperseded',
        'author.displayName as actorName',
        'subject.name as subjectName',
        'assessment.title as assessmentTitle',
        'period.label as periodLabel',
        changedDate.as('date'),
        selectChangedColumn('to_date').as('toDate'),
        selectState('oldRow').as('oldState'),
        selectState('newRow').as('newState'),
      ])
      .$narrowType<{ kind: HistoryEntry['kind'] }>()
      .where('history.tableName', 'in', HISTORY_KINDS)
      .where('history.id', '<', beforeId)
      .where((eb) =>
        eb.or([
          eb('history.studentId', '=', studentId),
          eb.and([isWeightChange, eb('history.recordId', 'in', assessmentIds)]),
        ]),
      )
      .$if(isCorrectionOnly === true, (query) => query.where(isCorrection))
      .orderBy('history.id', 'desc')
      .limit(HISTORY_PAGE_SIZE + 1)
      .execute();
    const entries = rows
      .slice(0, HISTORY_PAGE_SIZE)
      .map((row) => ({ ...row, changedAt: row.changedAt.toISOString() }));
    return {
      entries,
      nextBeforeId: rows.length > HISTORY_PAGE_SIZE ? (entries.at(-1)?.id ?? null) : null,
    };
  },
);
