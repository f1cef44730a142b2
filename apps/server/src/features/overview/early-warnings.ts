import { createError } from '@sis/contract/errors';
import {
  listEarlyWarnings,
  WARNED_STUDENTS_PER_PAGE,
  type WarnedStudent,
} from '@sis/contract/overview';
import { groupBy } from '@sis/rules/collections';
import {
  EARLY_WARNING_KINDS,
  type EarlyWarningKind,
  isGradeCountDue,
} from '@sis/rules/early-warning';
import { sortByName, sortByText } from '@sis/rules/names';
import { type Actor, canSeeWholeRecord } from '../../access/actor.ts';
import { isAnyOf } from '../../db/expressions.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import {
  listSubjectWarnings,
  type SubjectWarning,
} from '../../system/overview/list-subject-warnings.ts';
import type { RecordFilter } from '../../system/report-cards/semester-records.ts';
import { listSemesterClasses } from './class-figures.ts';
import { getSemester } from './semester.ts';

/** Returns the classes to check, or undefined for the whole school. */
function authorizeClasses(actor: Actor, classId: string | undefined): string[] | undefined {
  if (classId === undefined) {
    return actor.role === 'admin' ? undefined : actor.homeroomClassIds;
  }
  if (actor.role !== 'admin' && !actor.homeroomClassIds.includes(classId)) {
    throw createError('not_found');
  }
  return [classId];
}

/** Orders the warnings from the most urgent kind. */
async function findSubjectWarnings(
  context: ActorContext,
  filter: RecordFilter,
): Promise<SubjectWarning[]> {
  const { actor } = context;
  const semester = await getSemester(context, filter.semesterId);
  const warnings = await listSubjectWarnings(
    context,
    filter,
    isGradeCountDue(semester, actor.today),
  );
  return EARLY_WARNING_KINDS.flatMap((kind) =>
    warnings.filter(
      (warning) => warning.kind === kind && canSeeWholeRecord(actor, warning.studentId),
    ),
  );
}

function hasWarning({ warnings }: WarnedStudent, kind: EarlyWarningKind): boolean {
  return warnings.some((warning) => warning.kind === kind);
}

function getUrgencyRank(student: WarnedStudent): number {
  return EARLY_WARNING_KINDS.findIndex((kind) => hasWarning(student, kind));
}

/** Orders the students by their most urgent warning, then by class and name. */
async function listWarnedStudents(
  context: ActorContext,
  filter: RecordFilter,
): Promise<WarnedStudent[]> {
  const { db, actor } = context;
  const warningsByStudentId = groupBy(
    await findSubjectWarnings(context, filter),
    ({ studentId }) => studentId,
  );
  const [people, subjects, classes] = await Promise.all([
    db
      .selectFrom('userDirectory')
      .select(['id', 'givenName', 'familyName'])
      .where(isAnyOf('id', [...warningsByStudentId.keys()]))
      .execute(),
    db.selectFrom('subject').select(['id', 'name']).execute(),
    listSemesterClasses(context, filter.semesterId),
  ]);
  const sortedSubjects = sortByText(subjects, ({ name }) => name, actor.country);
  const students = sortByName(people, actor.country).map((person) => {
    const warnings = warningsByStudentId.get(person.id) ?? [];
    return {
      ...person,
      className: classes.find(({ id }) => id === warnings[0]?.classId)?.name ?? '',
      warnings: sortedSubjects.flatMap(({ id, name }) =>
        warnings
          .filter(({ subjectId }) => subjectId === id)
          .map((warning) => ({ ...warning, subjectName: name })),
      ),
    };
  });
  return sortByText(students, ({ className }) => className, actor.country).sort(
    (left, right) => getUrgencyRank(left) - getUrgencyRank(right),
  );
}

export const listEarlyWarningsHandler = defineHandler(listEarlyWarnings, async (input, context) => {
  const classIds = authorizeClasses(context.actor, input.classId);
  const students = await listWarnedStudents(context, { semesterId: input.semesterId, classIds });
  const matches = students.filter((student) => !input.kind || hasWarning(student, input.kind));
  const lastPageIndex = Math.max(0, Math.ceil(matches.length / WARNED_STUDENTS_PER_PAGE) - 1);
  const pageIndex = Math.min(input.pageIndex ?? 0, lastPageIndex);
  const offset = pageIndex * WARNED_STUDENTS_PER_PAGE;
  return {
    students: matches.slice(offset, offset + WARNED_STUDENTS_PER_PAGE),
    pageIndex,
    totalCount: matches.length,
    studentCounts: EARLY_WARNING_KINDS.map((kind) => ({
      kind,
      count: students.filter((student) => hasWarning(student, kind)).length,
    })),
  };
});
