// The screens share most of their code, so the browser downloads them as one chunk.
export { AddParticipantsScreen } from './compose/add-participants-screen.tsx';
export { NewAnnouncementScreen } from './compose/new-announcement-screen.tsx';
export { NewConversationScreen } from './compose/new-conversation-screen.tsx';
export { DetailsScreen } from './details/details-screen.tsx';
export { MessagesScreen } from './list/messages-screen.tsx';
export { ReportsScreen } from './reports-screen.tsx';
export { ConversationScreen } from './thread/conversation-screen.tsx';
