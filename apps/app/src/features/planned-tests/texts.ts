import type { PlannedTestErrorCode } from '@sis/contract/planned-tests';
import { defineTexts } from '../../i18n/define-texts.ts';
import { addErrorTexts } from '../../i18n/error-texts.ts';

export const usePlannedTestTexts = defineTexts('plannedTests', {
  test: { cs: 'Plánovaná písemka', sk: 'Plánovaná písomka', en: 'Planned test' },
  tests: { cs: 'Plánované písemky', sk: 'Plánované písomky', en: 'Planned tests' },
  announce: { cs: 'Ohlásit písemku', sk: 'Ohlásiť písomku', en: 'Announce a test' },
  announced: { cs: 'Písemka je ohlášená', sk: 'Písomka je ohlásená', en: 'Test announced' },
  edit: { cs: 'Upravit písemku', sk: 'Upraviť písomku', en: 'Edit the test' },
  title: { cs: 'Název', sk: 'Názov', en: 'Title' },
  description: { cs: 'Co se naučit', sk: 'Čo sa naučiť', en: 'What to study' },
  descriptionHint: {
    cs: 'Nepovinné. Uvidí to žáci i rodiče.',
    sk: 'Nepovinné. Uvidia to žiaci aj rodičia.',
    en: 'Optional. Students and parents will see it.',
  },
  lesson: { cs: 'Termín', sk: 'Termín', en: 'Lesson' },
  moved: { cs: 'Přesunuto s hodinou', sk: 'Presunuté s hodinou', en: 'Moved with its lesson' },
  needsDate: { cs: 'Čeká na nový termín', sk: 'Čaká na nový termín', en: 'Needs a new date' },
  needsDateMessage: {
    cs: 'Hodina odpadla nebo se změnil rozvrh. Nový termín určí vyučující.',
    sk: 'Hodina odpadla alebo sa zmenil rozvrh. Nový termín určí vyučujúci.',
    en: 'The lesson was cancelled or the timetable changed. The teacher sets a new date.',
  },
  reschedule: { cs: 'Vybrat nový termín', sk: 'Vybrať nový termín', en: 'Choose a new date' },
  enterGrades: { cs: 'Zapsat známky', sk: 'Zapísať známky', en: 'Enter grades' },
  withdraw: { cs: 'Zrušit písemku', sk: 'Zrušiť písomku', en: 'Call off the test' },
  withdrawMessage: {
    cs: 'Písemka zmizí z rozvrhu. Pokud teprve měla být, žáci a rodiče dostanou oznámení.',
    sk: 'Písomka zmizne z rozvrhu. Ak ešte len mala byť, žiaci a rodičia dostanú oznámenie.',
    en: 'The test leaves the timetable. If it is still to come, students and parents are notified.',
  },
  load: {
    cs: 'Co už tito žáci píšou',
    sk: 'Čo už títo žiaci píšu',
    en: 'What these students already have',
  },
  loadCounts: {
    cs: 'Ten den: {{dayCount}} · Ten týden: {{weekCount}}',
    sk: 'V ten deň: {{dayCount}} · V ten týždeň: {{weekCount}}',
    en: 'That day: {{dayCount}} · That week: {{weekCount}}',
  },
  busyDay: {
    cs: 'Na ten den už mají písemku',
    sk: 'Na ten deň už majú písomku',
    en: 'They already have a test that day',
  },
  freeDay: {
    cs: 'Ten den jinou písemku nemají',
    sk: 'V ten deň inú písomku nemajú',
    en: 'They have no other test that day',
  },
});

addErrorTexts<PlannedTestErrorCode>({
  test_lesson_unavailable: {
    cs: 'Tato hodina už začala, nebo se nekoná. Vyberte jinou.',
    sk: 'Táto hodina sa už začala alebo sa nekoná. Vyberte inú.',
    en: 'This lesson has started or does not take place. Choose another.',
  },
  test_lesson_taken: {
    cs: 'Na tuto hodinu už je písemka ohlášená.',
    sk: 'Na túto hodinu už je písomka ohlásená.',
    en: 'This lesson already has a test.',
  },
  test_already_graded: {
    cs: 'Písemka už má sloupec známek. Upravte ji ve známkách.',
    sk: 'Písomka už má stĺpec známok. Upravte ju v známkach.',
    en: 'The test already has a grade column. Edit it in Grades.',
  },
  test_in_future: {
    cs: 'Známky lze zapsat nejdříve v den písemky.',
    sk: 'Známky možno zapísať najskôr v deň písomky.',
    en: 'Grades can be entered from the day of the test.',
  },
});
