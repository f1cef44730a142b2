import { confirmEmailChange, previewEmailChange } from '@sis/contract/accounts-safety';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../../session/session-context.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { FormError, useForm } from '../../../ui/form.tsx';
import { Stack } from '../../../ui/layout.tsx';
import { CodeScreen } from '../code-screen.tsx';
import { CONFIRM_EMAIL_PATH } from '../link-paths.ts';
import { EmailField, PasswordField } from '../credential-fields.tsx';
import { useAccountTexts } from '../texts.ts';
import { useSafetyTexts } from './texts.ts';

const passwordSchema = confirmEmailChange.input.pick(['currentPassword']);

function ConfirmationForm({ code, email }: { code: string; email: string }): ReactNode {
  const t = useSafetyTexts();
  const accountTexts = useAccountTexts();
  const session = useSession();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const form = useForm({
    schema: passwordSchema,
    initialValues: { currentPassword: '' },
    async onSubmit(values) {
      await session.callPublicRoute(confirmEmailChange, { ...values, code });
      setIsConfirmed(true);
    },
  });
  if (isConfirmed) {
    return <Banner tone="success" message={t('emailChanged', { email })} />;
  }
  return (
    <Stack role="form">
      <EmailField readOnly value={email} onChange={() => {}} />
      <PasswordField
        label={accountTexts('currentPassword')}
        {...form.bindField('currentPassword')}
        onSubmitEditing={form.submit}
      />
      <FormError message={form.error} />
      <Button label={t('changeEmail')} isBusy={form.isSubmitting} onPress={form.submit} />
    </Stack>
  );
}

export function ConfirmEmailScreen(): ReactNode {
  const t = useSafetyTexts();
  const session = useSession();
  return (
    <CodeScreen
      title={t('confirmEmail')}
      path={CONFIRM_EMAIL_PATH}
      loadPreview={(code) => session.callPublicRoute(previewEmailChange, { code })}
    >
      {(code, { email }) => <ConfirmationForm code={code} email={email} />}
    </CodeScreen>
  );
}
