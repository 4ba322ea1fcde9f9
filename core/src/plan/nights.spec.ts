import { describe, expect, it } from 'vitest';
import { buildTrip, type EventInput } from '../../test/build-trip.ts';
import { NEW_YORK_FLIGHT, TOKYO_FLIGHT } from '../../test/places.ts';
import { listCoveredNightOffsets } from './nights.ts';

describe('listCoveredNightOffsets', () => {
  it.each<[string, EventInput, number[]]>([
    ['one night for a stay by default', { type: 'lodging' }, [0]],
    ['each night of a longer stay', { type: 'lodging', nightCount: 3 }, [0, 1, 2]],
    ['the night of an overnight flight', NEW_YORK_FLIGHT, [0]],
    [
      'the night before a bus that leaves after midnight',
      { type: 'transport', startTime: '00:30', durationMin: 360 },
      [-1],
    ],
    [
      'both nights of a flight that skips a date',
      {
        type: 'flight',
        startTime: '22:30',
        durationMin: 900,
        startTimezone: 'America/Los_Angeles',
        endTimezone: 'Australia/Sydney',
      },
      [0, 1],
    ],
    ['no night for a flight that lands on the evening before', TOKYO_FLIGHT, []],
    [
      'no night for a train that arrives at 03:00',
      { type: 'transport', startTime: '22:00', durationMin: 300 },
      [],
    ],
    ['no night for a party', { startTime: '22:00', durationMin: 480 }, []],
    ['no night for an untimed flight', { type: 'flight', durationMin: 1_440 }, []],
  ])('returns %s', (_, event, expectedOffsets) => {
    const trip = buildTrip({ events: [event] });

    expect(listCoveredNightOffsets(trip.days[0].events[0])).toEqual(expectedOffsets);
  });
});
