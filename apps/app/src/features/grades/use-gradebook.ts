import {
  addGrades,
  createAssessment,
  deleteAssessment,
  deleteGrades,
  editAssessment,
  getGradebook,
  type Gradebook,
} from '@sis/contract/grades';
import type { Semester } from '@sis/contract/profile';
import { type Query, useQuery } from '../../sync/use-query.ts';
import { usePendingInputs } from '../../sync/use-queued-command.ts';
import { buildColumns, type Column } from './columns.ts';

export type GradebookStudent = Gradebook['students'][number];

export interface LocalGradebook {
  students: GradebookStudent[];
  columns: Column[];
}

/** Reads a gradebook with this device's unsent commands applied to it. */
export function useGradebook(courseId: string, semester: Semester): Query<LocalGradebook> {
  const { data, ...query } = useQuery(getGradebook, { courseId, semesterId: semester.id });
  const pending = {
    creations: usePendingInputs(createAssessment).filter(
      (input) =>
        input.courseId === courseId &&
        input.date >= semester.startDate &&
        input.date <= semester.endDate,
    ),
    additions: usePendingInputs(addGrades),
    edits: usePendingInputs(editAssessment),
    gradeDeletions: usePendingInputs(deleteGrades),
    deletions: usePendingInputs(deleteAssessment),
  };
  return {
    ...query,
    data: data && { students: data.students, columns: buildColumns(data.assessments, pending) },
  };
}
