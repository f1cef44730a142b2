import type { IsoDate } from '@sis/rules/dates';
import { useToday } from '../../shell/school-time.ts';
import { useDueFormatters } from '../assignments/use-due-formatters.ts';

/** Keeps the work that is due from today to `lastDate`, in the school's time zone. */
export function useWorkDueBy<Work extends { dueAt: string }>(
  work: Work[],
  lastDate: IsoDate,
): Work[] {
  const today = useToday();
  const { toSchoolTime } = useDueFormatters();
  return work.filter(({ dueAt }) => {
    const { date } = toSchoolTime(dueAt);
    return today <= date && date <= lastDate;
  });
}
