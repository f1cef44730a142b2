import type { ComponentType } from 'react';
import { createLazyComponent } from '../../shell/lazy-component.tsx';

/** In the order of the section strip. */
export const SECTION_IDS = [
  'setup',
  'overview',
  'people',
  'classes',
  'subjects',
  'cover',
  'invitations',
  'report-cards',
  'import',
  'exports',
  'privacy',
  'school',
] as const;

export type SectionId = (typeof SECTION_IDS)[number];

/**
 * Each section's component. It is the content of the Admin tab's scrolling `Screen`, so it
 * renders no `Screen` itself.
 */
export const SECTION_COMPONENTS: Partial<Record<SectionId, ComponentType>> = {
  people: createLazyComponent(
    async () => (await import('../people/admin-bundle.ts')).PeopleSection,
  ),
  setup: createLazyComponent(
    async () => (await import('../school-setup/screens.ts')).ChecklistSection,
  ),
  overview: createLazyComponent(
    async () => (await import('../overview/staff-bundle.ts')).OverviewSection,
  ),
  'report-cards': createLazyComponent(
    async () => (await import('../overview/staff-bundle.ts')).ReportCardsSection,
  ),
  exports: createLazyComponent(
    async () => (await import('../overview/staff-bundle.ts')).ExportsSection,
  ),
  classes: createLazyComponent(
    async () => (await import('../school-setup/screens.ts')).ClassesSection,
  ),
  cover: createLazyComponent(async () => (await import('../cover/admin-bundle.ts')).CoverSection),
  privacy: createLazyComponent(async () => (await import('../privacy/screens.ts')).RequestsSection),
  subjects: createLazyComponent(
    async () => (await import('../school-setup/screens.ts')).SubjectsSection,
  ),
  school: createLazyComponent(
    async () => (await import('../school-setup/screens.ts')).SchoolSection,
  ),
  import: createLazyComponent(
    async () => (await import('../imports/admin-bundle.ts')).ImportSection,
  ),
  invitations: createLazyComponent(
    async () => (await import('../people/admin-bundle.ts')).InvitationsSection,
  ),
};

/** Controls beside the tab's title in every section, by name. */
export const HEADER_CONTROLS: Record<string, ComponentType> = {
  overview: createLazyComponent(
    async () => (await import('../overview/staff-bundle.ts')).HeaderControls,
    () => null,
  ),
};
