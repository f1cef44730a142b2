import type { SchoolStructure, StructureGroup } from '@sis/contract/school-structure';
import type { IsoDate } from '@sis/rules/dates';
import { useFormatters } from '../../i18n/format.ts';
import type { Option } from '../../ui/option-sheet.tsx';
import { toPersonOption } from '../timetable/directory-options.ts';
import { useSetupTexts } from './texts.ts';

interface Validity {
  validFrom: IsoDate;
  validTo: IsoDate | null;
}

/** Names a group as the timetable does: "7.A AJ1". */
export function getGroupLabel(
  { classes }: SchoolStructure,
  { name, classId }: StructureGroup,
): string {
  const className = classes.find(({ id }) => id === classId)?.name;
  return className ? `${className} ${name}` : name;
}

export function getGroupSubjectNames(structure: SchoolStructure, group: StructureGroup): string {
  return structure.courses
    .filter(({ audiences }) => audiences.some(({ groupId }) => groupId === group.id))
    .map(({ subjectName }) => subjectName)
    .join(', ');
}

export function findTeacherName(
  { teachers }: SchoolStructure,
  teacherId: string | null,
): string | undefined {
  return teachers.find(({ id }) => id === teacherId)?.displayName;
}

/** A removed teacher is offered only while in `selectedIds`, so that they can be deselected. */
export function listTeacherOptions(
  { teachers }: SchoolStructure,
  selectedIds: (string | null)[],
): Option<string>[] {
  return teachers
    .filter(({ id, isRemoved }) => !isRemoved || selectedIds.includes(id))
    .map(toPersonOption);
}

/** Returns a formatter of the bounds that lie inside `year`. A whole year gives empty text. */
export function useValidityFormatter(
  year: SchoolStructure['year'],
): (validity: Validity) => string {
  const t = useSetupTexts();
  const { formatDate } = useFormatters();
  return ({ validFrom, validTo }) =>
    [
      validFrom > year.startDate && t('fromDate', { date: formatDate(validFrom) }),
      validTo !== null && validTo < year.endDate && t('untilDate', { date: formatDate(validTo) }),
    ]
      .filter(Boolean)
      .join(' ');
}
