import { type Directory, getDirectory } from '@sis/contract/directory';
import type { IsoDate } from '@sis/rules/dates';
import { formatRosterName, type PersonName } from '@sis/rules/names';
import { findCurrentSemester } from '@sis/rules/semesters';
import { useProfile } from '../../shell/profile-context.ts';
import { type Query, useQuery } from '../../sync/use-query.ts';
import type { Option } from '../../ui/option-sheet.tsx';

/** Reads the directory of the school year that `date` belongs to. */
export function useDirectoryOn(date: IsoDate): Query<Directory> {
  const semester = findCurrentSemester(useProfile().semesters, date);
  return useQuery(getDirectory, semester ? { schoolYearId: semester.schoolYearId } : null);
}

export function toNamedOption({ id, name }: { id: string; name: string }): Option<string> {
  return { value: id, label: name };
}

export function toPersonOption(person: PersonName & { id: string }): Option<string> {
  return { value: person.id, label: formatRosterName(person) };
}

/** Drops removed teachers and archived rooms, which a picker could neither show nor deselect. */
export function keepListedIds(ids: string[], listedItems: { id: string }[]): string[] {
  return ids.filter((id) => listedItems.some((item) => item.id === id));
}
