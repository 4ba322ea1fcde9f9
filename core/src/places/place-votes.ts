import {
  buildCreateOp,
  buildDeleteOp,
  listLiveRecords,
  type TripState,
} from '../change-sets/index.ts';
import { deriveUnusedId } from '../create-id.ts';
import { memoizeByIdentity } from '../memoize-by-identity.ts';
import type { Op, PlaceVote, TripMember } from '../schemas/index.ts';
import type { PlaceInput } from './place-input.ts';
import { buildSavePlaceOps, findTripPlace, getPlaceKey } from './place-ops.ts';

function findVotedPlaceKey(state: TripState, { placeId }: PlaceVote): string | undefined {
  const place = state.place.get(placeId);
  return place && getPlaceKey(place);
}

/** Returns, by `getPlaceKey`, the active members who voted for any copy of the place. */
export const groupVotersByPlace = memoizeByIdentity(
  (state: TripState): ReadonlyMap<string, ReadonlySet<TripMember>> => {
    const members = listLiveRecords(state.tripMember).filter(({ status }) => status === 'active');
    const votersByKey = new Map<string, Set<TripMember>>();
    for (const vote of listLiveRecords(state.placeVote)) {
      const key = findVotedPlaceKey(state, vote);
      const voter = members.find(({ userId }) => userId === vote.authorId);
      if (key !== undefined && voter) {
        votersByKey.set(key, (votersByKey.get(key) ?? new Set<TripMember>()).add(voter));
      }
    }
    return votersByKey;
  },
);

/**
 * Returns how many active members want to go to each place, by `getPlaceKey`, which for a gazetteer
 * place is its id there. A place without votes has no entry.
 */
export function countPlaceVotes(state: TripState): Map<string, number> {
  return new Map(Array.from(groupVotersByPlace(state), ([key, voters]) => [key, voters.size]));
}

function listOwnVotes(state: TripState, place: PlaceInput, userId: string): PlaceVote[] {
  const key = getPlaceKey(place);
  return listLiveRecords(state.placeVote).filter(
    (vote) => vote.authorId === userId && findVotedPlaceKey(state, vote) === key,
  );
}

/**
 * Also saves `place`, so that companions see the vote. Every phone of `userId` derives the same id,
 * so votes cast offline merge into one record.
 */
export function buildAddVoteOps(state: TripState, place: PlaceInput, userId: string): Op[] {
  if (listOwnVotes(state, place, userId).length > 0) {
    return [];
  }
  // A live vote of `userId` with such an id is for a place that had this key before an edit.
  const id = deriveUnusedId(`placeVote/${userId}/${getPlaceKey(place)}`, (candidateId) => {
    const vote = state.placeVote.get(candidateId);
    return vote !== undefined && (!vote.isDeleted || vote.authorId !== userId);
  });
  const saveOps = buildSavePlaceOps(state, place);
  const placeId = (findTripPlace(state, place) ?? saveOps[0]).id;
  return [...saveOps, buildCreateOp(state, 'placeVote', id, { placeId })];
}

export function buildRemoveVoteOps(state: TripState, place: PlaceInput, userId: string): Op[] {
  return listOwnVotes(state, place, userId).map(({ id }) => buildDeleteOp(state, 'placeVote', id));
}
