import { randomUUID } from 'node:crypto';
import { addDays, type IsoDate } from '@sis/rules/dates';
import { isValidOnOrAfter } from '@sis/rules/occurrence';
import type { ClassResolver } from './class-resolver.ts';
import type { EnrolledStudent } from './plan-enrollments.ts';
import { type ImportPlan, reportChange } from './plan.ts';
import { getChangeDate, type Row, type User } from './snapshot.ts';

/**
 * Adds students to their listed groups. A list may cover only some groups, so a membership ends
 * only on a transfer, or when the list names its group for others and other groups for the student.
 */
export function planMemberships(
  plan: ImportPlan,
  students: EnrolledStudent[],
  resolver: ClassResolver,
): void {
  const { groups, membershipsByStudentId } = plan.school;
  const groupsById = new Map(groups.map((group) => [group.id, group]));
  const filledGroupIds = new Set(
    [...membershipsByStudentId.values()].flat().map(({ groupId }) => groupId),
  );
  const listings = students.map((student) => ({
    ...student,
    listedGroups: new Set(
      student.person.groups.map((name) => resolver.resolveGroup(student.schoolClass, name)),
    ),
  }));
  const coveredGroups = new Set(listings.flatMap(({ listedGroups }) => [...listedGroups]));

  for (const { user, schoolClass, enrollment, listedGroups } of listings) {
    const changeDate = getChangeDate(plan.school, user.id);
    const memberships = membershipsByStudentId.get(user.id) ?? [];
    const openMemberships = memberships.filter((row) => isValidOnOrAfter(row, changeDate));
    const isNewInClass = plan.enrollments.inserted.has(enrollment);
    const hasLeftGroup = (group: Row<'studentGroup'>): boolean =>
      group.classId !== null && group.classId !== schoolClass.id
        ? isNewInClass
        : listedGroups.size > 0 && coveredGroups.has(group) && !listedGroups.has(group);

    for (const membership of openMemberships.filter(({ validFrom }) => validFrom <= changeDate)) {
      const group = groupsById.get(membership.groupId);
      if (group && hasLeftGroup(group)) {
        membership.validTo = addDays(changeDate, -1);
        plan.memberships.updated.add(membership);
        reportChange(plan, user, { field: 'group', from: group.name, to: null });
      }
    }

    const isMoving = openMemberships.some((row) => plan.memberships.updated.has(row));
    for (const group of listedGroups) {
      if (!openMemberships.some(({ groupId }) => groupId === group.id)) {
        // Filling an empty group completes past rosters; joining a filled one must not alter them.
        const isBackdated = isNewInClass || (!isMoving && !filledGroupIds.has(group.id));
        addMembership(plan, user, group, isBackdated ? enrollment.validFrom : changeDate);
      }
    }
  }
}

/** Starts on `earliestDate` or, if later, after closed semesters and the last such membership. */
function addMembership(
  plan: ImportPlan,
  user: User,
  group: Row<'studentGroup'>,
  earliestDate: IsoDate,
): void {
  const { schoolId, firstOpenDate, membershipsByStudentId } = plan.school;
  let validFrom = earliestDate < firstOpenDate ? firstOpenDate : earliestDate;
  for (const { groupId, validTo } of membershipsByStudentId.get(user.id) ?? []) {
    if (groupId === group.id && validTo !== null && validTo >= validFrom) {
      validFrom = addDays(validTo, 1);
    }
  }
  plan.memberships.inserted.add({
    schoolId,
    id: randomUUID(),
    groupId: group.id,
    studentId: user.id,
    validFrom,
    validTo: null,
  });
  reportChange(plan, user, { field: 'group', from: null, to: group.name });
}
