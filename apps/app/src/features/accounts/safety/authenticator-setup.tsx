import { confirmAuthenticator, startAuthenticatorSetup } from '@sis/contract/accounts-safety';
import { formatCode } from '@sis/contract/one-time-code';
import type { Output } from '@sis/contract/route';
import { type ReactNode, useState } from 'react';
import { Linking } from 'react-native';
import { useMutation } from '../../../sync/use-mutation.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { FormError, useForm } from '../../../ui/form.tsx';
import { Stack } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { PasswordField } from '../credential-fields.tsx';
import { useAccountTexts } from '../texts.ts';
import { useAuthenticatorTexts } from './authenticator-texts.ts';
import { CopyButton } from './copy-button.tsx';
import { QrCode } from './qr-code.tsx';
import { RecoveryCodes } from './recovery-codes.tsx';
import { SecondFactorField } from './second-factor-field.tsx';
import { useSecretStyles } from './secret-styles.ts';

type Setup = Output<typeof startAuthenticatorSetup>;

function PasswordStep({ onStarted }: { onStarted: (setup: Setup) => void }): ReactNode {
  const t = useAuthenticatorTexts();
  const accountTexts = useAccountTexts();
  const { mutate } = useMutation(startAuthenticatorSetup);
  const form = useForm({
    schema: startAuthenticatorSetup.input,
    initialValues: { currentPassword: '' },
    onSubmit: async (values) => onStarted(await mutate(values)),
  });
  return (
    <Stack role="form">
      <Text color="muted">{t('purpose')}</Text>
      <PasswordField
        label={accountTexts('currentPassword')}
        {...form.bindField('currentPassword')}
        onSubmitEditing={form.submit}
      />
      <FormError message={form.error} />
      <Button label={accountTexts('continue')} isBusy={form.isSubmitting} onPress={form.submit} />
    </Stack>
  );
}

function ScanStep({
  setup,
  onConfirmed,
}: {
  setup: Setup;
  onConfirmed: (recoveryCodes: string[]) => void;
}): ReactNode {
  const { secret, otpauthUri } = setup;
  const t = useAuthenticatorTexts();
  const styles = useSecretStyles();
  const [isAppMissing, setIsAppMissing] = useState(false);
  const { mutate } = useMutation(confirmAuthenticator);
  const form = useForm({
    schema: confirmAuthenticator.input,
    initialValues: { secondFactorCode: '' },
    onSubmit: async (values) => onConfirmed((await mutate(values)).recoveryCodes),
  });
  return (
    <Stack role="form">
      <Text>{t('scan')}</Text>
      <Stack align="center">
        <QrCode text={otpauthUri} label={t('qrCode')} />
      </Stack>
      <Text selectable align="center" style={styles.secret}>
        {formatCode(secret).replaceAll('-', ' ')}
      </Text>
      <Button
        variant="soft"
        label={t('openApp')}
        onPress={() => Linking.openURL(otpauthUri).catch(() => setIsAppMissing(true))}
      />
      <CopyButton text={secret} />
      {isAppMissing && <Banner tone="warning" message={t('appMissing')} />}
      <SecondFactorField
        {...form.bindField('secondFactorCode')}
        allowsRecoveryCode={false}
        onSubmitEditing={form.submit}
      />
      <FormError message={form.error} />
      <Button label={t('enable')} isBusy={form.isSubmitting} onPress={form.submit} />
    </Stack>
  );
}

interface AuthenticatorSetupProps {
  /** Called when the password is accepted, before the authenticator can take effect. */
  onStarted?: () => void;
  onDone: () => unknown;
}

export function AuthenticatorSetup({ onStarted, onDone }: AuthenticatorSetupProps): ReactNode {
  const [setup, setSetup] = useState<Setup>();
  const [recoveryCodes, setRecoveryCodes] = useState<string[]>();

  function handleStarted(newSetup: Setup): void {
    setSetup(newSetup);
    onStarted?.();
  }

  if (recoveryCodes) {
    return <RecoveryCodes codes={recoveryCodes} onDone={onDone} />;
  }
  return setup ? (
    <ScanStep setup={setup} onConfirmed={setRecoveryCodes} />
  ) : (
    <PasswordStep onStarted={handleStarted} />
  );
}
