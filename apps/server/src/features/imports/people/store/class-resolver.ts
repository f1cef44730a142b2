import { randomUUID } from 'node:crypto';
import { groupBy } from '@sis/rules/collections';
import { getClassKey, parseYearLevel } from '../../class-names.ts';
import type { ImportPlan } from './plan.ts';
import type { Row } from './snapshot.ts';

/** Finds the school year's classes and groups under any spelling, and plans the missing ones. */
export class ClassResolver {
  readonly #plan: ImportPlan;
  readonly #classesByKey: Map<string, Row<'class'>[]>;
  readonly #groupsByKey: Map<string, Row<'studentGroup'>[]>;

  constructor(plan: ImportPlan) {
    this.#plan = plan;
    this.#classesByKey = groupBy(plan.school.classes, ({ name }) => getClassKey(name));
    this.#groupsByKey = groupBy(plan.school.groups, ({ classId, name }) =>
      getGroupKey(classId, name),
    );
  }

  findClass(name: string): Row<'class'> | undefined {
    return preferExactName(this.#classesByKey.get(getClassKey(name)), name);
  }

  resolveClass(name: string, yearLevel: number | null = null): Row<'class'> {
    const storedClass = this.findClass(name);
    if (storedClass) {
      return storedClass;
    }
    const newClass = {
      ...this.#createKeys(),
      name,
      yearLevel: yearLevel ?? parseYearLevel(name),
      classTeacherId: null,
    };
    this.#classesByKey.set(getClassKey(name), [newClass]);
    this.#plan.classes.inserted.add(newClass);
    this.#plan.summary.added.classes.push(name);
    return newClass;
  }

  /** Prefers a group of the class to one of the same name that spans classes. */
  resolveGroup(schoolClass: Row<'class'>, name: string): Row<'studentGroup'> {
    const key = getGroupKey(schoolClass.id, name);
    const candidates = this.#groupsByKey.get(key) ?? this.#groupsByKey.get(getGroupKey(null, name));
    const storedGroup = preferExactName(candidates, name);
    if (storedGroup) {
      return storedGroup;
    }
    const newGroup = { ...this.#createKeys(), classId: schoolClass.id, name };
    this.#groupsByKey.set(key, [newGroup]);
    this.#plan.groups.inserted.add(newGroup);
    this.#plan.summary.added.groups.push(`${schoolClass.name} ${name}`);
    return newGroup;
  }

  #createKeys(): { schoolId: string; schoolYearId: string; id: string } {
    const { schoolId, schoolYear } = this.#plan.school;
    return { schoolId, schoolYearId: schoolYear.id, id: randomUUID() };
  }
}

function getGroupKey(classId: string | null, name: string): string {
  return `${classId}|${getClassKey(name)}`;
}

function preferExactName<Item extends { name: string }>(
  items: Item[] | undefined,
  name: string,
): Item | undefined {
  return items?.find((item) => item.name === name) ?? items?.[0];
}
