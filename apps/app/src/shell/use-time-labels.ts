import { addDays, type IsoDate } from '@sis/rules/dates';
import { getLocalTime } from '@sis/rules/local-time';
import { useMemo } from 'react';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { formatTime, useFormatters } from '../i18n/format.ts';
import { useSchoolTimeZone, useToday } from './school-time.ts';

interface TimeLabels {
  getDate: (instant: string) => IsoDate;
  formatDay: (instant: string) => string;
  formatClock: (instant: string) => string;
  formatInstant: (instant: string) => string;
  /** The time for today, otherwise a short date. */
  formatRecency: (instant: string) => string;
}

export function useTimeLabels(): TimeLabels {
  const t = useCommonTexts();
  const { formatDate } = useFormatters();
  const timeZone = useSchoolTimeZone();
  const today = useToday();

  return useMemo(() => {
    const getDate = (instant: string): IsoDate => getLocalTime(new Date(instant), timeZone).date;
    const formatClock = (instant: string): string =>
      formatTime(getLocalTime(new Date(instant), timeZone).time);

    function formatDay(instant: string, style: 'weekdayDate' | 'dayMonth' = 'weekdayDate'): string {
      const date = getDate(instant);
      if (date === today) {
        return t('today');
      }
      if (date === addDays(today, -1)) {
        return t('yesterday');
      }
      const isThisYear = date.slice(0, 4) === today.slice(0, 4);
      return formatDate(date, isThisYear ? style : 'numeric');
    }

    return {
      getDate,
      formatDay,
      formatClock,
      formatInstant: (instant) => `${formatDay(instant)} ${formatClock(instant)}`,
      formatRecency: (instant) =>
        getDate(instant) === today ? formatClock(instant) : formatDay(instant, 'dayMonth'),
    };
  }, [formatDate, t, timeZone, today]);
}
