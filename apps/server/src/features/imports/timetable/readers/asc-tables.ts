import type { ImportNotice } from '../../import-error.ts';
import { listUnique } from '../collections.ts';
import { createWarning } from '../notices.ts';
import {
  createSubject,
  getTeacherLabel,
  type SourceClass,
  type SourceGroup,
  type SourceSubject,
  type SourceTeacher,
} from '../source-timetable.ts';
import type { XmlElement } from './xml.ts';

export interface AscTable<Row> {
  rows: Row[];
  /** Looks up a comma-separated list of ids. A missing id adds a warning and is skipped. */
  resolveIds(idList: string): Row[];
}

export interface AscGroup {
  sourceClass: SourceClass | undefined;
  /** Null for the group that stands for the whole class. */
  group: SourceGroup | null;
}

export interface AscTables {
  teachers: AscTable<SourceTeacher>;
  subjects: AscTable<SourceSubject>;
  rooms: AscTable<string>;
  classes: AscTable<SourceClass>;
  groups: AscTable<AscGroup>;
  lessons: AscTable<XmlElement>;
}

export function splitIds(idList: string): string[] {
  return listUnique(idList.split(',').map((id) => id.trim())).filter(Boolean);
}

function getName(row: XmlElement): string {
  return row.getAttribute('name') || row.getAttribute('short') || row.getAttribute('id');
}

/** Returns a function that gives 1 for the first occurrence of a key, 2 for the second and so on. */
function createOccurrenceCounter(): (key: string) => number {
  const counts = new Map<string, number>();
  return (key) => {
    const count = (counts.get(key.toLowerCase()) ?? 0) + 1;
    counts.set(key.toLowerCase(), count);
    return count;
  };
}

function readTeacher(row: XmlElement): SourceTeacher {
  const givenName = row.getAttribute('firstname');
  const familyName = row.getAttribute('lastname');
  return {
    name: row.getAttribute('name') || `${givenName} ${familyName}`.trim() || getName(row),
    shortCode: row.getAttribute('short'),
    ...(givenName && familyName ? { nameParts: { givenName, familyName } } : {}),
  };
}

/** Indexes the tables that cards and lessons refer to. Failed look-ups are added to `warnings`. */
export function readAscTables(root: XmlElement, warnings: ImportNotice[]): AscTables {
  function readTable<Row>(
    table: string,
    rowName: string,
    readRow: (row: XmlElement) => Row,
  ): AscTable<Row> {
    const rowsById = new Map(
      root.listElements(table, rowName).map((row) => [row.getAttribute('id'), readRow(row)]),
    );
    const missingIds = new Set<string>();

    function resolveId(id: string): Row[] {
      const row = rowsById.get(id);
      if (row !== undefined) {
        return [row];
      }
      if (!missingIds.has(id)) {
        missingIds.add(id);
        warnings.push(createWarning('missingReference', { table, id }));
      }
      return [];
    }
    return {
      rows: [...rowsById.values()],
      resolveIds: (idList) => splitIds(idList).flatMap(resolveId),
    };
  }

  const countTeacher = createOccurrenceCounter();
  const teachers = readTable('teachers', 'teacher', (row) => {
    const teacher = readTeacher(row);
    // A numbered code keeps namesakes apart when their codes are equal too.
    const occurrence = countTeacher(getTeacherLabel(teacher));
    return occurrence === 1
      ? teacher
      : { ...teacher, shortCode: `${teacher.shortCode}${occurrence}` };
  });

  const classes = readTable('classes', 'class', (row) => ({
    name: getName(row),
    classTeacher: teachers.resolveIds(row.getAttribute('teacherid'))[0] ?? null,
  }));

  const countGroup = createOccurrenceCounter();
  const groups = readTable('groups', 'group', (row): AscGroup => {
    const classId = row.getAttribute('classid');
    const [sourceClass] = classes.resolveIds(classId);
    if (row.getAttribute('entireclass') === '1') {
      return { sourceClass, group: null };
    }
    const name = getName(row);
    const occurrence = countGroup(`${classId} ${name}`);
    return {
      sourceClass,
      group: { name, uniqueName: occurrence === 1 ? name : `${name} (${occurrence})` },
    };
  });

  return {
    teachers,
    classes,
    groups,
    subjects: readTable('subjects', 'subject', (row) =>
      createSubject(getName(row), row.getAttribute('short')),
    ),
    rooms: readTable('classrooms', 'classroom', getName),
    lessons: readTable('lessons', 'lesson', (row) => row),
  };
}
