import { createError } from '@sis/contract/errors';
import {
  type ClassFigures,
  type Figures,
  getClassOverview,
  getSchoolOverview,
  type SchoolOverview,
} from '@sis/contract/overview';
import { groupBy } from '@sis/rules/collections';
import { sortByName, sortByText } from '@sis/rules/names';
import { isAnyOf } from '../../db/expressions.ts';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { listStudentFigures, type StudentFigures } from '../../system/overview/student-figures.ts';
import { getThresholdHours } from '../attendance/totals.ts';
import { countByWholeGrade } from './grade-counts.ts';

type ClassLabel = Pick<ClassFigures, 'id' | 'name' | 'classTeacherName'>;

export async function listSemesterClasses(
  { db, actor }: ActorContext,
  semesterId: string,
): Promise<ClassLabel[]> {
  const classes = await db
    .selectFrom('class')
    .innerJoin('semester', 'semester.schoolYearId', 'class.schoolYearId')
    .leftJoin('userDirectory as teacher', 'teacher.id', 'class.classTeacherId')
    .select(['class.id', 'class.name', 'teacher.displayName as classTeacherName'])
    .where('semester.id', '=', semesterId)
    .execute();
  return sortByText(classes, ({ name }) => name, actor.country);
}

/** Throws `not_found` unless `classId` belongs to the school year of `semesterId`. */
export async function getSemesterClass(
  context: ActorContext,
  { semesterId, classId }: { semesterId: string; classId: string },
): Promise<ClassLabel> {
  const label = (await listSemesterClasses(context, semesterId)).find(({ id }) => id === classId);
  if (!label) {
    throw createError('not_found');
  }
  return label;
}

function sumField(
  students: StudentFigures[],
  field: 'averageSum' | 'averageCount' | 'recordedHours' | 'excusedHours' | 'unexcusedHours',
): number {
  return students.reduce((sum, student) => sum + student[field], 0);
}

/** Returns the mean of all subject averages of `students`, in hundredths. */
export function computeMeanAverage(students: StudentFigures[]): number | null {
  const averageCount = sumField(students, 'averageCount');
  return averageCount === 0 ? null : Math.round(sumField(students, 'averageSum') / averageCount);
}

/** Students who have left count in the hours and the average, but not as students. */
function sumFigures(
  students: StudentFigures[],
  thresholdHours: number,
): Figures & { studentCount: number } {
  const currentStudents = students.filter(({ hasLeft }) => !hasLeft);
  return {
    averageHundredths: computeMeanAverage(students),
    recordedHours: sumField(students, 'recordedHours'),
    excusedHours: sumField(students, 'excusedHours'),
    unexcusedHours: sumField(students, 'unexcusedHours'),
    studentCount: currentStudents.length,
    atThresholdCount: currentStudents.filter((student) => student.unexcusedHours >= thresholdHours)
      .length,
  };
}

export async function loadSchoolOverview(
  context: ActorContext,
  semesterId: string,
): Promise<SchoolOverview> {
  const [classes, students, thresholdHours] = await Promise.all([
    listSemesterClasses(context, semesterId),
    listStudentFigures(context, { semesterId }),
    getThresholdHours(context.db),
  ]);
  const studentsByClassId = groupBy(students, ({ classId }) => classId);
  return {
    averageHundredths: computeMeanAverage(students),
    classes: classes.map((label) => ({
      ...label,
      ...sumFigures(studentsByClassId.get(label.id) ?? [], thresholdHours),
    })),
  };
}

export const getSchoolOverviewHandler = defineHandler(
  getSchoolOverview,
  ({ semesterId }, context) => loadSchoolOverview(context, semesterId),
);

export const getClassOverviewHandler = defineHandler(getClassOverview, async (input, context) => {
  const { db, actor } = context;
  const [label, students, thresholdHours] = await Promise.all([
    getSemesterClass(context, input),
    listStudentFigures(context, input),
    getThresholdHours(db),
  ]);
  const studentIds = students.map(({ id }) => id);
  const valueCounts = await db
    .selectFrom('grade')
    .select(({ fn }) => ['value', fn.countAll<number>().as('count')])
    .where('semesterId', '=', input.semesterId)
    .where(isAnyOf('studentId', studentIds))
    .groupBy('value')
    .execute();
  return {
    ...label,
    ...sumFigures(students, thresholdHours),
    gradeCounts: countByWholeGrade(valueCounts),
    students: sortByName(students, actor.country).map((student) => ({
      ...student,
      ...sumFigures([student], thresholdHours),
    })),
  };
});
