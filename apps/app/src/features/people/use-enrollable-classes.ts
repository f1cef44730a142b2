import { listEnrollableClasses } from '@sis/contract/people';
import type { IsoDate } from '@sis/rules/dates';
import { useQuery } from '../../sync/use-query.ts';
import type { Option } from '../../ui/option-sheet.tsx';

interface EnrollableClasses {
  /** A class of a future school year carries the year's name. */
  options: Option<string>[];
  /** Returns the day of the class's school year that is nearest to `date`. */
  clampToClassYear: (classId: string, date: IsoDate) => IsoDate;
}

export function useEnrollableClasses(): EnrollableClasses {
  const classes = useQuery(listEnrollableClasses, {}).data?.classes ?? [];
  return {
    options: classes.map(({ id, name, schoolYearName }) => ({
      value: id,
      label: schoolYearName === classes[0]?.schoolYearName ? name : `${name} (${schoolYearName})`,
    })),
    clampToClassYear(classId, date) {
      const { startDate = date, endDate = date } = classes.find(({ id }) => id === classId) ?? {};
      if (date < startDate) {
        return startDate;
      }
      return date > endDate ? endDate : date;
    },
  };
}
