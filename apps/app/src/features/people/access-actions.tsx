import { type Person, removePerson, restorePerson, setStaffRole } from '@sis/contract/people';
import { isStaffRole } from '@sis/contract/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useMutation } from '../../sync/use-mutation.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { showErrorToast } from '../../ui/toast.tsx';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import { usePeopleTexts } from './texts.ts';

export function StaffRoleButton({ person }: { person: Person }): ReactNode {
  const t = usePeopleTexts();
  const runConfirmedAction = useConfirmedAction();
  const { mutate, isPending } = useMutation(setStaffRole);
  const isAdmin = person.role === 'admin';
  const action = isAdmin ? 'revokeManagement' : 'grantManagement';

  function confirmRoleChange(): Promise<void> {
    return runConfirmedAction({
      label: t(action),
      message: t(`${action}Message`, { name: person.displayName }),
      isDestructive: isAdmin,
      run: () => mutate({ userId: person.id, role: isAdmin ? 'teacher' : 'admin' }),
    });
  }

  return (
    <Button
      variant="soft"
      icon={ShieldCheck}
      label={t(action)}
      isBusy={isPending}
      onPress={confirmRoleChange}
    />
  );
}

export function RemoveButton({ person }: { person: Person }): ReactNode {
  const t = usePeopleTexts();
  const runConfirmedAction = useConfirmedAction();
  const { mutate, isPending } = useMutation(removePerson);
  const action = isStaffRole(person.role) ? 'removeStaff' : 'remove';

  function confirmRemoval(): Promise<void> {
    const consequence = t(`${action}Message`, { name: person.displayName });
    return runConfirmedAction({
      label: t(action),
      message: person.courses.length > 0 ? `${consequence} ${t('lessonsRemain')}` : consequence,
      isDestructive: true,
      run: () => mutate({ userId: person.id }),
    });
  }

  return (
    <Button
      variant="soft"
      tone="danger"
      icon={UserX}
      label={t(action)}
      isBusy={isPending}
      onPress={confirmRemoval}
    />
  );
}

export function RemovedBanner({ person }: { person: Person }): ReactNode {
  const t = usePeopleTexts();
  const { mutate, isPending } = useMutation(restorePerson);
  return (
    <>
      <Banner
        message={t('removed')}
        action={
          <Button
            variant="card"
            label={t('restore')}
            isBusy={isPending}
            onPress={() => mutate({ userId: person.id }).catch(showErrorToast)}
          />
        }
      />
      {person.courses.length > 0 && <Banner tone="warning" message={t('lessonsRemain')} />}
    </>
  );
}
