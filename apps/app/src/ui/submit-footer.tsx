import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from './button.tsx';
import { type Form, FormError } from './form.tsx';
import { Stack } from './layout.tsx';

interface SubmitFooterProps {
  form: Pick<Form<FieldValues>, 'error' | 'isSubmitting' | 'submit'>;
  label: string;
}

/** The `footer` of a screen that is a form. */
export function SubmitFooter({ form, label }: SubmitFooterProps): ReactNode {
  return (
    <Stack flex={1} gap={8}>
      <FormError message={form.error} />
      <Button label={label} isBusy={form.isSubmitting} onPress={form.submit} />
    </Stack>
  );
}
