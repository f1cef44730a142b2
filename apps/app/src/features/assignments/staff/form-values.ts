import { type AssignmentDetails, assignmentDetailsSchema } from '@sis/contract/assignments';
import { boolean, type InferType, string } from '@sis/contract/fields';
import { storedFileSchema } from '@sis/contract/files';

export const assignmentFormSchema = assignmentDetailsSchema.omit(['attachmentFileId']).shape({
  courseId: string().required(),
  attachment: storedFileSchema.nullable(),
  /** While false, the due date and time follow the next lesson of the selected course. */
  isDueChosen: boolean().required(),
});
export type AssignmentFormValues = InferType<typeof assignmentFormSchema>;

export function toAssignmentDetails(values: AssignmentFormValues): AssignmentDetails {
  const { title, description, dueDate, dueTime, requiresFile, attachment } = values;
  return {
    title,
    description,
    dueDate,
    dueTime,
    requiresFile,
    attachmentFileId: attachment?.id ?? null,
  };
}
