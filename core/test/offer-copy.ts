import { createId, ENTITIES, recoverTrip, upsertRecords } from '../src/index.ts';
import { COMPANION, OWNER } from './build-trip.ts';
import { STATE, TRIP_ID } from './merge-fixture.ts';

const MEMBER_ID = createId();

export function offerCopy(state, copy, author = OWNER, context = {}) {
  const records = Object.fromEntries(
    ENTITIES.map((entity) => [entity, [...copy[entity].values()]]),
  );
  const request = { tripId: TRIP_ID, databaseEpoch: '', version: 9, isLastBatch: true, records };
  return recoverTrip(state, request, {
    author,
    serverTime: '2027-06-01T00:00:00.000Z',
    isSuperseded: false,
    ...context,
  });
}

export function setCompanion(values = {}, state = STATE) {
  const member = {
    ...STATE.tripMember.get(TRIP_ID),
    id: MEMBER_ID,
    userId: COMPANION.id,
    role: 'editor',
  };
  return upsertRecords(state, { tripMember: [{ ...member, ...values }] });
}
