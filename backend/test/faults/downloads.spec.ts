import { MAX_NOTE_LENGTH } from '@daybyday/core';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { DatabaseService } from '../../src/database/database.service.ts';
import { LargeReadQueue } from '../../src/trips/large-read-queue.ts';
import { TripStore } from '../../src/trips/trip-store.ts';
import { startTestServer, type TestUser } from '../support/test-server.ts';
import { createMember, createTrip } from '../support/test-trips.ts';

/** 60 events with this note are 3.6 MB of JSON, with characters of one and of three bytes. */
const NOTE = `東京${'\u0001'.repeat(MAX_NOTE_LENGTH - 2)}`;

const server = await startTestServer();
afterAll(server.stopServer);

const { tripId } = await createTrip(await server.createUser(), {
  events: Array(60).fill({ note: NOTE }),
});
const largeReadQueue = server.application.get(LargeReadQueue);
const DOWNLOADS = [
  ['pull', `/trips/${tripId}`, 20],
  ['JSON export', '/users/me/export', 3],
  ['ZIP export', '/users/me/archive', 3],
] as const;

/** Returns the function that lets the queue continue. */
function blockLargeReads(): () => void {
  let unblock;
  const promise = new Promise((resolve) => (unblock = resolve));
  void largeReadQueue.runTask('another user', () => promise);
  onTestFinished(() => unblock());
  return unblock;
}

/** Each promise resolves with the headers, and leaves the body unread. */
function startDownloads(user: TestUser, path: string, downloadCount: number) {
  const controller = new AbortController();
  const cancelDownloads = () => controller.abort();
  onTestFinished(cancelDownloads);
  const headers = { Authorization: `Bearer ${user.accessToken}`, 'Accept-Encoding': 'identity' };
  const responses = Array.from({ length: downloadCount }, () =>
    fetch(server.url + path, { headers, signal: controller.signal }),
  );
  return { responses, cancelDownloads };
}

describe.each(DOWNLOADS)('a %s of a large trip', (_name, path, maxCount) => {
  it(`is refused while ${maxCount} others of the account are in progress`, async () => {
    const user = await createMember(server, tripId, 'viewer');
    const unblock = blockLargeReads();

    const { responses } = startDownloads(user, path, maxCount + 1);
    await Promise.race(responses);
    unblock();

    const statuses = (await Promise.all(responses)).map(({ status }) => status);
    expect(statuses.sort()).toEqual([...Array(maxCount).fill(200), 429]);
  });

  it('frees its slot when it is cancelled', async () => {
    const user = await createMember(server, tripId, 'viewer');
    const { responses, cancelDownloads } = startDownloads(user, path, maxCount);
    await Promise.all(responses);

    cancelDownloads();

    await vi.waitFor(() => user.http.get(path).expect(200), { timeout: 30_000 });
  });
});

describe('a pull', () => {
  it('of a large trip has every note whole', async () => {
    const user = await createMember(server, tripId, 'viewer');

    const { body } = await user.http.get(`/trips/${tripId}`);

    expect(body.records.event.map(({ note }) => note)).toEqual(Array(60).fill(NOTE));
  });

  it('of a small trip does not wait for large ones', async () => {
    const user = await server.createUser();
    const smallTrip = await createTrip(user);
    blockLargeReads();

    const response = await user.http.get(`/trips/${smallTrip.tripId}`);

    expect(response.status).toBe(200);
  });
});

it('loads an uncached trip once for concurrent reads', async () => {
  const { application, stopServer } = await startTestServer();
  onTestFinished(stopServer);
  const query = vi.spyOn(application.get(DatabaseService).pool, 'query');

  await Promise.all(Array.from({ length: 5 }, () => application.get(TripStore).readState(tripId)));

  expect(query.mock.calls.filter(([{ name }]) => name === 'read-records')).toHaveLength(1);
});
