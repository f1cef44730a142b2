import type { Role } from '@sis/contract/route';
import type { Country } from '@sis/rules/country';
import type { IsoDate } from '@sis/rules/dates';

/** The user that a request acts as, with the relationships that policies test. Never cached. */
export interface Actor {
  userId: string;
  schoolId: string;
  role: Role;
  country: Country;
  /** The current date in the school's time zone. */
  today: IsoDate;
  /**
   * Students whose whole record the actor sees: a student themselves, a parent's children, or the
   * students of a class teacher's classes. Empty for admins, who see everyone.
   */
  studentIds: string[];
  /** Courses that the actor teaches today, or taught until the end of their school year. */
  courseIds: string[];
  /** Classes of which the actor is the class teacher. */
  homeroomClassIds: string[];
}

/** Totals over a student's record are right only for actors who see all of its rows. */
export function canSeeWholeRecord(actor: Actor, studentId: string): boolean {
  return actor.role === 'admin' || actor.studentIds.includes(studentId);
}
