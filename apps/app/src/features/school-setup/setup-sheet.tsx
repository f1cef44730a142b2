import type { ReactNode } from 'react';
import type { AnyObjectSchema, InferType } from 'yup';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { Button } from '../../ui/button.tsx';
import { useConfirm } from '../../ui/confirm.tsx';
import { type Form, FormError, useForm } from '../../ui/form.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { showToast } from '../../ui/toast.tsx';
import { useSetupTexts } from './texts.ts';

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

interface SetupSheetProps {
  title: string;
  subtitle?: string;
  form: Pick<Form<never>, 'submit' | 'isSubmitting' | 'isDirty' | 'error'>;
  submitLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

/** The frame of every set-up form. It asks before it drops what was typed. */
export function SetupSheet({
  form,
  submitLabel,
  onClose,
  ...sheetProps
}: SetupSheetProps): ReactNode {
  const t = useSetupTexts();
  const common = useCommonTexts();
  const confirm = useConfirm();

  async function requestClose(): Promise<void> {
    const question = {
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      isDestructive: true,
    };
    if (!form.isDirty || (await confirm(question))) {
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
