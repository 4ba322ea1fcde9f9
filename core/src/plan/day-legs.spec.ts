import { describe, expect, it } from 'vitest';
import { buildTrip, type EventInput, type TripInput } from '../../test/build-trip.ts';
import { CASTLE, LISBON_AIRPORT, LISBON_HOTEL, TOWER } from '../../test/places.ts';
import { buildDayTimelines } from './day-timeline.ts';

const STAY: EventInput = { type: 'lodging', title: 'Hotel', place: LISBON_HOTEL };
const FLIGHT: EventInput = { type: 'flight', title: 'Flight', place: LISBON_AIRPORT };

function buildSecondDay(stay: EventInput, dayEvents: EventInput[], trip?: TripInput) {
  const events = [stay, ...dayEvents.map((event) => ({ ...event, dayIndex: 1 }))];
  return buildDayTimelines(buildTrip({ ...trip, events }))[1];
}

describe("a day's legs", () => {
  it('start from the last known place', () => {
    const { entries } = buildSecondDay(STAY, [{ place: CASTLE }, {}, { place: TOWER }]);

    expect(entries.at(-1)?.travel).toMatchObject({ minutes: 34, origin: { name: 'Castle' } });
  });

  it('add up the driving from the stay and back to it', () => {
    const stay = { ...STAY, nightCount: 2, place: CASTLE };

    expect(buildSecondDay(stay, [{ place: TOWER }], { travelMode: 'car' }).drivingMinutes).toBe(32);
  });

  it('have no driving without a car', () => {
    expect(buildSecondDay(STAY, [{ place: TOWER }]).drivingMinutes).toBe(0);
  });
});

describe('a check-out until 11:00', () => {
  it.each<[string, EventInput[], string[]]>([
    [
      'is in time for a 10:00 flight',
      [{ ...FLIGHT, startTime: '10:00' }],
      ['07:27 Hotel', '10:00 Flight'],
    ],
    [
      'stays before an evening flight',
      [{ ...FLIGHT, startTime: '19:00' }],
      ['11:00 Hotel', '19:00 Flight'],
    ],
    [
      'follows breakfast',
      [{ title: 'Breakfast', startTime: '08:00' }],
      ['08:00 Breakfast', '11:00 Hotel'],
    ],
    [
      'precedes a visit across town',
      [{ title: 'Tower', startTime: '09:00', place: TOWER }],
      ['08:28 Hotel', '09:00 Tower'],
    ],
    [
      'has no time before a flight just after midnight',
      [{ ...FLIGHT, startTime: '01:00' }],
      ['null Hotel', '01:00 Flight'],
    ],
  ])('%s', (_, events, expectedRows) => {
    const stay = { ...STAY, booking: { checkOutTime: '2027-06-04T11:00:00+01:00' } };

    const { entries } = buildSecondDay(stay, events);

    expect(entries.map(({ time, event }) => `${time} ${event.title}`)).toEqual(expectedRows);
  });
});
