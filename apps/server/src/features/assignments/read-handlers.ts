import { getAssignment, listAssignments, listNextLessons } from '@sis/contract/assignments';
import { addDays } from '@sis/rules/dates';
import type { LocalTime } from '@sis/rules/local-time';
import type { NotNull } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import { defineHandler } from '../../http/handler.ts';
import { resolveLessons } from '../timetable/resolve-lessons.ts';
import { canManageCourse, listRepresentedStudentIds } from './assignments.ts';
import { IS_SUBMITTED, selectStoredFile, SUMMARY_COLUMNS } from './expressions.ts';
import { createPage, isAfterCursor, PAGE_ROW_LIMIT } from './paging.ts';
import { listRoster } from './roster.ts';

const NEXT_LESSON_COUNT = 3;
/** Reaches a fortnightly lesson across the Christmas break. */
const NEXT_LESSON_SEARCH_DAYS = 35;

export const listAssignmentsHandler = defineHandler(
  listAssignments,
  async ({ filter, scope, courseId, ...cursor }, { db, actor, now }) => {
    const direction = filter === 'upcoming' ? 'asc' : 'desc';
    const rows = await db
      .selectFrom('assignment')
      .innerJoin('courseLabel', 'courseLabel.id', 'assignment.courseId')
      .select((eb) => [
        ...SUMMARY_COLUMNS,
        eb
          .selectFrom('assignmentStudent')
          .select(eb.fn.countAll<number>().as('count'))
          .whereRef('assignmentStudent.assignmentId', '=', 'assignment.id')
          .as('studentCount'),
        eb
          .selectFrom('submission')
          .select(eb.fn.countAll<number>().as('count'))
          .whereRef('submission.assignmentId', '=', 'assignment.id')
          .where(IS_SUBMITTED)
          .as('submissionCount'),
      ])
      .where('assignment.dueAt', filter === 'upcoming' ? '>=' : '<', now)
      .where(isAfterCursor(cursor, direction))
      .$if(scope === 'own', (query) => query.where(isAnyOf('assignment.courseId', actor.courseIds)))
      .$call((query) => (courseId ? query.where('assignment.courseId', '=', courseId) : query))
      .orderBy('assignment.dueAt', direction)
      .orderBy('assignment.id', direction)
      .limit(PAGE_ROW_LIMIT)
      .$narrowType<{ studentCount: NotNull; submissionCount: NotNull }>()
      .execute();
    return createPage(rows.map((row) => ({ ...row, dueAt: row.dueAt.toISOString() })));
  },
);

export const getAssignmentHandler = defineHandler(
  getAssignment,
  async ({ assignmentId }, context) => {
    const { db, actor, now } = context;
    const [assignment, students, representedStudentIds] = await Promise.all([
      db
        .selectFrom('assignment')
        .innerJoin('courseLabel', 'courseLabel.id', 'assignment.courseId')
        .leftJoin('userDirectory as teacher', 'teacher.id', 'assignment.teacherId')
        .leftJoin('assessment', 'assessment.id', 'assignment.assessmentId')
        .select([
          ...SUMMARY_COLUMNS,
          'assignment.description',
          'assignment.remindedDate',
          'assessment.maxPoints',
          'teacher.givenName',
          'teacher.familyName',
          selectStoredFile('assignment.attachmentFileId').as('attachment'),
        ])
        .where('assignment.id', '=', assignmentId)
        .executeTakeFirstOrThrow(),
      listRoster(context, assignmentId),
      listRepresentedStudentIds(context),
    ]);
    return {
      ...assignment,
      students,
      representedStudentIds,
      dueAt: assignment.dueAt.toISOString(),
      teacherName: [assignment.givenName, assignment.familyName].filter(Boolean).join(' '),
      isPastDue: assignment.dueAt < now,
      isRemindedToday: assignment.remindedDate === actor.today,
      canManage: canManageCourse(actor, assignment.courseId),
    };
  },
);

export const listNextLessonsHandler = defineHandler(
  listNextLessons,
  async ({ courseId }, { db, actor }) => {
    // Homework is never due in the second half of today's double lesson, so today is skipped.
    const lessons = await resolveLessons(db, {
      courseId,
      fromDate: addDays(actor.today, 1),
      toDate: addDays(actor.today, NEXT_LESSON_SEARCH_DAYS),
    });
    const startTimes: LocalTime[] = [];
    for (const { date, period, isCancelled } of lessons) {
      if (!isCancelled && startTimes.at(-1)?.date !== date) {
        startTimes.push({ date, time: period.startTime });
      }
    }
    return { lessons: startTimes.slice(0, NEXT_LESSON_COUNT) };
  },
);
