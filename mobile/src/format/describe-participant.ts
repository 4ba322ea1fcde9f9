import { listParticipants, type Participant, type ParticipantState } from '@daybyday/core';

const STATUS_NOTES: Record<Participant['status'], string | undefined> = {
  member: undefined,
  named: undefined,
  invited: 'invited',
  former: 'left',
  removed: 'removed',
};

/** For use inside a sentence. */
export function formatParticipantName({ name }: Participant): string {
  return name || 'an invited guest';
}

/** Adds a member's address if somebody else on the trip has their name. */
export function formatDistinctName(state: ParticipantState, participant: Participant): string {
  const name = formatParticipantName(participant);
  const email = state.tripMember.get(participant.id)?.inviteEmail;
  const isAmbiguous = listParticipants(state).some(
    (other) =>
      other.id !== participant.id &&
      other.status !== 'removed' &&
      other.name.toLowerCase() === name.toLowerCase(),
  );
  return email && isAmbiguous ? `${name} (${email})` : name;
}

/** Says why `participant` is not on the trip; undefined if they are, or if they have no name. */
export function describeParticipantStatus({ name, status }: Participant): string | undefined {
  return name === '' ? undefined : STATUS_NOTES[status];
}
