import { describe, expect, it } from 'vitest';
import { buildAddInput, validateInputs } from '../../test/build-proposals.ts';
import { buildTripState } from '../../test/build-trip.ts';
import { CATHEDRAL } from '../../test/places.ts';
import { createId } from '../create-id.ts';
import type { ProposalInput } from './proposal.ts';

const eventId = createId();
const visit = { id: eventId, title: 'Cathedral', startTime: '10:00', place: CATHEDRAL };
const state = buildTripState({ events: [visit] });

function buildMoveInput(startTime: string): ProposalInput {
  return { action: 'move', eventId, event: { startTime }, reason: '' };
}

describe('validateProposals', () => {
  it('takes the place and its distance from the gazetteer', () => {
    const proposalInput = buildAddInput({ startTime: '12:00' }, { place: { name: 'Castle' } });

    expect(validateInputs(state, [proposalInput]).proposals).toMatchObject([
      { payload: { place: { providerPlaceId: 'test:Castle' } }, distanceM: 587, warnings: [] },
    ]);
  });

  it('resolves a place that only the trip has, in any letter case', () => {
    const ownState = buildTripState({ events: [{ place: { name: "Ana's flat" } }] });
    const proposalInput = buildAddInput({}, { place: { name: " ana's FLAT" } });

    expect(validateInputs(ownState, [proposalInput]).proposals[0].payload.place?.name).toBe(
      "Ana's flat",
    );
  });

  it('flags a place that neither the gazetteer nor the trip has', () => {
    const proposalInput = buildAddInput({}, { place: { id: 'invented', name: 'Tasca Azul' } });

    expect(validateInputs(state, [proposalInput]).proposals).toMatchObject([
      {
        payload: { place: null, unresolvedPlaceName: 'Tasca Azul' },
        warnings: ['Place not found'],
      },
    ]);
  });

  it.each([
    ['an overlap', '10:30', 60, 'Cathedral overlaps Walk by 30 min'],
    ['a travel gap', '11:00', 60, 'No gap, 8 min to get there'],
    ['a closed place', '17:30', 60, 'Closes at 18:00, visit runs until 18:30'],
    ['an overloaded day', '12:00', 600, 'Day is 1 h over your pace'],
  ])('warns of %s', (_, startTime, durationMin, expectedWarning) => {
    const proposalInput = buildAddInput({ startTime, durationMin }, { place: { name: 'Castle' } });

    expect(validateInputs(state, [proposalInput]).proposals[0].warnings).toContain(expectedWarning);
  });

  it('does not warn of a collision that another card of the reply resolves', () => {
    const { proposals } = validateInputs(state, [buildAddInput(), buildMoveInput('15:00')]);

    expect(proposals.flatMap(({ warnings }) => warnings)).toEqual([]);
  });

  it('warns that removing a stay leaves its night uncovered', () => {
    const stayState = buildTripState({ events: [{ id: eventId, type: 'lodging' }] });

    const { proposals } = validateInputs(stayState, [{ action: 'remove', eventId, reason: '' }]);

    expect(proposals[0].warnings).toEqual(['Nowhere to stay for 2 nights, 3 Jun to 5 Jun']);
  });

  it('notes that moving a booked event does not move its booking', () => {
    const bookedState = buildTripState({ events: [{ ...visit, booking: {} }] });

    const { proposals } = validateInputs(bookedState, [buildMoveInput('15:00')]);

    expect(proposals[0].notices).toEqual([expect.stringContaining('This is booked')]);
  });

  it('keeps only the fields that an update changes', () => {
    const event = { title: 'Cathedral', durationMin: 90, note: undefined };

    const { proposals } = validateInputs(state, [{ action: 'update', eventId, event, reason: '' }]);

    expect(proposals[0].payload.event).toStrictEqual({ durationMin: 90 });
  });

  it('titles an addition after its place by default', () => {
    const proposalInput = buildAddInput({ title: undefined }, { place: { name: 'Castle' } });

    expect(validateInputs(state, [proposalInput]).proposals[0].payload.event.title).toBe('Castle');
  });

  it.each<[string, ProposalInput]>([
    ['an unknown event', { ...buildMoveInput('15:00'), eventId: 'unknown' }],
    ['a move that changes nothing', buildMoveInput('10:00')],
    ['an impossible time', buildAddInput({ startTime: '25:00' })],
    ['a negative duration', buildAddInput({ durationMin: -5 })],
    ['an impossible date', buildAddInput({}, { date: '2027-02-30' })],
    ['an unknown zone', buildAddInput({ startTimezone: 'Mars/Olympus' })],
    ['an addition without a title', buildAddInput({ title: undefined })],
    ['an existing event', buildAddInput({ title: 'cathedral' }, { place: { name: 'Cathedral' } })],
  ])('discards a proposal input with %s', (_, proposalInput) => {
    expect(validateInputs(state, [proposalInput])).toMatchObject({
      proposals: [],
      discardedInputs: [{ inputIndex: 0 }],
    });
  });

  it('discards a repeated addition', () => {
    const { discardedInputs } = validateInputs(state, [buildAddInput(), buildAddInput()]);

    expect(discardedInputs).toMatchObject([{ inputIndex: 1 }]);
  });

  it('discards a second proposal input for one event', () => {
    const proposalInputs = [buildMoveInput('15:00'), buildMoveInput('16:00')];

    expect(validateInputs(state, proposalInputs).discardedInputs).toMatchObject([
      { inputIndex: 1 },
    ]);
  });

  it('keeps at most ten proposals', () => {
    const proposalInputs = Array.from({ length: 12 }, (_, index) =>
      buildAddInput({ title: `${index}` }),
    );

    expect(validateInputs(state, proposalInputs).proposals).toHaveLength(10);
  });
});
