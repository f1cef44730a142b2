import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { insertAttendance } from '../../../../test/test-records.ts';
import { createTestServer, TEST_NOW, TEST_TODAY } from '../../../../test/test-server.ts';
import { createAscXml, createBakalariXml } from '../../../../test/timetable-files.ts';
import { createImportSchool } from '../../../../test/timetable-import.ts';
import { findUserActor } from '../../../system/actors.ts';
import { importTimetable } from './import-timetable.ts';
import { readTimetable } from './read-timetable.ts';

const NEXT_TUESDAY = '2027-01-19';
const OTHER_ROOM_XML = createAscXml({ cards: [{ classroomids: 'r305' }] });
const NEW_CLASS_XML = createAscXml({ classes: [{ id: 'a', name: '8.C', teacherid: 'dvo' }] });

const server = await createTestServer();
let school;
beforeEach(async () => {
  server.setTime(TEST_NOW);
  school = await createImportSchool(server);
});
afterAll(() => server.close());

describe('structure', () => {
  test('a new class gets its year level and class teacher', async () => {
    await school.importFile(NEW_CLASS_XML);
    expect(await school.listRows('class', { name: '8.C' })).toMatchObject([
      { yearLevel: 8, classTeacherId: school.otherTeacher.id },
    ]);
  });

  test('a class in another spelling is the stored class', async () => {
    await school.importFile(createAscXml({ classes: [{ id: 'a', name: 'VII. A' }] }));
    expect(await school.listRows('class')).toHaveLength(2);
  });

  test('a period is stored with its label and times, not its key', async () => {
    await school.importFile(createAscXml({ cards: [{ period: 1 }] }));
    const [{ periodId }] = await school.listEntriesOn(TEST_TODAY);
    expect(await school.listRows('period', { id: periodId })).toMatchObject([
      { number: 0, label: '0', startTime: '07:10' },
    ]);
  });

  test("a file without times extends the school's bell schedule", async () => {
    await school.importFile(createBakalariXml([{ hourIndex: 9 }]));
    expect(await school.listRows('period', { number: 7 })).toMatchObject([
      { startTime: '13:40', endTime: '14:25' },
    ]);
  });

  test('a joint lesson is one entry of one course', async () => {
    await school.importFile(createBakalariXml([{ group: 'AJ1' }, { className: '7.B' }]));
    const entries = await school.listRows('timetableEntry', { validFrom: '2027-01-11' });
    expect(entries).toHaveLength(1);
    expect(await school.listRows('courseLabel', { id: entries[0].courseId })).toMatchObject([
      { audienceName: '7.A AJ1, 7.B' },
    ]);
  });

  test('two groups of a class with one name stay two groups', async () => {
    const groups = ['x', 'y'].map((id) => ({ id, classid: 'a', name: '1. skupina' }));
    const lessons = groups.map(({ id }) => ({ id, groupids: id }));
    const summary = await school.importFile(
      createAscXml({ groups, lessons, cards: [{ lessonid: 'x' }, { lessonid: 'y' }] }),
    );
    expect(summary.groups.added).toEqual(['7.A 1. skupina', '7.A 1. skupina (2)']);
  });

  test('a stored group that spans classes is reused', async () => {
    await school.insertRow('studentGroup', { schoolYearId: school.schoolYear.id, name: 'aj2' });
    const summary = await school.importFile(createAscXml({ lessons: [{ groupids: 'a2' }] }));
    expect(summary.groups.added).toEqual([]);
  });

  test('groups with no members are listed', async () => {
    const summary = await school.importFile(createAscXml({ lessons: [{ groupids: 'a1,a2' }] }));
    expect(summary.emptyGroups).toMatchObject([{ name: '7.A AJ2' }]);
  });

  test.each([
    ['weekend', {}, { days: '000001' }],
    ['noClass', { classids: '' }, {}],
    ['excludedClass', { classids: 'b' }, {}],
    ['noSubject', { subjectid: 'gone' }, {}],
    ['unknownGroup', { groupids: 'gone' }, {}],
    ['unknownTermDates', {}, { terms: '100' }],
    ['termEnded', {}, { terms: '10' }],
  ])('a lesson is listed as left out for the reason %s', async (reason, lesson, card) => {
    const xml = createAscXml({
      lessons: [{}, { id: 'second', ...lesson }],
      cards: [{}, { lessonid: 'second', ...card }],
    });
    const summary = await school.importFile(xml, {
      excludedClasses: ['7B'],
      startDate: '2027-02-01',
    });
    expect(summary).toMatchObject({
      leftOut: [{ reason, periodLabel: '2' }],
      lessons: { added: [] },
    });
  });
});

describe('weeks and terms', () => {
  const countLessons = async (...dates) =>
    Promise.all(dates.map(async (date) => (await school.listEntriesOn(date)).length));

  test('a lone Bakaláři week runs every week, and the summary says so', async () => {
    const summary = await school.importFile(createBakalariXml([{ hourIndex: 5 }]));
    expect(await countLessons(TEST_TODAY, NEXT_TUESDAY)).toEqual([1, 1]);
    expect(summary.warnings.map(({ code }) => code)).toContain('loneWeek');
  });

  test('a cycle counts from the week of cycleStartDate', async () => {
    await school.importFile(createAscXml({ cards: [{ weeks: '10' }] }), {
      cycleStartDate: '2027-01-14',
    });
    expect(await countLessons(TEST_TODAY, NEXT_TUESDAY)).toEqual([1, 0]);
  });

  test('a later import continues the stored cycle', async () => {
    const xml = createAscXml({ cards: [{ weeks: '10' }] });
    await school.importFile(xml, { cycleStartDate: TEST_TODAY });
    expect((await school.importFile(xml)).cycleStartDate).toBe('2027-01-11');
  });

  test('a lesson of the second term starts with the second semester', async () => {
    await school.importFile(createAscXml({ cards: [{ terms: '01' }] }));
    expect(await countLessons('2027-01-26', '2027-02-02')).toEqual([0, 1]);
  });
});

describe('start date', () => {
  test.each([
    ['2027-01-14T10:00:00Z', '2027-01-11'],
    ['2027-01-16T10:00:00Z', '2027-01-18'],
    ['2026-08-10T10:00:00Z', '2026-09-01'],
  ])('with no recorded lesson, an import at %s starts on %s', async (instant, expected) => {
    server.setTime(instant);
    expect((await school.importFile(OTHER_ROOM_XML)).startDate).toBe(expected);
  });

  test('with a recorded lesson, an import starts tomorrow', async () => {
    await insertAttendance(server, school, { date: '2027-01-05' });
    await school.importFile(OTHER_ROOM_XML);
    expect(await school.listEntriesOn(TEST_TODAY)).toMatchObject([
      { id: school.entries.math[2].id, validTo: TEST_TODAY },
    ]);
  });

  test('a start date must follow the recorded lessons that it would replace', async () => {
    await insertAttendance(server, school);
    await expect(school.importFile(OTHER_ROOM_XML, { startDate: TEST_TODAY })).rejects.toThrow(
      'Start on 2027-01-13 or later',
    );
    await expect(
      school.importFile(OTHER_ROOM_XML, { startDate: '2027-01-13' }),
    ).resolves.toMatchObject({ startDate: '2027-01-13' });
  });

  test('a start date must follow a closed semester', async () => {
    await server.db
      .updateTable('semester')
      .set({ state: 'closed' })
      .where('id', '=', school.firstSemester.id)
      .execute();
    await expect(school.importFile(OTHER_ROOM_XML, { startDate: NEXT_TUESDAY })).rejects.toThrow(
      'closed semester',
    );
    expect((await school.importFile(OTHER_ROOM_XML)).startDate).toBe('2027-02-01');
  });
});

describe('replacing a timetable', () => {
  const cancelLesson = (weekday, date) =>
    school.insertRow('timetableChange', {
      entryId: school.entries.math[weekday].id,
      date,
      kind: 'cancelled',
    });
  const readTables = () =>
    Promise.all(
      [
        'period',
        'user',
        'class',
        'studentGroup',
        'subject',
        'course',
        'courseTeacher',
        'timetableEntry',
      ].map(async (table) => new Set(await school.listRows(table))),
    );

  test('a second run, a week later, changes nothing', async () => {
    await school.importFile(NEW_CLASS_XML);
    const expected = await readTables();
    server.setTime('2027-01-19T10:00:00Z');
    await school.importFile(NEW_CLASS_XML);
    expect(await readTables()).toEqual(expected);
  });

  test('two simultaneous runs add a lesson once', async () => {
    const summaries = await Promise.all([
      school.importFile(NEW_CLASS_XML),
      school.importFile(NEW_CLASS_XML),
    ]);
    expect(summaries.flatMap(({ lessons }) => lessons.added)).toHaveLength(1);
  });

  test('a preview returns the summary of the import that follows it', async () => {
    const preview = await school.previewFile(NEW_CLASS_XML);
    expect(await school.importFile(NEW_CLASS_XML)).toEqual(preview);
  });

  test("a teacher's import fails and changes nothing", async () => {
    const expected = await readTables();
    const db = await server.getScopedDatabase(school.mathTeacher);
    const actor = await findUserActor(db, school.mathTeacher.id, new Date(TEST_NOW));
    await expect(
      importTimetable({ db, actor }, readTimetable(Buffer.from(NEW_CLASS_XML))),
    ).rejects.toThrow('outside the scope');
    expect(await readTables()).toEqual(expected);
  });

  test('a lesson that the file lacks is ended', async () => {
    await school.importFile(createAscXml());
    expect(
      await school.listRows('timetableEntry', { id: school.entries.czech[1].id }),
    ).toMatchObject([{ validTo: '2027-01-10' }]);
  });

  test('a class with no lessons in the file keeps its timetable', async () => {
    await school.importFile(createAscXml());
    expect(await school.listEntriesOn(NEXT_TUESDAY, school.courses.otherMath)).toHaveLength(1);
  });

  test('a one-day change is carried to a lesson that stays', async () => {
    await cancelLesson(2, NEXT_TUESDAY);
    await school.importFile(OTHER_ROOM_XML);
    const [entry] = await school.listEntriesOn(NEXT_TUESDAY);
    expect(entry.id).not.toBe(school.entries.math[2].id);
    expect(await school.listRows('timetableChange')).toMatchObject([{ entryId: entry.id }]);
  });

  test('a one-day change of an ended lesson is removed and listed', async () => {
    await cancelLesson(3, '2027-01-20');
    const summary = await school.importFile(OTHER_ROOM_XML);
    expect(summary.oneDayChanges.removed).toMatchObject([
      { date: '2027-01-20', subjectName: 'Matematika' },
    ]);
    expect(await school.listRows('timetableChange')).toEqual([]);
  });

  test('a one-day change before the start date stays with its entry', async () => {
    const change = await cancelLesson(2, '2027-01-05');
    await school.importFile(OTHER_ROOM_XML);
    expect(await school.listRows('timetableChange')).toEqual([change]);
  });

  describe('with another teacher', () => {
    const listTeaching = (teacher) =>
      school.listRows('courseTeacher', { courseId: school.courses.math.id, teacherId: teacher.id });
    beforeEach(async () => {
      await school.importFile(createAscXml({ lessons: [{ teacherids: 'dvo' }] }), {
        startDate: '2027-02-01',
      });
    });

    test('the course passes to that teacher on the start date', async () => {
      expect(await listTeaching(school.mathTeacher)).toMatchObject([{ validTo: '2027-01-31' }]);
      expect(await listTeaching(school.otherTeacher)).toMatchObject([
        { validFrom: '2027-02-01', validTo: null },
      ]);
    });

    test('a correction before the start date withdraws the course from them', async () => {
      await school.importFile(createAscXml(), { startDate: '2027-02-01' });
      expect(await listTeaching(school.otherTeacher)).toMatchObject([
        { validFrom: '2027-02-01', validTo: '2027-01-31' },
      ]);
      expect(await listTeaching(school.mathTeacher)).toContainEqual(
        expect.objectContaining({ validFrom: '2027-02-01', validTo: null }),
      );
    });
  });
});
