// Publishing can fail with the timetable editor's errors too.
import '../timetable/editor/texts.ts';
import './error-texts.ts';

export { CoverSection } from './cover-section.tsx';
export { MonthScreen } from './month-screen.tsx';
