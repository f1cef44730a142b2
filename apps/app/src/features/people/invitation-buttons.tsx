import { type ListedPerson, REVOCABLE_STATES } from '@sis/contract/people';
import { invitePerson, revokeInvitation } from '@sis/contract/people-invitations';
import { formatRosterName } from '@sis/rules/names';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useMutation } from '../../sync/use-mutation.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { showErrorToast, showToast } from '../../ui/toast.tsx';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import { useInvitationTexts } from './invitation-texts.ts';

interface InvitationButtonsProps {
  person: Omit<ListedPerson, 'classNames' | 'isFormer'>;
  /** For a row of a table. */
  isCompact?: boolean;
}

/** Invites, resends and revokes. Renders nothing for a person with an account or with no address. */
export function InvitationButtons({
  person,
  isCompact = false,
}: InvitationButtonsProps): ReactNode {
  const t = useInvitationTexts();
  const runConfirmedAction = useConfirmedAction();
  const invitation = useMutation(invitePerson);
  const revocation = useMutation(revokeInvitation);
  const { id: userId, email, invitationState } = person;
  if (email === null || invitationState === 'accepted') {
    return null;
  }

  const sendInvitation = (): Promise<void> =>
    invitation.mutate({ userId }).then(() => showToast(t('invited', { count: 1 })), showErrorToast);

  const confirmRevocation = (): Promise<void> =>
    runConfirmedAction({
      label: t('revoke'),
      message: t('revokeMessage', { email }),
      isDestructive: true,
      successMessage: t('revoked'),
      run: () => revocation.mutate({ userId }),
    });

  const sendLabel = t(invitationState === 'none' ? 'invite' : 'resend');
  const isRevocable = REVOCABLE_STATES.includes(invitationState);
  if (isCompact) {
    const name = formatRosterName(person);
    return (
      <Row flex={1} gap={0} justify="space-between" style={{ marginVertical: -6, marginLeft: -16 }}>
        <Button
          variant="plain"
          label={sendLabel}
          aria-label={`${sendLabel}: ${name}`}
          disabled={invitation.isPending}
          onPress={sendInvitation}
        />
        {isRevocable && (
          <IconButton icon={X} label={`${t('revoke')}: ${name}`} onPress={confirmRevocation} />
        )}
      </Row>
    );
  }
  return (
    <Row wrap>
      <Button
        variant="soft"
        label={sendLabel}
        isBusy={invitation.isPending}
        onPress={sendInvitation}
      />
      {isRevocable && (
        <Button
          variant="plain"
          tone="danger"
          label={t('revoke')}
          isBusy={revocation.isPending}
          onPress={confirmRevocation}
        />
      )}
    </Row>
  );
}
