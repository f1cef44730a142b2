import type { Conflict } from '@sis/contract/commands';
import { createError } from '@sis/contract/errors';
import {
  addGrades,
  type AssessmentDetails,
  createAssessment,
  createGradeError,
} from '@sis/contract/grades';
import type { Input } from '@sis/contract/route';
import { listChangedKeys } from '@sis/rules/edits';
import { EMPTY_MARK, pickMark } from '@sis/rules/grades';
import type { Insertable } from 'kysely';
import { prepareInsert } from '../../access/prepare-insert.ts';
import { prepareQuery } from '../../access/prepare-query.ts';
import type { Database, Tables } from '../../db/tables.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { describeOffRosterValues } from '../directory/off-roster-conflicts.ts';
import { listCourseRoster } from '../directory/roster.ts';
import { announceGrades } from './announce-grades.ts';
import {
  assertDistinctStudents,
  assertValidResults,
  assertValuesAllowed,
  type AssessmentRow,
  getAssessmentKeys,
  lockAssessment,
  type LockedAssessment,
} from './assessments.ts';
import { describeMark, reportGradeConflicts, resolveGradeEdit } from './conflicts.ts';
import { updateGrades } from './update-grades.ts';

type NewGrades = Input<typeof addGrades>['grades'];

const insertAssessment = prepareQuery((db, assessment: Insertable<Tables['assessment']>) =>
  db
    .insertInto('assessment')
    .values(assessment)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll(),
);

const insertGradeRows = prepareInsert(
  'grade',
  ['schoolId', 'courseId', 'subjectId', 'semesterId', 'assessmentId', 'updatedBy', 'updatedAt'],
  ['id', 'studentId', 'classId', 'value', 'points', 'note'],
);

async function validateNewGrades(
  db: Database,
  grades: NewGrades,
  maxPoints: number | null,
): Promise<void> {
  assertDistinctStudents(grades);
  assertValidResults(grades, maxPoints);
  await assertValuesAllowed(
    db,
    grades.map(({ value }) => value),
  );
}

/** Inserts the grades of the students on the roster, and reports the others. */
async function insertGrades(
  context: ActorContext,
  assessment: AssessmentRow,
  grades: NewGrades,
): Promise<{ insertedGrades: NewGrades; conflicts: Conflict[] }> {
  const { db, actor, madeAt } = context;
  const { schoolId, courseId, subjectId, semesterId } = assessment;
  const roster = await listCourseRoster(context, courseId, assessment.date);
  const classIdsByStudent = new Map(roster.map(({ id, classId }) => [id, classId]));
  const sharedValues = {
    schoolId,
    courseId,
    subjectId,
    semesterId,
    assessmentId: assessment.id,
    updatedBy: actor.userId,
    updatedAt: madeAt,
  };

  const rows = [];
  const offRosterValues = [];
  for (const grade of grades) {
    const { studentId } = grade;
    const classId = classIdsByStudent.get(studentId);
    if (classId === undefined) {
      offRosterValues.push({ studentId, ownValue: describeMark(grade, assessment.maxPoints) });
    } else {
      rows.push({ ...grade, classId });
    }
  }
  await insertGradeRows(db, sharedValues, rows);
  return {
    insertedGrades: rows,
    conflicts: await describeOffRosterValues(db, 'grade', offRosterValues),
  };
}

function assertAnyStudentOnRoster(grades: NewGrades, offRosterConflicts: Conflict[]): void {
  if (offRosterConflicts.length === grades.length) {
    throw createGradeError('student_not_in_course', {
      params: { studentName: offRosterConflicts[0]?.studentName ?? '' },
    });
  }
}

async function mergeGrades(
  context: ActorContext,
  assessment: LockedAssessment,
  grades: NewGrades,
): Promise<{ conflicts: Conflict[] }> {
  const { gradesByStudent } = assessment;
  await validateNewGrades(context.db, grades, assessment.maxPoints);

  // A student has one grade in an assessment, so a second one competes with the first.
  const resolutions = grades.flatMap((grade) => {
    const stored = gradesByStudent.get(grade.studentId);
    return stored
      ? resolveGradeEdit(context, stored, { seen: EMPTY_MARK, edited: pickMark(grade) })
      : [];
  });
  await updateGrades(context, resolutions);
  const newGrades = grades.filter(({ studentId }) => !gradesByStudent.has(studentId));
  const { insertedGrades, conflicts } = await insertGrades(context, assessment, newGrades);
  assertAnyStudentOnRoster(grades, conflicts);
  await announceGrades(context, {
    courseId: assessment.courseId,
    studentIds: grades.map(({ studentId }) => studentId),
    insertedGrades,
    edits: resolutions,
  });
  const editConflicts = await reportGradeConflicts(context, assessment, resolutions);
  return { conflicts: [...conflicts, ...editConflicts] };
}

export const createAssessmentHandler = defineHandler(
  createAssessment,
  async ({ assessmentId, courseId, grades, ...details }, context) => {
    const { db, actor, madeAt } = context;
    await validateNewGrades(db, grades, details.maxPoints);
    const keys = await getAssessmentKeys(db, courseId, details.date);
    const [assessment] = await insertAssessment(db, {
      ...details,
      ...keys,
      schoolId: actor.schoolId,
      id: assessmentId,
      courseId,
      teacherId: actor.userId,
      updatedBy: actor.userId,
      updatedAt: madeAt,
    });
    // Two people can each save the first grades under the id of one assignment or planned test.
    if (!assessment) {
      const stored = await lockAssessment(context, assessmentId);
      if (
        stored.courseId !== courseId ||
        listChangedKeys<AssessmentDetails>({ seen: stored, edited: details }).length > 0
      ) {
        throw createError('already_exists');
      }
      return mergeGrades(context, stored, grades);
    }
    const { insertedGrades, conflicts } = await insertGrades(context, assessment, grades);
    assertAnyStudentOnRoster(grades, conflicts);
    const studentIds = insertedGrades.map(({ studentId }) => studentId);
    await announceGrades(context, { courseId, studentIds, insertedGrades });
    return { conflicts };
  },
);

export const addGradesHandler = defineHandler(
  addGrades,
  async ({ assessmentId, grades }, context) =>
    mergeGrades(context, await lockAssessment(context, assessmentId), grades),
);
