import {
  approveExcuse,
  type Excuse,
  rejectExcuse,
  revokeExcuseApproval,
  withdrawExcuse,
} from '@sis/contract/excuses';
import Check from 'lucide-react-native/icons/check';
import FilePen from 'lucide-react-native/icons/file-pen';
import { type ReactNode, useState } from 'react';
import { useNavigator } from '../../shell/navigation.ts';
import { useMutation } from '../../sync/use-mutation.ts';
import { Button } from '../../ui/button.tsx';
import { FormError, useForm } from '../../ui/form.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { showErrorToast, showToast } from '../../ui/toast.tsx';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import { useRangeFormatter } from './labels.tsx';
import { useExcuseTexts } from './texts.ts';

interface ExcuseActionProps {
  excuse: Excuse;
}

/** Rejects a pending excuse, or takes back the approval of an approved one. Both ask for a reason. */
export function RejectButton({ excuse }: ExcuseActionProps): ReactNode {
  const t = useExcuseTexts();
  const formatRange = useRangeFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const action = excuse.state === 'approved' ? 'revoke' : 'reject';
  const { mutate } = useMutation(action === 'revoke' ? revokeExcuseApproval : rejectExcuse);
  const form = useForm({
    schema: rejectExcuse.input.pick(['reason']),
    initialValues: { reason: '' },
    async onSubmit({ reason }) {
      await mutate({ excuseId: excuse.id, reason });
      setIsOpen(false);
      showToast(`${t('rejected')}: ${excuse.studentName}`);
    },
  });
  return (
    <>
      <Button
        flex={1}
        variant="soft"
        tone="danger"
        label={t(action)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t(action)}
          subtitle={`${excuse.studentName} · ${formatRange(excuse)}`}
          onClose={() => setIsOpen(false)}
          footer={
            <>
              <FormError message={form.error} />
              <Button
                tone="danger"
                label={t(action)}
                isBusy={form.isSubmitting}
                onPress={form.submit}
              />
            </>
          }
        >
          <TextField
            multiline
            autoFocus
            label={t('rejectReason')}
            hint={t(`${action}Hint`)}
            {...form.bindField('reason')}
          />
        </Sheet>
      )}
    </>
  );
}

export function ApproveButton({ excuse }: ExcuseActionProps): ReactNode {
  const t = useExcuseTexts();
  const { mutate, isPending } = useMutation(approveExcuse);

  async function sendApproval(): Promise<void> {
    await mutate({ excuseId: excuse.id });
    showToast(`${t('approved')}: ${excuse.studentName}`);
  }

  return (
    <Button
      flex={1}
      icon={Check}
      label={t('approve')}
      isBusy={isPending}
      onPress={() => sendApproval().catch(showErrorToast)}
    />
  );
}

export function WithdrawButton({ excuse }: ExcuseActionProps): ReactNode {
  const t = useExcuseTexts();
  const runConfirmedAction = useConfirmedAction();
  const { mutate, isPending } = useMutation(withdrawExcuse);

  function confirmWithdrawal(): Promise<void> {
    return runConfirmedAction({
      label: t('withdraw'),
      title: t('withdrawTitle'),
      message: t('withdrawMessage'),
      isDestructive: true,
      run: () => mutate({ excuseId: excuse.id }),
    });
  }

  return (
    <Button
      flex={1}
      variant="soft"
      tone="danger"
      label={t('withdraw')}
      isBusy={isPending}
      onPress={confirmWithdrawal}
    />
  );
}

/** Opens the form for the student and the days of a rejected excuse. */
export function ResubmitButton({
  excuse: { studentId, fromDate, toDate, fromPeriod, toPeriod },
}: ExcuseActionProps): ReactNode {
  const t = useExcuseTexts();
  const { navigate } = useNavigator();
  return (
    <Button
      flex={1}
      icon={FilePen}
      label={t('resubmit')}
      onPress={() =>
        navigate('NewExcuse', {
          studentIds: studentId,
          fromDate,
          toDate,
          fromPeriod: fromPeriod?.toString(),
          toPeriod: toPeriod?.toString(),
        })
      }
    />
  );
}
