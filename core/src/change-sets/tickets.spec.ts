import { describe, expect, it } from 'vitest';
import { buildTripState, commitOps } from '../../test/build-trip.ts';
import { createId } from '../create-id.ts';
import { buildCreateOp, buildDeleteOp } from './build-ops.ts';
import { listEventTickets, listLiveEventTickets } from './tickets.ts';

const [OUTBOUND_ID, RETURN_ID, LUNCH_ID, FILE_ID] = Array.from({ length: 4 }, () => createId());

/** The booking of the return flight was read from the attachment `FILE_ID`. */
function buildState(ticketEventId: string | null, deletedEventIds: string[] = []) {
  const tripState = buildTripState({
    events: [
      { id: OUTBOUND_ID },
      { id: RETURN_ID, booking: { sourceFileId: FILE_ID } },
      { id: LUNCH_ID },
    ],
  });
  const { state } = commitOps(tripState, [
    buildCreateOp(tripState, 'attachment', FILE_ID, { eventId: ticketEventId }),
  ]);
  const deleteOps = deletedEventIds.map((id) => buildDeleteOp(state, 'event', id));
  return deleteOps.length > 0 ? commitOps(state, deleteOps).state : state;
}

describe('listEventTickets', () => {
  it.each([
    ['its own event', OUTBOUND_ID, 1],
    ['an event whose booking was read from it', RETURN_ID, 1],
    ['no other event', LUNCH_ID, 0],
  ])('lists a ticket for %s', (_name, eventId, expectedCount) => {
    expect(listEventTickets(buildState(OUTBOUND_ID), eventId)).toHaveLength(expectedCount);
  });

  it("omits a booking's source file that is private", () => {
    expect(listEventTickets(buildState(null), RETURN_ID)).toEqual([]);
  });
});

describe('listLiveEventTickets', () => {
  it('lists a ticket while one of its events is live', () => {
    expect(listLiveEventTickets(buildState(OUTBOUND_ID, [OUTBOUND_ID]))).toHaveLength(1);
  });

  it('omits a ticket whose events are all deleted', () => {
    expect(listLiveEventTickets(buildState(OUTBOUND_ID, [OUTBOUND_ID, RETURN_ID]))).toEqual([]);
  });
});
