import { type ClassBookWeek, getClassBookWeek } from '@sis/contract/class-book';
import { getWeekStart, isIsoDate } from '@sis/rules/dates';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { useScreenParams } from '../../shell/navigation.ts';
import { useSchoolTime } from '../../shell/school-time.ts';
import { Screen } from '../../shell/screen.tsx';
import { useTabTexts } from '../../shell/tabs.ts';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { ListCard } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { SelectPill } from '../../ui/select.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { AssignedExcusesLink } from '../excuses/queue-link.tsx';
import { CurrentLessonCard } from './current-lesson-card.tsx';
import { DayPager } from './day-pager.tsx';
import { LessonRow } from './lesson-row.tsx';
import { findCurrentLesson, getInitialDate } from './lesson-schedule.ts';
import { useClassBookTexts } from './texts.ts';
import { UnrecordedLessons } from './unrecorded-lessons.tsx';
import { useOwnerChoice } from './use-owner-choice.ts';

function DayLessons({ lessons }: Pick<ClassBookWeek, 'lessons'>): ReactNode {
  const t = useClassBookTexts();
  return (
    <ListCard>
      {lessons.map((lesson) => (
        <LessonRow key={lesson.entryId} lesson={lesson} />
      ))}
      {lessons.length === 0 && (
        <EmptyState icon={Coffee} title={t('noLessonsTitle')} message={t('noLessonsMessage')} />
      )}
    </ListCard>
  );
}

export function ClassBookScreen(): ReactNode {
  const t = useClassBookTexts();
  const tabTexts = useTabTexts();
  const isWideLayout = useIsWideLayout();
  const now = useSchoolTime();
  const [params, setParams] = useScreenParams<'ClassBook'>();
  const { owner, ownerId, options, selectOwner } = useOwnerChoice();
  const currentWeek = useQuery(getClassBookWeek, { ...owner, date: getWeekStart(now.date) }).data;
  const currentLesson = currentWeek && findCurrentLesson(currentWeek, now);
  const initialDate = currentWeek ? getInitialDate(currentWeek, now) : now.date;
  const date = params.date && isIsoDate(params.date) ? params.date : initialDate;
  const week = useQuery(getClassBookWeek, { ...owner, date: getWeekStart(date) });
  const Columns = isWideLayout ? Row : Stack;

  return (
    <Screen
      title={tabTexts('ClassBook')}
      width="wide"
      headerRight={
        options.length > 1 && (
          <SelectPill label={t('owner')} options={options} value={ownerId} onChange={selectOwner} />
        )
      }
    >
      <Columns align="stretch" gap={isWideLayout ? 24 : 12}>
        <Stack flex={isWideLayout ? 3 : undefined}>
          {currentLesson && <CurrentLessonCard lesson={currentLesson} />}
          <DayPager
            date={date}
            onChange={(newDate) =>
              setParams({ date: newDate === initialDate ? undefined : newDate })
            }
          />
          <QueryView query={week}>
            {({ lessons }) => (
              <DayLessons lessons={lessons.filter((lesson) => lesson.date === date)} />
            )}
          </QueryView>
        </Stack>
        <Stack flex={isWideLayout ? 2 : undefined}>
          <AssignedExcusesLink />
          {!week.error && <UnrecordedLessons key={ownerId} owner={owner} />}
        </Stack>
      </Columns>
    </Screen>
  );
}
