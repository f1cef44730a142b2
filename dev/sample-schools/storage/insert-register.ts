import { groupBy } from '@sis/rules/collections';
import type { Database } from '@sis/server/db/tables';
import { sql } from 'kysely';
import type { SampleYear } from '../model.ts';
import { bindSchoolInsert, type InsertSchoolRows } from './insert-school-rows.ts';

/** PostgreSQL expands each stored lesson to its roster, so the "present" rows are never sent. */
async function insertAttendance(db: Database, schoolId: string, year: SampleYear): Promise<void> {
  const rostersByCourseId = Object.fromEntries(
    year.courses.map(({ id, classId, students }) => [
      id,
      students.map((student) => ({ student_id: student.id, class_id: classId })),
    ]),
  );
  const marksByLesson = groupBy(year.marks, ({ lesson }) => `${lesson.entry.id}/${lesson.date}`);
  const marksByLessonAndStudent = Object.fromEntries(
    [...marksByLesson].map(([lessonKey, marks]) => [
      lessonKey,
      Object.fromEntries(
        marks.map(({ studentId, status, lateMinutes }) => [studentId, { status, lateMinutes }]),
      ),
    ]),
  );
  await sql`
    with marked_lesson as materialized (
      select *, ${JSON.stringify(marksByLessonAndStudent)}::jsonb -> (entry_id || '/' || date) as marks
      from sis.lesson
      where school_id = ${schoolId} and date between ${year.startDate} and ${year.endDate}
      order by updated_at
    )
    insert into sis.attendance (
      school_id, entry_id, date, course_id, period_id, semester_id, updated_by, updated_at,
      student_id, class_id, status, late_minutes
    )
    select
      school_id, entry_id, date, course_id, period_id, semester_id, updated_by, updated_at,
      student_id, class_id,
      coalesce(marks -> student_id::text ->> 'status', 'present')::sis.recorded_status,
      (marks -> student_id::text ->> 'lateMinutes')::smallint
    from marked_lesson
    cross join lateral jsonb_to_recordset(${JSON.stringify(rostersByCourseId)}::jsonb -> course_id::text)
      as roster (student_id uuid, class_id uuid)
  `.execute(db);
}

async function insertGrades(insert: InsertSchoolRows, { assessments }: SampleYear): Promise<void> {
  const rows = assessments.map(({ lesson, grades, ...assessment }) => {
    const { id: courseId, classId, subject, teacher } = lesson.entry.course;
    const sharedColumns = {
      courseId,
      subjectId: subject.id,
      semesterId: lesson.semesterId,
      updatedBy: teacher.id,
      updatedAt: lesson.endsAt.toISOString(),
    };
    return {
      assessmentRow: { ...assessment, ...sharedColumns, teacherId: teacher.id, date: lesson.date },
      gradeRows: grades.map((grade) => ({
        ...grade,
        ...sharedColumns,
        assessmentId: assessment.id,
        classId,
      })),
    };
  });
  await insert(
    'assessment',
    rows.map(({ assessmentRow }) => assessmentRow),
  );
  await insert(
    'grade',
    rows.flatMap(({ gradeRows }) => gradeRows),
  );
}

export async function insertRegister(
  db: Database,
  schoolId: string,
  year: SampleYear,
): Promise<void> {
  const insert = bindSchoolInsert(db, schoolId);
  const lessonRows = year.lessons
    .filter(({ isRecorded }) => isRecorded)
    .map(({ entry, date, semesterId, topic, number, teacherId, endsAt }) => ({
      entryId: entry.id,
      date,
      courseId: entry.course.id,
      periodId: entry.period.id,
      semesterId,
      topic,
      number,
      updatedBy: teacherId,
      updatedAt: endsAt,
    }));
  const excusedRangeRows = year.absences
    .filter(({ isExcused }) => isExcused)
    .map(({ id, student, semesterId, fromDate, toDate, toPeriod }) => ({
      id,
      studentId: student.id,
      semesterId,
      fromDate,
      toDate,
      toPeriod,
    }));
  await insert('lesson', lessonRows);
  await insertAttendance(db, schoolId, year);
  await insert('excusedRange', excusedRangeRows);
  await insertGrades(insert, year);
}
