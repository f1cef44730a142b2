import { createError } from '@sis/contract/errors';
import {
  listEarlyWarnings,
  WARNED_STUDENTS_PER_PAGE,
  type WarnedStudent,
} from '@sis/contract/overview';
import { groupBy } from '@sis/rules/collections';
import {
  EARLY_WARNING_KINDS,
  type EarlyWarning,
  type EarlyWarningKind,
  findEarlyWarnings,
  isGradeCountDue,
} from '@sis/rules/early-warning';
import type { GradeValue, WeightedGrade } from '@sis/rules/grades';
import { sortByName, sortByText } from '@sis/rules/names';
import { sql } from 'kysely';
import { type Actor, canSeeWholeRecord } from '../../access/actor.ts';
import { isAnyOf } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { listSubjectHours } from '../../system/overview/student-figures.ts';
import {
  listSubjectRecords,
  type RecordFilter,
  type SubjectRecord,
} from '../../system/report-cards/semester-records.ts';
import { listSemesterClasses } from './class-figures.ts';
import { getSemester } from './semester.ts';

type SubjectWarning = SubjectRecord & EarlyWarning;

function getRecordKey({ studentId, subjectId }: { studentId: string; subjectId: string }): string {
  return `${studentId}:${subjectId}`;
}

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

/** Maps `getRecordKey` to the grades that have a value, oldest first. */
async function loadGrades(
  db: Database,
  semesterId: string,
  studentIds: string[],
): Promise<Map<string, WeightedGrade[]>> {
  const rows = await db
    .selectFrom('grade')
    .innerJoin('assessment', 'assessment.id', 'grade.assessmentId')
    .select([
      'grade.studentId',
      'grade.subjectId',
      sql<[GradeValue, number][]>`
        json_agg(json_build_array(value, weight) order by date, sequence_number)`.as('grades'),
    ])
    .where('grade.semesterId', '=', semesterId)
    .where('assessment.semesterId', '=', semesterId)
    .where('grade.value', 'is not', null)
    .where(isAnyOf('grade.studentId', studentIds))
    .groupBy(['grade.studentId', 'grade.subjectId'])
    .execute();
  return new Map(
    rows.map((row) => [
      getRecordKey(row),
      row.grades.map(([value, weight]) => ({ value, weight })),
    ]),
  );
}

async function findSubjectWarnings(
  context: ActorContext,
  filter: RecordFilter,
): Promise<SubjectWarning[]> {
  const { db, actor } = context;
  const semester = await getSemester(context, filter.semesterId);
  const records = (await listSubjectRecords(context, filter)).filter(
    ({ studentId, final }) => canSeeWholeRecord(actor, studentId) && final !== 'exempt',
  );
  const studentIds = [...new Set(records.map(({ studentId }) => studentId))];
  const [gradesByKey, shares] = await Promise.all([
    loadGrades(db, semester.id, studentIds),
    listSubjectHours(context, semester.id, studentIds),
  ]);
  const sharesByKey = new Map(shares.map((share) => [getRecordKey(share), share]));
  // A subject in which nobody in the class has a grade may be ungraded or assessed in words.
  const getClassSubjectKey = ({ classId, subjectId }: SubjectRecord): string =>
    `${classId}:${subjectId}`;
  const gradedClassSubjects = new Set(
    records.filter((record) => gradesByKey.has(getRecordKey(record))).map(getClassSubjectKey),
  );
  const isDue = isGradeCountDue(semester, actor.today);

  return records.flatMap((record) => {
    const key = getRecordKey(record);
    const warnings = findEarlyWarnings({
      grades: gradesByKey.get(key) ?? [],
      recordedHours: sharesByKey.get(key)?.recordedHours ?? 0,
      missedHours: sharesByKey.get(key)?.missedHours ?? 0,
      areGradesExpected:
        isDue && record.final === null && gradedClassSubjects.has(getClassSubjectKey(record)),
    });
    return warnings.map((warning) => ({ ...record, ...warning }));
  });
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
