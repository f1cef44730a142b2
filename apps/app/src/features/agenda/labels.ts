import type { DateRange } from '@sis/contract/agenda';
import type { DayHeadline } from '@sis/rules/agenda';
import { type ClockTime, countDaysBetween, getWeekday, type IsoDate } from '@sis/rules/dates';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { formatTime, useFormatters } from '../../i18n/format.ts';
import { useToday } from '../../shell/school-time.ts';
import { useRangeFormatter } from '../excuses/labels.tsx';
import { useAgendaTexts } from './texts.ts';

const WEEKDAY_KEYS = ['onMonday', 'onTuesday', 'onWednesday', 'onThursday', 'onFriday'] as const;
/** Czech has "ve" in place of "v" before these hours. */
const VOCALIZED_HOURS = new Set([2, 3, 4, 12, 13, 14, 20, 21, 22, 23]);
const DAYS_IN_WEEK = 7;

interface AgendaLabels {
  /** "Zítra", "V pondělí", or from a week ahead "V pondělí 4. 1." */
  formatOnDay: (date: IsoDate) => string;
  /** "v 8:55" or "ve 12:35" */
  formatAtTime: (time: ClockTime) => string;
  /** "Zítra začíná až v 8:55" */
  formatHeadline: (date: IsoDate, headline: DayHeadline) => string;
  formatRange: (range: DateRange) => string;
}

export function formatHours(hours: { startTime: ClockTime; endTime: ClockTime }): string {
  return `${formatTime(hours.startTime)}–${formatTime(hours.endTime)}`;
}

export function useAgendaLabels(): AgendaLabels {
  const t = useAgendaTexts();
  const common = useCommonTexts();
  const today = useToday();
  const { formatDate } = useFormatters();
  const formatRange = useRangeFormatter();

  function formatOnDay(date: IsoDate): string {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset <= 1) {
      return common(dayOffset === 0 ? 'today' : 'tomorrow');
    }
    const weekdayKey = WEEKDAY_KEYS[getWeekday(date) - 1];
    const weekday = weekdayKey ? t(weekdayKey) : formatDate(date, 'weekday');
    return dayOffset < DAYS_IN_WEEK ? weekday : `${weekday} ${formatDate(date, 'dayMonth')}`;
  }

  function formatAtTime(time: ClockTime): string {
    const isVocalized = VOCALIZED_HOURS.has(Number(time.slice(0, 2)));
    return t(isVocalized ? 'atTimeVocalized' : 'atTime', { time: formatTime(time) });
  }

  function formatHeadline(date: IsoDate, headline: DayHeadline): string {
    const day = formatOnDay(date);
    switch (headline.kind) {
      case 'allCancelled':
        return t('allCancelled', { day });
      case 'regularHours':
        return t('regularHours', { day, hours: formatHours(headline) });
      default:
        return t(headline.kind, { day, atTime: formatAtTime(headline.time) });
    }
  }

  return { formatOnDay, formatAtTime, formatHeadline, formatRange };
}
