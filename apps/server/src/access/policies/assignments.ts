import { sql } from 'kysely';
import type { Grants, Policies, Predicate } from '../policy.ts';
import {
  allOf,
  anyOf,
  hasAccessToRelatedRow,
  isActor,
  isOwnStudent,
  NO_WRITES,
  teachesCourse,
  wholeSchool,
} from '../predicates.ts';

/** The roster of the assignment in `column` has one of the actor's students. */
function isAssignedToOwnStudent<Column extends string>(column: Column): Predicate<Column> {
  return (row, actor) => sql`
    exists (
      select from sis.assignment_student roster
      where roster.school_id = ${actor.schoolId} and roster.assignment_id = ${row(column)}
        and roster.student_id = any(${actor.studentIds}))`;
}

function isOwnFileOrNull<Column extends string>(column: Column): Predicate<Column> {
  return (row, actor) => sql`
    ${row(column)} is null or exists (
      select from sis.file own_file
      where own_file.school_id = ${actor.schoolId} and own_file.id = ${row(column)}
        and own_file.owner_id = ${actor.userId})`;
}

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

const isOwnSubmission = allOf<'studentId' | 'assignmentId' | 'fileId'>(
  isActor('studentId'),
  isAssignedToOwnStudent('assignmentId'),
  isOwnFileOrNull('fileId'),
);

const assignmentReaders: Grants<'id' | 'courseId'> = {
  admin: wholeSchool,
  teacher: anyOf(teachesCourse, isAssignedToOwnStudent('id')),
  student: isAssignedToOwnStudent('id'),
  parent: isAssignedToOwnStudent('id'),
};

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
    insert: { student: isOwnSubmission },
    update: { student: isOwnSubmission },
    delete: { student: allOf(isActor('studentId'), (row) => sql`${row('fileId')} is null`) },
    updatableColumns: { student: ['fileId', 'submittedAt'] },
  },
  assignmentStudent: { ...NO_WRITES, select: workReaders },
} satisfies Partial<Policies>;
