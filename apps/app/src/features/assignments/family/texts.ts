import { defineTexts } from '../../../i18n/define-texts.ts';

export const useFamilyTexts = defineTexts('familyAssignments', {
  dueEmptyTitle: { cs: 'Žádný úkol nečeká', sk: 'Žiadna úloha nečaká', en: 'Nothing is due' },
  dueEmptyMessage: {
    cs: 'Nové úkoly se tu objeví, jakmile je učitel zadá.',
    sk: 'Nové úlohy sa tu objavia, keď ich učiteľ zadá.',
    en: 'New assignments appear here when a teacher sets them.',
  },
  overdueEmptyTitle: {
    cs: 'Nic není po termínu',
    sk: 'Nič nie je po termíne',
    en: 'Nothing is overdue',
  },
  overdueEmptyMessage: {
    cs: 'Není co dohánět.',
    sk: 'Nie je čo dobiehať.',
    en: 'There is nothing to catch up on.',
  },
  doneEmptyTitle: { cs: 'Zatím nic hotového', sk: 'Zatiaľ nič hotové', en: 'Nothing is done yet' },
  doneEmptyMessage: {
    cs: 'Tady budou odevzdané úkoly a úkoly označené jako hotové.',
    sk: 'Tu budú odovzdané úlohy a úlohy označené ako hotové.',
    en: 'Work that is handed in or marked as done is kept here.',
  },
  ownWork: { cs: 'Moje práce', sk: 'Moja práca', en: 'My work' },
  notSubmitted: { cs: 'Zatím neodevzdáno', sk: 'Zatiaľ neodovzdané', en: 'Not handed in yet' },
  notDone: { cs: 'Zatím není hotovo', sk: 'Zatiaľ nie je hotovo', en: 'Not done yet' },
  submittedLate: { cs: 'Odevzdáno pozdě', sk: 'Odovzdané neskoro', en: 'Submitted late' },
  fileHint: {
    cs: 'Soubor nebo fotka, nejvýše {{megabytes}} MB',
    sk: 'Súbor alebo fotka, najviac {{megabytes}} MB',
    en: 'A file or a photo, up to {{megabytes}} MB',
  },
  studentSubmits: {
    cs: 'Odevzdává žák ze svého účtu',
    sk: 'Odovzdáva žiak zo svojho účtu',
    en: 'The student hands it in from their own account',
  },
  noFileHint: {
    cs: 'V aplikaci se nic neodevzdává',
    sk: 'V aplikácii sa nič neodovzdáva',
    en: 'Nothing is handed in through the app',
  },
  replaceHint: {
    cs: 'Nový soubor nahradí ten odevzdaný.',
    sk: 'Nový súbor nahradí ten odovzdaný.',
    en: 'A new file replaces the submitted one.',
  },
  replaceLateWarning: {
    cs: 'Termín už uplynul. Nový soubor nahradí ten odevzdaný a práce bude označena jako pozdní.',
    sk: 'Termín už uplynul. Nový súbor nahradí ten odovzdaný a práca bude označená ako oneskorená.',
    en: 'The due time has passed. A new file replaces the submitted one and makes the work late.',
  },
  markDone: { cs: 'Označit jako hotové', sk: 'Označiť ako hotové', en: 'Mark as done' },
  markNotDone: { cs: 'Ještě nemám hotovo', sk: 'Ešte nemám hotovo', en: 'Mark as not done' },
  grade: { cs: 'Hodnocení', sk: 'Hodnotenie', en: 'Grade' },
});
