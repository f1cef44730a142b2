import { acceptInvitation, type DeviceInput } from '@sis/contract/accounts';
import type { ReactNode } from 'react';
import { useSessionState } from '../../session/session-context.ts';
import { Button } from '../../ui/button.tsx';
import { FormError, useForm } from '../../ui/form.tsx';
import { Stack } from '../../ui/layout.tsx';
import {
  EmailField,
  OwnDeviceField,
  PasswordField,
  useIsInstalledApp,
} from './credential-fields.tsx';
import { SecondFactorField, useSecondFactorPrompt } from './safety/second-factor-field.tsx';
import { useAccountTexts } from './texts.ts';
import { useSessionStart } from './use-session-start.ts';

const passwordSchema = acceptInvitation.input.pick(['password', 'secondFactorCode', 'isOwnDevice']);

interface PasswordFormProps {
  email: string;
  isNewPassword: boolean;
  submitLabel: string;
  onSubmit: (input: DeviceInput & { password: string }) => Promise<void>;
}

/** Asks for the password of an address that a mailed code has established. */
export function PasswordForm({
  email,
  isNewPassword,
  submitLabel,
  onSubmit,
}: PasswordFormProps): ReactNode {
  const t = useAccountTexts();
  const state = useSessionState();
  const isSignedIn = state.status === 'signedIn';
  const isInstalledApp = useIsInstalledApp();
  const { describeDevice } = useSessionStart();
  const secondFactorPrompt = useSecondFactorPrompt();
  const form = useForm({
    schema: passwordSchema,
    initialValues: {
      password: '',
      secondFactorCode: '',
      isOwnDevice: isSignedIn ? state.isOwnDevice : isInstalledApp,
    },
    onSubmit: async ({ isOwnDevice, ...credentials }) =>
      onSubmit({ ...credentials, ...(await describeDevice(isOwnDevice)) }).catch(
        secondFactorPrompt.handleFailure,
      ),
  });
  return (
    <Stack role="form">
      <EmailField
        readOnly
        value={email}
        onChange={() => {}}
        hint={isSignedIn ? t('replacesSession', { email }) : undefined}
      />
      <PasswordField
        label={t(isNewPassword ? 'newPassword' : 'currentPassword')}
        isNew={isNewPassword}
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
      <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submit} />
    </Stack>
  );
}
