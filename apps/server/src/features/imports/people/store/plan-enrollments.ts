import { randomUUID } from 'node:crypto';
import { addDays, type IsoDate } from '@sis/rules/dates';
import { formatRosterName } from '@sis/rules/names';
import { isValidOnOrAfter } from '@sis/rules/occurrence';
import { createError } from '../notices.ts';
import type { ClassResolver } from './class-resolver.ts';
import type { PlannedStudent } from './plan-students.ts';
import { type ImportPlan, reportChange } from './plan.ts';
import { getChangeDate, getFirstEnrollmentDate, type Row } from './snapshot.ts';

export interface EnrolledStudent extends PlannedStudent {
  schoolClass: Row<'class'>;
  enrollment: Row<'enrollment'>;
}

/** A student's first enrolment of a year starts as early as it can; a later one is a transfer. */
export function planEnrollments(
  plan: ImportPlan,
  students: PlannedStudent[],
  resolver: ClassResolver,
): EnrolledStudent[] {
  const { classes, enrollmentsByStudentId } = plan.school;
  const classesById = new Map(classes.map((schoolClass) => [schoolClass.id, schoolClass]));

  return students.map(({ person, user }) => {
    const changeDate = getChangeDate(plan.school, user.id);
    const yearEnrollments = (enrollmentsByStudentId.get(user.id) ?? []).filter(({ classId }) =>
      classesById.has(classId),
    );
    const openEnrollments = yearEnrollments
      .filter((row) => isValidOnOrAfter(row, changeDate))
      .sort((left, right) => left.validFrom.localeCompare(right.validFrom));
    const currentClass = classesById.get(openEnrollments[0]?.classId ?? '');
    const schoolClass =
      person.class === null ? currentClass : resolver.resolveClass(person.class, person.yearLevel);
    if (!schoolClass) {
      throw createError('missingClass', { name: formatRosterName(person) }, person);
    }

    let enrollment = openEnrollments.find(({ classId }) => classId === schoolClass.id);
    if (!enrollment) {
      const validFrom =
        yearEnrollments.length === 0
          ? getFirstEnrollmentDate(plan.school, schoolClass.id)
          : changeDate;
      enrollment = addEnrollment(plan, { studentId: user.id, classId: schoolClass.id, validFrom });
      reportChange(plan, user, {
        field: 'class',
        from: currentClass?.name ?? null,
        to: schoolClass.name,
      });
    }
    return { person, user, schoolClass, enrollment };
  });
}

/** Ends the enrolment that covers `validFrom`. The new one takes over its end, or lasts until the next. */
function addEnrollment(
  plan: ImportPlan,
  values: Pick<Row<'enrollment'>, 'studentId' | 'classId' | 'validFrom'>,
): Row<'enrollment'> {
  const { schoolId, enrollmentsByStudentId } = plan.school;
  const endDates: (IsoDate | null)[] = [];
  const otherEnrollments = enrollmentsByStudentId.get(values.studentId) ?? [];
  for (const other of otherEnrollments.filter((row) => isValidOnOrAfter(row, values.validFrom))) {
    if (other.validFrom <= values.validFrom) {
      endDates.push(other.validTo);
      other.validTo = addDays(values.validFrom, -1);
      plan.enrollments.updated.add(other);
    } else {
      endDates.push(addDays(other.validFrom, -1));
    }
  }
  const [validTo = null] = endDates.filter((date) => date !== null).sort();
  const enrollment: Row<'enrollment'> = { schoolId, id: randomUUID(), ...values, validTo };
  plan.enrollments.inserted.add(enrollment);
  return enrollment;
}
