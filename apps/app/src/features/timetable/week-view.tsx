import { getTimetableWeek, type TimetableOwner, type TimetableWeek } from '@sis/contract/timetable';
import type { IsoDate } from '@sis/rules/dates';
import { findNearestSchoolWeek, findFreeDayOn } from '@sis/rules/school-weeks';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sun from 'lucide-react-native/icons/sun';
import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useProfile } from '../../shell/profile-context.ts';
import { type Query, useQuery } from '../../sync/use-query.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { TestList } from '../planned-tests/test-list.tsx';
import { markTestLessons, useWeekTests } from '../planned-tests/week-tests.ts';
import { ChangeList } from './change-list.tsx';
import type { Slot } from './day-row.tsx';
import { useTimetableLabels } from './labels.ts';
import { useTimetableTexts } from './texts.ts';
import { useSelectedWeek } from './use-selected-week.ts';
import { WeekGrid } from './week-grid.tsx';

interface WeekQuery extends Query<TimetableWeek> {
  /** Follows the selected week once the tap that selected it has been painted. */
  weekStart: IsoDate;
}

export function useWeekQuery(owner: TimetableOwner | null): WeekQuery {
  const weekStart = useDeferredValue(useSelectedWeek().weekStart);
  return { ...useQuery(getTimetableWeek, owner && { ...owner, week: weekStart }), weekStart };
}

interface WeekViewProps {
  week: TimetableWeek;
  weekStart: IsoDate;
  owner: TimetableOwner;
  onAddLesson?: (slot: Slot) => void;
}

/** The selected week's grid and changes, or the reason why it has no lessons. */
export function WeekView({ week, weekStart, owner, onAddLesson }: WeekViewProps): ReactNode {
  const t = useTimetableTexts();
  const { semesters } = useProfile();
  const { formatWeekRange } = useTimetableLabels();
  const { selectWeek } = useSelectedWeek();
  const tests = useWeekTests(owner, weekStart);
  const markedWeek = useMemo(() => markTestLessons(week, tests), [tests, week]);
  const { freeDays, lessons, tentativeLessons } = week;

  const schoolWeekStart = findNearestSchoolWeek({ semesters, freeDays }, weekStart);
  if (schoolWeekStart !== weekStart) {
    return (
      <EmptyState
        icon={Sun}
        title={findFreeDayOn(freeDays, weekStart)?.name ?? t('noSchool')}
        message={t('noSchoolMessage')}
        action={
          <Button
            variant="soft"
            label={t('showWeek', { range: formatWeekRange(schoolWeekStart) })}
            onPress={() => selectWeek(schoolWeekStart)}
          />
        }
      />
    );
  }
  if (lessons.length === 0 && tentativeLessons.length === 0 && !onAddLesson) {
    return (
      <EmptyState icon={CalendarDays} title={t('noLessons')} message={t('noLessonsMessage')} />
    );
  }
  return (
    <>
      <WeekGrid week={markedWeek} weekStart={weekStart} owner={owner} onAddLesson={onAddLesson} />
      {tentativeLessons.length > 0 && <Banner message={t('tentativeNotice')} />}
      <TestList tests={tests} />
      <ChangeList lessons={[...lessons, ...tentativeLessons]} view={owner.view} />
    </>
  );
}
