import type { AssessmentType, Sex } from '@sis/server/db/tables.generated';
import type { NewSchool } from '@sis/server/system/schools/create-school';

/** The parameters of the generator. */
export interface SchoolProfile extends NewSchool {
  /** A reserved domain, different for each school. */
  emailDomain: string;
  vocabulary: Vocabulary;
  /** The age of students who start year level 1. */
  entryAge: number;
  /** Students below this year level have no e-mail address. */
  firstLevelWithEmail: number;
  classes: ClassProfile[];
  classSize: { min: number; max: number };
  /** The classes of the student persona, of their sibling, and of their class teacher's child. */
  personaClassNames: { student: string; sibling: string; teacherChild: string };
  /** The subject codes of each teacher. The teacher at index N is the class teacher of class N. */
  teacherSubjectCodes: string[][];
  syllabuses: Syllabus[];
  /** Courses cycle through these. */
  assessmentKinds: AssessmentKind[];
  /** A fixed count, even for an unfinished semester. The default grows with a course's weekly hours. */
  assessmentsPerSemester?: number;
  /** The probability that a lesson of the last days is missing from the class book. */
  unrecordedLessonRate: number;
}

export interface ClassProfile {
  name: string;
  yearLevel: number;
  /** Tells parallel classes apart. Students keep it from year to year. */
  letter: string;
}

/** How one subject is taught at some year levels. */
export interface Syllabus {
  code: string;
  name: string;
  weeklyHoursByLevel: Record<number, number>;
  /** In teaching order, spread over the year. */
  units: string[];
  /** Splits the class into two groups that are taught at the same time. */
  division?: 'halves' | 'sex';
  /** Specialist rooms. The default is the class's own room. */
  roomNames?: string[];
  /** A class's odd-week and even-week subjects share their slots. */
  weekPattern?: 'odd' | 'even';
  /** Graded leniently, on practical work and not on tests. */
  isPractical?: boolean;
}

export interface AssessmentKind {
  /** The default is the syllabus unit that is being taught. */
  title?: string;
  type: AssessmentType;
  weight: number;
  maxPoints?: number;
  /** The share of the course's students who are graded. The default is all. */
  studentShare?: number;
}

/** Names and texts in the school's language. */
export interface Vocabulary {
  childNames: Record<Sex, string[]>;
  adultNames: Record<Sex, string[]>;
  familyNames: Record<Sex, string>[];
  groupNames: Record<'firstHalf' | 'secondHalf' | Sex, string>;
  /** The stages of a unit, in order. */
  lessonPhases: string[];
  spareRoomName: string;
  changeNotes: Record<'cancelled' | 'substitute' | 'room', string>;
  gradeNotes: Record<'good' | 'poor', string[]>;
}

/** Splits a list that is separated by white space. */
export function parseNames(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** Parses a list of `male/female` pairs. A single form serves both sexes. */
export function parseFamilyNames(text: string): Record<Sex, string>[] {
  return parseNames(text).map((pair) => {
    const [male = pair, female = male] = pair.split('/');
    return { male, female };
  });
}

/** Splits a list that is separated by semicolons. */
export function parseUnits(text: string): string[] {
  return text.trim().split(/;\s+/);
}
