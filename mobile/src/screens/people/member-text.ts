import type { CompanionRole, TripMember } from '@daybyday/core';
import { formatEmail } from '../../format';

export const ROLE_DESCRIPTIONS: Record<CompanionRole, string> = {
  editor: 'Can change the plan, use the guide, vote, and add expenses, lists and photos.',
  viewer: "Can see the plan, map, bookings and comments, but can't edit, vote or add expenses.",
};

export const ROLE_NOUNS: Record<CompanionRole, string> = {
  editor: 'an editor',
  viewer: 'a viewer',
};

/** A pending member has only an address. */
export function getMemberName(member: TripMember): string {
  return member.displayName || formatEmail(member.inviteEmail);
}
