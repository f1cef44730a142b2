import { type Language, LOCALES } from '@sis/contract/fields';
import { type ClockTime, type IsoDate } from '@sis/rules/dates';
import { useLanguage } from './i18n.ts';

/** Examples are Czech. */
const DATE_STYLES = {
  /** 11. 1. 2027 */
  numeric: { day: 'numeric', month: 'numeric', year: 'numeric' },
  /** 11. 1. */
  dayMonth: { day: 'numeric', month: 'numeric' },
  /** 11. ledna */
  dayMonthName: { day: 'numeric', month: 'long' },
  /** Leden 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Po */
  shortWeekday: { weekday: 'short' },
  /** Pondělí */
  weekday: { weekday: 'long' },
  /** Po 11. 1. */
  shortWeekdayDate: { weekday: 'short', day: 'numeric', month: 'numeric' },
  /** Pondělí 11. 1. */
  weekdayDate: { weekday: 'long', day: 'numeric', month: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  formatDate: (date: IsoDate, style?: DateStyle) => string;
  formatNumber: (value: number) => string;
  /** Formats hundredths with two decimals, and null as a dash. */
  formatAverage: (hundredths: number | null) => string;
}

function createDateFormat(
  language: Language,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  // English names the month, because 01/12 is a different day to British and American readers.
  const month = language === 'en' && options.month === 'numeric' ? 'short' : options.month;
  // A date-only string parses as UTC midnight, so the device's time zone cannot shift the day.
  return new Intl.DateTimeFormat(LOCALES[language], { ...options, month, timeZone: 'UTC' });
}

function createFormatters(language: Language): Formatters {
  const locale = LOCALES[language];
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const averageFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
  return {
    formatDate(date, style = 'numeric') {
      dateFormats[style] ??= createDateFormat(language, DATE_STYLES[style]);
      const text = dateFormats[style].format(new Date(date));
      return text.charAt(0).toUpperCase() + text.slice(1);
    },
    formatNumber: (value) => numberFormat.format(value),
    formatAverage: (hundredths) =>
      hundredths === null ? '—' : averageFormat.format(hundredths / 100),
  };
}

const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

export function useFormatters(): Formatters {
  return getFormatters(useLanguage());
}

function getFormatters(language: Language): Formatters {
  formattersByLanguage[language] ??= createFormatters(language);
  return formattersByLanguage[language];
}

/** Drops the leading zero, as bell schedules do: `08:00` becomes `8:00`. */
export function formatTime(time: ClockTime): string {
  return time.replace(/^0/, '');
}

/** Adapts a label such as "Today" to the middle of a line. A month's name keeps its capital. */
export function lowercaseFirstLetter(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}
