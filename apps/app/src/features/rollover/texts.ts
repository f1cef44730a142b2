import type { RolloverErrorCode } from '@sis/contract/rollover';
import { defineTexts } from '../../i18n/define-texts.ts';
import { addErrorTexts } from '../../i18n/error-texts.ts';

export const useRolloverTexts = defineTexts('rollover', {
  title: {
    cs: 'Přechod do nového roku',
    sk: 'Prechod do nového roka',
    en: 'Start the new school year',
  },
  subtitle: {
    cs: 'Školní rok {{name}} začíná {{date}}',
    sk: 'Školský rok {{name}} sa začína {{date}}',
    en: 'The school year {{name}} starts on {{date}}',
  },
  intro: {
    cs: 'Zkontrolujte návrh. Po klepnutí na třídu změníte její název, třídního a to, kdo opakuje nebo odchází. Do konce letošního roku se nikomu nic nezmění.',
    sk: 'Skontrolujte návrh. Po ťuknutí na triedu zmeníte jej názov, triedneho a to, kto opakuje alebo odchádza. Do konca tohto roka sa nikomu nič nezmení.',
    en: 'Check the proposal. Tap a class to change its name, its class teacher, and who repeats or leaves. Nothing changes for anyone until this year ends.',
  },
  laterRunIntro: {
    cs: 'Nový rok už je založený. Tito žáci byli zapsáni až potom a třídu v něm ještě nemají.',
    sk: 'Nový rok už je založený. Títo žiaci boli zapísaní až potom a triedu v ňom ešte nemajú.',
    en: 'The new year already exists. These students were enrolled afterwards and have no class in it yet.',
  },
  tooEarly: {
    cs: 'Nový rok lze založit od začátku druhého pololetí, {{date}}.',
    sk: 'Nový rok možno založiť od začiatku druhého polroka, {{date}}.',
    en: 'The new year can be created from the start of the second semester, {{date}}.',
  },
  promote: { cs: 'Postupuje', sk: 'Postupuje', en: 'Promoted' },
  repeat: { cs: 'Opakuje', sk: 'Opakuje', en: 'Repeating' },
  leave: { cs: 'Odchází', sk: 'Odchádza', en: 'Leaving' },
  complete: { cs: 'Dokončí školu', sk: 'Dokončí školu', en: 'Completing school' },
  failed: { cs: 'Neprospěl(a)', sk: 'Neprospel(a)', en: 'Failed the year' },
  moveTo: { cs: 'Do {{name}}', sk: 'Do {{name}}', en: 'To {{name}}' },
  thisYear: { cs: 'Letos', sk: 'Tento rok', en: 'This year' },
  nextYear: { cs: 'Příští rok', sk: 'Budúci rok', en: 'Next year' },
  finalClass: { cs: 'Poslední ročník', sk: 'Posledný ročník', en: 'Final year' },
  finalClassHint: {
    cs: 'Žáci školu dokončí a třída zanikne.',
    sk: 'Žiaci školu dokončia a trieda zanikne.',
    en: 'Its students complete the school and the class ends.',
  },
  nextName: { cs: 'Název v novém roce', sk: 'Názov v novom roku', en: 'Name in the new year' },
  copiesCourses: {
    cs: 'Převzít i výuku a vyučující',
    sk: 'Prevziať aj vyučovanie a vyučujúcich',
    en: 'Also copy courses and their teachers',
  },
  copiesCoursesHint: {
    cs: 'Nechte vypnuté, budete-li rozvrh importovat. Skupiny a zvonění se převezmou vždy.',
    sk: 'Nechajte vypnuté, ak budete rozvrh importovať. Skupiny a zvonenie sa prevezmú vždy.',
    en: 'Leave this off if you will import the timetable. Groups and the bell schedule are always copied.',
  },
  run: {
    cs: 'Převést do roku {{name}}',
    sk: 'Preniesť do roka {{name}}',
    en: 'Roll over to {{name}}',
  },
  confirmTitle: {
    cs: 'Převést žáky do roku {{name}}?',
    sk: 'Preniesť žiakov do roka {{name}}?',
    en: 'Roll students over to {{name}}?',
  },
  confirmMessage: {
    cs: 'Postupuje: {{promote}}, opakuje: {{repeat}}, odchází: {{leave}}. Převod nelze vrátit, jednotlivé žáky ale můžete později přeřadit. Letošní záznamy zůstanou.',
    sk: 'Postupuje: {{promote}}, opakuje: {{repeat}}, odchádza: {{leave}}. Prenos nemožno vrátiť, jednotlivých žiakov však môžete neskôr preradiť. Tohtoročné záznamy zostanú.',
    en: "Promoted: {{promote}}, repeating: {{repeat}}, leaving: {{leave}}. This cannot be undone, but you can transfer single students later. This year's records stay.",
  },
  confirm: { cs: 'Převést', sk: 'Preniesť', en: 'Roll over' },
  doneTitle: {
    cs: 'Rok {{name}} je založený',
    sk: 'Rok {{name}} je založený',
    en: 'The year {{name}} is created',
  },
  doneMessage: {
    cs: 'Zkontrolujte prázdniny, zapište nové žáky a připravte rozvrh.',
    sk: 'Skontrolujte prázdniny, zapíšte nových žiakov a pripravte rozvrh.',
    en: 'Check the breaks, enrol new students and prepare the timetable.',
  },
  continueSetup: {
    cs: 'Pokračovat v přípravě',
    sk: 'Pokračovať v príprave',
    en: 'Continue the set-up',
  },
});

addErrorTexts<RolloverErrorCode>({
  rollover_too_early: {
    cs: 'Nový rok lze založit až ve druhém pololetí.',
    sk: 'Nový rok možno založiť až v druhom polroku.',
    en: 'The new year can be created only from the second semester on.',
  },
  rollover_outdated: {
    cs: 'Třídy nebo učitelé se mezitím změnili. Zkontrolujte návrh znovu.',
    sk: 'Triedy alebo učitelia sa medzitým zmenili. Skontrolujte návrh znova.',
    en: 'Classes or teachers have changed in the meantime. Check the proposal again.',
  },
  rollover_name_repeated: {
    cs: 'Název {{name}} by v novém roce měly dvě třídy.',
    sk: 'Názov {{name}} by v novom roku mali dve triedy.',
    en: 'Two classes would be named {{name}} in the new year.',
  },
});
