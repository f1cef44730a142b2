import { defineTexts } from './define-texts.ts';

export const useCommonTexts = defineTexts('common', {
  add: { cs: 'Přidat', sk: 'Pridať', en: 'Add' },
  back: { cs: 'Zpět', sk: 'Späť', en: 'Back' },
  cancel: { cs: 'Zrušit', sk: 'Zrušiť', en: 'Cancel' },
  choose: { cs: 'Vyberte', sk: 'Vyberte', en: 'Choose' },
  close: { cs: 'Zavřít', sk: 'Zavrieť', en: 'Close' },
  delete: { cs: 'Smazat', sk: 'Vymazať', en: 'Delete' },
  done: { cs: 'Hotovo', sk: 'Hotovo', en: 'Done' },
  edit: { cs: 'Upravit', sk: 'Upraviť', en: 'Edit' },
  loading: { cs: 'Načítání', sk: 'Načítava sa', en: 'Loading' },
  loadFailed: { cs: 'Nepodařilo se načíst', sk: 'Nepodarilo sa načítať', en: 'Could not load' },
  noResults: { cs: 'Nic jsme nenašli', sk: 'Nič sme nenašli', en: 'Nothing found' },
  retry: { cs: 'Zkusit znovu', sk: 'Skúsiť znova', en: 'Try again' },
  save: { cs: 'Uložit', sk: 'Uložiť', en: 'Save' },
  saved: { cs: 'Uloženo', sk: 'Uložené', en: 'Saved' },
  pending: { cs: 'Čeká na odeslání', sk: 'Čaká na odoslanie', en: 'Pending' },
  search: { cs: 'Hledat', sk: 'Hľadať', en: 'Search' },
  semester: { cs: 'Pololetí', sk: 'Polrok', en: 'Semester' },
  semesterNumber: {
    cs: '{{number}}. pololetí',
    sk: '{{number}}. polrok',
    en: 'Semester {{number}}',
  },
  schoolYear: { cs: 'Školní rok', sk: 'Školský rok', en: 'School year' },
  showMore: { cs: 'Zobrazit další', sk: 'Zobraziť ďalšie', en: 'Show more' },
  today: { cs: 'Dnes', sk: 'Dnes', en: 'Today' },
  tomorrow: { cs: 'Zítra', sk: 'Zajtra', en: 'Tomorrow' },
  yesterday: { cs: 'Včera', sk: 'Včera', en: 'Yesterday' },
});

export const useRoleTexts = defineTexts('roles', {
  admin: { cs: 'Vedení školy', sk: 'Vedenie školy', en: 'Management' },
  teacher: { cs: 'Učitel', sk: 'Učiteľ', en: 'Teacher' },
  student: { cs: 'Žák', sk: 'Žiak', en: 'Student' },
  parent: { cs: 'Rodič', sk: 'Rodič', en: 'Parent' },
});
