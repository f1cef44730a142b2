import type { Role } from '@sis/contract/route';
import type { RawBuilder } from 'kysely';
import type { TableName, Tables } from '../db/tables.ts';
import type { Actor } from './actor.ts';

/**
 * A SQL condition on one row; `row(column)` refers to a column of that row. Its subqueries name
 * tables as `sis.table_name` and are not scoped again.
 */
export type Predicate<Column extends string> = (
  row: (column: Column) => RawBuilder<unknown>,
  actor: Actor,
) => RawBuilder<unknown>;

/** A role that is not listed is denied. */
export type Grants<Column extends string> = Partial<Record<Role, Predicate<Column>>>;

export type Operation = 'select' | 'insert' | 'update' | 'delete';

export interface Policy<Column extends string> {
  /** Binds a row to the actor's school. The default compares `school_id`. */
  tenant?: Predicate<Column>;
  select: Grants<Column>;
  insert: Grants<Column>;
  /** Must hold for the row both before and after the update. */
  update: Grants<Column>;
  delete: Grants<Column>;
  /** Narrows `update` to these columns for the listed roles. */
  updatableColumns?: Partial<Record<Role, readonly Column[]>>;
}

/** Null marks a table that only the system handle reaches. */
export type Policies = { [Table in TableName]: Policy<keyof Tables[Table] & string> | null };
