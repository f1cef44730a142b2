import pg from 'pg';

/** The connection of one transaction, for as long as that lasts. */
export class OpenTransaction {
  /** These are sent together with the COMMIT, which saves a round trip for each. */
  readonly deferredStatements: string[] = [];
  readonly #client: pg.PoolClient;
  #hasEnded = false;

  constructor(client: pg.PoolClient) {
    this.#client = client;
  }

  /** A branch of `Promise.all` can outlive the transaction, when the connection serves another. */
  query(config: pg.QueryArrayConfig): Promise<pg.QueryArrayResult> {
    if (this.#hasEnded) {
      throw new Error('The transaction of this database handle has ended');
    }
    return this.#client.query(config);
  }

  async begin(actorId: string | null): Promise<void> {
    await this.#client.query(`begin; set local app.actor_id = ${pg.escapeLiteral(actorId ?? '')}`);
  }

  async commit(): Promise<void> {
    this.#hasEnded = true;
    // pg returns an array if the text has several statements.
    const results = [await this.#client.query([...this.deferredStatements, 'commit'].join('; '))];
    // PostgreSQL answers the COMMIT of a failed transaction with ROLLBACK and no error.
    if (results.flat().at(-1)?.command !== 'COMMIT') {
      throw new Error('The transaction was rolled back: callback ignored a failed statement');
    }
  }

  async rollback(): Promise<void> {
    this.#hasEnded = true;
    await this.#client.query('rollback');
  }
}

export type QueryClient = pg.Pool | OpenTransaction;
