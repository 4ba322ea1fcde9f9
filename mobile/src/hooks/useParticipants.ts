import {
  getParticipant,
  listParticipants,
  resolveParticipantId,
  type Participant,
  type ParticipantState,
} from '@daybyday/core';
import { useMemo } from 'react';
import { capitalizeText } from '../format';
import { describeParticipantStatus, formatDistinctName } from '../format/describe-participant';
import { useOpenTrip } from './open-trip-hooks';
import { useUser } from './session-hooks';

export interface TripParticipants {
  participantState: ParticipantState;
  /** Everybody whom a new expense can name. */
  participants: Participant[];
  ownMemberId: string | null;
  /** Follows a claim. Returns "you" for the signed-in user, for use inside a sentence. */
  getName(id: string | null): string;
  /** For a row or a chip: "You", "Sam" or "Kim (left)". */
  getLabel(id: string): string;
}

/** The trip must be loaded. The result keeps its identity until a member or a name changes. */
export function useParticipants(tripId: string): TripParticipants {
  const userId = useUser().id;
  const tripMember = useOpenTrip(tripId, ({ state }) => state.tripMember);
  const namedTraveller = useOpenTrip(tripId, ({ state }) => state.namedTraveller);
  return useMemo(() => {
    const state = { tripMember, namedTraveller };
    const ownMember = [...tripMember.values()].find((member) => member.userId === userId);

    function getName(id: string | null): string {
      const participant = getParticipant(state, resolveParticipantId(state, id ?? ''));
      return participant.id === ownMember?.id ? 'you' : formatDistinctName(state, participant);
    }

    function getLabel(id: string): string {
      const participant = getParticipant(state, id);
      const note = describeParticipantStatus(participant);
      return note ? `${participant.name} (${note})` : capitalizeText(getName(id));
    }

    return {
      participantState: state,
      participants: listParticipants(state).filter(({ status }) => status !== 'removed'),
      ownMemberId: ownMember?.id ?? null,
      getName,
      getLabel,
    };
  }, [tripMember, namedTraveller, userId]);
}
