import {
  findMemberRole,
  findTrip,
  type InviteRedemptionResponse,
  type TripMember,
} from '@daybyday/core';
import { Inject, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { BackgroundTasks } from '../background/background-tasks.ts';
import { ApiException } from '../common/api-exception.ts';
import { DatabaseService } from '../database/database.service.ts';
import { PUSH_GATEWAY, type PushGateway } from '../push/push-gateway.ts';
import { REDEEM_LIMIT } from '../rate-limits/limits.ts';
import { RateLimitsService } from '../rate-limits/rate-limits.service.ts';
import { TripStore, type LockedTrip } from '../trips/trip-store.ts';
import { tripRemovals } from '../trips/trips.table.ts';
import { lockUser, type UserRow } from '../users/user-queries.ts';
import { InviteCodeStore } from './invite-code-store.ts';
import { buildInviteTombstone, findUserMember, saveMembers } from './member-records.ts';

function createCodeException(): ApiException {
  return new ApiException('invalid_code', 'code is unknown, expired, revoked or already used');
}

/** A former member gets their earlier record back, because expenses name its id. */
async function activateMember(
  trip: LockedTrip,
  pendingMember: TripMember,
  user: UserRow,
): Promise<void> {
  const formerMember = findUserMember(trip.state, user.id);
  const activeMember: TripMember = {
    ...(formerMember ?? pendingMember),
    userId: user.id,
    inviteEmail: user.email,
    displayName: user.displayName,
    role: pendingMember.role,
    status: 'active',
  };
  const tombstones = formerMember ? [buildInviteTombstone(pendingMember)] : [];
  await saveMembers(trip, user.id, [activeMember, ...tombstones]);
  await trip.transaction.orm
    .delete(tripRemovals)
    .where(and(eq(tripRemovals.userId, user.id), eq(tripRemovals.tripId, trip.id)));
}

@Injectable()
export class InviteRedemptionService {
  constructor(
    @Inject(PUSH_GATEWAY) private readonly pushGateway: PushGateway,
    private readonly backgroundTasks: BackgroundTasks,
    private readonly codeStore: InviteCodeStore,
    private readonly database: DatabaseService,
    private readonly rateLimits: RateLimitsService,
    private readonly tripStore: TripStore,
  ) {}

  /** For an active member this changes nothing, so a retry succeeds and an owner can try a link. */
  async redeemCode(userId: string, code: string): Promise<InviteRedemptionResponse> {
    await this.rateLimits.consumeAttempt(REDEEM_LIMIT, userId);
    const memberKey = await this.codeStore.findInvitedMember(code);
    if (!memberKey) {
      throw createCodeException();
    }
    await this.database.runInTransaction(async (transaction) => {
      const user = await lockUser(transaction, userId);
      const trip = await this.tripStore.lockTrip(transaction, memberKey.tripId);
      if (!findMemberRole(trip.state, userId)) {
        await this.joinTrip(trip, memberKey.memberId, user);
      }
    });
    return { tripId: memberKey.tripId };
  }

  private async joinTrip(trip: LockedTrip, memberId: string, user: UserRow): Promise<void> {
    const member = trip.state.tripMember.get(memberId);
    const ownerId = findTrip(trip.state)?.ownerId;
    if (!ownerId || member?.status !== 'pending') {
      throw createCodeException();
    }
    await activateMember(trip, member, user);
    trip.transaction.runAfterCommit(() =>
      this.backgroundTasks.startTask('push notification', () =>
        this.pushGateway.send(ownerId, { kind: 'member_joined', tripId: trip.id }),
      ),
    );
  }
}
