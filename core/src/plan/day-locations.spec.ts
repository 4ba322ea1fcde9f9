import { describe, expect, it } from 'vitest';
import { buildTrip, type EventInput } from '../../test/build-trip.ts';
import {
  CASTLE,
  LISBON_AIRPORT,
  LISBON_HOTEL,
  MADRID_AIRPORT,
  MADRID_HOTEL,
  PORTO_STATION,
} from '../../test/places.ts';
import { isSameRegion } from '../travel/index.ts';

const DESTINATION = { lat: 38.7251, lng: -9.1498 };

function listLocations(events: EventInput[]) {
  return buildTrip({ events }).dayLocations.map(({ main }) => getCoordinates(main!));
}

function getCoordinates({ lat, lng }: { lat: number; lng: number }) {
  return { lat, lng };
}

describe('the main location of a day', () => {
  it('puts an empty day at the destination', () => {
    expect(listLocations([])[0]).toEqual(DESTINATION);
  });

  it('puts a day at its longest visit', () => {
    const locations = listLocations([
      { place: CASTLE },
      { place: PORTO_STATION, durationMin: 180 },
    ]);

    expect(locations[0]).toEqual(getCoordinates(PORTO_STATION));
  });

  it('returns to the stay after a day trip', () => {
    const locations = listLocations([{ type: 'lodging', place: MADRID_HOTEL }, { place: CASTLE }]);

    expect(locations[1]).toEqual(getCoordinates(MADRID_HOTEL));
  });

  it.each([
    ['07:00', PORTO_STATION],
    ['19:00', DESTINATION],
  ])('is where most of the day is spent around a train at %s', (startTime, expectedPlace) => {
    const train = { place: CASTLE, endPlace: PORTO_STATION, startTime, durationMin: 170 };

    const locations = listLocations([{ type: 'transport', dayIndex: 1, ...train }]);

    expect(locations[1]).toEqual(getCoordinates(expectedPlace));
  });
});

const HOME_AIRPORT = { name: 'Heathrow', lat: 51.47, lng: -0.45 };

function buildFlight(dayIndex: number, place: EventInput['place'], endPlace: EventInput['place']) {
  return { type: 'flight', dayIndex, startTime: '13:00', place, endPlace } as const;
}

function listCities(events: EventInput[]) {
  return buildTrip({ dayCount: 5, events }).dayLocations.map(({ regions }) =>
    regions.map((region) => (isSameRegion(region, CASTLE) ? 'Lisbon' : 'Madrid')).join('+'),
  );
}

describe('the regions of a day', () => {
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

  it('is empty before the flight out or after the flight home', () => {
    const flights = [
      buildFlight(1, HOME_AIRPORT, LISBON_AIRPORT),
      buildFlight(2, LISBON_AIRPORT, HOME_AIRPORT),
    ];

    expect(listCities(flights)).toEqual(['', 'Lisbon', 'Lisbon', '', '']);
  });
});
