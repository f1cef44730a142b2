// A deletion can be refused with `last_admin_required`.
import '../people/error-texts.ts';

export { PrivacyScreen } from './privacy-screen.tsx';
export { RequestsScreen, RequestsSection } from './requests-screen.tsx';
