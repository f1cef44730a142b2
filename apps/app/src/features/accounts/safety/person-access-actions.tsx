import { getPersonAccess, setSuspension, signOutPerson } from '@sis/contract/accounts-safety';
import type { Person } from '@sis/contract/people';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { useTimeLabels } from '../../../shell/use-time-labels.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { Badge } from '../../../ui/badge.tsx';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { Row } from '../../../ui/layout.tsx';
import { useConfirmedAction } from '../../../ui/use-confirmed-action.ts';
import { useAuthenticatorTexts } from './authenticator-texts.ts';
import { useSafetyTexts } from './texts.ts';

/** Management's sign-out and suspension of someone else. */
export function PersonAccessActions({ person }: { person: Person }): ReactNode {
  const t = useSafetyTexts();
  const authenticatorTexts = useAuthenticatorTexts();
  const { formatInstant } = useTimeLabels();
  const common = useCommonTexts();
  const runConfirmedAction = useConfirmedAction();
  const userId = person.id;
  const isSelf = useProfile().user.id === userId;
  const access = useQuery(getPersonAccess, isSelf ? null : { userId }).data;
  const signOutMutation = useMutation(signOutPerson);
  const suspensionMutation = useMutation(setSuspension);
  const name = `${person.givenName} ${person.familyName}`;

  function confirmSuspension(isSuspended: boolean): Promise<void> {
    return runConfirmedAction({
      label: t(isSuspended ? 'suspend' : 'reinstate'),
      message: t(isSuspended ? 'suspendMessage' : 'reinstateMessage', { name }),
      isDestructive: isSuspended,
      run: () => suspensionMutation.mutate({ userId, isSuspended }),
    });
  }

  function confirmSignOut(): Promise<void> {
    return runConfirmedAction({
      label: t('signOutPerson'),
      message: t('signOutPersonMessage', { name }),
      successMessage: common('saved'),
      run: () => signOutMutation.mutate({ userId }),
    });
  }

  if (access?.suspendedAt) {
    return (
      <>
        <Banner tone="danger" title={t('suspended')} message={formatInstant(access.suspendedAt)} />
        <Button
          label={t('reinstate')}
          isBusy={suspensionMutation.isPending}
          onPress={() => confirmSuspension(false)}
        />
      </>
    );
  }
  if (isSelf || person.signInEmail === null) {
    return null;
  }
  return (
    <>
      {access?.hasAuthenticator && (
        <Row>
          <Badge tone="success" icon={ShieldCheck} label={authenticatorTexts('title')} />
        </Row>
      )}
      <Button
        flex={1}
        variant="soft"
        tone="neutral"
        label={t('signOutPerson')}
        isBusy={signOutMutation.isPending}
        onPress={confirmSignOut}
      />
      <Button
        flex={1}
        variant="soft"
        tone="danger"
        label={t('suspend')}
        isBusy={suspensionMutation.isPending}
        onPress={() => confirmSuspension(true)}
      />
    </>
  );
}
