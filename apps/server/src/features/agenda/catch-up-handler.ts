import { type DateRange, getCatchUpList, type MissedCourse } from '@sis/contract/agenda';
import { createError } from '@sis/contract/errors';
import { listAbsenceSpans } from '@sis/rules/absence';
import { canSeeWholeRecord } from '../../access/actor.ts';
import type { Database } from '../../db/tables.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { listClassAssessments } from '../../system/agenda/class-assessments.ts';
import { listStudentWork } from '../assignments/student-work.ts';
import { listTestsOfLessons } from '../planned-tests/list-planned-tests.ts';
import { loadAbsenceDays } from './absence-days.ts';

type MissedLesson = MissedCourse['lessons'][number] & { courseId: string; subjectName: string };
type MissedTest = MissedCourse['tests'][number] & { courseId: string };

interface StudentAbsence extends DateRange {
  studentId: string;
}

function listMissedLessons(
  db: Database,
  { studentId, fromDate, toDate }: StudentAbsence,
): Promise<MissedLesson[]> {
  return (
    db
      .selectFrom('resolvedAttendance as attendance')
      .innerJoin('courseLabel', 'courseLabel.id', 'attendance.courseId')
      // The limit keeps this a lookup by key. As a join it can be planned from the policy's side.
      .crossJoinLateral((eb) =>
        eb
          .selectFrom('lesson')
          .select('lesson.topic')
          .whereRef('lesson.entryId', '=', 'attendance.entryId')
          .whereRef('lesson.date', '=', 'attendance.date')
          .limit(1)
          .as('record'),
      )
      .select(['attendance.entryId', 'attendance.date', 'attendance.courseId', 'record.topic'])
      .select(['attendance.periodLabel', 'courseLabel.subjectName'])
      .where('attendance.studentId', '=', studentId)
      .where('attendance.status', '=', 'absent')
      .where((eb) => eb.between('attendance.date', fromDate, toDate))
      .orderBy('attendance.date')
      .orderBy('attendance.periodNumber')
      .execute()
  );
}

/** A planned test is matched by its lesson. Any other has only a course and a date. */
async function listMissedTests(
  { db, actor }: ActorContext,
  absence: StudentAbsence,
  lessons: MissedLesson[],
): Promise<MissedTest[]> {
  const courseIds = lessons.map(({ courseId }) => courseId);
  const [plannedTests, assessments] = await Promise.all([
    listTestsOfLessons(db, lessons),
    listClassAssessments(db, { ...absence, schoolId: actor.schoolId, courseIds }),
  ]);
  const missedPlannedTests = plannedTests.map((test) => ({
    ...test,
    isGraded: assessments.some(
      ({ plannedTestId, isGraded }) => plannedTestId === test.id && isGraded,
    ),
  }));
  const missedAssessments = assessments.filter(
    ({ plannedTestId, courseId, date }) =>
      plannedTestId === null &&
      lessons.some((lesson) => lesson.courseId === courseId && lesson.date === date),
  );
  return [...missedPlannedTests, ...missedAssessments].sort((left, right) =>
    left.date.localeCompare(right.date),
  );
}

async function listMissedCourses(
  context: ActorContext,
  absence: StudentAbsence,
): Promise<MissedCourse[]> {
  const [allLessons, allWork] = await Promise.all([
    listMissedLessons(context.db, absence),
    listStudentWork(context, absence.studentId, { ...absence, dateColumn: 'assignedDate' }),
  ]);
  const allTests = await listMissedTests(context, absence, allLessons);
  const subjectNames = new Map(
    allLessons.map(({ courseId, subjectName }) => [courseId, subjectName]),
  );
  return [...subjectNames].map(([courseId, subjectName]) => {
    const isOfCourse = (item: { courseId: string }): boolean => item.courseId === courseId;
    const lessons = allLessons.filter(isOfCourse);
    const work = allWork
      .filter(isOfCourse)
      .filter(({ assignedDate }) => lessons.some(({ date }) => date === assignedDate));
    return { courseId, subjectName, lessons, work, tests: allTests.filter(isOfCourse) };
  });
}

export const getCatchUpListHandler = defineHandler(
  getCatchUpList,
  async ({ studentId, date }, context) => {
    const { actor } = context;
    if (!canSeeWholeRecord(actor, studentId)) {
      throw createError('not_found');
    }
    const absenceDaysById = await loadAbsenceDays(context, [studentId], date ?? actor.today);
    const absences = listAbsenceSpans(absenceDaysById.get(studentId) ?? []).reverse();
    const absence =
      absences.find(({ fromDate, toDate }) => !date || (fromDate <= date && date <= toDate)) ??
      null;
    return {
      absences,
      absence,
      courses: absence ? await listMissedCourses(context, { ...absence, studentId }) : [],
    };
  },
);
