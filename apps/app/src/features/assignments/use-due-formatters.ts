import { countDaysBetween, type IsoDate } from '@sis/rules/dates';
import { getLocalTime, type LocalTime } from '@sis/rules/local-time';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { formatTime, useFormatters } from '../../i18n/format.ts';
import { useSchoolTimeZone, useToday } from '../../shell/school-time.ts';

const NEARBY_DAY_KEYS = ['yesterday', 'today', 'tomorrow'] as const;
const MAX_DAYS_WITHOUT_YEAR = 300;

interface DueFormatters {
  toSchoolTime: (instant: string) => LocalTime;
  /** "Zítra" or "Čtvrtek 14. 1." */
  formatDay: (date: IsoDate) => string;
  /** "Zítra, 8:55" */
  formatInstant: (instant: string) => string;
}

export function useDueFormatters(): DueFormatters {
  const common = useCommonTexts();
  const { formatDate } = useFormatters();
  const timeZone = useSchoolTimeZone();
  const today = useToday();

  function toSchoolTime(instant: string): LocalTime {
    return getLocalTime(new Date(instant), timeZone);
  }

  function formatDay(date: IsoDate): string {
    const dayOffset = countDaysBetween(today, date);
    const nearbyDayKey = NEARBY_DAY_KEYS[dayOffset + 1];
    if (nearbyDayKey) {
      return common(nearbyDayKey);
    }
    return formatDate(
      date,
      Math.abs(dayOffset) > MAX_DAYS_WITHOUT_YEAR ? 'numeric' : 'weekdayDate',
    );
  }

  function formatInstant(instant: string): string {
    const { date, time } = toSchoolTime(instant);
    return `${formatDay(date)}, ${formatTime(time)}`;
  }

  return { toSchoolTime, formatDay, formatInstant };
}
