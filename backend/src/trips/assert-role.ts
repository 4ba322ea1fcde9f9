import { findMemberRole, MEMBER_ROLES, type MemberRole, type TripState } from '@daybyday/core';
import { ApiException } from '../common/api-exception.ts';

/** Throws 403 unless `userId` has at least `minimumRole`. An unknown trip gives the same error. */
export function assertRole(state: TripState, userId: string, minimumRole: MemberRole): void {
  const role = findMemberRole(state, userId);
  if (!role || MEMBER_ROLES.indexOf(role) > MEMBER_ROLES.indexOf(minimumRole)) {
    throw createRoleException(minimumRole);
  }
}

export function createRoleException(minimumRole: MemberRole): ApiException {
  return new ApiException('forbidden', `This request needs at least the ${minimumRole} role`);
}
