import { expressionBuilder, sql } from 'kysely';
import type { Tables } from '../../db/tables.ts';
import { coversAttendance } from '../../system/excuses/covers-attendance.ts';

/** A literal, because a prepared statement's parameter would not match the partial indexes. */
export const isPending = sql<boolean>`excuse.state = 'pending'`;

const coveringPendingExcuses = expressionBuilder<Tables>()
  .selectFrom('excuse')
  .select('excuse.id')
  .where(isPending)
  .where(coversAttendance);

export const isAwaitingDecision = sql<boolean>`(
  attendance.status = 'absent' and not attendance.is_excused and exists ${coveringPendingExcuses})`;
