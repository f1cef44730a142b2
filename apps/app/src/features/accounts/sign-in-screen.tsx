import { signIn } from '@sis/contract/accounts';
import type { ReactNode } from 'react';
import { useSession } from '../../session/session-context.ts';
import { useDocumentTitle } from '../../shell/screen-header.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { ChoiceRow } from '../../ui/choice-row.tsx';
import { FormError, useForm } from '../../ui/form.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { useAccountTexts } from './texts.ts';

export function SignInScreen(): ReactNode {
  const t = useAccountTexts();
  const session = useSession();
  useDocumentTitle(t('signInTitle'));
  const form = useForm({
    schema: signIn.input,
    initialValues: {
      email: '',
      password: '',
      tokenTransport: session.tokenTransport,
      isOwnDevice: session.tokenTransport === 'body',
    },
    onSubmit: async (input) => session.start(await session.callPublicRoute(signIn, input), input),
  });
  return (
    <Card>
      <TextField
        label={t('email')}
        {...form.bindField('email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        onSubmitEditing={form.submit}
      />
      <TextField
        label={t('password')}
        {...form.bindField('password')}
        secureTextEntry
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
      <ChoiceRow label={t('ownDevice')} {...form.bindField('isOwnDevice')} />
      <FormError message={form.error} />
      <Button label={t('signIn')} isBusy={form.isSubmitting} onPress={form.submit} />
    </Card>
  );
}
