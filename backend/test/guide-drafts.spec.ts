import { checkTrip, listPlanEvents, listRouteStops } from '@daybyday/core';
import type { TripInput } from '@daybyday/core/test/build-trip';
import { NEW_YORK_FLIGHT } from '@daybyday/core/test/places';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { DisabledGuideModel } from '../src/guide/disabled-guide-model.ts';
import type { PlanningConstraints } from '../src/guide/drafting/planning-constraints.ts';
import { FakeGuideModel } from './support/fake-guide-model.ts';
import { startConversation } from './support/test-guide.ts';
import { loadTestGazetteer } from './support/test-places.ts';
import { startTestServer } from './support/test-server.ts';

const guideModel = new FakeGuideModel();
const server = await startTestServer({ adapters: { guideModel } });
beforeAll(loadTestGazetteer);
afterAll(server.stopServer);
beforeEach(() => {
  guideModel.constraints = {};
});

async function findDestination(destination: string): Promise<TripInput> {
  const user = await server.createUser();
  const [{ lat, lng, timezone }] = (
    await user.http.get('/places').query({ q: destination, category: 'city' })
  ).body;
  return { destination, destinationLat: lat, destinationLng: lng, timezone };
}

async function applyDraft(
  destination: string,
  input: TripInput,
  constraints: Partial<PlanningConstraints> = {},
) {
  guideModel.constraints = constraints;
  const { draftTrip, applyProposals } = await startConversation(server, {
    ...(await findDestination(destination)),
    ...input,
  });
  const replies = await draftTrip();
  const proposals = replies.flatMap((reply) => reply.proposals);
  const plan = await applyProposals(proposals);
  const events = listPlanEvents(plan);
  const days = replies.flatMap((reply) => reply.days ?? []);
  return {
    text: replies[0].message.text,
    days,
    proposals,
    plan,
    events,
    titles: events.map(({ title }) => title),
  };
}

describe.each([
  {
    destination: 'Japan',
    dayCount: 14,
    travelMode: 'transit',
    stopName: 'Kyoto',
    transferTitle: 'Train to Kyoto',
  },
  {
    destination: 'Iceland',
    dayCount: 10,
    travelMode: 'car',
    stopName: 'Vík',
    transferTitle: 'Drive to Vík',
  },
])('a draft of $destination', ({ destination, dayCount, travelMode, stopName, transferTitle }) => {
  let draft: Awaited<ReturnType<typeof applyDraft>>;
  beforeAll(async () => {
    draft = await applyDraft(destination, { dayCount });
  });

  it("sets the catalogue's route", () => {
    expect(listRouteStops(draft.plan).map(({ place }) => place.name)).toContain(stopName);
  });

  it('sets how the route is travelled', () => {
    expect(draft.plan.travelMode).toBe(travelMode);
  });

  it('includes the transfers', () => {
    expect(draft.titles).toContain(transferTitle);
  });

  it('gives every day a title', () => {
    expect(draft.days.filter(({ title }) => title)).toHaveLength(dayCount);
  });

  it('has no warning on any card', () => {
    expect(draft.proposals.flatMap(({ warnings }) => warnings)).toEqual([]);
  });

  it('raises no issue but the missing lodging', () => {
    expect(checkTrip(draft.plan).filter(({ kind }) => kind !== 'no_lodging')).toEqual([]);
  });

  it('visits no sight twice', () => {
    const placeIds = draft.events.flatMap(({ placeId, type }) =>
      type === 'activity' ? placeId : [],
    );

    expect(new Set(placeIds).size).toBe(placeIds.length);
  });

  it('visits no hotel or station', () => {
    const visits = draft.events.filter(({ type }) => type === 'activity');

    expect(visits.filter(({ place }) => ['lodging', 'station'].includes(place!.category))).toEqual(
      [],
    );
  });
});

describe('a draft around bookings', () => {
  const AIRPORTS = {
    LHR: { name: 'LHR', lat: 51.47, lng: -0.454, timezone: 'Europe/London' },
    FCO: { name: 'FCO', lat: 41.8, lng: 12.239, timezone: 'Europe/Rome' },
    VCE: { name: 'VCE', lat: 45.505, lng: 12.352, timezone: 'Europe/Rome' },
  };

  function buildFlight(title: string, dayIndex: number, startTime: string) {
    const [place, endPlace] = title.split('-').map((code) => AIRPORTS[code]);
    const times = { dayIndex, startTime, durationMin: 150, startTimezone: place.timezone };
    return { type: 'flight' as const, title, place, endPlace, ...times };
  }

  async function listStops(destination: string, input: TripInput) {
    const { plan } = await applyDraft(destination, input);
    return listRouteStops(plan).map(({ place }) => place.name);
  }

  it('goes from the city of the first flight to that of the last', async () => {
    const events = [buildFlight('LHR-VCE', 0, '08:00'), buildFlight('FCO-LHR', 8, '17:00')];

    expect(await listStops('Italy', { dayCount: 9, events })).toEqual([
      'Venice',
      'Florence',
      'Rome',
    ]);
  });

  it('returns to the city of a round trip for the last night', async () => {
    const events = [buildFlight('LHR-FCO', 0, '08:00'), buildFlight('FCO-LHR', 6, '17:00')];

    expect(await listStops('Italy', { dayCount: 7, events })).toEqual(['Rome', 'Florence', 'Rome']);
  });

  it('goes on after the only booked stay', async () => {
    const place = { name: 'Hotel', lat: 41.9, lng: 12.49 };
    const events = [{ type: 'lodging' as const, nightCount: 3, place }];

    expect(await listStops('Italy', { dayCount: 6, events })).toEqual(['Rome', 'Florence']);
  });

  it('connects the destination with an airport in another region', async () => {
    const events = [buildFlight('LHR-FCO', 0, '08:00'), buildFlight('FCO-LHR', 2, '17:00')];

    const { titles } = await applyDraft('Florence', { dayCount: 3, events });

    expect(titles).toEqual(expect.arrayContaining(['Train to Florence', 'Train to Rome']));
  });

  it('names a flight home that is too early to reach', async () => {
    const events = [buildFlight('LHR-FCO', 0, '08:00'), buildFlight('FCO-LHR', 2, '07:00')];

    const { text } = await applyDraft('Florence', { dayCount: 3, events });

    expect(text).toContain('no way between Florence and “FCO-LHR”');
  });
});

describe('a draft beside a border', () => {
  it.each([
    ['Kanchanaburi', 'Asia/Bangkok'],
    ['Dead Sea', 'Asia/Amman'],
  ])('keeps %s in %s', async (destination, timezone) => {
    const { events } = await applyDraft(destination, { dayCount: 2 });

    expect(new Set(events.map(({ startZone }) => startZone))).toEqual(new Set([timezone]));
  });
});

describe('a must-see', () => {
  it('is found by a word that follows an apostrophe', async () => {
    const { titles } = await applyDraft('Paris', { dayCount: 1 }, { mustSees: ['Orangerie'] });

    expect(titles).toContainEqual(expect.stringContaining('Orangerie'));
  });
});

describe('a draft', () => {
  it('keeps the places of a group on one day', async () => {
    const { events } = await applyDraft('Rome', { dayCount: 4 });

    const dates = events
      .filter(({ title }) => ['Colosseum', 'Roman Forum', 'Palatine Hill'].includes(title))
      .map(({ date }) => date);

    expect(dates).toEqual(Array(3).fill(dates[0]));
  });

  it('does not return to a district that it has left', async () => {
    const { events } = await applyDraft('Tokyo', { dayCount: 1 });

    const sights = events.filter(
      ({ type, place }) => type === 'activity' && !place!.tags.includes('evening'),
    );

    const sides = sights.map(({ place }) => (place!.lng < 139.75 ? 'west' : 'east')).join(' ');
    expect(sides).not.toMatch(/west.*east.*west|east.*west.*east/);
  });

  it.each(['Canada', 'Swakopmund'])(
    'has no card that is far from its day in %s',
    async (destination) => {
      const { proposals } = await applyDraft(destination, { dayCount: 6 });

      expect(proposals.flatMap(({ warnings }) => warnings)).toEqual([]);
    },
  );

  it('leaves a day empty rather than give it only meals without a place', async () => {
    const { plan } = await applyDraft('Sighișoara', { dayCount: 11 });

    expect(plan.days[10].events).toEqual([]);
  });

  it('plans no museum on 25 December in Rome', async () => {
    const { events } = await applyDraft('Rome', { startDate: '2026-12-25', dayCount: 1 });

    expect(events.filter(({ place }) => place?.category === 'museum')).toEqual([]);
  });

  it('keeps to local meal times', async () => {
    const { events } = await applyDraft('Madrid', { dayCount: 1 });

    expect(events.find(({ title }) => title.startsWith('Dinner'))?.startTime).toMatch(/^2[012]:/);
  });

  it('is light after a long flight', async () => {
    const { plan } = await applyDraft('Lisbon', { events: [NEW_YORK_FLIGHT] });

    const sights = plan.days[1].events.filter(({ type }) => type === 'activity');

    expect(
      sights.reduce((minutes, { durationMin }) => minutes + durationMin, 0),
    ).toBeLessThanOrEqual(150);
  });

  it("follows the route of the description before the catalogue's", async () => {
    const route = [
      { name: 'Osaka', nightCount: 1 },
      { name: 'Kanazawa', nightCount: null },
    ];

    const { plan } = await applyDraft('Japan', { dayCount: 4 }, { route });

    expect(listRouteStops(plan)).toMatchObject([
      { place: { name: 'Osaka' }, nightCount: 1 },
      { place: { name: 'Kanazawa' }, nightCount: 2 },
    ]);
  });

  it('starts after a stated arrival', async () => {
    const { events } = await applyDraft('Rome', { dayCount: 2 }, { arrivalTime: '15:00' });

    expect(events[0].startTime! > '16:30').toBe(true);
  });

  it('includes a must-see of a kind that is otherwise excluded', async () => {
    const { events } = await applyDraft(
      'Rome',
      { dayCount: 3 },
      { mustSees: ['Vatican Museums'], excludedCategories: ['museum'] },
    );

    expect(events.filter(({ place }) => place?.category === 'museum')).toMatchObject([
      { title: 'Vatican Museums' },
    ]);
  });

  it('leaves out strenuous places for limited mobility', async () => {
    const { events } = await applyDraft('Florence', { dayCount: 3 }, { hasLimitedMobility: true });

    expect(events.filter(({ place }) => place?.tags.includes('strenuous'))).toEqual([]);
  });

  it("gives a pick the model's reason", async () => {
    const picks = [{ name: 'Pantheon', reason: 'You asked for domes.', bestTime: null }];

    const { proposals } = await applyDraft('Rome', { dayCount: 2 }, { picks });

    expect(proposals.find(({ payload }) => payload.event.title === 'Pantheon')?.reason).toBe(
      picks[0].reason,
    );
  });

  it('names each wish that it does not meet', async () => {
    const { text } = await applyDraft(
      'Rome',
      { dayCount: 1 },
      { mustSees: ['Zorblax Hall'], unmetWishes: ['a balloon ride'] },
    );

    expect(text).toMatch(/Zorblax Hall.+a balloon ride/);
  });

  it('works on a server without a key', async ({ onTestFinished }) => {
    const keylessServer = await startTestServer({
      adapters: { guideModel: new DisabledGuideModel() },
    });
    onTestFinished(keylessServer.stopServer);

    expect(await (await startConversation(keylessServer)).draftTrip()).toHaveLength(3);
  });
});
