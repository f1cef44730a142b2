import { addDays, FRIDAY, getWeekday, type IsoDate } from '../dates.ts';
import { getEasterSunday } from '../easter.ts';
import type { PlannedFreeDay, PublicHoliday, SchoolCalendar } from '../school-calendar.ts';
import { SPRING_BREAK_DISTRICTS } from './districts.ts';
import { CZECH_SUBJECTS } from './subjects.ts';

const TUESDAY = 2;

/** Dates that follow no rule, keyed by the year in which the school year starts. */
const ANNOUNCED_DATES: Record<number, { autumnStart: IsoDate; firstSpringStart: IsoDate }> = {
  2026: { autumnStart: '2026-10-29', firstSpringStart: '2027-02-01' },
};

/** Act 245/2000, sections 1 and 2. */
function listPublicHolidays(year: number): PublicHoliday[] {
  const easterSunday = getEasterSunday(year);
  return [
    { name: 'Nový rok', date: `${year}-01-01` },
    { name: 'Velký pátek', date: addDays(easterSunday, -2) },
    { name: 'Velikonoční pondělí', date: addDays(easterSunday, 1) },
    { name: 'Svátek práce', date: `${year}-05-01` },
    { name: 'Den vítězství', date: `${year}-05-08` },
    { name: 'Den slovanských věrozvěstů Cyrila a Metoděje', date: `${year}-07-05` },
    { name: 'Den upálení mistra Jana Husa', date: `${year}-07-06` },
    { name: 'Den české státnosti', date: `${year}-09-28` },
    { name: 'Den vzniku samostatného československého státu', date: `${year}-10-28` },
    { name: 'Den boje za svobodu a demokracii', date: `${year}-11-17` },
    { name: 'Štědrý den', date: `${year}-12-24` },
    { name: '1. svátek vánoční', date: `${year}-12-25` },
    { name: '2. svátek vánoční', date: `${year}-12-26` },
  ];
}

/** Decree 16/2005, section 4. */
function listStatutoryBreaks(startYear: number): PlannedFreeDay[] {
  const endYear = startYear + 1;
  const december23 = `${startYear}-12-23`;
  const january3 = `${endYear}-01-03`;
  const january29 = `${endYear}-01-29`;
  const midYearFriday = addDays(january29, (FRIDAY - getWeekday(january29) + 7) % 7);
  const maundyThursday = addDays(getEasterSunday(endYear), -3);
  return [
    {
      name: 'Vánoční prázdniny',
      fromDate: getWeekday(december23) === TUESDAY ? addDays(december23, -1) : december23,
      toDate: getWeekday(january3) >= FRIDAY ? january3 : addDays(january3, -1),
    },
    { name: 'Pololetní prázdniny', fromDate: midYearFriday, toDate: midYearFriday },
    { name: 'Velikonoční prázdniny', fromDate: maundyThursday, toDate: maundyThursday },
    { name: 'Hlavní prázdniny', fromDate: `${endYear}-07-01`, toDate: `${endYear}-08-31` },
  ];
}

function listAnnouncedBreaks(startYear: number, district: string | null): PlannedFreeDay[] {
  const announced = ANNOUNCED_DATES[startYear];
  if (!announced) {
    return [];
  }
  const { autumnStart, firstSpringStart } = announced;
  const breaks = [
    { name: 'Podzimní prázdniny', fromDate: autumnStart, toDate: addDays(autumnStart, 1) },
  ];
  const weekIndex = SPRING_BREAK_DISTRICTS.findIndex((names) => names.includes(district ?? ''));
  if (weekIndex >= 0) {
    const fromDate = addDays(firstSpringStart, 7 * weekIndex);
    breaks.push({ name: 'Jarní prázdniny', fromDate, toDate: addDays(fromDate, 6) });
  }
  return breaks;
}

export const czechCalendar: SchoolCalendar = {
  regions: SPRING_BREAK_DISTRICTS.flat(),
  // Decree 48/2005, section 1: lessons start at 7:00 at the earliest, usually at 8:00.
  periodStartTimes: [
    '07:05',
    '08:00',
    '08:55',
    '10:00',
    '10:55',
    '11:50',
    '12:45',
    '13:40',
    '14:35',
    '15:30',
  ],
  subjectsBySchoolType: CZECH_SUBJECTS,
  listPublicHolidays,
  listBreaks: (startYear, district) => [
    ...listStatutoryBreaks(startYear),
    ...listAnnouncedBreaks(startYear, district),
  ],
};
