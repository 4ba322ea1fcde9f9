import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyCards, buildCards, TEST_GAZETTEER } from '../../test/build-proposals.ts';
import { buildTripState, commitOps } from '../../test/build-trip.ts';
import { buildRandomEditOps, editArbitrary, timeArbitrary } from '../../test/random-edits.ts';
import type { TripState } from '../change-sets/index.ts';
import { getTripPlan } from '../plan/index.ts';
import { EVENT_TYPES } from '../schemas/index.ts';
import { addDaysToDate } from '../time/index.ts';
import { checkTrip, listNewOrWorseIssues, type TripIssue } from '../trip-check/index.ts';
import { describeIssue } from '../wording/index.ts';
import { buildApplyOps } from './apply-cards.ts';
import { ProposalReviewer } from './proposal-reviewer.ts';
import { PROPOSAL_ACTIONS, type ProposalCard } from './proposal.ts';

const RUN_OPTIONS = { seed: 20_270_603, numRuns: 200 };

function addInvalidValues<T>(arbitrary: fc.Arbitrary<T>, ...invalidValues: T[]) {
  return fc.oneof({ arbitrary, weight: 20 }, fc.constantFrom(...invalidValues));
}

const dayOffsetArbitrary = addInvalidValues(fc.nat(2), -2, 5, 40, -40, 400);
const placeArbitrary = fc.record({
  name: addInvalidValues(fc.constantFrom(...TEST_GAZETTEER.map(({ name }) => name)), 'Nowhere', ''),
});
const eventArbitrary = fc.record(
  {
    type: fc.constantFrom(...EVENT_TYPES),
    title: addInvalidValues(fc.constantFrom('Tour', 'Lunch'), '', 'x'.repeat(200), '\0'),
    startTime: addInvalidValues(fc.option(timeArbitrary), '24:00', 'noon'),
    durationMin: addInvalidValues(fc.nat(500), -1, 1.5, 1_440, 5_000, NaN),
    nightCount: addInvalidValues(fc.integer({ min: 1, max: 3 }), 0),
    startTimezone: addInvalidValues(fc.constantFrom('Europe/Lisbon', 'Asia/Tokyo'), 'Nowhere'),
  },
  { requiredKeys: [] },
);
const inputArbitrary = fc.record(
  {
    action: fc.constantFrom('add', ...PROPOSAL_ACTIONS),
    eventIndex: fc.nat(6),
    dayOffset: dayOffsetArbitrary,
    event: eventArbitrary,
    place: placeArbitrary,
    endPlace: placeArbitrary,
    booking: fc.record({ confirmationCode: fc.constantFrom('A1', 'B2') }),
  },
  { requiredKeys: ['action', 'eventIndex'] },
);
const decisionArbitrary = fc.record({
  status: fc.constantFrom('approved', 'approved', 'pending', 'rejected'),
  shouldExtendTrip: fc.boolean(),
  dayOffset: fc.option(dayOffsetArbitrary, { nil: undefined, freq: 2 }),
});

function findDate(state: TripState, dayOffset: number | undefined) {
  return dayOffset === undefined
    ? undefined
    : addDaysToDate(getTripPlan(state).startDate, dayOffset);
}

/** A random trip and the approved cards of `replyCount` random replies. */
function createConversationArbitrary(replyCount: number) {
  const replies = fc.array(fc.array(inputArbitrary, { minLength: 1, maxLength: 12 }), {
    minLength: replyCount,
    maxLength: replyCount,
  });
  const edits = fc.array(editArbitrary, { minLength: 6, maxLength: 20 });
  return fc.tuple(edits, replies).map(([tripEdits, inputLists]) => {
    const state = tripEdits.reduce(
      (current, edit) => commitOps(current, buildRandomEditOps(current, edit)).state,
      buildTripState(),
    );
    const eventIds = Array.from(state.event.keys());
    const cards = inputLists.flatMap((proposalInputs) =>
      buildCards(
        state,
        proposalInputs.map(({ eventIndex, dayOffset, ...proposalInput }) => ({
          ...proposalInput,
          eventId: eventIds[eventIndex] ?? 'unknown',
          date: findDate(state, dayOffset),
          reason: '',
        })),
      ),
    );
    return { state, cards };
  });
}

function listCreatedIssues(state: TripState, cards: ProposalCard[]) {
  const nextPlan = getTripPlan(applyCards(state, cards).state);
  return listNewOrWorseIssues(checkTrip(getTripPlan(state)), checkTrip(nextPlan));
}

/** Leaves out `id`, since a day that extends the trip has another id in each preview. */
function getIssueKey({ kind, date, eventIds, excessMinutes }: TripIssue) {
  return JSON.stringify([kind, date, eventIds, excessMinutes]);
}

describe('arbitrary proposal inputs', () => {
  it('carry a warning for every issue that applying them creates', () => {
    const property = fc.property(createConversationArbitrary(1), ({ state, cards }) => {
      const expectedWarnings = listCreatedIssues(state, cards).map(
        (issue) => describeIssue(issue).shortMessage,
      );

      const warnings = cards.flatMap(({ proposal }) => proposal.warnings);

      expect(warnings).toEqual(expect.arrayContaining(expectedWarnings));
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('show on any approved subset exactly the issues that applying it creates', () => {
    const property = fc.property(
      createConversationArbitrary(2),
      fc.array(decisionArbitrary, { minLength: 20, maxLength: 20 }),
      ({ state, cards: approvedCards }, decisions) => {
        const cards = approvedCards.map(({ proposal }, index) => {
          const { status, shouldExtendTrip, dayOffset } = decisions[index];
          const choices = { shouldExtendTrip, date: findDate(state, dayOffset) };
          return { proposal, status, choices };
        });
        const reviewer = new ProposalReviewer(state, cards);

        const issues = reviewer.applicableCards.flatMap((card) => reviewer.reviewCard(card).issues);

        expect(new Set(issues.map(getIssueKey))).toEqual(
          new Set(listCreatedIssues(state, cards).map(getIssueKey)),
        );
      },
    );

    fc.assert(property, RUN_OPTIONS);
  });

  it('add nothing when they are applied a second time', () => {
    const property = fc.property(createConversationArbitrary(2), ({ state, cards }) => {
      expect(buildApplyOps(applyCards(state, cards).state, cards)).toEqual([]);
    });

    fc.assert(property, RUN_OPTIONS);
  });
});
