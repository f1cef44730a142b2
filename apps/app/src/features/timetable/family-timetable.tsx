import { listWeekTests } from '@sis/contract/planned-tests';
import { getTimetableWeek, type TimetableOwner } from '@sis/contract/timetable';
import { addDays, type IsoDate } from '@sis/rules/dates';
import { type ReactNode, useEffect, useMemo } from 'react';
import { ChildSwitcher, SelectedStudentView } from '../../shell/child-switcher.tsx';
import { Screen } from '../../shell/screen.tsx';
import { useTabTexts } from '../../shell/tabs.ts';
import { QueryView } from '../../sync/query-view.tsx';
import { useFetchQuery } from '../../sync/use-query.ts';
import { FamilyAgendaCard } from '../agenda/family/family-card.tsx';
import { WeekNavigator } from './week-navigator.tsx';
import { useWeekQuery, WeekView } from './week-view.tsx';

function usePrefetchAdjacentWeeks(studentId: string, weekStart: IsoDate, isEnabled: boolean): void {
  const fetchQuery = useFetchQuery();
  useEffect(() => {
    if (isEnabled) {
      const weeks = [addDays(weekStart, 7), addDays(weekStart, -7)];
      // A week that fails here is requested again, with its error shown, when it is opened.
      void Promise.allSettled(
        weeks.flatMap((week) =>
          [getTimetableWeek, listWeekTests].map((route) =>
            fetchQuery(route, { week, view: 'student', id: studentId }),
          ),
        ),
      );
    }
  }, [fetchQuery, isEnabled, studentId, weekStart]);
}

function StudentWeek({ studentId }: { studentId: string }): ReactNode {
  const owner = useMemo((): TimetableOwner => ({ view: 'student', id: studentId }), [studentId]);
  const query = useWeekQuery(owner);
  usePrefetchAdjacentWeeks(studentId, query.weekStart, query.data !== undefined);
  return (
    <>
      <FamilyAgendaCard studentId={studentId} />
      <WeekNavigator cycle={query.data?.cycle} />
      <QueryView query={query}>
        {(week) => <WeekView week={week} weekStart={query.weekStart} owner={owner} />}
      </QueryView>
    </>
  );
}

export function FamilyTimetable(): ReactNode {
  const t = useTabTexts();
  return (
    <Screen title={t('Timetable')} width="wide" headerRight={<ChildSwitcher />}>
      <SelectedStudentView>
        {(student) => <StudentWeek studentId={student.id} />}
      </SelectedStudentView>
    </Screen>
  );
}
