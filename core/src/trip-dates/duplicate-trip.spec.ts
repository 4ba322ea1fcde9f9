import { describe, expect, it } from 'vitest';
import { buildTripState, commitOps, COMPANION } from '../../test/build-trip.ts';
import {
  ADD_COMMENT,
  CASTLE_ID,
  DELETE_CASTLE,
  PLACE_ID,
  STATE,
  TRIP_ID,
} from '../../test/merge-fixture.ts';
import { CASTLE, LISBON_AIRPORT, PORTO_STATION, TOWER } from '../../test/places.ts';
import {
  buildCreateOp,
  buildDayTimelines,
  buildDuplicateTripOps,
  buildUpdateOps,
  compareByCreation,
  createId,
  createSortedIds,
  EMPTY_TRIP_STATE,
  ENTITIES,
  findConfirmedBooking,
  findReturnEvent,
  getTripPlan,
  listPlanEvents,
  type Op,
  type TripState,
} from '../index.ts';

/** Returns the copy that `COMPANION` makes of `state`, with `ops` applied, from 28 February 2028. */
function duplicateTrip(state: TripState, ops: Op[] = []) {
  const copy = { tripId: createId(), title: 'Lisbon again', startDate: '2028-02-28' };
  const copyOps = buildDuplicateTripOps(commitOps(state, ops).state, copy);
  return commitOps(EMPTY_TRIP_STATE, copyOps, { author: COMPANION }).state;
}

describe('buildDuplicateTripOps', () => {
  it('puts each event on the same day of the new dates, at the same local time', () => {
    expect(listPlanEvents(getTripPlan(duplicateTrip(STATE)))).toMatchObject([
      { title: 'Castle', date: '2028-02-28', startTime: '10:00', place: { name: 'Place' } },
      { title: 'Beach', date: '2028-03-01' },
    ]);
  });

  it('copies no booking, expense, comment, photo, vote or named traveller', () => {
    const copy = duplicateTrip(STATE, [
      ADD_COMMENT,
      buildCreateOp(STATE, 'expense', createId(), { amountMinor: 900 }),
      buildCreateOp(STATE, 'photo', createId(), {}),
      buildCreateOp(STATE, 'placeVote', createId(), { placeId: PLACE_ID }),
      buildCreateOp(STATE, 'namedTraveller', createId(), { name: 'Kim' }),
    ]);

    const entities = ENTITIES.filter((entity) => copy[entity].size > 0);

    expect(entities).toEqual(['trip', 'place', 'day', 'event', 'tripMember']);
  });

  it('leaves out a confirmation code that a title repeats', () => {
    const state = buildTripState({
      events: [{ title: 'Flight K7Q-2XP', booking: { confirmationCode: 'K7Q2XP' } }],
    });

    expect([...duplicateTrip(state).event.values()]).toMatchObject([{ title: 'Flight …' }]);
  });

  it('belongs to whoever made it, without a budget limit', () => {
    const copy = duplicateTrip(buildTripState({ budgetLimitMinor: 50_000 }));

    expect(getTripPlan(copy)).toMatchObject({ ownerId: COMPANION.id, budgetLimitMinor: null });
  });

  it('shares no id with the original', () => {
    const copy = duplicateTrip(STATE);

    const sharedIds = ENTITIES.flatMap((entity) =>
      [...copy[entity].keys()].filter((id) => STATE[entity].has(id)),
    );

    expect(sharedIds).toEqual([]);
  });

  it("copies a saved place, and not a deleted event's place", () => {
    const savePlace = buildCreateOp(STATE, 'place', createId(), { ...TOWER, savedByUser: true });

    const copy = duplicateTrip(STATE, [DELETE_CASTLE, savePlace]);

    expect([...copy.place.values()]).toMatchObject([{ name: 'Tower', savedByUser: true }]);
  });

  it("keeps a day's destination and note", () => {
    const [dayId] = STATE.day.keys();
    const ops = buildUpdateOps(STATE, 'day', dayId, { destinationPlaceId: PLACE_ID, note: 'Rest' });

    const [day] = getTripPlan(duplicateTrip(STATE, ops)).days;

    expect(day).toMatchObject({ destination: { name: 'Place' }, note: 'Rest' });
  });

  it("keeps a leg's override", () => {
    const state = buildTripState({ events: [{ place: CASTLE }, { place: TOWER }] });
    const [originPlaceId, destinationPlaceId] = state.place.keys();
    const [, eventId] = state.event.keys();
    const legOverrides = [
      { originPlaceId, destinationPlaceId, mode: 'walk' as const, minutes: 99 },
    ];

    const copy = duplicateTrip(state, buildUpdateOps(state, 'event', eventId, { legOverrides }));

    expect(buildDayTimelines(getTripPlan(copy))[0].entries[1].travel?.minutes).toBe(99);
  });

  describe('a hire car', () => {
    const booking = { confirmationCode: 'ABC123', checkOutTime: '2027-06-05T10:00:00.000Z' };
    const state = buildTripState({
      events: [{ type: 'transport', place: LISBON_AIRPORT, endPlace: PORTO_STATION, booking }],
    });
    const [car] = listPlanEvents(getTripPlan(duplicateTrip(state)));

    it('is returned on the same day of the trip, at the same place and local time', () => {
      expect(findReturnEvent(car)).toMatchObject({
        date: '2028-03-01',
        startTime: '11:00',
        place: { name: PORTO_STATION.name },
      });
    });

    it('is not booked', () => {
      expect(findConfirmedBooking(car)).toBeNull();
    });
  });

  it.each(['packingItem', 'personalPackingItem'] as const)(
    'copies each %s in order, unpacked',
    (entity) => {
      const texts = ['Hat', 'Socks', 'Charger', 'Towel'];
      const ops = createSortedIds(texts.length).map((id, index) =>
        buildCreateOp(STATE, entity, id, { text: texts[index], checked: true }),
      );

      const items = [...duplicateTrip(STATE, ops)[entity].values()].sort(compareByCreation);

      expect(items).toMatchObject(texts.map((text) => ({ text, checked: false })));
    },
  );

  it('reopens a to-do, unassigned, as many days before the start', () => {
    const fields = { text: 'Visa', isDone: true, dueDate: '2027-06-01', assigneeMemberId: TRIP_ID };

    const copy = duplicateTrip(STATE, [buildCreateOp(STATE, 'todo', createId(), fields)]);

    expect([...copy.todo.values()]).toMatchObject([
      { text: 'Visa', isDone: false, dueDate: '2028-02-26', assigneeMemberId: null },
    ]);
  });

  it('copies no to-do that an event suggested', () => {
    const op = buildCreateOp(STATE, 'todo', createId(), { text: 'Cancel', eventId: CASTLE_ID });

    expect(duplicateTrip(STATE, [op]).todo.size).toBe(0);
  });
});
