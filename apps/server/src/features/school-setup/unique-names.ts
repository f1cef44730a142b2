import { createSetupError } from '@sis/contract/school-setup';

interface NamedRow {
  id?: string;
  name: string;
}

/** Ignores letter case and spacing, but not diacritics: the groups "SJ" and "ŠJ" differ. */
export function getNameKey(name: string): string {
  return name.normalize('NFC').toLowerCase().replaceAll(/\s/g, '');
}

/** Refuses a new or changed name whose key one of `siblings` has. `siblings` may include `row`. */
export function assertNameAvailable(
  row: NamedRow,
  siblings: NamedRow[],
  getKey = getNameKey,
): void {
  const matches = siblings.filter(({ name }) => getKey(name) === getKey(row.name));
  const isUnchanged = row.id !== undefined && matches.some(({ id }) => id === row.id);
  if (matches[0] && !isUnchanged) {
    throw createSetupError('name_taken', { field: 'name', params: { name: matches[0].name } });
  }
}
