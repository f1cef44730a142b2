import { type ComponentType, lazy } from 'react';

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
 * Each section's `lazy` component. It is the content of the Admin tab's scrolling `Screen`, so it
 * renders no `Screen` itself.
 */
export const SECTION_COMPONENTS: Partial<Record<SectionId, ComponentType>> = {
  people: lazy(async () => ({
    default: (await import('../people/admin-bundle.ts')).PeopleSection,
  })),
  setup: lazy(async () => ({
    default: (await import('../school-setup/screens.ts')).ChecklistSection,
  })),
  overview: lazy(async () => ({
    default: (await import('../overview/staff-bundle.ts')).OverviewSection,
  })),
  'report-cards': lazy(async () => ({
    default: (await import('../overview/staff-bundle.ts')).ReportCardsSection,
  })),
  exports: lazy(async () => ({
    default: (await import('../overview/staff-bundle.ts')).ExportsSection,
  })),
  classes: lazy(async () => ({
    default: (await import('../school-setup/screens.ts')).ClassesSection,
  })),
  cover: lazy(async () => ({ default: (await import('../cover/admin-bundle.ts')).CoverSection })),
  privacy: lazy(async () => ({ default: (await import('../privacy/screens.ts')).RequestsSection })),
  subjects: lazy(async () => ({
    default: (await import('../school-setup/screens.ts')).SubjectsSection,
  })),
  school: lazy(async () => ({
    default: (await import('../school-setup/screens.ts')).SchoolSection,
  })),
  import: lazy(async () => ({
    default: (await import('../imports/admin-bundle.ts')).ImportSection,
  })),
  invitations: lazy(async () => ({
    default: (await import('../people/admin-bundle.ts')).InvitationsSection,
  })),
};

/** Controls beside the tab's title in every section, by name. */
export const HEADER_CONTROLS: Record<string, ComponentType> = {
  overview: lazy(async () => ({
    default: (await import('../overview/staff-bundle.ts')).HeaderControls,
  })),
};
