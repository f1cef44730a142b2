import { createError } from '@sis/contract/errors';
import type { ResolvedLesson } from '@sis/contract/lessons';
import type { LessonKey } from '@sis/contract/timetable';
import type { IsoDate } from '@sis/rules/dates';
import { type AliasedRawBuilder, sql } from 'kysely';
import type { Database } from '../../db/tables.ts';
import { buildLessonCondition, lessonBuilder, type LessonFilter } from './lesson-filter.ts';

type Teachers = ResolvedLesson['teachers'];
type Rooms = ResolvedLesson['rooms'];

/** The SQL form of the week patterns of `occursOn`. A test keeps the two in agreement. */
const matchesWeekPattern = sql<boolean>`
  case entry.week_pattern
    when 'every' then true
    when 'odd' then extract(week from occurrence.date) % 2 = 1
    when 'even' then extract(week from occurrence.date) % 2 = 0
    when 'cycle' then substr(entry.cycle_mask, 1 + (
      (occurrence.date - entry.weekday + 1 - date_trunc('week', entry.cycle_start_date)::date) / 7
        % length(entry.cycle_mask) + length(entry.cycle_mask)) % length(entry.cycle_mask), 1) = '1'
  end`;

const isSchoolDay = lessonBuilder.not(
  lessonBuilder.exists(
    lessonBuilder
      .selectFrom('freeDay')
      .where(
        sql<boolean>`free_day.school_id = entry.school_id and occurrence.date between from_date and to_date`,
      ),
  ),
);

const teacherList = sql<Teachers | null>`
  json_agg(json_build_object(
    'id', teacher.id,
    'name', teacher.display_name,
    'shortName', coalesce(nullif(teacher.short_code, ''), left(teacher.family_name, 3))
  ) order by teacher.family_name, teacher.id) filter (where teacher.id is not null)`;

const roomList = sql<Rooms | null>`
  json_agg(json_build_object('id', room.id, 'name', room.name) order by room.name)
    filter (where room.id is not null)`;

const regularTeachers = lessonBuilder
  .selectFrom('entryTeacher')
  .innerJoin('userDirectory as teacher', 'teacher.id', 'entryTeacher.teacherId')
  .select(teacherList.as('teachers'))
  .whereRef('entryTeacher.entryId', '=', 'entry.id')
  .as('regularTeachers');

const regularRooms = lessonBuilder
  .selectFrom('entryRoom')
  .innerJoin('room', 'room.id', 'entryRoom.roomId')
  .select(roomList.as('rooms'))
  .whereRef('entryRoom.entryId', '=', 'entry.id')
  .as('regularRooms');

/** Aggregates the changes of one lesson, at most one of each kind, into exactly one row. */
const changeSummary = lessonBuilder
  .selectFrom('timetableChange as change')
  .leftJoin('userDirectory as teacher', 'teacher.id', 'change.substituteTeacherId')
  .leftJoin('room', 'room.id', 'change.roomId')
  .select([
    sql<boolean | null>`bool_or(change.kind = 'cancelled')`.as('isCancelled'),
    sql<string | null>`string_agg(distinct nullif(change.note, ''), ' · ')`.as('changeNote'),
    teacherList.as('substitutes'),
    roomList.as('changedRooms'),
  ])
  .whereRef('change.entryId', '=', 'entry.id')
  .whereRef('change.date', '=', 'occurrence.date')
  .as('changeSummary');

/** Lists the dates in the range on which the entry is valid and that fall on its weekday. */
function selectOccurrences({
  fromDate,
  toDate,
}: LessonFilter): AliasedRawBuilder<{ date: IsoDate }, 'occurrence'> {
  return sql<{ date: IsoDate }>`(
    select first_date + day_offset as date
    from (select greatest(${fromDate}::date, entry.valid_from) as first_date) bounds,
      generate_series(
        (entry.weekday + 7 - extract(isodow from first_date)::integer) % 7,
        least(${toDate}::date, entry.valid_to) - first_date,
        7
      ) day_offset)`.as('occurrence');
}

/**
 * Returns the lessons that match `filter` with each date's changes applied, ordered by date and
 * period. Free days and dates outside a semester have none. Cancelled lessons are included.
 */
export async function resolveLessons(
  db: Database,
  filter: LessonFilter,
): Promise<ResolvedLesson[]> {
  const rows = await db
    .selectFrom('timetableEntry as entry')
    .innerJoin('period', (join) =>
      join.on(sql<boolean>`(period.school_id, period.id) = (entry.school_id, entry.period_id)`),
    )
    .innerJoin('courseLabel as course', (join) =>
      join.on(sql<boolean>`(course.school_id, course.id) = (entry.school_id, entry.course_id)`),
    )
    .crossJoinLateral(selectOccurrences(filter))
    .innerJoin('semester', (join) =>
      join.on(sql<boolean>`
        semester.school_year_id = course.school_year_id
        and occurrence.date between semester.start_date and semester.end_date`),
    )
    .crossJoinLateral(changeSummary)
    .select([
      'entry.id as entryId',
      'entry.courseId',
      'entry.periodId',
      'entry.isAdded',
      'entry.note',
      'occurrence.date',
      'period.number',
      'period.label',
      'period.startTime',
      'period.endTime',
      'semester.id as semesterId',
      'course.subjectId',
      'course.subjectName',
      'course.subjectCode',
      'course.audienceName',
      regularTeachers,
      regularRooms,
    ])
    .selectAll('changeSummary')
    .where(buildLessonCondition(filter))
    .where(matchesWeekPattern)
    .where(isSchoolDay)
    .orderBy(sql`occurrence.date, period.number, course.audience_name, entry.id`)
    .execute();

  return rows.map((row) => ({
    entryId: row.entryId,
    date: row.date,
    period: {
      id: row.periodId,
      number: row.number,
      label: row.label,
      startTime: row.startTime,
      endTime: row.endTime,
    },
    semesterId: row.semesterId,
    courseId: row.courseId,
    subjectId: row.subjectId,
    subjectName: row.subjectName,
    subjectCode: row.subjectCode,
    audienceName: row.audienceName,
    teachers: row.substitutes ?? row.regularTeachers ?? [],
    rooms: row.changedRooms ?? row.regularRooms ?? [],
    regularTeachers: row.regularTeachers ?? [],
    regularRooms: row.regularRooms ?? [],
    isCancelled: row.isCancelled ?? false,
    isAdded: row.isAdded,
    hasSubstitute: row.substitutes !== null,
    hasRoomChange: row.changedRooms !== null,
    changeNote: row.changeNote ?? row.note,
  }));
}

/** Returns one lesson, or throws `not_found` if the entry has none on that date. */
export async function resolveLesson(
  db: Database,
  { entryId, date }: LessonKey,
): Promise<ResolvedLesson> {
  const [lesson] = await resolveLessons(db, { entryId, fromDate: date, toDate: date });
  if (!lesson) {
    throw createError('not_found');
  }
  return lesson;
}
