import type { TimetableNoticeCode } from '@sis/contract/import-notices';
import type { Translation } from '../../i18n/define-texts.ts';

export const TIMETABLE_NOTICE_TEXTS: Record<TimetableNoticeCode, Translation> = {
  emptyTimetableFile: {
    cs: 'Soubor je prázdný.',
    sk: 'Súbor je prázdny.',
    en: 'The file is empty.',
  },
  unknownTimetableFormat: {
    cs: 'Soubor není rozvrh v podporovaném formátu: XML z aSc Rozvrhů, XML z Bakalářů nebo GPU001.TXT z Untisu.',
    sk: 'Súbor nie je rozvrh v podporovanom formáte: XML z aSc Rozvrhov, XML z programu Bakaláři alebo GPU001.TXT z Untisu.',
    en: 'The file is not a timetable in a supported format: aSc Timetables XML, Bakaláři XML or Untis GPU001.TXT.',
  },
  unknownEncoding: {
    cs: 'Soubor uvádí neznámé kódování „{{encoding}}“. Uložte ho v UTF-8.',
    sk: 'Súbor uvádza neznáme kódovanie „{{encoding}}“. Uložte ho v UTF-8.',
    en: 'The file names the unknown encoding “{{encoding}}”. Save it as UTF-8.',
  },
  malformedXml: {
    cs: 'Soubor XML je poškozený nebo neúplný. Exportujte ho znovu.',
    sk: 'Súbor XML je poškodený alebo neúplný. Exportujte ho znova.',
    en: 'The XML file is damaged or incomplete. Export it again.',
  },
  malformedRow: {
    cs: 'Řádek nelze přečíst. Exportujte soubor znovu.',
    sk: 'Riadok sa nedá prečítať. Exportujte súbor znova.',
    en: 'The row cannot be read. Export the file again.',
  },
  nameTooLong: {
    cs: 'Název „{{value}}…“ má více než {{limit}} znaků.',
    sk: 'Názov „{{value}}…“ má viac ako {{limit}} znakov.',
    en: 'The name “{{value}}…” is longer than {{limit}} characters.',
  },
  noLessons: {
    cs: 'V souboru nejsou žádné umístěné hodiny.',
    sk: 'V súbore nie sú žiadne umiestnené hodiny.',
    en: 'The file has no placed lessons.',
  },
  wrongAscExport: {
    cs: 'Tento soubor z aSc neobsahuje celý rozvrh. Použijte export „aSc Timetables 2012 XML“.',
    sk: 'Tento súbor z aSc neobsahuje celý rozvrh. Použite export „aSc Timetables 2012 XML“.',
    en: 'This aSc file does not hold the whole timetable. Use the export “aSc Timetables 2012 XML”.',
  },
  wrongBakalariMessage: {
    cs: 'Soubor z Bakalářů je typu „{{messageType}}“, rozvrh má typ „TimeTables.Data“.',
    sk: 'Súbor z programu Bakaláři je typu „{{messageType}}“, rozvrh má typ „TimeTables.Data“.',
    en: 'The Bakaláři file is of the type “{{messageType}}”; a timetable is “TimeTables.Data”.',
  },
  invalidInteger: {
    cs: 'V poli {{field}} je „{{value}}“, má tam být celé číslo od {{min}} do {{max}}.',
    sk: 'V poli {{field}} je „{{value}}“, má tam byť celé číslo od {{min}} do {{max}}.',
    en: '{{field}} is “{{value}}”; it must be a whole number from {{min}} to {{max}}.',
  },
  invalidMask: {
    cs: 'V poli {{field}} je „{{value}}“, má tam být nejvýše {{maxLength}} znaků 0 a 1, alespoň jedna 1.',
    sk: 'V poli {{field}} je „{{value}}“, má tam byť najviac {{maxLength}} znakov 0 a 1, aspoň jedna 1.',
    en: '{{field}} is “{{value}}”; it must be up to {{maxLength}} characters 0 or 1, with at least one 1.',
  },
  invalidPeriodTimes: {
    cs: 'Hodina „{{period}}“ má neplatné časy „{{start}}“ až „{{end}}“.',
    sk: 'Hodina „{{period}}“ má neplatné časy „{{start}}“ až „{{end}}“.',
    en: 'Period “{{period}}” has the invalid times “{{start}}” to “{{end}}”.',
  },
  unknownPeriodTimes: {
    cs: 'Hodina „{{period}}“ nemá časy a ve zvonění školy není. Nejdřív ji přidejte do zvonění.',
    sk: 'Hodina „{{period}}“ nemá časy a v zvonení školy nie je. Najprv ju pridajte do zvonenia.',
    en: 'Period “{{period}}” has no times and is not in the bell schedule. Add it there first.',
  },
  incompatibleWeeks: {
    cs: 'Spojit lze jen lichý a sudý týden z Bakalářů. Jeden soubor odeberte.',
    sk: 'Spojiť možno iba nepárny a párny týždeň z programu Bakaláři. Jeden súbor odoberte.',
    en: 'Only a Bakaláři odd week and even week can be combined. Remove one file.',
  },
  duplicateTimetableClass: {
    cs: 'Několik tříd se jmenuje „{{name}}“. Přejmenujte je a exportujte soubor znovu.',
    sk: 'Viac tried sa volá „{{name}}“. Premenujte ich a exportujte súbor znova.',
    en: 'Several classes are named “{{name}}”. Rename them and export the file again.',
  },
  unknownExcludedClass: {
    cs: 'Třídu „{{name}}“ nelze vynechat, v souboru není.',
    sk: 'Triedu „{{name}}“ nemožno vynechať, v súbore nie je.',
    en: 'Class “{{name}}” cannot be left out: the file has no such class.',
  },
  noImportableLessons: {
    cs: 'Není co importovat: žádná hodina od pondělí do pátku nemá předmět a vybranou třídu.',
    sk: 'Nie je čo importovať: žiadna hodina od pondelka do piatka nemá predmet a vybranú triedu.',
    en: 'Nothing can be imported: no lesson from Monday to Friday has a subject and a selected class.',
  },
  noTimetableYear: {
    cs: 'Škola nemá školní rok pro rozvrh od {{date}}.',
    sk: 'Škola nemá školský rok pre rozvrh od {{date}}.',
    en: 'The school has no school year for a timetable from {{date}}.',
  },
  startInClosedSemester: {
    cs: 'Rozvrh od {{startDate}} by zasáhl do uzavřeného pololetí. Začněte {{earliestDate}} nebo později.',
    sk: 'Rozvrh od {{startDate}} by zasiahol do uzavretého polroka. Začnite {{earliestDate}} alebo neskôr.',
    en: 'A timetable from {{startDate}} would reach into a closed semester. Start on {{earliestDate}} or later.',
  },
  startBeforeRecordedLessons: {
    cs: 'Rozvrh od {{startDate}} by nahradil už zapsané hodiny. Začněte {{earliestDate}} nebo později.',
    sk: 'Rozvrh od {{startDate}} by nahradil už zapísané hodiny. Začnite {{earliestDate}} alebo neskôr.',
    en: 'A timetable from {{startDate}} would replace recorded lessons. Start on {{earliestDate}} or later.',
  },
  ambiguousTeachers: {
    cs: 'U některých učitelů není jisté, kdo to je. Přiřaďte je k lidem ze školy, nebo je označte jako nové.',
    sk: 'Pri niektorých učiteľoch nie je isté, kto to je. Priraďte ich k ľuďom zo školy alebo ich označte ako nových.',
    en: 'Some teachers could be namesakes. Match each with a person of the school, or mark them as new.',
  },
  unknownTeacherReference: {
    cs: '„{{reference}}“ neoznačuje právě jednoho učitele v souboru.',
    sk: '„{{reference}}“ neoznačuje práve jedného učiteľa v súbore.',
    en: '“{{reference}}” does not name exactly one teacher in the file.',
  },
  unknownTeacherMatch: {
    cs: 'Osoba přiřazená k „{{reference}}“ není učitel ani vedení této školy.',
    sk: 'Osoba priradená k „{{reference}}“ nie je učiteľ ani vedenie tejto školy.',
    en: "The person matched with “{{reference}}” is not on this school's staff.",
  },
  missingReference: {
    cs: 'Soubor odkazuje na „{{id}}“, které v části {{table}} chybí.',
    sk: 'Súbor odkazuje na „{{id}}“, ktoré v časti {{table}} chýba.',
    en: 'The file refers to “{{id}}”, which is missing from {{table}}.',
  },
  unplacedLessons: {
    cs: 'Hodiny, které nejsou v rozvrhu umístěné: {{count}}.',
    sk: 'Hodiny, ktoré nie sú v rozvrhu umiestnené: {{count}}.',
    en: 'Lessons that are not placed in the timetable: {{count}}.',
  },
  loneWeek: {
    cs: 'Soubor obsahuje jediný týden, který bude platit každý týden. Liší-li se lichý a sudý, přidejte druhý soubor.',
    sk: 'Súbor obsahuje jediný týždeň, ktorý bude platiť každý týždeň. Ak sa nepárny a párny líšia, pridajte druhý súbor.',
    en: 'The file holds a single week, which will run every week. If odd and even weeks differ, add the other file.',
  },
  assumedCycleStart: {
    cs: 'Týdny se v rozvrhu střídají. Jako týden A bereme týden od {{date}}.',
    sk: 'Týždne sa v rozvrhu striedajú. Ako týždeň A berieme týždeň od {{date}}.',
    en: 'The timetable has a cycle of weeks. The week of {{date}} is taken as week A.',
  },
  assumedPeriodTimes: {
    cs: 'V souboru nejsou časy hodin, použije se zvonění školy. Zkontrolujte ho.',
    sk: 'V súbore nie sú časy hodín, použije sa zvonenie školy. Skontrolujte ho.',
    en: "The file lacks bell times, so the school's bell schedule is used. Check its times.",
  },
  classesWithoutLessons: {
    cs: 'Pro tyto třídy se nic neimportuje a jejich vlastní hodiny zůstanou: {{names}}.',
    sk: 'Pre tieto triedy sa nič neimportuje a ich vlastné hodiny zostanú: {{names}}.',
    en: 'No lessons are imported for these classes, so their own lessons stay: {{names}}.',
  },
};
