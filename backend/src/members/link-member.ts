import type { CompanionRole, TripMember, TripState } from '@daybyday/core';
import type { LinkRow } from '../links/link-queries.ts';
import type { UserRow } from '../users/user-queries.ts';
import {
  assertMemberCapacity,
  buildPendingMember,
  findUserMember,
  listCurrentMembers,
} from './member-records.ts';

/** Anyone can register an address, so it identifies an invitee only once it is confirmed. */
function findPendingUserMember(state: TripState, user: UserRow): TripMember | undefined {
  return listCurrentMembers(state).find(
    ({ status, awaitedUserId, inviteEmail }) =>
      status === 'pending' &&
      (awaitedUserId === user.id ||
        (user.emailStatus === 'confirmed' && inviteEmail === user.email)),
  );
}

/** A viewer does not become an editor by leaving and then opening a link from before they left. */
function chooseRole(link: LinkRow, formerMember: TripMember | undefined): CompanionRole {
  const hasLeftAsViewer =
    formerMember?.role === 'viewer' && new Date(formerMember.updatedAt) > link.createdAt;
  return link.role === 'editor' && !hasLeftAsViewer ? 'editor' : 'viewer';
}

/**
 * Returns the pending member that `user` activates by joining through `link`. Someone who was also
 * invited by email takes that record, so that they are not listed twice.
 */
export function buildLinkMember(state: TripState, link: LinkRow, user: UserRow): TripMember {
  const role = chooseRole(link, findUserMember(state, user.id));
  const pendingMember = findPendingUserMember(state, user);
  if (pendingMember) {
    return { ...pendingMember, role, awaitedUserId: null };
  }
  assertMemberCapacity(state);
  return buildPendingMember(link.tripId, link.creatorId, { email: user.email, role });
}
