import type { IsoDate } from '@sis/rules/dates';
import type { SampleYear } from '../model.ts';
import type { InsertSchoolRows } from './insert-school-rows.ts';

export async function insertClasses(
  insert: InsertSchoolRows,
  { id: schoolYearId, startDate: validFrom, classes }: SampleYear,
  validTo: IsoDate | null,
): Promise<void> {
  const classRows = classes.map(({ id, name, yearLevel, classTeacher }) => ({
    id,
    schoolYearId,
    name,
    yearLevel,
    classTeacherId: classTeacher.id,
  }));
  const enrollmentRows = classes.flatMap(({ id: classId, students }) =>
    students.map(({ id: studentId }) => ({ classId, studentId, validFrom, validTo })),
  );
  const groupRows = classes.flatMap(({ id: classId, groups }) =>
    groups.map(({ id, name }) => ({ id, schoolYearId, classId, name })),
  );
  const memberRows = classes
    .flatMap(({ groups }) => groups)
    .flatMap(({ id: groupId, students }) =>
      students.map(({ id: studentId }) => ({ groupId, studentId, validFrom, validTo })),
    );
  await insert('class', classRows);
  await insert('enrollment', enrollmentRows);
  await insert('studentGroup', groupRows);
  await insert('groupMember', memberRows);
}

export async function insertCourses(
  insert: InsertSchoolRows,
  { id: schoolYearId, startDate: validFrom, courses }: SampleYear,
): Promise<void> {
  await insert(
    'course',
    courses.map(({ id, subject }) => ({ id, schoolYearId, subjectId: subject.id })),
  );
  await insert(
    'courseAudience',
    courses.map(({ id, classId, groupId }) => ({ courseId: id, classId, groupId })),
  );
  await insert(
    'courseTeacher',
    courses.map(({ id, teacher }) => ({ courseId: id, teacherId: teacher.id, validFrom })),
  );
}

export async function insertTimetable(
  insert: InsertSchoolRows,
  { entries, changes }: SampleYear,
): Promise<void> {
  const entryRows = entries.map(({ course, period, ...entry }) => ({
    ...entry,
    courseId: course.id,
    periodId: period.id,
  }));
  await insert('timetableEntry', entryRows);
  await insert(
    'entryTeacher',
    entries.map(({ id, course }) => ({ entryId: id, teacherId: course.teacher.id })),
  );
  await insert(
    'entryRoom',
    entries.map(({ id, course }) => ({ entryId: id, roomId: course.room.id })),
  );
  await insert(
    'timetableChange',
    changes.map(({ entry, ...change }) => ({ ...change, entryId: entry.id })),
  );
}
