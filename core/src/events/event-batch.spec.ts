import { describe, expect, it } from 'vitest';
import { buildTripState, commitOps } from '../../test/build-trip.ts';
import { CASTLE } from '../../test/places.ts';
import { buildPlanAfter, summarizeDay } from '../../test/plan-summary.ts';
import { createId } from '../create-id.ts';
import { getTripPlan, listPlanEvents } from '../plan/index.ts';
import { EventBatch } from './event-batch.ts';
import { buildAddEventOps, buildDeleteEventOps } from './event-ops.ts';

const state = buildTripState({ dayCount: 40 });
const { days } = getTripPlan(state);
const dayId = days[0].id;
const bookedEvent = { id: createId(), dayId, title: 'Tour', booking: { confirmationCode: 'ABC' } };

describe('EventBatch', () => {
  it('orders each addition among the earlier ones', () => {
    const ops = new EventBatch(state)
      .addEvent({ dayId, title: 'B', startTime: '15:00' })
      .addEvent({ dayId, title: 'C' })
      .addEvent({ dayId, title: 'A', startTime: '09:00' })
      .buildOps();

    expect(summarizeDay(buildPlanAfter(state, ops).days[0])).toEqual(['09:00 A', '15:00 B', 'C']);
  });

  it('creates a place once for all events that use it', () => {
    const event = { dayId, title: 'Castle', place: CASTLE };

    const ops = new EventBatch(state).addEvent(event).addEvent(event).buildOps();

    expect(ops.map(({ entity }) => entity)).toEqual(['place', 'event', 'event']);
  });

  it('keeps a separate code for each leg of a flight', () => {
    const leg = { dayId, type: 'flight', title: 'Leg' } as const;
    const ops = new EventBatch(state)
      .addEvent({ ...leg, startTime: '08:00', booking: { confirmationCode: 'AAA111' } })
      .addEvent({ ...leg, startTime: '13:00', booking: { confirmationCode: 'BBB222' } })
      .buildOps();

    const { events } = buildPlanAfter(state, ops).days[0];

    expect(events.map(({ booking }) => booking?.confirmationCode)).toEqual(['AAA111', 'BBB222']);
  });

  it('folds an update into the creation of its event', () => {
    const ops = new EventBatch(state)
      .addEvent(bookedEvent)
      .updateEvent(bookedEvent.id, { title: 'Walk', booking: null })
      .buildOps();

    expect(ops).toMatchObject([{ op: 'create', after: { title: 'Walk' } }]);
  });

  it('writes nothing for an event that it adds and deletes', () => {
    const batch = new EventBatch(state)
      .addEvent({ ...bookedEvent, place: CASTLE })
      .deleteEvent(bookedEvent.id);

    expect(batch.buildOps()).toEqual([]);
  });

  it('skips an addition whose id is live', () => {
    const nextState = commitOps(state, buildAddEventOps(state, bookedEvent)).state;

    expect(new EventBatch(nextState).addEvent(bookedEvent).buildOps()).toEqual([]);
  });

  it('makes one booking when two devices add the same event', () => {
    const nextState = commitOps(state, buildAddEventOps(state, bookedEvent)).state;

    expect(commitOps(nextState, buildAddEventOps(state, bookedEvent)).state.booking.size).toBe(1);
  });

  it('replaces the hidden booking of a deleted event that is added again', () => {
    const addedState = commitOps(state, buildAddEventOps(state, bookedEvent)).state;
    const deletedState = commitOps(
      addedState,
      buildDeleteEventOps(addedState, bookedEvent.id),
    ).state;

    const ops = buildAddEventOps(deletedState, { ...bookedEvent, booking: { seat: '2A' } });

    expect(buildPlanAfter(deletedState, ops).days[0].events[0].booking).toMatchObject({
      confirmationCode: '',
      seat: '2A',
    });
  });

  it('fits 400 additions with their places in one change set', () => {
    const batch = new EventBatch(state);
    for (let index = 0; index < 400; index++) {
      batch.addEvent({
        dayId: days[index % 40].id,
        title: 'Stop',
        place: { ...CASTLE, providerPlaceId: `test:${index}` },
      });
    }

    expect(listPlanEvents(buildPlanAfter(state, batch.buildOps()))).toHaveLength(400);
  });

  it('rejects an update of an unknown event', () => {
    expect(() => new EventBatch(state).updateEvent(createId(), {})).toThrow(RangeError);
  });
});
