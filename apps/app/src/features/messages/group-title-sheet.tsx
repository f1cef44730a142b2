import { renameGroup } from '@sis/contract/messages';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';
import { FormError, useForm } from '../../ui/form.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { useMessageTexts } from './texts.ts';

const titleSchema = renameGroup.input.pick(['title']);

interface GroupTitleSheetProps {
  heading: string;
  submitLabel: string;
  initialTitle?: string;
  onSubmit: (title: string) => Promise<unknown>;
  onClose: () => void;
}

export function GroupTitleSheet({
  heading,
  submitLabel,
  initialTitle = '',
  onSubmit,
  onClose,
}: GroupTitleSheetProps): ReactNode {
  const t = useMessageTexts();
  const form = useForm({
    schema: titleSchema,
    initialValues: { title: initialTitle },
    async onSubmit({ title }) {
      await onSubmit(title);
      onClose();
    },
  });
  return (
    <Sheet
      title={heading}
      onClose={onClose}
      footer={<Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submit} />}
    >
      <TextField
        autoFocus
        label={t('groupTitle')}
        onSubmitEditing={form.submit}
        {...form.bindField('title')}
      />
      <FormError message={form.error} />
    </Sheet>
  );
}
