import { normalizeSearchText } from '@sis/rules/names';
import { findOnlyItem, listUnique, uniqueBy } from '../collections.ts';
import { createError } from '../notices.ts';
import {
  createSubject,
  EVERY_WEEK,
  type SourceGroup,
  type SourceLesson,
  type SourceTimetable,
  type WeekParity,
  type Weeks,
} from '../source-timetable.ts';
import { parseWeekParity } from './calendar-names.ts';
import { DAYS_PER_WEEK, MAX_PERIOD_KEY, parseInteger } from './fields.ts';
import type { XmlElement } from './xml.ts';

const PERIOD_ZERO_HOUR_INDEX = 2;
const WHOLE_CLASS_GROUP_CODE = 'cela';
const PARITIES_BY_CYCLE_CODE = new Map<string, WeekParity>([
  ['L', 'odd'],
  ['S', 'even'],
]);

/** A class, group, subject, teacher, room or cycle. */
interface Entity {
  name: string;
  shortCode: string;
}

interface Atom {
  lesson: Omit<SourceLesson, 'weeks'>;
  cycles: Entity[];
}

function readEntities(parent: XmlElement, name: string, ...path: string[]): Entity[] {
  return parent
    .listElements(name, ...path)
    .map((element) => ({
      name: element.getChildText('Name'),
      shortCode: element.getChildText('Abbrev'),
    }))
    .filter(getCode);
}

function getCode({ shortCode, name }: Entity): string {
  return shortCode || name;
}

function readGroup(atom: XmlElement): SourceGroup | null {
  const [name] = readEntities(atom, 'Group').map(getCode);
  return name === undefined || normalizeSearchText(name) === WHOLE_CLASS_GROUP_CODE
    ? null
    : { name, uniqueName: name };
}

function readCell(cell: XmlElement, defaultClass: Entity | undefined): Atom[] {
  return cell.listElements('Atoms', 'TimetableAtom').map((atom) => {
    const weekday = parseInteger(cell.getChildField('DayIndex'), 0, DAYS_PER_WEEK - 1) + 1;
    const hourIndex = parseInteger(
      cell.getChildField('HourIndex'),
      PERIOD_ZERO_HOUR_INDEX,
      MAX_PERIOD_KEY,
    );
    const sourceClass = readEntities(atom, 'Class')[0] ?? defaultClass;
    const [subject] = readEntities(atom, 'Subject');
    return {
      cycles: readEntities(atom, 'Cycles', 'Cycle'),
      lesson: {
        audiences: sourceClass ? [{ className: getCode(sourceClass), group: readGroup(atom) }] : [],
        dayPosition: weekday,
        weekday,
        periodKey: hourIndex - PERIOD_ZERO_HOUR_INDEX,
        subject: subject ? createSubject(subject.name, subject.shortCode) : null,
        teachers: readEntities(atom, 'Teacher'),
        rooms: readEntities(atom, 'Room').map(getCode),
      },
    };
  });
}

/** Returns the parity that all of `cycles` share, if any. */
function findParity(cycles: Entity[]): WeekParity | undefined {
  const parities = cycles.map(
    ({ name, shortCode }) => parseWeekParity(name) ?? PARITIES_BY_CYCLE_CODE.get(shortCode),
  );
  return findOnlyItem(listUnique(parities));
}

function getWeeks(atomCycles: Entity[], allCycles: Entity[]): Weeks {
  const atomCodes = new Set(atomCycles.map(getCode));
  const parity = findParity(atomCycles);
  const coversParity = allCycles.every(
    (cycle) => findParity([cycle]) !== parity || atomCodes.has(getCode(cycle)),
  );
  if (parity && coversParity) {
    return { weekPattern: parity, cycleMask: null };
  }
  if (atomCodes.size === 0 || atomCodes.size === allCycles.length) {
    return EVERY_WEEK;
  }
  const cycleMask = allCycles
    .map(getCode)
    .sort()
    .map((code) => (atomCodes.has(code) ? '1' : '0'))
    .join('');
  return { weekPattern: 'cycle', cycleMask };
}

/** Reads the `<BakalariDataInterface>` root. A joint lesson stays repeated under each class. */
export function readBakalariTimetable(root: XmlElement): SourceTimetable {
  const messageType = root.getChildText('MessageType');
  if (messageType !== 'TimeTables.Data') {
    throw createError('wrongBakalariMessage', { messageType });
  }
  const isByClass = ['', 'Classes'].includes(root.getChildText('TargetType'));
  const atoms = root.listElements('Timetables', 'Timetable').flatMap((timetable) => {
    const defaultClass = isByClass ? readEntities(timetable, 'Entity')[0] : undefined;
    return timetable
      .listElements('Cells', 'TimetableCell')
      .flatMap((cell) => readCell(cell, defaultClass));
  });

  const allCycles = uniqueBy(
    atoms.flatMap(({ cycles }) => cycles),
    getCode,
  );
  const hasOneCycleOnly = allCycles.length === 1 && atoms.every(({ cycles }) => cycles.length > 0);
  const isLoneWeek =
    hasOneCycleOnly || (root.getChildText('Type') === 'Actual' && allCycles.length <= 1);
  return {
    format: 'bakalari-xml',
    periods: [],
    classes: [],
    lessons: atoms.map(({ lesson, cycles }) => ({
      ...lesson,
      weeks: isLoneWeek ? EVERY_WEEK : getWeeks(cycles, allCycles),
    })),
    ...(isLoneWeek ? { loneWeek: findParity(allCycles) ?? 'unknown' } : {}),
    warnings: [],
  };
}
