import { deleteAssessment, deleteGrades } from '@sis/contract/grades';
import type { Input } from '@sis/contract/route';
import { EMPTY_MARK } from '@sis/rules/grades';
import { isAnyOf } from '../../db/expressions.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { announceGrades } from './announce-grades.ts';
import { type GradeRow, lockAssessment } from './assessments.ts';
import { type GradeResolution, reportGradeConflicts, resolveGradeEdit } from './conflicts.ts';

/** Deletes those of `storedGrades` that were not changed after the command was made. */
async function deleteStoredGrades(
  context: ActorContext,
  courseId: string,
  storedGrades: GradeRow[],
  seenGrades: Input<typeof deleteGrades>['grades'],
): Promise<GradeResolution[]> {
  const seenByStudent = new Map(seenGrades.map(({ studentId, seen }) => [studentId, seen]));
  const resolutions = storedGrades.map((stored) =>
    resolveGradeEdit(context, stored, {
      seen: seenByStudent.get(stored.studentId) ?? EMPTY_MARK,
      edited: EMPTY_MARK,
    }),
  );
  const gradeIds = resolutions.filter(({ isApplied }) => isApplied).map(({ gradeId }) => gradeId);
  await context.db.deleteFrom('grade').where(isAnyOf('id', gradeIds)).execute();
  const studentIds = storedGrades.map(({ studentId }) => studentId);
  await announceGrades(context, { courseId, studentIds });
  return resolutions;
}

export const deleteGradesHandler = defineHandler(
  deleteGrades,
  async ({ assessmentId, grades }, context) => {
    const assessment = await lockAssessment(context, assessmentId);
    const storedGrades = grades.flatMap(
      ({ studentId }) => assessment.gradesByStudent.get(studentId) ?? [],
    );
    const resolutions = await deleteStoredGrades(
      context,
      assessment.courseId,
      storedGrades,
      grades,
    );
    return { conflicts: await reportGradeConflicts(context, assessment, resolutions) };
  },
);

export const deleteAssessmentHandler = defineHandler(
  deleteAssessment,
  async ({ assessmentId, grades }, context) => {
    const assessment = await lockAssessment(context, assessmentId);
    const resolutions = await deleteStoredGrades(
      context,
      assessment.courseId,
      [...assessment.gradesByStudent.values()],
      grades,
    );
    if (resolutions.every(({ isApplied }) => isApplied)) {
      await context.db.deleteFrom('assessment').where('id', '=', assessmentId).execute();
    }
    return { conflicts: await reportGradeConflicts(context, assessment, resolutions) };
  },
);
