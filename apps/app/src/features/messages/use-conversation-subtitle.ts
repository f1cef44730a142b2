import type { Conversation } from '@sis/contract/messages';
import { useProfile } from '../../shell/profile-context.ts';
import { useDescribePerson } from './people.ts';
import { useMessageTexts } from './texts.ts';

export function useConversationSubtitle(
  conversation: Conversation | undefined,
): string | undefined {
  const t = useMessageTexts();
  const { user } = useProfile();
  const describePerson = useDescribePerson(conversation?.classes);
  if (conversation?.announcement) {
    return `${t('announcement')} · ${conversation.announcement.classNames.join(', ') || t('wholeSchool')}`;
  }
  if (conversation?.kind === 'group') {
    return t('participantCount', { count: conversation.participants.length });
  }
  const otherPerson = conversation?.participants.find(({ id }) => id !== user.id);
  return otherPerson && describePerson(otherPerson);
}
