import {
  type AccountOverview,
  disableAuthenticator,
  renewRecoveryCodes,
} from '@sis/contract/accounts-safety';
import type { Input } from '@sis/contract/route';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../../session/session-context.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { Badge } from '../../../ui/badge.tsx';
import { Button } from '../../../ui/button.tsx';
import { ListCard, Section } from '../../../ui/card.tsx';
import { FormError, useForm } from '../../../ui/form.tsx';
import { IconTile } from '../../../ui/icon.tsx';
import { Stack } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { PasswordField } from '../credential-fields.tsx';
import { useAccountTexts } from '../texts.ts';
import { AuthenticatorSetup } from './authenticator-setup.tsx';
import { useAuthenticatorTexts } from './authenticator-texts.ts';
import { RecoveryCodes } from './recovery-codes.tsx';
import { SecondFactorField } from './second-factor-field.tsx';

interface BothFactorsFormProps {
  submitLabel: string;
  onSubmit: (input: Input<typeof disableAuthenticator>) => Promise<void>;
}

function BothFactorsForm({ submitLabel, onSubmit }: BothFactorsFormProps): ReactNode {
  const accountTexts = useAccountTexts();
  const form = useForm({
    schema: disableAuthenticator.input,
    initialValues: { currentPassword: '', secondFactorCode: '' },
    onSubmit,
  });
  return (
    <Stack role="form">
      <PasswordField
        label={accountTexts('currentPassword')}
        {...form.bindField('currentPassword')}
        onSubmitEditing={form.submit}
      />
      <SecondFactorField {...form.bindField('secondFactorCode')} onSubmitEditing={form.submit} />
      <FormError message={form.error} />
      <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submit} />
    </Stack>
  );
}

function CodeRenewal({ onDone }: { onDone: () => void }): ReactNode {
  const accountTexts = useAccountTexts();
  const { mutate } = useMutation(renewRecoveryCodes);
  const [codes, setCodes] = useState<string[]>();
  return codes ? (
    <RecoveryCodes codes={codes} onDone={onDone} />
  ) : (
    <BothFactorsForm
      submitLabel={accountTexts('continue')}
      onSubmit={async (input) => setCodes((await mutate(input)).recoveryCodes)}
    />
  );
}

export function AuthenticatorSection({ account }: { account: AccountOverview }): ReactNode {
  const { hasAuthenticator, isAuthenticatorRequired, recoveryCodeCount } = account;
  const t = useAuthenticatorTexts();
  const session = useSession();
  const disableMutation = useMutation(disableAuthenticator);
  const [openSheet, setOpenSheet] = useState<'setup' | 'renewal' | 'removal' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const removalLabel = t(isAuthenticatorRequired ? 'replace' : 'disable');

  async function removeAuthenticator(input: Input<typeof disableAuthenticator>): Promise<void> {
    await disableMutation.mutate(input);
    closeSheet();
    // Opens `AuthenticatorGate` if the school requires a new one.
    await session.refreshAccessToken();
  }

  return (
    <Section title={t('title')}>
      <ListCard>
        <ListRow
          title={t('app')}
          subtitle={t('purpose')}
          leading={<IconTile icon={ShieldCheck} tone={hasAuthenticator ? 'success' : 'primary'} />}
          trailing={
            <Badge
              tone={hasAuthenticator ? 'success' : 'neutral'}
              label={t(hasAuthenticator ? 'enabled' : 'disabled')}
            />
          }
          onPress={hasAuthenticator ? undefined : () => setOpenSheet('setup')}
        />
        {hasAuthenticator && (
          <ListRow
            title={t('renewCodes')}
            subtitle={t('remainingCodes', { number: recoveryCodeCount })}
            leading={<IconTile icon={LifeBuoy} />}
            onPress={() => setOpenSheet('renewal')}
          />
        )}
        {hasAuthenticator && (
          <ListRow
            title={removalLabel}
            subtitle={isAuthenticatorRequired ? t('replaceHint') : undefined}
            leading={
              <IconTile icon={isAuthenticatorRequired ? RefreshCw : ShieldOff} tone="neutral" />
            }
            onPress={() => setOpenSheet('removal')}
          />
        )}
      </ListCard>
      {openSheet === 'setup' && (
        <Sheet title={t('title')} onClose={closeSheet}>
          <AuthenticatorSetup onDone={closeSheet} />
        </Sheet>
      )}
      {openSheet === 'renewal' && (
        <Sheet title={t('renewCodes')} onClose={closeSheet}>
          <CodeRenewal onDone={closeSheet} />
        </Sheet>
      )}
      {openSheet === 'removal' && (
        <Sheet title={removalLabel} onClose={closeSheet}>
          <BothFactorsForm submitLabel={removalLabel} onSubmit={removeAuthenticator} />
        </Sheet>
      )}
    </Section>
  );
}
