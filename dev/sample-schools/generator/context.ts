import type { IsoDate } from '@sis/rules/dates';
import type { SampleRoom, SampleSubject, YearCalendar } from '../model.ts';
import type { SchoolProfile } from '../profiles/profile.ts';
import type { Random } from '../random.ts';
import type { People } from './people.ts';

/** What every step that generates a part of one school year receives. */
export interface YearContext {
  profile: SchoolProfile;
  people: People;
  subjects: SampleSubject[];
  /** The room at index N is the own room of class N. Specialist rooms follow. */
  rooms: SampleRoom[];
  calendar: YearCalendar;
  /** 0 for the current year. */
  yearsAgo: number;
  now: Date;
  today: IsoDate;
  random: Random;
}
