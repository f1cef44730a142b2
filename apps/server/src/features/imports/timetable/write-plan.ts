import { insertRows, isAnyOf } from '../../../db/expressions.ts';
import type { Database } from '../../../db/tables.ts';
import { updateRows } from '../../../db/update-rows.ts';
import type { ImportPlan } from './plan/plan-import.ts';
import { getEndDateBefore } from './plan/start-date.ts';

async function writeStructure(db: Database, plan: ImportPlan): Promise<void> {
  const { periods, subjects, rooms, teachers, classes, groups, courses, courseTeachers } = plan;
  await db
    .deleteFrom('period')
    .where(
      isAnyOf(
        'id',
        periods.removed.map(({ id }) => id),
      ),
    )
    .execute();
  await updateRows(db, 'period', periods.changed, ['label', 'startTime', 'endTime']);
  await insertRows(db, 'period', periods.added).execute();
  await updateRows(db, 'subject', subjects.changed, ['isArchived']);
  await insertRows(db, 'subject', subjects.added).execute();
  await updateRows(db, 'room', rooms.changed, ['isArchived']);
  await insertRows(db, 'room', rooms.added).execute();
  await updateRows(db, 'user', teachers.changed, ['shortCode']);
  await insertRows(db, 'user', teachers.added).execute();
  await updateRows(db, 'class', classes.changed, ['classTeacherId']);
  await insertRows(db, 'class', classes.added).execute();
  await insertRows(db, 'studentGroup', groups.added).execute();
  await insertRows(db, 'course', courses.added).execute();
  await insertRows(db, 'courseAudience', courses.addedAudiences).execute();
  await updateRows(db, 'courseTeacher', courseTeachers.changed, ['validTo']);
  await insertRows(db, 'courseTeacher', courseTeachers.added).execute();
}

async function writeEntries(
  db: Database,
  schoolId: string,
  { entries, startDate }: ImportPlan,
): Promise<void> {
  const endedRows = entries.ended.map((entry) => ({
    id: entry.id,
    validTo: getEndDateBefore(startDate, entry),
  }));
  const entryRows = entries.added.map((entry) => ({
    schoolId,
    id: entry.id,
    courseId: entry.courseId,
    weekday: entry.weekday,
    periodId: entry.periodId,
    weekPattern: entry.weekPattern,
    cycleMask: entry.cycleMask,
    cycleStartDate: entry.cycleStartDate,
    validFrom: entry.validFrom,
    validTo: entry.validTo,
  }));
  const teacherRows = entries.added.flatMap(({ id: entryId, teacherIds }) =>
    teacherIds.map((teacherId) => ({ schoolId, entryId, teacherId })),
  );
  const roomRows = entries.added.flatMap(({ id: entryId, roomIds }) =>
    roomIds.map((roomId) => ({ schoolId, entryId, roomId })),
  );

  await updateRows(db, 'timetableEntry', endedRows, ['validTo']);
  await insertRows(db, 'timetableEntry', entryRows).execute();
  await insertRows(db, 'entryTeacher', teacherRows).execute();
  await insertRows(db, 'entryRoom', roomRows).execute();
}

async function writeOneDayChanges(db: Database, { oneDayChanges }: ImportPlan): Promise<void> {
  const removedIds = oneDayChanges.removed.map(({ change }) => change.id);
  await db.deleteFrom('timetableChange').where(isAnyOf('id', removedIds)).execute();
  await updateRows(db, 'timetableChange', oneDayChanges.carried, ['entryId']);
}

/** Writes `plan` with a number of statements that does not depend on its size. */
export async function writePlan(db: Database, schoolId: string, plan: ImportPlan): Promise<void> {
  await writeStructure(db, plan);
  await writeEntries(db, schoolId, plan);
  await writeOneDayChanges(db, plan);
}
