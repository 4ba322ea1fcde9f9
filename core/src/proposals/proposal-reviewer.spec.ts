import { describe, expect, it } from 'vitest';
import { applyCards, buildAddInput, buildCards } from '../../test/build-proposals.ts';
import { buildTripState, commitOps } from '../../test/build-trip.ts';
import { CATHEDRAL, LISBON_HOTEL } from '../../test/places.ts';
import { getOps } from '../../test/plan-summary.ts';
import type { TripState } from '../change-sets/index.ts';
import { createId } from '../create-id.ts';
import { buildDateChangeOps } from '../trip-dates/index.ts';
import { buildDeleteEventOps, buildUpdateEventOps } from '../events/index.ts';
import { ProposalReviewer } from './proposal-reviewer.ts';
import type { ProposalCard, ProposalInput } from './proposal.ts';

const eventId = createId();
const state = buildTripState({ events: [{ id: eventId, startTime: '10:00', place: CATHEDRAL }] });
const move: ProposalInput = { action: 'move', eventId, event: { startTime: '15:00' }, reason: '' };
const castleVisit = buildAddInput({ startTime: '14:00' }, { place: { name: 'Castle' } });

function reviewFirstCard(tripState: TripState, cards: ProposalCard[]) {
  return new ProposalReviewer(tripState, cards).reviewCard(cards[0]);
}

describe('ProposalReviewer', () => {
  it('gives the event before and after a move', () => {
    expect(reviewFirstCard(state, buildCards(state, [move]))).toMatchObject({
      blocker: null,
      before: { startTime: '10:00' },
      after: { startTime: '15:00', place: { name: 'Cathedral' } },
    });
  });

  it("gives the place's hours on the card's date", () => {
    expect(reviewFirstCard(state, buildCards(state, [castleVisit])).dayHours).toBe('09:00-18:00');
  });

  it('measures from the last stop that has a place', () => {
    const cards = buildCards(state, [castleVisit, buildAddInput({ startTime: '12:00' })]);

    expect(reviewFirstCard(state, cards).previousStop).toMatchObject({
      title: 'Cathedral',
      travel: { minutes: 8 },
    });
  });

  it("measures a day's first stop from the lodging", () => {
    const stayState = buildTripState({ events: [{ type: 'lodging', place: LISBON_HOTEL }] });
    const cards = buildCards(stayState, [{ ...castleVisit, date: '2027-06-04' }]);

    expect(reviewFirstCard(stayState, cards).previousStop?.title).toBe('Lisbon hotel');
  });

  it('measures from a stay that continues after that day', () => {
    const stay = { type: 'lodging', place: LISBON_HOTEL, nightCount: 2 } as const;
    const stayState = buildTripState({ events: [stay] });
    const cards = buildCards(stayState, [{ ...castleVisit, date: '2027-06-04' }]);

    expect(reviewFirstCard(stayState, cards).previousStop?.title).toBe('Lisbon hotel');
  });

  it('keeps the previous stop of a rejected card', () => {
    const cards = buildCards(state, [castleVisit], 'rejected');

    expect(reviewFirstCard(state, cards).previousStop?.title).toBe('Cathedral');
  });

  it('warns on an approved card that depends on a card that is not approved', () => {
    const [addition, dependency] = buildCards(state, [buildAddInput(), move]);

    const review = reviewFirstCard(state, [addition, { ...dependency, status: 'pending' }]);

    expect(review.issues).toMatchObject([{ kind: 'overlap' }]);
  });

  it.each([
    ['ignores a pending', 'pending', 0],
    ['counts an approved', 'approved', 1],
  ] as const)('%s card of another reply', (_, status, expectedCount) => {
    const cards = [
      ...buildCards(state, [castleVisit], 'pending'),
      ...buildCards(state, [buildAddInput({ startTime: '14:30' })], status),
    ];

    expect(reviewFirstCard(state, cards).issues).toHaveLength(expectedCount);
  });

  it.each([
    ['edited', buildUpdateEventOps(state, eventId, { note: 'Bring a hat' })],
    ['deleted', buildDeleteEventOps(state, eventId)],
    [
      'moved with the dates',
      getOps(
        buildDateChangeOps(state, {
          startDate: '2027-06-02',
          endDate: '2027-06-04',
          mode: 'move_plan',
        }),
      ),
    ],
  ])('marks a card stale once its event is %s', (_, ops) => {
    const cards = buildCards(state, [move]);

    expect(reviewFirstCard(commitOps(state, ops).state, cards).blocker).toBe('stale');
  });

  it('marks an addition whose event is already in the trip', () => {
    const cards = buildCards(state, [castleVisit]);

    expect(reviewFirstCard(applyCards(state, cards).state, cards).blocker).toBe('already_applied');
  });

  it.each([
    ['2027-06-07', true],
    ['2027-12-01', false],
  ])('needs a date for a card on %s, with canExtendTrip %s', (date, canExtendTrip) => {
    const cards = buildCards(state, [buildAddInput({}, { date })]);

    expect(reviewFirstCard(state, cards)).toMatchObject({ blocker: 'needs_date', canExtendTrip });
  });

  it('blocks the second of two extensions that together exceed the longest trip', () => {
    const proposalInputs = ['2027-07-10', '2027-04-25'].map((date) => buildAddInput({}, { date }));
    const cards = buildCards(state, proposalInputs, 'approved', { shouldExtendTrip: true });

    const reviewer = new ProposalReviewer(state, cards);

    expect(cards.map((card) => reviewer.reviewCard(card).blocker)).toEqual([null, 'needs_date']);
  });
});
