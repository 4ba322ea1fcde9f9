import {
  listLiveRecords,
  upsertRecords,
  type CompanionRole,
  type TripMember,
} from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { AccessJournal } from '../access-journal/access-journal.ts';
import { ApiException } from '../common/api-exception.ts';
import { deleteConversation } from '../guide/conversation/conversation-queries.ts';
import { revokeCreatorLinks, revokeInviteLinks } from '../links/link-queries.ts';
import { assertRole } from '../trips/assert-role.ts';
import { TripStore, type LockedTrip } from '../trips/trip-store.ts';
import { tripRemovals } from '../trips/trips.table.ts';
import {
  buildInviteTombstone,
  getCurrentMember,
  listCurrentMembers,
  saveMembers,
  type MemberKey,
} from './member-records.ts';

function assertNotOwner(member: TripMember): void {
  if (member.role === 'owner') {
    throw new ApiException(
      'forbidden',
      `Member ${member.id} is the owner; transfer ownership first`,
    );
  }
}

/** A member who had joined keeps their record, because expenses and comments name them. */
async function deactivateMember(
  trip: LockedTrip,
  actorId: string,
  member: TripMember,
): Promise<void> {
  if (member.userId === null) {
    await saveMembers(trip, actorId, [buildInviteTombstone(member)]);
    return;
  }
  await saveMembers(trip, actorId, [{ ...member, status: 'removed', inviteEmail: '' }]);
  await deleteConversation(trip.transaction.orm, { tripId: trip.id, authorId: member.userId });
  await revokeCreatorLinks(trip, member.userId);
  if (member.userId !== actorId) {
    await revokeInviteLinks(trip);
  }
  await trip.transaction.orm.insert(tripRemovals).values({
    userId: member.userId,
    tripId: trip.id,
    role: member.role,
    reason: member.userId === actorId ? 'member_left' : 'member_removed',
  });
}

@Injectable()
export class MembersService {
  constructor(
    private readonly accessJournal: AccessJournal,
    private readonly tripStore: TripStore,
  ) {}

  changeRole(userId: string, { tripId, memberId }: MemberKey, role: CompanionRole): Promise<void> {
    return this.tripStore.runWithLock(tripId, async (trip) => {
      assertRole(trip.state, userId, 'owner');
      const member = getCurrentMember(trip.state, memberId);
      assertNotOwner(member);
      await saveMembers(trip, userId, [{ ...member, role }]);
      this.accessJournal.addMembers(trip);
    });
  }

  /** Revokes an invite, removes a companion or leaves the trip. A repeated request succeeds. */
  removeMember(userId: string, { tripId, memberId }: MemberKey): Promise<void> {
    return this.tripStore.runWithLock(tripId, async (trip) => {
      const storedMember = trip.state.tripMember.get(memberId);
      if (storedMember?.userId !== userId) {
        assertRole(trip.state, userId, 'owner');
      }
      if (storedMember?.status !== 'removed') {
        const member = getCurrentMember(trip.state, memberId);
        assertNotOwner(member);
        await deactivateMember(trip, userId, member);
        this.accessJournal.addMembers(trip);
      }
    });
  }

  transferOwnership(userId: string, { tripId, memberId }: MemberKey): Promise<void> {
    return this.tripStore.runWithLock(tripId, async (trip) => {
      assertRole(trip.state, userId, 'owner');
      const newOwner = getCurrentMember(trip.state, memberId);
      const ownerId = newOwner.userId;
      if (ownerId === null || ownerId === userId || newOwner.status !== 'active') {
        throw new ApiException('invalid_request', 'memberId must name a companion who has joined');
      }
      const [previousOwner] = listCurrentMembers(trip.state).filter(({ role }) => role === 'owner');
      await saveMembers(trip, userId, [
        { ...previousOwner, role: 'editor' },
        { ...newOwner, role: 'owner' },
      ]);
      await revokeInviteLinks(trip);
      // The trip's record keeps its revision, so its latest edit can still be undone.
      const [tripRecord] = listLiveRecords(trip.state.trip);
      await trip.saveState(upsertRecords(trip.state, { trip: [{ ...tripRecord, ownerId }] }));
      this.accessJournal.addMembers(trip);
    });
  }
}
