import { getWeekStart, isIsoDate, type IsoDate } from '@sis/rules/dates';
import { getDefaultWeekStart } from '@sis/rules/school-weeks';
import { useScreenParams } from '../../shell/navigation.ts';
import { useToday } from '../../shell/school-time.ts';

interface SelectedWeek {
  weekStart: IsoDate;
  defaultWeekStart: IsoDate;
  selectWeek: (weekStart: IsoDate) => void;
}

/** The default week stays out of the address, so that a bookmark or an open app follows the date. */
export function useSelectedWeek(): SelectedWeek {
  const [{ week }, setParams] = useScreenParams<'Timetable'>();
  const defaultWeekStart = getDefaultWeekStart(useToday());
  return {
    weekStart: week && isIsoDate(week) ? getWeekStart(week) : defaultWeekStart,
    defaultWeekStart,
    selectWeek: (weekStart) =>
      setParams({ week: weekStart === defaultWeekStart ? undefined : weekStart }),
  };
}
