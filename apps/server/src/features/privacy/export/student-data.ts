import { sql } from 'kysely';
import { isAnyOf } from '../../../db/expressions.ts';
import type { Database } from '../../../db/tables.ts';
import type { PersonalData } from './render-html.ts';

export async function loadStudentData(db: Database, studentIds: string[]): Promise<PersonalData> {
  const students = db
    .selectFrom('userDirectory as student')
    .select('student.displayName as name')
    .where(isAnyOf('student.id', studentIds))
    .orderBy('student.id');
  return {
    enrollments: await students
      .innerJoin('enrollment', 'enrollment.studentId', 'student.id')
      .innerJoin('class', 'class.id', 'enrollment.classId')
      .select(['class.name as className', 'validFrom as fromDate', 'validTo as toDate'])
      .orderBy('validFrom')
      .execute(),
    grades: await students
      .innerJoin('grade', 'grade.studentId', 'student.id')
      .innerJoin('assessment', 'assessment.id', 'grade.assessmentId')
      .innerJoin('subject', 'subject.id', 'grade.subjectId')
      .select([
        'date',
        'subject.name as subjectName',
        'title',
        'value as grade',
        'points',
        'weight',
        'note',
      ])
      .orderBy('date')
      .execute(),
    attendance: await students
      .innerJoin('resolvedAttendance as attendance', 'attendance.studentId', 'student.id')
      .innerJoin('courseLabel', 'courseLabel.id', 'attendance.courseId')
      .select(['date', 'periodLabel as period', 'subjectName'])
      .select(
        sql<string>`case when is_excused then 'excused' else attendance.status::text end`.as(
          'state',
        ),
      )
      .select('lateMinutes')
      .where(sql<boolean>`attendance.status <> 'present'`)
      .orderBy('date')
      .orderBy('periodNumber')
      .execute(),
    excuses: await students
      .innerJoin('excuse', 'excuse.studentId', 'student.id')
      .select(['fromDate', 'toDate', 'reason', 'state', 'rejectReason'])
      .orderBy('fromDate')
      .execute(),
    submissions: await students
      .innerJoin('submission', 'submission.studentId', 'student.id')
      .innerJoin('assignment', 'assignment.id', 'submission.assignmentId')
      .innerJoin('courseLabel', 'courseLabel.id', 'assignment.courseId')
      .select(['submittedAt as date', 'subjectName', 'title'])
      .orderBy('submittedAt')
      .execute(),
  };
}
