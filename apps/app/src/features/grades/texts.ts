import { defineTexts } from '../../i18n/define-texts.ts';

export const useGradeTexts = defineTexts('grades', {
  grades: { cs: 'Známky', sk: 'Známky', en: 'Grades' },
  grade: { cs: 'Známka', sk: 'Známka', en: 'Grade' },
  newGrades: { cs: 'Nové známky', sk: 'Nové známky', en: 'New grades' },
  newGrade: { cs: 'Nová známka', sk: 'Nová známka', en: 'New grade' },
  points: { cs: 'Body', sk: 'Body', en: 'Points' },
  pointsOfMaximum: { cs: 'Body: {{points}}', sk: 'Body: {{points}}', en: 'Points: {{points}}' },
  average: { cs: 'Průměr', sk: 'Priemer', en: 'Average' },
  weightNumber: { cs: 'váha {{weight}}', sk: 'váha {{weight}}', en: 'weight {{weight}}' },
  missed: { cs: 'Nepsáno', sk: 'Nepísané', en: 'Missed' },
  test: { cs: 'Písemná práce', sk: 'Písomná práca', en: 'Test' },
  oral: { cs: 'Ústní zkoušení', sk: 'Ústna odpoveď', en: 'Oral exam' },
  homework: { cs: 'Domácí úkol', sk: 'Domáca úloha', en: 'Homework' },
  project: { cs: 'Projekt', sk: 'Projekt', en: 'Project' },
  other: { cs: 'Jiné', sk: 'Iné', en: 'Other' },
  gradeCount: {
    cs: { one: '{{count}} známka', few: '{{count}} známky', other: '{{count}} známek' },
    sk: { one: '{{count}} známka', few: '{{count}} známky', other: '{{count}} známok' },
    en: { one: '{{count}} grade', other: '{{count}} grades' },
  },
  noGrades: { cs: 'Zatím bez známek', sk: 'Zatiaľ bez známok', en: 'No grades yet' },
  deleted: { cs: 'Smazáno', sk: 'Vymazané', en: 'Deleted' },
  deletion: { cs: 'Smazání', sk: 'Vymazanie', en: 'Deletion' },
  deleteGradesTitle: {
    cs: {
      one: 'Smazat známku?',
      few: 'Smazat {{count}} známky?',
      other: 'Smazat {{count}} známek?',
    },
    sk: {
      one: 'Vymazať známku?',
      few: 'Vymazať {{count}} známky?',
      other: 'Vymazať {{count}} známok?',
    },
    en: { one: 'Delete the grade?', other: 'Delete {{count}} grades?' },
  },
  deleteGradesMessage: {
    cs: '{{names}}: hodnocení zmizí žákovi i rodičům a průměr se přepočítá.',
    sk: '{{names}}: hodnotenie zmizne žiakovi aj rodičom a priemer sa prepočíta.',
    en: '{{names}}: the student and parents will no longer see it, and the average will change.',
  },
  ownCourses: { cs: 'Moje předměty', sk: 'Moje predmety', en: 'My courses' },
  classCourses: { cs: 'Třída {{name}}', sk: 'Trieda {{name}}', en: 'Class {{name}}' },
  searchCourses: {
    cs: 'Hledat třídu, předmět, učitele',
    sk: 'Hľadať triedu, predmet, učiteľa',
    en: 'Search class, subject, teacher',
  },
  noCoursesTitle: { cs: 'Žádné předměty', sk: 'Žiadne predmety', en: 'No courses' },
  noCoursesMessage: {
    cs: 'Předměty se tu objeví, jakmile je vedení školy zařadí do rozvrhu.',
    sk: 'Predmety sa tu objavia, keď ich vedenie školy zaradí do rozvrhu.',
    en: 'Courses appear here once management adds them to the timetable.',
  },
});
