import { requestPasswordReset, RESET_LIFETIME_MINUTES } from '@sis/contract/accounts';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactNode, useState } from 'react';
import { useLanguage } from '../../i18n/i18n.ts';
import { useSession } from '../../session/session-context.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { FormError, useForm } from '../../ui/form.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { EmailField } from './credential-fields.tsx';
import { useAccountTexts } from './texts.ts';

function ResetRequestSheet({ email, onClose }: { email: string; onClose: () => void }): ReactNode {
  const t = useAccountTexts();
  const session = useSession();
  const { navigate } = useNavigator();
  const [recipient, setRecipient] = useState<string>();
  const form = useForm({
    schema: requestPasswordReset.input,
    initialValues: { email, language: useLanguage() },
    async onSubmit(input) {
      await session.callPublicRoute(requestPasswordReset, input);
      setRecipient(input.email);
    },
  });

  function openCodeEntry(): void {
    onClose();
    navigate('ResetPassword');
  }

  return (
    <Sheet title={t('forgotPassword')} onClose={onClose}>
      {recipient ? (
        <>
          <Banner
            tone="success"
            icon={MailCheck}
            title={t('resetSentTitle')}
            message={t('resetSent', { email: recipient, minutes: RESET_LIFETIME_MINUTES })}
          />
          <Text variant="caption" color="muted">
            {t('resetMissing')}
          </Text>
          <Button label={t('enterCode')} onPress={openCodeEntry} />
        </>
      ) : (
        <>
          <Text color="muted">{t('resetRequestHint')}</Text>
          <EmailField
            {...form.bindField('email')}
            enterKeyHint="send"
            onSubmitEditing={form.submit}
          />
          <FormError message={form.error} />
          <Button label={t('sendLink')} isBusy={form.isSubmitting} onPress={form.submit} />
        </>
      )}
    </Sheet>
  );
}

/** Opens a sheet, prefilled with `email`, that asks for a password reset mail. */
export function ResetRequestButton({ label, email }: { label: string; email: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="plain" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <ResetRequestSheet email={email} onClose={() => setIsOpen(false)} />}
    </>
  );
}
