import type { ListedRole } from '@sis/contract/imports';
import type { IsoDate } from '@sis/rules/dates';
import type { PersonName } from '@sis/rules/names';
import type { ImportNotice, RowLocation } from '../import-error.ts';

/** Both names are empty when the list gives only an address. */
export interface ListedParent extends PersonName {
  email: string | null;
}

/** A student or teacher. Null means that the list does not say. */
export interface ListedPerson extends PersonName, RowLocation {
  role: ListedRole;
  email: string | null;
  class: string | null;
  yearLevel: number | null;
  birthDate: IsoDate | null;
  enrolledUntil: IsoDate | null;
  sex: 'female' | 'male' | null;
  groups: string[];
  parents: ListedParent[];
  shortCode: string | null;
  /** The class of which a teacher is the class teacher. */
  homeroomClass: string | null;
}

export interface Notices {
  /** Rows and values that are not imported, each with its reason. */
  leftOut: ImportNotice[];
  /** Assumptions that the user should check. */
  warnings: ImportNotice[];
}

export interface PeopleModel extends Notices {
  people: ListedPerson[];
  /** Addresses withheld from students because the list also gives them to someone else. */
  sharedEmails: string[];
}
