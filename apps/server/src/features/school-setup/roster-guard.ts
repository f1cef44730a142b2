import { isAnyOf, isRowValidOn, selectArray } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';

interface OffRosterCount {
  studentId: string;
  displayName: string;
  recordCount: number;
}

/** Counts, for each student, the marks and grades on whose date they are not on the course's roster. */
function countOffRosterRecords(db: Database, courseIds: string[]): Promise<OffRosterCount[]> {
  // Attendance is indexed by entry, not by course.
  const entryIds = db
    .selectFrom('timetableEntry')
    .select('id')
    .where(isAnyOf('courseId', courseIds));
  const marks = db
    .selectFrom('attendance')
    .select(['courseId', 'studentId', 'date'])
    .where('entryId', '=', ({ fn }) => fn.any(selectArray(entryIds)));
  const grades = db
    .selectFrom('assessment')
    .innerJoin('grade', 'grade.assessmentId', 'assessment.id')
    .select(['assessment.courseId', 'grade.studentId', 'assessment.date'])
    .where(isAnyOf('assessment.courseId', courseIds));
  const finalGrades = db
    .selectFrom('finalGrade')
    .innerJoin('semester', 'semester.id', 'finalGrade.semesterId')
    .select(['courseId', 'studentId', 'semester.endDate as date'])
    .where(isAnyOf('courseId', courseIds));
  return db
    .selectFrom(marks.unionAll(grades).unionAll(finalGrades).as('record'))
    .innerJoin('userDirectory as student', 'student.id', 'record.studentId')
    .select(['record.studentId', 'student.displayName'])
    .select((eb) => eb.fn.countAll<number>().as('recordCount'))
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('courseStudent as roster')
            .select('roster.studentId')
            .whereRef('roster.courseId', '=', 'record.courseId')
            .whereRef('roster.studentId', '=', 'record.studentId')
            .where(isRowValidOn('roster', eb.ref('record.date'))),
        ),
      ),
    )
    .groupBy(['record.studentId', 'student.displayName'])
    .execute();
}

/**
 * Runs `changeRosters` and returns the name of a student whose marks or grades in `courseIds` it
 * has hidden. The caller holds `lockSemesters`, and throws to roll the change back.
 */
export async function findStudentLosingRecords(
  db: Database,
  courseIds: string[],
  changeRosters: () => Promise<void>,
): Promise<string | undefined> {
  const countsBefore = new Map(
    (await countOffRosterRecords(db, courseIds)).map((row) => [row.studentId, row.recordCount]),
  );
  await changeRosters();
  const rowsAfter = await countOffRosterRecords(db, courseIds);
  return rowsAfter.find(
    ({ studentId, recordCount }) => recordCount > (countsBefore.get(studentId) ?? 0),
  )?.displayName;
}
