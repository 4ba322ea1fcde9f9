import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { migrateDatabase } from '../../src/database/migrate-database.ts';
import { TripStore, type LockedTrip } from '../../src/trips/trip-store.ts';
import { createTestDatabase, getDatabaseUrl } from '../support/test-database.ts';
import { startTestServer } from '../support/test-server.ts';
import { createTrip, pushChangeSets } from '../support/test-trips.ts';
import { blockPush, holdTripLock, runSql } from './support/database-locks.ts';
import { buildItemEdit, pullItemTexts, pushItem } from './support/packing-edits.ts';

const UNAVAILABLE_BODY = {
  statusCode: 503,
  errorCode: 'service_unavailable',
  message: 'The database is unavailable',
};

const database = await createTestDatabase();
const databaseName = new URL(database.url).pathname.slice(1);
await migrateDatabase(database.url);
afterAll(database.dropDatabase);

async function startServerWithTrip(environment = {}) {
  const server = await startTestServer({
    environment: { DATABASE_URL: database.url, ...environment },
  });
  onTestFinished(server.stopServer);
  const user = await server.createUser();
  const { tripId } = await createTrip(user);
  return { server, user, tripId };
}

function terminateConnections(condition = 'true') {
  return runSql(
    getDatabaseUrl('postgres'),
    `SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity
     WHERE datname = '${databaseName}' AND backend_type = 'client backend' AND ${condition}`,
  );
}

function allowConnections(isAllowed: boolean) {
  const sql = `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAllowed}`;
  return runSql(getDatabaseUrl('postgres'), sql);
}

async function runDuringOutage<Result>(work: () => PromiseLike<Result>) {
  await allowConnections(false);
  try {
    await terminateConnections();
    return await work();
  } finally {
    await allowConnections(true);
  }
}

describe('a connection that is dropped during a sync', () => {
  it('gives 503, and the retry applies', async () => {
    const { user, tripId } = await startServerWithTrip();
    const edit = buildItemEdit(tripId, 'Hat');
    const { outcome, unblockPush } = await blockPush(database.url, pushChangeSets(user, [edit]));

    await terminateConnections("wait_event_type = 'Lock'");
    await unblockPush();
    await pushChangeSets(user, [edit]).expect(200);

    expect(await outcome).toMatchObject({ body: UNAVAILABLE_BODY });
    expect(await pullItemTexts(user, tripId)).toEqual(['Hat']);
  });
});

describe('a database outage', () => {
  it.each(['/health', '/trips', '/users/me'])('gives 503 for GET %s', async (path) => {
    const { user } = await startServerWithTrip();

    const response = await runDuringOutage(() => user.http.get(path));

    expect(response.body).toEqual(UNAVAILABLE_BODY);
  });

  it('needs no restart, and loses no acknowledged edit', async () => {
    const { user, tripId } = await startServerWithTrip();
    await pushItem(user, tripId, 'Before').expect(200);

    await runDuringOutage(() => pushItem(user, tripId, 'During').expect(503));
    await pushItem(user, tripId, 'After').expect(200);

    expect(await pullItemTexts(user, tripId)).toEqual(['After', 'Before']);
  });
});

describe("a trip's lock", () => {
  it('that is never released gives 503, and frees the pool for other trips', async () => {
    const { user, tripId } = await startServerWithTrip({
      DATABASE_POOL_SIZE: '1',
      DATABASE_LOCK_TIMEOUT_MS: '100',
    });
    const { tripId: otherTripId } = await createTrip(user);
    await holdTripLock(database.url, tripId);

    const responses = await Promise.all(
      [tripId, tripId, otherTripId].map((id) => pushItem(user, id, 'Hat')),
    );

    expect(responses.map(({ status }) => status)).toEqual([503, 503, 200]);
  });

  it.each([
    [
      'between statements',
      ({ transaction }: LockedTrip) =>
        new Promise((resolve) => transaction.client.once('end', () => resolve(undefined))),
    ],
    [
      'in a statement',
      ({ transaction }: LockedTrip) => transaction.client.query('SELECT pg_sleep(3600)'),
    ],
  ])('is taken from a holder that is stuck %s', async (_name, blockTransaction) => {
    const { user, tripId } = await startServerWithTrip({ DATABASE_LOCK_TIMEOUT_MS: '30000' });
    const { application, stopServer } = await startTestServer({
      environment: { DATABASE_URL: database.url, DATABASE_TIMEOUT_MS: '2000' },
    });
    onTestFinished(stopServer);
    let push;

    const stuckTransaction = application.get(TripStore).runWithLock(tripId, async (trip) => {
      push = Promise.resolve(pushItem(user, tripId, 'Hat'));
      await blockTransaction(trip);
    });

    await expect(stuckTransaction).rejects.toThrow();
    expect(await push).toMatchObject({ status: 200 });
  });
});
