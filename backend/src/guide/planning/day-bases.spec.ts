import { isSameRegion } from '@daybyday/core';
import { buildTrip, type EventInput } from '@daybyday/core/test/build-trip';
import {
  CASTLE,
  LISBON_AIRPORT,
  LISBON_HOTEL,
  MADRID_AIRPORT,
  MADRID_HOTEL,
} from '@daybyday/core/test/places';
import { describe, expect, it } from 'vitest';
import { listDayBases } from './day-bases.ts';

const HOME_AIRPORT = { name: 'Heathrow', lat: 51.47, lng: -0.45 };

function buildFlight(dayIndex: number, place: EventInput['place'], endPlace: EventInput['place']) {
  return { type: 'flight', dayIndex, startTime: '13:00', place, endPlace } as const;
}

function listCities(events: EventInput[]) {
  return listDayBases(buildTrip({ dayCount: 5, events }), CASTLE).map((bases) =>
    bases.map((base) => (isSameRegion(base, CASTLE) ? 'Lisbon' : 'Madrid')).join('+'),
  );
}

describe('listDayBases', () => {
  it('is the destination without bookings', () => {
    expect(listCities([])).toEqual(Array(5).fill('Lisbon'));
  });

  it('follows the lodging', () => {
    const stays: EventInput[] = [
      { type: 'lodging', place: LISBON_HOTEL, nightCount: 2 },
      { type: 'lodging', place: MADRID_HOTEL, nightCount: 2, dayIndex: 2 },
    ];

    expect(listCities(stays)).toEqual(['Lisbon', 'Lisbon', 'Madrid', 'Madrid', 'Madrid']);
  });

  it('splits the day of an onward flight, also without any lodging', () => {
    const cities = listCities([buildFlight(2, LISBON_AIRPORT, MADRID_AIRPORT)]);

    expect(cities).toEqual(['Lisbon', 'Lisbon', 'Lisbon+Madrid', 'Madrid', 'Madrid']);
  });

  it('has no base before the flight out or after the flight home', () => {
    const flights = [
      buildFlight(1, HOME_AIRPORT, LISBON_AIRPORT),
      buildFlight(2, LISBON_AIRPORT, HOME_AIRPORT),
    ];

    expect(listCities(flights)).toEqual(['', 'Lisbon', 'Lisbon', '', '']);
  });
});
