import { describe, expect, it } from 'vitest';
import { buildTrip } from '../../test/build-trip.ts';
import { LISBON_HOTEL, NEW_YORK_FLIGHT, TOKYO_FLIGHT } from '../../test/places.ts';
import { buildAgenda, summarizeAgenda } from '../../test/today-summary.ts';
import { buildTodayView } from './today-view.ts';
import { hasCertainlyEnded } from './trip-end.ts';

const HOTEL = { type: 'lodging', title: 'Hotel', place: LISBON_HOTEL, durationMin: 0 } as const;

describe('phases', () => {
  it('counts the days until the trip starts', () => {
    const view = buildTodayView(buildTrip(), Date.parse('2027-05-22T09:00Z'));

    expect(view).toMatchObject({ phase: 'before', daysUntilStart: 12 });
  });

  it.each([
    ['2027-06-02T23:59+01:00', 'before'],
    ['2027-06-03T00:00+01:00', 'during'],
    ['2027-06-05T23:59+01:00', 'during'],
    ['2027-06-06T00:00+01:00', 'after'],
  ])('is at %s %s the trip', (now, phase) => {
    expect(buildTodayView(buildTrip(), Date.parse(now)).phase).toBe(phase);
  });

  it('does not take a trip as certainly ended during its latest possible event', () => {
    const events = [
      { dayIndex: 2, type: 'transport', startTime: '23:59', durationMin: 1_440, extraDayCount: 60 },
    ];
    const plan = buildTrip({ timezone: 'Etc/GMT+12', events });

    expect(hasCertainlyEnded(plan, plan.days[2].events[0].endInstant!)).toBe(false);
  });
});

describe('one day', () => {
  it.each([
    ['09:00', 'untimed'],
    ['14:00', 'earlier'],
  ])('lists an untimed check-out at %s as %s', (time, listName) => {
    const plan = buildTrip({ events: [{ type: 'lodging' }] });

    const view = buildTodayView(plan, Date.parse(`2027-06-04T${time}+01:00`));

    expect(view).toMatchObject({ untimed: [], earlier: [], [listName]: [{ kind: 'check_out' }] });
  });

  it('divides the events around the present', () => {
    const events = ['09:00', '12:00', '15:00', '19:00', null].map((startTime) => ({
      startTime,
      title: startTime ?? 'Postcards',
    }));

    expect(summarizeAgenda({ events }, '2027-06-03T12:30+01:00')).toMatchObject({
      earlier: ['09:00'],
      current: ['12:00'],
      next: '15:00',
      later: ['19:00'],
      untimed: ['Postcards'],
    });
  });

  it('lists overlapping current events with the latest first', () => {
    const events = [
      { title: 'Festival', startTime: '10:00', durationMin: 600 },
      { title: 'Lunch', startTime: '12:00' },
    ];

    expect(summarizeAgenda({ events }, '2027-06-03T12:30+01:00').current).toEqual([
      'Lunch',
      'Festival',
    ]);
  });

  it('keeps an event without a duration current just after its start', () => {
    const events = [{ title: 'Ferry', startTime: '12:00', durationMin: 0 }];

    expect(summarizeAgenda({ events }, '2027-06-03T12:10+01:00').current).toEqual(['Ferry']);
  });

  it("takes tomorrow's first event as the next once the day is done", () => {
    const events = [{ startTime: '10:00' }, { dayIndex: 1, startTime: '08:00' }];

    expect(buildAgenda({ events }, '2027-06-03T21:00+01:00').next?.date).toBe('2027-06-04');
  });
});

describe('stays', () => {
  it("numbers tonight's stay", () => {
    const { tonight } = buildAgenda({ events: [{ ...HOTEL, nightCount: 2 }] }, '2027-06-04T12:00Z');

    expect(tonight).toMatchObject({ nightNumber: 2, event: { title: 'Hotel' } });
  });

  it.each([
    ['01:00', 'Hotel'],
    ['09:00', 'Hostel'],
  ])('at %s on the day of a move, has tonight in the %s', (time, expected) => {
    const events = [HOTEL, { ...HOTEL, title: 'Hostel', dayIndex: 1 }];

    expect(summarizeAgenda({ events }, `2027-06-04T${time}+01:00`).tonight).toBe(expected);
  });

  it('holds a check-in back until the flight that leads to it has landed', () => {
    const flight = { type: 'flight', title: 'Flight', startTime: '18:00' } as const;
    const events = [{ ...HOTEL, startTime: '15:00' }, flight];

    expect(summarizeAgenda({ events }, '2027-06-03T16:00+01:00')).toMatchObject({
      next: 'Flight',
      later: ['Hotel'],
    });
  });

  it("ignores a stay's duration", () => {
    const events = [{ ...HOTEL, startTime: '15:00', durationMin: 1_200 }];

    expect(summarizeAgenda({ events }, '2027-06-03T19:00+01:00').current).toEqual([]);
  });

  it('puts a check-out among the events by its time', () => {
    const events = [
      { ...HOTEL, booking: { checkOutTime: '2027-06-04T10:00:00.000Z' } },
      { title: 'Breakfast', dayIndex: 1, startTime: '09:00' },
    ];

    expect(summarizeAgenda({ events }, '2027-06-04T08:00+01:00')).toMatchObject({
      next: 'Breakfast',
      later: ['Hotel'],
    });
  });
});

describe('across zones', () => {
  const outboundTrip = { startDate: '2027-06-02', events: [NEW_YORK_FLIGHT] };
  const { title } = NEW_YORK_FLIGHT;

  it.each([
    ['2027-06-02T21:00-04:00', { dayIndex: 0, next: title }],
    ['2027-06-03T02:00-04:00', { dayIndex: 1, current: [title], earlier: [] }],
    ['2027-06-03T10:00+01:00', { dayIndex: 1, current: [], earlier: [title] }],
    ['2027-06-04T00:30+01:00', { dayIndex: 2 }],
  ])('follows an overnight flight at %s', (now, expected) => {
    expect(summarizeAgenda(outboundTrip, now)).toMatchObject(expected);
  });

  it('lasts until the flight home lands after the last day', () => {
    const events = [{ ...NEW_YORK_FLIGHT, dayIndex: 2 }];

    expect(summarizeAgenda({ events }, '2027-06-06T09:00+01:00')).toMatchObject({
      date: '2027-06-06',
      current: [title],
    });
  });

  it("puts tomorrow's flight over the date line before today's dinner beyond it", () => {
    const trip = {
      startDate: '2027-04-20',
      timezone: 'America/Los_Angeles',
      events: [
        { title: 'Sushi', startTime: '12:00', startTimezone: 'Asia/Tokyo' },
        { title: 'Tacos', startTime: '21:00' },
        { ...TOKYO_FLIGHT, dayIndex: 1 },
      ],
    };

    expect(summarizeAgenda(trip, '2027-04-20T20:00+09:00')).toMatchObject({
      next: TOKYO_FLIGHT.title,
      later: ['Tacos'],
    });
  });

  it('does not return to the countdown after landing on the day before the trip', () => {
    const trip = { startDate: '2027-04-21', events: [TOKYO_FLIGHT] };

    expect(summarizeAgenda(trip, '2027-04-20T19:00-07:00').earlier).toEqual([TOKYO_FLIGHT.title]);
  });
});
