import type { Input } from '@sis/contract/route';
import { createSetupError } from '@sis/contract/school-setup';
import type { updateCourse } from '@sis/contract/school-courses';
import { findClashes } from '@sis/rules/clashes';
import type { IsoDate } from '@sis/rules/dates';
import { endRowsBefore, isRowValidSince } from '../../db/dated-rows.ts';
import { insertRows, isAnyOf, isRowValidOn, selectArray } from '../../db/expressions.ts';
import type { Database } from '../../db/tables.ts';
import type { ActorContext } from '../../http/handler.ts';
import { findBookings } from '../timetable/bookings.ts';
import type { Entry } from '../timetable/entries.ts';
import { assertCanTeach } from '../timetable/guards.ts';
import { replacePermanentEntry } from '../timetable/permanent-changes.ts';
import type { Course } from './course-audiences.ts';
import { listRemovedTeachers } from './removed-teachers.ts';

interface PlacedEntry extends Entry {
  teacherIds: string[];
  roomIds: string[];
}

/** Lists the permanent entries of a course that apply on `date` or later. */
export function listRemainingEntries(
  db: Database,
  courseId: string,
  date: IsoDate,
): Promise<PlacedEntry[]> {
  return db
    .selectFrom('timetableEntry as entry')
    .selectAll('entry')
    .select((eb) => [
      selectArray(
        eb.selectFrom('entryTeacher').select('teacherId').whereRef('entryId', '=', 'entry.id'),
      ).as('teacherIds'),
      selectArray(
        eb.selectFrom('entryRoom').select('roomId').whereRef('entryId', '=', 'entry.id'),
      ).as('roomIds'),
    ])
    .where('courseId', '=', courseId)
    .where('isAdded', '=', false)
    .where(isRowValidSince('entry', date))
    .execute();
}

export async function insertTeachers(
  db: Database,
  courses: Course[],
  teacherIds: string[],
  validFrom: IsoDate,
): Promise<void> {
  await assertCanTeach(db, teacherIds, 'teacherIds');
  const rows = courses.flatMap(({ schoolId, id }) =>
    [...new Set(teacherIds)].map((teacherId) => ({ schoolId, courseId: id, teacherId, validFrom })),
  );
  await insertRows(db, 'courseTeacher', rows).execute();
}

async function assertTeachersFree(
  db: Database,
  entry: Entry,
  teacherIds: string[],
  date: IsoDate,
): Promise<void> {
  const validFrom = date > entry.validFrom ? date : entry.validFrom;
  const bookings = await findBookings(db, { ...entry, validFrom, ignoredEntryId: entry.id });
  const clash = findClashes({ teacherIds, roomIds: [] }, bookings).find(
    ({ kind }) => kind === 'teacher',
  );
  if (clash) {
    throw createSetupError('teacher_has_clash', {
      params: { name: clash.name, audience: clash.booking.audienceName },
    });
  }
}

/**
 * Makes `teacherIds` the course's teachers from `date` on. The timetabled lessons of a removed
 * teacher pass to the added ones, or to the remaining ones if nobody else would teach them.
 */
export async function replaceTeachers(
  context: ActorContext,
  course: Course,
  { teacherIds, date, allowsClashes }: Input<typeof updateCourse>,
): Promise<void> {
  const { db } = context;
  const currentRows = await db
    .selectFrom('courseTeacher')
    .select('teacherId')
    .where('courseId', '=', course.id)
    .where(isRowValidOn('courseTeacher', date))
    .execute();
  const currentIds = currentRows.map(({ teacherId }) => teacherId);
  const addedIds = teacherIds.filter((id) => !currentIds.includes(id));
  const removedIds = currentIds.filter((id) => !teacherIds.includes(id));

  // An added teacher's new row replaces one that was to start later.
  await endRowsBefore(db, 'courseTeacher', date, [
    isAnyOf('courseId', [course.id]),
    isAnyOf('teacherId', [...addedIds, ...removedIds]),
  ]);
  await insertTeachers(db, [course], addedIds, date);

  // Removal from the school has ended these teachers' rows, but not their timetabled lessons.
  const formerStaffIds = (await listRemovedTeachers(db, course.schoolYearId, date)).map(
    ({ teacherId }) => teacherId,
  );
  const replacedIds = teacherIds.length > 0 ? [...removedIds, ...formerStaffIds] : removedIds;
  for (const entry of await listRemainingEntries(db, course.id, date)) {
    const keptIds = entry.teacherIds.filter((id) => !replacedIds.includes(id));
    if (keptIds.length === entry.teacherIds.length) {
      continue;
    }
    const successorIds = keptIds.length + addedIds.length > 0 ? addedIds : teacherIds;
    if (!allowsClashes) {
      await assertTeachersFree(db, entry, successorIds, date);
    }
    await replacePermanentEntry(context, {
      ...entry,
      entryId: entry.id,
      date,
      teacherIds: [...keptIds, ...successorIds],
    });
  }
}
