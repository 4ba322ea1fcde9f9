import {
  buildDeleteOp,
  buildUpdateOps,
  MAX_NOTE_LENGTH,
  MAX_TRIP_BYTES,
  upsertRecords,
  createId,
} from '@daybyday/core';
import { afterAll, describe, expect, it } from 'vitest';
import { DatabaseService } from '../../src/database/database.service.ts';
import { TripStore } from '../../src/trips/trip-store.ts';
import { startTestServer } from '../support/test-server.ts';
import { buildChangeSet, createTrip, pushChangeSets, pushOps } from '../support/test-trips.ts';

/** JSON escapes each character as six bytes. */
const LARGEST_NOTE = '\u0001'.repeat(MAX_NOTE_LENGTH);
const FULL_TRIP_EVENT_COUNT = Math.ceil(MAX_TRIP_BYTES / (6 * MAX_NOTE_LENGTH));

const server = await startTestServer();
const user = await server.createUser();
afterAll(server.stopServer);

/** Stores the events directly, as version 1 could. */
async function createTripWithEvents(eventCount: number, note = LARGEST_NOTE) {
  const { tripId, state } = await createTrip(user, { events: [{ note }] });
  const [event] = state.event.values();
  const copies = Array.from({ length: eventCount - 1 }, () => ({ ...event, id: createId() }));
  await server.application
    .get(TripStore)
    .runWithLock(tripId, (trip) => trip.saveState(upsertRecords(trip.state, { event: copies })));
  return { tripId, state, eventId: event.id };
}

describe('a full trip', () => {
  it('rejects a set that makes it larger', async () => {
    const { tripId } = await createTripWithEvents(FULL_TRIP_EVENT_COUNT);
    const op = { op: 'create', entity: 'packingItem', id: createId(), after: { text: 'Hat' } };

    const { body } = await pushOps(user, tripId, [op]);

    expect(body.results).toMatchObject([{ status: 'rejected', errorCode: 'too_many_records' }]);
  });

  it.each([
    ['a shorter note', (state, eventId) => buildUpdateOps(state, 'event', eventId, { note: '' })],
    ['a deletion', (state, eventId) => [buildDeleteOp(state, 'event', eventId)]],
  ])('accepts %s', async (_name, buildOps) => {
    const { tripId, state, eventId } = await createTripWithEvents(FULL_TRIP_EVENT_COUNT + 5);

    const { body } = await pushOps(user, tripId, buildOps(state, eventId));

    expect(body.results).toMatchObject([{ status: 'applied' }]);
  });
});

describe('small edits to a large record', () => {
  it("are rejected once their copies for Undo exceed a trip's size in one request", async () => {
    const { tripId, state, eventId } = await createTripWithEvents(1);
    const changeSets = Array.from({ length: 300 }, (_, index) =>
      buildChangeSet(tripId, buildUpdateOps(state, 'event', eventId, { title: `Edit ${index}` })),
    );

    const { body } = await pushChangeSets(user, changeSets);

    expect([body.results[250].status, body.results[299].status]).toEqual(['applied', 'rejected']);
  });
});

describe('a trip that version 1 stored', () => {
  it('can be pulled although it is above the size limit', async () => {
    const { tripId } = await createTripWithEvents(400);

    const { body } = await user.http.get(`/trips/${tripId}`);

    expect(body.records.event).toHaveLength(400);
  });

  it('gets 413 above 100 MB, instead of ending the process', async () => {
    const { tripId } = await createTripWithEvents(1_700, '');
    const { pool } = server.application.get(DatabaseService);
    await pool.query('UPDATE events SET note = $1 WHERE trip_id = $2', [LARGEST_NOTE, tripId]);

    const { body } = await user.http.get(`/trips/${tripId}`);

    expect(body).toMatchObject({ statusCode: 413, errorCode: 'too_large' });
  });
});
