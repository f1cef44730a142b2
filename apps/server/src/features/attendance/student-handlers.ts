import {
  getStudentAttendance,
  listAttendanceDays,
  listSubjectAttendance,
  type StudentSemester,
} from '@sis/contract/attendance';
import { createError } from '@sis/contract/errors';
import { groupBy } from '@sis/rules/collections';
import { sortByText } from '@sis/rules/names';
import type { SelectQueryBuilder } from 'kysely';
import { type Actor, canSeeWholeRecord } from '../../access/actor.ts';
import { prepareQuery } from '../../access/prepare-query.ts';
import { isAnyOf } from '../../db/expressions.ts';
import type { Database, Tables } from '../../db/tables.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { isAwaitingDecision } from '../excuses/expressions.ts';
import { attendanceStatus, isNotPresent, missedShareColumns } from './expressions.ts';
import { countTotals, getThresholdHours } from './totals.ts';

const DAYS_PER_PAGE = 15;

const LESSON_COLUMNS = [
  'attendance.entryId',
  'attendance.date',
  'attendance.periodLabel',
  'attendance.lateMinutes',
  'course.subjectId',
  attendanceStatus,
] as const;

type AttendanceQuery = SelectQueryBuilder<
  Tables & { attendance: Tables['resolvedAttendance'] },
  'attendance',
  object
>;

/** Refuses an actor who sees only part of the record, because their totals would be too low. */
function assertWholeRecordVisible(actor: Actor, studentId: string): void {
  if (!canSeeWholeRecord(actor, studentId)) {
    throw createError('not_found');
  }
}

function selectRecord(db: Database, { studentId, semesterId }: StudentSemester): AttendanceQuery {
  return db
    .selectFrom('resolvedAttendance as attendance')
    .where('attendance.studentId', '=', studentId)
    .where('attendance.semesterId', '=', semesterId);
}

function selectWholeRecord({ db, actor }: ActorContext, input: StudentSemester): AttendanceQuery {
  assertWholeRecordVisible(actor, input.studentId);
  return selectRecord(db, input);
}

const selectAbsences = prepareQuery((db, input: StudentSemester) =>
  selectRecord(db, input)
    .innerJoin('course', 'course.id', 'attendance.courseId')
    .select(LESSON_COLUMNS)
    .where(isNotPresent)
    .orderBy('attendance.date', 'desc')
    .orderBy('attendance.periodNumber'),
);

export const getStudentAttendanceHandler = defineHandler(
  getStudentAttendance,
  async (input, context) => {
    assertWholeRecordVisible(context.actor, input.studentId);
    const [absences, thresholdHours] = await Promise.all([
      selectAbsences(context.db, input),
      getThresholdHours(context.db),
    ]);
    const totals = countTotals(absences);
    return {
      totals,
      thresholdHours,
      isAtThreshold: totals.unexcusedHours >= thresholdHours,
      absences,
    };
  },
);

export const listAttendanceDaysHandler = defineHandler(
  listAttendanceDays,
  async (input, context) => {
    const dateRows = await selectWholeRecord(context, input)
      .select('attendance.date')
      .distinct()
      .where('attendance.date', '<', input.beforeDate ?? 'infinity')
      .$if(input.isAbsenceOnly === true, (query) => query.where(isNotPresent))
      .orderBy('attendance.date', 'desc')
      .limit(DAYS_PER_PAGE + 1)
      .execute();
    const dates = dateRows.slice(0, DAYS_PER_PAGE).map(({ date }) => date);

    const lessons = await selectWholeRecord(context, input)
      .innerJoin('course', 'course.id', 'attendance.courseId')
      .innerJoin('subject', 'subject.id', 'course.subjectId')
      .leftJoin('lesson', (join) =>
        join
          .onRef('lesson.entryId', '=', 'attendance.entryId')
          .onRef('lesson.date', '=', 'attendance.date'),
      )
      .select(LESSON_COLUMNS)
      .select((eb) => [
        'subject.name as subjectName',
        isAwaitingDecision.as('isAwaitingDecision'),
        eb.fn.coalesce('lesson.topic', eb.val('')).as('topic'),
      ])
      .where(isAnyOf('attendance.date', dates))
      .orderBy('attendance.periodNumber')
      .execute();
    const lessonsByDate = groupBy(lessons, ({ date }) => date);
    return {
      days: dates.map((date) => ({ date, lessons: lessonsByDate.get(date) ?? [] })),
      nextBeforeDate: dateRows.length > DAYS_PER_PAGE ? (dates.at(-1) ?? null) : null,
    };
  },
);

export const listSubjectAttendanceHandler = defineHandler(
  listSubjectAttendance,
  async (input, context) => {
    const subjects = await selectWholeRecord(context, input)
      .innerJoin('course', 'course.id', 'attendance.courseId')
      .innerJoin('subject', 'subject.id', 'course.subjectId')
      .select(['subject.id', 'subject.name', ...missedShareColumns])
      .groupBy(['subject.id', 'subject.name'])
      .execute();
    return { subjects: sortByText(subjects, ({ name }) => name, context.actor.country) };
  },
);
