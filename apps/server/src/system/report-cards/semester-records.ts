import type { ConductRecord } from '@sis/contract/report-cards-schemas';
import type { IsoDate } from '@sis/rules/dates';
import type { WeightedGrade } from '@sis/rules/grades';
import { DEFAULT_CONDUCT, type Sex, type SubjectResult } from '@sis/rules/results';
import { type RawBuilder, sql } from 'kysely';
import type { Actor } from '../../access/actor.ts';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';

// A teacher's scope hides what a student got in another class or course, and totals without it
// would be wrong. Callers must check that the actor may see the classes or courses of the filter.

export interface RecordContext {
  db: Database;
  actor: Pick<Actor, 'schoolId' | 'today'>;
}

/** Without `classIds` and `courseIds` it selects the whole school. */
export interface RecordFilter {
  semesterId: string;
  classIds?: readonly string[];
  courseIds?: readonly string[];
}

export interface StudentRecord extends ConductRecord {
  studentId: string;
  classId: string;
  className: string;
  yearLevel: number | null;
  classTeacherName: string | null;
  givenName: string;
  familyName: string;
  birthDate: IsoDate | null;
  sex: Sex | null;
  excusedHours: number;
  unexcusedHours: number;
}

/** One subject of one student. */
export interface SubjectRecord {
  studentId: string;
  classId: string;
  subjectId: string;
  courseIds: string[];
  final: SubjectResult | null;
  verbalText: string;
}

/**
 * Selects the students who get a report card: those enrolled on the semester's day that is nearest
 * to today, and those who left earlier with a final result, as school leavers do.
 */
function selectRoster({ actor }: RecordContext, filter: RecordFilter): RawBuilder<unknown> {
  const { semesterId, classIds, courseIds } = filter;
  const isOfStudent = sql`
    school_id = ${actor.schoolId} and semester_id = ${semesterId} and student_id = latest.student_id`;
  const isInCourseAudience = sql`class_id in (
    select class_id from sis.course_audience
    where school_id = ${actor.schoolId} and course_id = any(${courseIds}))`;
  return sql`
    select school_id, student_id, class_id, least(valid_to, roster_date) as last_date
    from (
      select distinct on (student_id) enrollment.*, roster_date
      from sis.semester
      cross join greatest(start_date, least(end_date, ${actor.today}::date)) roster_date
      join sis.enrollment on enrollment.school_id = semester.school_id
        and greatest(valid_from, start_date) <= least(valid_to, roster_date)
      join sis.class on class.school_id = semester.school_id and class.id = enrollment.class_id
        and class.school_year_id = semester.school_year_id
      where semester.school_id = ${actor.schoolId} and semester.id = ${semesterId}
      order by student_id, valid_from desc
    ) latest
    where ${classIds ? sql`class_id = any(${classIds})` : sql`true`}
      and ${courseIds ? isInCourseAudience : sql`true`}
      and (coalesce(valid_to, 'infinity') >= roster_date
        or exists (select from sis.final_grade where ${isOfStudent})
        or exists (select from sis.report_card where ${isOfStudent}))`;
}

export async function listStudentRecords(
  context: RecordContext,
  filter: Omit<RecordFilter, 'courseIds'>,
): Promise<StudentRecord[]> {
  const { rows } = await sql<StudentRecord>`
    select
      roster.student_id, roster.class_id, class.name as class_name, class.year_level,
      teacher.display_name as class_teacher_name,
      student.given_name, student.family_name, student.birth_date, student.sex,
      case when record.student_id is null then ${DEFAULT_CONDUCT} else record.conduct end as conduct,
      coalesce(record.measures, '[]') as measures,
      hours.*
    from (${selectRoster(context, filter)}) roster
    join sis.user student on student.school_id = roster.school_id and student.id = roster.student_id
    join sis.class on class.school_id = roster.school_id and class.id = roster.class_id
    left join sis.user teacher
      on teacher.school_id = class.school_id and teacher.id = class.class_teacher_id
    left join sis.conduct_record record on record.school_id = roster.school_id
      and record.semester_id = ${filter.semesterId} and record.student_id = roster.student_id
    cross join lateral (
      select
        count(*) filter (where is_excused) as excused_hours,
        count(*) filter (where not is_excused) as unexcused_hours
      from sis.resolved_attendance
      where school_id = roster.school_id and student_id = roster.student_id
        and semester_id = ${filter.semesterId} and status = 'absent'
    ) hours`.execute(getSystemDatabase(context.db));
  return rows;
}

/** Selects the subjects that each student attends on their last day, or has a final result in. */
export function selectSubjectRecords(
  context: RecordContext,
  filter: RecordFilter,
): RawBuilder<SubjectRecord> {
  const { schoolId } = context.actor;
  const { semesterId, courseIds } = filter;
  return sql`
    with roster as materialized (${selectRoster(context, filter)}),
    audience as materialized (
      select class_id, group_id, course_id, subject_id
      from sis.course_audience
      join sis.course on course.school_id = ${schoolId} and course.id = course_id
      where course_audience.school_id = ${schoolId}
        and class_id = any(array(select distinct class_id from roster))
    ),
    class_subject as materialized (
      select class_id, subject_id, array_agg(distinct course_id) as course_ids,
        bool_or(group_id is not null) as has_groups
      from audience
      group by class_id, subject_id
    ),
    -- Only the subjects that are taught in groups need an aggregate for each student.
    attended as (
      select student_id, class_id, subject_id, course_ids
      from roster join class_subject using (class_id)
      where not has_groups
      union all
      select student_id, class_id, subject_id, array_agg(distinct course_id)
      from class_subject join audience using (class_id, subject_id) join roster using (class_id)
      where has_groups and (group_id is null or exists (
        select from sis.group_member member
        where member.school_id = ${schoolId} and member.student_id = roster.student_id
          and member.group_id = audience.group_id
          and last_date between valid_from and coalesce(valid_to, 'infinity')))
      group by student_id, class_id, subject_id
    ),
    confirmed as (
      select student_id, class_id, subject_id, course_id, final, verbal_text
      from roster cross join lateral (
        select subject_id, course_id, final, verbal_text from sis.final_grade
        where school_id = ${schoolId} and semester_id = ${semesterId} and student_id = roster.student_id
        -- Keeps this a lookup for each student while the statistics know no result of the semester.
        offset 0
      ) result
    )
    select * from (
      select student_id, class_id, subject_id, coalesce(course_ids, array[course_id]) as course_ids,
        final, coalesce(verbal_text, '') as verbal_text
      from attended full join confirmed using (student_id, class_id, subject_id)
    ) subject
    where ${courseIds ? sql`course_ids && ${courseIds}::uuid[]` : sql`true`}`;
}

export async function listSubjectRecords(
  context: RecordContext,
  filter: RecordFilter,
): Promise<SubjectRecord[]> {
  const { rows } = await selectSubjectRecords(context, filter).execute(
    getSystemDatabase(context.db),
  );
  return rows;
}

export interface GradeTotal extends WeightedGrade {
  studentId: string;
  subjectId: string;
}

/** Sums the weights of the running grades behind `records` by student, subject and value. */
export async function listGradeTotals(
  { db, actor }: RecordContext,
  semesterId: string,
  records: readonly SubjectRecord[],
): Promise<GradeTotal[]> {
  const studentIds = [...new Set(records.map(({ studentId }) => studentId))];
  const subjectIds = [...new Set(records.map(({ subjectId }) => subjectId))];
  const { rows } = await sql<GradeTotal>`
    select grade.student_id, grade.subject_id, grade.value, sum(assessment.weight) as weight
    from sis.grade
    join sis.assessment
      on assessment.school_id = grade.school_id and assessment.id = grade.assessment_id
    where grade.school_id = ${actor.schoolId} and grade.semester_id = ${semesterId}
      and grade.student_id in (select unnest(${studentIds}::uuid[]))
      and grade.subject_id = any(${subjectIds})
    group by grade.student_id, grade.subject_id, grade.value`.execute(getSystemDatabase(db));
  return rows;
}
