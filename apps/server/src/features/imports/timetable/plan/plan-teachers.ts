import { randomUUID } from 'node:crypto';
import type { PersonName } from '@sis/rules/names';
import { cleanName, inferNameOrder, type NameOrder, splitName } from '../../people/person-names.ts';
import { uniqueBy } from '../collections.ts';
import type { SchoolState, StaffMember } from '../school-state.ts';
import {
  getTeacherLabel,
  type SourceClass,
  type SourceLesson,
  type SourceTeacher,
} from '../source-timetable.ts';
import { matchTeachers, type TeacherMatch } from './match-teachers.ts';
import { normalizeCode, type TablePlan } from './table-plan.ts';

/** The ids are keyed by `getTeacherLabel`. */
export interface TeacherPlan extends Omit<TablePlan<'user'>, 'changed'> {
  changed: StaffMember[];
}

function getJoinedName({ name, nameParts }: SourceTeacher): string {
  return nameParts ? `${nameParts.givenName} ${nameParts.familyName}` : name;
}

function getPersonName(
  { name, nameParts, shortCode }: SourceTeacher,
  order: NameOrder | null,
): PersonName {
  if (nameParts) {
    const first = cleanName(nameParts.givenName);
    const second = cleanName(nameParts.familyName);
    // Some schools type surnames into the field for given names.
    return order === 'familyNameFirst'
      ? { familyName: first, givenName: second }
      : { givenName: first, familyName: second };
  }
  if (name === '' || name === shortCode) {
    return { givenName: '', familyName: shortCode };
  }
  const { givenName, familyName } = splitName(name, order ?? 'familyNameFirst');
  return { givenName, familyName };
}

/** Lists the teachers of `lessons` and the class teachers of `classes`, each once. */
export function listSourceTeachers(
  lessons: SourceLesson[],
  classes: SourceClass[],
): SourceTeacher[] {
  return uniqueBy(
    [
      ...lessons.flatMap((lesson) => lesson.teachers),
      ...classes.flatMap(({ classTeacher }) => classTeacher ?? []),
    ],
    getTeacherLabel,
  );
}

/** Adds unknown teachers, with no e-mail address. A matched teacher takes the file's code. */
export function planTeachers(
  { schoolId, staff }: SchoolState,
  teachers: SourceTeacher[],
  explicitMatches: readonly TeacherMatch[],
): TeacherPlan {
  const matches = matchTeachers(teachers, staff, explicitMatches);
  const nameOrder = inferNameOrder(teachers.map(getJoinedName));
  const plan: TeacherPlan = { added: [], changed: [], ids: new Map() };
  for (const teacher of teachers) {
    const id = matches.get(teacher)?.id ?? randomUUID();
    plan.ids.set(getTeacherLabel(teacher), id);
    if (!matches.has(teacher)) {
      const shortCode = teacher.shortCode || null;
      plan.added.push({
        schoolId,
        id,
        role: 'teacher',
        shortCode,
        ...getPersonName(teacher, nameOrder),
      });
    }
  }
  for (const [{ shortCode }, member] of uniqueBy([...matches], ([, { id }]) => id)) {
    if (shortCode && normalizeCode(shortCode) !== normalizeCode(member.shortCode ?? '')) {
      plan.changed.push({ ...member, shortCode });
    }
  }
  return plan;
}
