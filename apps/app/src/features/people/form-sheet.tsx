import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { Button } from '../../ui/button.tsx';
import { useConfirm } from '../../ui/confirm.tsx';
import { type Form, FormError } from '../../ui/form.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { usePeopleTexts } from './texts.ts';

interface FormSheetProps<Values extends FieldValues> {
  title: string;
  subtitle?: string;
  form: Form<Values>;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet<Values extends FieldValues>({
  form,
  onClose,
  children,
  ...titles
}: FormSheetProps<Values>): ReactNode {
  const t = usePeopleTexts();
  const common = useCommonTexts();
  const confirm = useConfirm();

  async function confirmClose(): Promise<void> {
    if (
      !form.isDirty ||
      (await confirm({
        title: t('discardTitle'),
        message: t('discardMessage'),
        confirmLabel: t('discard'),
        isDestructive: true,
      }))
    ) {
      onClose();
    }
  }

  return (
    <Sheet
      {...titles}
      onClose={() => void confirmClose()}
      footer={<Button label={common('save')} isBusy={form.isSubmitting} onPress={form.submit} />}
    >
      {children}
      <FormError message={form.error} />
    </Sheet>
  );
}
