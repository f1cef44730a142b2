import {
  boolean,
  createEnumField,
  createListField,
  type InferType,
  object,
  stringField,
} from './fields.ts';

/** Two people changed the same record. The later change stands and the history keeps both. */
const conflictSchema = object({
  kind: createEnumField(['attendance', 'grade']),
  studentName: stringField,
  /** An attendance status, or a grade as it is displayed. */
  ownValue: stringField,
  otherValue: stringField,
  otherAuthorName: stringField,
  isOwnValueKept: boolean().required(),
});
export type Conflict = InferType<typeof conflictSchema>;

/** The output of every command that the app queues while it is offline. */
export const queuedCommandOutput = object({ conflicts: createListField(conflictSchema) });
