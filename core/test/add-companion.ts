import { upsertRecords, type TripMember, type TripState } from '../src/index.ts';
import { COMPANION } from './build-trip.ts';

export const COMPANION_MEMBER_ID = '00000000-0000-4000-8000-0000000000c2';

/** Returns `state` with `COMPANION` as an active editor, unless `values` say otherwise. */
export function addCompanion(state: TripState, values: Partial<TripMember> = {}): TripState {
  const [owner] = state.tripMember.values();
  const companion: TripMember = {
    ...owner,
    id: COMPANION_MEMBER_ID,
    userId: COMPANION.id,
    inviteEmail: COMPANION.email,
    displayName: COMPANION.displayName,
    role: 'editor',
    ...values,
  };
  return upsertRecords(state, { tripMember: [companion] });
}
