import { startConversation } from '@daybyday/backend/test/support/test-guide';
import { loadTestGazetteer } from '@daybyday/backend/test/support/test-places';
import { startTestServer } from '@daybyday/backend/test/support/test-server';
import { buildIssuePrompt, checkTrip, getTripPlan, listSuggestedPrompts } from '@daybyday/core';
import { buildTrip, type EventInput, type TripInput } from '@daybyday/core/test/build-trip';
import {
  buildDailyHours,
  CASTLE,
  CATHEDRAL,
  LISBON_AIRPORT,
  LISBON_HOTEL,
  TOWER,
} from '@daybyday/core/test/places';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { RuleBasedGuideModel } from './rule-based-guide-model.ts';
import { startClock } from '../../../backend/test/support/start-clock.ts';

const [THURSDAY, FRIDAY, SATURDAY] = ['2027-06-03', '2027-06-04', '2027-06-05'];
const castle = {
  ...CASTLE,
  name: 'São Jorge Castle',
  providerPlaceId: 'place:lisbon:sao-jorge-castle',
};
const PLANNED_TRIP: TripInput = {
  events: [
    {
      title: 'Casa do Chiado',
      type: 'lodging',
      place: LISBON_HOTEL,
      booking: { confirmationCode: 'H42' },
    },
    { title: 'Lunch', type: 'meal', startTime: '12:30' },
    { title: 'São Jorge Castle', dayIndex: 1, startTime: '10:00', durationMin: 90, place: castle },
    {
      title: 'Fado Museum',
      dayIndex: 1,
      startTime: '16:30',
      place: CATHEDRAL,
      note: 'Audio guide',
    },
    { title: 'Lunch', type: 'meal', dayIndex: 2, startTime: '13:00' },
  ],
};

startClock('2027-06-02T12:00:00Z');
const server = await startTestServer({ adapters: { guideModel: new RuleBasedGuideModel() } });
beforeAll(loadTestGazetteer);
afterAll(server.stopServer);
afterAll(() => vi.useRealTimers());

async function askGuide(text: string, input = PLANNED_TRIP) {
  return (await startConversation(server, input)).askGuide({ text });
}

describe('RuleBasedGuideModel', () => {
  it.each([
    'What fits after the castle on Friday?',
    'Any museums near Rossio?',
    'Suggest three things to do on day 3',
    'What are the must-see sights?',
    'coffee near my hotel',
  ])('finds three cards that fit together for "%s"', async (text) => {
    const { proposals } = await askGuide(text);

    expect(proposals.map(({ warnings }) => warnings)).toEqual([[], [], []]);
  });

  it('times what fits after a stop later on its day', async () => {
    const { proposals } = await askGuide('What fits after the castle?');

    const starts = proposals.map(({ payload }) => `${payload.date} ${payload.event.startTime}`);
    expect(starts.filter((start) => start > `${FRIDAY} 11:30` && start < SATURDAY)).toHaveLength(3);
  });

  it('finds other places when asked for more', async () => {
    const conversation = await startConversation(server, PLANNED_TRIP);
    const first = await conversation.askGuide({ text: 'What is near the castle?' });

    const second = await conversation.askGuide({ text: 'More ideas please' });

    const names = [...first.proposals, ...second.proposals].map(
      ({ payload }) => payload.place?.name,
    );
    expect(new Set(names).size).toBe(6);
  });

  it.each([
    [
      'add Belém Tower on day 2 at 3pm',
      'add',
      { date: FRIDAY, event: { title: 'Belém Tower', startTime: '15:00' } },
    ],
    [
      'Could you add belem towr to 5 June, please?',
      'add',
      { date: SATURDAY, place: { name: 'Belém Tower' } },
    ],
    [
      'dinner at Ramiro on Friday at 8',
      'add',
      { event: { title: 'Dinner at Cervejaria Ramiro', startTime: '20:00' } },
    ],
    [
      'add a nap on the first day for 45 min',
      'add',
      { date: THURSDAY, event: { title: 'Nap', durationMin: 45 } },
    ],
    ['add a museum on Saturday', 'add', { date: SATURDAY, place: { category: 'museum' } }],
    [
      'Add Tasca do Rio Azul on day 2',
      'add',
      { date: FRIDAY, unresolvedPlaceName: 'Tasca do Rio Azul' },
    ],
    [
      'move the Fado Museum to Saturday morning',
      'move',
      { date: SATURDAY, event: { startTime: '09:00' } },
    ],
    ['Move the castle to day 3', 'move', { date: SATURDAY, before: { title: 'São Jorge Castle' } }],
    ['MOVE LUNCH ON THURSDAY TO 1', 'move', { date: THURSDAY, event: { startTime: '13:00' } }],
    ['push the castle back half an hour', 'move', { event: { startTime: '10:30' } }],
    ['start the castle 30 minutes earlier', 'move', { event: { startTime: '09:30' } }],
    ['move Fado Museum after the castle', 'move', { event: { startTime: '11:40' } }],
    ['Can we do the castle on Saturday instead?', 'move', { date: SATURDAY }],
    ['move lunch to 2pm on day 3', 'move', { date: SATURDAY, before: { startTime: '13:00' } }],
    [
      'replace Fado Museum with the tile museum',
      'update',
      { place: { name: 'National Tile Museum' } },
    ],
    ['make day 2 lighter', 'move', { before: { title: 'Fado Museum' } }],
    ['make the castle 2 hours', 'update', { event: { durationMin: 120 } }],
    ['shorten the castle by 15 min', 'update', { event: { durationMin: 75 } }],
    ['I’d like to spend 2h30 at the castle', 'update', { event: { durationMin: 150 } }],
    ['rename the castle to “Castle with Ana”', 'update', { event: { title: 'Castle with Ana' } }],
    ['add a note to Fado Museum: buy a CD', 'update', { event: { note: 'Audio guide\nbuy a CD' } }],
    ['remove Castelo de Sao Jorge', 'remove', { before: { title: 'São Jorge Castle' } }],
    ['skip Saturday’s lunch', 'remove', { date: SATURDAY }],
  ])('makes one card of "%s"', async (text, action, payload) => {
    expect((await askGuide(text)).proposals).toMatchObject([{ action, payload }]);
  });

  it.each([
    ['is day 2 too busy?', 'Friday (day 2) is light'],
    ["what's the weather like?", 'Lisbon in June usually has highs of'],
    ['Is Belém Tower open on Saturday?', 'open 09:30–18:00 on Saturday'],
    ['Where are we staying?', 'Casa do Chiado: Thursday (day 1), code H42'],
    ['remove lunch', 'Do you mean Lunch on Thursday (day 1) at 12:30 or Lunch on Saturday'],
    ['add the castle', 'São Jorge Castle is already on Friday (day 2) at 10:00'],
    ['add the zoo and the tile museum', 'I add one place at a time'],
    ['remove the zoo', "I couldn't find “the zoo” in your plan"],
    ['move the castle to day 9', "That day isn't in this trip"],
    ['move the castle to 27:00', "27:00 isn't a time of day"],
    ['move the castle', 'When would you like it?'],
    ['make the castle 30 hours', 'An event lasts at most 24 hours'],
    ['Who won the cup in 1966?', 'I can plan your days'],
  ])('answers "%s" in words alone', async (text, expectedText) => {
    expect(await askGuide(text)).toMatchObject({
      proposals: [],
      message: { text: expect.stringContaining(expectedText) },
    });
  });

  it('reads "it" as the event of the previous cards', async () => {
    const conversation = await startConversation(server, PLANNED_TRIP);
    await conversation.askGuide({ text: 'Move the castle to 2pm' });

    const { proposals } = await conversation.askGuide({ text: 'Actually, remove it' });

    expect(proposals).toMatchObject([
      { action: 'remove', payload: { before: { title: 'São Jorge Castle' } } },
    ]);
  });

  it('drafts a day trip that is asked for', async () => {
    const { days } = await askGuide('We want a day trip to Sintra', { dayCount: 2 });

    expect(days).toMatchObject([{ title: 'Sintra' }]);
  });

  it('drafts only the day that is named', async () => {
    const { proposals, nextDayIndex } = await askGuide('plan day 2', {});

    expect([nextDayIndex, ...new Set(proposals.map(({ payload }) => payload.date))]).toEqual([
      null,
      FRIDAY,
    ]);
  });

  it.each(
    [{}, PLANNED_TRIP].flatMap((input) =>
      listSuggestedPrompts(buildTrip(input)).map((text) => [text, input] as const),
    ),
  )('understands the suggested prompt "%s"', async (text, input) => {
    expect((await askGuide(text, input)).message.text).not.toMatch(/^I (can plan|couldn't|don't)/);
  });

  it.each<[string, EventInput[]]>([
    ['overlap', [{ startTime: '10:00', durationMin: 90 }, { startTime: '11:00' }]],
    [
      'travel_gap',
      [
        { startTime: '10:00', place: CASTLE },
        { startTime: '11:00', place: TOWER },
      ],
    ],
    ['closed_place', [{ startTime: '10:00', place: { openingHours: buildDailyHours('closed') } }]],
    ['overloaded_day', Array(8).fill({ durationMin: 120 })],
    ['no_lodging', [{ type: 'lodging' }]],
    ['dangling_flight', [{ type: 'flight', startTime: '10:00', endPlace: LISBON_AIRPORT }]],
  ])('fixes the %s that the trip check sends', async (kind, events) => {
    const { askGuide: ask, applyProposals, state } = await startConversation(server, { events });
    const plan = getTripPlan(state);
    const issue = checkTrip(plan).find((candidate) => candidate.kind === kind)!;

    const { proposals } = await ask({ text: buildIssuePrompt(plan, issue) });

    expect(checkTrip(await applyProposals(proposals))).not.toContainEqual(
      expect.objectContaining({ kind }),
    );
  });
});
