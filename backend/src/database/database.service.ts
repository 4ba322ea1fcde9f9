import { Inject, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { APP_CONFIG, type AppConfig } from '../config/app-config.ts';

const CONNECTION_TIMEOUT_MS = 10_000;
/** Lets PostgreSQL's own timeout come first, unless the network has stopped delivering. */
const RESPONSE_MARGIN_MS = 5_000;

export class Transaction {
  readonly commitCallbacks: (() => void | Promise<void>)[] = [];

  constructor(readonly client: pg.PoolClient) {}

  get orm(): NodePgDatabase {
    return drizzle(this.client);
  }

  /** Defers an effect outside the database until the transaction has committed. */
  runAfterCommit(callback: () => void | Promise<void>): void {
    this.commitCallbacks.push(callback);
  }
}

/** A connection that cannot roll back may still be in its transaction, so it is destroyed. */
async function rollBackAndRelease(client: pg.PoolClient): Promise<void> {
  await client.query('ROLLBACK').then(
    () => client.release(),
    (error: Error) => client.release(error),
  );
}

@Injectable()
export class DatabaseService implements OnApplicationShutdown {
  readonly pool: pg.Pool;
  readonly orm: NodePgDatabase;
  private readonly logger = new Logger(DatabaseService.name);

  constructor(@Inject(APP_CONFIG) config: AppConfig) {
    this.pool = new pg.Pool({
      connectionString: config.DATABASE_URL,
      max: config.DATABASE_POOL_SIZE,
      // Queries that a transaction starts together run in order, and share one round trip.
      pipeline: true,
      // On a large gazetteer, compiling a search would take 30 times as long as running it.
      options: '-c jit=off',
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      // PostgreSQL enforces these three, so they free the locks of a frozen process too.
      lock_timeout: config.DATABASE_LOCK_TIMEOUT_MS,
      statement_timeout: config.DATABASE_TIMEOUT_MS,
      idle_in_transaction_session_timeout: config.DATABASE_TIMEOUT_MS,
      query_timeout: config.DATABASE_TIMEOUT_MS + RESPONSE_MARGIN_MS,
    });
    // A lost connection emits 'error' on its client and, if it is idle, on the pool too. Either
    // event ends the process unless it has a listener.
    this.pool.on('connect', (client) => {
      client.on('error', (error) => this.logger.warn('database connection lost', error));
    });
    this.pool.on('error', () => undefined);
    this.orm = drizzle(this.pool);
  }

  /** Replaces Drizzle's `transaction`, which leaks its connection when `BEGIN` fails. */
  async runInTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect();
    const transaction = new Transaction(client);
    let result: Result;
    try {
      await client.query('BEGIN');
      result = await work(transaction);
      await client.query('COMMIT');
    } catch (error) {
      await rollBackAndRelease(client);
      throw error;
    }
    client.release();
    for (const callback of transaction.commitCallbacks) {
      await callback();
    }
    return result;
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
