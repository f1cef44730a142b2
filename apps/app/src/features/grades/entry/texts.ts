import { defineTexts } from '../../../i18n/define-texts.ts';

export const useEntryTexts = defineTexts('gradeEntry', {
  editGrades: { cs: 'Upravit známky', sk: 'Upraviť známky', en: 'Edit grades' },
  editGrade: { cs: 'Upravit známku', sk: 'Upraviť známku', en: 'Edit grade' },
  title: { cs: 'Téma', sk: 'Téma', en: 'Title' },
  titlePlaceholder: { cs: 'Téma (nepovinné)', sk: 'Téma (nepovinné)', en: 'Title (optional)' },
  type: { cs: 'Druh', sk: 'Druh', en: 'Type' },
  weight: { cs: 'Váha', sk: 'Váha', en: 'Weight' },
  weightNumber: { cs: 'Váha {{weight}}', sk: 'Váha {{weight}}', en: 'Weight {{weight}}' },
  date: { cs: 'Datum', sk: 'Dátum', en: 'Date' },
  maxPoints: { cs: 'Maximum bodů', sk: 'Maximum bodov', en: 'Maximum points' },
  pointsHint: {
    cs: 'Do průměru se počítá jen známka. Můžete ji k bodům přidat.',
    sk: 'Do priemeru sa počíta len známka. Môžete ju k bodom pridať.',
    en: 'Only a grade counts in the average. You can add one to the points.',
  },
  inputMode: { cs: 'Způsob hodnocení', sk: 'Spôsob hodnotenia', en: 'Grading method' },
  note: { cs: 'Poznámka', sk: 'Poznámka', en: 'Note' },
  noteHint: {
    cs: 'Uvidí ji žák i rodiče.',
    sk: 'Uvidí ju žiak aj rodičia.',
    en: 'The student and parents will see it.',
  },
  more: {
    cs: 'Další možnosti: {{name}}',
    sk: 'Ďalšie možnosti: {{name}}',
    en: 'More options: {{name}}',
  },
  absent: { cs: 'chybí', sk: 'chýba', en: 'absent' },
  minusHint: {
    cs: 'Dalším klepnutím na známku přidáte minus.',
    sk: 'Ďalším ťuknutím na známku pridáte mínus.',
    en: 'Tap a grade again to add a minus.',
  },
  sharedDetails: {
    cs: 'Téma, druh, váha a datum platí pro celý sloupec.',
    sk: 'Téma, druh, váha a dátum platia pre celý stĺpec.',
    en: 'Title, type, weight and date apply to the whole column.',
  },
  saveCount: {
    cs: {
      one: 'Uložit {{count}} známku',
      few: 'Uložit {{count}} známky',
      other: 'Uložit {{count}} známek',
    },
    sk: {
      one: 'Uložiť {{count}} známku',
      few: 'Uložiť {{count}} známky',
      other: 'Uložiť {{count}} známok',
    },
    en: { one: 'Save {{count}} grade', other: 'Save {{count}} grades' },
  },
  clearMark: { cs: 'Bez hodnocení', sk: 'Bez hodnotenia', en: 'No grade' },
  deleteGrade: { cs: 'Smazat známku', sk: 'Vymazať známku', en: 'Delete grade' },
  deleteColumn: { cs: 'Smazat sloupec', sk: 'Vymazať stĺpec', en: 'Delete column' },
  deleteColumnTitle: {
    cs: 'Smazat celý sloupec?',
    sk: 'Vymazať celý stĺpec?',
    en: 'Delete the whole column?',
  },
  deleteColumnMessage: {
    cs: '{{name}} ({{grades}}) zmizí žákům i rodičům a průměry se přepočítají.',
    sk: '{{name}} ({{grades}}) zmizne žiakom aj rodičom a priemery sa prepočítajú.',
    en: 'Students and parents will no longer see {{name}} ({{grades}}), and averages will change.',
  },
  dateMoved: {
    cs: '{{requestedDate}} nespadá do otevřeného pololetí, proto je nastaveno datum {{date}}.',
    sk: '{{requestedDate}} nepatrí do otvoreného polroka, preto je nastavený dátum {{date}}.',
    en: '{{requestedDate}} is not in an open semester, so the date is set to {{date}}.',
  },
  cannotGrade: {
    cs: 'Známky nelze zapsat',
    sk: 'Známky nemožno zapísať',
    en: 'Grades cannot be entered',
  },
  noOpenSemester: {
    cs: 'Obě pololetí tohoto školního roku jsou uzavřená. Opravu zařídí vedení školy.',
    sk: 'Oba polroky tohto školského roka sú uzavreté. Opravu zariadi vedenie školy.',
    en: 'Both semesters of this school year are closed. Ask management for a correction.',
  },
  notCourseTeacher: {
    cs: 'Známkovat mohou jen vyučující tohoto předmětu a vedení školy.',
    sk: 'Známkovať môžu len vyučujúci tohto predmetu a vedenie školy.',
    en: 'Only the teachers of this course and management can grade it.',
  },
  assessmentMissing: {
    cs: 'Tento sloupec byl smazán nebo přesunut do jiného pololetí.',
    sk: 'Tento stĺpec bol vymazaný alebo presunutý do iného polroka.',
    en: 'This column was deleted or moved to another semester.',
  },
  noStudents: {
    cs: 'Ke zvolenému datu tu není koho známkovat',
    sk: 'K zvolenému dátumu tu nie je koho známkovať',
    en: 'There is nobody to grade on the chosen date',
  },
});
