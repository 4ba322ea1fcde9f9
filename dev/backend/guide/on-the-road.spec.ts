import { startConversation } from '@daybyday/backend/test/support/test-guide';
import { insertTestPlaces, loadTestGazetteer } from '@daybyday/backend/test/support/test-places';
import { startTestServer } from '@daybyday/backend/test/support/test-server';
import type { TripInput } from '@daybyday/core/test/build-trip';
import { LISBON_HOTEL, MADRID_HOTEL } from '@daybyday/core/test/places';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { RuleBasedGuideModel } from './rule-based-guide-model.ts';

const [FRIDAY, SATURDAY, SUNDAY] = ['2027-06-04', '2027-06-05', '2027-06-06'];
/** Lisbon from Thursday to Saturday, then Madrid until the next Thursday. */
const TRIP: TripInput = {
  dayCount: 8,
  events: [
    { title: 'Casa Azul', type: 'lodging', place: LISBON_HOTEL, nightCount: 3 },
    { title: 'Casa Roja', type: 'lodging', place: MADRID_HOTEL, nightCount: 4, dayIndex: 3 },
    { title: 'Pantheon', dayIndex: 1, startTime: '10:00' },
    { title: 'Dinner at Pantheon Grill', type: 'meal', dayIndex: 1, startTime: '19:30' },
  ],
};

vi.setSystemTime(`${FRIDAY}T14:00:00+01:00`);
const server = await startTestServer({ adapters: { guideModel: new RuleBasedGuideModel() } });
beforeAll(async () => {
  await loadTestGazetteer();
  await insertTestPlaces([{ name: 'Madrid', category: 'city', lat: 40.4165, lng: -3.7026 }]);
});
afterAll(server.stopServer);
afterAll(() => vi.useRealTimers());

async function askGuide(text: string) {
  return (await startConversation(server, TRIP)).askGuide({ text });
}

async function listPayloads(text: string) {
  return (await askGuide(text)).proposals.map(({ payload }) => payload);
}

describe('a request on the Friday afternoon of a trip to two cities', () => {
  it.each([
    ['mvoe the pantheon to tomorow at 2', { date: SATURDAY, event: { startTime: '14:00' } }],
    ['move pantheon to saterday', { date: SATURDAY, before: { title: 'Pantheon' } }],
    ['move the pantheon to half past 3', { event: { startTime: '15:30' } }],
    ['move dinner tonight to 9', { event: { startTime: '21:00' } }],
    ['add a run at 6:30 the day after tomorrow', { date: SUNDAY, event: { startTime: '06:30' } }],
    ['add a nap on 5/6', { date: SATURDAY }],
    ['add a nap on 6/5', { date: SATURDAY }],
    ['add a walk tmrw 8-10pm', { event: { startTime: '20:00', durationMin: 120 } }],
    [
      'add a cooking class on saturday from 11am to 2pm',
      { place: null, event: { title: 'Cooking class', startTime: '11:00', durationMin: 180 } },
    ],
    ['add drinks at 10 tomorrow', { event: { startTime: '22:00' }, place: { category: 'bar' } }],
    ['add the prado on thursday', { date: '2027-06-10' }],
    ['rename the pantheon to Sundae stop', { event: { title: 'Sundae stop' } }],
  ])('makes one card of "%s"', async (text, payload) => {
    expect(await listPayloads(text)).toMatchObject([payload]);
  });

  it.each([
    ['find lunch tomorrow', 'add', { type: 'meal' }],
    ['find dinner tomorrow at 9pm', 'add', { startTime: '21:00' }],
    ['where should we eat tonight at 8', 'update', { startTime: '20:00' }],
  ])('offers three restaurants to choose from for "%s"', async (text, action, event) => {
    const payload = { event, place: { category: 'restaurant' } };

    const { proposals } = await askGuide(text);

    expect(proposals).toMatchObject(
      Array(3).fill({ action, payload, isAlternative: true, warnings: [] }),
    );
  });

  it.each(['museums in madrid', 'what is near my hotel on day 6'])(
    'looks in the second city for "%s"',
    async (text) => {
      expect(await listPayloads(text)).toMatchObject(
        Array(3).fill({ place: { timezone: 'Europe/Madrid' } }),
      );
    },
  );

  it.each(['what is near Rossio', 'what can we do today'])(
    'suggests nothing in the past for "%s"',
    async (text) => {
      const starts = (await listPayloads(text)).map(
        ({ date, event }) => `${date} ${event.startTime}`,
      );

      expect(starts.filter((start) => start >= `${FRIDAY} 14:00`)).toHaveLength(3);
    },
  );

  it('warns of a sight in the first city on a day in the second', async () => {
    expect((await askGuide('add Belém Tower on day 6 at 11')).proposals).toMatchObject([
      { notices: ['This is far from where you are that day.'] },
    ]);
  });

  it('drafts only the days that are named', async () => {
    const { draftTrip } = await startConversation(server, TRIP);

    const replies = await draftTrip({ text: 'plan days 3 and 4' });

    const dates = replies.flatMap(({ proposals }) => proposals.map(({ payload }) => payload.date));
    expect([...new Set(dates)]).toEqual([SATURDAY, SUNDAY]);
  });

  it('does not draft another day trip than the one asked for', async () => {
    expect(await askGuide('a day trip to Oxford')).toMatchObject({
      proposals: [],
      message: { text: expect.stringContaining("I don't know enough places in “Oxford”") },
    });
  });
});
