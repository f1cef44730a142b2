import type { Conversation } from '@sis/contract/messages';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/avatar.tsx';
import { IconTile } from '../../ui/icon.tsx';

const SYMBOLS = {
  group: { icon: Users, tone: 'accent' },
  announcement: { icon: Megaphone, tone: 'warning' },
} as const;

export function ConversationAvatar({
  kind,
  title,
}: Pick<Conversation, 'kind' | 'title'>): ReactNode {
  return kind === 'direct' ? <Avatar name={title} /> : <IconTile {...SYMBOLS[kind]} size={40} />;
}
