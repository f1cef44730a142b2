import { createError } from '@sis/contract/errors';
import type { CompiledQuery } from 'kysely';
import { executeStatement } from '../db/execute-statement.ts';
import { getHandleConfig } from '../db/handle.ts';
import type { Database } from '../db/tables.ts';
import type { Actor } from './actor.ts';
import { scopeDatabase } from './scoped-database.ts';

type ValueSource = 'params' | 'actor';

/** Stands for a value while a query is compiled. Computing with it throws. */
class Placeholder {
  readonly source: ValueSource;
  readonly key: string;

  constructor(source: ValueSource, key: string) {
    this.source = source;
    this.key = key;
  }

  toString(): never {
    throw new Error(`${this.source}.${this.key} of a prepared query can only be bound as a value`);
  }

  toJSON(): never {
    return this.toString();
  }

  get length(): never {
    return this.toString();
  }
}

/** Booleans, null and undefined stay as they are, so a query can branch on them. */
function isBoundValue(value: unknown): boolean {
  return value !== undefined && value !== null && typeof value !== 'boolean';
}

function toPlaceholders<Values extends object>(source: ValueSource, values: Values): Values {
  const entries = Object.entries(values).map(([key, value]) => [
    key,
    isBoundValue(value) ? new Placeholder(source, key) : value,
  ]);
  return Object.fromEntries(entries);
}

function describeShape(values: object): string {
  let shape = '';
  for (const key in values) {
    const value: unknown = Reflect.get(values, key);
    shape += isBoundValue(value) ? ` ${key}` : ` ${key}=${String(value)}`;
  }
  return shape;
}

function createTemplateDatabase(db: Database, actor: Actor): Database {
  const { role, country } = actor;
  return scopeDatabase(db, { ...toPlaceholders('actor', actor), role, country });
}

/**
 * Defines a query for a hot path. It is built and compiled once for each role and each shape of
 * `params`; later calls only bind their values. It has the scope of the handle that it is called
 * with, and no result is cached. `buildQuery` may pass the values of `params` to the query, but
 * cannot inspect them.
 */
export function prepareQuery<Params extends object, Row>(
  buildQuery: (db: Database, params: Params) => { compile(db: Database): CompiledQuery<Row> },
): (db: Database, params: Params) => Promise<Row[]> {
  const templates = new Map<string, CompiledQuery<Row>>();

  return async function executeQuery(db, params) {
    const { client, scope } = getHandleConfig(db);
    const actor = typeof scope === 'string' ? undefined : scope;
    const scopeKey = typeof scope === 'string' ? scope : `${scope.role} ${scope.country}`;
    const templateKey = scopeKey + describeShape(params);

    let template = templates.get(templateKey);
    if (!template) {
      const templateDb = actor ? createTemplateDatabase(db, actor) : db;
      template = buildQuery(templateDb, toPlaceholders('params', params)).compile(templateDb);
      templates.set(templateKey, template);
    }

    const sources: Record<ValueSource, object> = { params, actor: actor ?? {} };
    const parameters = template.parameters.map((parameter) =>
      parameter instanceof Placeholder
        ? Reflect.get(sources[parameter.source], parameter.key)
        : parameter,
    );
    const { rows } = await executeStatement<Row>(client, { sql: template.sql, parameters });
    return rows;
  };
}

/** Answers 404 for the empty result of a prepared query, as `executeTakeFirstOrThrow` does. */
export function takeFirstOrThrow<Row>([row]: Row[]): Row {
  if (row === undefined) {
    throw createError('not_found');
  }
  return row;
}
