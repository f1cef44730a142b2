import type { IsoDate } from '@sis/rules/dates';
import {
  type AliasedRawBuilder,
  type Compilable,
  type Expression,
  expressionBuilder,
  sql,
  type SqlBool,
} from 'kysely';
import { isAnyOf, selectArray } from '../../db/expressions.ts';
import type { Database, Tables } from '../../db/tables.ts';
import type { Occurrence } from '../../system/timetable/lesson-data.ts';

/** Both dates are inclusive. A lesson must match every field that is given. */
export interface LessonFilter {
  fromDate: IsoDate;
  toDate: IsoDate;
  entryId?: string;
  courseId?: string;
  courseIds?: readonly string[];
  classId?: string;
  /** Matches the regular teachers and the substitute. */
  teacherId?: string;
  /** Matches the regular rooms and the changed room. */
  roomId?: string;
  periodId?: string;
  weekday?: number;
  /** Leaves out the lessons that have a class book record which the actor may read. */
  isUnrecorded?: boolean;
}

interface LessonTables extends Tables {
  entry: Tables['timetableEntry'];
  occurrence: { date: IsoDate };
}

type Condition = Expression<SqlBool>;

/** Builds expressions over the `entry` and `occurrence` rows of `selectOccurrences`. */
const lessonBuilder = expressionBuilder<LessonTables, 'entry' | 'occurrence'>();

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

/** Lists the dates in the range on which the entry is valid and that fall on its weekday. */
function selectEntryDates({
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

function isOfClass(classId: string): Condition {
  const courseIds = lessonBuilder
    .selectFrom('courseAudience')
    .select('courseAudience.courseId')
    .where('classId', '=', classId);
  return sql`entry.course_id = any(${selectArray(courseIds)})`;
}

function isRegularOrChangedTo(
  regularEntryIds: Expression<{ entryId: string }>,
  changedColumn: 'substituteTeacherId' | 'roomId',
  id: string,
  { fromDate, toDate }: LessonFilter,
): Condition {
  const changes = lessonBuilder
    .selectFrom('timetableChange as changed')
    .select('changed.entryId')
    .where(`changed.${changedColumn}`, '=', id)
    .where('changed.date', '>=', fromDate)
    .where('changed.date', '<=', toDate);
  return sql`
    entry.id = any(${selectArray(regularEntryIds)} || ${selectArray(changes)})
    and (entry.id in ${regularEntryIds}
      or (entry.id, occurrence.date) in ${changes.select('changed.date')})`;
}

function isOfTeacher(teacherId: string, filter: LessonFilter): Condition {
  const entryIds = lessonBuilder
    .selectFrom('entryTeacher')
    .select('entryId')
    .where('teacherId', '=', teacherId);
  return isRegularOrChangedTo(entryIds, 'substituteTeacherId', teacherId, filter);
}

function isInRoom(roomId: string, filter: LessonFilter): Condition {
  const entryIds = lessonBuilder
    .selectFrom('entryRoom')
    .select('entryId')
    .where('roomId', '=', roomId);
  return isRegularOrChangedTo(entryIds, 'roomId', roomId, filter);
}

/** The date range keeps past years out of the hash table of the anti-join. */
function hasRecord({ fromDate, toDate }: LessonFilter): Condition {
  return lessonBuilder.exists(
    lessonBuilder
      .selectFrom('lesson as record')
      .select('record.date')
      .whereRef('record.entryId', '=', 'entry.id')
      .whereRef('record.date', '=', 'occurrence.date')
      .where((eb) => eb.between('record.date', fromDate, toDate)),
  );
}

function buildLessonCondition(filter: LessonFilter): Condition {
  const { entryId, courseId, classId, teacherId, roomId, periodId, weekday } = filter;
  const conditions = [
    sql<boolean>`coalesce(entry.valid_to, 'infinity') >= ${filter.fromDate}::date`,
    entryId !== undefined && lessonBuilder('entry.id', '=', entryId),
    courseId !== undefined && lessonBuilder('entry.courseId', '=', courseId),
    filter.courseIds !== undefined && isAnyOf('entry.courseId', filter.courseIds),
    classId !== undefined && isOfClass(classId),
    teacherId !== undefined && isOfTeacher(teacherId, filter),
    roomId !== undefined && isInRoom(roomId, filter),
    periodId !== undefined && lessonBuilder('entry.periodId', '=', periodId),
    weekday !== undefined && lessonBuilder('entry.weekday', '=', weekday),
    filter.isUnrecorded === true && lessonBuilder.not(hasRecord(filter)),
  ];
  return lessonBuilder.and(conditions.filter((condition) => condition !== false));
}

/** Selects each entry that matches `filter` once for every date that it falls on, free or not. */
export function selectOccurrences(
  db: Database,
  filter: LessonFilter,
): Compilable<Occurrence & { schoolId: string }> {
  return db
    .selectFrom('timetableEntry as entry')
    .crossJoinLateral(selectEntryDates(filter))
    .select([
      'entry.schoolId',
      'entry.id as entryId',
      'occurrence.date',
      'entry.courseId',
      'entry.periodId',
      'entry.isAdded',
      'entry.note',
    ])
    .where(buildLessonCondition(filter))
    .where(matchesWeekPattern);
}
