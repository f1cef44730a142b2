import { defineTexts } from '../../i18n/define-texts.ts';

export const useSetupTexts = defineTexts('schoolSetup', {
  name: { cs: 'Název', sk: 'Názov', en: 'Name' },
  class: { cs: 'Třída', sk: 'Trieda', en: 'Class' },
  classes: { cs: 'Třídy', sk: 'Triedy', en: 'Classes' },
  groups: { cs: 'Skupiny', sk: 'Skupiny', en: 'Groups' },
  students: { cs: 'Žáci', sk: 'Žiaci', en: 'Students' },
  courses: { cs: 'Výuka', sk: 'Vyučovanie', en: 'Courses' },
  yearLevel: { cs: 'Ročník', sk: 'Ročník', en: 'Year' },
  classTeacher: { cs: 'Třídní učitel', sk: 'Triedny učiteľ', en: 'Class teacher' },
  noClassTeacher: { cs: 'Bez třídního', sk: 'Bez triedneho', en: 'No class teacher' },
  studentCount: {
    cs: { one: '{{count}} žák', few: '{{count}} žáci', other: '{{count}} žáků' },
    sk: { one: '{{count}} žiak', few: '{{count}} žiaci', other: '{{count}} žiakov' },
    en: { one: '{{count}} student', other: '{{count}} students' },
  },
  changeDate: { cs: 'Změna platí od', sk: 'Zmena platí od', en: 'Change applies from' },
  fromDate: { cs: 'od {{date}}', sk: 'od {{date}}', en: 'from {{date}}' },
  untilDate: { cs: 'do {{date}}', sk: 'do {{date}}', en: 'until {{date}}' },
  list: { cs: 'Seznam', sk: 'Zoznam', en: 'List' },
  deleteTitle: { cs: 'Smazat „{{name}}“?', sk: 'Vymazať „{{name}}“?', en: 'Delete “{{name}}”?' },
  deleteMessage: {
    cs: 'Smazání nelze vrátit.',
    sk: 'Vymazanie nemožno vrátiť.',
    en: 'This cannot be undone.',
  },
  deleted: { cs: 'Smazáno', sk: 'Vymazané', en: 'Deleted' },
});
