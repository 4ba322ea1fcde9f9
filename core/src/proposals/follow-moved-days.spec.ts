import { describe, expect, it } from 'vitest';
import {
  applyCards,
  buildAddInput,
  buildCards,
  validateInputs,
} from '../../test/build-proposals.ts';
import { buildTripState } from '../../test/build-trip.ts';
import { followMovedDays } from './follow-moved-days.ts';
import type { GuideResponse } from './guide-messages.ts';
import type { DayMove, ProposalInput } from './proposal.ts';

const STATE = buildTripState();
const [FIRST_DATE, SECOND_DATE, THIRD_DATE] = ['2027-06-03', '2027-06-04', '2027-06-05'];

function buildReply(input: ProposalInput) {
  const days = [{ date: input.date, title: 'Alfama', destinationName: 'Lisbon' }];
  return { proposals: validateInputs(STATE, [input]).proposals, days } as GuideResponse;
}

function moveFirstDayToThird(kind: DayMove['kind']) {
  const dayMove = { kind, date: FIRST_DATE, targetDate: THIRD_DATE };
  return applyCards(STATE, buildCards(STATE, [{ action: 'move', dayMove, reason: '' }])).state;
}

describe('followMovedDays', () => {
  it.each([
    ['swap', FIRST_DATE, THIRD_DATE],
    ['swap', SECOND_DATE, SECOND_DATE],
    ['move', SECOND_DATE, FIRST_DATE],
  ] as const)(
    'after a %s of day 1 to day 3, puts a card of %s on %s',
    (kind, date, expectedDate) => {
      const reply = followMovedDays(
        moveFirstDayToThird(kind),
        buildReply(buildAddInput({}, { date })),
      );

      expect(reply.proposals[0].payload.date).toBe(expectedDate);
    },
  );

  it("moves a day's title with its cards", () => {
    const reply = followMovedDays(moveFirstDayToThird('swap'), buildReply(buildAddInput()));

    expect(reply.days).toMatchObject([{ date: THIRD_DATE, title: 'Alfama' }]);
  });

  it.each([
    ['a booking', buildAddInput({}, { booking: { confirmationCode: 'K7Q2XM' } })],
    ['a journey', buildAddInput({ type: 'transport' })],
  ])('leaves %s on its date', (_, input) => {
    const reply = buildReply(input);

    expect(followMovedDays(moveFirstDayToThird('swap'), reply)).toBe(reply);
  });
});
