import { attendsCourse } from '@sis/contract/grades';
import type { Column } from '../columns.ts';
import type { GradebookStudent, LocalGradebook } from '../use-gradebook.ts';
import type { Direction } from './cell-input.tsx';

export interface CellAddress {
  studentId: string;
  columnId: string;
}

export function isCellAvailable(student: GradebookStudent, column: Column): boolean {
  return column.gradesByStudent.has(student.id) || attendsCourse(student, column.date);
}

/** Returns the nearest available cell in `direction`, or undefined at the edge of the table. */
export function findNextCell(
  gradebook: LocalGradebook,
  from: CellAddress,
  direction: Direction,
): CellAddress | undefined {
  const { students, columns } = gradebook;
  const student =
    students[students.findIndex(({ id }) => id === from.studentId) + direction.rowStep];
  const column =
    columns[columns.findIndex(({ id }) => id === from.columnId) + direction.columnStep];
  if (!student || !column) {
    return undefined;
  }
  const address = { studentId: student.id, columnId: column.id };
  return isCellAvailable(student, column) ? address : findNextCell(gradebook, address, direction);
}
