import {
  type CompiledQuery,
  type DatabaseIntrospector,
  type Dialect,
  type DialectAdapter,
  type Driver,
  type Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  type QueryCompiler,
  type QueryId,
  type RootOperationNode,
} from 'kysely';
import { HandleDriver } from './driver.ts';
import type { QueryClient } from './open-transaction.ts';

/** Compiles with `compiler`, and runs on `client` only what it has compiled itself. */
export class HandleDialect implements Dialect, QueryCompiler {
  readonly #client: QueryClient;
  readonly #compiler: QueryCompiler;
  readonly #compiledQueries = new WeakSet<CompiledQuery>();

  constructor(client: QueryClient, compiler: QueryCompiler) {
    this.#client = client;
    this.#compiler = compiler;
  }

  compileQuery(node: RootOperationNode, queryId: QueryId): CompiledQuery {
    const query = this.#compiler.compileQuery(node, queryId);
    this.#compiledQueries.add(query);
    return query;
  }

  createQueryCompiler(): QueryCompiler {
    return this;
  }

  createDriver(): Driver {
    return new HandleDriver(this.#client, this.#compiledQueries);
  }

  createAdapter(): DialectAdapter {
    return new PostgresAdapter();
  }

  createIntrospector(db: Kysely<unknown>): DatabaseIntrospector {
    return new PostgresIntrospector(db);
  }
}
