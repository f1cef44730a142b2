import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { getErrorMessage } from '../../i18n/error-texts.ts';
import { Screen } from '../../shell/screen.tsx';
import type { Command } from '../../sync/command.ts';
import { selectListedCommands } from '../../sync/outbox-slice.ts';
import { useProfileSync, useStoreSelector } from '../../sync/profile-sync.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button, IconButton } from '../../ui/button.tsx';
import { ListCard, Section } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { Stack } from '../../ui/layout.tsx';
import { showErrorToast } from '../../ui/toast.tsx';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import { CommandRow } from './command-row.tsx';
import { useOutboxTexts } from './texts.ts';
import { useConflictMessage } from './use-conflict-message.ts';

/** A refused or conflicted command, with the reason. */
function AttentionCard({ command }: { command: Command }): ReactNode {
  const t = useOutboxTexts();
  const describeConflict = useConflictMessage();
  const { outbox } = useProfileSync();
  return (
    <ListCard>
      <CommandRow command={command} />
      <Stack gap={8} style={{ padding: 12 }}>
        {command.refusal && (
          <Banner tone="danger" title={t('notSaved')} message={getErrorMessage(command.refusal)} />
        )}
        {command.conflicts.map((conflict, index) => (
          <Banner key={index} tone="warning" message={describeConflict(conflict)} />
        ))}
        <Button
          variant="soft"
          tone="neutral"
          label={t('dismiss')}
          onPress={() => outbox.removeCommand(command.id).catch(showErrorToast)}
        />
      </Stack>
    </ListCard>
  );
}

function PendingSection({ commands }: { commands: Command[] }): ReactNode {
  const t = useOutboxTexts();
  const commonTexts = useCommonTexts();
  const runConfirmedAction = useConfirmedAction();
  const { outbox, sender, store } = useProfileSync();
  const isServerFailing = useStoreSelector((state) => Boolean(state.outbox.sendFailure?.status));
  const [isSending, setIsSending] = useState(false);

  function discardCommand({ id, summary }: Command): Promise<void> {
    return runConfirmedAction({
      label: t('discard'),
      title: t('discardTitle'),
      message: t('discardMessage', { title: summary.title }),
      isDestructive: true,
      async run() {
        await outbox.removeCommand(id);
        await sender.sendCommands();
      },
    });
  }

  async function sendNow(): Promise<void> {
    setIsSending(true);
    await sender.sendCommands();
    setIsSending(false);
    const { sendFailure } = store.getState().outbox;
    if (sendFailure) {
      showErrorToast(sendFailure);
    }
  }

  return (
    <Section title={commonTexts('pending')}>
      <ListCard>
        {commands.map((command) => (
          <CommandRow
            key={command.id}
            command={command}
            leading={<IconTile icon={CloudUpload} />}
            trailing={
              <IconButton
                icon={Trash}
                tone="danger"
                label={t('discardNamed', { title: command.summary.title })}
                onPress={() => discardCommand(command)}
              />
            }
          />
        ))}
      </ListCard>
      <Banner
        tone={isServerFailing ? 'warning' : 'neutral'}
        message={t(isServerFailing ? 'serverFailing' : 'waitingForConnection')}
      />
      <Button label={t('sendNow')} isBusy={isSending} onPress={sendNow} />
    </Section>
  );
}

export function OutboxScreen(): ReactNode {
  const t = useOutboxTexts();
  const { pending, refused, conflicted } = useStoreSelector(selectListedCommands);
  const needingAttention = [...refused, ...conflicted];
  return (
    <Screen title={t('title')}>
      {needingAttention.length > 0 && (
        <Section title={t('needsAttention')}>
          {needingAttention.map((command) => (
            <AttentionCard key={command.id} command={command} />
          ))}
        </Section>
      )}
      {pending.length > 0 && <PendingSection commands={pending} />}
      {needingAttention.length + pending.length === 0 && (
        <EmptyState
          icon={CloudCheck}
          tone="success"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      )}
    </Screen>
  );
}
