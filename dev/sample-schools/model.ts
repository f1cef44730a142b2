import type { Role } from '@sis/contract/route';
import type { Country } from '@sis/rules/country';
import type { ClockTime, IsoDate } from '@sis/rules/dates';
import type { Recurrence } from '@sis/rules/occurrence';
import type { AssessmentType, GradeValue, Sex } from '@sis/server/db/tables.generated';
import type { Syllabus } from './profiles/profile.ts';

/** A generated school. Every `id` in it is the id of the stored row. */
export interface SampleSchool {
  id: string;
  name: string;
  country: Country;
  /** A feature derives its own random source from it: `new Random(school.seed + ':messages')`. */
  seed: string;
  now: Date;
  today: IsoDate;
  personas: Personas;
  teachers: SampleTeacher[];
  /** Includes those who left before the current year. */
  students: SampleStudent[];
  parents: SampleUser[];
  subjects: SampleSubject[];
  rooms: SampleRoom[];
  currentYear: SampleYear;
  pastYears: SampleYear[];
}

/** The people whom `npm run dev` invites. Each has an e-mail address. */
export interface Personas {
  admin: Omit<SampleUser, 'sex'>;
  /** The class teacher of `student`. Has a parent's profile under the same address. */
  classTeacher: SampleTeacher;
  student: SampleStudent;
  /** A parent of `student` and of one more child. */
  parent: SampleUser;
}

export interface SampleUser {
  id: string;
  role: Role;
  givenName: string;
  familyName: string;
  sex: Sex;
  email: string | null;
}

export interface SampleTeacher extends SampleUser {
  shortCode: string;
  /** Empty for a generalist, who teaches most subjects of one class. */
  subjectCodes: readonly string[];
}

export interface SampleStudent extends SampleUser {
  birthDate: IsoDate;
  parents: SampleUser[];
  /** The grade around which this student's results scatter. */
  meanGrade: number;
}

export interface SampleSubject {
  id: string;
  name: string;
  shortCode: string;
}

export interface SampleRoom {
  id: string;
  name: string;
}

export interface SamplePeriod {
  id: string;
  number: number;
  endTime: ClockTime;
}

/** The stored rows of a school year, which the generator fills. */
export interface YearCalendar {
  id: string;
  startDate: IsoDate;
  endDate: IsoDate;
  semesters: { id: string; startDate: IsoDate; endDate: IsoDate }[];
  /** In order, from period 1. */
  periods: SamplePeriod[];
  schoolDays: SchoolDay[];
}

export interface SchoolDay {
  date: IsoDate;
  semesterId: string;
}

export interface SampleYear extends YearCalendar {
  classes: SampleClass[];
  courses: SampleCourse[];
  entries: SampleEntry[];
  changes: SampleChange[];
  /** Every lesson of the year that is not cancelled, future ones too, in time order. */
  lessons: SampleLesson[];
  absences: SampleAbsence[];
  /** The late and absent marks of recorded lessons. Everyone else is present. */
  marks: SampleMark[];
  assessments: SampleAssessment[];
}

export interface SampleClass {
  id: string;
  name: string;
  yearLevel: number;
  classTeacher: SampleTeacher;
  room: SampleRoom;
  students: SampleStudent[];
  groups: SampleGroup[];
}

export interface SampleGroup {
  id: string;
  name: string;
  division: 'halves' | 'sex';
  students: SampleStudent[];
}

export interface SampleCourse {
  id: string;
  classId: string;
  groupId: string | null;
  subject: SampleSubject;
  syllabus: Syllabus;
  teacher: SampleTeacher;
  room: SampleRoom;
  students: SampleStudent[];
}

export interface SampleEntry extends Recurrence {
  id: string;
  course: SampleCourse;
  period: SamplePeriod;
}

export interface SampleChange {
  entry: SampleEntry;
  date: IsoDate;
  kind: 'cancelled' | 'substitute' | 'room';
  substituteTeacherId: string | null;
  roomId: string | null;
  note: string;
}

export interface SampleLesson extends SchoolDay {
  entry: SampleEntry;
  /** The substitute, if there is one. */
  teacherId: string;
  number: number;
  /** The syllabus unit that `topic` belongs to. */
  unit: string;
  topic: string;
  endsAt: Date;
  isRecorded: boolean;
}

/** A run of missed lessons within one semester. */
export interface SampleAbsence {
  /** For an excused absence, the id of its `excusedRange` row. */
  id: string;
  student: SampleStudent;
  semesterId: string;
  cause: 'illness' | 'appointment' | 'truancy';
  fromDate: IsoDate;
  toDate: IsoDate;
  /** The number of the last missed period; null means the whole day. */
  toPeriod: number | null;
  isExcused: boolean;
}

export interface SampleMark {
  lesson: SampleLesson;
  studentId: string;
  status: 'late' | 'absent';
  lateMinutes: number | null;
}

export interface SampleAssessment {
  id: string;
  lesson: SampleLesson;
  title: string;
  type: AssessmentType;
  weight: number;
  maxPoints: number | null;
  grades: SampleGrade[];
}

export interface SampleGrade {
  id: string;
  studentId: string;
  value: GradeValue;
  points: number | null;
  note: string;
}
