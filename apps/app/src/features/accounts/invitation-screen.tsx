import { acceptInvitation, type DeviceInput, previewInvitation } from '@sis/contract/accounts';
import type { Output } from '@sis/contract/route';
import { type ReactNode, useState } from 'react';
import { useRoleTexts } from '../../i18n/common-texts.ts';
import type { RequestFailure } from '../../session/http-client.ts';
import { useSession } from '../../session/session-context.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Badge } from '../../ui/badge.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Divider } from '../../ui/card.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { CodeScreen } from './code-screen.tsx';
import { INVITATION_PATH } from './link-paths.ts';
import { PasswordForm } from './password-form.tsx';
import { ResetRequestButton } from './reset-request.tsx';
import { useAccountTexts } from './texts.ts';
import { useSessionStart } from './use-session-start.ts';

interface AcceptanceProps {
  code: string;
  invitation: Output<typeof previewInvitation>;
}

function Acceptance({ code, invitation }: AcceptanceProps): ReactNode {
  const { schoolName, role, displayName, email } = invitation;
  const t = useAccountTexts();
  const roleTexts = useRoleTexts();
  const session = useSession();
  const { startSessionAtHome } = useSessionStart();
  const [hasAccount, setHasAccount] = useState(invitation.hasAccount);

  /** Another invitation may have created the account since the preview was loaded. */
  function handleFailure(failure: RequestFailure): never {
    if (failure.code === 'wrong_account_password' || failure.code === 'account_just_created') {
      setHasAccount(true);
    }
    throw failure;
  }

  async function submitPassword(input: DeviceInput & { password: string }): Promise<void> {
    const { grant, profileId } = await session
      .callPublicRoute(acceptInvitation, { ...input, code })
      .catch(handleFailure);
    await startSessionAtHome(grant, { isOwnDevice: input.isOwnDevice, profileId });
  }

  return (
    <Stack>
      <Text variant="heading" color="primary">
        {schoolName}
      </Text>
      <Row gap={12}>
        <Avatar name={displayName} />
        <Stack flex={1}>
          <Text variant="strong">{displayName}</Text>
        </Stack>
        <Badge tone="primary" label={roleTexts(role)} />
      </Row>
      <Divider />
      {hasAccount && <Banner message={t('existingAccount')} />}
      <PasswordForm
        email={email}
        isNewPassword={!hasAccount}
        submitLabel={t('acceptInvitation')}
        onSubmit={submitPassword}
      />
      {hasAccount && <ResetRequestButton label={t('forgotPassword')} email={email} />}
    </Stack>
  );
}

export function InvitationScreen(): ReactNode {
  const t = useAccountTexts();
  const session = useSession();
  return (
    <CodeScreen
      title={t('invitationTitle')}
      path={INVITATION_PATH}
      loadPreview={(code) => session.callPublicRoute(previewInvitation, { code })}
    >
      {(code, invitation) => <Acceptance code={code} invitation={invitation} />}
    </CodeScreen>
  );
}
