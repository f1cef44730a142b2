import { ASSIGNMENT_PAGE_SIZE, type AssignmentCursor } from '@sis/contract/assignments';
import { type RawBuilder, sql } from 'kysely';

export type SortDirection = 'asc' | 'desc';

/** One row more than a page holds, which shows whether another page follows. */
export const PAGE_ROW_LIMIT = ASSIGNMENT_PAGE_SIZE + 1;

export function isAfterCursor(
  { afterDueAt, afterId }: AssignmentCursor,
  direction: SortDirection,
): RawBuilder<boolean> {
  if (!afterDueAt || !afterId) {
    return sql`true`;
  }
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  return sql`(assignment.due_at, assignment.id) ${operator} (${afterDueAt}, ${afterId})`;
}

export function createPage<Item extends { id: string; dueAt: string }>(
  items: Item[],
): { assignments: Item[]; nextCursor: AssignmentCursor | null } {
  const assignments = items.slice(0, ASSIGNMENT_PAGE_SIZE);
  const lastItem = assignments.at(-1);
  const hasNextPage = lastItem && items.length > assignments.length;
  return {
    assignments,
    nextCursor: hasNextPage ? { afterDueAt: lastItem.dueAt, afterId: lastItem.id } : null,
  };
}
