import { stampVisibility, type TripState } from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { KeyedQueue } from '../common/keyed-queue.ts';
import { DatabaseService, type Transaction } from '../database/database.service.ts';
import type { Queryable } from './read-records.ts';
import { TripStateCache, UNKNOWN_TRIP, type TripHead } from './trip-state-cache.ts';
import { writeRecords } from './write-records.ts';

const HEAD_SQL = 'SELECT version, created_at AS "createdAt" FROM trips WHERE id = $1';

export interface LockedTrip {
  id: string;
  /** Empty if no trip has this id. */
  state: TripState;
  transaction: Transaction;
  /** Stores the records that differ from `state` under the next version, and replaces `state`. */
  saveState(nextState: TripState): Promise<void>;
}

async function lockTripRow(connection: Queryable, tripId: string): Promise<TripHead | undefined> {
  const query = { name: 'lock-trip', text: `${HEAD_SQL} FOR NO KEY UPDATE`, values: [tripId] };
  const head = (await connection.query<TripHead>(query)).rows.at(0);
  if (head) {
    return head;
  }
  // There is no row to lock yet, so an advisory lock serialises concurrent creations.
  await connection.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [tripId]);
  return (await connection.query<TripHead>(query)).rows.at(0);
}

/** The only way to read a whole trip or to write any of its records. */
@Injectable()
export class TripStore {
  /** Of concurrent reads of one trip, the first loads it and the others find it cached. */
  private readonly readQueue = new KeyedQueue();

  constructor(
    private readonly database: DatabaseService,
    private readonly cache: TripStateCache,
  ) {}

  /** Returns every record, private ones included; an empty state if no trip has this id. */
  async readState(tripId: string): Promise<TripState> {
    const { pool } = this.database;
    const head = (await pool.query<TripHead>(HEAD_SQL, [tripId])).rows.at(0);
    const entry = head
      ? await this.readQueue.runTask(tripId, () => this.cache.loadState(pool, tripId, head))
      : UNKNOWN_TRIP;
    return entry.state;
  }

  /** Runs `work` in a transaction that holds the trip's lock. */
  runWithLock<Result>(
    tripId: string,
    work: (trip: LockedTrip) => Promise<Result>,
  ): Promise<Result> {
    return this.database.runInTransaction(async (transaction) =>
      work(await this.lockTrip(transaction, tripId)),
    );
  }

  /** Call this once per trip in `transaction`, and in order of id when locking several trips. */
  async lockTrip(transaction: Transaction, tripId: string): Promise<LockedTrip> {
    const { client } = transaction;
    const head = await lockTripRow(client, tripId);
    let entry = head ? await this.cache.loadState(client, tripId, head) : UNKNOWN_TRIP;
    const trip: LockedTrip = {
      id: tripId,
      state: entry.state,
      transaction,
      saveState: async (nextState) => {
        const stampedState = stampVisibility(entry.state, nextState, new Date().toISOString());
        entry = await writeRecords(client, entry, stampedState);
        trip.state = stampedState;
        transaction.runAfterCommit(() => this.cache.storeState(tripId, entry));
      },
    };
    return trip;
  }
}
