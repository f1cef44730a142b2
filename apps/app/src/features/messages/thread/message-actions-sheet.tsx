import type { Message } from '@sis/contract/messages';
import { reportMessage } from '@sis/contract/messages-reports';
import type { Input } from '@sis/contract/route';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactNode, useState } from 'react';
import { useTimeLabels } from '../../../shell/use-time-labels.ts';
import { useDraft } from '../../../sync/use-draft.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { ListCard } from '../../../ui/card.tsx';
import { FormError, useForm } from '../../../ui/form.tsx';
import { IconTile } from '../../../ui/icon.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { Text } from '../../../ui/text.tsx';
import { showErrorToast, showToast } from '../../../ui/toast.tsx';
import { useMessageTexts } from '../texts.ts';

interface MessageActionsProps {
  message: Message;
  onClose: () => void;
}

function ReportForm({ message, onClose }: MessageActionsProps): ReactNode {
  const t = useMessageTexts();
  const { mutate: report } = useMutation(reportMessage);
  const form = useForm({
    schema: reportMessage.input,
    initialValues: { messageId: message.id, reason: '' },
    draft: useDraft<Input<typeof reportMessage>>(`message-report:${message.id}`),
    async onSubmit(values) {
      await report(values);
      onClose();
      showToast(t('reported'));
    },
  });
  return (
    <>
      <Banner message={t('reportNote')} />
      <TextField multiline label={t('reportReason')} {...form.bindField('reason')} />
      <FormError message={form.error} />
      <Button tone="danger" label={t('report')} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

export function MessageActionsSheet({ message, onClose }: MessageActionsProps): ReactNode {
  const t = useMessageTexts();
  const { formatInstant } = useTimeLabels();
  const [isReporting, setIsReporting] = useState(false);

  async function copyText(): Promise<void> {
    await setStringAsync(message.body);
    onClose();
    showToast(t('copied'));
  }

  return (
    <Sheet title={message.senderName} subtitle={formatInstant(message.createdAt)} onClose={onClose}>
      <Text numberOfLines={4}>{message.body}</Text>
      {isReporting ? (
        <ReportForm message={message} onClose={onClose} />
      ) : (
        <ListCard>
          <ListRow
            title={t('copy')}
            leading={<IconTile icon={Copy} />}
            onPress={() => copyText().catch(showErrorToast)}
          />
          <ListRow
            title={t('report')}
            leading={<IconTile icon={Flag} tone="danger" />}
            onPress={() => setIsReporting(true)}
          />
        </ListCard>
      )}
    </Sheet>
  );
}
