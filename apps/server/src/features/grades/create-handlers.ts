import { addGrades, createAssessment, createGradeError } from '@sis/contract/grades';
import type { Input } from '@sis/contract/route';
import { EMPTY_MARK, pickMark } from '@sis/rules/grades';
import { insertRows } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { listCourseRoster } from '../directory/roster.ts';
import { announceGrades } from './announce-grades.ts';
import {
  assertDistinctStudents,
  assertValidResults,
  assertValuesAllowed,
  type AssessmentRow,
  getAssessmentKeys,
  lockAssessment,
} from './assessments.ts';
import { getDisplayNames, reportGradeConflicts, resolveGradeEdit } from './conflicts.ts';
import { updateGrades } from './update-grades.ts';

type NewGrades = Input<typeof addGrades>['grades'];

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

async function insertGrades(
  context: ActorContext,
  assessment: AssessmentRow,
  grades: NewGrades,
): Promise<void> {
  const { db, actor, madeAt } = context;
  const { schoolId, courseId, subjectId, semesterId } = assessment;
  const roster = await listCourseRoster(context, courseId, assessment.date);
  const classIdsByStudent = new Map(roster.map(({ id, classId }) => [id, classId]));
  const sharedColumns = {
    schoolId,
    courseId,
    subjectId,
    semesterId,
    assessmentId: assessment.id,
    updatedBy: actor.userId,
    updatedAt: madeAt,
  };

  const rows = [];
  for (const grade of grades) {
    const classId = classIdsByStudent.get(grade.studentId);
    if (classId === undefined) {
      const names = await getDisplayNames(db, [grade.studentId]);
      throw createGradeError('student_not_in_course', {
        params: { studentName: names.get(grade.studentId) ?? '' },
      });
    }
    rows.push({ ...grade, ...sharedColumns, classId });
  }
  await insertRows(db, 'grade', rows).execute();
}

export const createAssessmentHandler = defineHandler(
  createAssessment,
  async ({ assessmentId, courseId, grades, ...details }, context) => {
    const { db, actor, madeAt } = context;
    await validateNewGrades(db, grades, details.maxPoints);
    const keys = await getAssessmentKeys(db, courseId, details.date);
    const assessment = await db
      .insertInto('assessment')
      .values({
        ...details,
        ...keys,
        schoolId: actor.schoolId,
        id: assessmentId,
        courseId,
        teacherId: actor.userId,
        updatedBy: actor.userId,
        updatedAt: madeAt,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await insertGrades(context, assessment, grades);
    const studentIds = grades.map(({ studentId }) => studentId);
    await announceGrades(context, { courseId, studentIds, insertedGrades: grades });
    return { conflicts: [] };
  },
);

export const addGradesHandler = defineHandler(
  addGrades,
  async ({ assessmentId, grades }, context) => {
    const assessment = await lockAssessment(context, assessmentId);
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
    const insertedGrades = grades.filter(({ studentId }) => !gradesByStudent.has(studentId));
    await insertGrades(context, assessment, insertedGrades);
    await announceGrades(context, {
      courseId: assessment.courseId,
      studentIds: grades.map(({ studentId }) => studentId),
      insertedGrades,
      edits: resolutions,
    });
    return { conflicts: await reportGradeConflicts(context, assessment, resolutions) };
  },
);
