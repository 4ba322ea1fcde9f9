import { describe, expect, it } from 'vitest';
import { buildTrip, type EventInput } from '../../test/build-trip.ts';
import {
  buildDailyHours,
  CASTLE,
  CATHEDRAL,
  LISBON_AIRPORT,
  LISBON_STATION,
  MADRID_AIRPORT,
  MADRID_HOTEL,
  NEW_YORK_FLIGHT,
  PORTO_STATION,
  TOWER,
} from '../../test/places.ts';
import { convertEventToStop } from './event-stop.ts';
import { scheduleDay, type DaySchedule } from './schedule-day.ts';
import type { Stop } from './stop.ts';

function buildStop(id: string, fields: Partial<Stop> = {}): Stop {
  return { id, durationMin: 60, place: CASTLE, ...fields };
}

function summarizeSchedule({ scheduled }: DaySchedule) {
  return scheduled.map(({ stop, startTime }) => `${startTime} ${stop.id}`);
}

function findStartTime(events: EventInput[], dayIndex: number, fields?: Partial<Stop>) {
  const { scheduled } = scheduleDay(buildTrip({ events }), dayIndex, [buildStop('stop', fields)]);
  return scheduled.at(0)?.startTime;
}

describe('scheduleDay', () => {
  it('visits places along a line without backtracking', () => {
    const stops = [3, 1, 4, 2].map((step) =>
      buildStop(`stop${step}`, { place: { lat: CASTLE.lat + step * 0.004, lng: CASTLE.lng } }),
    );
    const trip = buildTrip({ events: [{ type: 'lodging', place: CASTLE }] });

    expect(summarizeSchedule(scheduleDay(trip, 1, stops))).toEqual([
      '09:10 stop1',
      '10:20 stop2',
      '11:30 stop3',
      '12:40 stop4',
    ]);
  });

  it('puts meals in their windows and the sights between them', () => {
    const stops = [
      buildStop('dinner', { meal: 'dinner', place: null }),
      buildStop('lunch', { meal: 'lunch', place: null }),
      buildStop('castle', { durationMin: 180 }),
      buildStop('tower', { durationMin: 180, place: TOWER }),
    ];

    expect(summarizeSchedule(scheduleDay(buildTrip(), 1, stops))).toEqual([
      '09:00 castle',
      '12:00 lunch',
      '13:35 tower',
      '19:00 dinner',
    ]);
  });

  it('waits for a period in which the place is open for the whole visit', () => {
    const place = { ...CASTLE, openingHours: buildDailyHours('09:00-09:45,15:00-19:00') };

    expect(
      summarizeSchedule(scheduleDay(buildTrip(), 0, [buildStop('castle', { place })])),
    ).toEqual(['15:00 castle']);
  });

  it('reports a place that is closed', () => {
    const stop = buildStop('castle', { place: { ...CASTLE, openingHours: { thu: 'closed' } } });

    expect(scheduleDay(buildTrip(), 0, [stop]).unscheduled).toEqual([{ stop, reason: 'closed' }]);
  });

  it('leaves out the later stops beyond the pace limit', () => {
    const trip = buildTrip({ pace: 'relaxed', events: [{ durationMin: 330 }] });

    expect(
      scheduleDay(trip, 0, [buildStop('first'), buildStop('second')]).unscheduled,
    ).toMatchObject([{ stop: { id: 'second' }, reason: 'pace_limit' }]);
  });

  it('stays within the given start and end', () => {
    const schedule = scheduleDay(buildTrip(), 0, [buildStop('first'), buildStop('second')], {
      earliestStart: '11:00',
      latestEnd: '12:30',
    });

    expect(schedule).toMatchObject({
      scheduled: [{ startTime: '11:00' }],
      unscheduled: [{ reason: 'no_free_time' }],
    });
  });

  it('leaves time to go back to the lodging', () => {
    const trip = buildTrip({ events: [{ type: 'lodging', place: TOWER }] });

    expect(scheduleDay(trip, 0, [buildStop('castle')], { latestEnd: '10:30' }).scheduled).toEqual(
      [],
    );
  });

  it('reads an end before the start as past midnight', () => {
    const stop = buildStop('club', { earliestStart: '23:00', durationMin: 120 });

    expect(summarizeSchedule(scheduleDay(buildTrip(), 0, [stop], { latestEnd: '02:00' }))).toEqual([
      '23:00 club',
    ]);
  });

  it('times a meal without a place in the zone of the other stops', () => {
    const stops = [
      buildStop('lunch', { meal: 'lunch', place: null }),
      buildStop('plaza', { place: MADRID_HOTEL }),
    ];

    expect(scheduleDay(buildTrip(), 1, stops).scheduled[1]).toMatchObject({
      startTime: '12:00',
      timezone: 'Europe/Madrid',
    });
  });

  it('returns an empty schedule for no stops', () => {
    expect(scheduleDay(buildTrip({ events: [{ startTime: '10:00' }] }), 0, [])).toEqual({
      scheduled: [],
      unscheduled: [],
      addedTravelMinutes: 0,
    });
  });

  it('rejects a dayIndex outside the trip', () => {
    expect(() => scheduleDay(buildTrip(), 3, [])).toThrow(
      'dayIndex must be between 0 and 2, received 3',
    );
  });
});

describe('scheduleDay with one stop', () => {
  it('picks the gap that adds the least travel', () => {
    const events = [
      { startTime: '11:00', place: TOWER },
      { startTime: '13:00', place: CATHEDRAL },
    ];

    expect(findStartTime(events, 0)).toBe('14:10');
  });

  it("starts after the previous day's flight has landed, with time at the airport", () => {
    expect(findStartTime([NEW_YORK_FLIGHT], 1)).toBe('11:20');
  });

  it('finds nothing on the day that the flight to the destination departs', () => {
    expect(findStartTime([NEW_YORK_FLIGHT], 0)).toBeUndefined();
  });

  it('waits for the train that brings the traveller to the region', () => {
    const train = {
      dayIndex: 1,
      type: 'transport',
      startTime: '17:00',
      durationMin: 180,
      place: PORTO_STATION,
      endPlace: LISBON_STATION,
    } as const;

    expect(findStartTime([train], 1)).toBe('20:25');
  });

  it.each([
    ['12:35', '09:00'],
    ['12:25', undefined],
  ])('answers a flight home at %s with start time %s', (startTime, expectedTime) => {
    expect(
      findStartTime(
        [
          {
            dayIndex: 2,
            type: 'flight',
            startTime,
            place: LISBON_AIRPORT,
            endPlace: MADRID_AIRPORT,
          },
        ],
        2,
      ),
    ).toBe(expectedTime);
  });

  it("takes the first day's flight without places as the arrival", () => {
    expect(findStartTime([{ type: 'flight', startTime: '15:00' }], 0)).toBe('17:30');
  });

  it("takes the last day's flight without places as the departure", () => {
    expect(findStartTime([{ dayIndex: 2, type: 'flight', startTime: '09:00' }], 2)).toBeUndefined();
  });

  it('leaves time for a flight just after midnight', () => {
    const flight = {
      dayIndex: 2,
      type: 'flight',
      startTime: '00:15',
      place: LISBON_AIRPORT,
    } as const;

    expect(findStartTime([flight], 1, { earliestStart: '21:00' })).toBeUndefined();
  });

  it('treats the time of the event being moved as free', () => {
    const trip = buildTrip({ events: [{ startTime: '09:30', place: CASTLE }] });

    expect(
      scheduleDay(trip, 0, trip.days[0].events.map(convertEventToStop)).scheduled[0].startTime,
    ).toBe('09:00');
  });
});

describe('a day with a startLocation', () => {
  it('counts its travel from there, and not from the end of an earlier journey', () => {
    const train = { type: 'transport', startTime: '07:00', place: PORTO_STATION, endPlace: TOWER };
    const limits = { earliestStart: '12:00', startLocation: CASTLE, endLocation: CASTLE };
    const stops = [buildStop('tower', { place: TOWER })];

    const [afterTrain, withoutTrain] = [[train], []].map((events) =>
      scheduleDay(buildTrip({ events }), 0, stops, limits),
    );

    expect(afterTrain.addedTravelMinutes).toBe(withoutTrain.addedTravelMinutes);
  });
});
