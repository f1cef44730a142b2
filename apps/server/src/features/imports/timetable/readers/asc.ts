import type { ImportNotice } from '../../import-error.ts';
import { listUnique } from '../collections.ts';
import { createError, createWarning } from '../notices.ts';
import type {
  SourceAudience,
  SourceLesson,
  SourcePeriod,
  SourceTimetable,
} from '../source-timetable.ts';
import { type AscCalendar, readAscCalendar, readAscPeriod } from './asc-calendar.ts';
import { type AscTables, readAscTables, splitIds } from './asc-tables.ts';
import { MAX_PERIOD_KEY, parseInteger, parseMask } from './fields.ts';
import type { XmlElement } from './xml.ts';

const MAX_TERM_COUNT = 53;

interface AscDocument {
  tables: AscTables;
  calendar: AscCalendar;
  isOlderLayout: boolean;
}

type LessonContent = Pick<SourceLesson, 'subject' | 'teachers' | 'audiences' | 'hasUnknownGroup'>;

function readLessonContent(lesson: XmlElement | undefined, tables: AscTables): LessonContent {
  if (!lesson) {
    return { subject: null, teachers: [], audiences: [] };
  }
  const groupIdList = lesson.getAttribute('groupids');
  const groups = tables.groups.resolveIds(groupIdList);
  const classes = listUnique([
    ...tables.classes.resolveIds(lesson.getAttribute('classids')),
    ...groups.flatMap(({ sourceClass }) => sourceClass ?? []),
  ]);
  const audiences = classes.flatMap((sourceClass): SourceAudience[] => {
    const classGroups = groups
      .filter((row) => row.sourceClass === sourceClass)
      .map(({ group }) => group);
    const isWholeClass = classGroups.length === 0 || classGroups.includes(null);
    return (isWholeClass ? [null] : classGroups).map((group) => ({
      className: sourceClass.name,
      group,
    }));
  });
  return {
    subject: tables.subjects.resolveIds(lesson.getAttribute('subjectid'))[0] ?? null,
    teachers: tables.teachers.resolveIds(lesson.getAttribute('teacherids')),
    audiences,
    hasUnknownGroup: groups.length < splitIds(groupIdList).length,
  };
}

/** A double lesson is one card in the older layout, and two cards in the 2012 layout. */
function readPeriodCount(lesson: XmlElement | undefined, isOlderLayout: boolean): number {
  const field = lesson?.getAttributeField('periodspercard');
  return isOlderLayout && field?.value ? parseInteger(field, 1, MAX_PERIOD_KEY) : 1;
}

function readCard(
  card: XmlElement,
  { tables, calendar, isOlderLayout }: AscDocument,
): SourceLesson[] {
  const days = calendar.readDays(card);
  const [lesson] = tables.lessons.resolveIds(card.getAttribute('lessonid'));
  const firstPeriodKey = parseInteger(card.getAttributeField('period'), 0, MAX_PERIOD_KEY);
  const periodKeys = Array.from(
    { length: readPeriodCount(lesson, isOlderLayout) },
    (_, offset) => firstPeriodKey + offset,
  );
  const weeksOwner = card.getAttribute('weeks') || !lesson ? card : lesson;
  const terms = card.getAttributeField('terms');
  const content = {
    ...readLessonContent(lesson, tables),
    rooms: listUnique(tables.rooms.resolveIds(card.getAttribute('classroomids'))),
    weeks: calendar.readWeeks(weeksOwner.getAttributeField('weeks')),
    ...(/^1*$/.test(terms.value) ? {} : { termMask: parseMask(terms, MAX_TERM_COUNT) }),
  };
  return days.flatMap((day) => periodKeys.map((periodKey) => ({ ...content, ...day, periodKey })));
}

function listMissingPeriodWarnings(
  lessons: SourceLesson[],
  periods: SourcePeriod[],
): ImportNotice[] {
  return listUnique(lessons.map(({ periodKey }) => periodKey))
    .filter((periodKey) => !periods.some(({ key }) => key === periodKey))
    .map((periodKey) =>
      createWarning('missingReference', { table: 'periods', id: String(periodKey) }),
    );
}

/** Reads the `<timetable>` root of an aSc Timetables export, in the 2012 or the older layout. */
export function readAscTimetable(root: XmlElement): SourceTimetable {
  const warnings: ImportNotice[] = [];
  const tables = readAscTables(root, warnings);
  const calendar = readAscCalendar(root);
  const cards = root
    .listElements('cards', 'card')
    .filter((card) => calendar.readDays(card).length > 0);

  const placedIds = new Set(cards.map((card) => card.getAttribute('lessonid')));
  const lessonCount = tables.lessons.rows.length;
  const unplacedCount = tables.lessons.rows.filter(
    (lesson) => !placedIds.has(lesson.getAttribute('id')),
  ).length;
  // A country template may keep the timetable in tables of its own and only a fragment in <cards>.
  const isCountryTemplate = !/^(aSc Timetables.* XML)?$/i.test(root.getAttribute('displayname'));
  if (lessonCount === 0 || (isCountryTemplate && unplacedCount > lessonCount / 2)) {
    throw createError('wrongAscExport', {});
  }
  if (unplacedCount > 0) {
    warnings.push(createWarning('unplacedLessons', { count: unplacedCount }));
  }

  const isOlderLayout = cards.some((card) => card.getAttribute('day'));
  const periods = root.listElements('periods', 'period').map(readAscPeriod);
  const lessons = cards.flatMap((card) => readCard(card, { tables, calendar, isOlderLayout }));
  return {
    format: isOlderLayout ? 'asc-2008' : 'asc-2012',
    periods,
    classes: tables.classes.rows,
    lessons,
    warnings: [...warnings, ...listMissingPeriodWarnings(lessons, periods)],
  };
}
