import { describe, expect, test } from 'vitest';
import { createAscXml, createBakalariXml } from '../../../../test/timetable-files.ts';
import { inspectTimetable } from './inspect-timetable.ts';
import { combineWeeks, mergeLessons } from './merge-lessons.ts';
import { readTimetable } from './read-timetable.ts';
import { getAudienceLabel } from './source-timetable.ts';

const UNTIS_ROW = '1;"7.A";"Nov";"M";"~204~305";2;3;;';

const readFile = (content) => readTimetable(Buffer.from(content));
const inspectFile = (content) => inspectTimetable(readFile(content));
const listAudiences = (lessons) => lessons.map(({ audiences }) => audiences.map(getAudienceLabel));

describe('aSc', () => {
  test('a card is listed with its day position, period key and start time', () => {
    expect(inspectFile(createAscXml({ lessons: [{ groupids: 'a1' }] })).lessons).toEqual([
      {
        classes: ['7.A'],
        groups: ['AJ1'],
        weekday: 2,
        period: 3,
        start: '08:55',
        subject: 'Matematika',
        teachers: ['Alena Nováková'],
        rooms: ['204'],
      },
    ]);
  });

  test('the whole-class group is not listed as a group', () => {
    expect(inspectFile(createAscXml({ lessons: [{ groupids: 'a0' }] })).lessons).toMatchObject([
      { groups: [] },
    ]);
  });

  test("a card with no room does not take its lesson's rooms", () => {
    const xml = createAscXml({
      lessons: [{ classroomids: 'r305' }],
      cards: [{ classroomids: '' }],
    });
    expect(readFile(xml).lessons).toMatchObject([{ rooms: [] }]);
  });

  test('the weekday follows the names of the days', () => {
    const xml = createAscXml({ daysdefs: [{ name: 'Neděle', days: '10000' }] });
    expect(readFile(xml).lessons).toMatchObject([{ dayPosition: 2, weekday: 1 }]);
  });

  test('a week that is named odd follows calendar weeks', () => {
    const xml = createAscXml({
      weeksdefs: [{ name: 'Nepárny týždeň', weeks: '10' }],
      cards: [{ weeks: '10' }],
    });
    expect(readFile(xml).lessons[0].weeks.weekPattern).toBe('odd');
  });

  test('a card of a double lesson is one period in the 2012 layout', () => {
    expect(readFile(createAscXml({ lessons: [{ periodspercard: 2 }] })).lessons).toHaveLength(1);
  });

  test('a card of a double lesson is two periods in the older layout', () => {
    const xml = createAscXml({
      lessons: [{ periodspercard: 2 }],
      cards: [{ day: 0, days: '', period: 2 }],
    });
    expect(readFile(xml).lessons).toMatchObject([
      { weekday: 1, periodKey: 2 },
      { weekday: 1, periodKey: 3 },
    ]);
  });

  test('the option daynumbering1 counts days from 1', () => {
    const xml = createAscXml({ cards: [{ day: 1, days: '' }] }).replace(
      '<timetable',
      '<timetable options="daynumbering1"',
    );
    expect(readFile(xml).lessons[0].weekday).toBe(1);
  });

  test('a lesson with a missing reference is listed with a warning', () => {
    expect(inspectFile(createAscXml({ lessons: [{ teacherids: 'gone' }] }))).toMatchObject({
      lessons: [{ subject: 'Matematika', teachers: [] }],
      warnings: ['The file refers to "gone", which is missing from <teachers>.'],
    });
  });
});

describe('Bakaláři', () => {
  test('DayIndex 0 is Monday and HourIndex 2 is period 0', () => {
    expect(inspectFile(createBakalariXml([{ dayIndex: 0, hourIndex: 2 }])).lessons).toMatchObject([
      { weekday: 1, period: 0, start: null, groups: [] },
    ]);
  });

  test('a class name that looks like a number stays text', () => {
    expect(inspectFile(createBakalariXml([{ className: '1.E1' }])).lessons[0].classes).toEqual([
      '1.E1',
    ]);
  });

  test('a permanent timetable keeps its odd and even weeks', () => {
    const xml = createBakalariXml(
      [{ cycles: ['L'] }, { cycles: ['S'] }, { cycles: ['L', 'S'] }],
      'Permanent',
    );
    expect(readFile(xml).lessons.map(({ weeks }) => weeks.weekPattern)).toEqual([
      'odd',
      'even',
      'every',
    ]);
  });

  test('a longer cycle becomes a mask', () => {
    const xml = createBakalariXml([{ cycles: ['C', 'A'] }, { cycles: ['B'] }], 'Permanent');
    expect(readFile(xml).lessons.map(({ weeks }) => weeks.cycleMask)).toEqual(['101', '010']);
  });

  test('of two combined weeks, only the lessons in both run every week', () => {
    const evenWeek = readFile(createBakalariXml([{ dayIndex: 0 }, { dayIndex: 2 }]));
    const oddWeek = readFile(
      createBakalariXml([0, 1].map((dayIndex) => ({ dayIndex, cycles: ['L'] }))),
    );
    const { lessons } = combineWeeks(evenWeek, oddWeek);
    expect(lessons.map(({ weekday, weeks }) => `${weekday} ${weeks.weekPattern}`)).toEqual([
      '1 every',
      '2 odd',
      '3 even',
    ]);
  });

  test('two even weeks cannot be combined', () => {
    const evenWeek = readFile(createBakalariXml([{}]));
    expect(() => combineWeeks(evenWeek, evenWeek)).toThrow('odd week and even week');
  });
});

describe('Untis', () => {
  test.each([
    ['semicolons', UNTIS_ROW],
    ['commas', UNTIS_ROW.replaceAll(';', ',')],
    ['tabs and no trailing fields', UNTIS_ROW.replace(';;', '').replaceAll(';', '\t')],
    ['single quotes', UNTIS_ROW.replaceAll('"', "'")],
    ['a title and empty rows', `Rozvrh;;;;;;\r\n\r\n${UNTIS_ROW}\r\n;;;;;;\r\n`],
  ])('a file with %s is read', (_, content) => {
    expect(inspectFile(content).lessons).toMatchObject([
      {
        classes: ['7.A'],
        weekday: 2,
        period: 3,
        subject: 'M',
        teachers: ['Nov'],
        rooms: ['204', '305'],
      },
    ]);
  });

  test('a first row with no lesson number is not taken for headings', () => {
    expect(readFile(`${UNTIS_ROW.slice(1)}\n${UNTIS_ROW}`).lessons).toHaveLength(2);
  });

  test('the rows of two classes and two teachers in one room are one lesson', () => {
    const rows = ['7.A;Nov', '7.B;Nov', '7.A;Dvo', '7.B;Dvo'].map(
      (fields) => `1;${fields};M;204;2;3`,
    );
    expect(listAudiences(mergeLessons(readFile(rows.join('\n'))))).toEqual([['7.A', '7.B']]);
  });

  test('parallel lessons of a class get groups', () => {
    const rows = [
      '1;7.A;Nov;AJ;204;2;3',
      '1;7.A;Dvo;AJ;305;2;3',
      '1;7.A;Hor;NJ;306;2;3',
      '2;7.A;Nov;M;204;2;4',
    ];
    expect(listAudiences(mergeLessons(readFile(rows.join('\n')))).flat()).toEqual([
      '7.A AJ Nov',
      '7.A AJ Dvo',
      '7.A NJ',
      '7.A',
    ]);
  });
});

describe('encoding', () => {
  const xml = createAscXml({ lessons: [{ teacherids: 'dvo' }] });
  // Byte F8 is "ø" in Latin-1 and "ř" in windows-1250.
  const encodeWindows1250 = (text) => Buffer.from(text.replaceAll('ř', 'ø'), 'latin1');
  const declaredXml = `<?xml version="1.0" encoding="windows-1250"?>${xml}`;

  test.each([
    ['windows-1250', encodeWindows1250(declaredXml)],
    ['UTF-8 under an outdated declaration', declaredXml],
    ['UTF-16', Buffer.from(`\ufeff${declaredXml}`, 'utf16le')],
    ['character references', xml.replaceAll('ř', '&#345;')],
  ])('names in %s keep their diacritics', (_, content) => {
    expect(inspectFile(content).lessons[0].teachers).toEqual(['Jana Dvořáková']);
  });
});

describe('refusals', () => {
  const fragment = createAscXml({ lessons: [{}, { id: 'second' }, { id: 'third' }] });

  test.each([
    ['an empty file', ' ', 'emptyTimetableFile'],
    ['a list of people', 'Jméno;Příjmení\nEva;Malá', 'unknownTimetableFormat'],
    ['other XML', '<html></html>', 'unknownTimetableFormat'],
    ['a truncated file', createAscXml().slice(0, -20), 'malformedXml'],
    ["the index of aSc's HTML export", createAscXml({ lessons: [], cards: [] }), 'wrongAscExport'],
    [
      "a country template's fragment",
      fragment.replace('<timetable', '<timetable displayname="Magister"'),
      'wrongAscExport',
    ],
    ['a timetable with no cards', createAscXml({ cards: [] }), 'noLessons'],
    [
      'a period that ends before it starts',
      createAscXml().replace('7:55', '7:00'),
      'invalidPeriodTimes',
    ],
    [
      'an entity definition',
      `<!DOCTYPE timetable [<!ENTITY a "b">]>${createAscXml()}`,
      'xmlEntityDefinitions',
    ],
    ['51 levels of XML', '<a>'.repeat(51) + '</a>'.repeat(51), 'xmlTooDeep'],
    ['50,001 rows', `${UNTIS_ROW}\n`.repeat(50_001), 'tooManyRows'],
    ['a file over 20 MB', ' '.repeat(20 * 1024 * 1024 + 1), 'fileTooLarge'],
  ])('%s is refused', (_, content, code) => {
    expect(() => readFile(content)).toThrow(expect.objectContaining({ code }));
  });

  test.each([
    ['aSc', createAscXml({ cards: [{}, { period: 'bad' }] })],
    ['Bakaláři', `\n\n${createBakalariXml([{}, { hourIndex: 'bad' }])}`],
    ['Untis', `${UNTIS_ROW}\n\n1;7.A;Nov;M;204;bad;3`],
  ])('a bad value in %s is refused with its line', (_, content) => {
    const row = content.split('\n').findIndex((line) => line.includes('bad')) + 1;
    expect(() => readFile(content)).toThrow(
      expect.objectContaining({ code: 'invalidInteger', row }),
    );
  });
});
