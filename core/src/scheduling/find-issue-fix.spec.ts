import { describe, expect, it } from 'vitest';
import { buildTripState, type EventInput } from '../../test/build-trip.ts';
import {
  buildDailyHours,
  CASTLE,
  CATHEDRAL,
  MADRID_HOTEL,
  NEW_YORK_FLIGHT,
  TOWER,
} from '../../test/places.ts';
import { getTripPlan } from '../plan/index.ts';
import { checkTrip } from '../trip-check/index.ts';
import { describeFix } from '../wording/describe-fix.ts';
import { findIssueFix } from './find-issue-fix.ts';

const CASTLE_VISIT = { title: 'Castle', startTime: '10:00', durationMin: 90, place: CASTLE };
const CATHEDRAL_VISIT = { title: 'Cathedral', startTime: '11:00', place: CATHEDRAL };
const MUSEUM_VISIT = {
  title: 'Museum',
  durationMin: 120,
  place: { ...CASTLE, openingHours: buildDailyHours('10:00-18:00') },
};

function findFirstWarningFix(events: EventInput[], now = '2027-01-01T00:00Z') {
  const state = buildTripState({ events });
  return findIssueFix(
    state,
    checkTrip(getTripPlan(state)).find(({ severity }) => severity === 'warn')!,
    Date.parse(now),
  );
}

describe('findIssueFix', () => {
  it('lists the times before and after', () => {
    expect(findFirstWarningFix([CASTLE_VISIT, CATHEDRAL_VISIT])?.moves).toMatchObject([
      {
        event: { title: 'Cathedral' },
        before: { startTime: '11:00' },
        after: { startTime: '11:40' },
      },
    ]);
  });

  it.each<[string, EventInput[], string]>([
    [
      'a travel gap',
      [CASTLE_VISIT, { title: 'Tower', startTime: '11:40', place: TOWER }],
      'Start Tower at 12:05.',
    ],
    [
      'an overlap ahead of another event',
      [CASTLE_VISIT, CATHEDRAL_VISIT, { title: 'Lunch', startTime: '12:15' }],
      'Start Cathedral at 11:40. Lunch starts later too.',
    ],
    [
      'an overlap with a later booking',
      [CASTLE_VISIT, { ...CATHEDRAL_VISIT, booking: {} }],
      'Start Castle at 09:20.',
    ],
    [
      'an overlap with an unbooked train, without delaying it',
      [CASTLE_VISIT, { type: 'transport', startTime: '11:00' }],
      'Start Castle at 09:30.',
    ],
    [
      'an overlap with a booking whose checkInTime is in 1969',
      [
        CASTLE_VISIT,
        { ...CATHEDRAL_VISIT, booking: { checkInTime: '1969-01-01T00:00:00+14:00' }, sortOrder: 0 },
      ],
      'Start Castle at 09:20.',
    ],
    [
      'an overlap with a landing',
      [NEW_YORK_FLIGHT, { ...CASTLE_VISIT, dayIndex: 1, startTime: '09:30' }],
      'Start Castle at 11:20.',
    ],
    [
      'a visit past closing time',
      [{ ...MUSEUM_VISIT, startTime: '17:00' }],
      'Start Museum at 16:00.',
    ],
    [
      'a visit before opening time',
      [{ ...MUSEUM_VISIT, startTime: '09:00' }],
      'Start Museum at 10:00.',
    ],
    [
      'a closed day',
      [{ ...CASTLE_VISIT, place: { openingHours: { thu: 'closed', fri: '10:00-18:00' } } }],
      'Move Castle to Friday at 10:00.',
    ],
    [
      'an overloaded day',
      [{ durationMin: 500 }, { title: 'Zoo', durationMin: 120 }, { durationMin: 30 }],
      'Move Zoo to Friday.',
    ],
  ])('fixes %s', (_, events, expectedSuggestion) => {
    expect(describeFix(findFirstWarningFix(events)!).suggestion).toBe(expectedSuggestion);
  });

  it.each<[string, EventInput[]]>([
    [
      'move a booked event',
      [
        { ...CASTLE_VISIT, booking: {} },
        { ...CATHEDRAL_VISIT, booking: {} },
      ],
    ],
    ['untangle 2,000 events at one time', Array(2_000).fill({ startTime: '10:00' })],
    [
      'move a flight',
      [
        { ...CASTLE_VISIT, booking: {} },
        { type: 'flight', startTime: '11:00' },
      ],
    ],
    [
      'put a visit outside opening hours',
      [
        { startTime: '10:00', durationMin: 420, booking: {} },
        { ...MUSEUM_VISIT, startTime: '15:00' },
      ],
    ],
    [
      'move a visit to a day in another city',
      [
        { ...CASTLE_VISIT, place: { openingHours: { thu: 'closed' } } },
        { dayIndex: 1, type: 'lodging', place: MADRID_HOTEL },
      ],
    ],
  ])('offers nothing that would %s', (_, events) => {
    expect(findFirstWarningFix(events)).toBeNull();
  });
});

describe('findIssueFix during the trip', () => {
  const NOW = '2027-06-05T10:30+01:00';

  it('moves nothing to yesterday', () => {
    const events = [
      { dayIndex: 2, durationMin: 550 },
      { dayIndex: 2, durationMin: 120 },
    ];

    expect(findFirstWarningFix(events, NOW)).toBeNull();
  });

  it('moves nothing to earlier today', () => {
    const events = [
      { ...CASTLE_VISIT, dayIndex: 2 },
      { ...CATHEDRAL_VISIT, dayIndex: 2, booking: {} },
    ];

    expect(findFirstWarningFix(events, NOW)?.moves[0].after.startTime).toBe('12:10');
  });

  it('moves no event that is over', () => {
    expect(findFirstWarningFix([CASTLE_VISIT, { durationMin: 550, booking: {} }], NOW)).toBeNull();
  });
});

describe('describeFix', () => {
  it('labels the fix with the new time', () => {
    expect(describeFix(findFirstWarningFix([CASTLE_VISIT, CATHEDRAL_VISIT])!).label).toBe(
      'Move to 11:40',
    );
  });
});
