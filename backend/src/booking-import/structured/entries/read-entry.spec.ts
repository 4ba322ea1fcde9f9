import { describe, expect, it } from 'vitest';
import { joinCheckOuts } from './join-check-outs.ts';
import type { PlanEntry } from './plan-entry.ts';
import { readEntry } from './read-entry.ts';

function readTitle(title: string, entry: Partial<PlanEntry> = {}) {
  const start = { date: '2027-06-03', time: '15:00' };
  return readEntry({ title, description: '', location: '', start, end: {}, ...entry });
}

describe("an entry's type", () => {
  it.each([
    ['Casa Azul check-in', 'lodging'],
    ['Check into the Coach House', 'lodging'],
    ['Check in, drop bags', 'lodging'],
    ['Online check-in for TP 208', 'other'],
    ['Marathon check-in', 'other'],
    ['Check in for the ferry', 'other'],
    ['Novotel Tour Eiffel check-in', 'lodging'],
    ['Check out the night market', 'activity'],
    ['Breakfast and check out', 'meal'],
    ['Drinks at the hotel', 'activity'],
    ['Taxi to Hotel Azul', 'transport'],
    ['Train to the Tile Museum', 'transport'],
    ['ICE 505 Berlin - Leipzig', 'transport'],
    ['IC 522 Lisboa → Porto', 'transport'],
    ['SK 4411 Oslo to Tromsø', 'flight'],
    ['Dublin ✈️ Faro', 'flight'],
    ['Fly home', 'flight'],
    ['Walk to the castle', 'activity'],
    ['Pack for the flight', 'activity'],
    ['Boat trip on the Douro', 'activity'],
    ['OPO-LGW easyJet EZY8582', 'flight'],
  ])('of "%s" is %s', (title, expectedType) => {
    expect(readTitle(title).type).toBe(expectedType);
  });

  it.each([
    ['Lisboa → Porto', 'transport'],
    ['Last swim', 'activity'],
  ])('of "%s" stays %s when its description mentions the checkout', (title, expectedType) => {
    expect(readTitle(title, { description: 'Checkout is at 10:30.' }).type).toBe(expectedType);
  });

  it('of a route with a coach number is transport', () => {
    expect(readTitle('Veloz to Milan', { description: 'Car 5, seat 11' }).type).toBe('transport');
  });

  it('of a match is an activity, although its title has two towns and its description a bus', () => {
    const description = 'Row F, Seat 12. Take bus 750';

    expect(readTitle('Braga - Porto', { description })).toMatchObject({
      type: 'activity',
      possibleRoute: undefined,
    });
  });

  it('of a night journey is no stay when its description mentions the checkout', () => {
    const entry = { description: 'Late checkout', end: { date: '2027-06-04', time: '08:00' } };

    expect(readTitle('Nightjet Vienna - Venice', entry).type).not.toBe('lodging');
  });
});

describe("a journey's route", () => {
  it.each([
    ['✈ KL 1692 Amsterdam → New York', 'Amsterdam', 'New York'],
    ['🚆 Alfa #123 — Lisboa → Coimbra → Porto', 'Lisboa', 'Porto'],
    ['Night train EN 414 from Zurich to Zagreb', 'Zurich', 'Zagreb'],
    ['Train - Vigo - Porto', 'Vigo', 'Porto'],
    ['Bus Faro-Seville', 'Faro', 'Seville'],
    ['Train: Lisboa 09:30 → Porto 12:20, seat 41', 'Lisboa', 'Porto'],
    ['Ferry to Tallinn from Helsinki', 'Helsinki', 'Tallinn'],
    ['Drive to Aix-en-Provence', undefined, 'Aix-en-Provence'],
  ])('is read from "%s"', (title, origin, destination) => {
    const { start, end } = readTitle(title);

    expect([start.locationName, end.locationName]).toEqual([origin, destination]);
  });
});

describe("an entry's details", () => {
  it('include the coach', () => {
    expect(readTitle('Train to Porto', { description: 'Coach 5, Seat 11D' })).toMatchObject({
      coach: '5',
      seats: ['11D'],
    });
  });

  it('include a meeting point in the description', () => {
    const description = 'Meeting point: Rua Augusta 2, Lisbon\nLook for the red umbrella';

    expect(readTitle('Walking tour', { description })).toMatchObject({
      address: 'Rua Augusta 2, Lisbon',
      note: description,
    });
  });

  it("keep only the directions of a provider's long description", () => {
    const description = `Booking ref: GY4410\nMeet at the arch\n${'Terms apply.\n'.repeat(60)}`;

    expect(readTitle('Walking tour', { description }).note).toBe('Meet at the arch');
  });

  it("include a check-in's name and nights", () => {
    expect(readTitle('🏡 Casa Azul check-in', { description: 'Two nights' })).toMatchObject({
      name: 'Casa Azul',
      nightCount: 2,
    });
  });

  it.each([
    ['Casa Azul check-in (ring twice)', 'Casa Azul'],
    ['Airbnb check-in (Alfama)', 'Airbnb (Alfama)'],
    ['Aufenthalt: Hotel Azul', 'Hotel Azul'],
    ['Séjour à Hôtel Azul', 'Hôtel Azul'],
  ])('of "%s" include the venue %s', (title, venueName) => {
    expect(readTitle(title)).toMatchObject({ venueName });
  });

  it.each(['Vol pour Paris (AF 1267)', 'Vuelo a Paris'])('of "%s" include its end', (title) => {
    expect(readTitle(title).end.locationName).toBe('Paris');
  });
});

describe('joinCheckOuts', () => {
  function listEndDates(...entries: [title: string, date: string][]) {
    const bookings = entries.map(([title, date]) => readTitle(title, { start: { date } }));
    return joinCheckOuts(bookings).map(({ name, end }) => [name, end.date]);
  }

  it.each(['Check-out: Casa Azul', 'Casa Azul checkout', 'Check out of the hotel'])(
    'joins "%s" to its own stay, whatever the order',
    (title) => {
      expect(
        listEndDates(
          ['Check in at Casa Azul', '2027-06-03'],
          ['Check in at Casa Verde', '2027-06-05'],
          [title, '2027-06-05'],
        ),
      ).toEqual([
        ['Casa Azul', '2027-06-05'],
        ['Casa Verde', undefined],
      ]);
    },
  );

  it("keeps another hotel's check-out apart", () => {
    expect(
      listEndDates(['Check-in: Casa Azul', '2027-06-03'], ['Check-out: Casa Verde', '2027-06-05']),
    ).toHaveLength(2);
  });
});
