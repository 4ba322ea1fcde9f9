import { describe, expect, it } from 'vitest';
import { buildTrip } from '../../test/build-trip.ts';
import { openEventForm } from '../../test/event-form.ts';
import {
  buildDayTimelines,
  buildTodayView,
  checkTrip,
  createEventFormSchema,
  getArrivalDateChanges,
  getArrivalTimeChanges,
  getTotalMinutes,
  planVisit,
} from '../index.ts';

const CHICAGO = {
  providerPlaceId: 'test:chicago',
  name: 'Union Station',
  lat: 41.8786,
  lng: -87.6403,
  timezone: 'America/Chicago',
};
const EMERYVILLE = {
  providerPlaceId: 'test:emeryville',
  name: 'Emeryville',
  lat: 37.8405,
  lng: -122.2917,
  timezone: 'America/Los_Angeles',
};
const DEPARTURE = {
  type: 'transport',
  title: 'California Zephyr',
  startTime: '14:00',
  startTimezone: CHICAGO.timezone,
  place: CHICAGO,
  endPlace: EMERYVILLE,
};
const TRAIN = { ...DEPARTURE, durationMin: 250, extraDayCount: 2 };
const TRIP = {
  startDate: '2027-06-03',
  dayCount: 3,
  timezone: CHICAGO.timezone,
  destinationLat: CHICAGO.lat,
  destinationLng: CHICAGO.lng,
};

describe('a journey of several days', () => {
  it('takes its length from the arrival date', () => {
    const form = openEventForm(DEPARTURE, TRIP);

    const event = form.saveChanges({
      ...getArrivalDateChanges(form, '2027-06-05'),
      arrivalTime: '16:10',
    });

    expect(getTotalMinutes(event)).toBe(52 * 60 + 10);
  });

  it.each([
    [null, 'journey_too_fast'],
    [-1, 'arrival_before_departure'],
  ])('is refused with an arrival day offset of %s', (arrivalDayOffset, code) => {
    const form = openEventForm(DEPARTURE, TRIP);

    const { error } = createEventFormSchema(form).safeParse({
      ...form.values,
      arrivalTime: '16:10',
      arrivalDayOffset,
    });

    expect(error.issues).toMatchObject([{ params: { code } }]);
  });

  it('keeps its arrival date when the arrival time is corrected', () => {
    const form = openEventForm(TRAIN, TRIP);

    const event = form.saveChanges(getArrivalTimeChanges(form, '17:00'));

    expect(getTotalMinutes(event)).toBe(53 * 60);
  });

  it('covers its nights', () => {
    expect(checkTrip(buildTrip({ ...TRIP, events: [TRAIN] }))).toEqual([]);
  });

  it('does not overlap with a meal on board', () => {
    const dinner = { type: 'meal', dayIndex: 1, startTime: '19:00', durationMin: 60 };

    expect(checkTrip(buildTrip({ ...TRIP, events: [TRAIN, dinner] }))).toEqual([]);
  });

  it('has an entry on each of its days', () => {
    const timelines = buildDayTimelines(buildTrip({ ...TRIP, events: [TRAIN] }));

    expect(timelines.flatMap(({ entries }) => entries)).toMatchObject([
      { kind: 'event' },
      { kind: 'on_board' },
      { kind: 'arrival', time: '16:10' },
    ]);
  });

  it('moves the traveller on the day of its arrival', () => {
    const { dayLocations } = buildTrip({ ...TRIP, dayCount: 4, events: [TRAIN] });

    expect(dayLocations.findIndex(({ end }) => end.lat === EMERYVILLE.lat)).toBe(2);
  });

  it('is still the current entry on the morning of its arrival', () => {
    const view = buildTodayView(
      buildTrip({ ...TRIP, events: [TRAIN] }),
      Date.parse('2027-06-05T15:00Z'),
    );

    expect(view.current).toMatchObject([{ event: { title: TRAIN.title } }]);
  });

  it('leaves no time for a visit before its arrival', () => {
    const plan = buildTrip({ ...TRIP, dayCount: 5, events: [TRAIN] });

    const startTimes = [1, 2].map(
      (dayIndex) => planVisit(plan, plan.days[dayIndex], EMERYVILLE, 0).event.startTime,
    );

    expect(startTimes).toEqual([undefined, '16:20']);
  });
});
