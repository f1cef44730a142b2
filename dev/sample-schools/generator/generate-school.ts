import { getSchoolTime } from '@sis/rules/local-time';
import type {
  SampleRoom,
  SampleSchool,
  SampleSubject,
  SampleYear,
  YearCalendar,
} from '../model.ts';
import type { SchoolProfile } from '../profiles/profile.ts';
import { getItem, Random } from '../random.ts';
import { generateAbsences, generateMarks } from './absences.ts';
import type { YearContext } from './context.ts';
import { generateClasses, generateCourses } from './courses.ts';
import { generateAssessments } from './grades.ts';
import { generateLessons } from './lessons.ts';
import { generatePeople } from './people.ts';
import { generateChanges } from './timetable-changes.ts';
import { generateTimetable } from './timetable.ts';

const ROOMS_PER_FLOOR = 5;

export interface GeneratorInput {
  schoolId: string;
  adminId: string;
  profile: SchoolProfile;
  /** The current year first, then each earlier one. */
  calendars: YearCalendar[];
  seed: string;
  /** Lessons that end after this instant have no records. */
  now: Date;
}

function generateSubjects({ syllabuses }: SchoolProfile, random: Random): SampleSubject[] {
  const namesByCode = new Map(syllabuses.map(({ code, name }) => [code, name]));
  return [...namesByCode].map(([shortCode, name]) => ({ id: random.nextId(), name, shortCode }));
}

function generateRooms(
  { classes, syllabuses, vocabulary }: SchoolProfile,
  random: Random,
): SampleRoom[] {
  const names = new Set([
    ...classes.map(
      (_, index) => `${Math.floor(index / ROOMS_PER_FLOOR) + 1}0${(index % ROOMS_PER_FLOOR) + 1}`,
    ),
    ...syllabuses.flatMap(({ roomNames }) => roomNames ?? []),
    vocabulary.spareRoomName,
  ]);
  return [...names].map((name) => ({ id: random.nextId(), name }));
}

function generateYear(context: YearContext): SampleYear {
  const classes = generateClasses(context);
  const courses = generateCourses(context, classes);
  const entries = generateTimetable(context, classes, courses);
  const changes = generateChanges(context, classes, entries);
  const lessons = generateLessons(context, entries, changes);
  const absences = generateAbsences(context, classes);
  const marks = generateMarks(context, lessons, absences);
  const assessments = generateAssessments(context, lessons, marks);
  return {
    ...context.calendar,
    classes,
    courses,
    entries,
    changes,
    lessons,
    absences,
    marks,
    assessments,
  };
}

/** A pure function: equal input gives an equal school. */
export function generateSchool(input: GeneratorInput): SampleSchool {
  const { schoolId, adminId, profile, calendars, seed, now } = input;
  const random = new Random(seed);
  const today = getSchoolTime(now, profile.country).date;
  const startYear = Number(getItem(calendars, 0).startDate.slice(0, 'YYYY'.length));
  const people = generatePeople(profile, startYear, calendars.length, random);
  const subjects = generateSubjects(profile, random);
  const rooms = generateRooms(profile, random);
  const years = calendars.map((calendar, yearsAgo) =>
    generateYear({ profile, people, subjects, rooms, calendar, yearsAgo, now, today, random }),
  );
  return {
    id: schoolId,
    name: profile.name,
    country: profile.country,
    seed,
    now,
    today,
    personas: { admin: { ...profile.admin, id: adminId, role: 'admin' }, ...people.personas },
    teachers: people.teachers,
    students: people.students,
    parents: people.parents,
    subjects,
    rooms,
    currentYear: getItem(years, 0),
    pastYears: years.slice(1),
  };
}
