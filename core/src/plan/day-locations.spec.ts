import { describe, expect, it } from 'vitest';
import { buildTrip, type EventInput } from '../../test/build-trip.ts';
import { CASTLE, MADRID_AIRPORT, MADRID_HOTEL, PORTO_STATION } from '../../test/places.ts';
import { listDayLocations } from './day-locations.ts';

const DESTINATION = { lat: 38.7251, lng: -9.1498 };

function listLocations(events: EventInput[]) {
  return listDayLocations(buildTrip({ events }));
}

describe('listDayLocations', () => {
  it('puts an empty day at the destination', () => {
    expect(listLocations([])[0]).toEqual(DESTINATION);
  });

  it('puts a day at its longest visit', () => {
    const locations = listLocations([
      { place: CASTLE },
      { place: PORTO_STATION, durationMin: 180 },
    ]);

    expect(locations[0]).toMatchObject(PORTO_STATION);
  });

  it('returns to the stay after a day trip', () => {
    const locations = listLocations([{ type: 'lodging', place: MADRID_HOTEL }, { place: CASTLE }]);

    expect(locations[1]).toMatchObject(MADRID_HOTEL);
  });

  it('moves to the end of a journey on the day after it', () => {
    const locations = listLocations([{ type: 'flight', endPlace: MADRID_AIRPORT }]);

    expect(locations).toMatchObject([DESTINATION, MADRID_AIRPORT, MADRID_AIRPORT]);
  });
});
