import { getTeacherAgenda } from '@sis/contract/agenda';
import { listAssignments } from '@sis/contract/assignments';
import { getLessonId } from '@sis/contract/lessons';
import type { Output } from '@sis/contract/route';
import type { ReactNode } from 'react';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useNavigator } from '../../../shell/navigation.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { useSchoolTime, useToday } from '../../../shell/school-time.ts';
import { Screen } from '../../../shell/screen.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useQuery } from '../../../sync/use-query.ts';
import { Badge } from '../../../ui/badge.tsx';
import { ListCard, Section } from '../../../ui/card.tsx';
import { IconTile } from '../../../ui/icon.tsx';
import { Stack } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { TestList } from '../../planned-tests/test-list.tsx';
import { ChangeRow } from '../../timetable/change-list.tsx';
import { joinNames } from '../../timetable/labels.ts';
import { LessonBadges } from '../../timetable/lesson-badges.tsx';
import { occupiesOwner } from '../../timetable/lesson-marks.ts';
import { type AgendaLesson, DayCards, getLastAgendaDate } from '../day-cards.tsx';
import { formatHours } from '../labels.ts';
import { useAgendaTexts } from '../texts.ts';
import { useWorkDueBy } from '../use-work-due-by.ts';
import { DueWorkList } from '../work-list.tsx';
import { useTeacherTasks } from './use-teacher-tasks.ts';

/** Opens the class book once the teacher's own lesson has started, and its detail otherwise. */
function LessonRow({ lesson, isOwn }: { lesson: AgendaLesson; isOwn: boolean }): ReactNode {
  const t = useAgendaTexts();
  const now = useSchoolTime();
  const { navigate } = useNavigator();
  const { entryId, date, period } = lesson;
  const hasStarted = isOwn && date === now.date && period.startTime <= now.time;
  return (
    <ListRow
      title={joinParts(lesson.subjectName, lesson.audienceName)}
      subtitle={joinParts(
        formatHours(period),
        joinNames(lesson.rooms),
        lesson.hasSubstitute && !isOwn && t('coveredBy', { name: joinNames(lesson.teachers) }),
        lesson.changeNote,
      )}
      trailing={
        <Stack gap={4} align="flex-end">
          {hasStarted && now.time < period.endTime && <Badge tone="primary" label={t('now')} />}
          <LessonBadges lesson={lesson} />
        </Stack>
      }
      onPress={() => navigate(hasStarted ? 'ClassBookLesson' : 'LessonDetail', { entryId, date })}
    />
  );
}

function TeacherOverview({ agenda }: { agenda: Output<typeof getTeacherAgenda> }): ReactNode {
  const t = useAgendaTexts();
  const { user } = useProfile();
  const tasks = useTeacherTasks(agenda.tests);
  const lastDate = getLastAgendaDate(agenda, useToday());
  const { data } = useQuery(listAssignments, { filter: 'upcoming', scope: 'own' });
  const dueWork = useWorkDueBy(data?.assignments ?? [], lastDate);
  const isOwnLesson = (lesson: AgendaLesson): boolean =>
    occupiesOwner(lesson, { view: 'teacher', id: user.id });
  const laterCovers = agenda.lessons.filter(
    (lesson) => lesson.date > lastDate && lesson.hasSubstitute && isOwnLesson(lesson),
  );
  return (
    <>
      {tasks.length > 0 && (
        <Section title={t('tasks')}>
          <ListCard>
            {tasks.map(({ id, icon, ...row }) => (
              <ListRow key={id} {...row} leading={<IconTile icon={icon} tone="warning" />} />
            ))}
          </ListCard>
        </Section>
      )}
      <DayCards
        schedule={{ ...agenda, tests: [...agenda.tests, ...agenda.coveredTests] }}
        isHeld={isOwnLesson}
        renderLessons={(lessons) =>
          lessons.map((lesson) => (
            <LessonRow key={lesson.entryId} lesson={lesson} isOwn={isOwnLesson(lesson)} />
          ))
        }
      />
      {laterCovers.length > 0 && (
        <Section title={t('laterCovers')}>
          <ListCard>
            {laterCovers.map((lesson) => (
              <ChangeRow key={getLessonId(lesson)} lesson={lesson} view="teacher" />
            ))}
          </ListCard>
        </Section>
      )}
      <DueWorkList work={dueWork} />
      <TestList
        title={t('laterTests')}
        tests={agenda.tests.filter(({ date, lesson }) => lesson !== null && date > lastDate)}
      />
    </>
  );
}

export function TeacherAgendaScreen(): ReactNode {
  const t = useAgendaTexts();
  const query = useQuery(getTeacherAgenda, {});
  return (
    <Screen title={t('title')}>
      <QueryView query={query}>{(agenda) => <TeacherOverview agenda={agenda} />}</QueryView>
    </Screen>
  );
}
