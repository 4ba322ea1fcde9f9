import { buildTrip, type EventInput, type TripInput } from '@daybyday/core/test/build-trip';
import ICAL from 'ical.js';
import { describe, expect, it } from 'vitest';
import { renderCalendarFeed } from './calendar-feed.ts';

function renderFeed(input: TripInput) {
  return renderCalendarFeed(buildTrip(input), Date.parse('2027-05-01T00:00:00Z'));
}

/** Returns the properties of `event` in the feed of a Lisbon trip, by name. */
function parseEvent(event: EventInput, tripInput: TripInput = {}) {
  const [, , [[, properties]]] = ICAL.parse(renderFeed({ ...tripInput, events: [event] }));
  return Object.fromEntries(properties.map(([name, , , value]) => [name, value]));
}

describe('renderCalendarFeed', () => {
  it.each([
    ['2027-03-27', '2027-03-27T10:00:00Z'],
    ['2027-03-28', '2027-03-28T09:00:00Z'],
  ])('starts 10:00 in Lisbon on %s at %s', (startDate, dtstart) => {
    expect(parseEvent({ startTime: '10:00' }, { startDate })).toMatchObject({ dtstart });
  });

  it('gives the instants and both local times of a flight across the date line', () => {
    const event = parseEvent({
      type: 'flight',
      startTime: '17:00',
      durationMin: 600,
      startTimezone: 'Asia/Tokyo',
      endTimezone: 'America/Los_Angeles',
    });

    expect(event).toMatchObject({
      dtstart: '2027-06-03T08:00:00Z',
      dtend: '2027-06-03T18:00:00Z',
      description:
        'Departs: Thu 3 Jun, 17:00, Tokyo time\nArrives: Thu 3 Jun, 11:00, Los Angeles time',
    });
  });

  it('shows a stay on each date from check-in to check-out, without blocking them', () => {
    expect(parseEvent({ type: 'lodging', startTime: '15:00', nightCount: 2 })).toMatchObject({
      dtstart: '2027-06-03',
      dtend: '2027-06-06',
      transp: 'TRANSPARENT',
    });
  });

  it('shows an untimed event on its date', () => {
    expect(parseEvent({ dayIndex: 1 })).toMatchObject({
      dtstart: '2027-06-04',
      dtend: '2027-06-05',
    });
  });

  it('gives no end to an event without a duration', () => {
    expect(parseEvent({ startTime: '10:00', durationMin: 0 })).not.toHaveProperty('dtend');
  });

  it("keeps a title's punctuation and emoji", () => {
    const title = `Fish, chips; C:\\new <b> ${'🐟'.repeat(40)}`;

    expect(parseEvent({ title }).summary).toBe(title);
  });

  it.each(['\r\n', '\r', '\n'])('starts no line at a %j in a text', (lineBreak) => {
    const text = `Lunch${lineBreak}BEGIN:VEVENT`;

    const feed = renderFeed({ title: text, events: [{ title: text, place: { name: text } }] });

    expect(feed.match(/^BEGIN:VEVENT/gm)).toHaveLength(1);
  });

  it('puts no markup in a description', () => {
    const { description } = parseEvent({ type: 'transport', endPlace: { name: '<b>Porto' } });

    expect(description).toContain('To: ‹b›Porto');
  });

  it('folds lines at 75 bytes', () => {
    const lines = renderFeed({ events: [{ title: '京'.repeat(120) }] }).split('\r\n');

    expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
  });
});
