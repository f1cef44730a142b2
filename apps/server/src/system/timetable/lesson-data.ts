import type { Period, ResolvedLesson } from '@sis/contract/lessons';
import type { IsoDate } from '@sis/rules/dates';
import { type Compilable, type RawBuilder, sql } from 'kysely';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';

/** A timetable entry on one of its dates. */
export interface Occurrence {
  entryId: string;
  date: IsoDate;
  courseId: string;
  periodId: string;
  isAdded: boolean;
  note: string;
}

export interface LessonChange {
  entryId: string;
  date: IsoDate;
  kind: 'cancelled' | 'substitute' | 'room';
  teacherId: string | null;
  roomId: string | null;
  note: string;
}

/** Lessons repeat courses, teachers and rooms, so each of those is loaded and sent once. */
export interface LessonData {
  lessons: (Occurrence & { semesterId: string; teacherIds: string[]; roomIds: string[] })[];
  changes: LessonChange[];
  courses: ({ id: string } & Pick<
    ResolvedLesson,
    'subjectId' | 'subjectName' | 'subjectCode' | 'audienceName'
  >)[];
  periods: Period[];
  teachers: ResolvedLesson['teachers'];
  rooms: ResolvedLesson['rooms'];
}

/** Compiles `query` with the policies of its own handle, for use inside an unscoped statement. */
function toScopedSubquery(query: Compilable): RawBuilder<unknown> {
  const { sql: text, parameters } = query.compile();
  const fragments = text.split(/\$\d+/);
  const values = [...text.matchAll(/\$(\d+)/g)].map(
    ([, position]) => parameters[Number(position) - 1],
  );
  return sql(Object.assign(fragments, { raw: fragments }), ...values);
}

/**
 * Selects those of `occurrences` that fall on a school day, with their changes and names, as the
 * JSON text of `LessonData`. The scoped query `occurrences` alone decides which lessons are read.
 * The rest is data that everyone in their school may read.
 */
export function selectLessonData(
  db: Database,
  occurrences: Compilable<Occurrence & { schoolId: string }>,
): Compilable<{ json: string }> {
  const query = sql<{ json: string }>`
    with lesson as materialized (
      select
        occurrence.*,
        semester.id as semester_id,
        array(
          select teacher_id from sis.entry_teacher
          where school_id = occurrence.school_id and entry_id = occurrence.entry_id) as teacher_ids,
        array(
          select room_id from sis.entry_room
          where school_id = occurrence.school_id and entry_id = occurrence.entry_id) as room_ids
      from (${toScopedSubquery(occurrences)}) occurrence
      join sis.period on period.school_id = occurrence.school_id and period.id = occurrence.period_id
      join sis.semester on semester.school_id = occurrence.school_id
        and semester.school_year_id = period.school_year_id
        and occurrence.date between semester.start_date and semester.end_date
      where not exists (
        select from sis.free_day
        where school_id = occurrence.school_id and occurrence.date between from_date and to_date)
    ),
    extent as materialized (
      select array_agg(distinct school_id) as school_ids, min(date) as from_date, max(date) as to_date,
        array_agg(distinct entry_id) as entry_ids, array_agg(distinct course_id) as course_ids,
        array_agg(distinct period_id) as period_ids
      from lesson
    ),
    change as materialized (
      select entry_id as "entryId", date, kind, substitute_teacher_id as "teacherId",
        room_id as "roomId", note
      from extent, sis.timetable_change
      where school_id = any(school_ids) and entry_id = any(entry_ids)
        and date between from_date and to_date
    )
    select json_build_object(
      'lessons', array(select item from (
        select entry_id as "entryId", date, course_id as "courseId", period_id as "periodId",
          semester_id as "semesterId", is_added as "isAdded", note,
          teacher_ids as "teacherIds", room_ids as "roomIds"
        from lesson) item),
      'changes', array(select change from change order by kind),
      'courses', array(select item from (
        select id, subject_id as "subjectId", subject_name as "subjectName",
          subject_code as "subjectCode", audience_name as "audienceName"
        from sis.course_label
        where school_id = any(school_ids) and id = any(course_ids)) item),
      'periods', array(select item from (
        select id, number, label,
          left(start_time::text, 5) as "startTime", left(end_time::text, 5) as "endTime"
        from sis.period
        where school_id = any(school_ids) and id = any(period_ids)) item),
      'teachers', array(select item from (
        select id, display_name as name,
          coalesce(nullif(short_code, ''), left(family_name, 3)) as "shortName"
        from sis.user
        where id = any(array(
          select unnest(teacher_ids) from lesson union select "teacherId" from change))) item),
      'rooms', array(select item from (
        select id, name from sis.room
        where school_id = any(school_ids) and id = any(array(
          select unnest(room_ids) from lesson union select "roomId" from change))) item)
    )::text as json
    from extent`;
  return { compile: () => query.compile(getSystemDatabase(db)) };
}
