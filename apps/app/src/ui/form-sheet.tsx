import type { ReactNode } from 'react';
import type { AnyObjectSchema, InferType } from 'yup';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { Button } from './button.tsx';
import { type Form, FormError, useForm } from './form.tsx';
import { Sheet } from './sheet.tsx';
import { showToast } from './toast.tsx';
import { useConfirmDiscard } from './use-confirm-discard.ts';

interface SheetFormOptions<Schema extends AnyObjectSchema> {
  schema: Schema;
  initialValues: InferType<Schema>;
  save: (values: InferType<Schema>) => Promise<unknown>;
  onClose: () => void;
}

/** A form that confirms a successful save and closes its sheet. */
export function useSheetForm<Schema extends AnyObjectSchema>({
  save,
  onClose,
  ...options
}: SheetFormOptions<Schema>): Form<InferType<Schema>> {
  const common = useCommonTexts();
  return useForm({
    ...options,
    async onSubmit(values) {
      await save(values);
      showToast(common('saved'));
      onClose();
    },
  });
}

interface FormSheetProps {
  title: string;
  subtitle?: string;
  form: Pick<Form<never>, 'submit' | 'isSubmitting' | 'isDirty' | 'error'>;
  submitLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with a form. It asks before it drops what was typed. */
export function FormSheet({
  form,
  submitLabel,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactNode {
  const common = useCommonTexts();
  const confirmDiscard = useConfirmDiscard();

  async function requestClose(): Promise<void> {
    if (!form.isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={() => void requestClose()}
      footer={
        <>
          <FormError message={form.error} />
          <Button
            label={submitLabel ?? common('save')}
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    />
  );
}
