import { getFamilyAgenda, getTeacherAgenda, type StudentAgenda } from '@sis/contract/agenda';
import { listAbsenceSpans } from '@sis/rules/absence';
import { findAbsenceToExcuse } from '@sis/rules/absence-rules';
import { getCountryRules } from '@sis/rules/country-rules';
import { addDays } from '@sis/rules/dates';
import { getInstant } from '@sis/rules/instants';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { listStudentWork } from '../assignments/student-work.ts';
import { listPlannedTests, listTestsOfLessons } from '../planned-tests/list-planned-tests.ts';
import { loadAbsenceDays } from './absence-days.ts';
import { loadNextSchoolDays } from './schedule.ts';

/** Friday's grades are still new on Monday. */
const NEW_GRADE_DAYS = 3;
const UPCOMING_TEST_DAYS = 14;
const RECENT_ABSENCE_DAYS = 14;
const UNGRADED_TEST_DAYS = 28;

async function listNewGrades(
  { db, actor }: ActorContext,
  studentId: string,
): Promise<StudentAgenda['newGrades']> {
  const { timeZone } = getCountryRules(actor.country);
  const cutoff = getInstant(
    { date: addDays(actor.today, -NEW_GRADE_DAYS), time: '00:00' },
    timeZone,
  );
  return db
    .selectFrom('grade')
    .innerJoin('assessment', 'assessment.id', 'grade.assessmentId')
    .innerJoin('subject', 'subject.id', 'grade.subjectId')
    .selectAll('grade')
    .select(['title', 'type', 'weight', 'date', 'maxPoints', 'subject.name as subjectName'])
    .where('grade.studentId', '=', studentId)
    .where('grade.updatedAt', '>=', cutoff)
    .orderBy('grade.updatedAt', 'desc')
    .execute();
}

async function loadStudentDays(
  context: ActorContext,
  studentId: string,
): Promise<Omit<StudentAgenda, 'absenceToExcuse' | 'recentAbsence'>> {
  const fromDate = context.actor.today;
  const schedule = await loadNextSchoolDays(context, { view: 'student', id: studentId });
  const lastTestDate = addDays(schedule.lessons[0]?.date ?? fromDate, UPCOMING_TEST_DAYS);
  const [tests, work, newGrades] = await Promise.all([
    listPlannedTests(context.db, {
      studentId,
      fromDate,
      toDate: lastTestDate > schedule.toDate ? lastTestDate : schedule.toDate,
    }),
    listStudentWork(context, studentId, { fromDate, toDate: schedule.toDate }),
    listNewGrades(context, studentId),
  ]);
  return { ...schedule, studentId, tests, work, newGrades };
}

export const getFamilyAgendaHandler = defineHandler(getFamilyAgenda, async (_input, context) => {
  const { studentIds, today, country } = context.actor;
  const [students, absenceDaysById] = await Promise.all([
    Promise.all(studentIds.map((studentId) => loadStudentDays(context, studentId))),
    loadAbsenceDays(context, studentIds, today),
  ]);
  return {
    students: students.map((student) => {
      const absenceDays = absenceDaysById.get(student.studentId) ?? [];
      const recentAbsences = listAbsenceSpans(absenceDays).filter(
        ({ toDate }) => toDate >= addDays(today, -RECENT_ABSENCE_DAYS),
      );
      return {
        ...student,
        absenceToExcuse: findAbsenceToExcuse(country, absenceDays, today) ?? null,
        recentAbsence: recentAbsences.at(-1) ?? null,
      };
    }),
  };
});

export const getTeacherAgendaHandler = defineHandler(getTeacherAgenda, async (_input, context) => {
  const { userId, courseIds, today } = context.actor;
  const [schedule, tests] = await Promise.all([
    loadNextSchoolDays(context, { view: 'teacher', id: userId }),
    listPlannedTests(context.db, { courseIds, fromDate: addDays(today, -UNGRADED_TEST_DAYS) }),
  ]);
  const coveredLessons = schedule.lessons.filter(({ courseId }) => !courseIds.includes(courseId));
  const coveredTests = await listTestsOfLessons(context.db, coveredLessons);
  const openTests = tests.filter((test) => test.date >= today || !test.hasGradeColumn);
  return { ...schedule, tests: openTests, coveredTests };
});
