import { useIsFocused } from '@react-navigation/native';
import { signIn } from '@sis/contract/accounts';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { type ReactNode, useRef } from 'react';
import type { TextInputInstance } from 'react-native';
import type { RequestFailure } from '../../session/http-client.ts';
import { useSession, useSessionState } from '../../session/session-context.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { FormError, useForm } from '../../ui/form.tsx';
import { Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { AccountFrame } from './account-frame.tsx';
import {
  EmailField,
  OwnDeviceField,
  PasswordField,
  useIsInstalledApp,
} from './credential-fields.tsx';
import { ResetRequestButton } from './reset-request.tsx';
import { SecondFactorField, useSecondFactorPrompt } from './safety/second-factor-field.tsx';
import { useAccountTexts } from './texts.ts';
import { useSessionStart } from './use-session-start.ts';

const signInSchema = signIn.input.pick(['email', 'password', 'secondFactorCode', 'isOwnDevice']);

/** Rethrows `failure`, as `sign_in_unavailable` if the server is unreachable or broken. */
function rethrowSignInFailure(failure: RequestFailure): never {
  const isOutage = failure.status === 0 || failure.status >= 500;
  throw isOutage ? { ...failure, code: 'sign_in_unavailable' } : failure;
}

function InvitationOffer(): ReactNode {
  const t = useAccountTexts();
  const { navigate } = useNavigator();
  return (
    <Stack gap={8}>
      <Text variant="caption" color="muted" align="center">
        {t('invitationOnly')}
      </Text>
      <Button
        variant="soft"
        icon={MailOpen}
        label={t('haveInvitation')}
        onPress={() => navigate('Invitation')}
      />
    </Stack>
  );
}

export function SignInScreen(): ReactNode {
  const t = useAccountTexts();
  const session = useSession();
  const state = useSessionState();
  const isFocused = useIsFocused();
  const isInstalledApp = useIsInstalledApp();
  const { describeDevice, startSession } = useSessionStart();
  const passwordInput = useRef<TextInputInstance>(null);
  const secondFactorPrompt = useSecondFactorPrompt();
  const form = useForm({
    schema: signInSchema,
    initialValues: { email: '', password: '', secondFactorCode: '', isOwnDevice: isInstalledApp },
    async onSubmit({ isOwnDevice, ...credentials }) {
      const input = { ...credentials, ...(await describeDevice(isOwnDevice)) };
      await session
        .callPublicRoute(signIn, input)
        .catch(rethrowSignInFailure)
        .then((grant) => startSession(grant, { isOwnDevice }), secondFactorPrompt.handleFailure);
    },
  });

  // A browser's password manager would also fill this form while another screen covers it.
  if (!isFocused && !isInstalledApp) {
    return null;
  }
  return (
    <AccountFrame title={t('signInTitle')} footer={<InvitationOffer />}>
      {state.status === 'signedOut' && state.hasExpired && <Banner message={t('sessionExpired')} />}
      <Stack gap={4}>
        <Stack role="form">
          <EmailField
            {...form.bindField('email')}
            enterKeyHint="next"
            onSubmitEditing={() =>
              form.values.password ? form.submit() : passwordInput.current?.focus()
            }
          />
          <PasswordField
            ref={passwordInput}
            label={t('password')}
            {...form.bindField('password')}
            onSubmitEditing={form.submit}
          />
          {secondFactorPrompt.isShown && (
            <SecondFactorField
              autoFocus
              {...form.bindField('secondFactorCode')}
              onSubmitEditing={form.submit}
            />
          )}
          <OwnDeviceField {...form.bindField('isOwnDevice')} />
          <FormError message={form.error} />
          <Button label={t('signIn')} isBusy={form.isSubmitting} onPress={form.submit} />
        </Stack>
        <ResetRequestButton label={t('forgotPassword')} email={form.values.email} />
      </Stack>
    </AccountFrame>
  );
}
