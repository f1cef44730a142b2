import { approveDeletion, type DeletionRequest, rejectDeletion } from '@sis/contract/privacy';
import type { Input } from '@sis/contract/route';
import { type ReactNode, useState } from 'react';
import { useRoleTexts } from '../../i18n/common-texts.ts';
import { useFormatters } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useDraft } from '../../sync/use-draft.ts';
import { useMutation } from '../../sync/use-mutation.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { FormError, useForm } from '../../ui/form.tsx';
import { Row } from '../../ui/layout.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { showToast } from '../../ui/toast.tsx';
import { DeletionEffects } from './deletion-effects.tsx';
import { usePrivacyTexts } from './texts.ts';

interface RequestSheetProps {
  request: DeletionRequest;
  onClose: () => void;
}

interface DecisionSheetProps extends RequestSheetProps {
  onDecided: () => void;
}

function ApprovalSheet({ request, onDecided, onClose }: DecisionSheetProps): ReactNode {
  const t = usePrivacyTexts();
  const { mutate } = useMutation(approveDeletion);
  const form = useForm({
    schema: approveDeletion.input,
    initialValues: { requestId: request.id },
    async onSubmit(values) {
      await mutate(values);
      onDecided();
      showToast(t('approved'));
    },
  });
  return (
    <Sheet
      title={`${t('approve')}?`}
      onClose={onClose}
      footer={
        <Button
          tone="danger"
          label={t('confirmApproval')}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Text>{t('approveMessage', { name: request.name })}</Text>
      <FormError message={form.error} />
    </Sheet>
  );
}

function RejectionSheet({ request, onDecided, onClose }: DecisionSheetProps): ReactNode {
  const t = usePrivacyTexts();
  const { mutate } = useMutation(rejectDeletion);
  const form = useForm({
    schema: rejectDeletion.input,
    initialValues: { requestId: request.id, reason: '' },
    draft: useDraft<Input<typeof rejectDeletion>>(`deletion-rejection/${request.id}`),
    async onSubmit(values) {
      await mutate(values);
      onDecided();
      showToast(t('rejected'));
    },
  });
  return (
    <Sheet
      title={t('reject')}
      subtitle={request.name}
      onClose={onClose}
      footer={
        <Button label={t('confirmRejection')} isBusy={form.isSubmitting} onPress={form.submit} />
      }
    >
      <TextField
        multiline
        label={t('reason')}
        hint={t('reasonHint')}
        {...form.bindField('reason')}
      />
      <FormError message={form.error} />
    </Sheet>
  );
}

export function RequestSheet({ request, onClose }: RequestSheetProps): ReactNode {
  const t = usePrivacyTexts();
  const roleTexts = useRoleTexts();
  const { formatDate } = useFormatters();
  const [decision, setDecision] = useState<'approve' | 'reject' | null>(null);
  const { name, state } = request;
  const sheetProps = {
    title: name,
    subtitle: joinParts(roleTexts(request.role), formatDate(request.requestDate)),
    onClose,
  };
  const decisionProps = { request, onDecided: onClose, onClose: () => setDecision(null) };

  if (state !== 'pending') {
    return (
      <Sheet {...sheetProps}>
        <Banner
          tone="neutral"
          title={joinParts(t(state), request.deciderName)}
          message={request.rejectReason ?? t('deletedDataHint')}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      footer={
        <Row>
          <Button
            flex={1}
            variant="soft"
            label={t('reject')}
            onPress={() => setDecision('reject')}
          />
          <Button
            flex={1}
            tone="danger"
            label={t('approve')}
            onPress={() => setDecision('approve')}
          />
        </Row>
      }
    >
      <DeletionEffects />
      <Banner message={t(request.isStillAtSchool ? 'staysListed' : 'becomesFormer', { name })} />
      {decision === 'approve' && <ApprovalSheet {...decisionProps} />}
      {decision === 'reject' && <RejectionSheet {...decisionProps} />}
    </Sheet>
  );
}
