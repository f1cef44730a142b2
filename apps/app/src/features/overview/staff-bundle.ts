// Loaded on demand, so families never download it.
export { ExportsSection } from '../exports/exports-section.tsx';
export { ClassFiguresScreen } from './class-figures-screen.tsx';
export { EarlyWarningsScreen } from './early-warning/early-warnings-screen.tsx';
export { HeaderControls } from './header-controls.tsx';
export { OverviewSection } from './overview-section.tsx';
export { ReportCardsSection } from './report-cards-section.tsx';
export { StudentRecordScreen } from './student-record-screen.tsx';
