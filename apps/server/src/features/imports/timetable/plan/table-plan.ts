import { groupBy } from '@sis/rules/collections';
import type { Insertable } from 'kysely';
import type { TableName, Tables } from '../../../../db/tables.ts';
import { findOnlyItem } from '../collections.ts';
import type { Row } from '../school-state.ts';

export type NewRow<Table extends TableName> = Insertable<Tables[Table]> & { id: string };

/** The rows that an import writes to one table. */
export interface TablePlan<Table extends TableName, Key = string> {
  added: NewRow<Table>[];
  changed: Row<Table>[];
  /** The id, stored or new, of each item of the file. */
  ids: Map<Key, string>;
}

/** Pairs a file's item with a stored row if both have the same non-empty key. */
export interface MatchRule<Source, Stored> {
  getSourceKey: (source: Source) => string;
  getStoredKey: (stored: Stored) => string;
  isAllowed?: (source: Source, stored: Stored) => boolean;
}

/**
 * Applies `rules` in order to what is still unpaired. A key that several items share, on either
 * side, pairs none of them.
 */
export function matchOneToOne<Source, Stored>(
  sources: readonly Source[],
  storedRows: readonly Stored[],
  rules: MatchRule<NoInfer<Source>, NoInfer<Stored>>[],
): Map<Source, Stored> {
  const matches = new Map<Source, Stored>();
  const unmatchedRows = new Set(storedRows);
  for (const { getSourceKey, getStoredKey, isAllowed } of rules) {
    const rowsByKey = groupBy(unmatchedRows, getStoredKey);
    const unmatchedSources = sources.filter((source) => !matches.has(source));
    for (const [key, sourcesWithKey] of groupBy(unmatchedSources, getSourceKey)) {
      const source = findOnlyItem(sourcesWithKey);
      const row = findOnlyItem(rowsByKey.get(key));
      if (key && source && row && (isAllowed?.(source, row) ?? true)) {
        matches.set(source, row);
        unmatchedRows.delete(row);
      }
    }
  }
  return matches;
}

/** Pairs items by their exact names first, then by `getNameKey` of their names. */
export function matchByName<Source extends { name: string }, Stored extends { name: string }>(
  sources: readonly Source[],
  storedRows: readonly Stored[],
  getNameKey: (name: string) => string,
): Map<Source, Stored> {
  return matchOneToOne(sources, storedRows, [
    createRule<{ name: string }>(({ name }) => name),
    createRule<{ name: string }>(({ name }) => getNameKey(name)),
  ]);
}

/** Creates a rule that derives the key of both sides in the same way. */
export function createRule<Item>(getKey: (item: Item) => string): MatchRule<Item, Item> {
  return { getSourceKey: getKey, getStoredKey: getKey };
}

/** Ignores letter case and spaces, but not diacritics: the codes ŠAL and SAL differ. */
export function normalizeCode(code: string): string {
  return code.toLowerCase().replaceAll(/\s/g, '');
}
