import type { Participant } from '@daybyday/core';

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

/** Says why `participant` is not on the trip; undefined if they are, or if they have no name. */
export function describeParticipantStatus({ name, status }: Participant): string | undefined {
  return name === '' ? undefined : STATUS_NOTES[status];
}
