import { changePassword, requestEmailChange } from '@sis/contract/accounts-safety';
import type { ReactNode } from 'react';
import { useMutation } from '../../../sync/use-mutation.ts';
import { FormSheet, useSheetForm } from '../../../ui/form-sheet.tsx';
import { useForm } from '../../../ui/form.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { EmailField, PasswordField } from '../credential-fields.tsx';
import { useAccountTexts } from '../texts.ts';
import { useSafetyTexts } from './texts.ts';

export function PasswordSheet({
  email,
  onClose,
}: {
  email: string;
  onClose: () => void;
}): ReactNode {
  const t = useSafetyTexts();
  const accountTexts = useAccountTexts();
  const form = useSheetForm({
    schema: changePassword.input,
    initialValues: { currentPassword: '', password: '' },
    save: useMutation(changePassword).mutate,
    onClose,
  });
  return (
    <FormSheet
      title={t('changePassword')}
      subtitle={t('endsOtherSessions')}
      form={form}
      onClose={onClose}
    >
      <EmailField readOnly value={email} onChange={() => {}} />
      <PasswordField
        label={accountTexts('currentPassword')}
        {...form.bindField('currentPassword')}
        onSubmitEditing={form.submit}
      />
      <PasswordField
        isNew
        label={accountTexts('newPassword')}
        {...form.bindField('password')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function EmailSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useSafetyTexts();
  const accountTexts = useAccountTexts();
  const { mutate } = useMutation(requestEmailChange);
  const form = useForm({
    schema: requestEmailChange.input,
    initialValues: { email: '', currentPassword: '' },
    onSubmit: (values) => mutate(values).then(onClose),
  });
  return (
    <FormSheet
      title={t('changeEmail')}
      submitLabel={accountTexts('sendLink')}
      form={form}
      onClose={onClose}
    >
      <TextField
        label={t('newEmail')}
        hint={t('newEmailHint')}
        {...form.bindField('email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
      />
      <PasswordField
        label={accountTexts('currentPassword')}
        {...form.bindField('currentPassword')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
