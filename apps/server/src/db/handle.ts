import { CamelCasePlugin, Kysely, type KyselyPlugin, type QueryCompiler } from 'kysely';
import type { Actor } from '../access/actor.ts';
import { HandleDialect } from './dialect.ts';
import type { Database, Tables } from './tables.ts';
import type { QueryClient } from './open-transaction.ts';

/** What a database handle is made of. */
export interface HandleConfig {
  client: QueryClient;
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

class Handle extends Kysely<Tables> {
  readonly config: HandleConfig;

  constructor(config: HandleConfig) {
    super({
      plugins: [snakeCasePlugin, ...config.plugins],
      dialect: new HandleDialect(config.client, config.compiler),
    });
    this.config = config;
  }
}

export function createHandle(config: HandleConfig): Database {
  return new Handle(config);
}

export function getHandleConfig(db: Database): HandleConfig {
  if (!(db instanceof Handle)) {
    throw new Error('db was not created by createHandle');
  }
  return db.config;
}
