import { sql } from 'kysely';
import type { Grants, Policies, Predicate } from '../policy.ts';
import {
  allOf,
  anyOf,
  hasAccessToRelatedRow,
  isActor,
  isOwnFileOrNull,
  isOwnStudent,
  NO_WRITES,
  teachesCourse,
  wholeSchool,
} from '../predicates.ts';

/**
 * Equals a lookup of the actor's students in the assignment_student view, but reads their
 * memberships once for the statement instead of once for each row.
 */
const isAssignedToOwnStudent: Predicate<'id' | 'courseId' | 'dueDate'> = (row, actor) => sql`
  exists (
    with membership as materialized (
      select course_id, valid_from, coalesce(valid_to, 'infinity') as valid_to
      from sis.course_student
      where school_id = ${actor.schoolId} and student_id = any(${actor.studentIds}))
    select from membership
    where membership.course_id = ${row('courseId')}
      and ${row('dueDate')} between membership.valid_from and membership.valid_to)
  or ${row('id')} in (
    select assignment_id from sis.submission
    where school_id = ${actor.schoolId} and student_id = any(${actor.studentIds}))`;

const assignmentReaders: Grants<'id' | 'courseId' | 'dueDate'> = {
  admin: wholeSchool,
  teacher: anyOf(teachesCourse, isAssignedToOwnStudent),
  student: isAssignedToOwnStudent,
  parent: isAssignedToOwnStudent,
};

/** Lets a colleague's attachment stay. The subquery sees the row as it was before the update. */
const hasUnchangedAttachment: Predicate<'id' | 'attachmentFileId'> = (row, actor) => sql`
  exists (
    select from sis.assignment stored
    where stored.school_id = ${actor.schoolId} and stored.id = ${row('id')}
      and stored.attachment_file_id = ${row('attachmentFileId')})`;

const hasAllowedAttachment = anyOf<'id' | 'attachmentFileId'>(
  isOwnFileOrNull('attachmentFileId'),
  hasUnchangedAttachment,
);

const isOwnNewAssignment = allOf<'teacherId' | 'attachmentFileId'>(
  isActor('teacherId'),
  isOwnFileOrNull('attachmentFileId'),
);

/** Lets a file that another member of the family handed in be replaced. */
const hasUnchangedFile: Predicate<'studentId' | 'assignmentId' | 'fileId'> = (row, actor) => sql`
  exists (
    select from sis.submission stored
    where stored.school_id = ${actor.schoolId} and stored.assignment_id = ${row('assignmentId')}
      and stored.student_id = ${row('studentId')} and stored.file_id = ${row('fileId')})`;

const hasAllowedFile = anyOf<'studentId' | 'assignmentId' | 'fileId'>(
  isOwnFileOrNull('fileId'),
  hasUnchangedFile,
);

const isOwnSubmission = allOf<'studentId' | 'assignmentId' | 'fileId'>(
  isActor('studentId'),
  hasAccessToRelatedRow({
    table: 'assignment',
    grants: assignmentReaders,
    column: 'assignmentId',
    relatedColumn: 'id',
  }),
  hasAllowedFile,
);

const isChildWithoutAccount = allOf<'studentId'>(
  isOwnStudent('studentId'),
  (row) =>
    sql`(select child.auth_id is null from sis.user child where child.id = ${row('studentId')})`,
);

/** A parent can also read a sibling's assignment, so reading it does not prove the roster. */
const isOnRoster: Predicate<'studentId' | 'assignmentId'> = (row, actor) => sql`
  exists (
    select from sis.assignment_student roster
    where roster.school_id = ${actor.schoolId} and roster.assignment_id = ${row('assignmentId')}
      and roster.student_id = ${row('studentId')})`;

const isSubmissionForChild = allOf<'studentId' | 'assignmentId' | 'fileId'>(
  isChildWithoutAccount,
  isOnRoster,
  hasAllowedFile,
);

const isTick: Predicate<'fileId'> = (row) => sql`${row('fileId')} is null`;

const workReaders: Grants<'studentId' | 'courseId'> = {
  admin: wholeSchool,
  teacher: anyOf(teachesCourse, isOwnStudent('studentId')),
  student: isOwnStudent('studentId'),
  parent: isOwnStudent('studentId'),
};

const EDITABLE_COLUMNS = [
  'title',
  'description',
  'dueAt',
  'dueDate',
  'requiresFile',
  'attachmentFileId',
  'assessmentId',
  'remindedDate',
] as const;

/** A file is readable with the assignment or the submission that holds it. */
export const isReadableAssignmentFile: Predicate<'id'> = anyOf(
  hasAccessToRelatedRow({
    table: 'assignment',
    grants: assignmentReaders,
    column: 'id',
    relatedColumn: 'attachmentFileId',
  }),
  hasAccessToRelatedRow({
    table: 'submission',
    grants: workReaders,
    column: 'id',
    relatedColumn: 'fileId',
  }),
);

export const assignmentPolicies = {
  assignment: {
    select: assignmentReaders,
    insert: { admin: isOwnNewAssignment, teacher: allOf(teachesCourse, isOwnNewAssignment) },
    update: { admin: hasAllowedAttachment, teacher: allOf(teachesCourse, hasAllowedAttachment) },
    delete: { admin: wholeSchool, teacher: teachesCourse },
    updatableColumns: { admin: EDITABLE_COLUMNS, teacher: EDITABLE_COLUMNS },
  },
  submission: {
    select: workReaders,
    insert: { student: isOwnSubmission, parent: isSubmissionForChild },
    update: { student: isOwnSubmission, parent: isSubmissionForChild },
    delete: {
      student: allOf<'studentId' | 'fileId'>(isActor('studentId'), isTick),
      parent: allOf<'studentId' | 'fileId'>(isChildWithoutAccount, isTick),
    },
    updatableColumns: { student: ['fileId', 'submittedAt'], parent: ['fileId', 'submittedAt'] },
  },
  assignmentStudent: { ...NO_WRITES, select: workReaders },
} satisfies Partial<Policies>;
