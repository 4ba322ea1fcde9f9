import { buildTrip, type EventInput, type TripInput } from '@daybyday/core/test/build-trip';
import { NEW_YORK_FLIGHT } from '@daybyday/core/test/places';
import { createFakePlatform } from '../../test/fakes';
import { createFormatters } from '../format';
import { buildCalendarEntry } from './calendar-entry';
import { renderItineraryHtml } from './itinerary-html';

const formatters = createFormatters(createFakePlatform().device.getRegionalSettings());
const ANCHORAGE_EVENT = { title: 'Cruise', startTime: '21:00', startTimezone: 'America/Anchorage' };

/** Returns the document's body without its tags. */
function renderText(input: TripInput) {
  const [, body] = renderItineraryHtml(buildTrip(input), formatters).split('<body>');
  return body.replace(/(<[^>]+>|\s)+/g, ' ');
}

function buildEntry(event: EventInput, startDate = '2027-06-03') {
  return buildCalendarEntry(
    buildTrip({ startDate, events: [event] }).days[0].events[0],
    formatters,
  );
}

describe('the PDF', () => {
  it("lists restaurant and tour bookings with their codes, in the plan's order", () => {
    const events = [
      {
        type: 'meal',
        title: 'Dinner',
        startTime: '20:00',
        booking: { confirmationCode: 'TABLE7' },
      },
      { title: 'Tour', startTime: '10:00', booking: { confirmationCode: 'TOUR42' } },
    ];

    expect(renderText({ events })).toMatch(/10:00.*Tour TOUR42.*20:00.*Dinner TABLE7/);
  });

  it('has the address, the seat and the note', () => {
    const place = { name: 'Coliseu', address: 'Rua das Portas 96' };

    expect(
      renderText({ events: [{ place, booking: { seat: 'F12' }, note: 'No bags' }] }),
    ).toContain('Coliseu, Rua das Portas 96 Seat: F12 No bags');
  });

  it("prints an event on its own zone's date and clock", () => {
    expect(renderText({ startDate: '2027-06-20', events: [ANCHORAGE_EVENT] })).toContain(
      '20 June 2027 21:00 1 h Cruise Anchorage time',
    );
  });

  it('shows an overnight flight again on the day that it lands', () => {
    expect(renderText({ startDate: '2027-06-02', events: [NEW_YORK_FLIGHT] })).toContain(
      '3 June 2027 10:00 New York to Lisbon Lands',
    );
  });

  it('escapes every text that a user typed', () => {
    const text = '<b>Fish & chips</b>';
    const place = { name: text, address: text };
    const booking = { provider: text, confirmationCode: text, seat: text };
    const events = ['meal', 'flight', 'lodging'].map((type) => ({
      type,
      title: text,
      note: text,
      place,
      endPlace: place,
      booking,
    }));
    const plan = buildTrip({ title: text, destination: `${text}!`, events });
    const days = plan.days.map((day) => ({ ...day, note: text }));

    const html = renderItineraryHtml({ ...plan, days }, formatters);

    expect(html).toContain('&lt;b&gt;Fish &amp; chips&lt;/b&gt;');
    expect(html).not.toContain('<b>');
  });
});

describe('a calendar entry', () => {
  it("has the event's instant and zone", () => {
    expect(buildEntry(ANCHORAGE_EVENT, '2027-06-20').period).toEqual({
      isAllDay: false,
      startInstant: Date.parse('2027-06-21T05:00Z'),
      endInstant: Date.parse('2027-06-21T06:00Z'),
      timezone: 'America/Anchorage',
    });
  });

  it.each([
    ['an untimed event', {}, '2027-06-03'],
    [
      'a stay, until its check-out',
      { type: 'lodging', startTime: '15:00', nightCount: 2 },
      '2027-06-05',
    ],
  ])('lasts all day for %s', (_, event, lastDate) => {
    expect(buildEntry(event).period).toEqual({ isAllDay: true, firstDate: '2027-06-03', lastDate });
  });

  it("holds a flight's local times and booking in its notes", () => {
    const { notes } = buildEntry({
      ...NEW_YORK_FLIGHT,
      booking: { confirmationCode: 'K7Q2XM', seat: '14A' },
    });

    expect(notes.split('\n')).toEqual([
      'Departs: Thu 3 Jun, 22:00, New York time',
      'Arrives: Fri 4 Jun, 10:00, Lisbon time',
      'To: Lisbon airport',
      'Confirmation code: K7Q2XM',
      'Seat: 14A',
    ]);
  });
});

describe('a journey of several days', () => {
  const ferry = {
    type: 'transport',
    title: 'Ferry',
    startTime: '14:00',
    durationMin: 130,
    extraDayCount: 2,
  };

  it('is on each of its days in the PDF', () => {
    expect(renderText({ events: [ferry] })).toMatch(
      /50 h 10 min Ferry.*Day 2.*On board.*Day 3.*16:10 Ferry Arrives/,
    );
  });

  it('ends at its arrival in the calendar', () => {
    expect(buildEntry(ferry).period.endInstant).toBe(Date.parse('2027-06-05T15:10Z'));
  });
});

describe('a hire car', () => {
  const booking = { confirmationCode: 'CAR7', checkOutTime: '2027-06-05T15:00:00.000Z' };
  const car = { type: 'transport', title: 'Car', startTime: '10:00', durationMin: 0, booking };

  it('has its return and its code on its last day in the PDF', () => {
    expect(renderText({ events: [car] })).toMatch(/Day 3.*16:00 Car Return CAR7/);
  });

  it('covers all its days in the calendar', () => {
    expect(buildEntry(car).period).toMatchObject({ isAllDay: true, lastDate: '2027-06-05' });
  });
});
