import { type Contact, type Conversation, removeParticipant } from '@sis/contract/messages';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useProfile } from '../../../shell/profile-context.ts';
import { useMutation } from '../../../sync/use-mutation.ts';
import { Avatar } from '../../../ui/avatar.tsx';
import { IconButton } from '../../../ui/button.tsx';
import { ListCard, Section } from '../../../ui/card.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { useConfirmedAction } from '../../../ui/use-confirmed-action.ts';
import { useDescribePerson } from '../people.ts';
import { useMessageTexts } from '../texts.ts';

export function ParticipantList({ conversation }: { conversation: Conversation }): ReactNode {
  const t = useMessageTexts();
  const runConfirmedAction = useConfirmedAction();
  const { user } = useProfile();
  const describePerson = useDescribePerson(conversation.classes);
  const { mutate: remove } = useMutation(removeParticipant);
  const { kind, createdBy, participants } = conversation;
  const canRemove = kind === 'group' && createdBy === user.id;

  function confirmRemoval({ id, name }: Contact): Promise<void> {
    return runConfirmedAction({
      label: t('remove'),
      title: t('removePerson', { name }),
      message: t('removeWarning'),
      isDestructive: true,
      run: () => remove({ conversationId: conversation.id, userId: id }),
    });
  }

  return (
    <Section title={t('participantCount', { count: participants.length })}>
      <ListCard>
        {participants.map((person) => (
          <ListRow
            key={person.id}
            title={person.name}
            subtitle={person.id === user.id ? t('you') : describePerson(person)}
            leading={<Avatar name={person.name} />}
            trailing={
              canRemove &&
              person.id !== user.id && (
                <IconButton
                  icon={UserMinus}
                  label={t('removePerson', { name: person.name })}
                  onPress={() => confirmRemoval(person)}
                />
              )
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
