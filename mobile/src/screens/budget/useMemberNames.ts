import type { TripMember } from '@daybyday/core';
import { useLiveRecords } from '../../hooks/open-trip-hooks';
import { useUser } from '../../hooks/session-hooks';

export interface MemberNames {
  activeMembers: TripMember[];
  ownMemberId: string | null;
  /** Returns "you" for the signed-in user, so capitalise it at the start of a sentence. */
  getMemberName(memberId: string | null): string;
}

export function useMemberNames(tripId: string): MemberNames {
  const user = useUser();
  const members = useLiveRecords(tripId, 'tripMember');
  const activeMembers = members.filter(({ status }) => status === 'active');
  const ownMemberId = activeMembers.find(({ userId }) => userId === user.id)?.id ?? null;
  return {
    activeMembers,
    ownMemberId,
    getMemberName: (memberId) =>
      memberId === ownMemberId
        ? 'you'
        : members.find(({ id }) => id === memberId)?.displayName || 'a former member',
  };
}
