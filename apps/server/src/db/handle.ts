import {
  CamelCasePlugin,
  type CompiledQuery,
  Kysely,
  type KyselyPlugin,
  PostgresAdapter,
  PostgresIntrospector,
  type QueryCompiler,
} from 'kysely';
import type pg from 'pg';
import type { Actor } from '../access/actor.ts';
import { createDriver } from './driver.ts';
import type { Database, Tables } from './tables.ts';

/** What a database handle is made of. */
export interface HandleConfig {
  /** The pool, or the connection of an open transaction. */
  client: pg.Pool | pg.PoolClient;
  /** Whose rules `compiler` applies. */
  scope: Actor | 'system' | 'anonymous';
  compiler: QueryCompiler;
  plugins: KyselyPlugin[];
  /** The user whom history names for changes made in this handle's transactions. */
  actorId: string | null;
}

const camelCasePlugin = new CamelCasePlugin();

/** Converts identifiers only. `executeStatement` converts results once for each column, not each row. */
const snakeCasePlugin: KyselyPlugin = {
  transformQuery: (args) => camelCasePlugin.transformQuery(args),
  transformResult: async ({ result }) => result,
};

const configsByHandle = new WeakMap<Database, HandleConfig>();

export function createHandle(config: HandleConfig): Database {
  const compiledQueries = new WeakSet<CompiledQuery>();
  const db = new Kysely<Tables>({
    plugins: [snakeCasePlugin, ...config.plugins],
    dialect: {
      createAdapter: () => new PostgresAdapter(),
      createDriver: () => createDriver(config.client, compiledQueries),
      createIntrospector: (handle) => new PostgresIntrospector(handle),
      createQueryCompiler: () => ({
        compileQuery(node, queryId): CompiledQuery {
          const query = config.compiler.compileQuery(node, queryId);
          compiledQueries.add(query);
          return query;
        },
      }),
    },
  });
  configsByHandle.set(db, config);
  return db;
}

export function getHandleConfig(db: Database): HandleConfig {
  const config = configsByHandle.get(db);
  if (!config) {
    throw new Error('db was not created by createHandle');
  }
  return config;
}
