import {
  boolean,
  createEnumField,
  createListField,
  type InferType,
  object,
  stringField,
} from './fields.ts';

export const LESSON_FIELDS = ['topic', 'number'] as const;
const ASSESSMENT_FIELDS = ['title', 'type', 'weight', 'date', 'maxPoints'] as const;

/** Two people changed the same record. The later change stands and the history keeps both. */
const conflictSchema = object({
  kind: createEnumField(['attendance', 'grade', ...LESSON_FIELDS, ...ASSESSMENT_FIELDS]),
  /** Empty for a field of a lesson or an assessment. */
  studentName: stringField,
  /** An attendance status, a grade as it is displayed, or a field's value, with null as empty text. */
  ownValue: stringField,
  otherValue: stringField,
  otherAuthorName: stringField,
  isOwnValueKept: boolean().required(),
  /** The student is not on the roster of that date, so `ownValue` alone was left out of the save. */
  isOffRoster: boolean().optional(),
});
export type Conflict = InferType<typeof conflictSchema>;

/** The output of every command that the app queues while it is offline. */
export const queuedCommandOutput = object({ conflicts: createListField(conflictSchema) });
