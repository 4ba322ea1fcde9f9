import { buildCreateOp, buildDeleteOp, buildUpdateOps, createId, findTrip } from '@daybyday/core';
import { buildTripOps } from '@daybyday/core/test/build-trip';
import supertest from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';
import { DatabaseService } from '../src/database/database.service.ts';
import { TripStore } from '../src/trips/trip-store.ts';
import { startTestServer } from './support/test-server.ts';
import {
  buildChangeSet,
  createTrip,
  pullState,
  pushChangeSets,
  pushOps,
} from './support/test-trips.ts';

const server = await startTestServer();
const secondServer = await startTestServer();
const owner = await server.createUser();
afterAll(() => Promise.all([server.stopServer(), secondServer.stopServer()]));

describe('trip storage', () => {
  it('reads every entity back exactly as it was merged', async () => {
    const eventId = createId();
    const { tripId, state } = await createTrip(owner, {
      interests: ['food', 'a,"b"'],
      events: [
        {
          id: eventId,
          title: `<b>O'Neill's</b> \\ 🐟`,
          startTime: '09:05',
          place: { lat: 38.12345678901234, openingHours: { mon: 'closed' } },
          booking: { checkInTime: '2027-06-03T15:00:00+01:00', bookedDate: '2027-06-03' },
        },
      ],
    });
    await pushOps(owner, tripId, [
      buildCreateOp(state, 'packingItem', createId(), { text: 'Hat' }),
      buildCreateOp(state, 'expense', createId(), {
        amountMinor: 999_999_999_999,
        exchangeRate: 1e-7,
        splitMemberIds: [tripId],
        splitMethod: 'exact',
        splitWeights: [{ id: tripId, weight: 999_999_999_999 }],
      }),
      buildCreateOp(state, 'namedTraveller', createId(), {
        name: 'Robin',
        claimedByMemberId: tripId,
      }),
      buildCreateOp(state, 'photo', createId(), {}),
      buildCreateOp(state, 'comment', createId(), { eventId, text: 'Yes' }),
      buildCreateOp(state, 'attachment', createId(), { eventId }),
    ]).expect(200);

    const mergedState = await server.application.get(TripStore).readState(tripId);
    const storedState = await pullState(owner, tripId);

    expect(storedState).toEqual({
      ...mergedState,
      trip: new Map([[tripId, { ...findTrip(mergedState), version: 2 }]]),
    });
  });

  it('sees an edit that another process stored after the trip was cached', async () => {
    const { tripId, state } = await createTrip(owner);
    const secondStore = secondServer.application.get(TripStore);
    await secondStore.readState(tripId);

    await pushOps(owner, tripId, buildUpdateOps(state, 'trip', tripId, { title: 'Porto' }));

    expect(findTrip(await secondStore.readState(tripId)).title).toBe('Porto');
  });

  it('merges with an edit that another process stored after the trip was cached', async () => {
    const eventId = createId();
    const { tripId, state } = await createTrip(owner, { events: [{ id: eventId }] });
    const secondHttp = supertest
      .agent(secondServer.url)
      .auth(owner.accessToken, { type: 'bearer' });
    await pushOps(
      { ...owner, http: secondHttp },
      tripId,
      buildUpdateOps(state, 'event', eventId, { note: 'Go early' }),
    );

    await pushOps(owner, tripId, buildUpdateOps(state, 'event', eventId, { title: 'Tram' }));

    expect((await pullState(owner, tripId)).event.get(eventId)).toMatchObject({
      title: 'Tram',
      note: 'Go early',
    });
  });

  it('creates a trip once when the request arrives several times concurrently', async () => {
    const { tripId, ops } = buildTripOps();
    const changeSet = buildChangeSet(tripId, ops);

    await Promise.all([1, 2, 3, 4].map(() => pushChangeSets(owner, [changeSet]).expect(200)));

    expect((await owner.http.get(`/trips/${tripId}`)).body.version).toBe(1);
  });

  it('gives each of several concurrent edits its own version', async () => {
    const { tripId, state } = await createTrip(owner);
    const itemNames = ['Hat', 'Map', 'Pen', 'Tea', 'Key'];

    await Promise.all(
      itemNames.map((text) =>
        pushOps(owner, tripId, [buildCreateOp(state, 'packingItem', createId(), { text })]),
      ),
    );

    const { body } = await owner.http.get(`/trips/${tripId}?sinceVersion=5`);
    expect([body.version, body.records.packingItem.length]).toEqual([6, 1]);
  });

  it('keeps no text of a deleted trip', async () => {
    const { tripId, state } = await createTrip(owner, { title: 'Surprise party' });

    await pushOps(owner, tripId, [buildDeleteOp(state, 'trip', tripId)]).expect(200);

    const { rows } = await server.application
      .get(DatabaseService)
      .pool.query(
        'SELECT trips::text FROM trips WHERE id = $1 UNION SELECT change_sets::text FROM change_sets WHERE trip_id = $1',
        [tripId],
      );
    expect(JSON.stringify(rows)).not.toContain('Surprise party');
  });
});
