import type { Role } from '@sis/contract/route';
import type { Notices } from './model.ts';

export interface PersonChange {
  role: Role;
  name: string;
  field:
    | 'givenName'
    | 'familyName'
    | 'shortCode'
    | 'email'
    | 'birthDate'
    | 'sex'
    | 'class'
    | 'group'
    | 'parent'
    | 'homeroomClass';
  from: string | null;
  to: string | null;
}

/** What an import did or, in a preview, would do. */
export interface PeopleImportSummary extends Notices {
  schoolYearName: string;
  /** The names of everything that is new. */
  added: Record<'students' | 'parents' | 'teachers' | 'classes' | 'groups', string[]>;
  /** Changes to people who were in the school before. */
  changed: PersonChange[];
}
