import { startConversation } from '@daybyday/backend/test/support/test-guide';
import { loadTestGazetteer } from '@daybyday/backend/test/support/test-places';
import { startTestServer } from '@daybyday/backend/test/support/test-server';
import { computeStraightDistanceM } from '@daybyday/core';
import { LISBON_HOTEL } from '@daybyday/core/test/places';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { RuleBasedGuideModel } from './rule-based-guide-model.ts';

const COLOSSEUM = { name: 'Colosseum', lat: 41.8902, lng: 12.4922 };
const ROME_TRIP = {
  destination: 'Rome',
  destinationLat: 41.9,
  destinationLng: 12.49,
  timezone: 'Europe/Rome',
  events: [{ title: 'Colosseum', startTime: '09:30', durationMin: 100, place: COLOSSEUM }],
};
const LUNCHES = [0, 1, 2].map((dayIndex) => ({
  type: 'meal' as const,
  title: 'Lunch',
  startTime: `1${dayIndex + 2}:00`,
  dayIndex,
}));

const server = await startTestServer({ adapters: { guideModel: new RuleBasedGuideModel() } });
beforeAll(loadTestGazetteer);
afterAll(server.stopServer);

describe('a message before Apply', () => {
  it('replaces the pending card with "instead of"', async () => {
    const { askGuide } = await startConversation(server);
    const [{ id }] = (await askGuide({ text: 'Add Belém Tower on day 2' })).proposals;

    const reply = await askGuide({
      text: 'Jerónimos Monastery instead of Belém Tower',
      openProposalIds: [id],
    });

    expect(reply).toMatchObject({
      replacedProposalIds: [id],
      proposals: [
        { action: 'add', payload: { date: '2027-06-04', event: { title: 'Jerónimos Monastery' } } },
      ],
    });
  });

  it('has its replacement reviewed with the rest of the draft', async () => {
    const { askGuide } = await startConversation(server);
    const { proposals } = await askGuide({ text: 'Plan day 1' });

    const reply = await askGuide({
      text: `Lisbon Oceanarium instead of ${proposals[0].payload.event.title}`,
      openProposalIds: proposals.map(({ id }) => id),
    });

    expect(reply.proposals).toMatchObject([{ groupId: proposals[0].groupId }]);
  });

  it('keeps the place of a withdrawn card out of the next draft', async () => {
    const { askGuide } = await startConversation(server);
    const [{ id, payload }] = (await askGuide({ text: 'Plan day 1' })).proposals;
    await askGuide({ text: `Skip ${payload.event.title}`, openProposalIds: [id] });

    const { proposals } = await askGuide({ text: 'Plan day 1' });

    expect(proposals.map((card) => card.payload.event.title)).not.toContain(payload.event.title);
  });

  it('withdraws the pending card that it removes', async () => {
    const { askGuide } = await startConversation(server);
    const [{ id }] = (await askGuide({ text: 'Add Belém Tower' })).proposals;

    expect(await askGuide({ text: 'Remove Belém Tower', openProposalIds: [id] })).toMatchObject({
      replacedProposalIds: [id],
      proposals: [],
    });
  });
});

describe('a find', () => {
  it('puts a café a short walk from a visit, on its day', async () => {
    const { proposals } = await (
      await startConversation(server, ROME_TRIP)
    ).askGuide({ text: 'A café near the Colosseum' });

    expect(proposals[0].payload.date).toBe('2027-06-03');
    expect(computeStraightDistanceM(proposals[0].payload.place!, COLOSSEUM)).toBeLessThan(1_200);
  });

  it('says how far the nearest is if none is near', async () => {
    const { message } = await (
      await startConversation(server)
    ).askGuide({ text: 'A beach near São Jorge Castle' });

    expect(message.text).toMatch(/The nearest is .+, [\d.]+ km away/);
  });

  it('offers only tagged places for a vegetarian dinner', async () => {
    const { askGuide } = await startConversation(server, {
      events: [{ type: 'lodging', nightCount: 2, place: LISBON_HOTEL }],
    });

    const { proposals } = await askGuide({ text: 'A vegetarian dinner near the hotel' });

    expect(
      new Set(proposals.map(({ payload }) => /vegetarian|vegan/.test(payload.place!.tags.join()))),
    ).toEqual(new Set([true]));
  });
});

describe('whole days', () => {
  it.each([
    ['It will rain, swap days 2 and 3', ['12:00', '14:00', '13:00']],
    ['Move day 1 to day 3', ['13:00', '14:00', '12:00']],
  ])('change with one card for "%s"', async (text, expectedTimes) => {
    const { askGuide, applyProposals } = await startConversation(server, { events: LUNCHES });

    const plan = await applyProposals((await askGuide({ text })).proposals.slice(0, 1));

    expect(plan.days.map(({ events }) => events[0].startTime)).toEqual(expectedTimes);
  });
});

it('reads "day 2" as the answer to its question', async () => {
  const { askGuide } = await startConversation(server, { events: LUNCHES });
  await askGuide({ text: 'Remove lunch' });

  expect((await askGuide({ text: 'day 2' })).proposals).toMatchObject([
    { action: 'remove', payload: { before: { startTime: '13:00' } } },
  ]);
});

describe('a rainy day', () => {
  const place = { ...COLOSSEUM, tags: ['outdoor'] };
  const FULL_DAY_TRIP = { ...ROME_TRIP, events: [{ startTime: '09:00', durationMin: 570, place }] };

  it('gets an indoor visit for its outdoor one, however full it is', async () => {
    const { askGuide } = await startConversation(server, FULL_DAY_TRIP);

    expect((await askGuide({ text: 'Indoor alternatives for day 1' })).proposals).toMatchObject([
      {
        action: 'add',
        warnings: [],
        payload: { place: { tags: expect.arrayContaining(['indoor']) } },
      },
      { action: 'remove' },
    ]);
  });

  it.each([
    'Rain is forecast. Swap day 1 and day 3',
    'Rain on Thursday, can we switch days 1 and 2?',
  ])('is swapped by "%s"', async (text) => {
    const { askGuide } = await startConversation(server, FULL_DAY_TRIP);

    expect((await askGuide({ text })).proposals).toMatchObject([
      { payload: { dayMove: { kind: 'swap' } } },
    ]);
  });
});

describe('a diet', () => {
  it("in the trip's description holds for a find", async () => {
    const trip = { ...ROME_TRIP, description: 'We are vegetarian' };
    const { askGuide } = await startConversation(server, trip);

    const { proposals } = await askGuide({ text: 'Find dinner on day 1' });

    expect(proposals.map(({ payload }) => payload.place?.tags?.includes('vegetarian'))).toEqual([
      true,
      true,
      true,
    ]);
  });

  it('that no tag records is reported as unchecked', async () => {
    const { askGuide } = await startConversation(server, ROME_TRIP);

    const { message } = await askGuide({ text: 'Halal dinner on day 1' });

    expect(message.text).toContain("I can't tell which places are halal");
  });
});
