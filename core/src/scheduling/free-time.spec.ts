import { expect, it } from 'vitest';
import { buildTrip } from '../../test/build-trip.ts';
import { buildGazetteerPlace } from '../../test/gazetteer-places.ts';
import {
  buildDailyHours,
  CATHEDRAL,
  LISBON_AIRPORT,
  MADRID_AIRPORT,
  TOWER,
} from '../../test/places.ts';
import { convertToInstant } from '../time/index.ts';
import { buildTodayView } from '../today/index.ts';
import { findFreeTimeOffer } from './free-time.ts';

/** The traveller visits the cathedral from 09:00 to 10:00 on the second day. */
function findOffer({
  places = [buildGazetteerPlace('Castle')],
  time = '10:00',
  events = [],
  savedKeys = [],
}) {
  const dayEvents = [{ place: CATHEDRAL, startTime: '09:00' }, ...events];
  const plan = buildTrip({ events: dayEvents.map((event) => ({ dayIndex: 1, ...event })) });
  const now = convertToInstant('2027-06-04', time, 'Europe/Lisbon');
  const agenda = buildTodayView(plan, now);
  return findFreeTimeOffer(plan, { agenda, now, places, savedKeys: new Set(savedKeys) });
}

it('starts a visit after the walk from the last stop', () => {
  expect(findOffer({ time: '10:30' })).toMatchObject({
    originName: 'Cathedral',
    visits: [{ event: { title: 'Castle', startTime: '10:40' } }],
  });
});

it('ends the free time when the traveller must leave for the next event', () => {
  expect(findOffer({ events: [{ place: TOWER, startTime: '14:00' }] }).endTime).toBe('13:26');
});

it('ranks a saved place above a more popular one', () => {
  const places = [buildGazetteerPlace('Castle', { popularity: 95 }), buildGazetteerPlace('Chapel')];

  expect(findOffer({ places, savedKeys: ['test:Chapel'] }).visits[0].place.name).toBe('Chapel');
});

it.each([
  ['opens later', { openingHours: buildDailyHours('11:00-18:00') }],
  ['closes during the visit', { openingHours: buildDailyHours('08:00-10:30') }],
  ['has unknown hours', { openingHours: null }],
  ['must be booked', { tags: ['book_ahead'] }],
  ['is far away', TOWER],
  ['is already planned', { id: CATHEDRAL.providerPlaceId }],
  ['is a restaurant outside meal times', { category: 'restaurant' }],
])('leaves out a place that %s', (_, fields) => {
  expect(findOffer({ places: [buildGazetteerPlace('Castle', fields)] })).toBeNull();
});

it('leaves out a place that is planned under its name alone', () => {
  expect(findOffer({ events: [{ title: 'castle', dayIndex: 2 }] })).toBeNull();
});

it.each([
  ['during an event', { time: '09:30' }],
  ['at night', { time: '05:00' }],
  ['less than an hour before an event', { events: [{ startTime: '10:55' }] }],
  [
    'when it is time to go to the airport',
    {
      events: [
        { type: 'flight', place: LISBON_AIRPORT, endPlace: MADRID_AIRPORT, startTime: '12:45' },
      ],
    },
  ],
])('offers nothing %s', (_, options) => {
  expect(findOffer(options)).toBeNull();
});
