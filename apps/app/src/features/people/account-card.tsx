import { detachAccount, type Person } from '@sis/contract/people';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/format.ts';
import { useMutation } from '../../sync/use-mutation.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Card, Section } from '../../ui/card.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import { PersonAccessActions } from '../accounts/safety/person-access-actions.tsx';
import { InvitationBadge } from './invitation-badge.tsx';
import { InvitationButtons } from './invitation-buttons.tsx';
import { useInvitationTexts } from './invitation-texts.ts';
import { usePeopleTexts } from './texts.ts';

function useAccountDescription({ signInEmail, invitationExpiryDate, email }: Person): string {
  const t = useInvitationTexts();
  const { formatDate } = useFormatters();
  if (signInEmail) {
    return t('signsInAs', { email: signInEmail });
  }
  if (invitationExpiryDate) {
    return t('validUntil', { date: formatDate(invitationExpiryDate) });
  }
  return t(email ? 'noneHint' : 'noEmailHint');
}

function DetachAction({ person, signInEmail }: { person: Person; signInEmail: string }): ReactNode {
  const t = useInvitationTexts();
  const runConfirmedAction = useConfirmedAction();
  const { mutate, isPending } = useMutation(detachAccount);
  const { email } = person;
  const hasOtherEmail = email !== signInEmail;

  function confirmDetachment(): Promise<void> {
    const consequence = t('detachMessage', { email: signInEmail });
    return runConfirmedAction({
      label: t('detach'),
      message: email ? `${consequence} ${t('newInvitation', { email })}` : consequence,
      isDestructive: true,
      run: () => mutate({ userId: person.id }),
    });
  }

  return (
    <>
      {hasOtherEmail && <Banner tone="warning" message={t('emailMismatch')} />}
      <Button
        variant="soft"
        tone={hasOtherEmail ? 'primary' : 'neutral'}
        label={t(email ? 'detachAndInvite' : 'detach')}
        isBusy={isPending}
        onPress={confirmDetachment}
      />
    </>
  );
}

export function AccountCard({ person }: { person: Person }): ReactNode {
  const t = usePeopleTexts();
  const description = useAccountDescription(person);
  return (
    <Section title={t('account')}>
      <Card role="group" aria-label={t('account')}>
        <Row wrap>
          <InvitationBadge state={person.invitationState} />
          <Text variant="caption" color="muted">
            {description}
          </Text>
        </Row>
        <InvitationButtons person={person} />
        <PersonAccessActions person={person} />
        {person.signInEmail !== null && (
          <DetachAction person={person} signInEmail={person.signInEmail} />
        )}
      </Card>
    </Section>
  );
}
