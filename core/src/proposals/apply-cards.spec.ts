import { describe, expect, it } from 'vitest';
import { applyCards, buildAddInput, buildCards } from '../../test/build-proposals.ts';
import { buildTripState, commitOps, tryUndo } from '../../test/build-trip.ts';
import { summarizeDay } from '../../test/plan-summary.ts';
import { buildCreateOp, type TripState } from '../change-sets/index.ts';
import { createId } from '../create-id.ts';
import { buildUpdateEventOps } from '../events/index.ts';
import { getTripPlan, listPlanEvents } from '../plan/index.ts';
import { buildApplyOps } from './apply-cards.ts';
import type { ProposalInput } from './proposal.ts';

const eventId = createId();
const state = buildTripState({ events: [{ id: eventId, title: 'Museum', startTime: '14:00' }] });
const move: ProposalInput = { action: 'move', eventId, date: '2027-06-04', reason: '' };
const removal: ProposalInput = { action: 'remove', eventId, reason: '' };

function summarizeDays(tripState: TripState) {
  return getTripPlan(tripState).days.map(summarizeDay);
}

describe('buildApplyOps', () => {
  it('applies only the approved cards', () => {
    const cards = [
      ...buildCards(state, [buildAddInput()]),
      ...buildCards(state, [move], 'rejected'),
      ...buildCards(state, [removal], 'pending'),
    ];

    expect(summarizeDays(applyCards(state, cards).state)[0]).toEqual([
      '10:00 Walk',
      '14:00 Museum',
    ]);
  });

  it('builds no op for cards that are already applied', () => {
    const cards = buildCards(state, [buildAddInput(), move]);

    expect(buildApplyOps(applyCards(state, cards).state, cards)).toEqual([]);
  });

  it('applies the same cards again after Undo', () => {
    const addition = buildAddInput({}, { place: { name: 'Castle' }, booking: { seat: '4A' } });
    const cards = buildCards(state, [addition, move]);
    const commit = applyCards(state, cards);
    const undo = tryUndo(commit.state, commit);
    expect.assert(undo.status === 'applied');

    const events = listPlanEvents(getTripPlan(applyCards(undo.state, cards).state));

    expect(events).toMatchObject([
      { title: 'Walk', place: { name: 'Castle' }, booking: { seat: '4A' } },
      { title: 'Museum', date: '2027-06-04' },
    ]);
  });

  it('skips a stale card', () => {
    const cards = buildCards(state, [move]);
    const edit = commitOps(state, buildUpdateEventOps(state, eventId, { note: 'Free entry' }));

    expect(buildApplyOps(edit.state, cards)).toEqual([]);
  });

  it('skips a card with an unresolved place', () => {
    const cards = buildCards(state, [buildAddInput({}, { place: { name: 'Nowhere' } })]);

    expect(buildApplyOps(state, cards)).toEqual([]);
  });

  it('combines the changes of two replies to one event', () => {
    const update: ProposalInput = { ...removal, action: 'update', event: { title: 'Tiles' } };
    const cards = [...buildCards(state, [move]), ...buildCards(state, [update])];

    expect(summarizeDays(applyCards(state, cards).state)).toEqual([[], ['14:00 Tiles'], []]);
  });

  it('lets a later move replace a removal of the same event', () => {
    const cards = [...buildCards(state, [removal]), ...buildCards(state, [move])];

    expect(summarizeDays(applyCards(state, cards).state)).toEqual([[], ['14:00 Museum'], []]);
  });

  it('puts an event on the chosen day', () => {
    const proposalInput = buildAddInput({}, { date: undefined, candidateDates: ['2027-06-05'] });
    const cards = buildCards(state, [proposalInput], 'approved', { date: '2027-06-05' });

    expect(summarizeDays(applyCards(state, cards).state)[2]).toEqual(['10:00 Walk']);
  });

  it('extends the trip to an earlier date and keeps the other events on theirs', () => {
    const proposalInput = buildAddInput({}, { date: '2027-06-02' });
    const cards = buildCards(state, [proposalInput], 'approved', { shouldExtendTrip: true });

    const days = summarizeDays(applyCards(state, cards).state);

    expect(days).toEqual([['10:00 Walk'], ['14:00 Museum'], [], []]);
  });

  it.each([
    ['a later stay', '2027-06-07', { type: 'lodging', nightCount: 3 }, '2027-06-10'],
    ['a stay that starts in it', '2027-06-04', { type: 'lodging', nightCount: 3 }, '2027-06-07'],
    [
      'a night train',
      '2027-06-07',
      { type: 'transport', startTime: '22:00', durationMin: 600 },
      '2027-06-08',
    ],
    [
      'a late dinner',
      '2027-06-07',
      { type: 'meal', startTime: '23:00', durationMin: 90 },
      '2027-06-07',
    ],
    [
      'a stay that is longer than a trip',
      '2027-06-07',
      { type: 'lodging', nightCount: 90 },
      '2027-08-01',
    ],
  ])('extends the trip over %s', (_name, date, event, expectedEndDate) => {
    const proposalInput = buildAddInput(event, { date });
    const cards = buildCards(state, [proposalInput], 'approved', { shouldExtendTrip: true });

    expect(getTripPlan(applyCards(state, cards).state).endDate).toBe(expectedEndDate);
  });

  it("extends the trip to a hire car's return", () => {
    const booking = { checkOutTime: '2027-06-09T17:00:00.000Z' };
    const proposalInput = buildAddInput({ type: 'transport' }, { date: '2027-06-06', booking });
    const cards = buildCards(state, [proposalInput], 'approved', { shouldExtendTrip: true });

    expect(getTripPlan(applyCards(state, cards).state).endDate).toBe('2027-06-09');
  });

  describe('with a source file', () => {
    const sourceFileId = createId();
    const upload = commitOps(state, [buildCreateOp(state, 'attachment', sourceFileId, {})]);
    const legs = ['08:00', '18:00'].map((startTime) =>
      buildAddInput({ startTime }, { booking: { sourceFileId } }),
    );

    it('keeps the file private by default', () => {
      const { attachment } = applyCards(upload.state, buildCards(upload.state, legs)).state;

      expect(attachment.get(sourceFileId)?.eventId).toBeNull();
    });

    it("makes a kept file the first leg's ticket", () => {
      const cards = buildCards(upload.state, legs, 'approved', { shouldKeepTicket: true });

      const { attachment } = applyCards(upload.state, cards).state;

      expect(attachment.get(sourceFileId)?.eventId).toBe(cards[0].proposal.payload.eventId);
    });
  });
});
