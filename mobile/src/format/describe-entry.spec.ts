import { buildDayTimelines } from '@daybyday/core';
import { buildTrip } from '@daybyday/core/test/build-trip';
import { NEW_YORK_FLIGHT, TOKYO_FLIGHT } from '@daybyday/core/test/places';
import { createFakePlatform } from '../../test/fakes';
import { createFormatters } from '.';
import { describeEntry } from './describe-entry';

const formatters = createFormatters(createFakePlatform().device.getRegionalSettings());
const MARKET = { name: 'Time Out Market', address: 'Av. 24 de Julho' };

/** Returns the text of `event` on each day of a Lisbon trip on which it appears. */
function describeEvent(event) {
  const plan = buildTrip({ events: [event] });
  return buildDayTimelines(plan)
    .flatMap(({ entries }) => entries)
    .map((entry) => describeEntry(entry, plan.timezone, formatters));
}

describe('describeEntry', () => {
  it("names an event's place", () => {
    expect(describeEvent({ title: 'Lunch', place: MARKET })[0].subtitle).toBe('Time Out Market');
  });

  it('gives the address when the title names the place', () => {
    const [text] = describeEvent({ title: 'Lunch at Time Out Market', place: MARKET });

    expect(text.subtitle).toBe('Av. 24 de Julho');
  });

  it("gives a flight's airport codes and its landing on the next day", () => {
    const [text] = describeEvent({
      ...NEW_YORK_FLIGHT,
      place: { providerPlaceId: 'airport:JFK' },
      endPlace: { providerPlaceId: 'airport:LIS', timezone: 'Europe/Lisbon' },
    });

    expect(text.subtitle).toBe('JFK → LIS · lands 10:00\u00a0+1');
  });

  it("leaves out a train's stations when the title names them", () => {
    const [text] = describeEvent({
      type: 'transport',
      title: 'Rossio to Sintra',
      startTime: '09:00',
      durationMin: 40,
      place: { name: 'Rossio' },
      endPlace: { name: 'Sintra' },
    });

    expect(text.subtitle).toBe('Arrives 09:40');
  });

  it('marks a landing on the previous day', () => {
    expect(describeEvent(TOKYO_FLIGHT)[0].subtitle).toBe('Lands 18:30\u00a0−1');
  });

  it('describes a stay on each of its days', () => {
    const texts = describeEvent({ type: 'lodging', nightCount: 2 });

    expect(texts.map((text) => text.subtitle)).toEqual([
      'Check in · 2 nights',
      'Night 2 of 2',
      'Check out',
    ]);
  });

  it("labels a time that is not on the trip's clock", () => {
    const [text] = describeEvent({ startTime: '10:00', startTimezone: 'Europe/Madrid' });

    expect(text.zoneLabel).toBe('Madrid time');
  });

  it("does not label another zone that has the trip's clock", () => {
    const [text] = describeEvent({ startTime: '10:00', startTimezone: 'Europe/London' });

    expect(text.zoneLabel).toBe('');
  });

  it('labels both ends of a journey that changes the clock', () => {
    expect(describeEvent(NEW_YORK_FLIGHT)[0].zoneLabel).toBe('New York time → Lisbon time');
  });

  it('labels an arrival with the zone where it lands', () => {
    const [arrival] = describeEvent({ ...TOKYO_FLIGHT, dayIndex: 1 });

    expect(arrival.zoneLabel).toBe('Los Angeles time');
  });

  it("gives a booking's code and seat", () => {
    const [text] = describeEvent({ booking: { confirmationCode: 'K7Q2XM', seat: '14C' } });

    expect(text).toMatchObject({ bookingLabel: 'K7Q2XM · 14C', bookedDateWarning: '' });
  });

  it('flags a booking that is for another date', () => {
    const [text] = describeEvent({ booking: { bookedDate: '2027-06-10' } });

    expect(text.bookedDateWarning).toBe('Booked for 10 Jun');
  });
});
