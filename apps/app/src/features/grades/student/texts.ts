import { defineTexts } from '../../../i18n/define-texts.ts';

export const useStudentGradeTexts = defineTexts('studentGrades', {
  newestGrades: { cs: 'Nejnovější známky', sk: 'Najnovšie známky', en: 'Newest grades' },
  subjects: { cs: 'Předměty', sk: 'Predmety', en: 'Subjects' },
  new: { cs: 'Nová', sk: 'Nová', en: 'New' },
  writeTo: { cs: 'Napsat: {{name}}', sk: 'Napísať: {{name}}', en: 'Write to {{name}}' },
  semesterAverage: {
    cs: 'Průměr za {{number}}. pololetí',
    sk: 'Priemer za {{number}}. polrok',
    en: 'Semester {{number}} average',
  },
  weightedAverage: { cs: 'vážený průměr', sk: 'vážený priemer', en: 'weighted average' },
  notCounted: {
    cs: 'Nepočítá se do průměru',
    sk: 'Nepočíta sa do priemeru',
    en: 'Not counted in the average',
  },
  labelRange: {
    cs: '{{better}} až {{worse}}',
    sk: '{{better}} až {{worse}}',
    en: '{{better}} to {{worse}}',
  },
});
