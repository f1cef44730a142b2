import { defineTexts } from '../../i18n/define-texts.ts';

export const useAdminTexts = defineTexts('admin', {
  title: { cs: 'Správa školy', sk: 'Vedenie školy', en: 'School admin' },
  sections: { cs: 'Oddíly správy', sk: 'Časti správy školy', en: 'Admin sections' },
  setup: { cs: 'Začínáme', sk: 'Začíname', en: 'Get started' },
  overview: { cs: 'Přehled', sk: 'Prehľad', en: 'Overview' },
  people: { cs: 'Lidé', sk: 'Ľudia', en: 'People' },
  classes: { cs: 'Třídy', sk: 'Triedy', en: 'Classes' },
  subjects: { cs: 'Předměty', sk: 'Predmety', en: 'Subjects' },
  cover: { cs: 'Suplování', sk: 'Suplovanie', en: 'Cover' },
  invitations: { cs: 'Pozvánky', sk: 'Pozvánky', en: 'Invitations' },
  'report-cards': { cs: 'Vysvědčení', sk: 'Vysvedčenia', en: 'Report cards' },
  import: { cs: 'Import', sk: 'Import', en: 'Import' },
  exports: { cs: 'Export', sk: 'Export', en: 'Export' },
  privacy: { cs: 'Soukromí', sk: 'Súkromie', en: 'Privacy' },
  school: { cs: 'Škola', sk: 'Škola', en: 'School' },
});
