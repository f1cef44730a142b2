import { addDays, type IsoDate } from './dates.ts';

/** Computes the Gregorian Easter Sunday by Gauss's algorithm as amended by Lichtenberg. */
export function getEasterSunday(year: number): IsoDate {
  const century = Math.floor(year / 100);
  const skippedLeapDays = Math.floor((3 * century + 3) / 4);
  const lunarShift = 15 + skippedLeapDays - Math.floor((8 * century + 13) / 25);
  const metonicYear = year % 19;
  const fullMoonOffset = (19 * metonicYear + lunarShift) % 30;
  const correction = Math.floor((fullMoonOffset + Math.floor(metonicYear / 11)) / 29);

  // Days of March, so 32 is 1 April.
  const fullMoonDay = 21 + fullMoonOffset - correction;
  const firstSundayDay = 7 - ((year + Math.floor(year / 4) + 2 - skippedLeapDays) % 7);
  const easterDay = fullMoonDay + 7 - ((fullMoonDay - firstSundayDay) % 7);
  return addDays(`${year}-03-01`, easterDay - 1);
}
