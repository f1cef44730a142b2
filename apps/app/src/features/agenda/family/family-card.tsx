import { getFamilyAgenda, type StudentAgenda } from '@sis/contract/agenda';
import { isMissingWork } from '@sis/contract/assignments';
import { getDayHeadline, hasDayEnded, listAgendaDays, type SchoolDay } from '@sis/rules/agenda';
import type { ReactNode } from 'react';
import { useSchoolTime } from '../../../shell/school-time.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { AgendaCard } from '../agenda-card.tsx';
import type { AgendaLesson } from '../day-cards.tsx';
import { useAgendaLabels } from '../labels.ts';
import { useAgendaTexts } from '../texts.ts';
import { useWorkDueBy } from '../use-work-due-by.ts';
import { isChangedLesson } from './day-lessons.tsx';

function SchoolDayCard({
  agenda,
  day,
}: {
  agenda: StudentAgenda;
  day: SchoolDay<AgendaLesson>;
}): ReactNode {
  const t = useAgendaTexts();
  const now = useSchoolTime();
  const { formatHeadline } = useAgendaLabels();
  const dueCount = useWorkDueBy(agenda.work, day.date).filter(({ status }) =>
    isMissingWork(status),
  ).length;
  const holiday = agenda.freeDays.find(
    ({ fromDate, toDate }) => toDate >= now.date && fromDate < day.date,
  );
  const isOver = ({ endTime }: { endTime: string }): boolean =>
    day.date === now.date && endTime <= now.time;
  const changedLessons = day.lessons.filter(
    (lesson) => isChangedLesson(lesson) && !isOver(lesson.period),
  );
  const cancelledLessons = changedLessons.filter(({ isCancelled }) => isCancelled);
  const otherChangeCount = changedLessons.length - cancelledLessons.length;
  const cancelledSubjects = [...new Set(cancelledLessons.map(({ subjectName }) => subjectName))];
  const testSubjects = agenda.tests
    .filter(({ date, lesson }) => date === day.date && lesson !== null && !isOver(lesson.period))
    .map(({ subjectName }) => subjectName);

  const details = [
    holiday !== undefined && t('untilThen', { name: holiday.name }),
    cancelledSubjects.length === 1 && t('subjectCancelled', { subject: cancelledSubjects.join() }),
    cancelledSubjects.length > 1 && t('cancelledCount', { count: cancelledLessons.length }),
    testSubjects.length > 0 && t('subjectTest', { subject: testSubjects.join(', ') }),
    agenda.absenceToExcuse !== null && t('absenceToExcuse'),
    dueCount > 0 && t('dueCount', { count: dueCount }),
    otherChangeCount > 0 && t('changeCount', { count: otherChangeCount }),
    agenda.newGrades.length > 0 && t('newGradeCount', { count: agenda.newGrades.length }),
  ].filter((detail) => detail !== false);
  const isRegularDay = details.length === 0 && !day.lessons.some(isChangedLesson);
  return (
    <AgendaCard
      headline={formatHeadline(day.date, getDayHeadline(day, now))}
      details={isRegularDay ? [t('noChanges')] : details}
      isAboutToday={day.date === now.date}
    />
  );
}

/** Sums up today until the student's last lesson ends, and then their next school day. */
export function FamilyAgendaCard({ studentId }: { studentId: string }): ReactNode {
  const t = useAgendaTexts();
  const now = useSchoolTime();
  const { data } = useQuery(getFamilyAgenda, {});
  const agenda = data?.students.find((student) => student.studentId === studentId);
  if (!agenda) {
    return <AgendaCard />;
  }
  const day = listAgendaDays(agenda.lessons, now.date).find(
    (candidate) => !hasDayEnded(candidate, now),
  );
  if (!day) {
    return <AgendaCard headline={agenda.toDate > now.date ? t('noLessons') : undefined} />;
  }
  return <SchoolDayCard agenda={agenda} day={day} />;
}
