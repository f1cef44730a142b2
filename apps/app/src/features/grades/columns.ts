import type {
  addGrades,
  AssessmentDetails,
  createAssessment,
  deleteAssessment,
  deleteGrades,
  editAssessment,
  Gradebook,
} from '@sis/contract/grades';
import type { Input } from '@sis/contract/route';
import { applyEdit } from '@sis/rules/edits';
import type { Mark } from '@sis/rules/grades';

export interface ColumnGrade extends Mark {
  id: string;
  studentId: string;
  isPending?: boolean;
}

/** An assessment as the teacher sees it: the server's data with unsent commands applied. */
export interface Column extends AssessmentDetails {
  id: string;
  gradesByStudent: Map<string, ColumnGrade>;
  isPending: boolean;
}

export interface PendingCommands {
  creations: Input<typeof createAssessment>[];
  additions: Input<typeof addGrades>[];
  edits: Input<typeof editAssessment>[];
  gradeDeletions: Input<typeof deleteGrades>[];
  deletions: Input<typeof deleteAssessment>[];
}

type Assessment = AssessmentDetails & { id: string; grades: ColumnGrade[] };

export function pickDetails({
  title,
  type,
  weight,
  date,
  maxPoints,
}: AssessmentDetails): AssessmentDetails {
  return { title, type, weight, date, maxPoints };
}

function markPending(grade: ColumnGrade): ColumnGrade {
  return { ...grade, isPending: true };
}

/** Each grade id is created, edited and deleted in that order, so the order between routes is known. */
function buildColumn(assessment: Assessment, pending: PendingCommands): Column {
  const isForColumn = ({ assessmentId }: { assessmentId: string }): boolean =>
    assessmentId === assessment.id;
  const edits = pending.edits.filter(isForColumn);
  const addedGrades = pending.additions.filter(isForColumn).flatMap(({ grades }) => grades);
  const deletedIds = pending.gradeDeletions
    .filter(isForColumn)
    .flatMap(({ grades }) => grades.map(({ id }) => id));

  let details = pickDetails(assessment);
  let grades = [...assessment.grades, ...addedGrades.map(markPending)].filter(
    ({ id }) => !deletedIds.includes(id),
  );
  for (const edit of edits) {
    details = edit.details ? applyEdit(details, edit.details) : details;
    grades = grades.map((grade) => {
      const gradeEdit = edit.grades.find(({ id }) => id === grade.id);
      return gradeEdit ? markPending(applyEdit(grade, gradeEdit)) : grade;
    });
  }
  return {
    ...details,
    id: assessment.id,
    gradesByStudent: new Map(grades.map((grade) => [grade.studentId, grade])),
    isPending:
      edits.length > 0 || deletedIds.length > 0 || grades.some(({ isPending }) => isPending),
  };
}

/** Applies `pending` to `assessments`. Its creations must be of the same course and semester. */
export function buildColumns(
  assessments: Gradebook['assessments'],
  pending: PendingCommands,
): Column[] {
  const createdAssessments = pending.creations
    .filter(({ assessmentId }) => !assessments.some(({ id }) => id === assessmentId))
    .map((creation) => ({
      ...creation,
      id: creation.assessmentId,
      grades: creation.grades.map(markPending),
    }));
  return [...assessments, ...createdAssessments]
    .filter(({ id }) => !pending.deletions.some(({ assessmentId }) => assessmentId === id))
    .map((assessment) => buildColumn(assessment, pending))
    .sort((left, right) => Date.parse(left.date) - Date.parse(right.date));
}
