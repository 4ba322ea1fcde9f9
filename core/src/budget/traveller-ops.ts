import { buildCreateOp, buildUpdateOps, type TripState } from '../change-sets/index.ts';
import { deriveUnusedId } from '../create-id.ts';
import { MAX_TRAVELLERS } from '../limits.ts';
import type { Fields, InputError, Op } from '../schemas/index.ts';
import { isTravelling, listParticipants, type ParticipantState } from './participants.ts';

function getNameKey(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Returns why `name` is refused for the traveller `id`, or for a new traveller without an `id`. */
export function findTravellerNameError(
  state: ParticipantState,
  name: string,
  id?: string,
): InputError | undefined {
  const others = listParticipants(state).filter((other) => isTravelling(other) && other.id !== id);
  if (getNameKey(name) === '') {
    return { code: 'traveller_name_required' };
  }
  if (others.some((other) => getNameKey(other.name) === getNameKey(name))) {
    return { code: 'traveller_name_taken' };
  }
  return others.filter(({ status }) => status === 'named').length >= MAX_TRAVELLERS
    ? { code: 'too_many_travellers', maxTravellerCount: MAX_TRAVELLERS }
    : undefined;
}

/** Writes `values` to the named traveller `id`. Creates the record, which a revoked invite lacks. */
export function buildTravellerOps(
  state: TripState,
  id: string,
  values: Partial<Fields<'namedTraveller'>>,
): Op[] {
  return state.namedTraveller.get(id)?.isDeleted === false
    ? buildUpdateOps(state, 'namedTraveller', id, values)
    : [buildCreateOp(state, 'namedTraveller', id, values)];
}

/**
 * The id is derived from `name`. So two phones that add one name offline add one traveller, and a
 * removed name returns with its expenses.
 */
export function buildAddTravellerOps(state: TripState, name: string): Op[] {
  const id = deriveUnusedId(`traveller/${getNameKey(name)}`, (candidateId) => {
    const traveller = state.namedTraveller.get(candidateId);
    return (
      traveller?.isDeleted === false &&
      (traveller.claimedByMemberId !== null || getNameKey(traveller.name) !== getNameKey(name))
    );
  });
  return buildTravellerOps(state, id, { name, isRemoved: false });
}
