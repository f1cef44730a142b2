import { createError } from '../notices.ts';
import {
  EVERY_WEEK,
  type SourceLesson,
  type SourcePeriod,
  type Weeks,
} from '../source-timetable.ts';
import { parseWeekday, parseWeekParity } from './calendar-names.ts';
import {
  DAYS_PER_WEEK,
  type Field,
  MAX_PERIOD_KEY,
  parseClockTime,
  parseInteger,
  parseMask,
} from './fields.ts';
import type { XmlElement } from './xml.ts';

const MAX_WEEK_COUNT = 53;

type Day = Pick<SourceLesson, 'dayPosition' | 'weekday'>;

/** Interprets the day and week attributes of one file's cards. */
export interface AscCalendar {
  /** Returns no day for a card that is not placed. */
  readDays(card: XmlElement): Day[];
  readWeeks(field: Field): Weeks;
}

export function readAscPeriod(row: XmlElement): SourcePeriod {
  const key = parseInteger(row.getAttributeField('period'), 0, MAX_PERIOD_KEY);
  const label = row.getAttribute('short') || row.getAttribute('name') || String(key);
  const start = row.getAttribute('starttime');
  const end = row.getAttribute('endtime');
  if (!start && !end) {
    return { key, label, times: null };
  }
  const startTime = parseClockTime(start);
  const endTime = parseClockTime(end);
  if (startTime === null || endTime === null || endTime <= startTime) {
    throw createError('invalidPeriodTimes', { period: label, start, end }, row.getLine());
  }
  return { key, label, times: { startTime, endTime } };
}

/** Reads `<daysdefs>` or, in the older layout, `<days>`, keyed by day position. */
function readDayNames(root: XmlElement, firstDayNumber: number): Map<number, string> {
  const names = new Map<number, string>();
  for (const day of root.listElements('days', 'day')) {
    names.set(Number(day.getAttribute('day')) - firstDayNumber + 1, day.getAttribute('name'));
  }
  for (const definition of root.listElements('daysdefs', 'daysdef')) {
    const mask = definition.getAttribute('days');
    if (/^0*10*$/.test(mask)) {
      names.set(mask.indexOf('1') + 1, definition.getAttribute('name'));
    }
  }
  return names;
}

function readDayPositions(card: XmlElement, firstDayNumber: number): number[] {
  const day = card.getAttributeField('day');
  if (day.value) {
    return [
      parseInteger(day, firstDayNumber, firstDayNumber + DAYS_PER_WEEK - 1) - firstDayNumber + 1,
    ];
  }
  const days = card.getAttributeField('days');
  if (/^0*$/.test(days.value)) {
    return [];
  }
  return [...parseMask(days, DAYS_PER_WEEK).matchAll(/1/g)].map(({ index }) => index + 1);
}

export function readAscCalendar(root: XmlElement): AscCalendar {
  const firstDayNumber = root.getAttribute('options').includes('daynumbering1') ? 1 : 0;
  const dayNames = readDayNames(root, firstDayNumber);
  const firstWeekday = parseWeekday(dayNames.get(1) ?? '') ?? 1;
  const paritiesByMask = new Map(
    root
      .listElements('weeksdefs', 'weeksdef')
      .map((row) => [row.getAttribute('weeks'), parseWeekParity(row.getAttribute('name'))]),
  );

  function getDay(dayPosition: number): Day {
    const countedWeekday = ((firstWeekday + dayPosition - 2) % DAYS_PER_WEEK) + 1;
    return {
      dayPosition,
      weekday: parseWeekday(dayNames.get(dayPosition) ?? '') ?? countedWeekday,
    };
  }

  return {
    readDays: (card) => readDayPositions(card, firstDayNumber).map(getDay),
    readWeeks(field): Weeks {
      if (/^1*$/.test(field.value)) {
        return EVERY_WEEK;
      }
      const cycleMask = parseMask(field, MAX_WEEK_COUNT);
      const parity = cycleMask.length === 2 ? paritiesByMask.get(cycleMask) : undefined;
      return parity
        ? { weekPattern: parity, cycleMask: null }
        : { weekPattern: 'cycle', cycleMask };
    },
  };
}
