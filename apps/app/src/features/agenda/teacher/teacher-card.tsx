import { getTeacherAgenda } from '@sis/contract/agenda';
import { groupBy } from '@sis/rules/collections';
import type { ReactNode } from 'react';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { useSchoolTime } from '../../../shell/school-time.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { joinNames } from '../../timetable/labels.ts';
import { occupiesOwner } from '../../timetable/lesson-marks.ts';
import { AgendaCard } from '../agenda-card.tsx';
import type { AgendaLesson } from '../day-cards.tsx';
import { useAgendaLabels } from '../labels.ts';
import { useAgendaTexts } from '../texts.ts';
import { useTeacherTasks } from './use-teacher-tasks.ts';

/** Names the current or next lesson, the covers and what waits. Hidden from management that does not teach. */
export function TeacherAgendaCard(): ReactNode {
  const t = useAgendaTexts();
  const now = useSchoolTime();
  const { user } = useProfile();
  const { formatOnDay, formatAtTime } = useAgendaLabels();
  const { data: agenda } = useQuery(getTeacherAgenda, {});
  const tasks = useTeacherTasks(agenda?.tests ?? []);
  const remainingLessons = (agenda?.lessons ?? [])
    .filter((lesson) => occupiesOwner(lesson, { view: 'teacher', id: user.id }))
    .filter(
      ({ date, period }) => date > now.date || (date === now.date && period.endTime > now.time),
    );
  const [nextLesson] = remainingLessons;
  if (user.role === 'admin' && !nextLesson) {
    return null;
  }

  function formatHeadline({
    date,
    period,
    subjectName,
    audienceName,
    rooms,
  }: AgendaLesson): string {
    const lesson = joinParts(subjectName, audienceName, date === now.date && joinNames(rooms));
    return date === now.date && period.startTime <= now.time
      ? t('currentLesson', { lesson })
      : t('nextLesson', { lesson, day: formatOnDay(date), atTime: formatAtTime(period.startTime) });
  }

  const covers = remainingLessons.filter(({ hasSubstitute }) => hasSubstitute);
  const coverDetails = [...groupBy(covers, ({ date }) => date)].map(([date, lessons]) =>
    t('coverCount', { day: formatOnDay(date), count: lessons.length }),
  );
  return (
    <AgendaCard
      headline={nextLesson && formatHeadline(nextLesson)}
      details={[...coverDetails, ...tasks.map(({ title }) => title)]}
      isAboutToday={nextLesson?.date === now.date}
    />
  );
}
