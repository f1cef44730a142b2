import { type ReactNode, useState } from 'react';
import { Screen } from '../../../shell/screen.tsx';
import { useDraft } from '../../../sync/use-draft.ts';
import { Card } from '../../../ui/card.tsx';
import { ChoiceRow } from '../../../ui/choice-row.tsx';
import { DraftBanner } from '../../../ui/draft-banner.tsx';
import { FieldFrame } from '../../../ui/field.tsx';
import { useForm } from '../../../ui/form.tsx';
import { Stack } from '../../../ui/layout.tsx';
import type { Option } from '../../../ui/option-sheet.tsx';
import { SelectField } from '../../../ui/select.tsx';
import { SubmitFooter } from '../../../ui/submit-footer.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { FileField } from '../../files/file-uploader.tsx';
import { DueFields } from './due-fields.tsx';
import { assignmentFormSchema, type AssignmentFormValues } from './form-values.ts';
import { useStaffTexts } from './texts.ts';

interface AssignmentFormProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  draftKey: string;
  initialValues: AssignmentFormValues;
  /** Omitted when the course cannot change. */
  courseOptions?: Option<string>[];
  onSubmit: (values: AssignmentFormValues) => Promise<void>;
}

/** The default due date is saved in the draft too, but is not the user's input. */
function hasUserInput(values: AssignmentFormValues | undefined): boolean {
  return Boolean(values?.title || values?.description || values?.attachment || values?.isDueChosen);
}

function DraftForm({
  title,
  subtitle,
  submitLabel,
  draftKey,
  initialValues,
  courseOptions,
  onSubmit,
  onDiscard,
}: AssignmentFormProps & { onDiscard: () => void }): ReactNode {
  const t = useStaffTexts();
  const draft = useDraft<AssignmentFormValues>(draftKey);
  const form = useForm({ schema: assignmentFormSchema, initialValues, draft, onSubmit });
  const [isDraftRestored] = useState(hasUserInput(draft.value));
  const [isUploading, setIsUploading] = useState(false);
  const { requiresFile } = form.values;

  function discardDraft(): void {
    draft.discard();
    onDiscard();
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={<SubmitFooter form={form} label={submitLabel} />}
    >
      {isDraftRestored && <DraftBanner disabled={isUploading} onDiscard={discardDraft} />}
      <Card>
        {courseOptions && (
          <SelectField
            {...form.bindField('courseId')}
            label={t('course')}
            options={courseOptions}
          />
        )}
        <TextField {...form.bindField('title')} label={t('title')} />
        <TextField {...form.bindField('description')} label={t('description')} multiline />
      </Card>
      <Card>
        <DueFields form={form} />
      </Card>
      <Card>
        <FieldFrame label={t('submissionKind')}>
          <Stack gap={0} role="radiogroup" aria-label={t('submissionKind')}>
            <ChoiceRow
              role="radio"
              label={t('withFile')}
              hint={t('withFileHint')}
              value={requiresFile}
              onChange={() => form.setValue('requiresFile', true)}
            />
            <ChoiceRow
              role="radio"
              label={t('withoutFile')}
              hint={t('withoutFileHint')}
              value={!requiresFile}
              onChange={() => form.setValue('requiresFile', false)}
            />
          </Stack>
        </FieldFrame>
        <FileField
          {...form.bindField('attachment')}
          label={t('attachment')}
          onBusyChange={setIsUploading}
        />
      </Card>
    </Screen>
  );
}

/** The screen that creates or edits an assignment. Discarding its draft remounts the form. */
export function AssignmentForm(props: AssignmentFormProps): ReactNode {
  const [discardCount, setDiscardCount] = useState(0);
  return (
    <DraftForm
      key={`${props.draftKey}:${discardCount}`}
      {...props}
      onDiscard={() => setDiscardCount(discardCount + 1)}
    />
  );
}
