import { createId, listLiveRecords, upsertRecords } from '@daybyday/core';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { AccessJournal } from '../access-journal/access-journal.ts';
import { AppleTokensService } from '../auth/providers/apple-tokens.service.ts';
import { SessionsService } from '../auth/sessions/sessions.service.ts';
import { DatabaseService } from '../database/database.service.ts';
import { MediaService } from '../media/media.service.ts';
import { saveMembers } from '../members/member-records.ts';
import { RetentionService } from '../retention/retention.service.ts';
import { changeSets } from '../trips/change-sets.table.ts';
import { TripDeletionService } from '../trips/trip-deletion.service.ts';
import { TripStore, type LockedTrip } from '../trips/trip-store.ts';
import { lockUserTrips, type Membership } from './lock-user-trips.ts';
import { lockUser } from '../users/user-queries.ts';
import { users } from '../users/users.table.ts';

/** Companions see this beside the comments and expenses of a deleted account. */
export const DELETED_MEMBER_NAME = 'Former member';

/** A name that the member took over is their name too. */
function eraseClaimedNames(trip: LockedTrip, memberId: string): Promise<void> {
  const namedTraveller = listLiveRecords(trip.state.namedTraveller)
    .filter(({ claimedByMemberId }) => claimedByMemberId === memberId)
    .map((traveller) => ({ ...traveller, name: DELETED_MEMBER_NAME, revisionId: createId() }));
  return trip.saveState(upsertRecords(trip.state, { namedTraveller }));
}

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly accessJournal: AccessJournal,
    private readonly appleTokens: AppleTokensService,
    private readonly database: DatabaseService,
    private readonly media: MediaService,
    private readonly retention: RetentionService,
    private readonly sessions: SessionsService,
    private readonly tripDeletion: TripDeletionService,
    private readonly tripStore: TripStore,
  ) {}

  /** The user's devices, also one that loses this response, are told by their next refresh. */
  async deleteAccount(userId: string): Promise<void> {
    await this.database.runInTransaction(async (transaction) => {
      const user = await lockUser(transaction, userId);
      for (const membership of await lockUserTrips(this.tripStore, transaction, userId)) {
        await this.eraseMembership(userId, membership);
      }
      await transaction.orm.delete(changeSets).where(eq(changeSets.authorId, userId));
      await this.sessions.revokeUserSessions(transaction, userId);
      await this.sessions.deleteOrphanedSessions(transaction);
      // Foreign keys detach the user's sessions and Apple tokens, and delete their other rows.
      await transaction.orm.delete(users).where(eq(users.id, userId));
      this.accessJournal.addEntry(transaction, { kind: 'account_deleted', id: userId });
      if (user.provider === 'apple') {
        transaction.runAfterCommit(() => this.appleTokens.startRevocation());
      }
    });
  }

  private async eraseMembership(userId: string, { trip, member }: Membership): Promise<void> {
    if (member.role === 'owner') {
      await this.tripDeletion.eraseTrip(trip);
      return;
    }
    await this.media.deletePrivateAttachments(trip, userId);
    await this.retention.eraseDeletedContent(trip, userId);
    await eraseClaimedNames(trip, member.id);
    await saveMembers(trip, userId, [
      { ...member, status: 'removed', displayName: DELETED_MEMBER_NAME, inviteEmail: '' },
    ]);
  }
}
