import { getClassAttendance, getCourseAttendance } from '@sis/contract/attendance';
import { createError } from '@sis/contract/errors';
import { groupBy } from '@sis/rules/collections';
import { sortByName } from '@sis/rules/names';
import { canSeeWholeRecord } from '../../access/actor.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { defineHandler } from '../../http/handler.ts';
import { listSemesterStudents } from './class-students.ts';
import { attendanceStatus, isNotPresent, missedShareColumns } from './expressions.ts';
import { countTotals, getThresholdHours } from './totals.ts';

export const getClassAttendanceHandler = defineHandler(
  getClassAttendance,
  async ({ classId, semesterId }, context) => {
    const { db, actor } = context;
    const students = await listSemesterStudents(context, classId, semesterId);
    const studentIds = students.map(({ id }) => id);
    const [absences, thresholdHours, freeDays] = await Promise.all([
      db
        .selectFrom('resolvedAttendance as attendance')
        .select(['studentId', 'date', attendanceStatus])
        .where('semesterId', '=', semesterId)
        .where(isAnyOf('studentId', studentIds))
        .where(isNotPresent)
        .orderBy('date')
        .execute(),
      getThresholdHours(db),
      db
        .selectFrom('freeDay')
        .innerJoin('semester', 'semester.schoolYearId', 'freeDay.schoolYearId')
        .select(['freeDay.fromDate', 'freeDay.toDate'])
        .where('semester.id', '=', semesterId)
        .whereRef('freeDay.fromDate', '<=', 'semester.endDate')
        .whereRef('freeDay.toDate', '>=', 'semester.startDate')
        .orderBy('freeDay.fromDate')
        .execute(),
    ]);

    const absencesByStudentId = groupBy(absences, ({ studentId }) => studentId);
    return {
      thresholdHours,
      freeDays,
      students: sortByName(students, actor.country).map((student) => {
        const ownAbsences = absencesByStudentId.get(student.id) ?? [];
        const totals = canSeeWholeRecord(actor, student.id) ? countTotals(ownAbsences) : null;
        const absencesByDate = groupBy(ownAbsences, ({ date }) => date);
        return {
          ...student,
          totals,
          isAtThreshold: totals !== null && totals.unexcusedHours >= thresholdHours,
          days: [...absencesByDate].map(([date, lessons]) => ({ date, ...countTotals(lessons) })),
        };
      }),
    };
  },
);

export const getCourseAttendanceHandler = defineHandler(
  getCourseAttendance,
  async ({ courseId, semesterId }, { db, actor }) => {
    if (actor.role !== 'admin' && !actor.courseIds.includes(courseId)) {
      throw createError('not_found');
    }
    const students = await db
      .selectFrom('resolvedAttendance as attendance')
      .innerJoin('userDirectory as student', 'student.id', 'attendance.studentId')
      .select(['student.id', 'student.givenName', 'student.familyName', ...missedShareColumns])
      .where('attendance.courseId', '=', courseId)
      .where('attendance.semesterId', '=', semesterId)
      // Attendance is indexed by entry, not by course.
      .where('attendance.entryId', 'in', (eb) =>
        eb
          .selectFrom('timetableEntry as entry')
          .select('entry.id')
          .where('entry.courseId', '=', courseId),
      )
      .groupBy(['student.id', 'student.givenName', 'student.familyName'])
      .execute();
    return { students: sortByName(students, actor.country) };
  },
);
