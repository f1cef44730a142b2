import { addDays, type IsoDate } from '../dates.ts';
import { getEasterSunday } from '../easter.ts';
import type { PlannedFreeDay, PublicHoliday, SchoolCalendar } from '../school-calendar.ts';
import { SLOVAK_SUBJECTS } from './subjects.ts';

type Zone = 'west' | 'central' | 'east';

interface AnnouncedDates {
  breaks: PlannedFreeDay[];
  springStartByZone: Record<Zone, IsoDate>;
}

const ZONES_BY_REGION = new Map<string, Zone>([
  ['Bratislavský kraj', 'west'],
  ['Nitriansky kraj', 'west'],
  ['Trnavský kraj', 'west'],
  ['Banskobystrický kraj', 'central'],
  ['Trenčiansky kraj', 'central'],
  ['Žilinský kraj', 'central'],
  ['Košický kraj', 'east'],
  ['Prešovský kraj', 'east'],
]);

/** The breaks of decree 231/2009, section 3, keyed by the year in which the school year starts. */
const ANNOUNCED_DATES: Record<number, AnnouncedDates> = {
  2026: {
    breaks: [
      { name: 'Jesenné prázdniny', fromDate: '2026-10-29', toDate: '2026-10-30' },
      { name: 'Vianočné prázdniny', fromDate: '2026-12-23', toDate: '2027-01-07' },
      { name: 'Polročné prázdniny', fromDate: '2027-02-01', toDate: '2027-02-01' },
    ],
    springStartByZone: { central: '2027-02-15', east: '2027-02-22', west: '2027-03-01' },
  },
};

/** Act 241/1993. By its section 2(3), 1 September, 28 October and 17 November are working days. */
function listPublicHolidays(year: number): PublicHoliday[] {
  const easterSunday = getEasterSunday(year);
  const holidays = [
    { name: 'Deň vzniku Slovenskej republiky', date: `${year}-01-01` },
    { name: 'Zjavenie Pána', date: `${year}-01-06` },
    { name: 'Veľký piatok', date: addDays(easterSunday, -2) },
    { name: 'Veľkonočný pondelok', date: addDays(easterSunday, 1) },
    { name: 'Sviatok práce', date: `${year}-05-01` },
    { name: 'Sviatok svätého Cyrila a svätého Metoda', date: `${year}-07-05` },
    { name: 'Výročie Slovenského národného povstania', date: `${year}-08-29` },
    { name: 'Sviatok Všetkých svätých', date: `${year}-11-01` },
    { name: 'Štedrý deň', date: `${year}-12-24` },
    { name: 'Prvý sviatok vianočný', date: `${year}-12-25` },
    { name: 'Druhý sviatok vianočný', date: `${year}-12-26` },
  ];
  // Section 4b makes these two working days in 2026 only.
  if (year !== 2026) {
    holidays.push(
      { name: 'Deň víťazstva nad fašizmom', date: `${year}-05-08` },
      { name: 'Sedembolestná Panna Mária', date: `${year}-09-15` },
    );
  }
  return holidays;
}

function listBreaks(startYear: number, region: string | null): PlannedFreeDay[] {
  const endYear = startYear + 1;
  const easterSunday = getEasterSunday(endYear);
  const announced = ANNOUNCED_DATES[startYear];
  const breaks = [
    ...(announced?.breaks ?? []),
    {
      name: 'Veľkonočné prázdniny',
      fromDate: addDays(easterSunday, -3),
      toDate: addDays(easterSunday, 2),
    },
    { name: 'Letné prázdniny', fromDate: `${endYear}-07-01`, toDate: `${endYear}-08-31` },
  ];
  const zone = ZONES_BY_REGION.get(region ?? '');
  if (announced && zone) {
    const fromDate = announced.springStartByZone[zone];
    breaks.push({ name: 'Jarné prázdniny', fromDate, toDate: addDays(fromDate, 4) });
  }
  return breaks;
}

export const slovakCalendar: SchoolCalendar = {
  regions: [...ZONES_BY_REGION.keys()],
  // Decree 223/2022, section 2: lessons start between 7:00 and 9:00.
  periodStartTimes: [
    '07:05',
    '08:00',
    '08:55',
    '09:50',
    '10:55',
    '11:50',
    '12:45',
    '13:40',
    '14:35',
    '15:30',
  ],
  subjectsBySchoolType: SLOVAK_SUBJECTS,
  listPublicHolidays,
  listBreaks,
};
