import {
  buildCreateOp,
  buildDeleteOp,
  buildUpdateOps,
  createId,
  type Fields,
  type Op,
  type TripState,
} from '../src/index.ts';
import { buildTripState, commitOps, COMPANION } from './build-trip.ts';

export const EARLIER_TIME = '2027-05-03T12:00:00.000Z';
export const LATER_TIME = '2027-05-03T12:05:00.000Z';

/** Three days. "Castle", on the first, has a place and a booking; "Beach", on the last, has neither. */
export const STATE = buildTripState({
  events: [
    { title: 'Castle', startTime: '10:00', place: {}, booking: { confirmationCode: 'ABC123' } },
    { title: 'Beach', dayIndex: 2 },
  ],
});
export const [TRIP_ID] = STATE.trip.keys();
export const DAY_IDS = [...STATE.day.keys()];
export const [CASTLE_ID, BEACH_ID] = STATE.event.keys();
export const [PLACE_ID] = STATE.place.keys();
export const [BOOKING_ID] = STATE.booking.keys();
export const COMMENT_ID = createId();
export const ATTACHMENT_ID = createId();

export const DELETE_CASTLE = buildDeleteOp(STATE, 'event', CASTLE_ID);
export const ADD_COMMENT = buildCreateOp(STATE, 'comment', COMMENT_ID, {
  eventId: CASTLE_ID,
  text: 'Go early',
});
export const REMOVE_LAST_DAY = [
  ...buildUpdateOps(STATE, 'trip', TRIP_ID, { endDate: '2027-06-04' }),
  buildDeleteOp(STATE, 'event', BEACH_ID),
  buildDeleteOp(STATE, 'day', DAY_IDS[2]),
];

export function buildCastleEdit(values: Partial<Fields<'event'>>, state = STATE) {
  return buildUpdateOps(state, 'event', CASTLE_ID, values);
}

/** Returns the state after `COMPANION` commits `ops`. */
export function applyCompanionOps(ops: Op[], state: TripState = STATE, time = EARLIER_TIME) {
  return commitOps(state, ops, { author: COMPANION, time }).state;
}
