import { describe, expect, it } from 'vitest';
import { addCompanion } from '../../test/add-companion.ts';
import { buildTripState, commitOps, COMPANION, OWNER, tryOps } from '../../test/build-trip.ts';
import { CASTLE } from '../../test/places.ts';
import { buildUpdateOps, type TripState } from '../change-sets/index.ts';
import { buildSavePlaceOps, getPlaceKey } from './place-ops.ts';
import { buildAddVoteOps, buildRemoveVoteOps, countPlaceVotes } from './place-votes.ts';

const EMPTY_STATE = addCompanion(buildTripState());
/** Two companions each saved the castle while offline. */
const { state: STATE } = commitOps(EMPTY_STATE, [
  ...buildSavePlaceOps(EMPTY_STATE, CASTLE),
  ...buildSavePlaceOps(EMPTY_STATE, CASTLE),
]);
const [FIRST_COPY, SECOND_COPY] = STATE.place.values();

function addVote(state: TripState, place = FIRST_COPY, author = OWNER) {
  return commitOps(state, buildAddVoteOps(state, place, author.id), { author }).state;
}

describe('countPlaceVotes', () => {
  it('adds up the votes for every copy of a place', () => {
    const state = addVote(addVote(STATE), SECOND_COPY, COMPANION);

    expect(countPlaceVotes(state)).toEqual(new Map([[getPlaceKey(CASTLE), 2]]));
  });

  it('leaves out the vote of a former member', () => {
    const state = addCompanion(addVote(STATE, FIRST_COPY, COMPANION), { status: 'removed' });

    expect(countPlaceVotes(state).size).toBe(0);
  });

  it("keeps the votes of a user's own place when it is renamed", () => {
    const cafe = { ...CASTLE, providerPlaceId: null, name: 'Cafe' };
    const { state: savedState } = commitOps(EMPTY_STATE, buildSavePlaceOps(EMPTY_STATE, cafe));
    const [place] = savedState.place.values();
    const renameOps = buildUpdateOps(savedState, 'place', place.id, { name: 'Café' });

    const { state } = commitOps(addVote(savedState, place), renameOps);

    expect(countPlaceVotes(state).get(getPlaceKey({ ...cafe, name: 'Café' }))).toBe(1);
  });
});

describe('a vote', () => {
  it.each([
    ['that the trip lacks', EMPTY_STATE],
    ['that is only planned', addCompanion(buildTripState({ events: [{ place: CASTLE }] }))],
  ])('saves a place %s', (_, state) => {
    expect([...addVote(state, CASTLE).place.values()]).toMatchObject([{ savedByUser: true }]);
  });

  it('is one record when its author casts it on two offline phones', () => {
    const offlineOps = buildAddVoteOps(STATE, SECOND_COPY, OWNER.id);

    const { state } = commitOps(addVote(STATE), offlineOps);

    expect(state.placeVote.size).toBe(1);
  });

  it('can be removed through any copy of the place', () => {
    const votedState = addVote(STATE);

    const { state } = commitOps(votedState, buildRemoveVoteOps(votedState, SECOND_COPY, OWNER.id));

    expect(countPlaceVotes(state).size).toBe(0);
  });

  it('can be cast again after its removal', () => {
    const votedState = addVote(STATE);
    const { state } = commitOps(votedState, buildRemoveVoteOps(votedState, FIRST_COPY, OWNER.id));

    expect(countPlaceVotes(addVote(state)).size).toBe(1);
  });

  it('cannot be removed by another member', () => {
    const state = addVote(STATE);

    const result = tryOps(state, buildRemoveVoteOps(state, FIRST_COPY, OWNER.id), {
      author: COMPANION,
    });

    expect(result).toMatchObject({ errorCode: 'forbidden' });
  });

  it('can be cast after another member has taken its id', () => {
    const ops = buildAddVoteOps(STATE, FIRST_COPY, OWNER.id);
    const { state } = commitOps(STATE, ops, { author: COMPANION });

    expect(countPlaceVotes(addVote(state)).get(getPlaceKey(CASTLE))).toBe(2);
  });
});
