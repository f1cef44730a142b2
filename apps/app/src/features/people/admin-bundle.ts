import './error-texts.ts';

export { InvitationsSection } from './invitations-section.tsx';
export { PeopleSection } from './people-section.tsx';
export { PersonScreen } from './person-screen.tsx';
