import type { Actor } from '../../../access/actor.ts';
import { lockSchool } from '../../../db/lock-school.ts';
import type { Database } from '../../../db/tables.ts';
import { runInTransaction } from '../../../db/transaction.ts';
import { lockEnrollments } from '../../people/guards.ts';
import type { PeopleModel } from './model.ts';
import { ClassResolver } from './store/class-resolver.ts';
import { planEnrollments } from './store/plan-enrollments.ts';
import { planMemberships } from './store/plan-memberships.ts';
import { planParents } from './store/plan-parents.ts';
import { planStudentEmails, planStudents } from './store/plan-students.ts';
import { planTeachers } from './store/plan-teachers.ts';
import { createPlan } from './store/plan.ts';
import { loadSnapshot } from './store/snapshot.ts';
import { writePlan } from './store/write-plan.ts';
import type { PeopleImportSummary } from './summary.ts';

export interface PeopleImportOptions {
  /** Defaults to the current school year or, in the summer holidays, the next one. */
  schoolYearId?: string;
  /** Returns the summary and writes nothing. */
  isPreview?: boolean;
}

/** Imports all of `model` or throws an `ImportError`. `db` must be scoped to an admin. */
export function importPeople(
  { db, actor }: { db: Database; actor: Actor },
  model: PeopleModel,
  { schoolYearId, isPreview = false }: PeopleImportOptions = {},
): Promise<PeopleImportSummary> {
  return runInTransaction(db, async (transaction) => {
    // Serializes the imports of one school, so that two runs cannot both add the same person.
    await (isPreview ? lockSchool(transaction) : lockEnrollments(transaction));
    const plan = createPlan(await loadSnapshot(transaction, actor, schoolYearId), model);
    const resolver = new ClassResolver(plan);

    const students = planStudents(
      plan,
      model.people.filter(({ role }) => role === 'student'),
    );
    planMemberships(plan, planEnrollments(plan, students, resolver), resolver);
    planTeachers(
      plan,
      model.people.filter(({ role }) => role === 'teacher'),
      resolver,
    );
    planParents(plan, students);
    planStudentEmails(plan, students, model.sharedEmails);

    if (!isPreview) {
      await writePlan(transaction, plan);
    }
    return plan.summary;
  });
}
