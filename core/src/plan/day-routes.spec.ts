import { describe, expect, it } from 'vitest';
import { buildTrip, type EventInput } from '../../test/build-trip.ts';
import {
  CASTLE,
  LISBON_AIRPORT,
  LISBON_HOTEL,
  MADRID_AIRPORT,
  MADRID_HOTEL,
  NEW_YORK_FLIGHT,
} from '../../test/places.ts';
import { buildDayRoutes } from './day-routes.ts';

const MADRID_FLIGHT = { type: 'flight', place: MADRID_AIRPORT, endPlace: LISBON_AIRPORT } as const;

function listPlaceNames(events: EventInput[], dayIndex: number) {
  return buildDayRoutes(buildTrip({ events }))[dayIndex].points.map(({ place }) => place.name);
}

function listDistantFlags(events: EventInput[]) {
  return buildDayRoutes(buildTrip({ events }))[0].points.map((point) => point.isDistant);
}

describe('buildDayRoutes', () => {
  it('skips an event without a place', () => {
    expect(listPlaceNames([{}, { place: CASTLE }], 0)).toEqual(['Castle']);
  });

  it('ends a day at the stay that continues through it', () => {
    const stay = { type: 'lodging', nightCount: 2, place: LISBON_HOTEL } as const;

    const names = listPlaceNames([stay, { dayIndex: 1, place: CASTLE }], 1);

    expect(names).toEqual(['Castle', 'Lisbon hotel']);
  });

  it('starts the day after an overnight flight where it lands', () => {
    const flight = { ...NEW_YORK_FLIGHT, place: { name: 'JFK' } };

    expect(listPlaceNames([flight], 1)).toEqual(['Lisbon airport']);
  });

  it('marks the airport at home, and a meal there, as distant', () => {
    const flags = listDistantFlags([{ type: 'meal', place: MADRID_AIRPORT }, MADRID_FLIGHT]);

    expect(flags).toEqual([true, true, false]);
  });

  it('does not mark the airport of a city with a stay', () => {
    const stay = { type: 'lodging', dayIndex: 2, place: MADRID_HOTEL } as const;

    expect(listDistantFlags([MADRID_FLIGHT, stay])).toEqual([false, false]);
  });
});
