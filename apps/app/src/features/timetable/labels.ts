import type { WeeklyRule } from '@sis/contract/timetable';
import { addDays, type IsoDate } from '@sis/rules/dates';
import { useFormatters } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useTimetableTexts } from './texts.ts';

interface TimetableLabels {
  /** 2. hodina */
  formatPeriod: (label: string) => string;
  /** Út 12. 1. · 2. hodina */
  formatSlot: (date: IsoDate, periodLabel: string) => string;
  /** 11.–15. ledna */
  formatWeekRange: (weekStart: IsoDate) => string;
  /** Sudé týdny */
  formatWeekPattern: (rule: Pick<WeeklyRule, 'weekPattern' | 'cycleMask'>) => string;
}

export function joinNames(items: readonly { name: string }[]): string {
  return items.map(({ name }) => name).join(', ');
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(-2));
}

export function getCycleLetter(cycleIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + cycleIndex);
}

export function useTimetableLabels(): TimetableLabels {
  const t = useTimetableTexts();
  const { formatDate } = useFormatters();

  /** A label that is not a plain number, such as "Oběd", stands alone. */
  function formatPeriod(label: string): string {
    return /^\d+$/.test(label) ? t('period', { label }) : label;
  }

  return {
    formatPeriod,
    formatSlot: (date, periodLabel) =>
      joinParts(formatDate(date, 'shortWeekdayDate'), formatPeriod(periodLabel)),
    formatWeekRange(weekStart) {
      const friday = addDays(weekStart, 4);
      const firstDay = getDayOfMonth(weekStart);
      const lastDate = formatDate(friday, 'dayMonthName');
      const isInOneMonth = firstDay < getDayOfMonth(friday);
      return isInOneMonth
        ? t('rangeInMonth', { firstDay, lastDate })
        : `${formatDate(weekStart, 'dayMonthName')} – ${lastDate}`;
    },
    formatWeekPattern({ weekPattern, cycleMask }) {
      const letters = (cycleMask ?? '')
        .split('')
        .flatMap((flag, index) => (flag === '1' ? getCycleLetter(index) : []));
      return t(`${weekPattern}Pattern`, { letters: letters.join(', ') });
    },
  };
}
