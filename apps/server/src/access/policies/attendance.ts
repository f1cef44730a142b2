import { sql } from 'kysely';
import type { Grants, Policies, Predicate } from '../policy.ts';
import {
  allOf,
  anyOf,
  isActor,
  isOwnStudent,
  isTaughtToOwnClass,
  leadsClass,
  NO_WRITES,
  ownStudentAttendsCourse,
  teachesCourse,
  wholeSchool,
} from '../predicates.ts';

const isTimetabledTeacher: Predicate<'entryId'> = (row, actor) => sql`
  ${row('entryId')} in (
    select entry_id from sis.entry_teacher
    where school_id = ${actor.schoolId} and teacher_id = ${actor.userId})`;

const isSubstitute: Predicate<'entryId' | 'date'> = (row, actor) => sql`
  (${row('entryId')}, ${row('date')}) in (
    select entry_id, date from sis.timetable_change
    where school_id = ${actor.schoolId} and substitute_teacher_id = ${actor.userId})`;

type LessonColumn = 'courseId' | 'entryId' | 'date';

const keepsClassBook = anyOf<LessonColumn>(teachesCourse, isTimetabledTeacher, isSubstitute);

/** OFFSET keeps the subquery correlated. Without it the planner hashes every roster of the school. */
const isOnRoster: Predicate<'courseId' | 'studentId' | 'classId' | 'date'> = (row, actor) => sql`
  exists (
    select from sis.course_student roster
    where roster.school_id = ${actor.schoolId} and roster.course_id = ${row('courseId')}
      and roster.student_id = ${row('studentId')} and roster.class_id = ${row('classId')}
      and ${row('date')} between roster.valid_from and coalesce(roster.valid_to, 'infinity')
    offset 0)`;

const attendanceReaders: Grants<LessonColumn | 'studentId' | 'classId'> = {
  admin: wholeSchool,
  teacher: anyOf(isOwnStudent('studentId'), leadsClass, keepsClassBook),
  student: isOwnStudent('studentId'),
  parent: isOwnStudent('studentId'),
};

const excuseApprovers: Grants<'studentId'> = {
  admin: wholeSchool,
  teacher: isOwnStudent('studentId'),
};

export const attendancePolicies = {
  lesson: {
    select: {
      admin: wholeSchool,
      teacher: anyOf(keepsClassBook, isTaughtToOwnClass, ownStudentAttendsCourse),
      student: ownStudentAttendsCourse,
      parent: ownStudentAttendsCourse,
    },
    insert: { admin: wholeSchool, teacher: keepsClassBook },
    update: { admin: wholeSchool, teacher: keepsClassBook },
    delete: {},
    updatableColumns: {
      teacher: ['topic', 'topicEditedAt', 'number', 'numberEditedAt', 'updatedBy', 'updatedAt'],
    },
  },
  attendance: {
    select: attendanceReaders,
    insert: {
      admin: allOf(isActor('updatedBy'), isOnRoster),
      teacher: allOf(isActor('updatedBy'), keepsClassBook, isOnRoster),
    },
    update: { admin: wholeSchool, teacher: anyOf(leadsClass, keepsClassBook) },
    delete: {},
    updatableColumns: {
      admin: ['status', 'lateMinutes', 'isDefault', 'updatedBy', 'updatedAt'],
      teacher: ['status', 'lateMinutes', 'isDefault', 'updatedBy', 'updatedAt'],
    },
  },
  resolvedAttendance: { ...NO_WRITES, select: attendanceReaders },
  excusedRange: {
    // Any teacher can be a substitute and needs to know who is excused. The row holds no reason.
    select: {
      admin: wholeSchool,
      teacher: wholeSchool,
      student: isOwnStudent('studentId'),
      parent: isOwnStudent('studentId'),
    },
    insert: excuseApprovers,
    update: {},
    delete: excuseApprovers,
  },
} satisfies Partial<Policies>;
