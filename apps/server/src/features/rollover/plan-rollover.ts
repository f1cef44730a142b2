import { randomUUID } from 'node:crypto';
import { type ClassPlan, createRolloverError, type runRollover } from '@sis/contract/rollover';
import type { Input } from '@sis/contract/route';
import { groupBy } from '@sis/rules/collections';
import type { Insertable, Selectable } from 'kysely';
import type { Tables } from '../../db/tables.ts';
import { getClassKey } from '../imports/class-names.ts';
import type { RolloverState } from './rollover-state.ts';

export interface RolloverPlan {
  nextYearId: string;
  newClasses: Selectable<Tables['class']>[];
  newEnrollments: Insertable<Tables['enrollment']>[];
  /** The class that each continuing class becomes, by the id of the old one. */
  successorIds: Map<string, string>;
  /** The new class of each student who stays with their classmates, by student id. */
  promotedClassIds: Map<string, string>;
}

function assertNamesDistinct(classPlans: ClassPlan[]): void {
  const continuingPlans = classPlans.filter(({ isFinal }) => !isFinal);
  for (const [, duplicate] of groupBy(continuingPlans, ({ name }) => getClassKey(name)).values()) {
    if (duplicate) {
      throw createRolloverError('rollover_name_repeated', { params: { name: duplicate.name } });
    }
  }
}

/** Decides the class in the year `nextYearId` of every student with an open enrolment. */
export function planRollover(
  state: RolloverState,
  input: Input<typeof runRollover>,
  nextYearId: string,
): RolloverPlan {
  assertNamesDistinct(input.classes);
  const schoolId = state.school.id;
  const plan: RolloverPlan = {
    nextYearId,
    newClasses: [],
    newEnrollments: [],
    successorIds: new Map(),
    promotedClassIds: new Map(),
  };
  const classIdsByKey = new Map(state.nextClasses.map(({ id, name }) => [getClassKey(name), id]));
  const exceptions = new Map(
    input.exceptions.map(({ studentId, className }) => [studentId, className]),
  );

  function ensureClass({
    name,
    yearLevel,
    classTeacherId,
  }: Omit<ClassPlan, 'classId' | 'isFinal'>): string {
    const existingId = classIdsByKey.get(getClassKey(name));
    if (existingId) {
      return existingId;
    }
    const id = randomUUID();
    classIdsByKey.set(getClassKey(name), id);
    plan.newClasses.push({
      schoolId,
      id,
      schoolYearId: nextYearId,
      name,
      yearLevel,
      classTeacherId,
    });
    return id;
  }

  /** Returns undefined for a student who leaves. */
  function resolveNextClassId(studentId: string, classId: string): string | undefined {
    const className = exceptions.get(studentId);
    if (className === undefined) {
      return plan.successorIds.get(classId);
    }
    const yearLevel = state.classes.find(({ id }) => id === classId)?.yearLevel ?? null;
    return className === null
      ? undefined
      : ensureClass({ name: className, yearLevel, classTeacherId: null });
  }

  // Successors come first, so that a repeating student joins one and does not create its namesake.
  for (const classId of new Set(state.openEnrollments.map((enrollment) => enrollment.classId))) {
    const classPlan = input.classes.find((candidate) => candidate.classId === classId);
    if (!classPlan) {
      throw createRolloverError('rollover_outdated');
    }
    if (!classPlan.isFinal) {
      plan.successorIds.set(classId, ensureClass(classPlan));
    }
  }

  for (const { studentId, classId, validFrom, validTo } of state.openEnrollments) {
    const nextClassId = resolveNextClassId(studentId, classId);
    if (nextClassId === undefined) {
      continue;
    }
    plan.newEnrollments.push({
      schoolId,
      studentId,
      classId: nextClassId,
      validFrom: validFrom > state.rolloverDate ? validFrom : state.rolloverDate,
      validTo,
    });
    if (nextClassId === plan.successorIds.get(classId)) {
      plan.promotedClassIds.set(studentId, nextClassId);
    }
  }
  return plan;
}
