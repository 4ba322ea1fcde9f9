import { startConversation } from '@daybyday/backend/test/support/test-guide';
import { insertTestPlaces, loadTestGazetteer } from '@daybyday/backend/test/support/test-places';
import { startTestServer } from '@daybyday/backend/test/support/test-server';
import { pushOps } from '@daybyday/backend/test/support/test-trips';
import { buildSavePlaceOps, checkTrip, isSameRegion, listPlanEvents } from '@daybyday/core';
import type { TripInput } from '@daybyday/core/test/build-trip';
import {
  LISBON_AIRPORT,
  LISBON_STATION,
  NEW_YORK_FLIGHT,
  PORTO_STATION,
} from '@daybyday/core/test/places';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { RuleBasedGuideModel } from './rule-based-guide-model.ts';

const server = await startTestServer({ adapters: { guideModel: new RuleBasedGuideModel() } });
beforeAll(loadTestGazetteer);
afterAll(server.stopServer);

async function applyDraft(input?: TripInput) {
  const { draftTrip, applyProposals } = await startConversation(server, input);
  const replies = await draftTrip();
  const plan = await applyProposals(replies.flatMap(({ proposals }) => proposals));
  const events = listPlanEvents(plan);
  const text = replies.map(({ message }) => message.text).join(' ');
  return { replies, text, plan, events, titles: events.map(({ title }) => title) };
}

describe('a 14-day draft', () => {
  let draft: Awaited<ReturnType<typeof applyDraft>>;
  beforeAll(async () => {
    draft = await applyDraft({
      dayCount: 14,
      pace: 'packed',
      interests: ['food', 'nightlife'],
    });
  });

  it('raises no warning in the trip check', () => {
    expect(checkTrip(draft.plan).filter(({ severity }) => severity === 'warn')).toEqual([]);
  });

  it('repeats no sight', () => {
    const placeIds = draft.events.flatMap(({ placeId, type }) =>
      type === 'activity' ? placeId : [],
    );

    expect(new Set(placeIds).size).toBe(placeIds.length);
  });

  it('has sights, lunch and dinner on every day', () => {
    for (const { events } of draft.plan.days) {
      expect(events.filter(({ type }) => type === 'meal')).toHaveLength(2);
      expect(events.length).toBeGreaterThan(2);
    }
  });

  it('never splits a day between replies', () => {
    const dates = draft.replies.flatMap(({ proposals }) => [
      ...new Set(proposals.map(({ payload }) => payload.date)),
    ]);

    expect(dates).toEqual(draft.plan.days.map(({ date }) => date));
  });
});

describe('a draft', () => {
  it('has the must-see sights', async () => {
    expect((await applyDraft()).titles).toEqual(
      expect.arrayContaining(['Jerónimos Monastery', 'Belém Tower', 'São Jorge Castle']),
    );
  });

  it('keeps a day trip together', async () => {
    const { plan } = await applyDraft({ dayCount: 5 });

    const sintraCounts = plan.days.map(
      ({ events }) => events.filter(({ place }) => place?.address.includes('Sintra')).length,
    );

    expect(sintraCounts.filter(Boolean)).toEqual([expect.toSatisfy((count) => count >= 3)]);
  });

  it('follows the interests', async () => {
    const countMuseums = async (interests: string[]) => {
      const { events } = await applyDraft({ dayCount: 5, interests });
      return events.filter(({ place }) => place?.category === 'museum').length;
    };

    expect(await countMuseums(['Art'])).toBeGreaterThan(await countMuseums(['Nature', 'Views']));
  });

  it('includes a place that the user saved', async () => {
    const { user, tripId, state, draftTrip } = await startConversation(server);
    const studio = { providerPlaceId: null, name: "Ana's studio", lat: 38.72, lng: -9.14 };
    await pushOps(user, tripId, buildSavePlaceOps(state, studio));

    const proposals = (await draftTrip()).flatMap((reply) => reply.proposals);

    expect(proposals.map(({ payload }) => payload.place?.name)).toContain("Ana's studio");
  });

  it('starts after an overnight flight has landed', async () => {
    const { events } = await applyDraft({ events: [NEW_YORK_FLIGHT] });

    expect(`${events[1].date} ${events[1].startTime}` > '2027-06-04 10:45').toBe(true);
  });

  it('ends two hours before the flight home', async () => {
    const flight = {
      type: 'flight',
      dayIndex: 2,
      startTime: '17:00',
      place: LISBON_AIRPORT,
    } as const;

    const [lastStop, lastEvent] = (await applyDraft({ events: [flight] })).events.slice(-2);

    expect(lastEvent.type).toBe('flight');
    expect(lastEvent.startInstant! - lastStop.endInstant!).toBeGreaterThanOrEqual(2 * 3_600_000);
  });

  it('moves on to the next city with a train', async () => {
    const train = { type: 'transport', dayIndex: 1, startTime: '14:00', durationMin: 180 } as const;
    const events = [{ ...train, place: LISBON_STATION, endPlace: PORTO_STATION }];

    const { plan } = await applyDraft({ dayCount: 4, events });

    const isInPorto = plan.days.map((day) => isSameRegion(day.events[0].place!, PORTO_STATION));
    expect(isInPorto).toEqual([false, false, true, true]);
  });

  it('adds no second dinner', async () => {
    const { events } = await applyDraft({
      dayCount: 1,
      events: [{ type: 'meal', startTime: '20:00' }],
    });

    expect(events.filter(({ type }) => type === 'meal')).toHaveLength(2);
  });

  it('honours a wish for late starts', async () => {
    const { events } = await applyDraft({ description: 'Late starts, please' });

    expect(events.filter(({ startTime }) => startTime! < '10:30')).toEqual([]);
  });

  it('times one viewpoint for the sunset', async () => {
    const { events } = await applyDraft({ description: 'one sunset spot' });

    expect(events.filter(({ title }) => title.startsWith('Sunset at'))).toMatchObject([
      { startTime: expect.stringMatching(/^20:[234]/) },
    ]);
  });

  it('leaves out a kind of place that the description refuses', async () => {
    const { events } = await applyDraft({ dayCount: 6, description: 'No museums' });

    expect(events.filter(({ place }) => place?.category === 'museum')).toEqual([]);
  });

  it.each([
    { destination: 'Setúbal', destinationLat: 38.524, destinationLng: -8.893 },
    { destination: 'Nowhereville', destinationLat: null, destinationLng: null },
  ])('says that it knows no places for $destination', async (input) => {
    expect(await applyDraft(input)).toMatchObject({
      events: [],
      text: expect.stringContaining(`I don't know any places for ${input.destination}`),
    });
  });

  describe('for a destination that was typed offline', () => {
    const city = { name: 'Velmora', category: 'city' as const };
    beforeAll(async () => {
      await insertTestPlaces([
        { ...city, lat: 38.72, lng: -9.14, popularity: 90, areaNames: ['Portugal'] },
        { ...city, lat: 33.66, lng: -95.55, popularity: 40, areaNames: ['Texas'] },
      ]);
    });

    it.each([
      ['velmora portugal', true],
      ['Velmora and Porto', true],
      ['Velmora, Texas', false],
    ])('tells whether "%s" is the city with places: %s', async (destination, hasEvents) => {
      const input = { destination, destinationLat: null, destinationLng: null, dayCount: 1 };

      expect((await applyDraft(input)).events.length > 0).toBe(hasEvents);
    });
  });

  it('says when it outlasts the places of a city', async () => {
    const { text } = await applyDraft({
      dayCount: 45,
      destinationLat: 41.149,
      destinationLng: -8.611,
    });

    expect(text).toContain('I have no sights for');
  });
});
