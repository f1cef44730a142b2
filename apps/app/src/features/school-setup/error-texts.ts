import type { SetupErrorCode } from '@sis/contract/school-setup';
import { addErrorTexts } from '../../i18n/error-texts.ts';
import { addValidationTexts } from '../../i18n/validation-texts.ts';
// A change of a course can be refused by the timetable.
import '../timetable/editor/texts.ts';

addValidationTexts({
  end_before_start: {
    cs: 'Konec musí být až po začátku.',
    sk: 'Koniec musí byť až po začiatku.',
    en: 'The end must come after the start.',
  },
});

addErrorTexts<SetupErrorCode>({
  name_taken: {
    cs: '„{{name}}“ už existuje.',
    sk: '„{{name}}“ už existuje.',
    en: '“{{name}}” already exists.',
  },
  date_outside_school_year: {
    cs: 'Datum musí patřit do školního roku {{name}}.',
    sk: 'Dátum musí patriť do školského roka {{name}}.',
    en: 'The date must fall in the school year {{name}}.',
  },
  semester_excludes_lesson: {
    cs: 'Mimo {{number}}. pololetí by se ocitly jeho zapsané hodiny ({{count}}).',
    sk: 'Mimo {{number}}. polroka by sa ocitli jeho zapísané hodiny ({{count}}).',
    en: 'Recorded lessons ({{count}}) would fall outside semester {{number}}.',
  },
  semester_excludes_grade: {
    cs: 'Mimo {{number}}. pololetí by se ocitla jeho hodnocení ({{count}}).',
    sk: 'Mimo {{number}}. polroka by sa ocitli jeho hodnotenia ({{count}}).',
    en: 'Assessments ({{count}}) would fall outside semester {{number}}.',
  },
  semester_excludes_excuse: {
    cs: 'Mimo {{number}}. pololetí by se ocitly jeho schválené omluvenky ({{count}}).',
    sk: 'Mimo {{number}}. polroka by sa ocitli jeho schválené ospravedlnenky ({{count}}).',
    en: 'Approved excuses ({{count}}) would fall outside semester {{number}}.',
  },
  free_day_has_lessons: {
    cs: 'V těchto dnech už jsou v třídní knize zapsané hodiny ({{count}}) a volno by je skrylo.',
    sk: 'V týchto dňoch už sú v triednej knihe zapísané hodiny ({{count}}) a voľno by ich skrylo.',
    en: 'These days already have recorded lessons ({{count}}), which a free day would hide.',
  },
  periods_overlap: {
    cs: 'Hodina {{label}} začíná dřív, než skončí předchozí.',
    sk: 'Hodina {{label}} sa začína skôr, než sa skončí predchádzajúca.',
    en: 'Period {{label}} starts before the previous one ends.',
  },
  period_in_use: {
    cs: 'Hodinu {{label}} nelze odebrat, protože v ní podle rozvrhu je nebo byla výuka.',
    sk: 'Hodinu {{label}} nemožno odobrať, pretože v nej podľa rozvrhu je alebo bolo vyučovanie.',
    en: 'Period {{label}} cannot be removed, because the timetable has or had lessons in it.',
  },
  class_has_students: {
    cs: 'Třída má nebo měla žáky, proto zůstává v evidenci. Prázdná třída se do nového roku nepřevede.',
    sk: 'Trieda má alebo mala žiakov, preto zostáva v evidencii. Prázdna trieda sa do nového roka neprenesie.',
    en: 'The class has or had students, so it stays in the register. An empty class is not carried into the new year.',
  },
  class_has_courses: {
    cs: 'Třída má výuku. Nejdřív ji smažte.',
    sk: 'Trieda má vyučovanie. Najprv ho vymažte.',
    en: 'The class has courses. Delete them first.',
  },
  group_has_courses: {
    cs: 'Skupina má výuku. Nejdřív ji z výuky odeberte.',
    sk: 'Skupina má vyučovanie. Najprv ju z vyučovania odoberte.',
    en: 'The group has courses. Remove it from them first.',
  },
  member_not_enrolled: {
    cs: 'Některý z vybraných žáků už do třídy nechodí.',
    sk: 'Niektorý z vybraných žiakov už do triedy nechodí.',
    en: 'One of the chosen students is no longer in the class.',
  },
  member_has_later_records: {
    cs: '{{name}} má ve skupině od tohoto dne docházku nebo známky. Zvolte pozdější datum.',
    sk: '{{name}} má v skupine od tohto dňa dochádzku alebo známky. Zvoľte neskorší dátum.',
    en: '{{name}} has attendance or grades in the group from this day on. Choose a later date.',
  },
  course_exists: {
    cs: 'Předmět {{name}} už tito žáci mají.',
    sk: 'Predmet {{name}} už títo žiaci majú.',
    en: 'These students already have {{name}}.',
  },
  course_has_records: {
    cs: 'Výuka má zapsané hodiny, úkoly nebo známky. Lze ji jen ukončit.',
    sk: 'Vyučovanie má zapísané hodiny, úlohy alebo známky. Možno ho iba ukončiť.',
    en: 'The course has recorded lessons, assignments or grades. It can only be ended.',
  },
  audience_has_records: {
    cs: '{{name}} má v této výuce docházku nebo známky a změna by je skryla.',
    sk: '{{name}} má v tomto vyučovaní dochádzku alebo známky a zmena by ich skryla.',
    en: '{{name}} has attendance or grades in this course, which the change would hide.',
  },
  teacher_has_clash: {
    cs: '{{name}} už ve stejnou dobu učí {{audience}}.',
    sk: '{{name}} už v rovnakom čase učí {{audience}}.',
    en: '{{name}} already teaches {{audience}} at the same time.',
  },
});
